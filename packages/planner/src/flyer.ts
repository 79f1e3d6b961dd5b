import { isaTempC } from '@turboprop/aero';
import type { Chart } from '@turboprop/tables';
import { warmestDevC } from './air-field.ts';
import { levelName } from './airspace.ts';
import { patchesOf, valueOn, type Patch } from './chart-sheet.ts';
import type { Exclusion } from './exclusion.ts';
import { flowAtLimit, SPEED_LIMIT_BELOW_FT, speedLimitAt } from './speed-limit.ts';
import { ARRIVAL_FUEL_LB, takeoffWeightLb, type Trip } from './trip.ts';
import { DEVIATION, EAST, LEVEL_STEP_FT, NORTH, partAt, PARTS, rungAt } from './wind-column.ts';

/** The temperatures at which cloud can ice an airframe. */
export const ICING_WARMEST_C = 5;
export const ICING_COLDEST_C = -20;

/** A place on the route, and what it took by the tables to get there. */
export interface Progress {
  nm: number;
  /** The air cell that holds `nm`. */
  cell: number;
  altitudeFt: number;
  timeMin: number;
  fuelLb: number;
  /** Distance through the air. */
  airNm: number;
  /** Whether the speed limit has held a cruise back. */
  slowed: boolean;
  /** Whether a cruise has met icing temperatures. */
  icy: boolean;
}

export const copyOf = (at: Progress): Progress => ({
  nm: at.nm,
  cell: at.cell,
  altitudeFt: at.altitudeFt,
  timeMin: at.timeMin,
  fuelLb: at.fuelLb,
  airNm: at.airNm,
  slowed: at.slowed,
  icy: at.icy,
});

/** Each move advances `at` in place, or says why it cannot be made. */
export interface Flyer {
  atDeparture(): Progress;
  atArrival(): Progress;
  weightLb(at: Progress): number;
  /** `weightLb` is the weight at the start of the whole climb, as cumulative tables take it. */
  climb(at: Progress, toFt: number, weightLb: number): Exclusion | undefined;
  /** To a lower level, from which the cruise goes on. */
  descend(at: Progress, toFt: number): Exclusion | undefined;
  cruise(at: Progress, toNm: number): Exclusion | undefined;
  /** Flies the descent backwards from the destination, so that every level shares one. */
  retraceDescent(at: Progress, toFt: number): Exclusion | undefined;
  checkCeiling(at: Progress, altitudeFt: number, weightLb: number): Exclusion | undefined;
  /** The charts whose note for inputs below the chart was used, with the axes. */
  held: Map<Chart, Set<string>>;
}

/** The outputs that are read from each kind of chart, and their places in a patch. */
const TOTALS = ['timeMin', 'fuelLb', 'distanceNm'] as const;
const TIME = 0;
const FUEL = 1;
const DISTANCE = 2;
const RATES = ['tasKt', 'fuelFlowLbPerHr'] as const;
const SPEED = 0;
const FLOW = 1;

export type PhaseName = 'climb' | 'cruise' | 'descent';

/** Told of the end of each step. Its `cell` is the one in which the step was flown. */
type Trace = (end: Progress, phase: PhaseName, retraced?: boolean) => void;

