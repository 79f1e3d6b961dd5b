import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Session } from '@turboprop/domain';
import type { DeviceMemory } from '../services/device.ts';

const initialState: DeviceMemory = { disclaimerAcceptedAt: null, user: null, token: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    deviceRecalled: (_state, { payload }: PayloadAction<DeviceMemory>) => payload,
    disclaimerAccepted(state, { payload }: PayloadAction<string>) {
      state.disclaimerAcceptedAt = payload;
    },
    sessionChanged(state, { payload }: PayloadAction<Session | null>) {
      state.user = payload?.user ?? null;
      state.token = payload?.token ?? null;
    },
    tokenRejected(state, { payload }: PayloadAction<string | null>) {
      if (state.token === payload) state.token = null;
    },
  },
});

export const { deviceRecalled, disclaimerAccepted, sessionChanged, tokenRejected } =
  sessionSlice.actions;
