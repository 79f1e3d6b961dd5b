import type { PerfTable } from '@turboprop/domain';
import { createChart, type ColumnName } from '@turboprop/tables';
import fc from 'fast-check';
import type { Aircraft } from '../aircraft/aircraft.ts';
import { recipeFor } from '../tables/generate.ts';

export const INTERPOLATION_LIMIT_PCT = 1;

/** Near zero a percentage means nothing, so an error counts as a share of at least this much. */
export const NEAR_ZERO: Partial<Record<ColumnName, number>> = {
  rateFpm: 2000,
  gradientPct: 10,
  timeMin: 2,
  fuelLb: 30,
  distanceNm: 6,
};

type Point = Record<ColumnName, number>;

const RESOLUTION = 1e6;

/** Shares from 0 to 1, evenly spread and the same on every run. */
export const randomShares = (dimensions: number, count: number): number[][] =>
  fc
    .sample(fc.array(fc.nat(RESOLUTION), { minLength: dimensions, maxLength: dimensions }), {
      numRuns: count,
      seed: 1,
      unbiased: true,
    })
    .map((draws) => draws.map((draw) => draw / RESOLUTION));

export const pointAt = ({ axes }: PerfTable, shares: number[]): Point =>
  Object.fromEntries(
    axes.map(({ name, values }, axis) => [
      name,
      values[0]! + shares[axis]! * (values.at(-1)! - values[0]!),
    ]),
  ) as Point;

/**
 * The error of the worst output, in per cent, at each of `count` random points that the aircraft
 * can fly. It is infinite where the table refuses such a point.
 */
export function interpolationErrors(aircraft: Aircraft, table: PerfTable, count: number): number[] {
  const { at, charted } = recipeFor(aircraft, table.kind, table.selectors);
  const chart = createChart<ColumnName>(table);
  return randomShares(table.axes.length, count)
    .map((shares) => pointAt(table, shares))
    .filter((point) => charted?.(point) ?? true)
    .map((point) => {
      const reading = chart.lookUp(point);
      if (!reading.success) return Infinity;
      const exact = at(point);
      const errors = (Object.keys(reading.data.values) as ColumnName[]).map(
        (name) =>
          Math.abs(reading.data.values[name] - exact[name]) /
          Math.max(Math.abs(exact[name]), NEAR_ZERO[name] ?? 0),
      );
      return 100 * Math.max(...errors);
    });
}

export function percentile(values: number[], share: number): number {
  return values.toSorted((a, b) => a - b)[Math.round(share * (values.length - 1))]!;
}
