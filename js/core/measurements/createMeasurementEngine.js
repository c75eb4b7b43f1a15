import {createAnatomicalFrame, toImagePoint} from './anatomicalFrame';
import {createFormulaCompiler} from './compileFormula';
import {drawMeasurement, isDrawable, toImageLine} from './drawMeasurement';
import {evaluateMeasurement, findUnavailableReason} from './evaluateMeasurement';
import {fitMeanShape} from './fitMeanShape';
import {memoizeById} from './memoizeById';

/** Adds what the formula implies to `definition`. The fields are getters, so that only formulas in use are compiled. */
function describeMeasurement(definition, compile) {
  return {
    ...definition,
    get landmarkCodes() {
      return compile(definition.id).landmarkCodes;
    },
    get typedValueNames() {
      return compile(definition.id).typedValueNames;
    },
    get needsCalibration() {
      return compile(definition.id).needsCalibration;
    },
    get needsNaturalHeadPosition() {
      return compile(definition.id).needsNaturalHeadPosition;
    },
  };
}

/** Caches the result of `compute` per case object. A case is never changed in place. */
function memoizeByCase(compute) {
  const resultsByCase = new WeakMap();
  return (tracedCase) => {
    if (!resultsByCase.has(tracedCase)) {
      resultsByCase.set(tracedCase, compute(tracedCase));
    }
    return resultsByCase.get(tracedCase);
  };
}

/** Returns the engine's functions, bound to the measurement `definitions`, `constructions` and `meanShape`. */
export function createMeasurementEngine({definitions, constructions, meanShape}) {
  const compile = createFormulaCompiler(
    new Map([
      ...definitions.map(({id, formula}) => [id, formula]),
      ...constructions.map(({code, formula}) => [code, formula]),
    ]),
  );
  const measurements = definitions.map((definition) => describeMeasurement(definition, compile));
  const measurementsById = new Map(measurements.map((measurement) => [measurement.id, measurement]));
  const allIds = [...measurementsById.keys()];
  const getFrame = memoizeByCase((tracedCase) => createAnatomicalFrame(tracedCase, meanShape));
  // A drawing uses the estimated scale, so that its proportions do not depend on the calibration.
  const getDrawingFrame = memoizeByCase((tracedCase) => getFrame({...tracedCase, mmPerPx: null}));

  function getMeasurement(id) {
    const measurement = measurementsById.get(id);
    if (!measurement) {
      throw new Error(`Unknown measurement id "${id}"`);
    }
    return measurement;
  }

  const compileMeasurement = memoizeById((id) => compile(getMeasurement(id).id));

  function measureCase(tracedCase, ids = allIds) {
    const frame = getFrame(tracedCase);
    const values = {};
    for (let index = 0; index < ids.length; index += 1) {
      values[ids[index]] = evaluateMeasurement(compileMeasurement(ids[index]), frame);
    }
    return values;
  }

  function getMeasurementGeometry(id, tracedCase) {
    const frame = getDrawingFrame(tracedCase);
    const node = compileMeasurement(id);
    const {drawing} = getMeasurement(id);
    return isDrawable(node, frame) ? drawMeasurement(drawing ? compile(drawing) : node, frame) : null;
  }

  function evaluateConstructions(tracedCase, yields, toImage) {
    const frame = getFrame(tracedCase);
    const entries = constructions
      .filter(({code}) => compile(code).yields === yields)
      .map(({code}) => [code, compile(code).evaluateFormula(frame)])
      .filter(([, value]) => value !== null);
    return Object.fromEntries(entries.map(([code, value]) => [code, toImage(value, frame)]));
  }

  return {
    measurements,
    getMeasurement,
    measureCase,
    getMeasurementGeometry,
    hasMeasurement: (id) => measurementsById.has(id),
    getConstructedPoints: (tracedCase) => evaluateConstructions(tracedCase, 'point', toImagePoint),
    getConstructedLines: (tracedCase) => evaluateConstructions(tracedCase, 'line', toImageLine),
    getUnavailableReason: (id, tracedCase) =>
      findUnavailableReason(compileMeasurement(id), getFrame(tracedCase), tracedCase.notSimulatedCodes),
    isFacingLeft: (points) => fitMeanShape(points, meanShape).facingSign < 0,
  };
}
