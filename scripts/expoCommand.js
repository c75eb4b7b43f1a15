import {spawn} from 'node:child_process';
import {availableParallelism} from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

// These keep Expo's tools off the network: no version lookup, no telemetry and no Bonjour advertising.
const OFFLINE_ENVIRONMENT = {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none'};

/** Runs the Expo command line with `commandArguments`, and rejects unless it exits with 0. */
export function runExpo(commandArguments) {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, ...OFFLINE_ENVIRONMENT},
    stdio: 'inherit',
  });
  return new Promise((resolve, reject) => {
    child.on('error', reject);
    child.on('exit', (exitCode) =>
      exitCode === 0 ? resolve() : reject(new Error(`expo ${commandArguments.join(' ')} exited with code ${exitCode}`)),
    );
  });
}

/** Builds production bundles into `outputDirectory` on every core. Metro's default would use one of two. */
export function exportBundles(outputDirectory, exportArguments) {
  const workerCount = String(availableParallelism());
  return runExpo(['export', '--output-dir', outputDirectory, '--max-workers', workerCount, ...exportArguments]);
}
