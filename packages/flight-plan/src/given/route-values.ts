import { formatCount, formatQuantity } from '@turboprop/aero';
import {
  DEFAULT_CRUISE_OPTIONS,
  type CruiseOptions,
  type DirectionRule,
  type FlightPlan,
} from '@turboprop/domain';
import { briefingOf, isAwaited } from '../briefing.ts';
import {
  endsKey,
  givenValue,
  reportKey,
  routeKey,
  wasForSample,
  type GivenValue,
} from './given-value.ts';

const cruiseOption = <K extends keyof CruiseOptions>(key: K) => ({
  step: 'cruise' as const,
  read: ({ cruise }: FlightPlan) =>
    cruise[key] === DEFAULT_CRUISE_OPTIONS[key] ? undefined : cruise[key]!,
  write: (plan: FlightPlan, value: CruiseOptions[K] | undefined) => ({
    ...plan,
    cruise: { ...plan.cruise, [key]: value ?? DEFAULT_CRUISE_OPTIONS[key] },
  }),
});

const alongRoute = (plan: FlightPlan) => ({ place: routeKey(plan) });

const hasForecast = (plan: FlightPlan) => briefingOf(plan)?.winds.status === 'fetched';

function forecastKey(plan: FlightPlan): string | undefined {
  const briefing = briefingOf(plan);
  if (!briefing || isAwaited(briefing.winds)) return undefined;
  const columns = briefing.winds.status === 'fetched' ? briefing.winds.items : [];
  return reportKey(briefing.sample, [...new Set(columns.map(({ validAt }) => validAt))].sort());
}

const ODD_HALVES: Record<DirectionRule, string> = {
  eastOdd: 'eastbound',
  westOdd: 'westbound',
  southOdd: 'southbound',
  northOdd: 'northbound',
};

/** What a route is made of. The values below are given for it, so these are settled first. */
export const ROUTE_PARTS: GivenValue[] = [
  givenValue({
    name: 'waypoints',
    step: 'waypoints',
    label: () => 'the waypoints',
    read: ({ waypoints }) => (waypoints.length > 0 ? waypoints : undefined),
    write: (plan, waypoints = []) => ({ ...plan, waypoints }),
    subject: (plan) => ({ place: endsKey(plan) }),
  }),
  givenValue({
    name: 'alternate',
    step: 'airports',
    label: () => 'the alternate',
    read: ({ alternate }) => alternate,
    write: (plan, alternate) => ({ ...plan, alternate }),
    subject: ({ arrival }) => ({ place: arrival?.airport.icao }),
  }),
  givenValue({
    name: 'fetched',
    step: 'weather',
    label: () => 'the fetched weather',
    read: ({ fetched }) => fetched,
    write: (plan, fetched) => ({ ...plan, fetched }),
    subject: (plan) => ({
      place: `${routeKey(plan)} ${plan.alternate?.airport.icao}`,
      at: plan.etd,
    }),
  }),
];

export const ROUTE_VALUES: GivenValue[] = [
  givenValue({
    name: 'typedWinds',
    label: () => 'the typed winds aloft',
    ...cruiseOption('winds'),
    subject: (plan) => ({ ...alongRoute(plan), at: plan.etd, report: forecastKey(plan) }),
    isSuperseded: (plan, givenFor) => hasForecast(plan) || wasForSample(givenFor),
    describe: (winds, plan) => ({
      text: formatCount(winds.length, 'level', 'levels'),
      instead: hasForecast(plan) ? 'In place of the forecast' : 'No forecast was available',
    }),
  }),
  givenValue({
    name: 'terrain',
    label: () => 'the highest elevation',
    ...cruiseOption('terrainFt'),
    subject: alongRoute,
    describe: (ft, _, units) => ({ text: formatQuantity(ft, 'altitude', units) }),
  }),
  givenValue({
    name: 'minimumAltitude',
    label: () => 'the chart’s minimum altitude',
    ...cruiseOption('minimumAltitudeFt'),
    subject: alongRoute,
    describe: (ft, _, units) => ({ text: formatQuantity(ft, 'altitude', units) }),
  }),
  givenValue({
    name: 'directionRule',
    label: () => 'the direction rule',
    ...cruiseOption('directionRule'),
    subject: alongRoute,
    describe: (rule) => ({ text: `Odd levels ${ODD_HALVES[rule]}` }),
  }),
  givenValue({
    name: 'extraFuel',
    label: () => 'the extra fuel',
    ...cruiseOption('extraFuelLb'),
    subject: (plan) => ({ place: endsKey(plan) }),
  }),
];
