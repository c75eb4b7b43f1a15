import {Children, cloneElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from '../hooks/useLayout';
import {READING_WIDTH, spacing} from '../theme/spacing';
import {usePalette} from '../theme/ToneProvider';

function renderCell(pill) {
  return <View style={styles.cell}>{cloneElement(pill, {style: styles.pill})}</View>;
}

/** One or two pills of equal size above the bottom safe area. The bar extends into the side safe areas of its Screen. */
export function BottomBar({children}) {
  const palette = usePalette();
  const {margin} = useLayout();
  const {left, right, bottom} = useSafeAreaInsets();
  const insetStyle = {
    marginLeft: -left,
    marginRight: -right,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: Math.max(bottom, spacing.medium),
  };
  return (
    <View style={[styles.bar, {backgroundColor: palette.surface, borderColor: palette.divider}, insetStyle]}>
      <View style={[styles.row, {paddingHorizontal: margin}]}>
        {Children.map(children, (child) => child && renderCell(child))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {borderTopWidth: 1},
  row: {flexDirection: 'row', alignSelf: 'center', gap: 10, width: '100%', maxWidth: READING_WIDTH, paddingTop: 10},
  cell: {flex: 1},
  pill: {flexGrow: 1},
});
