import { isaTempC } from '@turboprop/aero';
import { airAt, type AirCell } from './air-field.ts';
import { ICING_COLDEST_C, ICING_WARMEST_C } from './flyer.ts';
import type { ProfilePoint } from './profile-point.ts';
import { takeoffWeightLb, type Trip } from './trip.ts';
import { LEVEL_STEP_FT, TOP_LEVEL_FT } from './wind-column.ts';

const MOST_SLICES = 40;
/** Where the search for the one-engine ceiling starts. It is read again at its own temperature. */
const TYPICAL_CEILING_FT = 20_000;

/** The air over one stretch of the route. */
export interface AirSlice {
  fromNm: number;
  toNm: number;
  /** At every 1,000 ft from sea level up. Undefined where no wind is known. */
  headwindsKt: number[] | undefined;
  /** From the lowest to the highest 1,000 ft that has icing temperatures. */
  icingFt: [number, number] | undefined;
  /** At the weight that the flight has here. Undefined off the chart. */
  oneEngineCeilingFt: number | undefined;
}

const ALTITUDES_FT = Array.from(
  { length: TOP_LEVEL_FT / LEVEL_STEP_FT + 1 },
  (_, level) => level * LEVEL_STEP_FT,
);

function oneEngineCeilingFt(trip: Trip, cell: AirCell, weightLb: number): number | undefined {
  const chart = trip.performance.chart('singleEngineCeiling', trip.cruise);
  const readAt = (pressureAltitudeFt: number) => {
    const { isaDevC } = airAt(trip.air, cell, pressureAltitudeFt);
    const reading = chart.lookUp({ pressureAltitudeFt, isaDevC, weightLb });
    return reading.success ? reading.data.values.ceilingFt : undefined;
  };
  return readAt(readAt(TYPICAL_CEILING_FT) ?? TYPICAL_CEILING_FT);
}

/** The route's air from the side, for drawing. Without `points`, the weight is that of the start. */
export function crossSection(trip: Trip, points: readonly ProfilePoint[] = []): AirSlice[] {
  const { cells } = trip.air;
  const stride = Math.ceil(cells.length / MOST_SLICES);
  return Array.from({ length: Math.ceil(cells.length / stride) }, (_, index) => {
    const group = cells.slice(index * stride, (index + 1) * stride);
    const cell = group[group.length >> 1]!;
    const column = ALTITUDES_FT.map((ft) => airAt(trip.air, cell, ft));
    const icy = ALTITUDES_FT.filter((ft, level) => {
      const oatC = isaTempC(ft) + column[level]!.isaDevC;
      return oatC <= ICING_WARMEST_C && oatC >= ICING_COLDEST_C;
    });
    const weightLb = points.find(({ nm }) => nm >= cell.fromNm)?.weightLb ?? takeoffWeightLb(trip);
    return {
      fromNm: group[0]!.fromNm,
      toNm: group[group.length - 1]!.toNm,
      headwindsKt: cell.covered
        ? column.map(
            ({ eastKt, northKt }) => -(eastKt * cell.trackEast + northKt * cell.trackNorth),
          )
        : undefined,
      icingFt: icy.length > 0 ? [icy[0]!, icy[icy.length - 1]!] : undefined,
      oneEngineCeilingFt: oneEngineCeilingFt(trip, cell, weightLb),
    };
  });
}
