// Usage: npm run samples -- [--landmarks-only] [ID...]
// Writes json/samples.json for all patients, and the images of the given patients (default: all).
import fs from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import * as prettier from 'prettier';
import {buildScene} from './samples/buildScene';
import {describeSample} from './samples/describeSample';
import {PATIENTS} from './samples/patients';
import {writeImages} from './samples/writeImages';

const CASE_FILE_PATH = path.join(__dirname, '../json/samples.json');

function selectImageIds() {
  const {values, positionals} = parseArgs({options: {'landmarks-only': {type: 'boolean'}}, allowPositionals: true});
  const knownIds = PATIENTS.map(({id}) => id);
  const unknownId = positionals.find((id) => !knownIds.includes(id));
  if (unknownId) {
    throw new Error(`Unknown sample id "${unknownId}"; expected one of ${knownIds.join(', ')}.`);
  }
  if (values['landmarks-only']) {
    return [];
  }
  return positionals.length > 0 ? positionals : knownIds;
}

async function writeCaseFile(cases) {
  const options = {...(await prettier.resolveConfig(CASE_FILE_PATH)), filepath: CASE_FILE_PATH};
  await fs.writeFile(CASE_FILE_PATH, await prettier.format(JSON.stringify({cases}), options));
}

async function renderSamples() {
  const imageIds = selectImageIds();
  const cases = [];
  for (const patient of PATIENTS) {
    const scene = buildScene(patient);
    cases.push(describeSample(patient, scene));
    if (imageIds.includes(patient.id)) {
      await writeImages(scene, patient);
      console.log(`Rendered ${patient.id}`);
    }
  }
  await writeCaseFile(cases);
}

renderSamples().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
