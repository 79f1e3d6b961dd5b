import type { Failure, Result } from '@turboprop/domain';
import { useCallback, useState } from 'react';

/** Tracks something that the pilot set off: whether it is under way, and how it failed. */
export function useTask() {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<Failure>();
  const run = useCallback(async <T>(task: () => Promise<Result<T>>): Promise<Result<T>> => {
    setBusy(true);
    setError(undefined);
    try {
      const result = await task();
      if (!result.success) setError(result.error);
      return result;
    } finally {
      setBusy(false);
    }
  }, []);
  return { busy, error, run };
}
