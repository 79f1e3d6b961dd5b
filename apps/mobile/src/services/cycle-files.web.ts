import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { CycleFiles } from './cycle-files.ts';

const store = createStore('turboprop-cycles', 'files');

export const cycleFiles: CycleFiles = {
  names: () => keys<string>(store),
  async read(name) {
    const text = await get<string>(name, store);
    if (text === undefined) throw new Error(`${name} is missing`);
    return text;
  },
  write: (name, text) => set(name, text, store),
  remove: async (unwanted) => delMany((await keys<string>(store)).filter(unwanted), store),
};
