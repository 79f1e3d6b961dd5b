import type { Airframe } from '@turboprop/domain';
import { DUST, cgLimitsAt, weightRangeOf } from '../envelope.ts';
import { burnStates, fuelMomentLbIn, type FuelState } from '../fuel.ts';
import { POINT_NAMES, fuelAtPoints, maxFuelLb, maxWeights } from '../limits.ts';
import type { Fuel } from '../loading.ts';

/** With `cutLb` less fuel, the whole flight is within limits if the zero-fuel moment is in this range. */
export interface FuelCut {
  cutLb: number;
  lowLbIn: number;
  highLbIn: number;
}

/** The cuts worth making, smallest first. None leaves less than `leastFuelLb` at the ramp. */
export function fuelCuts(
  airframe: Airframe,
  zeroFuelLb: number,
  fuel: Fuel,
  { stepLb, leastFuelLb }: { stepLb: number; leastFuelLb: number },
): FuelCut[] {
  const { envelope, fuelMoments } = airframe;
  const { lowestLb, highestLb } = weightRangeOf(envelope);
  if (zeroFuelLb < lowestLb) return [];
  const maxAt = maxWeights(airframe);
  const fuelAt = fuelAtPoints(fuel);
  const leastCutLb = Math.max(
    fuel.fuelLb - maxFuelLb(airframe),
    ...POINT_NAMES.map((point) => zeroFuelLb + fuelAt[point] - maxAt[point]),
  );
  const mostCutLb = Math.max(0, fuel.fuelLb - leastFuelLb);

  const rangeAt = ({ fuelLb, momentLbIn }: FuelState) => {
    const weightLb = zeroFuelLb + fuelLb;
    const { forwardIn, aftIn } = cgLimitsAt(envelope, Math.min(weightLb, highestLb));
    return { fuelLb, low: forwardIn * weightLb - momentLbIn, high: aftIn * weightLb - momentLbIn };
  };
  const rangeWith = (fuelLb: number) =>
    rangeAt({ fuelLb, momentLbIn: fuelMomentLbIn(fuelMoments, fuelLb)! });
  const dry = rangeWith(0);
  const burn = burnStates(airframe, zeroFuelLb, fuel.fuelLb, 0).map(rangeAt);

  const cuts: FuelCut[] = [];
  const firstStep = Math.max(0, Math.ceil(leastCutLb / stepLb - DUST / stepLb));
  for (let step = firstStep; step * stepLb <= mostCutLb; step++) {
    const cutLb = step * stepLb;
    const ramp = rangeWith(fuelAt.ramp - cutLb);
    const landing = rangeWith(fuelAt.landing - cutLb);
    let lowLbIn = Math.max(dry.low, ramp.low, landing.low);
    let highLbIn = Math.min(dry.high, ramp.high, landing.high);
    for (const { fuelLb, low, high } of burn) {
      if (fuelLb >= ramp.fuelLb || fuelLb <= landing.fuelLb) continue;
      if (low > lowLbIn) lowLbIn = low;
      if (high < highLbIn) highLbIn = high;
    }
    const last = cuts[cuts.length - 1];
    const addsNothing = last && lowLbIn >= last.lowLbIn && highLbIn <= last.highLbIn;
    if (lowLbIn <= highLbIn && !addsNothing) cuts.push({ cutLb, lowLbIn, highLbIn });
  }
  return cuts;
}

/** Finds the smallest cut that suits a zero-fuel moment. */
export function cutFinder(cuts: FuelCut[]): (momentLbIn: number) => number | undefined {
  const lowest = Math.min(...cuts.map(({ lowLbIn }) => lowLbIn));
  const highest = Math.max(...cuts.map(({ highLbIn }) => highLbIn));
  return (moment) =>
    moment < lowest || moment > highest
      ? undefined
      : cuts.find(({ lowLbIn, highLbIn }) => moment >= lowLbIn && moment <= highLbIn)?.cutLb;
}
