import { bundledCycle } from '@turboprop/bundled-data';
import { cycleManifestSchema, isInForce, isNewerCycle } from '@turboprop/cycle';
import { ok, type Result } from '@turboprop/domain';
import type { Api } from '../services/api-client.ts';
import { trueNow } from '../services/clock.ts';
import { downloadCycle } from '../services/cycle-download.ts';
import { keepCycles, recallCycles, storeCycle } from '../services/cycle-storage.ts';
import { cyclesRecalled, updateAdvanced, type CycleUpdate } from './cycle-slice.ts';
import type { AppStore } from './store.ts';

type Dispatch = AppStore['dispatch'];
type Ending = Result<'idle' | 'upToDate' | 'updated'>;

let underWay: AbortController | undefined;

/** Uses the newest stored cycle that is whole and in force. */
export const chooseCycle = () => async (dispatch: Dispatch) =>
  ok(dispatch(cyclesRecalled(await recallCycles())));

/** Makes a change to the stored cycles, and shows how it ended. */
async function change(dispatch: Dispatch, task: () => Promise<Ending>): Promise<void> {
  let update: CycleUpdate;
  try {
    const ending = await task();
    await dispatch(chooseCycle());
    update = ending.success ? { stage: ending.data } : { stage: 'failed', error: ending.error };
  } catch (error) {
    const message = `The update failed: ${(error as Error).message}`;
    update = { stage: 'failed', error: { kind: 'storage', message } };
  }
  dispatch(updateAdvanced(update));
}

/** Stores the server's cycle, if that is newer and arrives whole. One dated ahead waits for its day. */
export const updateCycle = (api: Api) => (dispatch: Dispatch) =>
  change(dispatch, async () => {
    underWay?.abort();
    const { signal } = (underWay = new AbortController());
    dispatch(updateAdvanced({ stage: 'checking' }));
    const manifest = await api.call(cycleManifestSchema, 'GET', '/db/cycle', undefined, { signal });
    if (signal.aborted) return ok('idle');
    if (!manifest.success) return manifest;

    const { downloaded, held } = await recallCycles();
    if (held?.info.version === manifest.data.version) return ok('upToDate');
    if (!isNewerCycle(manifest.data, downloaded?.info ?? bundledCycle.info)) {
      // The server has withdrawn the one that was waiting.
      if (held) await keepCycles([downloaded]);
      return ok('upToDate');
    }
    const file = await downloadCycle(api, manifest.data, signal, (share) => {
      if (!signal.aborted) dispatch(updateAdvanced({ stage: 'downloading', share }));
    });
    if (signal.aborted) return ok('idle');
    if (!file.success) return file;
    const stored = await storeCycle(file.data);
    return stored.success ? ok(isInForce(file.data.info, trueNow()) ? 'updated' : 'idle') : stored;
  });

export const cancelCycleUpdate = (): void => underWay?.abort();

/** Removes the downloaded cycle that is in use or lost, or the one that is held. */
export const leaveCycle = (which: 'downloaded' | 'held') => (dispatch: Dispatch) =>
  change(dispatch, async () => {
    const { downloaded, held } = await recallCycles();
    await keepCycles([which === 'held' ? downloaded : held]);
    return ok('idle');
  });
