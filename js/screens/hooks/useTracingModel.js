import {useMemo} from 'react';
import {buildTracingModel} from '../../catalog/diagram';

/** Returns the drawing of `results`. Call it where the drawing is shown, so that a table does not wait for the fit. */
export function useTracingModel({system, measurementCase, analysis}) {
  return useMemo(() => buildTracingModel(system, measurementCase, analysis), [system, measurementCase, analysis]);
}
