import { formatBearing, formatNumber, formatQuantity } from '@turboprop/aero';
import { describeClimb } from '@turboprop/calculators';
import {
  describeCondition,
  isRouted,
  PLAN_SIDES,
  type FieldConditions,
  type FlightPlan,
  type PlanEnd,
  type PlanSide,
  type Runway,
  type UnitPrefs,
} from '@turboprop/domain';
import { describeWind } from '@turboprop/weather';
import { briefingOf, isAwaited } from '../briefing.ts';
import { availableFt, endTimeIfKnown, listedRunway } from '../ends.ts';
import { reportedWeather } from '../runway-weather.ts';
import { isSame } from '../same.ts';
import { givenValue, reportKey, wasForSample, type GivenValue } from './given-value.ts';

export const endValueName = (side: PlanSide, key: keyof PlanEnd): string => `${side}.${key}`;

/** Changes one end, if the plan has it. */
export const withEnd = (plan: FlightPlan, side: PlanSide, change: Partial<PlanEnd>): FlightPlan =>
  plan[side] ? { ...plan, [side]: { ...plan[side], ...change } } : plan;

function reportsKey(plan: FlightPlan, side: PlanSide, ...more: string[]): string | undefined {
  const briefing = briefingOf(plan);
  if (!briefing || isAwaited(briefing.reports)) return undefined;
  const items = briefing.reports.status === 'fetched' ? briefing.reports.items : [];
  const own = items.filter(({ station }) => station === plan[side]?.airport.icao);
  return reportKey(briefing.sample, [...own.map(({ raw }) => raw).sort(), ...more]);
}

function noticesAt(plan: FlightPlan, side: PlanSide): string[] {
  const notams = briefingOf(plan)?.notams;
  const items = notams?.status === 'fetched' ? notams.items : [];
  return items
    .filter(({ location }) => location === plan[side]?.airport.icao)
    .map(({ id }) => id)
    .sort();
}

function describeConditions(conditions: FieldConditions, units: UnitPrefs, withWind = true) {
  return [
    formatQuantity(conditions.oatC, 'temperature', units),
    formatQuantity(conditions.altimeterInHg, 'altimeter', units),
    ...(withWind ? [describeWind(conditions)] : []),
  ].join(', ');
}

/** The figures of `runway` that differ from those of `other`. */
function describeRunway(runway: Runway, other: Runway, side: PlanSide, units: UnitPrefs): string {
  const figures = (each: Runway) => [
    formatQuantity(availableFt(each, side), 'runwayLength', units, { round: 'down' }),
    each.slopePct === null
      ? 'slope unknown'
      : `slope ${formatNumber(each.slopePct, { digits: 1 })} %`,
    `${formatBearing(each.headingDeg)} true`,
    each.surface === 'unknown' ? 'surface unknown' : each.surface,
  ];
  const theirs = figures(other);
  const differing = figures(runway).filter((figure, index) => figure !== theirs[index]);
  return differing.join(', ') || theirs[0]!;
}

function valuesOf(side: PlanSide): GivenValue[] {
  const code = (plan: FlightPlan) => plan[side]?.airport.icao;
  const runway = (plan: FlightPlan) => `${code(plan)} runway ${plan[side]?.runway.ident}`;
  const part = <K extends 'conditions' | 'condition' | 'climb'>(key: K) => ({
    name: endValueName(side, key),
    read: (plan: FlightPlan) => plan[side]?.[key] as NonNullable<PlanEnd[K]> | undefined,
    write: (plan: FlightPlan, value: PlanEnd[K] | undefined) =>
      withEnd(plan, side, { [key]: value }),
  });
  const reported = (plan: FlightPlan) => (isRouted(plan) ? reportedWeather(plan, side) : undefined);

  return [
    givenValue<Runway>({
      name: endValueName(side, 'runway'),
      step: 'airports',
      label: (plan) => `your figures for ${runway(plan)}`,
      read: ({ [side]: end }) =>
        end && !isSame(end.runway, listedRunway(end)) ? end.runway : undefined,
      write: (plan, value) =>
        withEnd(plan, side, { runway: value ?? (plan[side] && listedRunway(plan[side])) }),
      subject: (plan) => ({ place: runway(plan) }),
      describe(own, plan, units) {
        const listed = listedRunway(plan[side]!);
        return {
          text: describeRunway(own, listed, side, units),
          instead: `The database has ${describeRunway(listed, own, side, units)}`,
        };
      },
    }),
    givenValue({
      ...part('climb'),
      step: 'airports',
      label: (plan) => `the climb required from ${runway(plan)}`,
      subject: (plan) => ({ place: runway(plan) }),
      describe: (climb, _, units) => ({ text: describeClimb(climb, units) }),
    }),
    givenValue({
      ...part('conditions'),
      step: 'weather',
      label: (plan) => `your conditions at ${code(plan)}`,
      subject: (plan) => ({
        place: code(plan),
        at: endTimeIfKnown(plan, side),
        report: reportsKey(plan, side),
      }),
      isSuperseded: (plan, givenFor) =>
        reported(plan)?.status === 'ready' || wasForSample(givenFor),
      describe(conditions, plan, units) {
        const weather = reported(plan);
        return {
          text: describeConditions(conditions, units, !conditions.windFromReports),
          instead:
            weather?.status === 'ready'
              ? `In place of ${describeConditions(weather.conditions, units)} (${weather.source})`
              : undefined,
        };
      },
    }),
    givenValue({
      ...part('condition'),
      step: 'weather',
      label: (plan) => `the surface at ${code(plan)}`,
      // Rain falls on every runway, so another runway has the surface confirmed, not dropped.
      subject: (plan) => ({
        place: code(plan),
        at: endTimeIfKnown(plan, side),
        report: reportsKey(plan, side, runway(plan), ...noticesAt(plan, side)),
      }),
      isSuperseded: (_, givenFor) => wasForSample(givenFor),
      describe: (condition) => ({ text: describeCondition(condition) }),
    }),
  ];
}

export const END_VALUES: GivenValue[] = PLAN_SIDES.flatMap(valuesOf);
