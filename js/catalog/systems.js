import blumConclusions from '../../json/conclusions/blum.json';
import blumReference from '../../json/references/blum.json';
import blumDefinition from '../../json/systems/blum.json';
import {compileSystem} from '../core/analysis/compileSystem';
import {buildSelectionModule} from '../core/systems/blum';
import {sortLandmarkCodes} from './landmarks';
import {getMeasurement, hasMeasurement} from './measurements';
import * as systemModules from './systemModules';
import {translateText} from './translateText';

const FIRST_SYSTEM_ID = 'posture-growth-class';

const INCISOR_CODES = ['U1T', 'U1A', 'L1T', 'L1A'];
const MOLAR_CODES = ['U6C', 'U6M', 'U6D', 'U6A', 'L6C', 'L6M', 'L6D', 'L6A'];
const PROFILE_CODES = ['SoftG', 'SoftN', 'Prn', 'Cm', 'Sn', 'Ls', 'Sto', 'Li', 'SoftB', 'SoftPog', 'SoftMe'];
const outlineLandmarkCodes = [...INCISOR_CODES, ...MOLAR_CODES, ...PROFILE_CODES];

/** Builds a system from `{definition, reference, functions}`, whether bundled or assembled at run time. */
export function buildSystem(systemModule) {
  return compileSystem(systemModule, {getMeasurement, sortLandmarkCodes, outlineLandmarkCodes, t: translateText});
}

const authorSystems = Object.values(systemModules).map(buildSystem);
const getAuthorSystem = (systemId) => authorSystems.find((system) => system.id === systemId);

export const {id: BLUM_SYSTEM_ID, defaultSelection: DEFAULT_BLUM_SELECTION} = blumDefinition;

/** Returns the entries of a stored selection that the catalog knows, or the default selection when there is none. */
export function resolveBlumSelection(storedSelection) {
  const entries = storedSelection?.filter(({measurementId}) => hasMeasurement(measurementId)) ?? [];
  return entries.length > 0 ? entries : DEFAULT_BLUM_SELECTION;
}

/** Builds the Blum system from the user's `selection`. buildSelectionModule describes its entries. */
export function buildBlumSystem(selection) {
  const template = {definition: {...blumDefinition, ...blumConclusions}, reference: blumReference};
  return buildSystem(buildSelectionModule(selection, template, {getSystem: getAuthorSystem, t: translateText}));
}

const getSortKey = (system) => (system.id === FIRST_SYSTEM_ID ? '' : system.id);

/** The bundled systems: the posture, growth and class set, then the authors in alphabetical order. */
export const SYSTEMS = [...authorSystems, buildBlumSystem(DEFAULT_BLUM_SELECTION)].sort((first, second) =>
  getSortKey(first) < getSortKey(second) ? -1 : 1,
);

export function getSystem(systemId) {
  return SYSTEMS.find((system) => system.id === systemId);
}
