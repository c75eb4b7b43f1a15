import {createCaseAnatomy} from '../../catalog/caseAnatomy';
import {buildSystem} from '../../catalog/systems';
import {translateText} from '../../catalog/translateText';
import {buildAnalysis} from '../../core/analysis/buildAnalysis';
import {createFacts} from '../../core/analysis/createFacts';

/** Analyses measurement `values` given by id, as a published example states them. Every other row is n/a. */
export function analyzeValues(system, values, patient = {}) {
  const tracedCase = {points: {}, mmPerPx: 0.1, ...patient};
  const measured = {
    anatomy: createCaseAnatomy(tracedCase),
    values: Object.fromEntries(system.measurementIds.map((id) => [id, values[id] ?? null])),
    getUnavailable: (id) => ({reason: 'missing', landmarkCodes: system.factsById.get(id).definition.landmarkCodes}),
  };
  return buildAnalysis(system, createFacts(system, tracedCase, measured, {t: translateText}));
}

/** Builds a system of `rows` at run time. `fields` adds to or replaces the rest of its definition. */
export function buildTestSystem(rows, fields = {}) {
  const definition = {
    id: 'test',
    name: 'Test',
    groups: [{id: 'all', name: 'All', rows}],
    normDefaults: {source: 'paper'},
    criteria: [],
    summary: {title: 'Title', detail: 'Detail'},
    authorAnalysis: {heading: 'Heading', paragraphs: []},
    ...fields,
  };
  return buildSystem({definition, reference: {sources: {paper: {label: 'Paper', citation: 'A paper.'}}}});
}
