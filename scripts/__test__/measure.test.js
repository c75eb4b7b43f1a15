import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {MEASUREMENTS} from '../../js/catalog/measurements';
import {evaluateCase} from '../measure/evaluateCase';
import {parseCases, readCaseFile} from '../measure/readCaseFile';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const BASE_CASE = {id: 'a', mmPerPx: 0.15, landmarks: {S: [187, 552], N: [563, 478], A: [607, 775], B: [610, 965]}};
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'turcica-measure-'));

afterAll(() => rmSync(temporaryDirectory, {recursive: true}));

const serializeCase = (fields) => JSON.stringify({cases: [{...BASE_CASE, ...fields}]});
const evaluateFields = (fields) => evaluateCase(parseCases(JSON.parse(serializeCase(fields)))[0]);

function writeCaseFile(content) {
  const filePath = path.join(temporaryDirectory, 'cases.json');
  writeFileSync(filePath, content);
  return filePath;
}

function runMeasure(filePath) {
  const commandArguments = ['-r', './scripts/registerBabel.js', 'scripts/measure.js', filePath];
  return spawnSync(process.execPath, commandArguments, {cwd: PROJECT_DIRECTORY, encoding: 'utf8'});
}

describe('the command', () => {
  it('prints every measurement and exits 0 when all agree', () => {
    const {status, stdout} = runMeasure(path.join(PROJECT_DIRECTORY, 'js/__test__/fixtures/syntheticTracings.json'));
    expect([status, Object.keys(JSON.parse(stdout).cases[0].values)]).toEqual([0, MEASUREMENTS.map(({id}) => id)]);
  });

  it('reports a mismatch and exits 1', () => {
    const result = runMeasure(writeCaseFile(serializeCase({expectedValues: {sna: 87.31}})));
    expect(result).toMatchObject({status: 1, stderr: expect.stringMatching(/a: sna is 87\.29\d+, expected 87\.31/)});
  });

  it('reports an unreadable file and exits 2', () => {
    const result = runMeasure(writeCaseFile('{"cases": ['));
    expect(result).toMatchObject({status: 2, stdout: '', stderr: expect.stringContaining('UTF-8 JSON')});
  });
});

it('reads a file with a byte order mark', () => {
  expect(readCaseFile(writeCaseFile(`\ufeff${serializeCase({})}`))).toHaveLength(1);
});

it('treats a null landmark as not placed', () => {
  expect(evaluateFields({landmarks: {...BASE_CASE.landmarks, B: null}}).result.values.snb).toBeNull();
});

it('counts an unavailable value as a mismatch', () => {
  expect(evaluateFields({expectedValues: {wits: 0}}).mismatches).toEqual(['a: wits is null, expected 0']);
});

it('lists an unknown expected id without a mismatch', () => {
  expect(evaluateFields({expectedValues: {xyz: 1}})).toMatchObject({
    mismatches: [],
    warnings: [expect.stringContaining('xyz')],
  });
});

it('applies the moves of a case', () => {
  expect(evaluateFields({moves: [{segment: 'mandible', dxMm: 3}]}).result.values.snb).toBeGreaterThan(
    evaluateFields({}).result.values.snb + 1,
  );
});

it('reports a clamped move', () => {
  expect(evaluateFields({moves: [{segment: 'mandible', dxMm: 18}]}).warnings).toEqual([
    'a: mandible dxMm 18 was clamped to ±15',
  ]);
});

it.each([
  [{id: undefined}, 'cases[0].id: expected a string or an integer, received nothing'],
  [{mmPerPx: '0,15'}, 'mmPerPx: expected a positive number, received "0,15"'],
  [{mmPerPx: 0}, 'mmPerPx: expected a positive number'],
  [{mm_per_px: 0.1}, 'expected the field name "mmPerPx"'],
  [{isNaturalHeadPosition: 'false'}, 'isNaturalHeadPosition: expected true or false'],
  [{landmarks: []}, 'landmarks: expected an object'],
  [{landmarks: {pog: [1, 2]}}, 'expected a case-sensitive code from json/landmarks.json, received "pog"'],
  [{landmarks: {S: [1, '2']}}, 'landmarks.S: expected two numbers [x, y]'],
  [{expectedValues: {sna: '82'}}, 'expectedValues.sna: expected a number or null'],
  [{moves: [{segment: 'maxilla'}]}, 'moves[0].segment: expected one of mandible'],
  [{moves: [{segment: 'mandible', dx: 3}]}, 'moves[0]: expected only the fields segment, dxMm, dyMm, rotDeg'],
  [{moves: [{segment: 'mandible'}, {segment: 'mandible'}]}, 'moves[1].segment: expected at most one move per segment'],
  [{moves: [{segment: 'mandible', rotDeg: 2}]}, 'the mandible move cannot be applied: the case lacks CoC'],
  [{mmPerPx: null, moves: [{segment: 'mandible', dxMm: 2}]}, 'mmPerPx'],
])('rejects %j', (fields, expectedMessage) => {
  expect(() => evaluateFields(fields)).toThrow(expectedMessage);
});
