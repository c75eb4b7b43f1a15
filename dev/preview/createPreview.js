import {Asset} from 'expo-asset';
import {SAMPLE_IMAGES} from '../../js/image/sampleImages';
import {fakeComponents} from '../components/fakeComponents';
import {createFakeDevice} from '../createFakeDevice';
import {createFakeServices} from '../createFakeServices';
import {seedScenario} from '../seedScenario';
import {browserCapabilities} from './browserCapabilities';
import {restoreDevice, saveSwitches} from './browserDevice';

async function readAsset(asset) {
  const response = await fetch(Asset.fromModule(asset).uri);
  return new Uint8Array(await response.arrayBuffer());
}

async function readSampleImages(sampleId) {
  const {image, thumbnail} = SAMPLE_IMAGES[sampleId];
  return {image: await readAsset(image), thumbnail: await readAsset(thumbnail)};
}

function createNavigationState(routes, ids) {
  const resolveParams = (params) =>
    params && Object.fromEntries(Object.entries(params).map(([name, value]) => [name, ids[value] ?? value]));
  return {index: routes.length - 1, routes: routes.map(({name, params}) => ({name, params: resolveParams(params)}))};
}

function parseStoredValue(text) {
  try {
    return JSON.parse(text).value;
  } catch {
    return text;
  }
}

/**
 * Creates the controls that the panel and the browser tests share. `mountApp(props)` mounts a new app with `props`, or
 * none for null, and resolves once that is on screen.
 */
export function createPreview(device, mountApp) {
  let services;

  function launchApp(initialNavigationState) {
    services = {...createFakeServices({device, ...browserCapabilities}), components: fakeComponents};
    return mountApp({services, initialNavigationState});
  }

  async function loadScenario({switches, records = {}, routes, ...scenario} = {}) {
    await mountApp(null);
    const seededDevice = createFakeDevice();
    const ids = await seedScenario(createFakeServices({device: seededDevice}), scenario, readSampleImages);
    await seededDevice.records.setMany(Object.entries(records));
    Object.assign(seededDevice.switches, switches);
    await restoreDevice(device, seededDevice);
    await launchApp(routes && createNavigationState(routes, ids));
    return ids;
  }

  async function setSwitches(changes) {
    services.setSwitches(changes);
    saveSwitches(device);
    // The app reads its locale at launch.
    if (changes.languageTag) {
      await launchApp();
    }
  }

  return {
    launchApp,
    loadScenario,
    setSwitches,
    switches: device.switches,
    calls: device.calls,
    completePendingPurchase: () => services.billing.completePendingPurchase(),
    revokePurchase: () => services.billing.revokePurchase(),
    readRecords: () =>
      Object.fromEntries(device.records.getKeys().map((key) => [key, parseStoredValue(device.records.get(key))])),
    listFiles: () => device.documents.getKeys(),
    readFile: (path) => device.documents.get(path),
    countTemporaryFiles: () => device.temporaryFiles.size,
  };
}
