import { formatQuantity, planningWind } from '@turboprop/aero';
import { calculate, CALCULATORS, loadingOf, totalLb } from '@turboprop/calculators';
import {
  runwayEndKey,
  STORED_UNITS,
  type PlanSide,
  type RememberedClimbs,
  type RoutedPlan,
  type Runway,
} from '@turboprop/domain';
import { briefingOf } from './briefing.ts';
import { endTime, runwayUseOf } from './ends.ts';
import type { PlanContext } from './plan-trip.ts';
import { runwayInputs, runwayToday } from './runway-today.ts';
import { runwayWeather } from './runway-weather.ts';

type Tables = Pick<PlanContext, 'performance' | 'units'>;

/** A wind changes by this much from one report to the next, so less is no reason to move. */
const WORTHWHILE_KT = 3;
/** Ends whose headwinds are this close are told apart by their notices and lengths. */
const PARALLEL_KT = 1;

/** Best first. */
const STANDINGS = ['fits', 'tight', 'obstructed', 'noFigure', 'short', 'closed'] as const;
type Standing = (typeof STANDINGS)[number];

const FAULTS: Record<Standing, string> = {
  fits: 'has less headwind',
  tight: 'leaves little to spare',
  obstructed: 'needs a steeper climb than this weight allows',
  noFigure: 'has no figures',
  short: 'is too short',
  closed: 'is closed',
};

/** Fuel that is not settled yet is taken at its heaviest: full tanks, and none burnt. */
function weightLb({ aircraft, load }: RoutedPlan, side: PlanSide, { performance }: Tables): number {
  const { airframe } = performance;
  const zeroFuelLb = totalLb(loadingOf(airframe, aircraft, load).items);
  const takeoffLb =
    load.fuelLb > 0
      ? zeroFuelLb + load.fuelLb - load.taxiFuelLb
      : Math.min(zeroFuelLb + airframe.limits.usableFuelLb, airframe.limits.takeoffLb);
  return side === 'departure'
    ? takeoffLb
    : Math.min(takeoffLb - load.tripFuelLb, airframe.limits.landingLb);
}

function judge(plan: RoutedPlan, side: PlanSide, at: Date, tables: Tables) {
  const weather = runwayWeather(plan, side, at);
  const inputs = runwayInputs(plan, side, at);
  if (weather.status !== 'ready' || !inputs) return undefined;
  const { runway, climb } = plan[side]!;
  const today = runwayToday(plan, side, at);
  const calculator = CALCULATORS[runwayUseOf(side)];
  const answer = calculate(
    calculator,
    { ...inputs, weightLb: weightLb(plan, side, tables) },
    tables,
  );
  const raises = (code: string) =>
    answer.success && answer.data.flags.some((flag) => flag.code === code);
  const found: Record<Standing, boolean> = {
    closed: today.closed,
    short: raises('runwayExceeded'),
    noFigure: !answer.success,
    obstructed: raises('gradientNotMet') || raises('obstacleNotCleared'),
    tight: raises('thinMargin'),
    fits: true,
  };
  const standing = STANDINGS.findLast((each) => found[each])!;
  return {
    runway,
    climb,
    today,
    standing,
    rank: STANDINGS.indexOf(standing),
    headwindKt: planningWind(runway.headingDeg, weather.conditions).headwindKt,
    variable: weather.conditions.windDirDeg === 'VRB',
  };
}

/**
 * A better runway end than the chosen one, once the weather is known: one that is open, long
 * enough and within its remembered climb, and then the one most into the wind. A variable wind
 * favours none.
 */
export function betterRunway(
  plan: RoutedPlan,
  side: PlanSide,
  { climbs, ...tables }: Tables & { climbs?: RememberedClimbs },
  at: Date = endTime(plan, side),
): { runway: Runway; reason: string } | undefined {
  const end = plan[side]!;
  const chosen = judge(plan, side, at, tables);
  if (!chosen) return undefined;
  // Each end is judged in a copy of the plan, which need not read the pasted pages again.
  const briefed = { ...plan, fetched: briefingOf(plan), pasted: [] };
  const isWindier = ({ headwindKt }: typeof chosen) =>
    headwindKt >= chosen.headwindKt + WORTHWHILE_KT;
  const others = end.airport.runways
    .filter(({ ident }) => ident !== end.runway.ident)
    // What the pilot said of the surface holds for another runway of the same kind.
    .map((runway) => ({
      ...end,
      runway,
      climb:
        side === 'departure' ? climbs?.[runwayEndKey(end.airport.icao, runway.ident)] : undefined,
      condition: runway.surface === end.runway.surface ? end.condition : undefined,
    }))
    .flatMap((other) => judge({ ...briefed, [side]: other }, side, at, tables) ?? [])
    .filter(({ standing }) => standing === 'fits' || standing === 'tight')
    // That nobody has entered an end's obstacles is no reason to prefer it.
    .filter((other) => chosen.standing !== 'obstructed' || other.climb || isWindier(other));
  const bestRank = Math.min(chosen.rank, ...others.map(({ rank }) => rank));
  const usable = others.filter(({ rank }) => rank === bestRank);
  const mostKt = Math.max(...usable.map(({ headwindKt }) => headwindKt));
  const [best] = usable
    .filter(({ headwindKt }) => headwindKt > mostKt - PARALLEL_KT)
    .sort(
      (a, b) =>
        a.today.noticeFlags.length - b.today.noticeFlags.length ||
        b.today.availableFt - a.today.availableFt ||
        b.headwindKt - a.headwindKt,
    );
  if (!best) return undefined;
  if (chosen.rank === bestRank && !isWindier(best)) return undefined;

  const { units = STORED_UNITS } = tables;
  const knots = (kt: number, round: 'up' | 'down') => formatQuantity(kt, 'speed', units, { round });
  const wind = ({ headwindKt }: typeof best) =>
    headwindKt < -1e-6
      ? `${knots(-headwindKt, 'up')} of tailwind`
      : `${knots(headwindKt, 'down')} of headwind`;
  const has = [
    formatQuantity(best.today.availableFt, 'runwayLength', units, { round: 'down' }),
    !best.variable && wind(best),
    best.today.noticeFlags.length > 0 && 'a notice to read',
  ].filter(Boolean);
  const fault = chosen.rank === bestRank ? `has ${wind(chosen)}` : FAULTS[chosen.standing];
  const unassessed = chosen.climb && !best.climb ? ' Its obstacle clearance is not assessed.' : '';
  return {
    runway: best.runway,
    reason: `It has ${has.join(' and ')}.${unassessed} Runway ${end.runway.ident} ${fault}.`,
  };
}
