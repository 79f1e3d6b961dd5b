import { formatQuantity } from '@turboprop/aero';
import {
  STORED_UNITS,
  invalid,
  ok,
  type AircraftConfig,
  type Airframe,
  type Flag,
  type Load,
  type Result,
  type UnitPrefs,
} from '@turboprop/domain';
import { DUST } from './envelope.ts';
import { cappedLimitFlags, cgDigits, flagsOf } from './flags.ts';
import { burnStates, fuelMomentLbIn } from './fuel.ts';
import { POINT_NAMES, exceedancesOf, fuelAtPoints, maxWeights, type PointName } from './limits.ts';
import { loadingOf, totalLb, totalMomentLbIn, type LoadItem, type Loading } from './loading.ts';

export interface LoadingPoint {
  name: PointName;
  weightLb: number;
  maxLb: number;
  fuelLb: number;
  /** These three are null when the fuel is beyond its moment table. */
  momentLbIn: number | null;
  cgIn: number | null;
  macPct: number | null;
  /** The decimals to show `cgIn` with, so that rounding cannot hide an exceeded limit. */
  cgDigits: number;
  withinLimits: boolean;
}

/** Plain data, so that a report can freeze it. */
export interface Balance {
  /** Everything on board that weighs something, without the fuel. */
  items: LoadItem[];
  points: Record<PointName, LoadingPoint>;
  /** From the ramp to the landing. */
  burnPath: { weightLb: number; cgIn: number }[];
  flags: Flag[];
  /** The points whose own CG is beyond a limit. */
  cgOutAt: PointName[];
  withinLimits: boolean;
}

export function balanceLoading(
  airframe: Airframe,
  loading: Loading,
  units: UnitPrefs = STORED_UNITS,
): Result<Balance> {
  const { items, fuelLb, taxiFuelLb, tripFuelLb } = loading;
  const shortLb = taxiFuelLb + tripFuelLb - fuelLb;
  if (shortLb > DUST) {
    const short = formatQuantity(shortLb, 'weight', units, { round: 'up' });
    const field = taxiFuelLb > fuelLb ? 'taxiFuelLb' : 'tripFuelLb';
    return invalid(`Taxi and trip fuel are ${short} more than the fuel on board`, field);
  }

  const zeroFuelLb = totalLb(items);
  const zeroFuelMoment = totalMomentLbIn(items);
  const fuelAt = fuelAtPoints(loading);
  const maxAt = maxWeights(airframe);
  const exceedances = exceedancesOf(airframe, loading);

  const pointAt = (name: PointName): LoadingPoint => {
    const weightLb = zeroFuelLb + fuelAt[name];
    const fuelMoment = fuelMomentLbIn(airframe.fuelMoments, fuelAt[name]);
    const momentLbIn = fuelMoment === undefined ? null : zeroFuelMoment + fuelMoment;
    const cgIn = momentLbIn === null ? null : momentLbIn / weightLb;
    const { leadingEdgeIn, lengthIn } = airframe.mac;
    const beyond = exceedances.filter(({ point }) => point === name);
    return {
      name,
      weightLb,
      maxLb: maxAt[name],
      fuelLb: fuelAt[name],
      momentLbIn,
      cgIn,
      macPct: cgIn === null ? null : (100 * (cgIn - leadingEdgeIn)) / lengthIn,
      cgDigits: cgDigits(beyond.find(({ measure }) => measure === 'arm')?.by ?? 1),
      withinLimits: cgIn !== null && beyond.length === 0,
    };
  };

  return ok({
    items,
    points: Object.fromEntries(
      POINT_NAMES.map((name) => [name, pointAt(name)]),
    ) as Balance['points'],
    burnPath: burnStates(airframe, zeroFuelLb, fuelAt.ramp, fuelAt.landing).map((state) => {
      const weightLb = zeroFuelLb + state.fuelLb;
      return { weightLb, cgIn: (zeroFuelMoment + state.momentLbIn) / weightLb };
    }),
    flags: [...flagsOf(exceedances, items, units), ...cappedLimitFlags(airframe, units)],
    cgOutAt: exceedances.flatMap(({ measure, point }) => (measure === 'arm' && point) || []),
    withinLimits: exceedances.length === 0,
  });
}

/** The four loading points of an aircraft with a load, and every limit that it exceeds. */
export const weightAndBalance = (
  airframe: Airframe,
  aircraft: AircraftConfig,
  load: Load,
  units?: UnitPrefs,
): Result<Balance> => balanceLoading(airframe, loadingOf(airframe, aircraft, load), units);
