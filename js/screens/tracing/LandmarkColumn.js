import {useCallback, useEffect, useRef} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {MIN_TARGET_SIZE, spacing} from '../../theme/spacing';
import {LandmarkRow} from './LandmarkRow';

/** The tablet's list of prompts. It keeps the current one in view, below the one before it. */
export function LandmarkColumn({session: {codes, statuses, code, showPrompt}}) {
  const listRef = useRef(null);
  const rowHeight = MIN_TARGET_SIZE * Math.max(useLayout().fontScale, 1);
  const topIndex = Math.max(codes.indexOf(code) - 1, 0);
  const scrollToPrompt = useCallback(() => {
    listRef.current?.scrollToOffset({offset: topIndex * rowHeight, animated: false});
  }, [topIndex, rowHeight]);
  useEffect(scrollToPrompt, [scrollToPrompt]);
  return (
    <FlatList
      ref={listRef}
      data={codes}
      keyExtractor={(rowCode) => rowCode}
      getItemLayout={(data, index) => ({index, length: rowHeight, offset: index * rowHeight})}
      windowSize={3}
      onContentSizeChange={scrollToPrompt}
      renderItem={({item}) => (
        <LandmarkRow
          code={item}
          status={statuses[item]}
          isCurrent={item === code}
          height={rowHeight}
          onSelect={showPrompt}
        />
      )}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({list: {flex: 1, minHeight: 2 * MIN_TARGET_SIZE, marginHorizontal: -spacing.small}});
