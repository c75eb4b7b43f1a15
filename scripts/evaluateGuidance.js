// Measures the predicted regions, the warnings and the fitted outline on correct tracings. See docs/anatomy.md.
import {evaluateCases} from './guidance/evaluateCases';
import {runCaseFileCommand} from './measure/runCaseFileCommand';

function printEvaluation(cases) {
  const calibratedCases = cases.map(({tracedCase}) => tracedCase).filter(({mmPerPx}) => mmPerPx !== null);
  console.log(`${calibratedCases.length} calibrated tracings`);
  for (const {name, count, total} of evaluateCases(calibratedCases)) {
    const share = total > 0 ? `${((100 * count) / total).toFixed(2)}%` : 'n/a';
    console.log(`  ${name}: ${count} of ${total} (${share})`);
  }
}

runCaseFileCommand('node -r ./scripts/registerBabel.js scripts/evaluateGuidance.js', printEvaluation);
