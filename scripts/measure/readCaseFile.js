import {readFileSync} from 'node:fs';
import {getLandmark} from '../../js/catalog/landmarks';
import {MOVE_FIELDS, SEGMENT_IDS} from '../../js/core/vto/moves';

/** A fault in the input, as opposed to a fault in the program. */
export class CaseFileError extends Error {}

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const isPositiveNumber = (value) => Number.isFinite(value) && value > 0;

// An optional field may be absent or null. Other fields of a case, such as an image path, are ignored.
const OPTIONAL_FIELDS = {
  mmPerPx: {isValid: isPositiveNumber, expected: 'a positive number', defaultValue: null},
  sex: {isValid: (value) => ['F', 'M', 'U'].includes(value), expected: '"F", "M" or "U"', defaultValue: 'U'},
  ageYears: {isValid: (value) => Number.isFinite(value) && value >= 0, expected: 'a number from 0', defaultValue: null},
  isNaturalHeadPosition: {
    isValid: (value) => typeof value === 'boolean',
    expected: 'true or false',
    defaultValue: false,
  },
  typedValues: {isValid: isObject, expected: 'an object', defaultValue: {}},
  moves: {isValid: Array.isArray, expected: 'an array', defaultValue: []},
  expectedValues: {isValid: isObject, expected: 'an object', defaultValue: {}},
};
const FIELD_NAMES = ['id', 'landmarks', ...Object.keys(OPTIONAL_FIELDS)];

function assertValid(isValid, path, expected, value) {
  if (!isValid) {
    const received = value === undefined ? 'nothing' : JSON.stringify(value).slice(0, 60);
    throw new CaseFileError(`${path}: expected ${expected}, received ${received}`);
  }
}

/** Rejects a key such as "mm_per_px". Ignored like other extra fields, it would silently change the result. */
function assertFieldSpelling(entry, path) {
  const normalizeKey = (key) => key.toLowerCase().replace(/[^a-z]/g, '');
  for (const key of Object.keys(entry)) {
    const fieldName = FIELD_NAMES.find((name) => normalizeKey(name) === normalizeKey(key)) ?? key;
    assertValid(fieldName === key, path, `the field name "${fieldName}"`, key);
  }
}

function assertNumberValues(object, path) {
  for (const [key, value] of Object.entries(object)) {
    assertValid(value === null || Number.isFinite(value), `${path}.${key}`, 'a number or null', value);
  }
}

function parseLandmarks(landmarks, path) {
  assertValid(isObject(landmarks), path, 'an object such as {"S": [x, y]}', landmarks);
  const placedEntries = Object.entries(landmarks).filter(([, position]) => position !== null);
  return Object.fromEntries(
    placedEntries.map(([code, position]) => {
      assertValid(getLandmark(code), path, 'a case-sensitive code from json/landmarks.json', code);
      const isPosition = Array.isArray(position) && position.length === 2 && position.every(Number.isFinite);
      assertValid(isPosition, `${path}.${code}`, 'two numbers [x, y]', position);
      return [code, {x: position[0], y: position[1]}];
    }),
  );
}

function parseMove(move, path, earlierMoves) {
  assertValid(isObject(move), path, 'an object', move);
  const {segment, ...amounts} = move;
  assertValid(SEGMENT_IDS.includes(segment), `${path}.segment`, `one of ${SEGMENT_IDS.join(', ')}`, segment);
  const isRepeated = earlierMoves.some((earlierMove) => earlierMove.segment === segment);
  assertValid(!isRepeated, `${path}.segment`, 'at most one move per segment', segment);
  for (const field of Object.keys(amounts)) {
    assertValid(MOVE_FIELDS.includes(field), path, `only the fields segment, ${MOVE_FIELDS.join(', ')}`, field);
  }
  assertNumberValues(amounts, path);
  return {segment, ...Object.fromEntries(MOVE_FIELDS.map((field) => [field, amounts[field] ?? 0]))};
}

function parseCase(entry, index) {
  assertValid(isObject(entry), `cases[${index}]`, 'an object', entry);
  assertFieldSpelling(entry, `cases[${index}]`);
  const {id} = entry;
  assertValid(typeof id === 'string' || Number.isSafeInteger(id), `cases[${index}].id`, 'a string or an integer', id);
  const path = `case ${JSON.stringify(id)}`;
  const fields = {};
  for (const [name, {isValid, expected, defaultValue}] of Object.entries(OPTIONAL_FIELDS)) {
    const value = entry[name] ?? null;
    assertValid(value === null || isValid(value), `${path}: ${name}`, expected, value);
    fields[name] = value ?? defaultValue;
  }
  const {moves, expectedValues, ...caseFields} = fields;
  assertNumberValues(expectedValues, `${path}: expectedValues`);
  assertNumberValues(caseFields.typedValues, `${path}: typedValues`);
  return {
    id,
    tracedCase: {...caseFields, points: parseLandmarks(entry.landmarks, `${path}: landmarks`)},
    moves: moves.map((move, moveIndex) => parseMove(move, `${path}: moves[${moveIndex}]`, moves.slice(0, moveIndex))),
    expectedValues,
  };
}

/** Returns the `{id, tracedCase, moves, expectedValues}` of each case in the parsed JSON `content`. */
export function parseCases(content) {
  assertValid(Array.isArray(content?.cases), 'top level', 'an object {"cases": [...]}', content);
  return content.cases.map(parseCase);
}

/** Reads and validates the UTF-8 case file at `filePath`. Throws a CaseFileError that names the cause. */
export function readCaseFile(filePath) {
  let content;
  try {
    content = JSON.parse(new TextDecoder('utf-8', {fatal: true}).decode(readFileSync(filePath)));
  } catch (error) {
    throw new CaseFileError(`cannot be read as UTF-8 JSON: ${error.message}`, {cause: error});
  }
  return parseCases(content);
}
