import { fail, type Result } from '@turboprop/domain';
import { useEffect, useState } from 'react';

export interface AsyncState<T> {
  /** Undefined while loading. */
  result: Result<T> | undefined;
  retry: () => void;
  /** How far a long load has got. */
  progress?: { done: number; total: number };
}

const unexpected = (error: unknown) =>
  fail({ kind: 'storage', message: `This could not be loaded: ${(error as Error).message}` });

/** Runs `load` whenever it changes, so wrap it in `useCallback`. Show it with `Awaiting`. */
export function useAsync<T>(load: () => Promise<Result<T>>): AsyncState<T> {
  const [attempt, setAttempt] = useState(0);
  const [done, setDone] = useState<{ load: unknown; attempt: number; result: Result<T> }>();
  useEffect(() => {
    let current = true;
    void load()
      .catch(unexpected)
      .then((result) => current && setDone({ load, attempt, result }));
    return () => {
      current = false;
    };
  }, [load, attempt]);
  return {
    result: done?.load === load && done.attempt === attempt ? done.result : undefined,
    retry: () => setAttempt(attempt + 1),
  };
}
