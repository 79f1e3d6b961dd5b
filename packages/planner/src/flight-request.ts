import {
  cruiseOptionsSchema,
  DEFAULT_CRUISE_OPTIONS,
  DEFAULT_FUEL_POLICY,
  fail,
  fuelPolicySchema,
  invalid,
  MAX_WAYPOINTS,
  ok,
  variantSchema,
  waypointSchema,
  type CruiseOptions,
  type FuelPolicy,
  type PlanEnd,
  type Result,
  type Variant,
  type Waypoint,
} from '@turboprop/domain';
import type { Navdata, Terrain } from '@turboprop/navdata';
import type { Performance } from '@turboprop/tables';
import { z } from 'zod';

const airportCode = z.string().trim().min(1).max(20);
const elevationFt = z.number().min(-2000).max(20_000).optional();

/** What the requests of `turboprop rank` and `turboprop plan` share. */
export const flightRequestSchema = z.strictObject({
  ...cruiseOptionsSchema.partial().shape,
  variant: variantSchema,
  from: airportCode.optional(),
  to: airportCode,
  fromElevationFt: elevationFt,
  toElevationFt: elevationFt,
  alternate: airportCode.optional(),
  alternateElevationFt: elevationFt,
  /** A part that is left out is the default's. */
  fuelPolicy: fuelPolicySchema.partial().strict().optional(),
  zeroFuelWeightLb: z.number().positive(),
  fuelLb: z.number().min(0),
  taxiFuelLb: z.number().min(0).optional(),
  waypoints: z.array(waypointSchema).max(MAX_WAYPOINTS).default([]),
  rvsmApproved: z.boolean().default(false),
  /** The east and west rule reversed. */
  swapDirections: z.boolean().optional(),
});
type FlightRequest = z.infer<typeof flightRequestSchema>;

export interface RequestSources {
  performanceOf(variant: Variant): Promise<Performance>;
  navdata: Navdata;
  terrain: Terrain;
  now: Date;
}

/** A request with its airports looked up and its defaults filled in. */
export interface RequestedFlight {
  from?: PlanEnd['airport'];
  to: PlanEnd['airport'];
  alternate?: PlanEnd['airport'];
  waypoints: Waypoint[];
  cruise: CruiseOptions;
  fuelPolicy: FuelPolicy;
}

function airportOf(request: FlightRequest, end: 'from' | 'to' | 'alternate', navdata: Navdata) {
  const code = request[end];
  if (code === undefined) return ok(undefined);
  const airport = navdata.airport(code);
  if (!airport) return fail({ kind: 'notFound', message: `No airport has the code ${code}.` });
  const field = `${end}ElevationFt` as const;
  const elevFt = request[field] ?? airport.elevFt;
  return elevFt === null
    ? invalid(`The elevation of ${airport.icao} is not known: give ${field}.`, field)
    : ok({ ...airport, elevFt });
}

export function requestedFlight(
  request: FlightRequest,
  { navdata }: RequestSources,
): Result<RequestedFlight> {
  if (request.swapDirections && request.directionRule) {
    return invalid('Give swapDirections or directionRule, not both.', 'directionRule');
  }
  const from = airportOf(request, 'from', navdata);
  if (!from.success) return from;
  const to = airportOf(request, 'to', navdata);
  if (!to.success) return to;
  const alternate = airportOf(request, 'alternate', navdata);
  if (!alternate.success) return alternate;
  return ok({
    from: from.data,
    to: to.data!,
    alternate: alternate.data,
    waypoints: request.waypoints,
    cruise: cruiseOptionsSchema.parse({
      ...DEFAULT_CRUISE_OPTIONS,
      ...request,
      ...(request.swapDirections && { directionRule: 'westOdd' }),
    }),
    fuelPolicy: { ...DEFAULT_FUEL_POLICY, ...request.fuelPolicy },
  });
}
