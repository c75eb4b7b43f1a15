import {countVotes, listBlockingMemberIds, listMemberIds} from '../conclusions/countVotes';
import {findMatchingRule} from '../conclusions/rules';
import {memoizeById} from '../measurements/memoizeById';
import {ADULT_AGE_YEARS} from '../norms/compileNorms';
import {roundToDigits} from '../norms/rounding';
import {buildRow} from './buildRow';
import {calculateDerivedValue, roundDerivedValue} from './derivedValues';
import {formatFact} from './formatFact';

const parseFactId = memoizeById((factId) => {
  const [rootId, field] = factId.split('.');
  return {rootId, field};
});

const INPUT_READERS = {
  measurement: () => [],
  derived: (derived) => derived.inputs,
  vote: listMemberIds,
  criterion: (criterion) => criterion.requiredFactIds,
};

/** Returns the ids of the facts from which an entry of `system.factsById` is calculated. */
export function getInputFactIds({kind, definition}) {
  return INPUT_READERS[kind](definition);
}

/** Returns the value of each of `rows` as it is shown, by measurement id. */
function roundMeasuredValues(rows, values) {
  const shownValues = new Map();
  rows.forEach(({measurementId, fractionDigits}) => {
    const value = values[measurementId];
    shownValues.set(measurementId, value === null ? null : roundToDigits(value, fractionDigits));
  });
  return shownValues;
}

/**
 * Returns the facts of one case that rules, norms and named functions read: measurements, derived values, votes,
 * criteria and the patient's details. Each is calculated on first use, so definitions can refer to each other in any
 * order. `measured` is `{values, anatomy, getUnavailable(measurementId)}`.
 */
export function createFacts(system, tracedCase, measured, {decimalSeparator = '.', t}) {
  const {sex = 'U', ageYears = null, isNaturalHeadPosition = false, mmPerPx = null} = tracedCase;
  const isAdult = ageYears === null || ageYears >= ADULT_AGE_YEARS;
  const caseValues = {sex, ageYears, isAdult, isNaturalHeadPosition, isCalibrated: mmPerPx !== null};

  const getValue = memoizeById(calculateValue, roundMeasuredValues(system.rows, measured.values));
  const getRow = memoizeById(calculateRow);
  const getBlockingRows = memoizeById(findBlockingRows);

  function getDefinition(factId) {
    const fact = system.factsById.get(factId);
    if (fact) {
      return fact.definition;
    }
    const {rootId, field} = parseFactId(factId);
    return system.factsById.get(rootId)?.definition.outputs?.[field];
  }

  function calculateValue(factId) {
    const {kind, definition} = system.factsById.get(factId) ?? {};
    switch (kind) {
      case 'derived':
        return calculateDerivedValue(definition, facts);
      case 'vote':
        return countVotes(definition, facts);
      case 'criterion': {
        const rule = facts.getDecidingRule(factId);
        return rule === null ? null : (rule.definition.category ?? rule.definition.title);
      }
      default:
        return factId in caseValues ? caseValues[factId] : readField(factId);
    }
  }

  function readField(factId) {
    const {rootId, field} = parseFactId(factId);
    if (field === undefined) {
      throw new Error(`System "${system.id}" has no fact "${factId}".`);
    }
    return roundDerivedValue(getValue(rootId)?.[field] ?? null, getDefinition(rootId)?.outputs?.[field]);
  }

  function calculateRow(measurementId) {
    const value = measured.values[measurementId];
    const unavailable = value === null ? measured.getUnavailable(measurementId) : null;
    return buildRow(system.factsById.get(measurementId).definition, {value, unavailable}, facts);
  }

  /** Returns the n/a rows that make `factId` n/a. */
  function findBlockingRows(factId) {
    const {rootId} = parseFactId(factId);
    const fact = system.factsById.get(rootId);
    if (!fact || getValue(factId) !== null) {
      return [];
    }
    if (fact.kind === 'measurement') {
      return [getRow(rootId)];
    }
    const inputIds = fact.kind === 'vote' ? listBlockingMemberIds(fact.definition, getRow) : getInputFactIds(fact);
    return [].concat(...inputIds.map(getBlockingRows));
  }

  const facts = {
    sex,
    ageYears,
    tracedCase,
    anatomy: measured.anatomy,
    landmarkCodes: system.landmarkCodes,
    decimalSeparator,
    t,
    getDefinition,
    getBlockingRows,
    getValue,
    getRow,
    getDecidingRule: memoizeById((criterionId) => findMatchingRule(getDefinition(criterionId), facts)),
    getState: (factId) => (factId in measured.values ? getRow(factId).flag : getValue(factId)),
    getName: (factId) => getDefinition(factId).name,
    formatFact: (factId, format) => formatFact(factId, format, facts),
    isAvailable: (factId) => getValue(factId) !== null,
    isMeasurement: (factId) => factId in measured.values,
    isCriterion: (factId) => system.factsById.get(factId)?.kind === 'criterion',
  };
  return facts;
}
