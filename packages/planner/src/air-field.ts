import { clamp, EARTH_RADIUS_NM, fromWindVector, isaTempC } from '@turboprop/aero';
import type { WindColumn, WindLevel } from '@turboprop/domain';
import { roughDurationMs } from '@turboprop/weather';
import {
  passageOf,
  rangeNm,
  toCircle,
  toVector,
  trackAt,
  type Circle,
  type Passage,
} from './leg-geometry.ts';
import type { Route, RouteLeg } from './route.ts';
import {
  calmColumn,
  DEVIATION,
  EAST,
  NORTH,
  partAt,
  PARTS,
  rungAt,
  rungsOf,
  toSounding,
  type AirColumn,
  type Sounding,
} from './wind-column.ts';

export type Winds =
  | { kind: 'none' }
  /** One column that holds along the whole route. */
  | { kind: 'typed'; levels: readonly WindLevel[] }
  | { kind: 'forecast' | 'sample'; columns: readonly WindColumn[]; departsAt: Date };

/** A stretch of one leg over which the air is taken as constant. */
export interface AirCell {
  fromNm: number;
  toNm: number;
  /** The true course, as the east and north parts of a unit vector. */
  trackEast: number;
  trackNorth: number;
  column: AirColumn;
  covered: boolean;
}

export interface AirField {
  /** `none` also when no forecast reaches the route. */
  source: Winds['kind'];
  cells: AirCell[];
  /** The altitudes at which each cell's column is given. */
  rungsFt: number[];
  /** Its deviations are the route's highest. */
  warmest: AirColumn;
  /** The share of the route, 0 to 1, that has winds. The rest has zero wind and ISA. */
  coverage: number;
  /** Whether some stretch has winds but no temperatures, and so takes ISA. */
  lacksTemperatures: boolean;
  /** Above this, some stretch holds the wind of its highest forecast level. Null with no winds. */
  windsTopFt: number | null;
}

const CELLS_PER_ROUTE = 20;
const SHORTEST_CELL_NM = 10;
const LONGEST_CELL_NM = 75;
/** The wind can turn sharply where one forecast's reach gives way to another's. */
const CELLS_PER_REACH = 4;
const FINE_ENOUGH_NM = 25;

/** The widest period of use of a forecast is 6 h each way; an hour more allows for the estimate. */
const FORECAST_LIFE_MS = 7 * 3_600_000;

function toStations(columns: readonly WindColumn[], departsAt: Date) {
  let validAt: string | undefined;
  let leadMs = 0;
  return columns.map((column) => {
    if (column.validAt !== validAt)
      leadMs = Date.parse((validAt = column.validAt)) - departsAt.getTime();
    return {
      levels: column.levels,
      reachNm: column.reachNm,
      place: toVector(column),
      cosReach: Math.cos(Math.min(Math.PI, column.reachNm / EARTH_RADIUS_NM)),
      /** From the departure to the forecast's valid time. */
      leadMs,
      /** Filled in only if the route comes within reach. */
      sounding: undefined as Sounding | undefined,
    };
  });
}

interface Source {
  passage: Passage;
  reachNm: number;
  sounding: Sounding;
}

/** The forecasts that reach a leg and are in date when the flight passes them, nearest the start first. */
function sourcesOf(
  leg: RouteLeg,
  circle: Circle,
  stations: ReturnType<typeof toStations>,
  rungsFt: number[],
) {
  const sources: Source[] = [];
  for (const station of stations) {
    const passage = passageOf(circle, station.place, station.cosReach);
    if (!passage || passage.toNm <= 0 || passage.fromNm >= leg.distanceNm) continue;
    const nearestNm = leg.startNm + clamp(passage.abeamNm, 0, leg.distanceNm);
    if (Math.abs(station.leadMs - roughDurationMs(nearestNm)) > FORECAST_LIFE_MS) continue;
    station.sounding ??= toSounding(station.levels, rungsFt);
    sources.push({ passage, reachNm: station.reachNm, sounding: station.sounding });
  }
  return sources.sort((a, b) => a.passage.fromNm - b.passage.fromNm);
}

/** The ends of a leg and each place on it where coverage starts or stops. */
function coverageEdges(sources: readonly Source[], lengthNm: number): number[] {
  const edges = [0];
  let coveredTo = 0;
  for (const { passage } of sources) {
    if (passage.fromNm > coveredTo) edges.push(coveredTo, passage.fromNm);
    coveredTo = Math.max(coveredTo, Math.min(lengthNm, passage.toNm));
  }
  return [...edges, coveredTo, lengthNm];
}

/** Inverse-distance weights that fade to nothing at each forecast's reach (Franke and Little). */
function blend(sources: readonly Source[], nm: number, calm: AirColumn): Sounding | undefined {
  const column = calm.slice();
  const size = column.length;
  let windWeight = 0;
  let temperatureWeight = 0;
  let topFt = Infinity;
  for (let index = 0; index < sources.length; index++) {
    const { passage, reachNm, sounding } = sources[index]!;
    if (passage.fromNm > nm) break;
    if (passage.toNm < nm) continue;
    const nearness = 1 / Math.max(0.01, rangeNm(passage, nm)) - 1 / reachNm;
    const weight = nearness * nearness + 1e-30;
    const own = sounding.column;
    for (let at = 0; at < size; at++) column[at]! += own[at]! * weight;
    windWeight += weight;
    if (sounding.hasTemperatures) temperatureWeight += weight;
    if (sounding.topFt < topFt) topFt = sounding.topFt;
  }
  if (windWeight === 0) return undefined;
  const perWind = 1 / windWeight;
  const perTemperature = 1 / (temperatureWeight || 1);
  for (let at = 0; at < size; at += PARTS) {
    column[at + EAST]! *= perWind;
    column[at + NORTH]! *= perWind;
    column[at + DEVIATION]! *= perTemperature;
  }
  return { column, hasTemperatures: temperatureWeight > 0, topFt };
}

