import {assertHasFreeSpace} from './createFakeDevice';

// The records that are read when a screen needs them, and not at launch.
const LAZY_KEY_PATTERN = /^(casework|practiceHistory)\//;

const createPendingPromise = () => new Promise(() => {});

/** Fakes AsyncStorage on `device.records`. Like SQLite, it applies a whole call or none of it. */
export function createFakeKeyValueStorage(device) {
  const {records, switches} = device;
  return {
    async getAllKeys() {
      if (switches.launchOutcome === 'failed') {
        throw new Error('The database cannot be opened, because launchOutcome is "failed".');
      }
      return switches.launchOutcome === 'stalled' ? createPendingPromise() : records.getKeys();
    },
    // As on iOS and Android, the reply omits an absent key.
    async getMany(keys) {
      if (switches.isLoadingStalled && keys.some((key) => LAZY_KEY_PATTERN.test(key))) {
        await createPendingPromise();
      }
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
