import {dependsOnOtherValues} from '../norms/normFigures';

const MAX_DIAGRAM_MEASUREMENTS = 8;
const TYPED_SOURCE_ID = 'typed';
const OWN_GROUP_ID = 'own';

const hasFigures = (variant) => [variant.mean, variant.min, variant.byAge].some((figure) => figure !== undefined);

/** Returns the norm variants of `system` for `measurementId` that need none of its other rows, or [] if it has none. */
export function listBorrowableNorms(system, measurementId) {
  const row = system?.rows.find((candidate) => candidate.measurementId === measurementId);
  const variants = row?.norms.filter((variant) => !dependsOnOtherValues(variant)) ?? [];
  return variants.some(hasFigures) ? variants : [];
}

function borrowRow(measurementId, system, variants, t) {
  const sources = {};
  // Systems reuse source ids, so each borrowed id is prefixed with its system.
  const borrowSource = (sourceId) => {
    if (sourceId === undefined) {
      return undefined;
    }
    const borrowedId = `${system.id}/${sourceId}`;
    sources[borrowedId] = system.reference.sources[sourceId];
    return borrowedId;
  };
  const norms = variants.map((variant) => ({
    ...variant,
    source: borrowSource(variant.source),
    spreadSource: borrowSource(variant.spreadSource),
  }));
  // A system without a year is a collection, so its norms are credited to their own sources.
  const author = system.year === null ? null : system.name;
  return {
    group: {id: system.id, name: t('findings.blum.borrowedGroup', {name: system.name})},
    row: {id: measurementId, norms},
    sources,
    author,
  };
}

function resolveEntry({measurementId, systemId, mean, sd}, {getSystem, t}) {
  if (sd !== undefined) {
    return {
      group: {id: OWN_GROUP_ID, name: t('findings.blum.ownGroup')},
      row: {id: measurementId, norm: {mean, sd, source: TYPED_SOURCE_ID}},
    };
  }
  const system = getSystem(systemId);
  const variants = listBorrowableNorms(system, measurementId);
  return variants.length > 0
    ? borrowRow(measurementId, system, variants, t)
    : {
        group: {id: 'uncompared', name: t('findings.blum.uncomparedGroup')},
        row: {id: measurementId, note: t('findings.blum.noNorm')},
      };
}

function collectGroups(entries) {
  const groupsById = new Map(entries.map(({group}) => [group.id, group]));
  return [...groupsById.values()].map((group) => ({
    ...group,
    rows: entries.filter((entry) => entry.group.id === group.id).map((entry) => entry.row),
  }));
}

const isOutsideNorm = ({flag}) => flag === 'above' || flag === 'below';

/** Returns a title that counts the rows `measurementIds` outside their norms, or null when none has a value. */
function countFindings(values, facts, {measurementIds}) {
  const {t} = facts;
  const rows = measurementIds.filter(facts.isAvailable).map(facts.getRow);
  if (rows.length === 0) {
    return null;
  }
  const comparedCount = rows.filter(({flag}) => flag !== 'none').length;
  const outsideCount = rows.filter(isOutsideNorm).length;
  if (comparedCount === 0) {
    return t('findings.blum.noFlags');
  }
  if (comparedCount === 1) {
    return outsideCount === 0 ? t('findings.blum.within') : t('findings.blum.outside');
  }
  return outsideCount === 0
    ? t('findings.blum.allWithin')
    : t('findings.blum.someOutside', {outsideCount, comparedCount});
}

/** Returns the meaning of the one input row, credited to the `author` of its norm, or null unless it is outside it. */
function explainFinding(values, {getRow, t}, {author}) {
  const [measurementId] = Object.keys(values);
  const row = getRow(measurementId);
  if (!isOutsideNorm(row)) {
    return null;
  }
  const {name, valueText, flag, norm, meaning} = row;
  const credit = [author ?? norm.sourceText, norm.isIndicative && t('findings.blum.indicative')]
    .filter(Boolean)
    .join('; ');
  return t(`findings.blum.${flag}`, {name, value: valueText, norm: norm.text, credit, meaning});
}

const deriveCount = (id, rows) => ({
  id,
  function: 'countFindings',
  parameters: {measurementIds: rows.map((row) => row.id)},
});

const deriveFinding = ({row, author}) => ({
  id: `${row.id}Finding`,
  function: 'explainFinding',
  inputs: [row.id],
  parameters: {author},
});

function buildGroupCriterion({id, name, rows}) {
  return {
    id: `${id}Findings`,
    topic: name,
    evidence: rows.map((row) => row.id),
    rules: [{title: `{${id}Count}`}],
  };
}

/**
 * Returns the system module of `selection`, a list of `{measurementId}` with either the `systemId` whose norm it
 * borrows, a typed `mean` and `sd`, or neither. `template` is the `{definition, reference}` that every selection shares.
 */
export function buildSelectionModule(selection, template, {getSystem, t}) {
  const {definition, reference} = template;
  const entries = selection.map((entry) => resolveEntry(entry, {getSystem, t}));
  const groups = collectGroups(entries);
  const rows = groups.flatMap((group) => group.rows);
  const hasTypedNorm = groups.some(({id}) => id === OWN_GROUP_ID);
  const sources = Object.assign({}, hasTypedNorm && reference.sources, ...entries.map((entry) => entry.sources));
  const paragraphs = [...definition.authorAnalysis.paragraphs, ...rows.map(({id}) => [`{${id}Finding}`])];
  return {
    definition: {
      ...definition,
      groups,
      diagram: {measurementIds: rows.slice(0, MAX_DIAGRAM_MEASUREMENTS).map((row) => row.id)},
      derived: [
        deriveCount('overview', rows),
        ...groups.map((group) => deriveCount(`${group.id}Count`, group.rows)),
        ...entries.map(deriveFinding),
      ],
      criteria: groups.map(buildGroupCriterion),
      authorAnalysis: {...definition.authorAnalysis, paragraphs},
    },
    reference: {...reference, sources},
    functions: {countFindings, explainFinding},
  };
}
