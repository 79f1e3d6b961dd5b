import { ok } from '@turboprop/domain';
import type { Navdata } from '@turboprop/navdata';
import { useCallback } from 'react';
import { useCycle } from './use-cycle.ts';
import { useAsync, type AsyncState } from './use-async.ts';

export function useNavdata(): AsyncState<Navdata> {
  const cycle = useCycle();
  return useAsync(useCallback(() => cycle.navdata().then(ok), [cycle]));
}
