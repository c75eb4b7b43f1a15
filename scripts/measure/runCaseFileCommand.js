import path from 'node:path';
import {CaseFileError, readCaseFile} from './readCaseFile';

const EXIT_INVALID_INPUT = 2;

/**
 * Reads the one case file named on the command line and calls `processCases(cases)`. Invalid input is reported on
 * stderr with exit code 2. `commandText` is the command as the usage message shows it.
 */
export function runCaseFileCommand(commandText, processCases) {
  const filePaths = process.argv.slice(2);
  if (filePaths.length !== 1) {
    console.error(`Usage: ${commandText} FILE`);
    process.exitCode = EXIT_INVALID_INPUT;
    return;
  }
  try {
    // npm runs scripts from the project root, and passes the caller's directory in INIT_CWD.
    processCases(readCaseFile(path.resolve(process.env.INIT_CWD ?? '.', filePaths[0])));
  } catch (error) {
    if (!(error instanceof CaseFileError)) {
      throw error;
    }
    console.error(`${filePaths[0]}: ${error.message}`);
    process.exitCode = EXIT_INVALID_INPUT;
  }
}
