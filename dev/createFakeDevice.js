const DEFAULT_SWITCHES = {
  purchaseOutcome: 'purchased',
  billingDelayMs: 0,
  isStorageFull: false,
  isPermissionDenied: false,
  hasMailAccount: true,
  isOffline: false,
  isPdfStalled: false,
  isLoadingStalled: false,
  launchOutcome: 'opened',
  languageTag: 'en-GB',
};

/** Creates a key-value table with synchronous reads. Each write is passed to `backend`, if any, and then applied. */
export function createTable(initialEntries = [], backend = null) {
  const values = new Map(initialEntries);
  return {
    get: (key) => values.get(key),
    getKeys: () => [...values.keys()],
    async setMany(entries) {
      await backend?.setMany(entries);
      entries.forEach(([key, value]) => values.set(key, value));
    },
    async deleteMany(keys) {
      await backend?.deleteMany(keys);
      keys.forEach((key) => values.delete(key));
    },
  };
}

/**
 * Creates everything that outlives one launch of the app: its records and files, the user's purchases, the switches
 * that script the fakes, and the log of calls to other apps.
 */
export function createFakeDevice({
  records = createTable(),
  documents = createTable(),
  purchases = createTable(),
  switches = {},
} = {}) {
  return {
    records,
    documents,
    purchases,
    temporaryFiles: new Map(),
    // The stored path of each temporary file that is a copy for another app.
    sharedPathByUri: new Map(),
    switches: {...DEFAULT_SWITCHES, ...switches},
    calls: {share: [], mail: [], haptics: [], pdf: []},
  };
}

export function assertHasFreeSpace({switches}) {
  if (switches.isStorageFull) {
    throw new Error('No space left on device (switches.isStorageFull).');
  }
}
