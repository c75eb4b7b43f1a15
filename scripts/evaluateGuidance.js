// Measures the predicted regions, the warnings and the fitted outline on correct tracings. See docs/anatomy.md.
import {evaluateCases} from './guidance/evaluateCases';
import {CaseFileError, readCaseFile} from './measure/readCaseFile';

const EXIT_INVALID_INPUT = 2;

function evaluateFile(filePath) {
  const cases = readCaseFile(filePath)
    .map(({tracedCase}) => tracedCase)
    .filter(({mmPerPx}) => mmPerPx !== null);
  console.log(`${filePath}: ${cases.length} calibrated tracings`);
  for (const {name, count, total} of evaluateCases(cases)) {
    const share = total > 0 ? `${((100 * count) / total).toFixed(2)}%` : 'n/a';
    console.log(`  ${name}: ${count} of ${total} (${share})`);
  }
}

function runCommand(filePaths) {
  if (filePaths.length !== 1) {
    console.error('Usage: node -r ./scripts/registerBabel.js scripts/evaluateGuidance.js FILE');
    return EXIT_INVALID_INPUT;
  }
  try {
    evaluateFile(filePaths[0]);
    return 0;
  } catch (error) {
    if (!(error instanceof CaseFileError)) {
      throw error;
    }
    console.error(`${filePaths[0]}: ${error.message}`);
    return EXIT_INVALID_INPUT;
  }
}

process.exitCode = runCommand(process.argv.slice(2));
