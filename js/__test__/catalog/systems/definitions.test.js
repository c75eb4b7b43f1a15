import {buildReference, createCaseFacts} from '../../../catalog/analysis';
import {getLandmark, sortLandmarkCodes} from '../../../catalog/landmarks';
import {hasMeasurement} from '../../../catalog/measurements';
import {SYSTEMS} from '../../../catalog/systems';
import {getInputFactIds} from '../../../core/analysis/createFacts';
import {CLASS_I_CASE} from '../../fixtures/syntheticCases';
import {findFaultyTexts} from '../../support/findFaultyTexts';
import {listRuleSets} from '../../support/findRuleWitnesses';

const NORM_FIELDS = [
  ...['mean', 'sd', 'tolerance', 'min', 'max', 'perYear', 'growth', 'byAge', 'table', 'enlargement'],
  ...['sex', 'fromAge', 'belowAge', 'when', 'label', 'source', 'spreadSource', 'isIndicative', 'note'],
  ...['unit', 'sourceText', 'condition', 'resultCache'],
];

const hasFigures = (variant) => ['mean', 'min', 'byAge', 'table'].some((key) => variant[key] !== undefined);

it('gives each system its own id', () => {
  expect(new Set(SYSTEMS.map((system) => system.id)).size).toBe(SYSTEMS.length);
});

describe.each(SYSTEMS)('$id', (system) => {
  const variants = system.rows.flatMap((row) => row.norms.map((variant) => ({id: row.measurementId, variant})));
  const findVariantIds = (predicate) => variants.filter(({variant}) => predicate(variant)).map(({id}) => id);

  it('has a name, an author and a tagline', () => {
    expect([system.name, system.author, system.tagline]).toEqual(Array(3).fill(expect.stringMatching(/\w/)));
  });

  it('asks only for landmarks of the catalog', () => {
    expect(system.landmarkCodes.filter((code) => !getLandmark(code))).toEqual([]);
  });

  it('lists its required landmarks in prompt order', () => {
    expect(system.requiredLandmarkCodes).toEqual(sortLandmarkCodes(system.requiredLandmarkCodes));
  });

  it('offers the outline as its last optional group', () => {
    expect(system.optionalGroups.at(-1).id).toBe('outline');
  });

  it('draws only measurements of the catalog', () => {
    expect(system.diagram.measurementIds.filter((id) => !hasMeasurement(id))).toEqual([]);
  });

  it('uses only known norm fields', () => {
    const fields = variants.flatMap(({variant}) => Object.keys(variant));
    expect(fields.filter((field) => !NORM_FIELDS.includes(field))).toEqual([]);
  });

  it('cites a source for each norm that is not indicative', () => {
    expect(findVariantIds((variant) => hasFigures(variant) && !variant.sourceText && !variant.isIndicative)).toEqual(
      [],
    );
  });

  it('has no spread of zero or less', () => {
    const hasInvalidSpread = ({sd, tolerance, min, max}) =>
      sd <= 0 || tolerance <= 0 || (typeof min === 'number' && !(max > min));
    const listEntries = (variant) => [variant, ...(variant.byAge ?? variant.table?.rows ?? [])];
    expect(findVariantIds((variant) => listEntries(variant).some(hasInvalidSpread))).toEqual([]);
  });

  it('labels each norm that has a condition', () => {
    expect(findVariantIds((variant) => variant.when && !variant.label)).toEqual([]);
  });

  it('explains each row that has no norm', () => {
    expect(system.rows.filter((row) => row.norms.length === 0 && !row.note).map((row) => row.measurementId)).toEqual(
      [],
    );
  });

  it('ends each criterion with a rule that always holds', () => {
    const openCriteria = system.criteria.filter((criterion) => criterion.rules.at(-1).definition.when);
    expect(openCriteria.map((criterion) => criterion.id)).toEqual([]);
  });

  it('names only facts that exist', () => {
    const facts = createCaseFacts(system, CLASS_I_CASE);
    const factIds = [
      ...listRuleSets(system).flatMap(({rules}) => rules.flatMap((rule) => rule.factIds)),
      ...[...system.factsById.values()].flatMap(getInputFactIds),
      ...system.criteria.flatMap((criterion) => criterion.evidence),
      ...system.signatures.flatMap((signature) => signature.inputs ?? []),
      ...variants.flatMap(({variant}) => variant.condition?.factIds ?? []),
    ];
    expect(() => factIds.forEach((factId) => facts.getValue(factId))).not.toThrow();
  });

  it('has a reference with an introduction, a population, a history and limits', () => {
    const {intro, population, sections} = buildReference(system);
    expect([intro, population]).toEqual(Array(2).fill(expect.stringMatching(/\w/)));
    expect(sections.map((section) => section.id)).toEqual(expect.arrayContaining(['history', 'limits']));
  });

  it('gives each source a label and a citation', () => {
    expect(buildReference(system).sources.filter((source) => !source.label || !source.citation)).toEqual([]);
  });

  it('has a reference without a faulty text', () => {
    expect(findFaultyTexts(buildReference(system))).toEqual([]);
  });
});
