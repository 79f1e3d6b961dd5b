import DataLoader from 'dataloader';

/**
 * Gives `run` all that is asked in one turn of the event loop, to answer in order. Nothing is
 * cached, so each answer is from after its question.
 */
export function together<Asked, Answer>(
  run: (asked: readonly Asked[]) => Promise<Answer[]>,
): (asked: Asked) => Promise<Answer> {
  const loader = new DataLoader(run, { cache: false, batchScheduleFn: (go) => setImmediate(go) });
  return (asked) => loader.load(asked);
}

/** A look-up by key, where those asked for together share a query. */
export const batched = <Row extends { key: string }>(find: (keys: string[]) => Promise<Row[]>) =>
  together(async (keys: readonly string[]) => {
    const found = new Map((await find([...keys])).map((row) => [row.key, row]));
    return keys.map((key) => found.get(key));
  });
