// Compiles a JSON formula to a tree of nodes. `node.evaluateFormula(frame)` returns the node's value,
// or null when an input is missing or degenerate.
//
// An operation has `getInputs(formula)`, which lists its sub-formulas, and `compute(...inputValues)`, which is called
// only with non-null values. One that reads other fields of its formula has `createCompute(formula)` instead. A node
// inherits each `needs…` flag from its inputs unless its operation sets it.
import {readCarriedPoint, readLandmark} from './anatomicalFrame';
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

/** Caches the result of `evaluate` for the latest frame, because the formulas of a case share their named inputs. */
function memoizeLatestFrame(evaluate) {
  let latestFrame = null;
  let latestValue = null;
  return (frame) => {
    if (frame !== latestFrame) {
      latestValue = evaluate(frame);
      latestFrame = frame;
    }
    return latestValue;
  };
}

function compileLandmark(code) {
  return createNode({
    type: 'landmark',
    yields: 'point',
    name: code,
    inputs: [],
    evaluateFormula: memoizeLatestFrame((frame) => readLandmark(code, frame)),
    landmarkCodes: [code],
  });
}

function compileTypedValue({name, defaultValue = null}) {
  const evaluateFormula = ({typedValues}) => (Number.isFinite(typedValues[name]) ? typedValues[name] : defaultValue);
  return createNode({type: 'typedValue', inputs: [], evaluateFormula, typedValueNames: [name]});
}

/** Wraps `input`, the formula of `name`. A point that a simulated case carries replaces its construction. */
function compileNamed(name, input) {
  const evaluateFormula = memoizeLatestFrame(
    input.yields === 'point'
      ? (frame) => readCarriedPoint(name, frame) ?? input.evaluateFormula(frame)
      : input.evaluateFormula,
  );
  return createNode({type: 'named', yields: input.yields, name, inputs: [input], evaluateFormula});
}

/** Wraps `input` so that a simulated case evaluates it on the points before the moves. */
function compileOriginal(input) {
  const evaluateFormula = (frame) => input.evaluateFormula(frame.original ?? frame);
  return createNode({type: 'original', yields: input.yields, inputs: [input], evaluateFormula});
}

/** Most operations have two inputs. Passing them without an array is much faster in an interpreter such as Hermes. */
function createPairEvaluator(compute, [{evaluateFormula: evaluateFirst}, {evaluateFormula: evaluateSecond}]) {
  return (frame) => {
    const first = evaluateFirst(frame);
    const second = evaluateSecond(frame);
    return first === null || second === null ? null : compute(first, second);
  };
}

function createListEvaluator(compute, inputs) {
  return (frame) => {
    const values = inputs.map((input) => input.evaluateFormula(frame));
    return values.includes(null) ? null : compute(...values);
  };
}

function compileOperation(formula, compile) {
  const operation = OPERATIONS[formula.type];
  if (!operation) {
    throw new Error(`Unknown formula type "${formula.type}"`);
  }
  const {getInputs, createCompute, compute = createCompute(formula), ...traits} = operation;
  const inputs = getInputs(formula).map(compile);
  const createEvaluator = inputs.length === 2 ? createPairEvaluator : createListEvaluator;
  return createNode({...traits, type: formula.type, inputs, evaluateFormula: createEvaluator(compute, inputs)});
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
    if (formula.type === 'typedValue') {
      return compileTypedValue(formula);
    }
    return formula.type === 'original'
      ? compileOriginal(compileFormula(formula.of))
      : compileOperation(formula, compileFormula);
  }

  return compileFormula;
}
