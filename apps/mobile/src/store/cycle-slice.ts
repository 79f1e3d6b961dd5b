import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CycleInfo } from '@turboprop/cycle';
import type { Failure, Result } from '@turboprop/domain';

type CycleUpdate =
  | { stage: 'idle' | 'checking' | 'upToDate' | 'updated' }
  | { stage: 'downloading'; share: number }
  | { stage: 'failed'; error: Failure };

interface CycleState {
  /** `null` while the bundled cycle is in use. */
  downloaded: CycleInfo | null;
  /** A downloaded cycle could not be read, and the bundled one stands in for it. */
  lost: boolean;
  /** It is kept here so that an update carries on when the pilot leaves Settings. */
  update: CycleUpdate;
}

const initialState: CycleState = { downloaded: null, lost: false, update: { stage: 'idle' } };

export const cycleSlice = createSlice({
  name: 'cycle',
  initialState,
  reducers: {
    cycleRecalled(state, { payload }: PayloadAction<CycleInfo | null>) {
      state.downloaded = payload;
    },
    cycleLost(state, { payload }: PayloadAction<CycleInfo>) {
      if (state.downloaded?.version === payload.version) return { ...initialState, lost: true };
    },
    updateAdvanced(state, { payload }: PayloadAction<CycleUpdate>) {
      state.update = payload;
    },
    updateEnded(state, { payload }: PayloadAction<Result<CycleInfo | null>>): CycleState {
      if (!payload.success) return { ...state, update: { stage: 'failed', error: payload.error } };
      if (!payload.data) return { ...state, update: { stage: 'upToDate' } };
      return { downloaded: payload.data, lost: false, update: { stage: 'updated' } };
    },
  },
});

export const { cycleRecalled, cycleLost, updateAdvanced, updateEnded } = cycleSlice.actions;
