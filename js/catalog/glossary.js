import {CONSTRUCTED_POINTS, getLandmark, LANDMARKS} from './landmarks';
import {MEASUREMENTS} from './measurements';
import {usesConstructedPoint} from './sketches';
import {SYSTEMS} from './systems';

/** Every point that the app names: the placed landmarks in prompt order, then the constructed points. */
export const GLOSSARY_ENTRIES = [
  ...LANDMARKS,
  ...CONSTRUCTED_POINTS.map((point) => ({...point, group: 'constructed', isConstructed: true})),
];

export function getGlossaryEntry(code) {
  return GLOSSARY_ENTRIES.find((entry) => entry.code === code);
}

/** Returns the entries whose code or name contains `query`, ignoring case. An exact code comes first. */
export function searchGlossary(query) {
  const searchText = query.trim().toLowerCase();
  const hasExactCode = ({code}) => code.toLowerCase() === searchText;
  const matches = GLOSSARY_ENTRIES.filter(({code, name}) => `${code} ${name}`.toLowerCase().includes(searchText));
  return [...matches.filter(hasExactCode), ...matches.filter((entry) => !hasExactCode(entry))];
}

/** Returns the `measurements` that depend on the point `code`, and the `systems` that use it. */
export function findPointUses(code) {
  if (getLandmark(code)) {
    return {
      measurements: MEASUREMENTS.filter(({landmarkCodes}) => landmarkCodes.includes(code)),
      systems: SYSTEMS.filter(({landmarkCodes}) => landmarkCodes.includes(code)),
    };
  }
  const measurements = MEASUREMENTS.filter(({id}) => usesConstructedPoint(id, code));
  const systems = SYSTEMS.filter(({measurementIds}) => measurements.some(({id}) => measurementIds.includes(id)));
  return {measurements, systems};
}
