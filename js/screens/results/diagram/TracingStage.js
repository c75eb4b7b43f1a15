import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RadiographViewer} from '../../../components/viewer/RadiographViewer';
import {findMeasurementAt} from '../../../core/diagram/findMeasurementAt';
import {getFocusRectangle} from '../../../core/diagram/focusRectangle';
import {buildTracingFigure, getRadiographOpacity} from '../../../core/diagram/tracingFigure';
import {toScreenPoint} from '../../../core/viewer/viewTransform';
import {useLayout} from '../../../hooks/useLayout';
import {useMeasuredSize} from '../../../hooks/useMeasuredSize';
import {getImageSource} from '../../../image/getImageSource';
import {darkPalette, lightPalette} from '../../../theme/colors';
import {ToneProvider} from '../../../theme/ToneProvider';
import {useTracingModel} from '../../hooks/useTracingModel';
import {LayersSheet} from './LayersSheet';
import {getControlRectangles, StageControls} from './StageControls';

// In a narrower window the note would cover the chin; the layers sheet has the same legend.
const MIN_WIDTH_FOR_ESTIMATE_NOTE = 360;

function describeDrawing(system, tracingModel, row, t) {
  if (row) {
    return t('results.diagram.selectionLabel', {name: row.name, value: row.valueText, definition: row.definition});
  }
  const values = tracingModel.drawings.map((drawing) => drawing.label).join(', ');
  return t('results.diagram.overviewLabel', {system: system.name, values});
}

/** The zoomable tracing. A tap on a line or label selects its measurement, and a tap elsewhere clears the selection. */
export function TracingStage({results, actions, view, extraButton}) {
  const {t} = useTranslation();
  const [areLayersOpen, setAreLayersOpen] = useState(false);
  const [stageSize, measureProps] = useMeasuredSize();
  const {patient, system} = results;
  const tracingModel = useTracingModel(results);
  const {layers, selectedDrawing, selectedRow} = view;
  const palette = layers.isWhite ? lightPalette : darkPalette;
  const hasEstimate = layers.outline && tracingModel.outline.some((structure) => structure.isEstimated);
  const hasEstimateNote = useLayout().width >= MIN_WIDTH_FOR_ESTIMATE_NOTE && hasEstimate;
  const buttonCount = extraButton ? 2 : 1;

  const buildFigure = useCallback(
    (transform, viewport) => {
      const obstacles = getControlRectangles(viewport, {
        buttonCount,
        hasSelection: selectedRow !== null,
        hasEstimateNote,
      });
      return buildTracingFigure(tracingModel, {view: transform, viewport, palette, layers, selectedDrawing, obstacles});
    },
    [tracingModel, palette, layers, selectedDrawing, selectedRow, hasEstimateNote, buttonCount],
  );
  const buildOverlay = useCallback((transform, viewport) => buildFigure(transform, viewport).shapes, [buildFigure]);
  const focusRectangle = useMemo(
    () => getFocusRectangle(tracingModel, selectedDrawing),
    [tracingModel, selectedDrawing],
  );
  const selectTapped = (imagePoint, transform) => {
    const figure = buildFigure(transform, stageSize);
    view.select(findMeasurementAt(toScreenPoint(imagePoint, transform), figure, view.selectedId));
  };

  return (
    <View {...measureProps} style={styles.stage}>
      <ToneProvider tone={layers.isWhite ? 'light' : 'dark'}>
        <RadiographViewer
          testID="resultsDiagram"
          source={getImageSource(patient)}
          imageSize={patient}
          label={describeDrawing(system, tracingModel, selectedRow, t)}
          imageOpacity={getRadiographOpacity(layers, palette)}
          backgroundColor={palette.background}
          focusRectangle={focusRectangle}
          buildOverlay={buildOverlay}
          onTap={selectTapped}>
          <StageControls
            hasEstimateNote={hasEstimateNote}
            extraButton={extraButton}
            onShowAll={selectedRow && (() => view.select(null))}
            onOpenLayers={() => setAreLayersOpen(true)}
          />
        </RadiographViewer>
      </ToneProvider>
      {areLayersOpen && (
        <LayersSheet
          layers={layers}
          onChange={view.setLayers}
          onTraceOutline={hasEstimate ? actions.traceOutline : null}
          onClose={() => setAreLayersOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({stage: {flex: 1}});