export function createFlyer(trip: Trip, trace?: Trace): Flyer {
  const { survey, performance, zeroFuelWeightLb, units } = trip;
  const { cells, rungsFt } = trip.air;
  const lastCell = cells.length - 1;
  const { mode, antiIce } = trip.cruise;
  const extraHeadAt = trip.forecastError?.headwindAt;
  const extraDevC = trip.forecastError?.isaDevC ?? 0;
  const speedFactor = trip.factors?.speed ?? 1;
  const arrivalLb = zeroFuelWeightLb + ARRIVAL_FUEL_LB;
  const takeoffLb = takeoffWeightLb(trip);
  const held = new Map<Chart, Set<string>>();

  function reader<Output extends string>(
    chart: Chart<Output>,
    outputs: readonly Output[],
    phase: string,
  ) {
    const patchAt = patchesOf(chart, outputs);
    const noting: typeof patchAt = (altitudeFt, isaDevC, weightLb) => {
      const patch = patchAt(altitudeFt, isaDevC, weightLb);
      if (patch?.heldAxes)
        held.set(chart, new Set([...(held.get(chart) ?? []), ...patch.heldAxes]));
      return patch;
    };
    return {
      patchAt: chart.table.axes.some((axis) => axis.useFirstBelow) ? noting : patchAt,
      refusal(pressureAltitudeFt: number, isaDevC: number, weightLb: number): Exclusion {
        const result = chart.lookUp({ pressureAltitudeFt, isaDevC, weightLb }, units);
        const detail = !result.success && 'detail' in result.error ? result.error.detail : '';
        return {
          kind: 'uncharted',
          detail: `${phase} at ${levelName(survey, pressureAltitudeFt)}. ${detail}`,
        };
      },
    };
  }
  const climbChart = reader(performance.chart('climb', { antiIce }), TOTALS, 'Climb');
  const cruiseChart = reader(performance.chart('cruise', { mode, antiIce }), RATES, 'Cruise');
  const rangeChart = reader(
    performance.chart('cruise', { mode: 'range', antiIce }),
    RATES,
    'Cruise',
  );
  const descentChart = reader(performance.chart('descent', { antiIce }), TOTALS, 'Descent');
  const ceilingChart = reader(
    performance.chart('serviceCeiling', { antiIce }),
    ['ceilingFt'],
    'Ceiling',
  );

  /** Changes level in bands of 1,000 ft, each read at the temperature and flown in the wind that it meets. */
  function slope(
    at: Progress,
    toFt: number,
    weightLb: number,
    chart: ReturnType<typeof reader>,
    way: 1 | -1,
  ): Exclusion | undefined {
    const up = toFt > at.altitudeFt ? 1 : -1;
    while (at.altitudeFt !== toFt) {
      const fromFt = at.altitudeFt;
      const lineFt = (Math.floor((fromFt * up) / LEVEL_STEP_FT) + 1) * LEVEL_STEP_FT;
      const endFt = Math.min(toFt * up, lineFt) * up;
      const bottomFt = up > 0 ? fromFt : endFt;
      const topFt = up > 0 ? endFt : fromFt;
      const middleFt = (bottomFt + topFt) / 2;
      const extraHeadKt = extraHeadAt ? extraHeadAt(middleFt) : 0;
      const rung = rungAt(rungsFt, middleFt);
      let left = 1;
      while (left > 0) {
        const index = at.cell;
        const cell = cells[index]!;
        const dev = partAt(cell.column, DEVIATION, rung) + extraDevC;
        const bottom = chart.patchAt(bottomFt, dev, weightLb);
        const top = chart.patchAt(topFt, dev, weightLb);
        if (!bottom || !top) return chart.refusal(bottom ? topFt : bottomFt, dev, weightLb);
        const minutes = valueOn(top, TIME, dev, weightLb) - valueOn(bottom, TIME, dev, weightLb);
        const fuel = valueOn(top, FUEL, dev, weightLb) - valueOn(bottom, FUEL, dev, weightLb);
        const airNm =
          valueOn(top, DISTANCE, dev, weightLb) - valueOn(bottom, DISTANCE, dev, weightLb);
        const east = partAt(cell.column, EAST, rung);
        const north = partAt(cell.column, NORTH, rung);
        const tailKt = east * cell.trackEast + north * cell.trackNorth - extraHeadKt;
        const driftNm = ((east * cell.trackNorth - north * cell.trackEast) * minutes) / 60;
        const groundNm = Math.sqrt(airNm * airNm - driftNm * driftNm) + (tailKt * minutes) / 60;
        if (!(groundNm >= 0)) return { kind: 'wind', nearFt: topFt };

        // Past either end of the route the end cell's air goes on, to measure an overlap.
        const edgeNm = way > 0 ? cell.toNm : cell.fromNm;
        const roomNm = (edgeNm - at.nm) * way;
        const leaves = groundNm * left > roomNm && index !== (way > 0 ? lastCell : 0);
        const share = leaves ? roomNm / groundNm : left;
        left -= share;
        at.nm = leaves ? edgeNm : at.nm + groundNm * share * way;
        if (leaves) at.cell += way;
        at.altitudeFt = endFt - (endFt - fromFt) * left;
        at.timeMin += minutes * share;
        at.fuelLb += fuel * share;
        at.airNm += airNm * share;
        trace?.({ ...at, cell: index }, chart === climbChart ? 'climb' : 'descent', way < 0);
      }
    }
    return undefined;
  }

  function checkCeiling(altitudeFt: number, dev: number, weightLb: number): Exclusion | undefined {
    const patch = ceilingChart.patchAt(altitudeFt, dev, weightLb);
    if (!patch) return ceilingChart.refusal(altitudeFt, dev, weightLb);
    const ceilingFt = valueOn(patch, 0, dev, weightLb);
    return altitudeFt > ceilingFt ? { kind: 'ceiling', ceilingFt } : undefined;
  }

  /** Whether a level stays under the ceiling even at its warmest, and with no more fuel burned. */
  function isWellUnderCeiling({ altitudeFt, fuelLb }: Progress): boolean {
    const dev = warmestDevC(trip.air, altitudeFt) + extraDevC;
    const weightLb = takeoffLb - fuelLb;
    const patch = ceilingChart.patchAt(altitudeFt, dev, weightLb);
    return !!patch && altitudeFt <= valueOn(patch, 0, dev, weightLb);
  }

  function cruise(at: Progress, toNm: number): Exclusion | undefined {
    const { altitudeFt } = at;
    // This loop is the largest part of a ranking's time, so it reads each column and patch in place.
    const rung = rungAt(rungsFt, altitudeFt);
    const low = (rung | 0) * PARTS;
    const high = low + PARTS;
    const upper = rung % 1;
    const lower = 1 - upper;
    const standardC = isaTempC(altitudeFt);
    let { nm, cell: index, timeMin, fuelLb, airNm, slowed, icy } = at;
    const extraHeadKt = extraHeadAt ? extraHeadAt(altitudeFt) : 0;
    const limitAt = altitudeFt < SPEED_LIMIT_BELOW_FT ? speedLimitAt(altitudeFt) : undefined;
    let patch: Patch | undefined;
    let lbPerNm = 0;
    const nearCeiling = !isWellUnderCeiling(at);
    while (nm < toNm) {
      while (index < lastCell && cells[index]!.toNm <= nm) index++;
      const cell = cells[index]!;
      const { column, trackEast, trackNorth } = cell;
      const endNm = cell.toNm < toNm && index < lastCell ? cell.toNm : toNm;
      const stepNm = endNm - nm;
      const dev = column[low + DEVIATION]! * lower + column[high + DEVIATION]! * upper + extraDevC;
      icy ||= standardC + dev <= ICING_WARMEST_C && standardC + dev >= ICING_COLDEST_C;
      // The weight halfway through the step. With the tanks dry it falls no further, so that a
      // trip that is short of fuel can still say by how much.
      const halfwayLb = takeoffLb - fuelLb - (lbPerNm * stepNm) / 2;
      const weight = halfwayLb > zeroFuelWeightLb ? halfwayLb : zeroFuelWeightLb;
      const above = nearCeiling && checkCeiling(altitudeFt, dev, weight);
      if (above) return above;
      if (
        !patch ||
        weight < patch.lightestLb ||
        weight > patch.heaviestLb ||
        dev < patch.coldestC ||
        dev > patch.warmestC
      ) {
        patch = cruiseChart.patchAt(altitudeFt, dev, weight);
        if (!patch) return cruiseChart.refusal(altitudeFt, dev, weight);
      }
      const { terms } = patch;
      let tasKt = terms[0]! + terms[1]! * dev + (terms[2]! + terms[3]! * dev) * weight;
      let flow = terms[4]! + terms[5]! * dev + (terms[6]! + terms[7]! * dev) * weight;
      // The limit is on the speed flown, which is the table's times any learned factor.
      const limitKt = limitAt ? limitAt(dev) / speedFactor : tasKt;
      if (tasKt > limitKt) {
        const range = rangeChart.patchAt(altitudeFt, dev, weight);
        if (range) {
          const rangeKt = valueOn(range, SPEED, dev, weight);
          const rangeFlow = valueOn(range, FLOW, dev, weight);
          flow = flowAtLimit(limitKt, tasKt, flow, rangeKt, rangeFlow);
        }
        tasKt = limitKt;
        slowed = true;
      }
      const east = column[low + EAST]! * lower + column[high + EAST]! * upper;
      const north = column[low + NORTH]! * lower + column[high + NORTH]! * upper;
      const crossKt = east * trackNorth - north * trackEast;
      const tailKt = east * trackEast + north * trackNorth - extraHeadKt;
      const groundKt = Math.sqrt(tasKt * tasKt - crossKt * crossKt) + tailKt;
      if (!(groundKt > 0)) return { kind: 'wind', nearFt: altitudeFt };
      const hoursPerNm = 1 / groundKt;
      const hours = stepNm * hoursPerNm;
      lbPerNm = flow * hoursPerNm;
      nm = endNm;
      timeMin += hours * 60;
      fuelLb += lbPerNm * stepNm;
      airNm += tasKt * hours;
      trace?.({ nm, cell: index, altitudeFt, timeMin, fuelLb, airNm, slowed, icy }, 'cruise');
    }
    at.nm = nm;
    at.cell = index;
    at.timeMin = timeMin;
    at.fuelLb = fuelLb;
    at.airNm = airNm;
    at.slowed = slowed;
    at.icy = icy;
    return undefined;
  }

  const resting = (nm: number, cell: number, altitudeFt: number): Progress => ({
    nm,
    cell,
    altitudeFt,
    timeMin: 0,
    fuelLb: 0,
    airNm: 0,
    slowed: false,
    icy: false,
  });

  return {
    held,
    cruise,
    atDeparture: () => resting(0, 0, survey.departureFt),
    atArrival: () => resting(survey.route.distanceNm, lastCell, survey.arrivalFt),
    weightLb: (at) => Math.max(zeroFuelWeightLb, takeoffLb - at.fuelLb),
    climb: (at, toFt, weightLb) => slope(at, toFt, weightLb, climbChart, 1),
    descend: (at, toFt) => slope(at, toFt, arrivalLb, descentChart, 1),
    retraceDescent: (at, toFt) => slope(at, toFt, arrivalLb, descentChart, -1),
    checkCeiling: (at, altitudeFt, weightLb) =>
      checkCeiling(
        altitudeFt,
        partAt(cells[at.cell]!.column, DEVIATION, rungAt(rungsFt, altitudeFt)) + extraDevC,
        weightLb,
      ),
  };
}
