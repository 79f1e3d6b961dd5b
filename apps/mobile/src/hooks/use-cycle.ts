import { bundledCycle } from '@turboprop/bundled-data';
import { openCycle, type Cycle, type CycleInfo } from '@turboprop/cycle';
import { downloadedParts } from '../services/cycle-storage.ts';
import { cycleLost } from '../store/cycle-slice.ts';
import { useAppDispatch, useAppSelector } from '../store/store.ts';

/** Every screen shares one cycle, so that each part is parsed once. */
const opened = new WeakMap<CycleInfo, Cycle>();

/** The database cycle in use: the newer of the bundled and the downloaded one. */
export function useCycle(): Cycle {
  const dispatch = useAppDispatch();
  const info = useAppSelector((state) => state.cycle.downloaded);
  if (!info) return bundledCycle;
  const cycle =
    opened.get(info) ??
    openCycle(
      info,
      downloadedParts(info, () => dispatch(cycleLost(info))),
    );
  opened.set(info, cycle);
  return cycle;
}
