import { isaDeviationC, RAD_PER_DEG } from '@turboprop/aero';
import type { WindLevel } from '@turboprop/domain';

export const LEVEL_STEP_FT = 1000;
/** No level is ever planned above this. */
export const TOP_LEVEL_FT = 35_000;

/**
 * The air above one place: three figures at each of a list of rungs, lowest first. It runs straight
 * from rung to rung, and holds below the lowest and above the highest.
 */
export type AirColumn = number[];
/** The wind's parts are the way that the air moves, in knots. */
export const EAST = 0;
export const NORTH = 1;
export const DEVIATION = 2;
export const PARTS = 3;

const MOST_RUNGS = TOP_LEVEL_FT / LEVEL_STEP_FT + 1;

/** The altitudes at which any of these forecasts bends or, if those are many, every 1,000 ft. At least two. */
export function rungsOf(forecasts: readonly (readonly WindLevel[])[]): number[] {
  const rungs = [TOP_LEVEL_FT];
  for (const levels of forecasts) {
    for (let index = 0; index < levels.length; index++) {
      const { altitudeFt } = levels[index]!;
      if (altitudeFt < TOP_LEVEL_FT && !rungs.includes(altitudeFt)) rungs.push(altitudeFt);
    }
    if (rungs.length > MOST_RUNGS)
      return Array.from({ length: MOST_RUNGS }, (_, level) => level * LEVEL_STEP_FT);
  }
  return rungs.length > 1 ? rungs.sort((a, b) => a - b) : [0, TOP_LEVEL_FT];
}

/** An altitude as a count of rungs: 2.5 is halfway from the third to the fourth. It stops short of the last. */
export function rungAt(rungsFt: readonly number[], altitudeFt: number): number {
  const last = rungsFt.length - 1;
  if (altitudeFt <= rungsFt[0]!) return 0;
  if (altitudeFt >= rungsFt[last]!) return last - 1e-12;
  let below = 0;
  while (rungsFt[below + 1]! <= altitudeFt) below++;
  return below + (altitudeFt - rungsFt[below]!) / (rungsFt[below + 1]! - rungsFt[below]!);
}

export function partAt(column: AirColumn, part: number, rung: number): number {
  const below = rung | 0;
  const low = column[below * PARTS + part]!;
  return low + (column[(below + 1) * PARTS + part]! - low) * (rung - below);
}

/** One forecast, on the rungs of its route. */
export interface Sounding {
  column: AirColumn;
  /** Without any, its deviations are zero. */
  hasTemperatures: boolean;
  /** The highest level given. Its wind is held above it. */
  topFt: number;
}

export function toSounding(given: readonly WindLevel[], rungsFt: readonly number[]): Sounding {
  let levels = given;
  for (let index = 1; index < given.length && levels === given; index++) {
    if (given[index]!.altitudeFt < given[index - 1]!.altitudeFt) {
      levels = [...given].sort((a, b) => a.altitudeFt - b.altitudeFt);
    }
  }
  const measured = levels.filter(hasTemperature);
  const column = calmColumn(rungsFt);
  spread(levels, rungsFt, column, EAST, eastOf);
  spread(levels, rungsFt, column, NORTH, northOf);
  spread(measured, rungsFt, column, DEVIATION, deviationOf);
  return {
    column,
    hasTemperatures: measured.length > 0,
    topFt: levels[levels.length - 1]!.altitudeFt,
  };
}

/** Zero wind and ISA. Negative zero makes the engine store it as it does any other column. */
export const calmColumn = (rungsFt: readonly number[]): AirColumn => {
  const column: number[] = [];
  for (let count = rungsFt.length * PARTS; count > 0; count--) column.push(-0);
  return column;
};

const hasTemperature = (level: WindLevel) => level.tempC != null;
const eastOf = ({ windDirDeg, windKt }: WindLevel) => -windKt * Math.sin(windDirDeg * RAD_PER_DEG);
const northOf = ({ windDirDeg, windKt }: WindLevel) => -windKt * Math.cos(windDirDeg * RAD_PER_DEG);
const deviationOf = ({ altitudeFt, tempC }: WindLevel) => isaDeviationC(altitudeFt, tempC!);

/** Straight lines between the levels; beyond the lowest and the highest, their value. */
function spread(
  levels: readonly WindLevel[],
  rungsFt: readonly number[],
  column: AirColumn,
  part: number,
  valueOf: (level: WindLevel) => number,
): void {
  const last = levels.length - 1;
  let below = 0;
  for (let rung = 0; rung < rungsFt.length && last >= 0; rung++) {
    const ft = rungsFt[rung]!;
    while (below < last && levels[below + 1]!.altitudeFt <= ft) below++;
    const low = levels[below]!;
    let value = valueOf(low);
    if (below < last && ft > low.altitudeFt) {
      const high = levels[below + 1]!;
      value +=
        ((valueOf(high) - value) * (ft - low.altitudeFt)) / (high.altitudeFt - low.altitudeFt);
    }
    column[rung * PARTS + part] = value;
  }
}
