import {
  altitudeOfPressureFt,
  distanceNm,
  fromWindVector,
  HOUR_MS,
  KELVIN,
  MPS_PER_KT,
} from '@turboprop/aero';
import { windLevelSchema, type LatLon, type WindColumn, type WindLevel } from '@turboprop/domain';
import { toIso } from '../time.ts';
import type { FbBulletin } from './fb.ts';
import type { GribField } from './grib2.ts';
import { routePoints, type RoutePoint } from './route-points.ts';

const SPACING_NM = 50;
const MOST_COLUMNS = 80;
const FB_REACH_NM = 150;
/** Models are commonly published for every sixth hour. */
const GRIB_SERVES_MS = 3 * HOUR_MS;
/** Above the aircraft's ceiling, one more level is enough. */
const HIGHEST_FT = 45_000;

export interface WindForecasts {
  fields: GribField[];
  bulletins: FbBulletin[];
  /** Where an FB station is, which the bulletin does not say. */
  locate(station: string, region: FbBulletin['region']): LatLon | undefined;
}

const tidy = (levels: WindLevel[]): WindLevel[] =>
  levels
    .filter((level) => level.altitudeFt <= HIGHEST_FT && windLevelSchema.safeParse(level).success)
    .sort((a, b) => a.altitudeFt - b.altitudeFt);

function gribLevels(fields: GribField[], point: LatLon): WindLevel[] {
  return [...new Set(fields.map((field) => field.pressurePa))].map((pressurePa) => {
    const value = (name: GribField['name']) =>
      fields
        .filter((field) => field.name === name && field.pressurePa === pressurePa)
        .map((field) => field.valueAt(point))
        .find(Number.isFinite) ?? NaN;
    const wind = fromWindVector({
      eastKt: value('u') / MPS_PER_KT,
      northKt: value('v') / MPS_PER_KT,
    });
    const tempC = value('t') - KELVIN;
    return {
      altitudeFt: altitudeOfPressureFt(pressurePa),
      ...wind,
      tempC: Number.isNaN(tempC) ? null : tempC,
    };
  });
}

/** The forecast nearest in time that covers the point, from the newest run that has it. */
function gribColumn(
  fields: GribField[],
  { atMs, ...point }: RoutePoint,
  reachNm: number,
): WindColumn | undefined {
  const gap = (field: GribField) => Math.abs(field.validAt - atMs);
  const usable = fields
    .filter((field) => gap(field) <= GRIB_SERVES_MS)
    .sort((a, b) => gap(a) - gap(b) || b.basedOn - a.basedOn);
  for (const validAt of new Set(usable.map((field) => field.validAt))) {
    const levels = tidy(
      gribLevels(
        usable.filter((field) => field.validAt === validAt),
        point,
      ),
    );
    if (levels.length > 0) return { ...point, reachNm, validAt: toIso(validAt), levels };
  }
  return undefined;
}

/** Each station near the points, with its low and high bulletins for the time of passing joined. */
function fbColumns({ bulletins, locate }: WindForecasts, points: RoutePoint[]): WindColumn[] {
  const columns = new Map<string, WindColumn>();
  for (const bulletin of [...bulletins].sort((a, b) => b.basedOn - a.basedOn)) {
    for (const [name, levels] of bulletin.stations) {
      const place = locate(name, bulletin.region);
      const abeam =
        place &&
        points
          .map((point) => ({ ...point, nm: distanceNm(point, place) }))
          .sort((a, b) => a.nm - b.nm)[0];
      if (!abeam || abeam.nm > FB_REACH_NM) continue;
      if (abeam.atMs < bulletin.useFrom || abeam.atMs >= bulletin.useTo) continue;
      const column = columns.get(name) ?? {
        name,
        lat: place.lat,
        lon: place.lon,
        reachNm: FB_REACH_NM,
        validAt: toIso(bulletin.validAt),
        levels: [],
      };
      const added = levels.filter((level) =>
        column.levels.every((held) => held.altitudeFt !== level.altitudeFt),
      );
      columns.set(name, { ...column, levels: tidy([...column.levels, ...added]) });
    }
  }
  return [...columns.values()].filter(({ levels }) => levels.length > 0);
}

/** Where winds are wanted along a route, and how far each place's forecast is taken to hold. */
export function windPoints(
  route: LatLon[],
  etd: string,
): { points: RoutePoint[]; reachNm: number } {
  const { points, stepNm } = routePoints(route, etd, SPACING_NM, MOST_COLUMNS);
  return { points, reachNm: Math.max(stepNm, SPACING_NM) };
}

/** The winds along a route at the time of flight: from GRIB2, and FB stations where it has none. */
export function windColumns(forecasts: WindForecasts, route: LatLon[], etd: string): WindColumn[] {
  const { points, reachNm } = windPoints(route, etd);
  const gridded = points.map((point) => gribColumn(forecasts.fields, point, reachNm));
  const uncovered = points.filter((_, index) => !gridded[index]);
  return [...gridded.filter((column) => column !== undefined), ...fbColumns(forecasts, uncovered)];
}
