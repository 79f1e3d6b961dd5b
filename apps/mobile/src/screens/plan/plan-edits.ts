import {
  DEFAULT_CRUISE_OPTIONS,
  type AircraftConfig,
  type FlightPlan,
  type Load,
  type PlanEnd,
  type Waypoint,
} from '@turboprop/domain';

export type PlanPatch = Partial<FlightPlan>;

export interface StepProps<Plan = FlightPlan> {
  plan: Plan;
  onChange: (patch: PlanPatch) => void;
}

export const newPlan = (id: string, aircraft: AircraftConfig, load: Load): FlightPlan => ({
  id,
  status: 'draft',
  aircraft,
  load: { ...load, tripFuelLb: 0 },
  waypoints: [],
  cruise: DEFAULT_CRUISE_OPTIONS,
  updatedAt: new Date().toISOString(),
});

export const planTitle = ({ departure, arrival }: FlightPlan): string =>
  departure || arrival
    ? `${departure?.airport.icao ?? '…'} to ${arrival?.airport.icao ?? '…'}`
    : 'No route yet';

/** From departure to destination, once both are chosen. */
export const routePoints = ({ departure, waypoints, arrival }: FlightPlan): Waypoint[] => [
  { ...departure!.airport, name: departure!.airport.icao },
  ...waypoints,
  { ...arrival!.airport, name: arrival!.airport.icao },
];

const withoutConditions = (end?: PlanEnd) => end && { ...end, conditions: undefined };

const routeOf = ({ departure, arrival, waypoints }: FlightPlan) =>
  JSON.stringify([departure?.airport, arrival?.airport, waypoints]);

/** Applies an edit, and drops whatever was worked out from the things that it changed. */
export function editPlan(plan: FlightPlan, patch: PlanPatch): FlightPlan {
  const next = { ...plan, ...patch, updatedAt: new Date().toISOString() };
  const retimed = next.etd !== plan.etd;
  const moved = retimed || routeOf(next) !== routeOf(plan);
  // A new route drops the briefing, and with it the label on conditions taken from sample weather.
  if (retimed || (moved && plan.briefing?.sample)) {
    next.departure = withoutConditions(next.departure);
    next.arrival = withoutConditions(next.arrival);
  }
  if (moved) next.briefing = undefined;

  const inputs = ['aircraft', 'load', 'briefing', 'cruise'] as const;
  if (!patch.choice && (moved || inputs.some((name) => next[name] !== plan[name])))
    next.choice = undefined;
  // The trip fuel is the chosen level's burn, so it goes with the choice.
  if (!next.choice && next.load.tripFuelLb !== 0) next.load = { ...next.load, tripFuelLb: 0 };

  const reached = next.choice ? 'planned' : next.briefing ? 'weatherFetched' : 'draft';
  return { ...next, status: patch.status === 'reported' ? 'reported' : reached };
}

/** An earlier plan's route, without its weather or what the pilot corrected for that day. */
export function routeToRepeat({ departure, arrival, waypoints }: FlightPlan): PlanPatch {
  const afresh = (end?: PlanEnd) =>
    end && {
      airport: end.airport,
      runway: end.airport.runways.find(({ ident }) => ident === end.runway.ident) ?? end.runway,
      flaps: end.flaps,
      wet: false,
    };
  return { departure: afresh(departure), arrival: afresh(arrival), waypoints };
}
