import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ShapeCanvas} from '../../../components/ShapeCanvas';
import {buildGaugeAxis, GAUGE_HEIGHT} from '../../../core/diagram/gauge';
import {useLayout} from '../../../hooks/useLayout';
import {usePalette} from '../../../theme/ToneProvider';
import {columnStyles, GAUGE_WIDTH} from './tableColumns';

function ColumnTitle({name, style}) {
  const {t} = useTranslation();
  return (
    <AppText aria-hidden variant="overline" color="textSecondary" style={style}>
      {t(`results.table.${name}`)}
    </AppText>
  );
}

/** The band above a group of rows. `columns` is "wide", "compact" or "none". A group of ranges has no SD column. */
export const GroupHeader = memo(function GroupHeader({name, columns, isRangeOnly}) {
  const palette = usePalette();
  const {margin} = useLayout();
  return (
    <View
      style={[columnStyles.line, styles.band, {backgroundColor: palette.surfaceVariant, paddingHorizontal: margin}]}>
      <AppText variant="overline" color="textSecondary" role="heading" style={columnStyles.name}>
        {name}
      </AppText>
      {columns !== 'none' && <ColumnTitle name="value" />}
      {columns === 'compact' && <ColumnTitle name="deviation" style={columnStyles.deviation} />}
      {columns === 'wide' && (
        <>
          <View style={columnStyles.norm}>
            <ColumnTitle name="norm" />
          </View>
          <ShapeCanvas
            shapes={buildGaugeAxis({width: GAUGE_WIDTH, palette})}
            width={GAUGE_WIDTH}
            height={GAUGE_HEIGHT}
          />
          <ColumnTitle name={isRangeOnly ? 'excess' : 'sd'} style={columnStyles.sd} />
          <ColumnTitle name="flag" style={columnStyles.flag} />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({band: {minHeight: 28, paddingVertical: 6}});
