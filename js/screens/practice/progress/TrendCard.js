import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ShapeCanvas} from '../../../components/ShapeCanvas';
import {ACCEPTABLE_ERROR_MM, buildTrendShapes} from '../../../core/practice/progressShapes';
import {useFormat} from '../../../hooks/useFormat';
import {useLayout} from '../../../hooks/useLayout';
import {useMeasuredSize} from '../../../hooks/useMeasuredSize';
import {lightPalette} from '../../../theme/colors';
import {spacing} from '../../../theme/spacing';

const HEIGHTS = {phone: 84, tablet: 140};
const MIN_CHANGE_MM = 0.1;

function getChange(firstMm, lastMm) {
  if (Math.abs(lastMm - firstMm) < MIN_CHANGE_MM) {
    return 'steady';
  }
  return lastMm < firstMm ? 'down' : 'up';
}

function TrendChart({errorsMm}) {
  const {t} = useTranslation();
  const {formatQuantity} = useFormat();
  const height = HEIGHTS[useLayout().isTablet ? 'tablet' : 'phone'];
  const [size, measureProps] = useMeasuredSize();
  const labels = {
    limit: formatQuantity(ACCEPTABLE_ERROR_MM, 'mm', {trimsZeros: true}),
    band: t('practice.progress.acceptable'),
  };
  const values = errorsMm.map((errorMm) => formatQuantity(errorMm, 'mm')).join('; ');
  return (
    <View testID="trendChart" {...measureProps} style={{height}}>
      {size && (
        <ShapeCanvas
          {...size}
          shapes={buildTrendShapes(errorsMm, {...size, palette: lightPalette, labels})}
          label={t('practice.progress.trend', {values})}
          style={styles.canvas}
        />
      )}
    </View>
  );
}

/** The mean error of each recent round. `errorsMm` must not be empty. */
export function TrendCard({errorsMm}) {
  const {t} = useTranslation();
  const {formatQuantity} = useFormat();
  const {hasLargeText} = useLayout();
  const hasTrend = errorsMm.length > 1;
  const change = getChange(errorsMm[0], errorsMm.at(-1));
  return (
    <Card style={styles.card}>
      <View style={!hasLargeText && styles.row}>
        <View>
          <AppText variant="label" role="heading">
            {t('practice.averageError')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('practice.progress.rounds', {count: errorsMm.length})}
          </AppText>
        </View>
        <View style={!hasLargeText && styles.figures}>
          <AppText variant="label" isTabular>
            {formatQuantity(errorsMm.at(-1), 'mm')}
          </AppText>
          {hasTrend && (
            <AppText variant="caption" weight={500} color={change === 'down' ? 'primary' : 'textSecondary'}>
              {t(`practice.progress.${change}`, {distance: formatQuantity(errorsMm[0], 'mm')})}
            </AppText>
          )}
        </View>
      </View>
      {hasTrend ? (
        <TrendChart errorsMm={errorsMm} />
      ) : (
        <AppText variant="small" color="textSecondary">
          {t('practice.progress.trendEmpty')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.tiny,
    marginTop: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
  },
  row: {flexDirection: 'row', justifyContent: 'space-between', gap: spacing.small},
  figures: {alignItems: 'flex-end'},
  canvas: {position: 'absolute'},
});
