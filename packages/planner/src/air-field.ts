import { clamp, EARTH_RADIUS_NM, fromWindVector, isaTempC } from '@turboprop/aero';
import type { WindColumn, WindLevel } from '@turboprop/domain';
import { roughTimeAt } from '@turboprop/weather';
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
import { atAltitude, LEVEL_COUNT, toAirColumn, type AirColumn } from './wind-column.ts';

export type Winds =
  | { kind: 'none' }
  /** One column that holds along the whole route. */
  | { kind: 'typed'; levels: readonly WindLevel[] }
  | { kind: 'forecast' | 'sample'; columns: readonly WindColumn[]; departsAt: Date };

/** A stretch of one leg over which the air is taken as constant. */
interface AirCell {
  fromNm: number;
  toNm: number;
  /** The true course, as the east and north parts of a unit vector. */
  trackEast: number;
  trackNorth: number;
  /** One value for every 1,000 ft from sea level up. */
  eastKt: number[];
  northKt: number[];
  isaDevC: number[];
  covered: boolean;
}

export interface AirField {
  /** `none` also when no forecast reaches the route. */
  source: Winds['kind'];
  cells: AirCell[];
  /** The route's highest ISA deviation at every 1,000 ft. */
  warmestDevC: number[];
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

/** The widest period of use of a forecast is 6 h each way; an hour more allows for the estimate. */
const FORECAST_LIFE_MS = 7 * 3_600_000;

/** Stands for calm air, and for ISA. */
const ZEROS = new Array<number>(LEVEL_COUNT).fill(0);

function toStations(columns: readonly WindColumn[], departsAt: Date) {
  const etd = departsAt.toISOString();
  return columns.map((column) => ({
    column,
    place: toVector(column),
    cosReach: Math.cos(Math.min(Math.PI, column.reachNm / EARTH_RADIUS_NM)),
    isInDateAt: (nm: number) =>
      Math.abs(Date.parse(column.validAt) - roughTimeAt(etd, nm).getTime()) <= FORECAST_LIFE_MS,
    /** Filled in only if the route comes within reach. */
    air: undefined as AirColumn | undefined,
  }));
}

interface Source {
  passage: Passage;
  reachNm: number;
  air: AirColumn;
}

/** The forecasts that reach a leg and are in date when the flight passes them, nearest the start first. */
function sourcesOf(leg: RouteLeg, circle: Circle, stations: ReturnType<typeof toStations>) {
  const sources: Source[] = [];
  for (const station of stations) {
    const passage = passageOf(circle, station.place, station.cosReach);
    if (!passage || passage.toNm <= 0 || passage.fromNm >= leg.distanceNm) continue;
    const nearestNm = leg.startNm + clamp(passage.abeamNm, 0, leg.distanceNm);
    if (!station.isInDateAt(nearestNm)) continue;
    station.air ??= toAirColumn(station.column.levels);
    sources.push({ passage, reachNm: station.column.reachNm, air: station.air });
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

function weightedMean(rows: readonly number[][], weights: readonly number[]): number[] {
  if (rows.length === 1) return rows[0]!;
  let total = 0;
  for (const weight of weights) total += weight;
  // Summing differences from the first row keeps a value that all rows share exact.
  const first = rows[0]!;
  const mean = first.slice();
  for (let index = 1; index < rows.length; index++) {
    const row = rows[index]!;
    const share = weights[index]! / total;
    for (let level = 0; level < LEVEL_COUNT; level++) {
      mean[level]! += (row[level]! - first[level]!) * share;
    }
  }
  return mean;
}

/** Inverse-distance weights that fade to nothing at each forecast's reach (Franke and Little). */
function blend(sources: readonly Source[], nm: number): AirColumn | undefined {
  const east: number[][] = [];
  const north: number[][] = [];
  const weights: number[] = [];
  const deviations: number[][] = [];
  const deviationWeights: number[] = [];
  let topFt = Infinity;
  for (let index = 0; index < sources.length; index++) {
    const { passage, reachNm, air } = sources[index]!;
    if (passage.fromNm > nm) break;
    if (passage.toNm < nm) continue;
    const weight = (1 / Math.max(0.01, rangeNm(passage, nm)) - 1 / reachNm) ** 2 + 1e-30;
    east.push(air.eastKt);
    north.push(air.northKt);
    weights.push(weight);
    topFt = Math.min(topFt, air.topFt);
    if (air.isaDevC) {
      deviations.push(air.isaDevC);
      deviationWeights.push(weight);
    }
  }
  if (weights.length === 0) return undefined;
  return {
    eastKt: weightedMean(east, weights),
    northKt: weightedMean(north, weights),
    isaDevC: deviations.length ? weightedMean(deviations, deviationWeights) : undefined,
    topFt,
  };
}

function warmestOf(cells: readonly AirCell[]): number[] {
  const warmest = cells[0]!.isaDevC.slice();
  for (const { isaDevC } of cells) {
    for (let level = 0; level < LEVEL_COUNT; level++) {
      if (isaDevC[level]! > warmest[level]!) warmest[level] = isaDevC[level]!;
    }
  }
  return warmest;
}

/** Samples the winds along a route once, for every level and every later ranking to share. */
export function buildAirField(route: Route, winds: Winds): AirField {
  const cellNm = Math.min(
    LONGEST_CELL_NM,
    Math.max(SHORTEST_CELL_NM, route.distanceNm / CELLS_PER_ROUTE),
  );
  const typed = winds.kind === 'typed' && winds.levels.length > 0 && toAirColumn(winds.levels);
  const stations = 'columns' in winds ? toStations(winds.columns, winds.departsAt) : [];
  const cells: AirCell[] = [];
  let uncoveredNm = 0;
  let lacksTemperatures = false;
  let windsTopFt = Infinity;

  for (const leg of route.legs) {
    const circle = toCircle(leg);
    const sources = sourcesOf(leg, circle, stations);
    const edges = coverageEdges(sources, leg.distanceNm);
    for (let edge = 1; edge < edges.length; edge++) {
      const from = edges[edge - 1]!;
      const to = edges[edge]!;
      const count = Math.ceil((to - from) / cellNm);
      const length = (to - from) / count;
      for (let index = 1; index <= count; index++) {
        const middle = from + length * (index - 0.5);
        const air = typed || blend(sources, middle);
        const track = trackAt(circle, middle);
        if (!air) uncoveredNm += length;
        else if (!air.isaDevC) lacksTemperatures = true;
        if (air) windsTopFt = Math.min(windsTopFt, air.topFt);
        cells.push({
          fromNm: cells[cells.length - 1]?.toNm ?? 0,
          toNm: leg.startNm + (index === count ? to : from + length * index),
          trackEast: track.east,
          trackNorth: track.north,
          eastKt: air?.eastKt ?? ZEROS,
          northKt: air?.northKt ?? ZEROS,
          isaDevC: air?.isaDevC ?? ZEROS,
          covered: air !== undefined,
        });
      }
    }
  }
  const any = cells.some((cell) => cell.covered);
  return {
    source: any ? winds.kind : 'none',
    cells,
    warmestDevC: warmestOf(cells),
    coverage: any ? 1 - uncoveredNm / route.distanceNm : 0,
    lacksTemperatures,
    windsTopFt: any ? windsTopFt : null,
  };
}

/** The covered stretches' mean wind and temperature at each altitude, in whole figures. */
export function meanWinds(air: AirField, altitudesFt: readonly number[]): WindLevel[] {
  const covered = air.cells.filter((cell) => cell.covered);
  const lengths = covered.map((cell) => cell.toNm - cell.fromNm);
  return altitudesFt.map((altitudeFt) => {
    const mean = (row: 'eastKt' | 'northKt' | 'isaDevC') =>
      atAltitude(
        weightedMean(
          covered.map((cell) => cell[row]),
          lengths,
        ),
        altitudeFt,
      );
    const wind = fromWindVector({ eastKt: mean('eastKt'), northKt: mean('northKt') });
    return {
      altitudeFt,
      windDirDeg: Math.round(wind.windDirDeg),
      windKt: Math.round(wind.windKt),
      tempC: air.lacksTemperatures ? undefined : Math.round(isaTempC(altitudeFt) + mean('isaDevC')),
    };
  });
}
