import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AccountNote } from '../services/account-notes.ts';
import type { DeviceMemory } from '../services/device.ts';

export type SignedIn = Pick<DeviceMemory, 'user' | 'note' | 'token'>;

const initialState: DeviceMemory = {
  disclaimerAcceptedAt: null,
  user: null,
  note: null,
  token: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    deviceRecalled: (_state, { payload }: PayloadAction<DeviceMemory>) => payload,
    disclaimerAccepted(state, { payload }: PayloadAction<string>) {
      state.disclaimerAcceptedAt = payload;
    },
    /** Another account, or none. */
    sessionChanged(state, { payload }: PayloadAction<SignedIn>) {
      state.user = payload.user;
      state.note = payload.note;
      state.token = payload.token;
    },
    /** The same account. */
    sessionRenewed(state, { payload }: PayloadAction<SignedIn>) {
      state.note = payload.note;
      state.token = payload.token;
    },
    noteChanged(state, { payload }: PayloadAction<Partial<AccountNote>>) {
      if (state.note) Object.assign(state.note, payload);
    },
    tokenRejected(state, { payload }: PayloadAction<string | null>) {
      if (state.token === payload) state.token = null;
    },
  },
});

export const {
  deviceRecalled,
  disclaimerAccepted,
  sessionChanged,
  sessionRenewed,
  noteChanged,
  tokenRejected,
} = sessionSlice.actions;
