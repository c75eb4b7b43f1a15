import {readdirSync} from 'node:fs';
import path from 'node:path';
import {loadScenario} from './browser';

const SCENE_DIRECTORY = path.resolve(__dirname, '../scenes');
const SETTLE_DURATION_MS = 450;

/** Returns the scenes of every file in e2e/scenes, each `{name, scenario, prepare?, devices?}`. */
export function loadScenes() {
  return readdirSync(SCENE_DIRECTORY).flatMap((fileName) => require(path.join(SCENE_DIRECTORY, fileName)).scenes);
}

export function isSceneForDevice(scene, device) {
  return scene.devices?.includes(device) ?? true;
}

/** Brings `page` to the state that `scene` describes, with its images decoded and its transitions finished. */
export async function showScene(page, scene, device) {
  page.scenarioIds = await loadScenario(page, scene.scenario ?? {});
  await scene.prepare?.(page, device);
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.evaluate(() =>
    Promise.allSettled([document.fonts.ready, ...[...document.images].map((image) => image.decode())]),
  );
}
