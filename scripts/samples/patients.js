import fs from 'node:fs';
import path from 'node:path';

const PATIENT_DIRECTORY = path.join(__dirname, 'data/patients');

/** The definitions of the sample patients, in the order of their ids. */
export const PATIENTS = fs
  .readdirSync(PATIENT_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.json'))
  .sort()
  .map((fileName) => JSON.parse(fs.readFileSync(path.join(PATIENT_DIRECTORY, fileName), 'utf8')));
