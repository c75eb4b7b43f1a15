// Runs the app's measurement engine on a case file. docs/measurements.md describes the format.
import {evaluateCase} from './measure/evaluateCase';
import {runCaseFileCommand} from './measure/runCaseFileCommand';

const EXIT_MISMATCH = 1;

function printMeasurements(cases) {
  const evaluations = cases.map(evaluateCase);
  console.log(JSON.stringify({cases: evaluations.map(({result}) => result)}, null, 2));
  for (const message of evaluations.flatMap(({warnings, mismatches}) => [...warnings, ...mismatches])) {
    console.error(message);
  }
  if (evaluations.some(({mismatches}) => mismatches.length > 0)) {
    process.exitCode = EXIT_MISMATCH;
  }
}

runCaseFileCommand('npm run --silent measure --', printMeasurements);
