import {
  DEFAULT_CRUISE_OPTIONS,
  DEFAULT_FUEL_POLICY,
  PLAN_VERSION,
  type AircraftConfig,
  type FlightPlan,
  type FuelPolicy,
  type Load,
  type Waypoint,
} from '@turboprop/domain';

interface PlanStart {
  id: string;
  aircraft: AircraftConfig;
  load: Load;
  /** The pilot's own, from the settings. The plan keeps a copy, which it may override. */
  fuelPolicy?: FuelPolicy;
  now: Date;
}

export const newPlan = ({ id, aircraft, load, fuelPolicy, now }: PlanStart): FlightPlan => ({
  version: PLAN_VERSION,
  id,
  status: 'draft',
  aircraft,
  typedItemIds: [],
  load: { ...load, tripFuelLb: 0 },
  fuelPolicy: fuelPolicy ?? DEFAULT_FUEL_POLICY,
  waypoints: [],
  pasted: [],
  cruise: DEFAULT_CRUISE_OPTIONS,
  givenFor: {},
  updatedAt: now.toISOString(),
});

export const planTitle = ({ departure, arrival }: FlightPlan): string =>
  departure || arrival
    ? `${departure?.airport.icao ?? '…'} to ${arrival?.airport.icao ?? '…'}`
    : 'No route yet';

/** From departure to destination, once both are chosen. */
export const routePoints = ({
  departure,
  waypoints,
  arrival,
}: Pick<FlightPlan, 'departure' | 'waypoints' | 'arrival'>): Waypoint[] => [
  { ...departure!.airport, name: departure!.airport.icao },
  ...waypoints,
  { ...arrival!.airport, name: arrival!.airport.icao },
];
