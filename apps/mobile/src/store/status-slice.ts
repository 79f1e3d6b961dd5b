import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure, Result } from '@turboprop/domain';
import type { SyncProgress } from '@turboprop/sync';
import type { EarlierAccount } from '../services/earlier-accounts.ts';
import type { Entitlement } from '../services/entitlement.ts';
import { sessionChanged } from './session-slice.ts';

interface Status {
  online: boolean;
  /** Undefined until it has been read. */
  entitlement?: Result<Entitlement>;
  sync: {
    running: boolean;
    progress?: SyncProgress;
    /** Why the last one failed. It stays while the next one runs. */
    error?: Failure;
    succeededAt?: string;
    /** How many records this device has sent back to a server that had lost them. */
    healed?: number;
  };
  /** Accounts of the same address whose records are still on this device. */
  earlier: EarlierAccount[];
}

const initialState: Status = { online: true, sync: { running: false }, earlier: [] };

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
      state.sync = { ...state.sync, progress: undefined, ...payload };
    },
    earlierAccountsFound(state, { payload }: PayloadAction<EarlierAccount[]>) {
      state.earlier = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionChanged, ({ online }) => ({ ...initialState, online })),
});

export const { connectionChanged, earlierAccountsFound, entitlementRead, syncChanged } =
  statusSlice.actions;
