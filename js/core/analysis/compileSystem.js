import {compileCriterion} from '../conclusions/buildConclusion';
import {compilePassage} from '../conclusions/rules';
import {compileNorms} from '../norms/compileNorms';
import {getFractionDigits} from '../norms/rounding';
import {compileDerivedValue, getNamedFunction} from './derivedValues';

function compileRow(row, {normDefaults}, sources, {getMeasurement, t}) {
  const measurement = getMeasurement(row.id);
  return {
    measurementId: row.id,
    name: row.name ?? measurement.name,
    shortName: row.shortName ?? measurement.shortName,
    unit: measurement.unit,
    fractionDigits: getFractionDigits(measurement.unit),
    definition: measurement.definition,
    high: row.high ?? measurement.high,
    low: row.low ?? measurement.low,
    landmarkCodes: measurement.landmarkCodes,
    note: row.note ?? null,
    meaning: row.meaning ? compilePassage(row.meaning) : null,
    norms: compileNorms(row, {unit: measurement.unit, normDefaults, sources, t}),
  };
}

function deriveLandmarks(groups, {outlineLandmarkCodes, sortLandmarkCodes, t}) {
  const sortUniqueCodes = (codes) => sortLandmarkCodes([...new Set(codes)]);
  const getCodes = (group) => group.rows.flatMap((row) => row.landmarkCodes);
  const requiredLandmarkCodes = sortUniqueCodes(groups.filter((group) => !group.isOptional).flatMap(getCodes));
  const describeGroup = ({id, name, description = null}, codes) => {
    const landmarkCodes = sortUniqueCodes(codes.filter((code) => !requiredLandmarkCodes.includes(code)));
    return {id, name, description, landmarkCodes};
  };
  const outlineGroup = {
    id: 'outline',
    name: t('analysis.outline.name'),
    description: t('analysis.outline.description'),
  };
  const optionalGroups = [
    ...groups.map((group) => describeGroup(group, getCodes(group))).filter((group) => group.landmarkCodes.length > 0),
    describeGroup(outlineGroup, outlineLandmarkCodes),
  ];
  const optionalCodes = optionalGroups.flatMap((group) => group.landmarkCodes);
  return {
    requiredLandmarkCodes,
    optionalGroups,
    landmarkCodes: sortUniqueCodes([...requiredLandmarkCodes, ...optionalCodes]),
  };
}

function indexFacts(definitionsByKind) {
  const factsById = new Map();
  for (const [kind, definitions] of Object.entries(definitionsByKind)) {
    for (const definition of definitions) {
      const id = definition.measurementId ?? definition.id;
      if (factsById.has(id)) {
        throw new Error(`Id "${id}" is used by more than one row, derived value, vote or criterion.`);
      }
      factsById.set(id, {kind, definition});
    }
  }
  return factsById;
}

/**
 * Compiles a system's `definition`, `reference` and named `functions` into the form that analyzeCase and
 * buildReference take. `catalog` is `{getMeasurement, sortLandmarkCodes, outlineLandmarkCodes, t}`.
 */
export function compileSystem({definition, reference, functions = {}}, catalog) {
  const {derived = [], votes = [], notes = [], signatures = [], summary, authorAnalysis} = definition;
  const groups = definition.groups.map((group) => ({
    ...group,
    isOptional: group.isOptional === true,
    rows: group.rows.map((row) => compileRow(row, definition, reference.sources, catalog)),
  }));
  const rows = groups.flatMap((group) => group.rows);
  const criteria = definition.criteria.map(compileCriterion);
  return {
    id: definition.id,
    name: definition.name,
    author: definition.author,
    year: definition.year ?? null,
    tagline: definition.tagline,
    isProvisional: definition.isProvisional === true,
    diagram: definition.diagram,
    measurementIds: rows.map((row) => row.measurementId),
    ...deriveLandmarks(groups, catalog),
    groups,
    rows,
    criteria,
    factsById: indexFacts({
      measurement: rows,
      derived: derived.map((entry) => compileDerivedValue(entry, functions)),
      vote: votes,
      criterion: criteria,
    }),
    notes: notes.map((note) => ({id: note.id, passage: compilePassage(note)})),
    summary: {title: compilePassage(summary.title), detail: compilePassage(summary.detail)},
    authorAnalysis: {
      heading: authorAnalysis.heading,
      paragraphs: authorAnalysis.paragraphs.map((passages) => passages.map(compilePassage)),
    },
    signatures: signatures.map((signature) => ({...signature, build: getNamedFunction(signature, functions)})),
    reference,
  };
}
