import { createAircraft } from '@turboprop/calculators';
import {
  climbRequirementSchema,
  EMPTY_LOAD,
  fieldConditionsSchema,
  flapsSchema,
  invalid,
  isRouted,
  ok,
  runwayConditionSchema,
  type FlightPlan,
  type PlanSide,
  type Result,
  type RoutedPlan,
  type SkippedWord,
} from '@turboprop/domain';
import { flightRequestSchema, LEVEL_STEP_FT, type RequestedFlight } from '@turboprop/planner';
import type { Navdata } from '@turboprop/navdata';
import type { Performance } from '@turboprop/tables';
import { pasteBriefing } from '@turboprop/weather';
import { z } from 'zod';
import { setCruise } from './edits/cruise-edits.ts';
import type { PlanEdit } from './edits/plan-edit.ts';
import {
  chooseAirport,
  setClimb,
  setFlaps,
  setRoute,
  setRunway,
  setTime,
} from './edits/route-edits.ts';
import { addPasted, setConditions, setSurface } from './edits/weather-edits.ts';
import { FLAP_CHOICES, runwayUseOf } from './ends.ts';
import { newPlan } from './plan.ts';
import { withEdits } from './settle.ts';

/** With its zone, since a bare time could be local. Seconds may be left out. */
const instant = z
  .string()
  .transform((text) => text.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00'))
  .pipe(z.iso.datetime({ offset: true, error: 'Expected a time such as 2027-03-01T14:30Z' }))
  .transform((text) => new Date(text));

const runwayIdent = z.string().trim().min(1).max(8).optional();

export const planRequestSchema = flightRequestSchema.extend({
  zeroFuelCgIn: z.number().positive().optional(),
  etd: instant.optional(),
  now: instant.optional(),
  briefing: z.string().optional(),
  altitudeFt: z.number().positive().multipleOf(LEVEL_STEP_FT).optional(),
  fromRunway: runwayIdent,
  toRunway: runwayIdent,
  fromFlaps: flapsSchema.extract(['approach', 'up']).optional(),
  toFlaps: flapsSchema.extract(['down', 'up']).optional(),
  fromConditions: fieldConditionsSchema.omit({ windFromReports: true }).strict().optional(),
  toConditions: fieldConditionsSchema.omit({ windFromReports: true }).strict().optional(),
  fromSurface: runwayConditionSchema.strict().optional(),
  toSurface: runwayConditionSchema.strict().optional(),
  fromClimb: climbRequirementSchema.strict().optional(),
});
export type PlanRequest = z.infer<typeof planRequestSchema>;

const PREFIXES = { departure: 'from', arrival: 'to' } as const;

const plainIdent = (ident: string) => ident.toUpperCase().replace(/^(RWY?)?\s*0?/, '');

function endEdits(
  request: PlanRequest,
  plan: FlightPlan,
  side: Exclude<PlanSide, 'alternate'>,
): Result<PlanEdit[]> {
  const prefix = PREFIXES[side];
  const { airport, runway: longest } = plan[side]!;
  const ident = request[`${prefix}Runway`];
  const runway = ident
    ? airport.runways.find((each) => plainIdent(each.ident) === plainIdent(ident))
    : longest;
  if (!runway) {
    const idents = airport.runways.map((each) => each.ident).join(', ');
    return invalid(`${airport.icao} has no runway ${ident}. It has ${idents}.`, `${prefix}Runway`);
  }
  return ok([
    setRunway(side, runway),
    setFlaps(side, request[`${prefix}Flaps`] ?? FLAP_CHOICES[runwayUseOf(side)][0]!),
    setConditions(side, request[`${prefix}Conditions`]),
    setSurface(side, request[`${prefix}Surface`]),
    ...(side === 'departure' ? [setClimb(request.fromClimb)] : []),
  ]);
}

interface RequestSetting {
  performance: Performance;
  navdata: Navdata;
  now: Date;
  newId: () => string;
  /** The words of the request's route that are not flown. */
  skipped?: SkippedWord[];
}

/** The plan that a pilot would have made in the wizard, up to the choice of a level. */
export function planOfRequest(
  request: PlanRequest,
  { from, to, alternate, waypoints, cruise, fuelPolicy }: RequestedFlight,
  { performance: { airframe }, navdata, now, newId, skipped }: RequestSetting,
): Result<RoutedPlan> {
  if (!from) return invalid('from: Missing', 'from');
  const text = request.briefing?.trim();
  const page = text ? pasteBriefing(text, now, navdata) : undefined;
  if (page && !page.success) return page;

  // The whole zero-fuel load stands as the aircraft's own weight. Without a CG, no balance is shown.
  const basics = {
    name: `Variant ${request.variant}`,
    variant: request.variant,
    emptyWeightLb: request.zeroFuelWeightLb,
    emptyArmIn: request.zeroFuelCgIn ?? airframe.envelope[0]!.armIn,
    updatedAt: now.toISOString(),
  };
  const { rvsmApproved, fuelLb, taxiFuelLb = airframe.taxiFuelLb } = request;
  const aircraft = { ...createAircraft(basics, newId), rvsmApproved, fixedItems: [] };
  const load = { ...EMPTY_LOAD, fuelLb, taxiFuelLb };
  let plan = withEdits(
    newPlan({ id: newId(), aircraft, load, fuelPolicy, now }),
    [
      setRoute({ from, to, waypoints, skipped }),
      ...(alternate ? [chooseAirport('alternate', alternate)] : []),
      setTime((request.etd ?? now).toISOString()),
      ...(page ? [addPasted(page.data)] : []),
      setCruise(cruise),
    ],
    now,
  );
  for (const side of ['departure', 'arrival'] as const) {
    const edits = endEdits(request, plan, side);
    if (!edits.success) return edits;
    plan = withEdits(plan, edits.data, now);
  }
  return isRouted(plan) ? ok(plan) : invalid('The route is not complete.');
}
