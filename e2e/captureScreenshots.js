import path from 'node:path';
import {parseArgs} from 'node:util';
import {PROJECT_DIRECTORY} from '../scripts/expoCommand';
import {closeBrowser} from './support/browser';
import {DEVICES} from './support/devices';
import {startPreviewServer} from './support/previewServer';
import {loadScenes, visitScenes} from './support/scenes';

const OPTIONS = {
  scene: {type: 'string', default: ''},
  devices: {type: 'string', default: Object.keys(DEVICES).join(',')},
  scale: {type: 'string', default: '1.5'},
};

async function captureDevice(device, namePattern, deviceScaleFactor) {
  const scenes = loadScenes(device).filter((scene) => namePattern.test(scene.name));
  const faults = await visitScenes(scenes, {device, deviceScaleFactor}, async (page, scene) => {
    const filePath = path.join('screenshots', device, `${scene.name}.png`);
    await page.screenshot({path: path.join(PROJECT_DIRECTORY, filePath)});
    console.log(filePath);
  });
  for (const fault of faults) {
    console.error(fault);
    process.exitCode = 1;
  }
}

async function captureScreenshots() {
  const {values} = parseArgs({options: OPTIONS});
  const stopPreviewServer = await startPreviewServer();
  try {
    for (const device of values.devices.split(',')) {
      await captureDevice(device, new RegExp(values.scene), Number(values.scale));
    }
  } finally {
    await closeBrowser();
    await stopPreviewServer();
  }
}

captureScreenshots();
