import {execFileSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../../package.json';
import {PROJECT_DIRECTORY} from '../expoCommand';

const PLATFORMS = [
  {name: 'ios', expoName: 'apple'},
  {name: 'android', expoName: 'android'},
];

function queryAutolinking(command, platformName) {
  const commandArguments = [require.resolve('expo/bin/autolinking'), command, '--platform', platformName, '--json'];
  return JSON.parse(execFileSync(process.execPath, commandArguments, {cwd: PROJECT_DIRECTORY}));
}

function hasNativeCode(packageName) {
  return existsSync(path.join(PROJECT_DIRECTORY, 'node_modules', packageName, 'android'));
}

/** Returns one message per dependency that has native code and that autolinking does not find on a platform. */
export function checkAutolinking() {
  const nativePackageNames = Object.keys(dependencies).filter(hasNativeCode);
  return PLATFORMS.flatMap(({name, expoName}) => {
    const linkedNames = [
      ...Object.keys(queryAutolinking('react-native-config', name).dependencies),
      ...queryAutolinking('resolve', expoName).modules.map((expoModule) => expoModule.packageName),
    ];
    return nativePackageNames
      .filter((packageName) => !linkedNames.includes(packageName))
      .map((packageName) => `${packageName} is not linked on ${name}`);
  });
}
