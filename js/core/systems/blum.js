import {dependsOnOtherValues} from '../norms/normFigures';

const MAX_DIAGRAM_MEASUREMENTS = 8;
const TYPED_SOURCE_ID = 'typed';
const OWN_GROUP = {id: 'own', name: 'Your own norms'};
const UNCOMPARED_GROUP = {id: 'uncompared', name: 'Without a norm'};

const hasFigures = (variant) => [variant.mean, variant.min, variant.byAge].some((figure) => figure !== undefined);

/** Returns the norm variants of `system` for `measurementId` that need none of its other rows, or [] if it has none. */
export function listBorrowableNorms(system, measurementId) {
  const row = system?.rows.find((candidate) => candidate.measurementId === measurementId);
  const variants = row?.norms.filter((variant) => !dependsOnOtherValues(variant)) ?? [];
  return variants.some(hasFigures) ? variants : [];
}

function borrowRow(measurementId, system, variants) {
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
  return {group: {id: system.id, name: `From ${system.name}`}, row: {id: measurementId, norms}, sources, author};
}

function resolveEntry({measurementId, systemId, mean, sd}, getSystem) {
  if (sd !== undefined) {
    return {group: OWN_GROUP, row: {id: measurementId, norm: {mean, sd, source: TYPED_SOURCE_ID}}};
  }
  const system = getSystem(systemId);
  const variants = listBorrowableNorms(system, measurementId);
  return variants.length > 0
    ? borrowRow(measurementId, system, variants)
    : {group: UNCOMPARED_GROUP, row: {id: measurementId, note: 'No norm is chosen for this measurement.'}};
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
  const rows = measurementIds.filter(facts.isAvailable).map(facts.getRow);
  if (rows.length === 0) {
    return null;
  }
  const comparedCount = rows.filter(({flag}) => flag !== 'none').length;
  const outsideCount = rows.filter(isOutsideNorm).length;
  if (comparedCount === 0) {
    return 'No flagged values';
  }
  if (comparedCount === 1) {
    return outsideCount === 0 ? 'Within the norm' : 'Outside the norm';
  }
  return outsideCount === 0 ? 'All within the norm' : `${outsideCount} of ${comparedCount} outside the norm`;
}

/** Returns the meaning of the one input row, credited to the `author` of its norm, or null unless it is outside it. */
function explainFinding(values, facts, {author}) {
  const [measurementId] = Object.keys(values);
  const row = facts.getRow(measurementId);
  if (!isOutsideNorm(row)) {
    return null;
  }
  const {name, valueText, flag, norm, meaning} = row;
  const credit = [author ?? norm.sourceText, norm.isIndicative && 'indicative'].filter(Boolean).join('; ');
  return `${name} is ${valueText}, ${flag} its norm of ${norm.text} (${credit}). ${meaning}`;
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
    unavailableText: 'None of these measurements has a value yet.',
    rules: [{title: `{${id}Count}`}],
  };
}

/**
 * Returns the system module of `selection`, a list of `{measurementId}` with either the `systemId` whose norm it
 * borrows, a typed `mean` and `sd`, or neither. `template` is the `{definition, reference}` that every selection shares.
 */
export function buildSelectionModule(selection, template, getSystem) {
  const {definition, reference} = template;
  const entries = selection.map((entry) => resolveEntry(entry, getSystem));
  const groups = collectGroups(entries);
  const rows = groups.flatMap((group) => group.rows);
  const hasTypedNorm = groups.some(({id}) => id === OWN_GROUP.id);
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
