import {fitOutline} from './anatomy';
import {getMeasurementGeometry} from './measurements';

/** Returns the lines, arcs, points and label of a results `row` in image pixels, or null when it cannot be drawn. */
export function buildMeasurementDrawing(row, patientCase) {
  const {measurementId, shortName, valueText} = row;
  const geometry = getMeasurementGeometry(measurementId, patientCase);
  const hasValue = row.unavailable === null;
  // A name of two lines, such as "U1–NA angle", is clear without its last word once the value shows the unit.
  const label = hasValue ? `${shortName.replace(/^(\S+–\S+) angle$/, '$1')} ${valueText}` : shortName;
  return geometry && {...geometry, measurementId, hasValue, label, valueText};
}

/** Returns what the tracing figure draws for the `analysis` of `patientCase` by `system`, in image pixels. */
export function buildTracingModel(system, patientCase, analysis) {
  const {points} = patientCase;
  const drawings = system.diagram.measurementIds
    .map((id) => buildMeasurementDrawing(analysis.rowsById[id], patientCase))
    .filter(Boolean);
  const drawnCodes = drawings.flatMap((drawing) => drawing.points.map((point) => point.code));
  const codes = [...new Set([...drawnCodes, ...system.requiredLandmarkCodes])].filter((code) => points[code]);
  return {
    outline: fitOutline(points),
    landmarks: codes.map((code) => ({code, ...points[code]})),
    drawings,
    signatures: analysis.signatures,
  };
}
