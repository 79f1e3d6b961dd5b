import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Airfield, Carried } from '@turboprop/calculators';
import type { Variant } from '@turboprop/domain';
import { sessionChanged } from './session-slice.ts';

/** What passes between calculators. It is never stored, so yesterday's weather cannot come back. */
interface Conditions {
  carried: Carried;
  airfield?: Airfield;
  /** For a pilot with no aircraft set up. */
  variant: Variant;
}

const initialState: Conditions = { carried: {}, variant: 'A' };

export const conditionsSlice = createSlice({
  name: 'conditions',
  initialState,
  reducers: {
    conditionsCarried: (state, { payload }: PayloadAction<Carried>) => ({
      ...state,
      carried: { ...state.carried, ...payload },
    }),
    airfieldChosen: (state, { payload }: PayloadAction<Airfield | undefined>) => ({
      ...state,
      airfield: payload,
    }),
    variantChosen: (state, { payload }: PayloadAction<Variant>) => ({ ...state, variant: payload }),
  },
  extraReducers: (builder) => builder.addCase(sessionChanged, () => initialState),
});

export const { airfieldChosen, conditionsCarried, variantChosen } = conditionsSlice.actions;
