import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AfterFirstFrame} from '../../components/AfterFirstFrame';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {TracingFigure} from '../../components/results/TracingFigure';
import {Touchable} from '../../components/Touchable';
import {useLayout} from '../../hooks/useLayout';
import {getThumbnailSource} from '../../image/getImageSource';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/spacing';
import {ToneProvider} from '../../theme/ToneProvider';
import {useTracingModel} from '../hooks/useTracingModel';
import {FlagCounts} from './FlagCounts';

// The frame crops the thumbnail to the card's height, which is greater when the finding wraps.
const THUMBNAIL_SIZE = {width: 100, height: 140};
const THUMBNAIL_LAYERS = {labels: false, points: false};
const MIN_WIDTH_FOR_THUMBNAIL = 350;

function Thumbnail({results}) {
  const {patient} = results;
  return (
    <TracingFigure
      model={useTracingModel(results)}
      source={getThumbnailSource(patient)}
      imageSize={patient}
      layers={THUMBNAIL_LAYERS}
      style={styles.thumbnail}
      {...THUMBNAIL_SIZE}
    />
  );
}

function ComparisonLink({onPress}) {
  const {t} = useTranslation();
  return (
    <Touchable aria-label={t('results.actions.compare')} onPress={onPress} style={styles.link}>
      <Icon name="compare" size={20} color="primary" />
      <AppText variant="small" weight={600} color="primary" style={styles.linkLabel}>
        {t('results.actions.compare')}
      </AppText>
      <Icon name="chevron-right" size={20} color="primary" />
    </Touchable>
  );
}

/** The finding in one line above the table. It opens the diagram; `onCompare` adds the link to the comparison. */
export const SummaryCard = memo(function SummaryCard({results, onOpenDiagram, onCompare}) {
  const {t} = useTranslation();
  const {width, hasLargeText, isLandscape} = useLayout();
  const {title, detail, flagCounts} = results.analysis.summary;
  const hasThumbnail = width >= MIN_WIDTH_FOR_THUMBNAIL && !hasLargeText && !isLandscape;
  return (
    <ToneProvider tone="dark">
      <View testID="resultsSummary" style={styles.card}>
        <Touchable accessibilityHint={t('results.openDiagram')} onPress={onOpenDiagram} style={styles.summary}>
          {hasThumbnail && (
            <View style={styles.thumbnailFrame}>
              <AfterFirstFrame>
                <Thumbnail results={results} />
              </AfterFirstFrame>
            </View>
          )}
          <View style={styles.texts}>
            <AppText variant="heading">{title}</AppText>
            {Boolean(detail) && (
              <AppText variant="small" color="textSecondary">
                {detail}
              </AppText>
            )}
            <FlagCounts flagCounts={flagCounts} style={styles.counts} />
            <AppText variant="caption" color="textSecondary">
              {t('common.preliminary')}
            </AppText>
          </View>
        </Touchable>
        {onCompare && <ComparisonLink onPress={onCompare} />}
      </View>
    </ToneProvider>
  );
});

const styles = StyleSheet.create({
  card: {backgroundColor: colors.darkBackground, borderRadius: radii.panel, overflow: 'hidden'},
  summary: {flexDirection: 'row', alignItems: 'center'},
  thumbnailFrame: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    width: THUMBNAIL_SIZE.width,
    minHeight: 112,
    overflow: 'hidden',
  },
  thumbnail: {position: 'absolute'},
  texts: {flex: 1, paddingHorizontal: 14, paddingVertical: spacing.medium},
  counts: {marginVertical: spacing.tiny},
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: 14,
    paddingVertical: spacing.small,
    backgroundColor: colors.darkSurfaceVariant,
  },
  linkLabel: {flex: 1},
});
