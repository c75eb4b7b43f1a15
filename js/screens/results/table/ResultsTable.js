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
// These nearly fill a phone. The remaining rows follow during the screen's transition.
const FIRST_FRAME_ROW_COUNT = 8;
const BATCH_ROW_COUNT = 6;

// Rows read the selection themselves, so that a new one does not re-render the list.
const SelectedIdContext = createContext(null);

function chooseRowLayout(width, {hasLargeText, fontScale}) {
  if (hasLargeText) {
    return 'stacked';
  }
  return width >= WIDE_TABLE_MIN_WIDTH && fontScale <= 1 ? 'wide' : 'compact';
}

function SelectableRow(props) {
  const selectedId = useContext(SelectedIdContext);
  return <ResultRow {...props} isSelected={props.row.measurementId === selectedId} />;
}

const TableList = memo(function TableList(props) {
  const {ref, items, actions, layout, header, bottomPadding, initialRowCount, onPressRow} = props;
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
      case 'notes':
        return <NormNotes notes={item.notes} />;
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
      contentContainerStyle={{paddingBottom: bottomPadding}}
    />
  );
});

/** The measurements in their groups, below `header`. It scrolls to a row that is selected somewhere else. */
export function ResultsTable({results, actions, width, header, bottomPadding = 0, selectedId, onPressRow}) {
  const windowLayout = useLayout();
  const items = useMemo(() => buildTableItems(results), [results]);
  const selectedIndex = items.findIndex((item) => item.key === selectedId);
  const [initialRowCount] = useState(FIRST_FRAME_ROW_COUNT + Math.max(0, selectedIndex));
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
        layout={chooseRowLayout(width, windowLayout)}
        onPressRow={handlePress}
        {...{actions, header, bottomPadding, initialRowCount}}
      />
    </SelectedIdContext>
  );
}
