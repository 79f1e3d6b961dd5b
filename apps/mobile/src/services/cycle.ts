import { bundledCycle } from '@turboprop/bundled-data';
import { fail, ok, type Result } from '@turboprop/domain';
import { openCycle, type Cycle, type CycleInfo } from '@turboprop/navdata';
import { cycleLost, updateAdvanced, updateEnded } from '../store/cycle-slice.ts';
import { useAppDispatch, useAppSelector, type AppStore } from '../store/store.ts';
import type { Api } from './api-client.ts';
import { downloadNewerCycle } from './cycle-download.ts';
import { downloadedParts, storeCycle } from './cycle-storage.ts';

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

/** Replaces the cycle in use with the server's, if that is newer and arrives whole. */
export const updateCycle =
  (api: Api, current: CycleInfo) =>
  async (dispatch: AppStore['dispatch']): Promise<void> => {
    async function update(): Promise<Result<CycleInfo | null>> {
      const file = await downloadNewerCycle(api, current, (share) =>
        dispatch(updateAdvanced({ stage: 'downloading', share })),
      );
      if (!file.success) return file;
      return file.data ? storeCycle(file.data) : ok(null);
    }
    dispatch(updateAdvanced({ stage: 'checking' }));
    const result = await update().catch((error: Error) =>
      fail({ kind: 'storage', message: `The update failed: ${error.message}` }),
    );
    dispatch(updateEnded(result));
  };
