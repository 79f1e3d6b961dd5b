import DataLoader from 'dataloader';

/**
 * A look-up by key, where those asked for in one turn of the event loop share a query. Nothing is
 * cached, so each answer is from after its question.
 */
export function batched<Row extends { key: string }>(
  find: (keys: string[]) => Promise<Row[]>,
): (key: string) => Promise<Row | undefined> {
  const loader = new DataLoader<string, Row | undefined>(
    async (keys) => {
      const found = new Map((await find([...keys])).map((row) => [row.key, row]));
      return keys.map((key) => found.get(key));
    },
    { cache: false, batchScheduleFn: (run) => setImmediate(run) },
  );
  return (key) => loader.load(key);
}
