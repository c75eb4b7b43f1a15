import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../theme/spacing';
import {ConclusionList} from './conclusions/ConclusionList';
import {DeviationChart} from './diagram/DeviationChart';
import {ResultsNotices} from './ResultsNotices';
import {SummaryCard} from './SummaryCard';
import {ResultsTable} from './table/ResultsTable';

function TableHeader({results, actions, onOpenDiagram}) {
  const {margin, isTablet} = useLayout();
  return (
    <View style={{paddingHorizontal: margin}}>
      {!isTablet && (
        <View style={styles.headerItem}>
          <SummaryCard results={results} onOpenDiagram={onOpenDiagram} onCompare={actions.openComparison} />
        </View>
      )}
      <ResultsNotices results={results} actions={actions} style={styles.headerItem} />
    </View>
  );
}

/** The current tab on a white pane that is `width` wide. Its Diagram tab is the chart, for a drawing that is beside it. */
export function TabContent({results, actions, view, width, bottomPadding, onPressRow}) {
  const {isTablet} = useLayout();
  const {showDiagram} = view;
  const tableHeader = useMemo(
    () => <TableHeader results={results} actions={actions} onOpenDiagram={showDiagram} />,
    [results, actions, showDiagram],
  );
  if (view.tab === 'diagram') {
    return (
      <DeviationChart
        analysis={results.analysis}
        view={view}
        width={width}
        isLarge={isTablet}
        onPlacePoints={actions.openTracing}
        bottomPadding={bottomPadding}
      />
    );
  }
  const listProps = {results, actions, width, bottomPadding};
  if (view.tab === 'conclusions') {
    const notices = <ResultsNotices results={results} actions={actions} style={styles.headerItem} />;
    return <ConclusionList {...listProps} header={notices} onOpenMeasurement={view.openDetails} />;
  }
  return <ResultsTable {...listProps} header={tableHeader} selectedId={view.selectedId} onPressRow={onPressRow} />;
}

const styles = StyleSheet.create({headerItem: {marginBottom: spacing.medium}});
