import {createContext, memo, useCallback, useContext, useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {useLayout} from '../../../hooks/useLayout';
import {buildTableItems} from './buildTableItems';
import {GroupHeader} from './GroupHeader';
import {GroupInvitation} from './GroupInvitation';
import {NormNotes} from './NormNotes';
import {ResultRow} from './ResultRow';
import {WIDE_TABLE_MIN_WIDTH} from './tableColumns';

const ESTIMATED_ROW_HEIGHT = 50;
// The least height that the bars, tabs and summary take from the window.
const CHROME_HEIGHTS = {uprightPhone: 350, other: 100};
const BATCH_ROW_COUNT = 6;

// Rows read the selection themselves, so that a new one does not re-render the list.
const SelectedIdContext = createContext(null);

function chooseRowLayout(width, {hasLargeText, fontScale}) {
  if (hasLargeText) {
    return 'stacked';
  }
  return width >= WIDE_TABLE_MIN_WIDTH && fontScale <= 1 ? 'wide' : 'compact';
}

function estimateVisibleRowCount({height, isTablet, isLandscape}) {
  const chromeHeight = isTablet || isLandscape ? CHROME_HEIGHTS.other : CHROME_HEIGHTS.uprightPhone;
  return Math.max(1, Math.ceil((height - chromeHeight) / ESTIMATED_ROW_HEIGHT));
}

function SelectableRow(props) {
  const selectedId = useContext(SelectedIdContext);
  return <ResultRow {...props} isSelected={props.row.measurementId === selectedId} />;
}

const TableList = memo(function TableList(props) {
  const {ref, items, notes, actions, layout, header, bottomPadding, initialRowCount, onPressRow} = props;
  const {t} = useTranslation();

  const scrollToEstimatedOffset = ({index, averageItemLength}) => {
    const offset = index * (averageItemLength || ESTIMATED_ROW_HEIGHT);
    ref.current.scrollToOffset({offset, animated: false});
  };

  const renderItem = ({item}) => {
    switch (item.type) {
      case 'header':
        return <GroupHeader name={item.name} columns={item.isFirst && layout !== 'stacked' ? layout : 'none'} />;
      case 'optionalHeader':
        return <GroupHeader name={t('results.table.optionalGroup')} columns="none" />;
      case 'invitation':
        return <GroupInvitation invitation={item} onAdd={actions.addOptionalGroup} />;
      default:
        return <SelectableRow row={item.row} layout={layout} getRemedy={actions.getRemedy} onPress={onPressRow} />;
    }
  };

  return (
    <FlatList
      ref={ref}
      testID="resultsTable"
      data={items}
      renderItem={renderItem}
      strictMode
      initialNumToRender={initialRowCount}
      maxToRenderPerBatch={BATCH_ROW_COUNT}
      onScrollToIndexFailed={scrollToEstimatedOffset}
      ListHeaderComponent={header}
      ListFooterComponent={<NormNotes notes={notes} />}
      contentContainerStyle={{paddingBottom: bottomPadding}}
    />
  );
});

/** The measurements in their groups, below `header`. It scrolls to a row that is selected somewhere else. */
export function ResultsTable({results, actions, width, header, bottomPadding = 0, selectedId, onPressRow}) {
  const windowLayout = useLayout();
  const items = useMemo(() => buildTableItems(results), [results]);
  const selectedIndex = items.findIndex((item) => item.key === selectedId);
  const [initialRowCount] = useState(estimateVisibleRowCount(windowLayout) + Math.max(0, selectedIndex));
  const listRef = useRef(null);
  const pressedIdRef = useRef(null);

  const handlePress = useCallback(
    (measurementId) => {
      pressedIdRef.current = measurementId;
      onPressRow(measurementId);
    },
    [onPressRow],
  );

  useEffect(() => {
    if (selectedId === pressedIdRef.current) {
      return;
    }
    pressedIdRef.current = null;
    if (selectedIndex >= 0) {
      listRef.current.scrollToIndex({index: selectedIndex, viewPosition: 0.5, animated: false});
    }
  }, [selectedId, selectedIndex]);

  return (
    <SelectedIdContext value={selectedId}>
      <TableList
        ref={listRef}
        items={items}
        notes={results.analysis.notes}
        layout={chooseRowLayout(width, windowLayout)}
        onPressRow={handlePress}
        {...{actions, header, bottomPadding, initialRowCount}}
      />
    </SelectedIdContext>
  );
}
