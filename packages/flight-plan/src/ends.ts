import { distanceNm } from '@turboprop/aero';
import {
  isRouted,
  pathOf,
  PLAN_SIDES,
  type Flaps,
  type FlightPlan,
  type PlanEnd,
  type PlanSide,
  type RoutedPlan,
  type Runway,
  type RunwayUse,
} from '@turboprop/domain';
import { roughTimeAt, routeLengthNm } from '@turboprop/weather';

export const runwayUseOf = (side: PlanSide): RunwayUse =>
  side === 'departure' ? 'takeoff' : 'landing';

/** The usual setting comes first. */
export const FLAP_CHOICES: Record<RunwayUse, readonly Flaps[]> = {
  takeoff: ['approach', 'up'],
  landing: ['down', 'up'],
};

export const availableFt = (runway: Runway, side: PlanSide): number =>
  side === 'departure' ? runway.lengthFt : runway.landingFt;

/** An airport with its longest paved runway and the usual flaps. */
export function defaultEnd(airport: PlanEnd['airport'], side: PlanSide): PlanEnd {
  const paved = (runway: Runway) => Number(runway.surface === 'paved');
  const [runway] = [...airport.runways].sort(
    (a, b) => paved(b) - paved(a) || availableFt(b, side) - availableFt(a, side),
  );
  return { airport, runway: runway!, flaps: FLAP_CHOICES[runwayUseOf(side)][0]! };
}

/** The database's figures for an end's runway. */
export const listedRunway = ({ airport, runway }: PlanEnd): Runway =>
  airport.runways.find(({ ident }) => ident === runway.ident) ?? runway;

/** The ends that a plan has so far. */
export const sidesOf = (plan: FlightPlan): PlanSide[] => PLAN_SIDES.filter((side) => plan[side]);

/** When one end's runway is used: the departure time, or an estimate that needs no cruise level. */
export function endTime(plan: RoutedPlan, side: PlanSide): Date {
  if (side === 'departure') return new Date(plan.etd);
  const arrivesAt = roughTimeAt(plan.etd, routeLengthNm(pathOf(plan)));
  return side === 'alternate' && plan.alternate
    ? roughTimeAt(arrivesAt.toISOString(), distanceNm(plan.arrival.airport, plan.alternate.airport))
    : arrivesAt;
}

export const endTimeIfKnown = (plan: FlightPlan, side: PlanSide): string | undefined =>
  isRouted(plan) ? endTime(plan, side).toISOString() : undefined;
