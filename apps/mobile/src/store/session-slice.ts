import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeviceMemory } from '../services/device.ts';

export type SignedIn = Pick<DeviceMemory, 'user' | 'token'>;

const initialState: DeviceMemory = { disclaimerAcceptedAt: null, user: null, token: null };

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
      state.token = payload.token;
    },
    tokenChanged(state, { payload }: PayloadAction<string | null>) {
      state.token = payload;
    },
    tokenRejected(state, { payload }: PayloadAction<string | null>) {
      if (state.token === payload) state.token = null;
    },
  },
});

export const { deviceRecalled, disclaimerAccepted, sessionChanged, tokenChanged, tokenRejected } =
  sessionSlice.actions;
