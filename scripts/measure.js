// Runs the app's measurement engine on a case file. docs/measurements.md describes the format.
import path from 'node:path';
import {evaluateCase} from './measure/evaluateCase';
import {CaseFileError, readCaseFile} from './measure/readCaseFile';

const EXIT_MISMATCH = 1;
const EXIT_INVALID_INPUT = 2;

function measureFile(filePath) {
  // npm runs scripts from the project root, and passes the caller's directory in INIT_CWD.
  const evaluations = readCaseFile(path.resolve(process.env.INIT_CWD ?? '.', filePath)).map(evaluateCase);
  console.log(JSON.stringify({cases: evaluations.map(({result}) => result)}, null, 2));
  for (const message of evaluations.flatMap(({warnings, mismatches}) => [...warnings, ...mismatches])) {
    console.error(message);
  }
  return evaluations.some(({mismatches}) => mismatches.length > 0) ? EXIT_MISMATCH : 0;
}

function runCommand(filePaths) {
  if (filePaths.length !== 1) {
    console.error('Usage: npm run --silent measure -- FILE');
    return EXIT_INVALID_INPUT;
  }
  try {
    return measureFile(filePaths[0]);
  } catch (error) {
    if (!(error instanceof CaseFileError)) {
      throw error;
    }
    console.error(`${filePaths[0]}: ${error.message}`);
    return EXIT_INVALID_INPUT;
  }
}

process.exitCode = runCommand(process.argv.slice(2));
