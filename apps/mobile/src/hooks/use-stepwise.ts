import type { Stepwise } from '@turboprop/calculators';
import { useEffect, useState } from 'react';

const SLICE_MS = 6;

/**
 * The result of a search that runs in slices, so that the screen keeps answering. It starts again,
 * after a pause, whenever `search` changes, and there is no result until it ends.
 */
export function useStepwise<T>(
  search: (() => Stepwise<T>) | undefined,
  pauseMs = 0,
): T | undefined {
  const [found, setFound] = useState<{ by: unknown; result: T }>();
  useEffect(() => {
    if (!search) return;
    const steps = search();
    function advance() {
      const until = Date.now() + SLICE_MS;
      let step = steps.next();
      while (!step.done && Date.now() < until) step = steps.next();
      if (step.done) setFound({ by: search, result: step.value });
      else timer = setTimeout(advance, 1);
    }
    let timer = setTimeout(advance, pauseMs);
    return () => clearTimeout(timer);
  }, [search, pauseMs]);
  return search && found?.by === search ? found.result : undefined;
}
