import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {TracingFigure} from '../../components/results/TracingFigure';
import {getPaper} from '../../core/report/paper';
import {useLayout} from '../../hooks/useLayout';
import {useServices} from '../../hooks/useServices';
import {getImageSource} from '../../image/getImageSource';
import {colors} from '../../theme/colors';
import {radii, READING_WIDTH, spacing} from '../../theme/spacing';
import {ToneProvider} from '../../theme/ToneProvider';
import {useTracingModel} from '../hooks/useTracingModel';

const TRACED_LAYERS = {labels: false, points: false};
// The outline layer dims the radiograph, even when it is empty.
const UNTRACED_LAYERS = {...TRACED_LAYERS, outline: false};

const TEXT_HEIGHT = 120;
// The app bar, the bottom bar and the margins between them.
const BARS_HEIGHT = 200;

/** Returns the side of the square picture. On a tablet it takes the room that the choices leave. */
function getFigureSide({width, height, isTablet, isLandscape}) {
  if (!isTablet) {
    return 112;
  }
  return Math.round(
    isLandscape ? Math.min(0.42 * width, height - BARS_HEIGHT - TEXT_HEIGHT) : 0.56 * Math.min(width, READING_WIDTH),
  );
}

/** Says what is about to be exported, with a picture of the tracing. On a tablet in landscape it is a column. */
export function ReportCover({results}) {
  const {patient, system, analysis} = results;
  const tracingModel = useTracingModel(results);
  const {t} = useTranslation();
  const layout = useLayout();
  const {isTablet, isLandscape, hasLargeText} = layout;
  const paper = getPaper(useServices().locale.regionCode);
  const side = getFigureSide(layout);
  return (
    <ToneProvider tone="dark">
      <View style={[styles.cover, isLandscape ? {width: side} : styles.row]}>
        {(isLandscape || !hasLargeText) && (
          <TracingFigure
            model={tracingModel}
            source={getImageSource(patient)}
            imageSize={patient}
            width={side}
            height={side}
            layers={tracingModel.outline.length > 0 ? TRACED_LAYERS : UNTRACED_LAYERS}
          />
        )}
        <View style={[styles.texts, {padding: isTablet ? spacing.huge : spacing.medium}]}>
          <AppText variant={isTablet ? 'title' : 'heading'}>
            {t('patients.report.title', {system: system.name})}
          </AppText>
          <AppText variant={isTablet ? 'body' : 'small'} color="textSecondary">
            {analysis.summary.title}
          </AppText>
          <AppText variant="caption" weight={600} color="primary">
            {t(`reports.paper.${paper.id}`)}
          </AppText>
        </View>
      </View>
    </ToneProvider>
  );
}

const styles = StyleSheet.create({
  cover: {
    borderRadius: radii.panel,
    backgroundColor: colors.darkBackground,
    overflow: 'hidden',
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  texts: {flexShrink: 1, gap: spacing.tiny},
});
