const MOST_REMEMBERED = 2000;

/** Reads each text once. A plan asks again at every edit, for every runway end. */
export function remembered<Args extends unknown[], T>(
  read: (...args: Args) => T,
  keyOf: (...args: Args) => string,
): (...args: Args) => T {
  const known = new Map<string, T>();
  return (...args) => {
    const key = keyOf(...args);
    if (!known.has(key)) {
      if (known.size >= MOST_REMEMBERED) known.clear();
      known.set(key, read(...args));
    }
    return known.get(key)!;
  };
}
