import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/spacing';

/** Lays its children out in `columnCount` equal columns. A child with `flexGrow: 1` fills the height of its row. */
export function TileGrid({columnCount, gap = spacing.small, children}) {
  const cellStyle = {width: `${Math.floor(10000 / columnCount) / 100}%`, padding: gap / 2};
  return (
    <View style={[styles.grid, {margin: -gap / 2}]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={cellStyle}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({grid: {flexDirection: 'row', flexWrap: 'wrap'}});
