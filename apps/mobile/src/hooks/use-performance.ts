import { fail, ok, tailOf, type AircraftConfig, type Tail } from '@turboprop/domain';
import { createPerformance, type Performance } from '@turboprop/tables';
import { useCallback } from 'react';
import { useCycle } from './use-cycle.ts';
import { useAsync, type AsyncState } from './use-async.ts';
import { useRecord } from './use-records.ts';

const MISSING_SET =
  'This aircraft uses a table set that is not on this device. Sync, or choose its tables in the aircraft editor.';

/** An aircraft's limits and charts. A missing table set is an error, never a quiet return to the model. */
export function usePerformance(
  aircraft: Pick<AircraftConfig, 'variant' | 'tableSetId'> & Tail,
): AsyncState<Performance> {
  const { variant, tableSetId } = aircraft;
  const cycle = useCycle();
  const { result: set, retry } = useRecord('tableSet', tableSetId);
  // By value, since every save of a plan or an aircraft makes new objects of the same figures.
  const tail = JSON.stringify(tailOf(aircraft));
  const state = useAsync<Performance>(
    useCallback(async () => {
      if (!set) return new Promise(() => {});
      if (!set.success) return set;
      if (tableSetId && set.data?.variant !== variant) {
        return fail({ kind: 'notFound', message: MISSING_SET });
      }
      return ok(createPerformance(await cycle.performance(variant), set.data, JSON.parse(tail)));
    }, [cycle, set, tail, tableSetId, variant]),
  );
  return { result: state.result, retry };
}
