import {useCallback, useEffect, useMemo, useRef} from 'react';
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
const RENDERED_SCREEN_COUNT = 5;

function chooseRowLayout(width, {hasLargeText, fontScale}) {
  if (hasLargeText) {
    return 'stacked';
  }
  return width >= WIDE_TABLE_MIN_WIDTH && fontScale <= 1 ? 'wide' : 'compact';
}

/** The measurements in their groups, below `header`. It scrolls to a row that is selected somewhere else. */
export function ResultsTable({results, actions, width, header, bottomPadding = 0, selectedId, onPressRow}) {
  const {t} = useTranslation();
  const windowLayout = useLayout();
  const layout = chooseRowLayout(width, windowLayout);
  const items = useMemo(() => buildTableItems(results), [results]);
  const listRef = useRef(null);
  const pressedIdRef = useRef(null);

  const handlePress = useCallback(
    (measurementId) => {
      pressedIdRef.current = measurementId;
      onPressRow(measurementId);
    },
    [onPressRow],
  );

  const selectedIndex = items.findIndex((item) => item.key === selectedId);
  useEffect(() => {
    if (selectedIndex >= 0 && selectedId !== pressedIdRef.current) {
      pressedIdRef.current = null;
      listRef.current.scrollToIndex({index: selectedIndex, viewPosition: 0.5, animated: false});
    }
  }, [selectedId, selectedIndex]);

  const scrollToEstimatedOffset = ({index, averageItemLength}) => {
    const offset = index * (averageItemLength || ESTIMATED_ROW_HEIGHT);
    listRef.current.scrollToOffset({offset, animated: false});
  };

  const renderItem = ({item}) => {
    switch (item.type) {
      case 'header':
        return (
          <GroupHeader
            name={item.name}
            isRangeOnly={item.isRangeOnly}
            columns={layout === 'stacked' ? 'none' : layout}
          />
        );
      case 'optionalHeader':
        return <GroupHeader name={t('results.table.optionalGroup')} columns="none" />;
      case 'invitation':
        return <GroupInvitation invitation={item} onAdd={actions.addOptionalGroup} />;
      default:
        return (
          <ResultRow
            row={item.row}
            layout={layout}
            isSelected={item.key === selectedId}
            getRemedy={actions.getRemedy}
            onPress={handlePress}
          />
        );
    }
  };

  return (
    <FlatList
      ref={listRef}
      testID="resultsTable"
      data={items}
      renderItem={renderItem}
      initialNumToRender={Math.max(Math.ceil(windowLayout.height / ESTIMATED_ROW_HEIGHT) - 4, selectedIndex + 6)}
      windowSize={RENDERED_SCREEN_COUNT}
      onScrollToIndexFailed={scrollToEstimatedOffset}
      ListHeaderComponent={header}
      ListFooterComponent={<NormNotes notes={results.analysis.notes} />}
      contentContainerStyle={{paddingBottom: bottomPadding}}
    />
  );
}
