import {assertHasFreeSpace} from './createFakeDevice';

/** Fakes AsyncStorage on `device.records`. Like SQLite, it applies a whole call or none of it. */
export function createFakeKeyValueStorage(device) {
  const {records} = device;
  return {
    getAllKeys: async () => records.getKeys(),
    // As on iOS and Android, the reply omits an absent key.
    async getMany(keys) {
      const entries = keys.map((key) => [key, records.get(key)]);
      return Object.fromEntries(entries.filter(([, text]) => text !== undefined));
    },
    async setMany(textByKey) {
      assertHasFreeSpace(device);
      await records.setMany(Object.entries(textByKey));
    },
    removeMany: (keys) => records.deleteMany(keys),
  };
}
