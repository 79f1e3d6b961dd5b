import { HOUR_MS } from '@turboprop/aero';
import type { FlightPlan, Subject, UnitPrefs } from '@turboprop/domain';

export type StepName =
  'load' | 'airports' | 'waypoints' | 'time' | 'weather' | 'cruise' | 'summary';

/** A value in a plan that holds only for some airport, runway, route, hour or report. */
export interface GivenValue<T = unknown> {
  /** Its key in `plan.givenFor`. */
  name: string;
  /** Where the pilot gives it. */
  step: StepName;
  /** For the middle of a sentence: "the typed winds". */
  label(plan: FlightPlan): string;
  /** Undefined while it has not been given. */
  read(plan: FlightPlan): T | undefined;
  /** Undefined takes it out. */
  write(plan: FlightPlan, value: T | undefined): FlightPlan;
  /**
   * What it would be for if it were given now. Another place or hour drops it. Another report
   * has it confirmed again, unless `isSuperseded`. A report that is not known yet is left out.
   */
  subject(plan: FlightPlan): Subject;
  /** How far the time may move from the one that it was given for. An hour, unless this says. */
  holdsMs?: number;
  /** Whether the reports can now take its place. */
  isSuperseded?(plan: FlightPlan, givenFor: Subject): boolean;
  /** How the summary and the report name it, with what it stands in for. */
  describe?(value: T, plan: FlightPlan, units: UnitPrefs): { text: string; instead?: string };
}

/** Hides a value's own type, so that all can stand in one list. */
export const givenValue = <T>(value: GivenValue<T>): GivenValue => value as GivenValue;

export const isElsewhere = (was: Subject, is: Subject, holdsMs = HOUR_MS): boolean =>
  was.place !== is.place ||
  (was.at !== undefined &&
    (is.at === undefined || Math.abs(Date.parse(is.at) - Date.parse(was.at)) > holdsMs));

export const endsKey = ({ departure, arrival }: FlightPlan): string =>
  `${departure?.airport.icao} ${arrival?.airport.icao}`;

export const routeKey = (plan: FlightPlan): string =>
  [
    endsKey(plan),
    ...plan.waypoints.map(({ lat, lon }) => `${lat.toFixed(3)},${lon.toFixed(3)}`),
  ].join(' ');

const SAMPLE = 'sample ';

/** Names reports for a subject. Those of a practice flight never pass for real ones. */
export const reportKey = (sample: boolean, parts: string[]): string =>
  (sample ? SAMPLE : '') + parts.join('\n');

export const wasForSample = ({ report }: Subject): boolean => report?.startsWith(SAMPLE) ?? false;
