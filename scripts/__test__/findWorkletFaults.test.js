import {findWorkletFaults} from '../nativeCheck/findWorkletFaults';

const findFaults = (source) => findWorkletFaults({'a.js': source});
const IMPORTER = `import {addNumbers} from './b'; useDerivedValue(() => addNumbers());`;

it('accepts a call to an imported worklet', () => {
  expect(findWorkletFaults({'a.js': IMPORTER, 'b.js': `export function addNumbers() {'worklet';}`})).toEqual([]);
});

it('reports a call to an imported function that has no directive', () => {
  expect(findWorkletFaults({'a.js': IMPORTER, 'b.js': 'export function addNumbers() {}'})).toEqual([
    'a.js:1: addNumbers is not a worklet',
  ]);
});

it('reports a plain function that a worklet passes to an array method', () => {
  expect(
    findFaults(`const addNumbers = () => 1; function sumNumbers(list) {'worklet'; list.map(addNumbers);}`),
  ).toEqual(['a.js:1: addNumbers is not a worklet']);
});

it('reports a prop that a gesture callback calls directly', () => {
  expect(findFaults('function View({onMove}) {Gesture.Pan().minDistance(1).onEnd(() => onMove());}')).toEqual([
    'a.js:1: onMove is not known to be a worklet',
  ]);
});

it('accepts a prop that a gesture callback passes to scheduleOnRN', () => {
  expect(findFaults('function View({onMove}) {Gesture.Pan().onEnd(() => scheduleOnRN(onMove));}')).toEqual([]);
});

it('reports a plain function that is given to a gesture by name', () => {
  expect(findFaults('function movePoint() {} Gesture.Pan().onEnd(movePoint);')).toEqual([
    'a.js:1: movePoint is not a worklet',
  ]);
});

it('reports a table of handlers that holds a plain function', () => {
  expect(
    findFaults(
      `const movePoint = () => 1; const TABLE = {movePoint}; function runHandler(key) {'worklet'; TABLE[key]();}`,
    ),
  ).toEqual(['a.js:1: TABLE holds a function that is not a worklet']);
});

it('reports a worklet that is declared after its caller', () => {
  expect(findFaults(`function sumNumbers() {'worklet'; addNumbers();} function addNumbers() {'worklet';}`)).toEqual([
    'a.js:1: addNumbers is declared after the worklet that uses it',
  ]);
});

it('reports a constant in a default parameter', () => {
  expect(findFaults(`const LIMIT = 1; function clampNumber(limit = LIMIT) {'worklet';}`)).toEqual([
    'a.js:1: LIMIT is captured in a default parameter',
  ]);
});
