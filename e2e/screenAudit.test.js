import {DEVICES} from './support/devices';
import {loadScenes, visitScenes} from './support/scenes';

const DEVICE_NAMES = Object.keys(DEVICES);
const AUDIT_TIMEOUT_MS = 600000;

/** Returns one of the devices that `scene` applies to. The choice depends only on its name. */
function chooseDevice({name, devices = DEVICE_NAMES}) {
  const nameHash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return devices[nameHash % devices.length];
}

// Every scene is audited here on one device, to bound the run time. `npm run screenshots` audits each on all of them.
it.concurrent.each(DEVICE_NAMES)(
  'finds no overflow, small target, unnamed control, unresolved text or console error on %s',
  async (device) => {
    const scenes = loadScenes(device).filter((scene) => chooseDevice(scene) === device);
    expect(await visitScenes(scenes, {device, reducedMotion: 'reduce'})).toEqual([]);
  },
  AUDIT_TIMEOUT_MS,
);
