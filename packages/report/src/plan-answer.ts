import { DISCLAIMER, ok, parse, type Result, type SkippedWord } from '@turboprop/domain';
import {
  planFlags,
  planLimits,
  planOfRequest,
  planRequestSchema,
  planSurroundings,
  tripOfPlan,
  type PlanContext,
} from '@turboprop/flight-plan';
import {
  fuelAnswer,
  rankAltitudes,
  requestedFlight,
  type RequestSources,
} from '@turboprop/planner';
import { workReport } from './contents/build-report.ts';
import { runwayResult } from './contents/runway-sections.ts';

/** Checks and answers one request of `turboprop plan`. With no level to file, there is no report. */
export async function answerPlan(
  input: unknown,
  sources: RequestSources & { newId: () => string; skipped?: SkippedWord[] },
): Promise<Result<Record<string, unknown>>> {
  const parsed = parse(planRequestSchema, input);
  if (!parsed.success) return parsed;
  const request = parsed.data;
  const flight = requestedFlight(request, sources);
  if (!flight.success) return flight;
  const now = request.now ?? sources.now;
  const performance = await sources.performanceOf(request.variant);
  const plan = planOfRequest(request, flight.data, { ...sources, performance, now });
  if (!plan.success) return plan;

  const context: PlanContext = { performance, terrain: sources.terrain, flightLogs: [] };
  const trip = tripOfPlan(plan.data, context);
  if (!trip.success) return trip;
  const ranking = rankAltitudes(trip.data);
  if (!ranking.success) return ranking;
  const { toFile, noLevel } = ranking.data;
  const altitudeFt = request.altitudeFt ?? toFile?.altitudeFt;
  const limits = planLimits(plan.data, performance);
  const fuel = fuelAnswer(
    trip.data,
    altitudeFt === undefined ? undefined : { altitudeFt, steps: [] },
    { ...planSurroundings(plan.data, sources.terrain), navdata: sources.navdata },
    { ...limits, items: request.zeroFuelCgIn === undefined ? undefined : limits.items },
  );
  const shared = { fileAltitudeFt: toFile?.altitudeFt ?? null, ...fuel, disclaimer: DISCLAIMER };
  if (altitudeFt === undefined) {
    const flags = [
      { ...noLevel!, level: 'danger' },
      ...planFlags(plan.data, { now, units: trip.data.units }),
      ...ranking.data.flags,
    ];
    return ok({ altitudeFt: null, flags, takeoff: null, landing: null, report: null, ...shared });
  }

  const worked = workReport(
    { ...plan.data, choice: { altitudeFt, steps: [] } },
    { ...context, withoutCg: request.zeroFuelCgIn === undefined },
    { id: sources.newId(), generatedAt: now.toISOString() },
  );
  if (!worked.success) return worked;
  const { report, facts } = worked.data;
  return ok({
    altitudeFt,
    timeMin: facts.flown.flight.timeMin,
    tripFuelLb: facts.flown.flight.fuelLb,
    flags: report.flags,
    takeoff: runwayResult(facts, 'departure'),
    landing: runwayResult(facts, 'arrival'),
    report,
    ...shared,
  });
}
