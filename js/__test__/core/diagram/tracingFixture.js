import {analyzeCase} from '../../../catalog/analysis';
import {buildMeasurementDrawing, buildTracingModel} from '../../../catalog/diagram';
import {getSystem} from '../../../catalog/systems';
import {getFocusRectangle} from '../../../core/diagram/focusRectangle';
import {buildTracingFigure} from '../../../core/diagram/tracingFigure';
import {fitRectangle} from '../../../core/viewer/viewTransform';
import {darkPalette} from '../../../theme/colors';

export const PHONE_VIEWPORT = {width: 390, height: 340};

const IMAGE_SIZE = {width: 2000, height: 2400};

/** Returns the `analysis`, the `model` and `buildFigure({selectedId, viewport, ...options})` of one case. */
export function createTracing(systemId, patientCase) {
  const system = getSystem(systemId);
  const analysis = analyzeCase(system, patientCase, {decimalSeparator: '.'});
  const model = buildTracingModel(system, patientCase, analysis);
  const buildFigure = ({selectedId, viewport = PHONE_VIEWPORT, ...options} = {}) => {
    const selectedDrawing = selectedId ? buildMeasurementDrawing(analysis.rowsById[selectedId], patientCase) : null;
    const view = fitRectangle(getFocusRectangle(model, selectedDrawing), {image: IMAGE_SIZE, viewport});
    return buildTracingFigure(model, {view, viewport, palette: darkPalette, selectedDrawing, ...options});
  };
  return {analysis, model, buildFigure};
}
