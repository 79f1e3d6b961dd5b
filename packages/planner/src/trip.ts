import type { CruiseOptions, FuelPolicy, UnitPrefs } from '@turboprop/domain';
import type { Performance } from '@turboprop/tables';
import type { AirField } from './air-field.ts';
import type { Survey } from './survey.ts';
import { LEVEL_STEP_FT, TOP_LEVEL_FT } from './wind-column.ts';

/** How one aircraft compares with its tables: 1.04 is 4 % more. */
export interface Factors {
  speed: number;
  flow: number;
}

/** The leg from the destination to the alternate. */
export interface Diversion {
  icao: string;
  altitudeFt: number;
  /** Direct, and as flown: a near alternate takes the miles that its climb and descent need. */
  distanceNm: number;
  flownNm: number;
  /** True, on leaving the destination. */
  courseDeg: number;
  timeMin: number;
  fuelLb: number;
  winds: Pick<AirField, 'source' | 'coverage'>;
}

/** Everything that a ranking depends on. The survey and the air are the slow parts: reuse them. */
export interface Trip {
  survey: Survey;
  air: AirField;
  performance: Performance;
  zeroFuelWeightLb: number;
  /** On board at the ramp, or now when in flight. */
  fuelLb: number;
  taxiFuelLb: number;
  /** Set while the fuel is still to be loaded, and `fuelLb` is only what one level needs. */
  loadableLb?: number;
  cruise: Omit<CruiseOptions, 'winds'>;
  /** Absent, it is the default. */
  fuelPolicy?: FuelPolicy;
  /** Its fuel is one figure for all levels. */
  alternate?: Diversion;
  rvsmApproved: boolean;
  /** Learned factors, where they apply. */
  factors?: Factors;
  /** Added to the forecast along the whole route, to see what an error in it would do. */
  forecastError?: { headwindAt?: (altitudeFt: number) => number; isaDevC?: number };
  /** For the figures in messages. */
  units: UnitPrefs;
}

/** What a message needs to write a trip's figures and levels. */
export type Wording = Pick<Trip, 'survey' | 'units'>;

/** The weight at which the reserve, and a descent table that asks for one, are read. */
export const ARRIVAL_FUEL_LB = 1000;

export const takeoffWeightLb = (trip: Trip): number =>
  trip.zeroFuelWeightLb + trip.fuelLb - trip.taxiFuelLb;

export const highestElevationFt = ({ survey, cruise }: Trip): number =>
  Math.max(survey.highestFt, cruise.terrainFt ?? -Infinity);

/** The first whole level that is 1,000 ft above this ground. */
export const levelAbove = (groundFt: number): number =>
  Math.max(1, Math.ceil(groundFt / LEVEL_STEP_FT) + 1) * LEVEL_STEP_FT;

export const lowestLevelFt = (trip: Trip): number => levelAbove(highestElevationFt(trip));

export const highestLevelFt = (trip: Trip): number =>
  Math.min(TOP_LEVEL_FT, trip.performance.airframe.ceilingFt);
