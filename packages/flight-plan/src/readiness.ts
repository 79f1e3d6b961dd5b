import { hasPilot } from '@turboprop/calculators';
import {
  BRIEFING_ITEMS,
  isRouted,
  STORED_UNITS,
  type AircraftConfig,
  type FlightPlan,
  type PlanSide,
} from '@turboprop/domain';
import { buildRoute } from '@turboprop/planner';
import { briefingTime, isStale } from '@turboprop/weather';
import { awaitsAircraftChoice } from './aircraft-changes.ts';
import { isAwaited, isBriefed } from './briefing.ts';
import { sidesOf } from './ends.ts';
import { isFuelBlank } from './fuel/amounts.ts';
import type { StepName } from './given/given-value.ts';
import { unconfirmedValues } from './given/values.ts';
import { routePoints } from './plan.ts';
import { runwayWeather } from './runway-weather.ts';

/** What the pilot must still do, and the part of the step where it is done. */
export interface Missing {
  message: string;
  at: PlanSide | 'question' | 'cabin' | 'fuel' | 'route' | 'time' | 'briefing' | 'level';
}

interface Step {
  name: StepName;
  title: string;
  /** Each step may count on those before it being complete. */
  lacks(plan: FlightPlan): Missing | false | undefined;
}

const SIDE_NAMES = { departure: 'departure', arrival: 'destination', alternate: 'alternate' };

export const STEPS: readonly Step[] = [
  {
    name: 'load',
    title: 'Aircraft and load',
    lacks: ({ aircraft, load }) =>
      !hasPilot(aircraft, load)
        ? { at: 'cabin', message: 'The pilot’s seat is empty. Tap it and enter a weight.' }
        : !isFuelBlank(load) &&
          load.fuelLb <= load.taxiFuelLb && {
            at: 'fuel',
            message: 'Enter more fuel than the taxi takes, or leave it blank.',
          },
  },
  {
    name: 'airports',
    title: 'Airports and runways',
    lacks(plan) {
      const at = (['departure', 'arrival'] as const).find((side) => !plan[side]);
      if (at) return { at, message: `Choose the ${SIDE_NAMES[at]} airport.` };
      return (
        plan.alternate?.airport.icao === plan.arrival!.airport.icao && {
          at: 'alternate',
          message: 'The alternate must be another airport than the destination.',
        }
      );
    },
  },
  {
    name: 'waypoints',
    title: 'Waypoints',
    lacks(plan) {
      const route = buildRoute(routePoints(plan));
      return !route.success && { at: 'route', message: route.error.message };
    },
  },
  {
    name: 'time',
    title: 'Departure time',
    lacks: ({ etd }) => !etd && { at: 'time', message: 'Enter the date and time of departure.' },
  },
  {
    name: 'weather',
    title: 'Weather',
    lacks(plan) {
      if (!isRouted(plan) || !isBriefed(plan)) {
        return { at: 'briefing', message: 'The weather has not been fetched or pasted yet.' };
      }
      const at = sidesOf(plan).find((side) => runwayWeather(plan, side).status === 'confirm');
      return at && { at, message: `Confirm the ${SIDE_NAMES[at]} conditions.` };
    },
  },
  {
    name: 'cruise',
    title: 'Cruise altitude',
    lacks: ({ choice, load, inTanksLb }) =>
      isFuelBlank(load)
        ? { at: 'fuel', message: 'Load the fuel for this flight.' }
        : !choice && {
            at: 'level',
            message:
              load.fuelLb === inTanksLb
                ? 'Load the fuel, or choose a cruise level.'
                : 'Choose a cruise level.',
          },
  },
  { name: 'summary', title: 'Summary', lacks: () => undefined },
];

export const stepIndex = (name: StepName): number => STEPS.findIndex((step) => step.name === name);

/** `saved` is the plan's aircraft as it is now stored, where that is known. */
export function missingAt(
  plan: FlightPlan,
  index: number,
  saved?: AircraftConfig,
): Missing | undefined {
  const step = STEPS[index]!;
  if (step.name === 'load' && awaitsAircraftChoice(plan, saved, STORED_UNITS)) {
    return { at: 'question', message: 'Say which figures of the aircraft to plan with.' };
  }
  const doubtful = unconfirmedValues(plan).find((value) => value.step === step.name);
  if (doubtful) return { at: 'question', message: `Keep or remove ${doubtful.label(plan)}.` };
  return step.lacks(plan) || undefined;
}

/** The first step that is not complete. */
export const furthestStep = (plan: FlightPlan, saved?: AircraftConfig): number =>
  STEPS.findIndex((_, index) => index === STEPS.length - 1 || missingAt(plan, index, saved));

/** Whether the server should be asked: its part is lacking, stale, or for another time. */
export function needsFetch({ fetched, givenFor, etd }: FlightPlan, now: Date): boolean {
  if (!fetched || BRIEFING_ITEMS.some((item) => isAwaited(fetched[item]))) return true;
  const fetchedAt = briefingTime(fetched);
  return !fetchedAt || isStale(fetchedAt, now) || (givenFor.fetched?.at ?? etd) !== etd;
}
