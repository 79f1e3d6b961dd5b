import { formatQuantity } from '@turboprop/aero';
import {
  cruiseOptionsSchema,
  DEFAULT_CRUISE_OPTIONS,
  DISCLAIMER,
  fail,
  invalid,
  MAX_WAYPOINTS,
  ok,
  parse,
  STORED_UNITS,
  variantSchema,
  waypointSchema,
  type Flag,
  type Result,
  type Variant,
} from '@turboprop/domain';
import type { Navdata, Terrain } from '@turboprop/navdata';
import { sourceLabel, type Performance } from '@turboprop/tables';
import { z } from 'zod';
import { buildAirField } from './air-field.ts';
import { EXCLUSION_REASONS, exclusionDetail } from './exclusion.ts';
import { describeReserve } from './fuel-budget.ts';
import { rankAltitudes, type Ranking } from './ranking.ts';
import { surveyRoute, type RouteEnd } from './survey.ts';
import { tripSources } from './trip-flags.ts';
import { takeoffWeightLb, type Trip } from './trip.ts';

const airportCode = z.string().trim().min(1).max(20);
const elevationFt = z.number().min(-2000).max(20_000).optional();

const rankRequestSchema = z.strictObject({
  ...cruiseOptionsSchema.partial().shape,
  variant: variantSchema,
  from: airportCode,
  to: airportCode,
  fromElevationFt: elevationFt,
  toElevationFt: elevationFt,
  zeroFuelWeightLb: z.number().positive(),
  fuelLb: z.number().min(0),
  taxiFuelLb: z.number().min(0).optional(),
  waypoints: z.array(waypointSchema).max(MAX_WAYPOINTS).default([]),
  rvsmApproved: z.boolean().default(false),
});
type RankRequest = z.infer<typeof rankRequestSchema>;

interface RankSources {
  performanceOf(variant: Variant): Promise<Performance>;
  navdata: Navdata;
  terrain: Terrain;
  /** Dates the magnetic variation. */
  now: Date;
}

function routeEndOf(request: RankRequest, end: 'from' | 'to', navdata: Navdata): Result<RouteEnd> {
  const airport = navdata.airport(request[end]);
  if (!airport)
    return fail({ kind: 'notFound', message: `No airport has the code ${request[end]}.` });
  const field = `${end}ElevationFt` as const;
  const elevFt = request[field] ?? airport.elevFt;
  if (elevFt === null) {
    return invalid(`The elevation of ${airport.icao} is not known: give ${field}.`, field);
  }
  return ok({ name: airport.icao, lat: airport.lat, lon: airport.lon, elevFt });
}

/** A request has no load sheet to check these. */
function limitFlags(trip: Trip): Flag[] {
  const { limits } = trip.performance.airframe;
  const checks = [
    ['zeroFuelWeight', 'Maximum zero-fuel weight', trip.zeroFuelWeightLb - limits.zeroFuelLb],
    ['rampWeight', 'Maximum ramp weight', trip.zeroFuelWeightLb + trip.fuelLb - limits.rampLb],
    ['takeoffWeight', 'Maximum takeoff weight', takeoffWeightLb(trip) - limits.takeoffLb],
    ['tankCapacity', 'Tank capacity', trip.fuelLb - limits.usableFuelLb],
  ] as const;
  return checks
    .filter(([, , overLb]) => overLb > 0)
    .map(([code, name, overLb]) => ({
      level: 'danger',
      code,
      message: `${name} exceeded by ${formatQuantity(overLb, 'weight', trip.units, { round: 'up' })}`,
    }));
}

const toAnswer = (trip: Trip, ranking: Ranking) => ({
  options: ranking.options.map((flight, place) => ({
    altitudeFt: flight.altitudeFt,
    timeMin: flight.timeMin,
    fuelLb: flight.fuelLb,
    score: flight.score,
    recommended: place === 0,
    landingFuelLb: flight.landingFuelLb,
    tasKt: flight.tasKt,
    headwindKt: flight.headwindKt,
    climb: flight.climb,
    cruise: flight.cruise,
    descent: flight.descent,
    tags: flight.tags,
  })),
  excluded: ranking.excluded.map((level) => ({
    altitudeFt: level.altitudeFt,
    reason: EXCLUSION_REASONS[level.kind],
    detail: exclusionDetail(level, trip.units),
  })),
  shortfall: ranking.shortfall ?? null,
  distanceNm: ranking.distanceNm,
  highestElevationFt: ranking.highestElevationFt,
  ceilingFt: ranking.ceilingFt ?? null,
  reserveLb: ranking.reserve.fuelLb,
  reserveBasis: describeReserve(ranking.reserve, trip.units),
  maxTripFuelLb: ranking.maxTripFuelLb,
  zeroWind: ranking.zeroWind,
  flags: [...limitFlags(trip), ...ranking.flags],
  sources: tripSources(trip).map(sourceLabel),
  disclaimer: DISCLAIMER,
});

/** Checks and answers one request of `turboprop rank`. */
export async function answerRanking(
  input: unknown,
  { performanceOf, navdata, terrain, now }: RankSources,
): Promise<Result<ReturnType<typeof toAnswer>>> {
  const parsed = parse(rankRequestSchema, input);
  if (!parsed.success) return parsed;
  const request = parsed.data;
  const from = routeEndOf(request, 'from', navdata);
  if (!from.success) return from;
  const to = routeEndOf(request, 'to', navdata);
  if (!to.success) return to;
  const survey = surveyRoute(from.data, request.waypoints, to.data, terrain, now);
  if (!survey.success) return survey;

  const performance = await performanceOf(request.variant);
  const trip: Trip = {
    survey: survey.data,
    air: buildAirField(survey.data.route, { kind: 'typed', levels: request.winds ?? [] }),
    performance,
    zeroFuelWeightLb: request.zeroFuelWeightLb,
    fuelLb: request.fuelLb,
    taxiFuelLb: request.taxiFuelLb ?? performance.airframe.taxiFuelLb,
    cruise: { ...DEFAULT_CRUISE_OPTIONS, ...request },
    rvsmApproved: request.rvsmApproved,
    units: STORED_UNITS,
  };
  const ranking = rankAltitudes(trip);
  return ranking.success ? ok(toAnswer(trip, ranking.data)) : ranking;
}
