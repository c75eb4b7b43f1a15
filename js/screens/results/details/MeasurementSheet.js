import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {sortLandmarkCodes} from '../../../catalog/landmarks';
import {getMeasurement} from '../../../catalog/measurements';
import {AppText} from '../../../components/AppText';
import {BottomSheet} from '../../../components/BottomSheet';
import {IconDisc} from '../../../components/IconDisc';
import {LandmarkLinks} from '../../../components/LandmarkLinks';
import {PillButton} from '../../../components/PillButton';
import {TracingFigure} from '../../../components/results/TracingFigure';
import {Touchable} from '../../../components/Touchable';
import {useLayout} from '../../../hooks/useLayout';
import {getImageSource} from '../../../image/getImageSource';
import {radii, spacing} from '../../../theme/spacing';
import {ToneProvider} from '../../../theme/ToneProvider';
import {useTracingModel} from '../../hooks/useTracingModel';
import {useSheetStyle} from '../useSheetStyle';
import {DetailSection, MeaningSection, SourceSection} from './DetailSections';
import {ValueSummary} from './ValueSummary';

const FIGURE_ASPECT_RATIO = 0.72;

function MeasurementFigure({results, drawing, name, onPress}) {
  const {t} = useTranslation();
  const tracingModel = useTracingModel(results);
  const width = useLayout().width - 2 * spacing.large;
  return (
    <ToneProvider tone="dark">
      <Touchable aria-label={t('results.details.showOnDiagram')} onPress={onPress} style={styles.figure}>
        <TracingFigure
          model={tracingModel}
          selectedDrawing={drawing}
          source={getImageSource(results.patient)}
          imageSize={results.patient}
          width={width}
          height={Math.round(width * FIGURE_ASPECT_RATIO)}
          label={t('results.details.drawing', {name})}
        />
        <View style={styles.expandIcon}>
          <IconDisc name="arrow-expand" size={32} color="textPrimary" backgroundColor="surfaceVariant" />
        </View>
      </Touchable>
    </ToneProvider>
  );
}

/** The selected measurement in full: value, drawing, definition, meaning, landmarks and source. */
export function MeasurementSheet({results, actions, view, isDrawingInView}) {
  const {t} = useTranslation();
  const {selectedRow: row, selectedDrawing} = view;
  const {landmarkCodes, typedValueNames} = getMeasurement(row.measurementId);
  const sheetStyle = useSheetStyle();
  const remedy = actions.getRemedy(row.unavailable);
  const canChangeValues = typedValueNames.length > 0 && !remedy && actions.editTypedValues;
  const showOnDiagram = () => {
    view.closeDetails();
    view.showDiagram();
  };
  return (
    <BottomSheet
      isVisible
      testID="measurementSheet"
      hasScrim={!isDrawingInView}
      style={sheetStyle}
      title={row.shortName}
      subtitle={row.name === row.shortName ? null : row.name}
      onClose={view.closeDetails}>
      <ValueSummary row={row} />
      {remedy && <PillButton variant="outlined" icon={remedy.icon} label={remedy.label} onPress={remedy.onPress} />}
      {canChangeValues && (
        <PillButton variant="outlined" label={t('results.details.changeValue')} onPress={actions.editTypedValues} />
      )}
      {selectedDrawing && !isDrawingInView && (
        <MeasurementFigure results={results} drawing={selectedDrawing} name={row.name} onPress={showOnDiagram} />
      )}
      <DetailSection title={t('results.details.definition')}>
        <AppText>{row.definition}</AppText>
      </DetailSection>
      <MeaningSection row={row} />
      {landmarkCodes.length > 0 && (
        <DetailSection title={t('results.details.landmarks')}>
          <LandmarkLinks codes={sortLandmarkCodes(landmarkCodes)} onOpen={actions.openGlossaryEntry} />
        </DetailSection>
      )}
      <SourceSection row={row} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  figure: {borderRadius: radii.card, overflow: 'hidden'},
  expandIcon: {position: 'absolute', left: spacing.small, bottom: spacing.small},
});
