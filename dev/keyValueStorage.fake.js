import {assertHasFreeSpace} from './createFakeDevice';

/** Fakes AsyncStorage on `device.records`. Like SQLite, it applies a whole call or none of it. */
export function createFakeKeyValueStorage(device) {
  const {records} = device;
  return {
    getAllKeys: async () => records.getKeys(),
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, records.get(key) ?? null])),
    async setMany(textByKey) {
      assertHasFreeSpace(device);
      await records.setMany(Object.entries(textByKey));
    },
    removeMany: (keys) => records.deleteMany(keys),
  };
}
