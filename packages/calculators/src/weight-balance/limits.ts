import { clamp } from '@turboprop/aero';
import type { Airframe, FlagCode } from '@turboprop/domain';
import { DUST, passedCgLimit, weightRangeOf } from './envelope.ts';
import { burnStates, fuelMomentLbIn } from './fuel.ts';
import { totalLb, totalMomentLbIn, zoneLb, type Fuel, type Loading } from './loading.ts';

export const POINT_NAMES = ['zeroFuel', 'ramp', 'takeoff', 'landing'] as const;
export type PointName = (typeof POINT_NAMES)[number];

export const POINT_LABELS: Record<PointName, string> = {
  zeroFuel: 'Zero fuel',
  ramp: 'Ramp',
  takeoff: 'Takeoff',
  landing: 'Landing',
};

/** One limit that a load is beyond. `limit` and `by` are inches for a CG limit, else pounds. */
export interface Exceedance {
  code: FlagCode;
  /** The limit's name, as in "Aft CG limit". */
  name: string;
  measure: 'weight' | 'arm';
  limit: number;
  by: number;
  /** Left out for a limit on the tanks, a compartment or an item, and between the points. */
  point?: PointName;
  /** The fuel left, where the burn path leaves the envelope. */
  fuelLeftLb?: number;
}

export const weightLimitName = (point: PointName): string =>
  `Maximum ${point === 'zeroFuel' ? 'zero-fuel' : point} weight`;

export function fuelAtPoints({ fuelLb, taxiFuelLb, tripFuelLb }: Fuel): Record<PointName, number> {
  const takeoff = Math.max(0, fuelLb - taxiFuelLb);
  return { zeroFuel: 0, ramp: fuelLb, takeoff, landing: Math.max(0, takeoff - tripFuelLb) };
}

/** Only the ramp point may stand above the envelope. */
export function maxWeights({ limits, envelope }: Airframe): Record<PointName, number> {
  const { highestLb } = weightRangeOf(envelope);
  return {
    zeroFuel: Math.min(limits.zeroFuelLb, highestLb),
    ramp: limits.rampLb,
    takeoff: Math.min(limits.takeoffLb, highestLb),
    landing: Math.min(limits.landingLb, highestLb),
  };
}

/** The most fuel that the tanks hold and the moment table covers. */
export const maxFuelLb = ({ limits, fuelMoments }: Airframe): number =>
  Math.min(limits.usableFuelLb, fuelMoments[fuelMoments.length - 1]!.fuelLb);

/** The limit that `maxFuelLb` comes from. */
export const fuelLimitName = (airframe: Airframe): string =>
  maxFuelLb(airframe) < airframe.limits.usableFuelLb
    ? 'End of the fuel moment table'
    : 'Tank capacity';

/** Every limit that a load is beyond, at each point and on the way between them. */
export function exceedancesOf(airframe: Airframe, loading: Loading): Exceedance[] {
  const { envelope, fuelMoments, compartments } = airframe;
  const { items } = loading;
  const { lowestLb, highestLb } = weightRangeOf(envelope);
  const zeroFuelLb = totalLb(items);
  const zeroFuelMoment = totalMomentLbIn(items);
  const fuelAt = fuelAtPoints(loading);
  const maxAt = maxWeights(airframe);
  const found: Exceedance[] = [];

  const checkWeight = (
    code: FlagCode,
    name: string,
    lb: number,
    limit: number,
    point?: PointName,
  ) => {
    if (lb > limit + DUST)
      found.push({ code, name, measure: 'weight', limit, by: lb - limit, point });
  };
  const checkCg = (fuelLb: number, fuelMoment: number, where: Partial<Exceedance>) => {
    const weightLb = zeroFuelLb + fuelLb;
    const cgIn = (zeroFuelMoment + fuelMoment) / weightLb;
    // Above or below the envelope, the limits of its nearest edge hold.
    const limit = passedCgLimit(envelope, clamp(weightLb, lowestLb, highestLb), cgIn);
    if (limit === undefined) return;
    const [code, name] =
      cgIn > limit
        ? (['aftCg', 'Aft CG limit'] as const)
        : (['forwardCg', 'Forward CG limit'] as const);
    found.push({ code, name, measure: 'arm', limit, by: Math.abs(cgIn - limit), ...where });
  };

  for (const point of POINT_NAMES) {
    const fuelMoment = fuelMomentLbIn(fuelMoments, fuelAt[point]);
    if (fuelMoment !== undefined) checkCg(fuelAt[point], fuelMoment, { point });
  }
  for (const { fuelLb, momentLbIn } of burnStates(
    airframe,
    zeroFuelLb,
    fuelAt.ramp,
    fuelAt.landing,
  )) {
    if (fuelLb === fuelAt.ramp || fuelLb === fuelAt.landing) continue;
    checkCg(fuelLb, momentLbIn, { fuelLeftLb: fuelLb });
  }
  for (const point of POINT_NAMES) {
    const weightLb = zeroFuelLb + fuelAt[point];
    checkWeight(`${point}Weight`, weightLimitName(point), weightLb, maxAt[point], point);
    if (weightLb >= lowestLb - DUST) continue;
    const name = 'Lowest weight of the envelope';
    const by = lowestLb - weightLb;
    found.push({ code: 'lowestWeight', name, measure: 'weight', limit: lowestLb, by, point });
  }

  checkWeight('tankCapacity', fuelLimitName(airframe), loading.fuelLb, maxFuelLb(airframe));
  for (const { zone, label, maxLb } of compartments) {
    checkWeight(`compartment:${zone}`, `${label} limit`, zoneLb(items, zone), maxLb);
  }
  for (const { id, label, weightLb, maxLb = Infinity } of items) {
    checkWeight(`item:${id}`, `${label} limit`, weightLb, maxLb);
  }
  return found;
}
