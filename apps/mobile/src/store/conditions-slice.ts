import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Situation } from '@turboprop/calculators';
import type { Variant } from '@turboprop/domain';
import { sessionChanged } from './session-slice.ts';

/** What passes between calculators. It is never stored, so yesterday's weather cannot come back. */
interface Conditions {
  today: Situation;
  /** The aircraft that the carried weights are for. */
  configId?: string;
  /** For a pilot with no aircraft set up. */
  variant: Variant;
}

const initialState: Conditions = { today: { carried: {} }, variant: 'A' };

export const conditionsSlice = createSlice({
  name: 'conditions',
  initialState,
  reducers: {
    todayChanged: (state, { payload }: PayloadAction<Situation>) => ({ ...state, today: payload }),
    aircraftSeen: (state, { payload }: PayloadAction<string>) => ({ ...state, configId: payload }),
    variantChosen: (state, { payload }: PayloadAction<Variant>) => ({ ...state, variant: payload }),
  },
  extraReducers: (builder) => builder.addCase(sessionChanged, () => initialState),
});

export const { aircraftSeen, todayChanged, variantChosen } = conditionsSlice.actions;
