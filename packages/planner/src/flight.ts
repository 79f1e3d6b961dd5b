import { formatNumber } from '@turboprop/aero';
import type { CruiseChoice } from '@turboprop/domain';
import { levelName, type Airspace } from './airspace.ts';
import { isExclusion, type Exclusion } from './exclusion.ts';
import { copyOf, createFlyer, type Flyer, type Progress } from './flyer.ts';
import { marginLb, type FuelBudget } from './fuel-budget.ts';
import { createTagger, type LevelTag, type Tagger } from './level-tags.ts';
import { highestLevelFt, lowestLevelFt, takeoffWeightLb, type Trip } from './trip.ts';

/** What a minute is worth in the score. */
export const LB_PER_MINUTE = 10;

export const scoreOf = ({ fuelLb, timeMin }: { fuelLb: number; timeMin: number }): number =>
  fuelLb + LB_PER_MINUTE * timeMin;

export interface Phase {
  distanceNm: number;
  timeMin: number;
  fuelLb: number;
}

/** A whole trip at one level, or with step climbs. Figures include any learned factors. */
export interface Flight extends CruiseChoice {
  timeMin: number;
  fuelLb: number;
  score: number;
  /** By the tables alone. Runway figures and flight logs take these. */
  tableTimeMin: number;
  tableFuelLb: number;
  landingFuelLb: number;
  /** Fuel to spare beyond the reserve and any extra, by the greater of table and learned burn. */
  marginLb: number;
  /** In flight, the change to this level, which may be a descent. */
  climb: Phase;
  /** From top of climb to top of descent, step climbs included. */
  cruise: Phase;
  descent: Phase;
  /** Means over the cruise. The headwind is true airspeed less ground speed. */
  tasKt: number;
  headwindKt: number;
  fuelFlowLbPerHr: number;
  tags: LevelTag[];
}

/** The turning points of a flight. `descent` counts back from the destination. */
interface Track {
  topOfClimb: Progress;
  topOfDescent: Progress;
  descent: Progress;
}

const AS_CHARTED = { time: 1, fuel: 1 };

/** What learned factors multiply the tables' time and fuel by. */
export function scalesOf({ factors }: Trip): { time: number; fuel: number } {
  return factors ? { time: 1 / factors.speed, fuel: factors.flow / factors.speed } : AS_CHARTED;
}

const phaseOf = (
  scale: ReturnType<typeof scalesOf>,
  distanceNm: number,
  timeMin: number,
  fuelLb: number,
): Phase => ({
  distanceNm,
  timeMin: timeMin * scale.time,
  fuelLb: fuelLb * scale.fuel,
});

export function summarise(
  trip: Trip,
  budget: FuelBudget,
  tagsOf: Tagger,
  steps: CruiseChoice['steps'],
  { topOfClimb, topOfDescent, descent }: Track,
): Flight {
  const scale = scalesOf(trip);
  const cruise = phaseOf(
    scale,
    topOfDescent.nm - topOfClimb.nm,
    topOfDescent.timeMin - topOfClimb.timeMin,
    topOfDescent.fuelLb - topOfClimb.fuelLb,
  );
  const perHour = cruise.timeMin > 0 ? 60 / cruise.timeMin : 0;
  const airNm = topOfDescent.airNm - topOfClimb.airNm;
  const tableTimeMin = topOfDescent.timeMin + descent.timeMin;
  const tableFuelLb = topOfDescent.fuelLb + descent.fuelLb;
  const timeMin = tableTimeMin * scale.time;
  const fuelLb = tableFuelLb * scale.fuel;
  return {
    altitudeFt: topOfClimb.altitudeFt,
    steps,
    timeMin,
    fuelLb,
    score: scoreOf({ fuelLb, timeMin }),
    tableTimeMin,
    tableFuelLb,
    landingFuelLb: trip.fuelLb - trip.taxiFuelLb - fuelLb,
    marginLb: marginLb(budget, Math.max(fuelLb, tableFuelLb)),
    climb: phaseOf(scale, topOfClimb.nm, topOfClimb.timeMin, topOfClimb.fuelLb),
    cruise,
    descent: phaseOf(
      scale,
      trip.survey.route.distanceNm - descent.nm,
      descent.timeMin,
      descent.fuelLb,
    ),
    tasKt: airNm * perHour,
    headwindKt: (airNm - cruise.distanceNm) * perHour,
    fuelFlowLbPerHr: cruise.fuelLb * perHour,
    tags: tagsOf(topOfClimb.altitudeFt, topOfDescent, cruise.timeMin),
  };
}

/** The exclusion for a climb that ends after the descent must begin. */
export function checkOverlap(trip: Trip, top: Progress, descent: Progress): Exclusion | undefined {
  if (top.nm <= descent.nm) return undefined;
  const routeNm = trip.survey.route.distanceNm;
  return { kind: 'tooHigh', neededNm: top.nm + routeNm - descent.nm, routeNm };
}

function flyTrack(trip: Trip, flyer: Flyer, choice: CruiseChoice): Track | Exclusion {
  const topFt = choice.steps[choice.steps.length - 1]?.altitudeFt ?? choice.altitudeFt;
  const lowestFt = lowestLevelFt(trip);
  const ceilingFt = highestLevelFt(trip);
  if (choice.altitudeFt < lowestFt) return { kind: 'terrain', lowestFt };
  if (topFt > ceilingFt) return { kind: 'ceiling', ceilingFt };

  const at = flyer.atDeparture();
  const levelAt = (altitudeFt: number, weightLb: number) => {
    const blocked =
      altitudeFt < at.altitudeFt
        ? flyer.descend(at, altitudeFt)
        : flyer.climb(at, altitudeFt, weightLb);
    return flyer.checkCeiling(at, altitudeFt, weightLb) ?? blocked;
  };

  let blocked = levelAt(choice.altitudeFt, takeoffWeightLb(trip));
  const topOfClimb = copyOf(at);
  for (const step of choice.steps) {
    blocked ??= flyer.cruise(at, step.atNm) ?? levelAt(step.altitudeFt, flyer.weightLb(at));
  }
  const descent = flyer.atArrival();
  blocked ??=
    flyer.retraceDescent(descent, topFt) ??
    checkOverlap(trip, at, descent) ??
    flyer.cruise(at, descent.nm);
  return blocked ?? { topOfClimb, topOfDescent: at, descent };
}

/** One choice from takeoff to landing, whether or not it keeps the reserve. */
export function fly(
  trip: Trip,
  budget: FuelBudget,
  choice: CruiseChoice,
  flyer = createFlyer(trip),
): Flight | Exclusion {
  const track = flyTrack(trip, flyer, choice);
  return isExclusion(track)
    ? track
    : summarise(trip, budget, createTagger(trip), choice.steps, track);
}

/** "FL270", or "FL270, then FL290 at 410 nm". */
export const describeChoice = (
  { altitudeFt, steps }: CruiseChoice,
  survey: { airspace: Airspace },
): string =>
  [
    levelName(survey, altitudeFt),
    ...steps.map(
      (step) => `${levelName(survey, step.altitudeFt)} at ${formatNumber(step.atNm)} nm`,
    ),
  ].join(', then ');
