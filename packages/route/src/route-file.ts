import { distanceNm } from '@turboprop/aero';
import {
  fixSchema,
  invalid,
  LONGEST_WAYPOINT_NAME,
  MAX_WAYPOINTS,
  ok,
  type Airport,
  type Fix,
  type Result,
  type Waypoint,
} from '@turboprop/domain';
import {
  airportWaypoint,
  navaidWaypoint,
  parseCoordinates,
  positionWaypoint,
  type Navdata,
} from '@turboprop/navdata';
import { readGarminPoints, writeGarmin } from './garmin.ts';
import { gpxRoutes, readGpxPoints, writeGpx } from './gpx.ts';
import { tooManyWaypoints, type ReadRoute } from './read-route.ts';
import { elementsAt, NOT_A_ROUTE_FILE, readXml, type FilePoint } from './xml.ts';

export const MAX_ROUTE_FILE_MB = 2;
export const MAX_ROUTE_FILE_BYTES = MAX_ROUTE_FILE_MB * 1024 * 1024;
export const ROUTE_FILE_TOO_LARGE = `A route file can be at most ${MAX_ROUTE_FILE_MB} MB.`;

export interface RouteFile extends ReadRoute {
  /** Its named points that the database lacks, to remember. */
  fixes: Fix[];
}

/** Two databases put the same airport or navaid no further apart than this. */
const SAME_CODE_NM = 3;
/** An end that has no known code is the airport that it lies on. */
const ON_AIRPORT_NM = 1;

const codeOf = (name: string) => name.toUpperCase().split(' ')[0]!;

function airportAt(point: Waypoint, code: string, navdata: Navdata): Airport | undefined {
  const airport = navdata.airport(code);
  return airport && distanceNm(airport, point) < SAME_CODE_NM ? airport : undefined;
}

const navaidAt = (point: Waypoint, code: string, navdata: Navdata) =>
  navdata.navaids(code).find((navaid) => distanceNm(navaid, point) < SAME_CODE_NM);

function endAirport(point: FilePoint, navdata: Navdata): Airport | undefined {
  if (/^(VOR|NDB|INT)/.test(point.type)) return undefined;
  return (
    airportAt(point, codeOf(point.ident), navdata) ?? navdata.airportsNear(point, ON_AIRPORT_NM)[0]
  );
}

/** The database's name for a point, where it has the same code at the same place. */
function knownName(point: FilePoint, navdata: Navdata): string | undefined {
  const code = codeOf(point.ident);
  const navaid = point.type === 'AIRPORT' ? undefined : navaidAt(point, code, navdata);
  if (navaid) return navaidWaypoint(navaid).name;
  const airport = airportAt(point, code, navdata);
  if (airport && (point.type === 'AIRPORT' || airport.icao === code)) {
    return airportWaypoint(airport).name;
  }
}

function readPoints(bytes: Uint8Array): Result<FilePoint[]> {
  if (bytes.length > MAX_ROUTE_FILE_BYTES) return invalid(ROUTE_FILE_TOO_LARGE);
  const xml = readXml(bytes);
  if (!xml.success) return xml;
  const [[plan], [gpx]] = [elementsAt(xml.data, 'flight-plan'), elementsAt(xml.data, 'gpx')];
  if (plan === undefined && gpx === undefined) return invalid(NOT_A_ROUTE_FILE);
  const routes = plan
    ? elementsAt(plan, 'route').map((route) => elementsAt(route, 'route-point'))
    : gpxRoutes(gpx ?? '');
  if (routes.length > 1) {
    return invalid(`The file holds ${routes.length} routes. Export the one to fly by itself.`);
  }
  const [points = []] = routes;
  if (points.length < 2) return invalid('The file holds no route of two points or more.');
  if (points.length > MAX_WAYPOINTS + 2) return tooManyWaypoints(points.length - 2);
  return plan ? readGarminPoints(plan, points) : readGpxPoints(points);
}

/** Reads a Garmin flight plan or a GPX file. An end that is no known airport stays as a waypoint. */
export function readRouteFile(bytes: Uint8Array, navdata: Navdata): Result<RouteFile> {
  const points = readPoints(bytes);
  if (!points.success) return points;
  const departure = endAirport(points.data[0]!, navdata);
  const arrival = endAirport(points.data.at(-1)!, navdata);
  const between = points.data.slice(departure ? 1 : 0, arrival ? -1 : undefined);
  if (between.length > MAX_WAYPOINTS) return tooManyWaypoints(between.length);

  const fixes: Fix[] = [];
  const waypoints = between.map((point): Waypoint => {
    const { lat, lon, ident } = point;
    if (ident === '' || parseCoordinates(ident)) return positionWaypoint(point);
    const name = knownName(point, navdata);
    const fix = fixSchema.safeParse({ lat, lon, name: ident.toUpperCase() });
    if (!name && fix.success) fixes.push(fix.data);
    return { lat, lon, name: name ?? ident.replace(/\s+/g, ' ').slice(0, LONGEST_WAYPOINT_NAME) };
  });
  return ok({ departure, arrival, waypoints, skipped: [], fixes });
}

function filePoint(waypoint: Waypoint, navdata: Navdata): FilePoint {
  const { lat, lon, name = '' } = waypoint;
  const code = codeOf(name);
  const navaid = navaidAt(waypoint, code, navdata);
  if (navaid) return { lat, lon, ident: code, type: navaid.type.startsWith('NDB') ? 'NDB' : 'VOR' };
  if (airportAt(waypoint, code, navdata)) return { lat, lon, ident: code, type: 'AIRPORT' };
  // An avionics unit looks an intersection up in its own database, and locks one that it lacks.
  return { lat, lon, ident: parseCoordinates(name) ? '' : name, type: 'USER WAYPOINT' };
}

const FORMATS = {
  fpl: { write: writeGarmin, mimeType: 'application/xml' },
  gpx: { write: writeGpx, mimeType: 'application/gpx+xml' },
};
export type RouteFormat = keyof typeof FORMATS;

/** `points` run from the departure to the destination. */
export function writeRouteFile(format: RouteFormat, points: readonly Waypoint[], navdata: Navdata) {
  const { write, mimeType } = FORMATS[format];
  const written = points.map((point) => filePoint(point, navdata));
  const ends = [written[0]!, written.at(-1)!].map(({ ident }) => ident || 'position');
  return { name: `${ends.join('-')}.${format}`, text: write(written, ends.join(' to ')), mimeType };
}
