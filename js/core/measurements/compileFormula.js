// Compiles a JSON formula to a tree of nodes. `node.evaluateFormula(frame)` returns the node's value,
// or null when an input is missing or degenerate.
//
// An operation has `getInputs(formula)`, which lists its sub-formulas, and `compute(inputValues, formula, frame)`,
// which is called only with non-null values. A node inherits each `needs…` flag from its inputs unless its operation
// sets it.
import {readLandmark} from './anatomicalFrame';
import {CONSTRUCTION_OPERATIONS} from './constructionOperations';
import {VALUE_OPERATIONS} from './valueOperations';

const OPERATIONS = {...CONSTRUCTION_OPERATIONS, ...VALUE_OPERATIONS};

const mergeLists = (lists) => [...new Set(lists.flat())];

function createNode({type, yields = 'number', name = null, inputs, evaluateFormula, ...overrides}) {
  const resolveFlag = (flag) => overrides[flag] ?? inputs.some((input) => input[flag]);
  const resolveList = (key) => overrides[key] ?? mergeLists(inputs.map((input) => input[key]));
  return {
    type,
    yields,
    name,
    inputs,
    evaluateFormula,
    landmarkCodes: resolveList('landmarkCodes'),
    typedValueNames: resolveList('typedValueNames'),
    needsCalibration: resolveFlag('needsCalibration'),
    needsFacing: resolveFlag('needsFacing'),
    needsNaturalHeadPosition: resolveFlag('needsNaturalHeadPosition'),
  };
}

function compileLandmark(code) {
  const evaluateFormula = (frame) => readLandmark(code, frame);
  return createNode({
    type: 'landmark',
    yields: 'point',
    name: code,
    inputs: [],
    evaluateFormula,
    landmarkCodes: [code],
  });
}

/** Wraps `input` so that it is computed once per frame, however many formulas refer to `name`. */
function compileNamed(name, input) {
  const evaluateFormula = (frame) => {
    let value = frame.valuesByName.get(name);
    if (value === undefined) {
      value = input.evaluateFormula(frame);
      frame.valuesByName.set(name, value);
    }
    return value;
  };
  return createNode({type: 'named', yields: input.yields, name, inputs: [input], evaluateFormula});
}

/** Wraps `input` so that a simulated case evaluates it on the points before the moves. */
function compileOriginal(input) {
  const evaluateFormula = (frame) => input.evaluateFormula(frame.original ?? frame);
  return createNode({type: 'original', yields: input.yields, inputs: [input], evaluateFormula});
}

function compileOperation(formula, compile) {
  const operation = OPERATIONS[formula.type];
  if (!operation) {
    throw new Error(`Unknown formula type "${formula.type}"`);
  }
  const {getInputs, compute, ...traits} = operation;
  const inputs = getInputs(formula).map(compile);
  const evaluateFormula = (frame) => {
    const values = new Array(inputs.length);
    for (let index = 0; index < inputs.length; index++) {
      values[index] = inputs[index].evaluateFormula(frame);
      if (values[index] === null) {
        return null;
      }
    }
    return compute(values, formula, frame);
  };
  const typedValueNames = formula.type === 'typedValue' ? [formula.name] : undefined;
  return createNode({...traits, type: formula.type, inputs, evaluateFormula, typedValueNames});
}

/**
 * Returns `compile(formula)`. A formula is an operation `{type, …}`, a line `[start, end]`, or a name: a key of the map
 * `formulasByName`, otherwise a landmark code. Each name is compiled once, on first use.
 */
export function createFormulaCompiler(formulasByName) {
  const nodesByName = new Map();

  function compileName(name) {
    let node = nodesByName.get(name);
    if (!node) {
      node = formulasByName.has(name)
        ? compileNamed(name, compileFormula(formulasByName.get(name)))
        : compileLandmark(name);
      nodesByName.set(name, node);
    }
    return node;
  }

  function compileFormula(formula) {
    if (typeof formula === 'string') {
      return compileName(formula);
    }
    if (Array.isArray(formula)) {
      return compileOperation({type: 'line', points: formula}, compileFormula);
    }
    return formula.type === 'original'
      ? compileOriginal(compileFormula(formula.of))
      : compileOperation(formula, compileFormula);
  }

  return compileFormula;
}
