import {readdirSync} from 'node:fs';
import path from 'node:path';
import {auditPage} from '../audit/auditPage';
import {loadScenario, openApp} from './browser';

const SCENE_DIRECTORY = path.resolve(__dirname, '../scenes');
const SETTLE_DURATION_MS = 450;

/** Returns the scenes of e2e/scenes that apply to `device`, each `{name, scenario, prepare?, leavesContactDown?}`. */
export function loadScenes(device) {
  return readdirSync(SCENE_DIRECTORY)
    .flatMap((fileName) => require(path.join(SCENE_DIRECTORY, fileName)).scenes)
    .filter((scene) => scene.devices?.includes(device) ?? true);
}

/** Brings `page` to the state that `scene` describes, with its images decoded and its transitions finished. */
async function showScene(page, scene, device) {
  page.scenarioIds = await loadScenario(page, scene.scenario ?? {});
  await scene.prepare?.(page, device);
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.evaluate(() => {
    // A lazy image outside the viewport would never finish decoding.
    const decodeImage = (image) => Object.assign(image, {loading: 'eager'}).decode();
    return Promise.allSettled([document.fonts.ready, ...[...document.images].map(decodeImage)]);
  });
}

/** Shows and audits each of `scenes`, calling `onScene(page, scene)` on it. Returns the faults, each with its scene. */
export async function visitScenes(scenes, appOptions, onScene) {
  const faults = [];
  let page = null;
  for (const scene of scenes) {
    page ??= await openApp(appOptions);
    const failure = await showScene(page, scene, appOptions.device).catch((error) => error.message);
    await onScene?.(page, scene);
    const sceneFaults = [failure, ...(await auditPage(page))].filter(Boolean);
    faults.push(...sceneFaults.map((fault) => `${appOptions.device}/${scene.name}: ${fault}`));
    if (failure || scene.leavesContactDown) {
      await page.context().close();
      page = null;
    }
  }
  await page?.context().close();
  return faults;
}
