import {compileSystem} from '../core/analysis/compileSystem';
import {resolveAdultNorm} from '../core/norms/resolveNorm';
import {sortLandmarkCodes} from './landmarks';
import {getMeasurement} from './measurements';
import * as systemModules from './systemModules';

const FIRST_SYSTEM_ID = 'posture-growth-class';

const INCISOR_CODES = ['U1T', 'U1A', 'L1T', 'L1A'];
const MOLAR_CODES = ['U6C', 'U6M', 'U6D', 'U6A', 'L6C', 'L6M', 'L6D', 'L6A'];
const PROFILE_CODES = ['SoftG', 'SoftN', 'Prn', 'Cm', 'Sn', 'Ls', 'Sto', 'Li', 'SoftB', 'SoftPog', 'SoftMe'];
const outlineLandmarkCodes = [...INCISOR_CODES, ...MOLAR_CODES, ...PROFILE_CODES];

/** Builds a system from `{definition, reference, functions}`, whether bundled or assembled at run time. */
export function buildSystem(systemModule) {
  return compileSystem(systemModule, {getMeasurement, sortLandmarkCodes, outlineLandmarkCodes});
}

const getSortKey = (system) => (system.id === FIRST_SYSTEM_ID ? '' : system.id);

/** The bundled systems: the posture, growth and class set, then the authors in alphabetical order. */
export const SYSTEMS = Object.values(systemModules)
  .map(buildSystem)
  .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));

export function getSystem(systemId) {
  return SYSTEMS.find((system) => system.id === systemId);
}

/** Returns the norm that `system` gives an adult for `measurementId`, or null. `options` is `{sex, decimalSeparator}`. */
export function getAdultNorm(system, measurementId, options) {
  const row = system.rows.find((candidate) => candidate.measurementId === measurementId);
  return row ? resolveAdultNorm(row.norms, options) : null;
}