function cellLengthNm(route: Route, sources: readonly Source[]): number {
  let nm = clamp(route.distanceNm / CELLS_PER_ROUTE, SHORTEST_CELL_NM, LONGEST_CELL_NM);
  if (sources.length < 2) return nm;
  for (const { reachNm } of sources)
    nm = Math.min(nm, Math.max(FINE_ENOUGH_NM, reachNm / CELLS_PER_REACH));
  return nm;
}

function warmestOf(cells: readonly AirCell[]): AirColumn {
  const warmest = cells[0]!.column.slice();
  for (const { column } of cells) {
    for (let at = DEVIATION; at < column.length; at += PARTS) {
      if (column[at]! > warmest[at]!) warmest[at] = column[at]!;
    }
  }
  return warmest;
}

/** Samples the winds along a route once, for every level and every later ranking to share. */
export function buildAirField(route: Route, winds: Winds): AirField {
  const stations = 'columns' in winds ? toStations(winds.columns, winds.departsAt) : [];
  const levels = winds.kind === 'typed' ? winds.levels : [];
  const rungsFt = rungsOf([levels, ...stations.map((station) => station.levels)]);
  const typed = levels.length > 0 && toSounding(levels, rungsFt);
  const calm = calmColumn(rungsFt);
  const cells: AirCell[] = [];
  let uncoveredNm = 0;
  let lacksTemperatures = false;
  let windsTopFt = Infinity;

  for (const leg of route.legs) {
    const circle = toCircle(leg);
    const sources = sourcesOf(leg, circle, stations, rungsFt);
    const cellNm = cellLengthNm(route, sources);
    const edges = coverageEdges(sources, leg.distanceNm);
    for (let edge = 1; edge < edges.length; edge++) {
      const from = edges[edge - 1]!;
      const to = edges[edge]!;
      const count = Math.ceil((to - from) / cellNm);
      const length = (to - from) / count;
      for (let index = 1; index <= count; index++) {
        const middle = from + length * (index - 0.5);
        const air = typed || blend(sources, middle, calm);
        const track = trackAt(circle, middle);
        if (!air) uncoveredNm += length;
        else if (!air.hasTemperatures) lacksTemperatures = true;
        if (air) windsTopFt = Math.min(windsTopFt, air.topFt);
        cells.push({
          fromNm: cells.length > 0 ? cells[cells.length - 1]!.toNm : 0,
          toNm: leg.startNm + (index === count ? to : from + length * index),
          trackEast: track.east,
          trackNorth: track.north,
          column: air ? air.column : calm,
          covered: air !== undefined,
        });
      }
    }
  }
  const any = cells.some((cell) => cell.covered);
  return {
    source: any ? winds.kind : 'none',
    cells,
    rungsFt,
    warmest: warmestOf(cells),
    coverage: any ? 1 - uncoveredNm / route.distanceNm : 0,
    lacksTemperatures,
    windsTopFt: any ? windsTopFt : null,
  };
}

/** One cell's air at an altitude. */
export function airAt({ rungsFt }: AirField, { column }: AirCell, altitudeFt: number) {
  const rung = rungAt(rungsFt, altitudeFt);
  return {
    eastKt: partAt(column, EAST, rung),
    northKt: partAt(column, NORTH, rung),
    isaDevC: partAt(column, DEVIATION, rung),
  };
}

/** No stretch of the route is warmer than this at an altitude. */
export const warmestDevC = ({ rungsFt, warmest }: AirField, altitudeFt: number): number =>
  partAt(warmest, DEVIATION, rungAt(rungsFt, altitudeFt));

/** The covered stretches' mean wind and temperature at each altitude, in whole figures. */
export function meanWinds(air: AirField, altitudesFt: readonly number[]): WindLevel[] {
  const covered = air.cells.filter((cell) => cell.covered);
  const sum = (valueOf: (cell: AirCell) => number) =>
    covered.reduce((total, cell) => total + valueOf(cell) * (cell.toNm - cell.fromNm), 0);
  return altitudesFt.map((altitudeFt) => {
    const mean = (part: 'eastKt' | 'northKt' | 'isaDevC') =>
      sum((cell) => airAt(air, cell, altitudeFt)[part]) / sum(() => 1);
    const wind = fromWindVector({ eastKt: mean('eastKt'), northKt: mean('northKt') });
    return {
      altitudeFt,
      windDirDeg: Math.round(wind.windDirDeg),
      windKt: Math.round(wind.windKt),
      tempC: air.lacksTemperatures ? undefined : Math.round(isaTempC(altitudeFt) + mean('isaDevC')),
    };
  });
}
