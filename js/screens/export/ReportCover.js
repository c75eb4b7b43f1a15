import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {TracingFigure} from '../../components/results/TracingFigure';
import {getPaper} from '../../core/report/paper';
import {useLayout} from '../../hooks/useLayout';
import {useServices} from '../../hooks/useServices';
import {getImageSource} from '../../image/getImageSource';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/spacing';
import {ToneProvider} from '../../theme/ToneProvider';
import {useTracingModel} from '../hooks/useTracingModel';

const THUMBNAIL_LAYERS = {labels: false, points: false};

/** Says what is about to be exported, beside a picture of the tracing. */
export function ReportCover({results}) {
  const {patient, system, analysis} = results;
  const tracingModel = useTracingModel(results);
  const {t} = useTranslation();
  const {isTablet, hasLargeText} = useLayout();
  const paper = getPaper(useServices().locale.regionCode);
  const side = isTablet ? 160 : 112;
  return (
    <ToneProvider tone="dark">
      <View style={styles.cover}>
        {!hasLargeText && (
          <TracingFigure
            model={tracingModel}
            source={getImageSource(patient)}
            imageSize={patient}
            width={side}
            height={side}
            layers={THUMBNAIL_LAYERS}
          />
        )}
        <View style={styles.texts}>
          <AppText variant={isTablet ? 'title' : 'heading'}>
            {t('patients.report.title', {system: system.name})}
          </AppText>
          <AppText variant="small" color="textSecondary">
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
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.panel,
    backgroundColor: colors.darkBackground,
    overflow: 'hidden',
  },
  texts: {flex: 1, gap: spacing.tiny, padding: spacing.medium},
});
