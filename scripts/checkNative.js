import {checkAutolinking} from './nativeCheck/checkAutolinking';
import {checkBundles} from './nativeCheck/checkBundles';
import {checkWorklets} from './nativeCheck/checkWorklets';

const CHECKS = {worklets: checkWorklets, autolinking: checkAutolinking, bundles: checkBundles};

async function runChecks(checkNames) {
  for (const name of checkNames.length > 0 ? checkNames : Object.keys(CHECKS)) {
    const faults = await CHECKS[name]();
    console.log(`Native check "${name}": ${faults.length > 0 ? 'failed' : 'passed'}`);
    for (const fault of faults) {
      console.error(`  ${fault}`);
      process.exitCode = 1;
    }
  }
}

runChecks(process.argv.slice(2));
