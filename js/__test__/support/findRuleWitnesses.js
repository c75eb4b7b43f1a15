import {createCaseFacts} from '../../catalog/analysis';
import {getLandmark} from '../../catalog/landmarks';
import {getInputFactIds} from '../../core/analysis/createFacts';
import {findMatchingRule} from '../../core/conclusions/rules';
import {omitLandmarks, shiftLandmark, SYNTHETIC_CASES} from '../fixtures/syntheticCases';
import {createRandom, sampleSymmetric} from '../../../scripts/samples/raster/random';

const MAX_ATTEMPTS_PER_RULE = 30000;
const ATTEMPTS_PER_RESTART = 100;
const STEP_SIZES_MM = [0.5, 2, 5, 10];

const CASE_VARIATIONS = [
  ...['F', 'M', 'U'].map((sex) => ({sex})),
  ...[null, 5, 7, 9, 11, 13, 15, 17, 19, 30].map((ageYears) => ({ageYears})),
  ...[true, false].map((isNaturalHeadPosition) => ({isNaturalHeadPosition})),
  {typedValues: {}},
];

/** Returns each list of rules of `system` that is decided by first match: `{name, rules, requiredFactIds}`. */
export function listRuleSets(system) {
  const describeRuleSet = (name, ruleSet, parentFactIds = []) => ({
    name,
    rules: ruleSet.rules,
    requiredFactIds: [...parentFactIds, ...ruleSet.requiredFactIds],
  });
  return [
    ...system.criteria.flatMap((criterion) => [
      describeRuleSet(criterion.id, criterion),
      ...criterion.remarks.map((remark) => describeRuleSet(`${criterion.id} remark`, remark, [criterion.id])),
    ]),
    ...system.rows.filter((row) => row.meaning).map((row) => describeRuleSet(row.measurementId, row.meaning)),
    ...system.notes.map((note) => describeRuleSet(`note ${note.id}`, note.passage)),
    ...Object.values(system.summary).map((passage) => describeRuleSet('summary', passage)),
    ...system.authorAnalysis.paragraphs.flat().map((passage) => describeRuleSet('author’s analysis', passage)),
  ];
}

function listLandmarkCodes(system, factIds) {
  return factIds.flatMap((factId) => {
    const fact = system.factsById.get(factId.split('.')[0]);
    return fact ? (fact.definition.landmarkCodes ?? listLandmarkCodes(system, getInputFactIds(fact))) : [];
  });
}

function createMutator(random, landmarkCodes) {
  const pickItem = (items) => items[Math.floor(random() * items.length)];
  const shiftLandmarks = (tracedCase, codes) => {
    const stepMm = pickItem(STEP_SIZES_MM);
    const shift = {forwardMm: sampleSymmetric(random, stepMm), upMm: sampleSymmetric(random, stepMm)};
    return codes.reduce((shiftedCase, code) => shiftLandmark(shiftedCase, code, shift), tracedCase);
  };
  const listSegmentCodes = (code) => {
    const {segment} = getLandmark(code);
    return segment ? landmarkCodes.filter((otherCode) => getLandmark(otherCode).segment === segment) : [code];
  };

  function mutateCase(tracedCase) {
    const choice = random();
    if (choice < 0.08 || landmarkCodes.length === 0) {
      return {...tracedCase, ...pickItem(CASE_VARIATIONS)};
    }
    if (choice < 0.14) {
      return {
        ...tracedCase,
        typedValues: {condylarInclination: 25 + 50 * random(), cuspInclination: 15 + 30 * random()},
      };
    }
    const code = pickItem(landmarkCodes);
    return shiftLandmarks(tracedCase, choice < 0.3 ? listSegmentCodes(code) : [code]);
  }

  /** Some rules apply only to an uncalibrated or incomplete tracing. */
  function removeData(tracedCase) {
    const choice = random();
    if (choice < 0.05) {
      return {...tracedCase, mmPerPx: null};
    }
    return choice < 0.1 ? omitLandmarks(tracedCase, [pickItem(landmarkCodes)]) : tracedCase;
  }

  return {mutateCase, removeData, pickStartCase: () => pickItem(SYNTHETIC_CASES)};
}

/** Returns Infinity when `rule` decides its set, and otherwise a score that rises with the clauses that hold. */
function scoreCase(facts, ruleSet, rule) {
  if (!ruleSet.requiredFactIds.every(facts.isAvailable)) {
    return ruleSet.requiredFactIds.filter(facts.isAvailable).length - ruleSet.requiredFactIds.length;
  }
  if (findMatchingRule(ruleSet, facts) === rule) {
    return Infinity;
  }
  return rule.condition.clauses.filter((clause) => clause.testCondition(facts)).length;
}

/** Searches by hill climbing with restarts. Equal scores are accepted, so that the search crosses plateaus. */
function findWitness(system, ruleSet, rule) {
  const factIds = [...ruleSet.requiredFactIds, ...ruleSet.rules.flatMap(({factIds}) => factIds)];
  const mutator = createMutator(createRandom(system.id), [...new Set(listLandmarkCodes(system, factIds))]);
  let best;
  for (let attempt = 0; attempt < MAX_ATTEMPTS_PER_RULE; attempt += 1) {
    if (attempt % ATTEMPTS_PER_RESTART === 0) {
      best = {tracedCase: mutator.pickStartCase(), score: -Infinity};
    }
    const tracedCase = mutator.mutateCase(best.tracedCase);
    const evaluatedCase = mutator.removeData(tracedCase);
    const score = scoreCase(createCaseFacts(system, evaluatedCase), ruleSet, rule);
    if (score === Infinity) {
      return evaluatedCase;
    }
    if (score >= best.score && evaluatedCase === tracedCase) {
      best = {tracedCase, score};
    }
  }
  return null;
}

/**
 * Returns `{name, tracedCase}` for each rule of `system`, where `tracedCase` is a tracing for which that rule is the
 * first match, or null if the seeded search found none. The search moves landmarks, so a rule that no geometry can
 * satisfy has no witness.
 */
export function findRuleWitnesses(system) {
  const knownWitnesses = [];
  return listRuleSets(system).flatMap((ruleSet) =>
    ruleSet.rules.map((rule) => {
      const name = `${ruleSet.name}: ${rule.definition.title ?? rule.definition.text}`;
      const knownWitness = knownWitnesses.find((facts) => scoreCase(facts, ruleSet, rule) === Infinity);
      const tracedCase = knownWitness?.tracedCase ?? findWitness(system, ruleSet, rule);
      if (tracedCase && !knownWitness) {
        knownWitnesses.push(createCaseFacts(system, tracedCase));
      }
      return {name, tracedCase};
    }),
  );
}
