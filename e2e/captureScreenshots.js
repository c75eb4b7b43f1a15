import path from 'node:path';
import {parseArgs} from 'node:util';
import {PROJECT_DIRECTORY} from '../scripts/expoCommand';
import {closeBrowser, openApp} from './support/browser';
import {DEVICES} from './support/devices';
import {startPreviewServer} from './support/previewServer';
import {isSceneForDevice, loadScenes, showScene} from './support/scenes';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const OPTIONS = {
  scene: {type: 'string', default: ''},
  devices: {type: 'string', default: Object.keys(DEVICES).join(',')},
  scale: {type: 'string', default: '1.5'},
};

async function captureDevice(device, scenes, deviceScaleFactor) {
  let page = null;
  for (const scene of scenes.filter((candidate) => isSceneForDevice(candidate, device))) {
    page ??= await openApp({device, deviceScaleFactor});
    const failure = await showScene(page, scene, device).catch((error) => error.message);
    const filePath = path.join(OUTPUT_DIRECTORY, device, `${scene.name}.png`);
    await page.screenshot({path: filePath});
    console.log(path.relative(PROJECT_DIRECTORY, filePath));

    const errorMessages = [failure, ...page.errorMessages.splice(0)].filter(Boolean);
    if (errorMessages.length > 0) {
      console.error(errorMessages.join('\n'));
      process.exitCode = 1;
    }
    if (failure || scene.leavesContactDown) {
      await page.context().close();
      page = null;
    }
  }
  await page?.context().close();
}

async function captureScreenshots() {
  const {values} = parseArgs({options: OPTIONS});
  const scenes = loadScenes().filter((scene) => new RegExp(values.scene).test(scene.name));
  const stopPreviewServer = await startPreviewServer();
  try {
    for (const device of values.devices.split(',')) {
      await captureDevice(device, scenes, Number(values.scale));
    }
  } finally {
    await closeBrowser();
    await stopPreviewServer();
  }
}

captureScreenshots();
