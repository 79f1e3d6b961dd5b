/** What the record store needs from a device. Any call may reject. */
export interface KeyValueStorage {
  keys(): Promise<readonly string[]>;
  /** One value for each key, in order; `null` where there is none. */
  getMany(keys: string[]): Promise<(string | null)[]>;
  setMany(entries: [key: string, value: string][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  /** Runs `task` while no other user of this storage does. Browser tabs need it. */
  exclusive?<T>(task: () => Promise<T>): Promise<T>;
}

export function* inParts<T>(items: T[], size: number): Generator<T[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** Runs tasks one after another, whether or not the earlier ones fail. */
export function createQueue(): <T>(task: () => Promise<T>) => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Storage that lasts as long as `values`, for tests and benchmarks. */
export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    keys: async () => [...values.keys()],
    getMany: async (keys) => keys.map((key) => values.get(key) ?? null),
    setMany: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
    exclusive: createQueue(),
  };
}
