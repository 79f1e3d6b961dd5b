import {
  invalid,
  latLonSchema,
  ok,
  parse,
  type Airport,
  type Flag,
  type Result,
} from '@turboprop/domain';
import type { Navdata } from '@turboprop/navdata';
import { z } from 'zod';
import { waypointsAhead, type ReadRoute } from './read-route.ts';
import { readRouteFile } from './route-file.ts';
import { readRouteText } from './route-text.ts';
import { skippedFlags } from './skipped.ts';

export interface RouteRequestSources {
  navdata: Navdata;
  now: Date;
  readFile(path: string): Promise<Result<Uint8Array>>;
}

const requestSchema = z.looseObject({
  route: z.string().optional(),
  routeFile: z.string().min(1).optional(),
  from: z.string().optional(),
  to: z.string().optional(),
  aloft: latLonSchema.loose().optional(),
});
type RouteRequest = z.infer<typeof requestSchema>;

const ENDS = [
  { field: 'from', end: 'departure', verb: 'begins', point: 0 },
  { field: 'to', end: 'arrival', verb: 'ends', point: -1 },
] as const;

async function readRequestedRoute(
  { route, routeFile, from, to, aloft }: RouteRequest,
  { navdata, now, readFile }: RouteRequestSources,
): Promise<Result<ReadRoute>> {
  if (routeFile !== undefined) {
    const bytes = await readFile(routeFile);
    return bytes.success ? readRouteFile(bytes.data, navdata) : bytes;
  }
  const [departure, arrival] = [from, to].map((code) => navdata.airport(code ?? ''));
  return readRouteText(route!, { navdata, now, departure, arrival, aloft, keepEnds: true });
}

/** Puts a request's `route` or `routeFile` into its `from`, `to` and `waypoints`. */
async function expandRoute(input: unknown, sources: RouteRequestSources) {
  const parsed = parse(requestSchema, input);
  if (!parsed.success) return parsed;
  const { route, routeFile, ...request } = parsed.data;
  const given = ['route', 'routeFile', 'waypoints'].filter((name) => name in parsed.data);
  if (given.length > 1) return invalid(`Give only one of ${given.join(' and ')}.`, given[0]);
  if (route === undefined && routeFile === undefined) return ok({ request, skipped: [] });

  const source = given[0]!;
  const read = await readRequestedRoute(parsed.data, sources);
  if (!read.success) return invalid(`${source}: ${read.error.message}`, source);
  const { departure, arrival, waypoints, skipped } = read.data;
  for (const { field, end, verb, point } of request.aloft ? ENDS.slice(1) : ENDS) {
    const airport: Airport | undefined = read.data[end];
    const asked = sources.navdata.airport(request[field] ?? '');
    if (airport && asked && asked.icao !== airport.icao) {
      return invalid(`The route ${verb} at ${airport.icao}, but ${field} is ${asked.icao}.`, field);
    }
    request[field] ??= airport?.icao;
    if (request[field] !== undefined) continue;
    const name = routeFile ? waypoints.at(point)!.name : 'a point';
    const message = `The route ${verb} at ${name}, which is not an airport in the database: give ${field}.`;
    return invalid(message, field);
  }
  const { aloft } = request;
  // Text that does not name the departure is what is left of the route. A file is the whole of it.
  const flown = departure ? [departure, ...waypoints] : waypoints;
  const to = arrival ?? sources.navdata.airport(request.to!);
  request.waypoints =
    aloft && to && (departure || routeFile) ? waypointsAhead([...flown, to], aloft) : waypoints;
  return ok({ request, skipped });
}

export type FlightAnswerer = (
  request: unknown,
  skipped: ReadRoute['skipped'],
) => Promise<Result<{ flags?: Flag[] }>>;

/** Lets a command that takes `from`, `to` and `waypoints` take a route, and say what it skipped. */
export async function answerWithRoute(
  input: unknown,
  sources: RouteRequestSources,
  answer: FlightAnswerer,
): Promise<Result<object>> {
  const expanded = await expandRoute(input, sources);
  if (!expanded.success) return expanded;
  const { request, skipped } = expanded.data;
  const answered = await answer(request, skipped);
  if (!answered.success) return answered;
  const { flags = [] } = answered.data;
  const isFlagged = flags.some(({ code }) => code === 'routeSkipped');
  return ok({
    ...answered.data,
    flags: isFlagged ? flags : [...flags, ...skippedFlags(skipped)],
    skipped: skipped.map(({ word }) => word),
  });
}
