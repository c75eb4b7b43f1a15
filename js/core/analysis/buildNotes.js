import {joinNames} from '../conclusions/joinNames';
import {writePassage} from '../conclusions/rules';
import {isAgeSpecific} from '../norms/compileNorms';
import {formatEnlargement} from '../norms/resolveNorm';

const MAX_LISTED_ROWS = 3;

const findVariant = (system, predicate) => system.rows.find((row) => row.norms.some(predicate))?.norms.find(predicate);

function describeUnknownAge(system, t) {
  return findVariant(system, isAgeSpecific) ? t('analysis.notes.adultNorms') : t('analysis.notes.sameNormsAtEveryAge');
}

function describeUnknownSex(system, rows, t) {
  const pooledNames = rows.filter((row) => row.value !== null && row.norm?.isPooled).map((row) => row.shortName);
  if (pooledNames.length > 0) {
    const subject =
      pooledNames.length > MAX_LISTED_ROWS
        ? t('analysis.notes.measurementCount', {count: pooledNames.length})
        : joinNames(pooledNames, t);
    return t('analysis.notes.pooledNorms', {subject});
  }
  const growth = findVariant(system, (variant) => variant.perYear !== undefined)?.growth;
  if (growth) {
    return t('analysis.notes.stopAge', {age: growth.stopAge.U});
  }
  const hasSexSpecificNorms = findVariant(system, (variant) => variant.sex !== undefined);
  return hasSexSpecificNorms ? t('analysis.notes.normsForBothSexes') : null;
}

function describeEnlargement(system, rows, {decimalSeparator, t}) {
  const scaledNames = rows.filter((row) => row.value !== null && row.norm?.publishedText).map((row) => row.shortName);
  if (scaledNames.length === 0) {
    return null;
  }
  const percentage = formatEnlargement(
    findVariant(system, (variant) => variant.enlargement !== 1),
    decimalSeparator,
  );
  const subject = scaledNames.length > MAX_LISTED_ROWS ? t('analysis.notes.lengths') : joinNames(scaledNames, t);
  return t('analysis.notes.enlargement', {subject, percentage});
}

/** Returns the notes that say which fallbacks and adjustments the `rows` rest on, after the system's own notes. */
export function buildNotes(system, rows, facts) {
  const {t} = facts;
  const isUncalibrated = rows.some((row) => row.unavailable?.reason === 'uncalibrated');
  const hasIndicativeNorm = rows.some((row) => row.value !== null && row.norm?.isIndicative);
  const notes = [
    ...system.notes.map(({id, passage}) => ({id, text: writePassage(passage, facts)})),
    {id: 'uncalibrated', text: isUncalibrated && t('analysis.notes.uncalibrated')},
    {id: 'unknownAge', text: facts.ageYears === null && describeUnknownAge(system, t)},
    {id: 'unknownSex', text: facts.sex === 'U' && describeUnknownSex(system, rows, t)},
    {id: 'enlargement', text: describeEnlargement(system, rows, facts)},
    {
      id: 'indicative',
      text: hasIndicativeNorm && t('analysis.notes.indicative'),
    },
  ];
  return notes.filter((note) => note.text);
}
