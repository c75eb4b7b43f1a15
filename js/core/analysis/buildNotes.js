import {joinNames} from '../conclusions/joinNames';
import {writePassage} from '../conclusions/rules';
import {isAgeSpecific} from '../norms/compileNorms';
import {formatEnlargement} from '../norms/resolveNorm';

const MAX_LISTED_ROWS = 3;

const findVariant = (system, predicate) => system.rows.find((row) => row.norms.some(predicate))?.norms.find(predicate);

function describeUnknownAge(system) {
  return findVariant(system, isAgeSpecific)
    ? 'Age not recorded: adult norms are used.'
    : 'Age not recorded: the patient counts as an adult. This analysis has the same norms at every age.';
}

function describeUnknownSex(system, rows) {
  const pooledNames = rows.filter((row) => row.value !== null && row.norm?.isPooled).map((row) => row.shortName);
  if (pooledNames.length > 0) {
    const subject =
      pooledNames.length > MAX_LISTED_ROWS ? `${pooledNames.length} measurements` : joinNames(pooledNames);
    return `Sex not recorded: the midpoint of the female and male norms is used for ${subject}.`;
  }
  const growth = findVariant(system, (variant) => variant.perYear !== undefined)?.growth;
  if (growth) {
    return `Sex not recorded: the yearly changes of the norms stop at age ${growth.stopAge.U}.`;
  }
  const hasSexSpecificNorms = findVariant(system, (variant) => variant.sex !== undefined);
  return hasSexSpecificNorms ? 'Sex not recorded: norms that cover both sexes are used.' : null;
}

function describeEnlargement(system, rows, decimalSeparator) {
  const scaledNames = rows.filter((row) => row.value !== null && row.norm?.publishedText).map((row) => row.shortName);
  if (scaledNames.length === 0) {
    return null;
  }
  const percentage = formatEnlargement(
    findVariant(system, (variant) => variant.enlargement !== 1),
    decimalSeparator,
  );
  const subject = scaledNames.length > MAX_LISTED_ROWS ? 'lengths' : joinNames(scaledNames);
  return `The norms for ${subject} were measured on film enlarged by ${percentage} and are scaled to true size. The patient’s values are unchanged.`;
}

/** Returns the notes that say which fallbacks and adjustments the `rows` rest on, after the system's own notes. */
export function buildNotes(system, rows, facts) {
  const isUncalibrated = rows.some((row) => row.unavailable?.reason === 'uncalibrated');
  const hasIndicativeNorm = rows.some((row) => row.value !== null && row.norm?.isIndicative);
  const notes = [
    ...system.notes.map(({id, passage}) => ({id, text: writePassage(passage, facts)})),
    {id: 'uncalibrated', text: isUncalibrated && 'The image is not calibrated, so lengths are left out.'},
    {id: 'unknownAge', text: facts.ageYears === null && describeUnknownAge(system)},
    {id: 'unknownSex', text: facts.sex === 'U' && describeUnknownSex(system, rows)},
    {id: 'enlargement', text: describeEnlargement(system, rows, facts.decimalSeparator)},
    {
      id: 'indicative',
      text: hasIndicativeNorm && 'An indicative norm is a teaching value that could not be checked against a source.',
    },
  ];
  return notes.filter((note) => note.text);
}
