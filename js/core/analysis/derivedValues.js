import {removeFloatError, roundToDigits, getFractionDigits} from '../norms/rounding';
import {COMMON_FUNCTIONS} from '../systems/commonFunctions';

/** Returns the function of the system's module, or the common function, that `definition.function` names. */
export function getNamedFunction(definition, functions) {
  const namedFunction = functions[definition.function] ?? COMMON_FUNCTIONS[definition.function];
  if (!namedFunction) {
    throw new Error(`Function "${definition.function}" is not exported by the system's module.`);
  }
  return namedFunction;
}

function compileLinearEquation({constant = 0, ...coefficients}) {
  const inputs = Object.keys(coefficients);
  const calculateValue = (values) =>
    inputs.reduce((sum, factId) => sum + coefficients[factId] * values[factId], constant);
  return {inputs, calculateValue};
}

/** Compiles a value that is calculated from other facts, by a `linear` equation or a named `function`. */
export function compileDerivedValue(definition, functions) {
  if (definition.linear) {
    return {...definition, ...compileLinearEquation(definition.linear)};
  }
  return {inputs: [], ...definition, calculateValue: getNamedFunction(definition, functions)};
}

/** Returns the values of `factIds` by id, or null when one is n/a. */
export function readInputs(factIds, facts) {
  const values = {};
  for (let index = 0; index < factIds.length; index += 1) {
    const value = facts.getValue(factIds[index]);
    if (value === null) {
      return null;
    }
    values[factIds[index]] = value;
  }
  return values;
}

/** Rounds a number that has a unit as it is shown, so that rules judge what the user reads. */
export function roundDerivedValue(value, {unit, fractionDigits = getFractionDigits(unit)} = {}) {
  return typeof value === 'number' && unit !== undefined
    ? roundToDigits(removeFloatError(value), fractionDigits)
    : value;
}

/** Returns the value of a compiled derived value, or null when an input is n/a. */
export function calculateDerivedValue(derived, facts) {
  const values = readInputs(derived.inputs, facts);
  return values === null ? null : roundDerivedValue(derived.calculateValue(values, facts, derived.parameters), derived);
}
