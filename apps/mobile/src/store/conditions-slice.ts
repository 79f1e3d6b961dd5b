import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { carryRunway, type Airfield, type Carried } from '@turboprop/calculators';
import type { Variant } from '@turboprop/domain';
import { sessionChanged } from './session-slice.ts';

/** What passes between calculators. It is never stored, so yesterday's weather cannot come back. */
interface Conditions {
  carried: Carried;
  airfield?: Airfield;
  /** The aircraft that the carried weights are for. */
  configId?: string;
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
    airfieldChosen: (state, { payload }: PayloadAction<Airfield>) => ({
      ...state,
      airfield: payload,
    }),
    /** Its runway goes with it, or those figures would pass for another airport's. */
    airfieldForgotten: ({ airfield, carried, ...rest }) => ({
      ...rest,
      carried: { ...carried, ...(airfield && carryRunway(undefined, carried['field.surface'])) },
    }),
    aircraftSeen: (state, { payload }: PayloadAction<string>) => ({ ...state, configId: payload }),
    variantChosen: (state, { payload }: PayloadAction<Variant>) => ({ ...state, variant: payload }),
  },
  extraReducers: (builder) => builder.addCase(sessionChanged, () => initialState),
});

export const { aircraftSeen, airfieldChosen, airfieldForgotten, conditionsCarried, variantChosen } =
  conditionsSlice.actions;
