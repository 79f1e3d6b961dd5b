import { loadingOf, totalLb } from '@turboprop/calculators';
import {
  SAMPLE_WEATHER,
  type Briefing,
  type Flag,
  type PlanSide,
  type RoutedPlan,
  type UnitPrefs,
} from '@turboprop/domain';
import {
  briefingOf,
  runwayToday,
  runwayWeather,
  type PlannedFlight,
  type RunwayToday,
  type RunwayWeather,
} from '@turboprop/flight-plan';
import { describeTag } from '@turboprop/planner';
import type { Performance } from '@turboprop/tables';

/** The two ends that a flight is flown between. */
export type TripSide = Exclude<PlanSide, 'alternate'>;

/** What every section of a report is worked out from. */
export interface FlightFacts {
  plan: RoutedPlan;
  briefing: Briefing | undefined;
  flown: PlannedFlight;
  tables: { performance: Performance; units: UnitPrefs };
  arrivesAt: Date;
  takeoffLb: number;
  landingLb: number;
  weather: Record<TripSide, RunwayWeather>;
  runways: Record<TripSide, RunwayToday>;
  /** The winds and temperatures aloft that are assumed, or held beyond the forecast. */
  airFlags: Flag[];
  /** The labels of any figure that rests on the winds and temperatures aloft. */
  airLabels: string[];
  withoutCg?: boolean;
}

const AIR_CODES = ['zeroWind', 'sampleWeather', 'typedWinds', 'partialWinds', 'isaAssumed'];

export const isAboutAir = ({ code }: Pick<Flag, 'code'>): boolean => AIR_CODES.includes(code);

export function gatherFacts(
  plan: RoutedPlan,
  flown: PlannedFlight,
  tables: FlightFacts['tables'],
): FlightFacts {
  const { aircraft, load } = plan;
  const zeroFuelLb = totalLb(loadingOf(tables.performance.airframe, aircraft, load).items);
  const takeoffLb = zeroFuelLb + load.fuelLb - load.taxiFuelLb;
  const arrivesAt = new Date(Date.parse(plan.etd) + Math.round(flown.flight.timeMin) * 60_000);
  const held = flown.flight.tags.includes('windHeld') ? [describeTag('windHeld', flown.winds)] : [];
  const airFlags = [...flown.flags.filter(isAboutAir), ...held];
  return {
    plan,
    briefing: briefingOf(plan),
    flown,
    tables,
    arrivesAt,
    takeoffLb,
    // Learned factors never reach a runway figure.
    landingLb: Math.max(zeroFuelLb, takeoffLb - flown.flight.tableFuelLb),
    weather: {
      departure: runwayWeather(plan, 'departure'),
      arrival: runwayWeather(plan, 'arrival', arrivesAt),
    },
    runways: {
      departure: runwayToday(plan, 'departure'),
      arrival: runwayToday(plan, 'arrival', arrivesAt),
    },
    airFlags,
    airLabels: airFlags.map(({ message }) => message),
  };
}

/** Whatever the winds aloft lack reaches the landing weight, through the trip fuel. */
export const landingWeightLabels = ({ airFlags }: FlightFacts): string[] =>
  airFlags
    .filter((flag) => flag.level !== 'note')
    .map(({ message }) => `Trip fuel, and so this weight: ${message}`);

/** With learned factors, the landing weight does not follow from the trip fuel in the summary. */
export const tableBurnNote = ({ flown }: FlightFacts): string | undefined =>
  flown.flags.some(({ code }) => code === 'learned')
    ? 'After the tables’ trip fuel, without learned factors'
    : undefined;

/** Conditions that the pilot confirms in a practice flight were offered by the sample too. */
export const briefingLabels = ({ briefing }: FlightFacts): string[] =>
  briefing?.sample ? [SAMPLE_WEATHER] : [];

/** The labels above that are warnings, and not merely say where a figure came from. */
export const warningLines = (facts: FlightFacts): string[] => [
  ...facts.airFlags.filter(({ level }) => level !== 'note').map(({ message }) => message),
  ...landingWeightLabels(facts),
  ...briefingLabels(facts),
];
