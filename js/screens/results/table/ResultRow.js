import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {describeRow} from '../../../components/results/rowTexts';
import {Touchable} from '../../../components/Touchable';
import {useLayout} from '../../../hooks/useLayout';
import {spacing} from '../../../theme/spacing';
import {usePalette} from '../../../theme/ToneProvider';
import {RemedyButton} from '../RemedyButton';
import {CompactCells, StackedCells, WideCells} from './RowCells';
import {columnStyles} from './tableColumns';

const LAYOUTS = {
  compact: {Cells: CompactCells, minHeight: 52, direction: 'row', remedyStyle: columnStyles.compactRemedy},
  wide: {Cells: WideCells, minHeight: 45, direction: 'row', remedyStyle: columnStyles.remedy},
  stacked: {Cells: StackedCells, minHeight: 52, direction: 'column'},
};

/** One measurement. `layout` is "compact", "wide" or "stacked". An n/a row ends with the button of its remedy. */
export const ResultRow = memo(function ResultRow({row, layout, isSelected, getRemedy, onPress}) {
  const {t} = useTranslation();
  const palette = usePalette();
  const {margin} = useLayout();
  const {Cells, minHeight, direction, remedyStyle} = LAYOUTS[layout];
  const remedy = getRemedy(row.unavailable);
  const isRow = direction === 'row';
  const rowStyle = {
    flexDirection: direction,
    borderColor: palette.divider,
    backgroundColor: isSelected ? palette.primaryContainer : palette.background,
  };
  const paddingStyle = {minHeight, paddingLeft: margin, paddingRight: remedy && isRow ? spacing.small : margin};
  return (
    <View testID={`resultRow-${row.measurementId}`} style={[styles.row, rowStyle]}>
      <Touchable
        aria-label={describeRow(row, t)}
        aria-selected={isSelected}
        onPress={() => onPress(row.measurementId)}
        style={[styles.cells, isRow && styles.flexible, paddingStyle]}>
        <Cells row={row} hasRemedy={remedy !== null} t={t} />
      </Touchable>
      {remedy && (
        <RemedyButton
          remedy={remedy}
          subject={row.shortName}
          style={[remedyStyle, isRow ? {marginRight: margin} : {marginHorizontal: margin}]}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {borderBottomWidth: 1},
  cells: {justifyContent: 'center', paddingVertical: 5},
  flexible: {flex: 1},
});
