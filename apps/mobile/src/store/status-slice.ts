import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure, Result } from '@turboprop/domain';
import type { SyncProgress } from '@turboprop/sync';
import type { Entitlement } from '../services/entitlement.ts';
import { sessionChanged } from './session-slice.ts';

interface Status {
  online: boolean;
  /** Undefined until it has been read. */
  entitlement?: Result<Entitlement>;
  sync: { running: boolean; progress?: SyncProgress; error?: Failure; succeededAt?: string };
}

const initialState: Status = { online: true, sync: { running: false } };

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    entitlementRead(state, { payload }: PayloadAction<Result<Entitlement>>) {
      state.entitlement = payload;
    },
    syncChanged(state, { payload }: PayloadAction<Status['sync']>) {
      state.sync = { succeededAt: state.sync.succeededAt, ...payload };
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionChanged, ({ online }) => ({ ...initialState, online })),
});

export const { connectionChanged, entitlementRead, syncChanged } = statusSlice.actions;
