import { isaDeviationC, toWindVector } from '@turboprop/aero';
import type { WindLevel } from '@turboprop/domain';

export const LEVEL_STEP_FT = 1000;
/** No level is ever planned above this. */
export const TOP_LEVEL_FT = 35_000;
export const LEVEL_COUNT = TOP_LEVEL_FT / LEVEL_STEP_FT + 1;

/** The air above one place at every 1,000 ft from sea level up. */
export interface AirColumn {
  eastKt: number[];
  northKt: number[];
  /** Missing where the forecast has no temperature at any level. */
  isaDevC?: number[];
  /** The highest level given. Its wind is held above it. */
  topFt: number;
}

/** Straight lines between the given altitudes; beyond the lowest and the highest, their value. */
function resample(altitudes: readonly number[], values: readonly number[]): number[] {
  const last = altitudes.length - 1;
  const samples = new Array<number>(LEVEL_COUNT);
  let below = 0;
  for (let ft = 0; ft <= TOP_LEVEL_FT; ft += LEVEL_STEP_FT) {
    while (below < last && altitudes[below + 1]! <= ft) below++;
    const base = altitudes[below]!;
    const value = values[below]!;
    samples[ft / LEVEL_STEP_FT] =
      below === last || ft <= base
        ? value
        : value + ((values[below + 1]! - value) * (ft - base)) / (altitudes[below + 1]! - base);
  }
  return samples;
}

export function toAirColumn(levels: readonly WindLevel[]): AirColumn {
  const altitudes: number[] = [];
  const east: number[] = [];
  const north: number[] = [];
  const measuredAt: number[] = [];
  const deviations: number[] = [];
  for (const level of [...levels].sort((a, b) => a.altitudeFt - b.altitudeFt)) {
    const wind = toWindVector(level.windDirDeg, level.windKt);
    altitudes.push(level.altitudeFt);
    east.push(wind.eastKt);
    north.push(wind.northKt);
    if (level.tempC == null) continue;
    measuredAt.push(level.altitudeFt);
    deviations.push(isaDeviationC(level.altitudeFt, level.tempC));
  }
  return {
    eastKt: resample(altitudes, east),
    northKt: resample(altitudes, north),
    isaDevC: deviations.length ? resample(measuredAt, deviations) : undefined,
    topFt: altitudes[altitudes.length - 1]!,
  };
}

/** Reads one row of a column between its levels. */
export function atAltitude(row: readonly number[], altitudeFt: number): number {
  if (altitudeFt <= 0) return row[0]!;
  if (altitudeFt >= TOP_LEVEL_FT) return row[LEVEL_COUNT - 1]!;
  const level = altitudeFt / LEVEL_STEP_FT;
  const below = level | 0;
  return row[below]! + (row[below + 1]! - row[below]!) * (level - below);
}
