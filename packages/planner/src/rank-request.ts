import {
  DISCLAIMER,
  invalid,
  latLonSchema,
  ok,
  parse,
  STORED_UNITS,
  type Result,
} from '@turboprop/domain';
import { sourceLabel } from '@turboprop/tables';
import { z } from 'zod';
import { describeBreakEven, findBreakEven } from './advice/break-even.ts';
import { bestChange, stayingFlight } from './advice/in-flight.ts';
import { buildAirField } from './air-field.ts';
import { EXCLUSION_REASONS, exclusionDetail } from './exclusion.ts';
import { filingRules } from './filing.ts';
import { flightRequestSchema, requestedFlight, type RequestSources } from './flight-request.ts';
import { describeReserve } from './fuel-budget.ts';
import { withAlternate } from './fuel/alternate.ts';
import { fuelAnswer } from './fuel/fuel-answer.ts';
import { rankAltitudes, type Ranking } from './ranking.ts';
import { routeEndOf, surveyRoute } from './survey.ts';
import { tripSources } from './trip-flags.ts';
import type { Trip } from './trip.ts';
import { LEVEL_STEP_FT, TOP_LEVEL_FT } from './wind-column.ts';

const levelFt = z.number().positive().max(TOP_LEVEL_FT);
const wholeLevelFt = levelFt.multipleOf(LEVEL_STEP_FT);

const rankRequestSchema = flightRequestSchema.extend({
  /** In flight, in place of `from`. */
  aloft: latLonSchema.extend({ altitudeFt: levelFt }).optional(),
  /** A level, and the one to measure its break-even wind against. */
  compareFt: z.tuple([wholeLevelFt, wholeLevelFt]).optional(),
});
type RankRequest = z.infer<typeof rankRequestSchema>;

/** Of the levels asked for or, in flight, of the best change of level against staying. */
function breakEvenOf(trip: Trip, ranking: Ranking, { compareFt }: RankRequest) {
  const change = bestChange(trip, ranking);
  const stay = stayingFlight(ranking);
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
  sources: RequestSources,
): Promise<Result<ReturnType<typeof toAnswer> & ReturnType<typeof fuelAnswer>>> {
  const parsed = parse(rankRequestSchema, input);
  if (!parsed.success) return parsed;
  const request = parsed.data;
  const { performanceOf, navdata, terrain, now } = sources;
  const { aloft } = request;
  if (aloft && request.from) return invalid('Give from or aloft, not both.', 'aloft');
  const flight = requestedFlight(request, sources);
  if (!flight.success) return flight;
  const { from, to, alternate, waypoints, cruise, fuelPolicy } = flight.data;
  const start = aloft ?? (from && routeEndOf(from));
  if (!start) return invalid('Give from, or aloft for a flight that is in the air.', 'from');
  const survey = surveyRoute(start, waypoints, routeEndOf(to), terrain, now);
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
    cruise,
    fuelPolicy,
    rvsmApproved: request.rvsmApproved,
    units: STORED_UNITS,
  };
  const around = { navdata, terrain, winds, at: now };
  const trip = alternate ? withAlternate(direct, routeEndOf(alternate), around) : ok(direct);
  if (!trip.success) return trip;
  const ranking = rankAltitudes(trip.data);
  if (!ranking.success) return ranking;
  return ok({
    ...toAnswer(trip.data, ranking.data, request),
    ...fuelAnswer(trip.data, ranking.data.toFile, around),
  });
}
