import { loadingOf, totalLb } from '@turboprop/calculators';
import {
  enRouteCorrectionsKey,
  invalid,
  ok,
  STORED_UNITS,
  type Briefing,
  type FlightLog,
  type FlightPrediction,
  type ReportProfile,
  type Result,
  type RoutedPlan,
  type UnitPrefs,
} from '@turboprop/domain';
import type { Terrain } from '@turboprop/navdata';
import {
  buildAirField,
  flyProfile,
  learnFactors,
  routeEndOf,
  surveyRoute,
  terrainProfile,
  warmestDevC,
  type AirField,
  type FlightProfile,
  type Route,
  type Surroundings,
  type Survey,
  type TerrainPoint,
  type Trip,
  type Winds,
} from '@turboprop/planner';
import type { Performance } from '@turboprop/tables';
import { briefingOf } from './briefing.ts';
import { isFuelBlank } from './fuel/amounts.ts';
import { fuelledTrip } from './fuel/fuelled-trip.ts';

export interface PlanContext {
  performance: Performance;
  terrain: Terrain;
  /** Any aircraft's. Only those of the plan's own count. */
  flightLogs: readonly FlightLog[];
  units?: UnitPrefs;
}

export const surveyPlan = (
  plan: Pick<RoutedPlan, 'departure' | 'waypoints' | 'arrival' | 'etd'>,
  terrain: Terrain,
): Result<Survey> =>
  surveyRoute(
    routeEndOf(plan.departure.airport),
    plan.waypoints,
    routeEndOf(plan.arrival.airport),
    terrain,
    new Date(plan.etd),
  );

/** Typed winds replace the forecast. */
export function planWinds(
  { briefing, etd }: { briefing: Pick<Briefing, 'sample' | 'winds'> | undefined; etd: string },
  typed?: RoutedPlan['cruise']['winds'],
): Winds {
  if (typed?.length) return { kind: 'typed', levels: typed };
  if (briefing?.winds.status !== 'fetched') return { kind: 'none' };
  const kind = briefing.sample ? 'sample' : 'forecast';
  return { kind, columns: briefing.winds.items, departsAt: new Date(etd) };
}

/** Joins a plan's load and settings to its route and air, which a screen keeps between changes. */
export function planTrip(
  {
    aircraft,
    load,
    cruise,
    fuelPolicy,
  }: Pick<RoutedPlan, 'aircraft' | 'load' | 'cruise' | 'fuelPolicy'>,
  survey: Survey,
  air: AirField,
  { performance, flightLogs, units = STORED_UNITS }: Omit<PlanContext, 'terrain'>,
): Trip {
  const { items } = loadingOf(performance.airframe, aircraft, load);
  const learned = learnFactors(aircraft, flightLogs);
  return {
    survey,
    air,
    performance,
    zeroFuelWeightLb: totalLb(items),
    fuelLb: load.fuelLb,
    taxiFuelLb: load.taxiFuelLb,
    cruise,
    fuelPolicy,
    rvsmApproved: aircraft.rvsmApproved,
    factors: learned.applies ? learned.factors : undefined,
    units,
  };
}

/** What a plan's other legs are flown over and in. */
export const planSurroundings = (plan: RoutedPlan, terrain: Terrain): Surroundings => ({
  terrain,
  winds: planWinds({ briefing: briefingOf(plan), etd: plan.etd }, plan.cruise.winds),
  at: new Date(plan.etd),
});

/** A plan as a trip, worked out afresh. */
export function tripOfPlan(plan: RoutedPlan, context: PlanContext): Result<Trip> {
  const survey = surveyPlan(plan, context.terrain);
  if (!survey.success) return survey;
  const around = planSurroundings(plan, context.terrain);
  const air = buildAirField(survey.data.route, around.winds);
  return fuelledTrip(
    planTrip(plan, survey.data, air, context),
    plan.alternate?.airport,
    around,
    plan.choice,
  );
}

export interface PlannedFlight extends FlightProfile {
  trip: Trip;
  terrain: TerrainPoint[];
  /** The departure, each waypoint and the destination. */
  stops: ReportProfile['stops'];
  /** The warmest air that the route has at the height of its highest terrain. */
  terrainIsaDevC: number;
  /** What the flight log compares the flight with. */
  prediction: FlightPrediction;
}

const stopsOf = ({ legs }: Route) =>
  [
    { place: legs[0]!.from, nm: 0 },
    ...legs.map(({ to, startNm, distanceNm }) => ({ place: to, nm: startNm + distanceNm })),
  ].map(({ place: { name, lat, lon }, nm }, index) => ({
    name: name ?? `Waypoint ${index}`,
    lat,
    lon,
    nm,
  }));

/** A plan's chosen level or step climb, flown in full: what a report and the 3D preview show. */
export function flyPlan(plan: RoutedPlan, context: PlanContext): Result<PlannedFlight> {
  if (!plan.choice) return invalid('Choose a cruise level first.', 'choice');
  if (isFuelBlank(plan.load)) return invalid('The fuel has not been loaded yet.', 'fuelLb');
  const trip = tripOfPlan(plan, context);
  if (!trip.success) return trip;
  const { survey, air } = trip.data;
  const profile = flyProfile(trip.data, plan.choice);
  if (!profile.success) return profile;
  const { aircraft, departure, arrival } = plan;
  return ok({
    ...profile.data,
    trip: trip.data,
    terrain: terrainProfile(survey, context.terrain),
    stops: stopsOf(survey.route),
    terrainIsaDevC: warmestDevC(air, profile.data.highestElevationFt),
    prediction: {
      planId: plan.id,
      configId: aircraft.id,
      variant: aircraft.variant,
      tableSetId: aircraft.tableSetId,
      corrections: enRouteCorrectionsKey(aircraft.corrections),
      route: `${departure.airport.icao}–${arrival.airport.icao}`,
      plannedTimeMin: profile.data.flight.tableTimeMin,
      plannedFuelLb: profile.data.flight.tableFuelLb,
    },
  });
}
