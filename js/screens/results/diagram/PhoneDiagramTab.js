import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {useLayout} from '../../../hooks/useLayout';
import {colors} from '../../../theme/colors';
import {radii, spacing} from '../../../theme/spacing';
import {DeviationChart} from './DeviationChart';
import {MeaningLine} from './MeaningLine';
import {SelectionHeader} from './SelectionHeader';
import {TracingStage} from './TracingStage';

/** The drawing above the selected measurement and the chart. The chart folds away to give the drawing the screen. */
export function PhoneDiagramTab({results, actions, view}) {
  const {t} = useTranslation();
  const {width} = useLayout();
  const [hasChart, setHasChart] = useState(true);
  const sizeButton = (
    <IconButton
      isFilled
      size={22}
      icon={hasChart ? 'arrow-expand' : 'arrow-collapse'}
      label={t(hasChart ? 'results.diagram.hideChart' : 'results.diagram.showChart')}
      onPress={() => setHasChart(!hasChart)}
    />
  );
  return (
    <>
      <TracingStage results={results} actions={actions} view={view} extraButton={sizeButton} />
      <View style={[styles.panel, hasChart && styles.withChart]}>
        <SelectionHeader view={view} />
        <MeaningLine system={results.system} row={view.selectedRow} />
        {hasChart && (
          <DeviationChart analysis={results.analysis} view={view} width={width} onPlacePoints={actions.openTracing} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingTop: spacing.tiny,
    backgroundColor: colors.darkSurface,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  withChart: {height: '43%', minHeight: 176},
});
