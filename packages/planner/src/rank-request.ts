import {
  cruiseOptionsSchema,
  DEFAULT_CRUISE_OPTIONS,
  DEFAULT_FUEL_POLICY,
  DISCLAIMER,
  fail,
  invalid,
  fuelPolicySchema,
  latLonSchema,
  MAX_WAYPOINTS,
  ok,
  parse,
  STORED_UNITS,
  variantSchema,
  waypointSchema,
  type Result,
  type Variant,
} from '@turboprop/domain';
import type { Navdata, Terrain } from '@turboprop/navdata';
import { sourceLabel, type Performance } from '@turboprop/tables';
import { z } from 'zod';
import { describeBreakEven, findBreakEven } from './advice/break-even.ts';
import { stayingFlight } from './advice/in-flight.ts';
import { buildAirField } from './air-field.ts';
import { EXCLUSION_REASONS, exclusionDetail } from './exclusion.ts';
import { filingRules, isFileable } from './filing.ts';
import { describeReserve } from './fuel-budget.ts';
import { withAlternate } from './fuel/alternate.ts';
import { fuelAnswer } from './fuel/fuel-answer.ts';
import { rankAltitudes, type Ranking } from './ranking.ts';
import { surveyRoute, type RouteEnd } from './survey.ts';
import { tripSources } from './trip-flags.ts';
import type { Trip } from './trip.ts';
import { LEVEL_STEP_FT, TOP_LEVEL_FT } from './wind-column.ts';

const airportCode = z.string().trim().min(1).max(20);
const elevationFt = z.number().min(-2000).max(20_000).optional();
const levelFt = z.number().positive().max(TOP_LEVEL_FT);
const wholeLevelFt = levelFt.multipleOf(LEVEL_STEP_FT);

const rankRequestSchema = z.strictObject({
  ...cruiseOptionsSchema.partial().shape,
  variant: variantSchema,
  from: airportCode.optional(),
  /** In flight, in place of `from`. */
  aloft: latLonSchema.extend({ altitudeFt: levelFt }).optional(),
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
  /** A level, and the one to measure its break-even wind against. */
  compareFt: z.tuple([wholeLevelFt, wholeLevelFt]).optional(),
});
type RankRequest = z.infer<typeof rankRequestSchema>;

interface RankSources {
  performanceOf(variant: Variant): Promise<Performance>;
  navdata: Navdata;
  terrain: Terrain;
  /** Dates the magnetic variation. */
  now: Date;
}

function routeEndOf(
  request: RankRequest,
  end: 'from' | 'to' | 'alternate',
  navdata: Navdata,
): Result<RouteEnd> {
  const code = request[end];
  if (code === undefined)
    return invalid('Give from, or aloft for a flight that is in the air.', end);
  const airport = navdata.airport(code);
  if (!airport) return fail({ kind: 'notFound', message: `No airport has the code ${code}.` });
  const field = `${end}ElevationFt` as const;
  const elevFt = request[field] ?? airport.elevFt;
  if (elevFt === null) {
    return invalid(`The elevation of ${airport.icao} is not known: give ${field}.`, field);
  }
  return ok({ name: airport.icao, lat: airport.lat, lon: airport.lon, elevFt });
}

/** Of the levels asked for or, in flight, of the best change of level against staying. */
function breakEvenOf(trip: Trip, ranking: Ranking, { compareFt, aloft }: RankRequest) {
  const change = ranking.options.find(
    (each) => isFileable(each) && each.altitudeFt !== aloft?.altitudeFt,
  );
  const stay = stayingFlight(trip, ranking);
  const levels = compareFt ?? (change && stay && ([change.altitudeFt, stay.altitudeFt] as const));
  const found = levels && findBreakEven(trip, ranking, levels[0], levels[1]);
  return found ? { ...found, message: describeBreakEven(found, trip) } : null;
}

const toAnswer = (trip: Trip, ranking: Ranking, request: RankRequest) => ({
  fileAltitudeFt: ranking.toFile?.altitudeFt ?? null,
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
    detail: exclusionDetail(level, trip),
  })),
  shortfall: ranking.options.length ? null : ranking.noLevel!.message,
  breakEven: breakEvenOf(trip, ranking, request),
  directionRule: trip.cruise.directionRule ?? trip.survey.airspace.rule,
  assuredFromFt: filingRules(trip).assuredFt,
  distanceNm: ranking.distanceNm,
  highestElevationFt: ranking.highestElevationFt,
  ceilingFt: ranking.ceilingFt ?? null,
  reserveLb: ranking.reserve.fuelLb,
  reserveBasis: describeReserve(ranking.reserve, trip.units),
  maxTripFuelLb: ranking.maxTripFuelLb,
  zeroWind: ranking.zeroWind,
  flags: [...(ranking.noLevel ? [ranking.noLevel] : []), ...ranking.flags],
  sources: tripSources(trip).map(sourceLabel),
  disclaimer: DISCLAIMER,
});

/** Checks and answers one request of `turboprop rank`. */
export async function answerRanking(
  input: unknown,
  { performanceOf, navdata, terrain, now }: RankSources,
): Promise<Result<ReturnType<typeof toAnswer> & ReturnType<typeof fuelAnswer>>> {
  const parsed = parse(rankRequestSchema, input);
  if (!parsed.success) return parsed;
  const request = parsed.data;
  const { aloft, swapDirections } = request;
  if (aloft && request.from) return invalid('Give from or aloft, not both.', 'aloft');
  if (swapDirections && request.directionRule) {
    return invalid('Give swapDirections or directionRule, not both.', 'directionRule');
  }
  const from = aloft ? ok(aloft) : routeEndOf(request, 'from', navdata);
  if (!from.success) return from;
  const to = routeEndOf(request, 'to', navdata);
  if (!to.success) return to;
  const survey = surveyRoute(from.data, request.waypoints, to.data, terrain, now);
  if (!survey.success) return survey;

  const performance = await performanceOf(request.variant);
  const winds = { kind: 'typed', levels: request.winds ?? [] } as const;
  const direct: Trip = {
    survey: survey.data,
    air: buildAirField(survey.data.route, winds),
    performance,
    zeroFuelWeightLb: request.zeroFuelWeightLb,
    fuelLb: request.fuelLb,
    taxiFuelLb: aloft ? 0 : (request.taxiFuelLb ?? performance.airframe.taxiFuelLb),
    cruise: {
      ...DEFAULT_CRUISE_OPTIONS,
      ...request,
      ...(swapDirections && { directionRule: 'westOdd' }),
    },
    fuelPolicy: { ...DEFAULT_FUEL_POLICY, ...request.fuelPolicy },
    rvsmApproved: request.rvsmApproved,
    units: STORED_UNITS,
  };
  const around = { navdata, terrain, winds, at: now };
  const alternate = request.alternate ? routeEndOf(request, 'alternate', navdata) : undefined;
  if (alternate && !alternate.success) return alternate;
  const trip = alternate ? withAlternate(direct, alternate.data, around) : ok(direct);
  if (!trip.success) return trip;
  const ranking = rankAltitudes(trip.data);
  if (!ranking.success) return ranking;
  return ok({
    ...toAnswer(trip.data, ranking.data, request),
    ...fuelAnswer(trip.data, ranking.data.toFile, around),
  });
}
