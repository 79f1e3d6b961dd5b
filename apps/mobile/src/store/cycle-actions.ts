import type { CycleInfo } from '@turboprop/cycle';
import { fail, ok, type Result } from '@turboprop/domain';
import type { Api } from '../services/api-client.ts';
import { downloadNewerCycle } from '../services/cycle-download.ts';
import { storeCycle } from '../services/cycle-storage.ts';
import { updateAdvanced, updateEnded } from './cycle-slice.ts';
import type { AppStore } from './store.ts';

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
