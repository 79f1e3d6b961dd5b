import { bundledCycle } from '@turboprop/bundled-data';
import { openCycle, type Cycle } from '@turboprop/cycle';
import { downloadedParts, type StoredCycle } from '../services/cycle-storage.ts';
import { cycleLost } from '../store/cycle-slice.ts';
import { useAppDispatch, useAppSelector } from '../store/store.ts';

/** Every screen shares one cycle, so that each part is parsed once. */
const opened = new WeakMap<StoredCycle, Cycle>();

/** The database cycle in use: the newer of the bundled one and a downloaded one that is in force. */
export function useCycle(): Cycle {
  const dispatch = useAppDispatch();
  const stored = useAppSelector((state) => state.cycle.downloaded);
  if (!stored) return bundledCycle;
  const onUnreadable = () => dispatch(cycleLost(stored.info.version));
  const cycle = opened.get(stored) ?? openCycle(stored.info, downloadedParts(stored, onUnreadable));
  opened.set(stored, cycle);
  return cycle;
}
