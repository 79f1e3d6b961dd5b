import { MINUTE_MS } from '@turboprop/aero';
import {
  DEFAULT_CRUISE_OPTIONS,
  type FlightLog,
  type FlightPlan,
  type FlightReport,
  type PlanEnd,
  type PlanSide,
  type RoutedPlan,
  type UnitPrefs,
} from '@turboprop/domain';
import { TURNAROUND_MIN, type FuelStop, type StopLeg } from '@turboprop/planner';
import { setCruise } from '../edits/cruise-edits.ts';
import { setFuelInTanks } from '../edits/fuel-edits.ts';
import type { PlanEdit } from '../edits/plan-edit.ts';
import { repeatRoute, setRoute, setTime } from '../edits/route-edits.ts';
import { defaultEnd, listedRunway } from '../ends.ts';
import type { StepName } from '../given/given-value.ts';
import { newPlan, planTitle } from '../plan.ts';
import { withEdits } from '../settle.ts';
import { roundFuel } from './amounts.ts';

export const FOLLOW_ONS = {
  next: { label: 'Next leg', opensAt: 'airports' },
  return: { label: 'Return', opensAt: 'time' },
  again: { label: 'Fly again', opensAt: 'time' },
} as const satisfies Record<string, { label: string; opensAt: StepName }>;
export type FollowOn = keyof typeof FOLLOW_ONS;

interface Start {
  id: string;
  now: Date;
  units: UnitPrefs;
}

/** The least notice that a new flight is given. */
const SOON_MIN = 30;

const minutesOn = (from: number, minutes: number) =>
  new Date(Math.ceil(from / MINUTE_MS + minutes) * MINUTE_MS).toISOString();

/** The aircraft, the people, the policy and the power. No weather, and nothing given for it. */
function successor(last: FlightPlan, fuelLb: number, { id, now }: Start): FlightPlan {
  const { aircraft, load, fuelPolicy, typedItemIds, cruise } = last;
  const taxiFuelLb = fuelLb > 0 ? load.taxiFuelLb : 0;
  return {
    ...newPlan({ id, aircraft, load: { ...load, fuelLb, taxiFuelLb }, fuelPolicy, now }),
    typedItemIds,
    cruise: { ...DEFAULT_CRUISE_OPTIONS, mode: cruise.mode },
  };
}

const setEnds = (ends: Partial<Record<PlanSide, PlanEnd>>): PlanEdit => ({
  changes: 'route',
  apply: (plan) => ({ ...plan, ...ends }),
});

/** The same airport, used the other way round. Its price still holds. */
const turned = ({ airport, fuelPricePerGal }: PlanEnd, side: PlanSide): PlanEnd => ({
  ...defaultEnd(airport, side),
  fuelPricePerGal,
});

const afresh = (end: PlanEnd): PlanEnd => ({
  airport: end.airport,
  runway: listedRunway(end),
  flaps: end.flaps,
});

function flyAgain(last: RoutedPlan, start: Start): FlightPlan {
  const { terrainFt, minimumAltitudeFt, directionRule, extraFuelLb } = last.cruise;
  const departure = { ...afresh(last.departure), climb: last.departure.climb };
  return withEdits(
    successor(last, last.load.fuelLb, start),
    [
      repeatRoute(last),
      setEnds({ departure, alternate: last.alternate && afresh(last.alternate) }),
      setCruise({ terrainFt, minimumAltitudeFt, directionRule, extraFuelLb }),
      setTime(minutesOn(start.now.getTime(), SOON_MIN)),
    ],
    start.now,
  );
}

/** Whether a plan is still the flight that a report was made of. */
export const isPlanOf = (plan: FlightPlan, { title, etd }: FlightReport): boolean =>
  planTitle(plan) === title && plan.etd === etd;

type Flown = Pick<FlightReport, 'eta' | 'profile' | 'kneeboard'>;
type Logged = Pick<FlightLog, 'actualFuelLb'>;

/** A logged burn is from takeoff to landing, so it has the approach in it. */
function fuelLeftLb({ profile: { points }, kneeboard }: Flown, logged?: Logged): number {
  const leftLb = logged
    ? points[0]!.fuelRemainingLb - logged.actualFuelLb
    : points.at(-1)!.fuelRemainingLb - (kneeboard?.approachLb ?? 0);
  return Math.max(0, leftLb);
}

/** `report` is that of `last`, and says when it lands and, until it is logged, with what. */
export function followOn(
  kind: FollowOn,
  last: RoutedPlan,
  report: Flown,
  start: Start,
  logged?: Logged,
): FlightPlan {
  if (kind === 'again') return flyAgain(last, start);
  const inTanksLb = roundFuel(fuelLeftLb(report, logged), 'down', start.units);
  const [ready, soon] = [
    minutesOn(Date.parse(report.eta), TURNAROUND_MIN),
    minutesOn(start.now.getTime(), SOON_MIN),
  ];
  const back = [
    setEnds({ arrival: turned(last.departure, 'arrival') }),
    setRoute({ waypoints: [...last.waypoints].reverse(), skipped: last.skipped }),
  ];
  return withEdits(
    successor(last, inTanksLb > last.load.taxiFuelLb ? inTanksLb : 0, start),
    [
      setEnds({ departure: turned(last.arrival, 'departure') }),
      ...(kind === 'return' ? back : []),
      setTime(ready > soon ? ready : soon),
      setFuelInTanks(inTanksLb),
    ],
    start.now,
  );
}

/** The edit that ends a plan at a fuel stop, and the plan for the rest of its trip. */
export function splitAtStop(
  plan: RoutedPlan,
  { airport, runway, legs: [there, onward] }: FuelStop,
  start: Start,
): { shorten: PlanEdit; onward: FlightPlan } {
  const { alternate, arrival, cruise, etd } = plan;
  const atStop = (side: PlanSide) => ({ ...defaultEnd(airport, side), runway });
  // Each leg's fuel is settled in its own weather, at the level that is then filed.
  const blank = { fuelLb: 0, taxiFuelLb: 0, tripFuelLb: 0 };
  const waypointsOf = ({ waypoints }: StopLeg) => setRoute({ waypoints, skipped: plan.skipped });
  const { antiIce, extraFuelLb } = cruise;
  return {
    shorten: {
      changes: 'route',
      gives: ['waypoints', 'skipped', 'extraFuel'],
      replaces: `the destination ${arrival.airport.icao}`,
      apply: (whole) => ({
        ...waypointsOf(there).apply(whole),
        arrival: atStop('arrival'),
        load: { ...whole.load, ...blank },
      }),
    },
    onward: withEdits(
      successor(plan, 0, start),
      [
        setEnds({
          departure: atStop('departure'),
          arrival: {
            ...afresh(arrival),
            runway: arrival.runway,
            fuelPricePerGal: arrival.fuelPricePerGal,
          },
          alternate: alternate && afresh(alternate),
        }),
        waypointsOf(onward),
        setCruise({ antiIce, extraFuelLb }),
        setTime(minutesOn(Date.parse(etd), there.timeMin + TURNAROUND_MIN)),
      ],
      start.now,
    ),
  };
}
