import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ShapeCanvas} from '../../../components/ShapeCanvas';
import {buildGaugeAxis, GAUGE_HEIGHT} from '../../../core/diagram/gauge';
import {useLayout} from '../../../hooks/useLayout';
import {usePalette} from '../../../theme/ToneProvider';
import {columnStyles, GAUGE_WIDTH} from './tableColumns';

function ColumnTitle({title, style}) {
  return (
    <AppText aria-hidden variant="overline" color="textSecondary" style={style}>
      {title}
    </AppText>
  );
}

/** The band above a group of rows. `columns` selects its column titles: "wide", "compact" or "none". */
export const GroupHeader = memo(function GroupHeader({name, columns}) {
  const {t} = useTranslation();
  const palette = usePalette();
  const {margin} = useLayout();
  return (
    <View
      style={[columnStyles.line, styles.band, {backgroundColor: palette.surfaceVariant, paddingHorizontal: margin}]}>
      <AppText variant="overline" color="textSecondary" role="heading" style={columnStyles.name}>
        {name}
      </AppText>
      {columns !== 'none' && <ColumnTitle title={t('results.table.value')} />}
      {columns === 'compact' && <ColumnTitle title={t('results.table.deviation')} style={columnStyles.deviation} />}
      {columns === 'wide' && (
        <>
          <View style={columnStyles.norm}>
            <ColumnTitle title={t('results.table.norm')} />
          </View>
          <ShapeCanvas
            shapes={buildGaugeAxis({width: GAUGE_WIDTH, palette})}
            width={GAUGE_WIDTH}
            height={GAUGE_HEIGHT}
          />
          <ColumnTitle title={t('results.table.deviation')} style={columnStyles.deviationText} />
          <ColumnTitle title={t('results.table.flag')} style={columnStyles.flag} />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({band: {minHeight: 28, paddingVertical: 6}});
