import {mkdtempSync, readFileSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {exportBundles} from '../expoCommand';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|scripts|js\/__test__|node_modules\/(react-dom|react-native-web))\//;

function inspectBundle(outputDirectory, platform, {bundle, assets}) {
  const getMegabytes = (filePath) => statSync(path.join(outputDirectory, filePath)).size / 1e6;
  const assetMegabytes = assets.reduce((total, asset) => total + getMegabytes(asset.path), 0);
  console.log(`${platform}: bytecode ${getMegabytes(bundle).toFixed(2)} MB, assets ${assetMegabytes.toFixed(2)} MB`);

  const bundlePath = path.join(outputDirectory, bundle);
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const faults = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `The ${platform} bundle holds ${source}`);
  if (!sources.includes('/js/services/createServices.js')) {
    faults.push(`The ${platform} source map lacks /js/services/createServices.js`);
  }
  if (readFileSync(bundlePath).toString('hex', 0, 8) !== HERMES_MAGIC_NUMBER) {
    faults.push(`The ${platform} bundle ${bundle} is not Hermes bytecode`);
  }
  return faults;
}

/** Builds the release bundles for iOS and Android, prints their sizes, and returns one message per fault. */
export async function checkBundles() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'turcica-bundles-'));
  try {
    await exportBundles(outputDirectory, ['--platform', 'ios', '--platform', 'android', '--source-maps']);
    const {fileMetadata} = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
    return ['ios', 'android'].flatMap((platform) => inspectBundle(outputDirectory, platform, fileMetadata[platform]));
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
}
