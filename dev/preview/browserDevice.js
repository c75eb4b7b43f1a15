import {createStore, delMany, entries, setMany} from 'idb-keyval';
import {createFakeDevice, createTable} from '../createFakeDevice';

const SWITCHES_KEY = 'turcica-preview-switches';
const TABLE_NAMES = ['records', 'documents', 'purchases'];

async function openTable(name) {
  const store = createStore(`turcica-preview-${name}`, name);
  return createTable(await entries(store), {
    setMany: (newEntries) => setMany(newEntries, store),
    deleteMany: (keys) => delMany(keys, store),
  });
}

/** Opens the fake device that this browser keeps across reloads. */
export async function openBrowserDevice() {
  const tables = await Promise.all(TABLE_NAMES.map(async (name) => [name, await openTable(name)]));
  return createFakeDevice({...Object.fromEntries(tables), switches: JSON.parse(localStorage.getItem(SWITCHES_KEY))});
}

export function saveSwitches({switches}) {
  localStorage.setItem(SWITCHES_KEY, JSON.stringify(switches));
}

/** Replaces the whole content of the browser's `device` with that of `sourceDevice`. */
export async function restoreDevice(device, sourceDevice) {
  await Promise.all(
    TABLE_NAMES.map(async (name) => {
      const [table, source] = [device[name], sourceDevice[name]];
      await table.deleteMany(table.getKeys());
      await table.setMany(source.getKeys().map((key) => [key, source.get(key)]));
    }),
  );
  Object.assign(device.switches, sourceDevice.switches);
  saveSwitches(device);
  Object.values(device.calls).forEach((calls) => calls.splice(0));
}
