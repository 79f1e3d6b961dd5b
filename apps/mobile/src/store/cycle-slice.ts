import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '@turboprop/domain';
import type { StoredCycles } from '../services/cycle-storage.ts';

export type CycleUpdate =
  | { stage: 'idle' | 'checking' | 'upToDate' | 'updated' }
  | { stage: 'downloading'; share: number }
  | { stage: 'failed'; error: Failure };

interface CycleState extends StoredCycles {
  /** It is kept here so that an update carries on when the pilot leaves Settings. */
  update: CycleUpdate;
}

const initialState: CycleState = {
  downloaded: null,
  held: null,
  lost: false,
  update: { stage: 'idle' },
};

export const cycleSlice = createSlice({
  name: 'cycle',
  initialState,
  reducers: {
    cyclesRecalled(state, { payload: { downloaded, ...rest } }: PayloadAction<StoredCycles>) {
      // The same cycle stays the same object, whose parts have been parsed.
      if (downloaded?.info.version !== state.downloaded?.info.version)
        state.downloaded = downloaded;
      Object.assign(state, rest);
    },
    cycleLost(state, { payload: version }: PayloadAction<string>) {
      if (state.downloaded?.info.version === version)
        return { ...initialState, held: state.held, lost: true };
    },
    updateAdvanced(state, { payload }: PayloadAction<CycleUpdate>) {
      state.update = payload;
    },
  },
});

export const { cyclesRecalled, cycleLost, updateAdvanced } = cycleSlice.actions;
