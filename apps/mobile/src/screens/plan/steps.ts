import { hasPilot } from '@turboprop/calculators';
import { isRouted, type FlightPlan } from '@turboprop/domain';
import { runwayWeather } from '@turboprop/flight-plan';
import { buildRoute } from '@turboprop/planner';
import { routePoints } from './plan-edits.ts';

interface Step {
  title: string;
  /** What the pilot must still do before the next step, if anything. */
  missing(plan: FlightPlan): string | undefined;
}

function unconfirmedSide(plan: FlightPlan): string | undefined {
  const sides = ['departure', 'arrival'] as const;
  return sides.find((side) => isRouted(plan) && runwayWeather(plan, side).status === 'confirm');
}

/** Each step may count on those before it being complete. */
export const STEPS: readonly Step[] = [
  {
    title: 'Aircraft and load',
    missing: ({ aircraft, load }) =>
      !hasPilot(aircraft, load)
        ? 'The pilot’s seat is empty. Tap it and enter a weight.'
        : load.fuelLb <= load.taxiFuelLb
          ? 'Enter the fuel on board.'
          : undefined,
  },
  {
    title: 'Airports and runways',
    missing: ({ departure, arrival }) =>
      !departure
        ? 'Choose the departure airport.'
        : !arrival
          ? 'Choose the destination airport.'
          : undefined,
  },
  {
    title: 'Waypoints',
    missing: (plan) => {
      const route = buildRoute(routePoints(plan));
      return route.success ? undefined : route.error.message;
    },
  },
  {
    title: 'Departure time',
    missing: ({ etd }) => (etd ? undefined : 'Enter the date and time of departure.'),
  },
  {
    title: 'Weather',
    missing: (plan) => {
      if (!plan.briefing) return 'The weather has not been fetched yet.';
      const side = unconfirmedSide(plan);
      const section = side === 'departure' ? 'Takeoff' : 'Landing';
      return side && `Scroll to ${section} and confirm the ${side} conditions.`;
    },
  },
  {
    title: 'Cruise altitude',
    missing: ({ choice }) => (choice ? undefined : 'Choose a cruise level.'),
  },
  { title: 'Summary', missing: () => undefined },
];

/** The first step that is not complete. */
export const furthestStep = (plan: FlightPlan): number =>
  STEPS.findIndex((step, index) => index === STEPS.length - 1 || step.missing(plan));
