import type { KeyValueStorage } from '@turboprop/sync';
import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

const NAME = 'turboprop-records';
const store = createStore(NAME, 'records');

/** IndexedDB, because AsyncStorage in a browser is localStorage, which holds only 5 MB. */
export const recordStorage: KeyValueStorage = {
  keys: () => keys<string>(store),
  getMany: async (names) => (await getMany<string>(names, store)).map((value) => value ?? null),
  setMany: (entries) => setMany(entries, store),
  removeMany: (names) => delMany(names, store),
  // Browsers offer locks only over HTTPS and on loopback.
  exclusive: (task) => navigator.locks?.request(NAME, task) ?? task(),
};
