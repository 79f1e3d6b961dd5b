import { clamp, formatNumber } from '@turboprop/aero';
import { levelName } from '../airspace.ts';
import { isExclusion } from '../exclusion.ts';
import { fly } from '../flight.ts';
import type { FuelBudget } from '../fuel-budget.ts';
import type { Trip, Wording } from '../trip.ts';

/** The search goes no further from the forecast than this. */
const WIDEST_KT = 150;
const CLOSE_ENOUGH_KT = 0.05;

/** The wind at which one level scores the same as another. */
export interface BreakEven {
  altitudeFt: number;
  againstFt: number;
  /** Whether it scores better in the winds as they are. */
  pays: boolean;
  /** Its mean headwind in those winds. */
  expectedHeadwindKt: number;
  /** It pays under this mean headwind, and not over it. Null where no wind within 150 kt would turn the answer. */
  headwindKt: number | null;
}

/**
 * Flies both levels again and again with more or less headwind at `altitudeFt`. The change fades to
 * nothing at `againstFt`, as it would between two typed winds. Both must be levels that can be flown.
 */
export function findBreakEven(
  trip: Trip,
  budget: FuelBudget,
  altitudeFt: number,
  againstFt: number,
): BreakEven | undefined {
  function compareAt(extraKt: number) {
    const headwindAt = (ft: number) =>
      extraKt * clamp((ft - againstFt) / (altitudeFt - againstFt), 0, 1);
    const blown = { ...trip, forecastError: { headwindAt } };
    const [flight, other] = [altitudeFt, againstFt].map((ft) =>
      fly(blown, budget, { altitudeFt: ft, steps: [] }),
    );
    if (isExclusion(flight!) || isExclusion(other!)) return undefined;
    return { pays: flight!.score < other!.score, headwindKt: flight!.headwindKt };
  }
  const expected = altitudeFt === againstFt ? undefined : compareAt(0);
  if (!expected) return undefined;

  let near = 0;
  let far = expected.pays ? WIDEST_KT : -WIDEST_KT;
  let turned: typeof expected | undefined;
  while (Math.abs(far - near) > CLOSE_ENOUGH_KT) {
    const middle = (near + far) / 2;
    const outcome = compareAt(middle);
    if (outcome?.pays === expected.pays) near = middle;
    else [far, turned] = [middle, outcome];
  }
  return {
    altitudeFt,
    againstFt,
    pays: expected.pays,
    expectedHeadwindKt: expected.headwindKt,
    headwindKt: turned?.headwindKt ?? null,
  };
}

/** "FL290 pays unless its headwind is over 62 kt." Rounded so as never to promise too much. */
export function describeBreakEven(
  { altitudeFt, pays, headwindKt }: BreakEven,
  { survey }: Wording,
): string {
  const level = levelName(survey, altitudeFt);
  if (headwindKt === null) return `${level} ${pays ? 'pays' : 'does not pay'} in any likely wind.`;
  const head = headwindKt >= 1;
  const knots = `${formatNumber(Math.abs(Math.floor(headwindKt)))} kt`;
  if (pays)
    return `${level} pays unless its ${head ? 'headwind is over' : 'tailwind is under'} ${knots}.`;
  return `${level} pays only if its ${head ? 'headwind is under' : 'tailwind is over'} ${knots}.`;
}
