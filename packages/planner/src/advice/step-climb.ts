import type { CruiseChoice } from '@turboprop/domain';
import { isExclusion } from '../exclusion.ts';
import { filingRules, filingTags } from '../filing.ts';
import { fly, LB_PER_MINUTE, scalesOf, type Flight } from '../flight.ts';
import { copyOf, createFlyer, type Progress } from '../flyer.ts';
import { keepsReserve, type Ranking } from '../ranking.ts';
import { highestLevelFt, lowestLevelFt, takeoffWeightLb, type Trip } from '../trip.ts';
import { LEVEL_STEP_FT } from '../wind-column.ts';
import { isWorthAChange } from './comparison.ts';

/** Steps are multiples of this, so that a profile keeps its direction's odd or even levels. */
const STEP_FT = 2000;
/** The places where a step may begin are evenly spread, on whole tens of miles. */
const STAGES = 16;
const SHORTEST_STAGE_NM = 20;
/** What a step must gain in score to be worth a call to ATC. It also keeps the steps few. */
const STEP_WORTH = 2;

/** The cheapest way found to be at one level at the start of one stage. */
interface Way extends CruiseChoice {
  at: Progress;
  cost: number;
}

/** The places along the route at which a step climb may begin. */
export function stepPlacesNm(routeNm: number): number[] {
  const stageNm = Math.max(SHORTEST_STAGE_NM, Math.round(routeNm / STAGES / 10) * 10);
  return Array.from({ length: Math.ceil(routeNm / stageNm) - 1 }, (_, i) => (i + 1) * stageNm);
}

/** Dynamic programming over stages and the levels that can be filed. Returns the ways that reach the destination. */
function searchProfiles(trip: Trip): Way[] {
  const rules = filingRules(trip);
  const flyer = createFlyer(trip);
  const scale = scalesOf(trip);
  const costOf = (at: Progress) => at.fuelLb * scale.fuel + LB_PER_MINUTE * at.timeMin * scale.time;
  const places = stepPlacesNm(trip.survey.route.distanceNm);
  const stages = places.map(() => new Map<number, Way>());
  const lowestFt = lowestLevelFt(trip);
  const highestFt = Math.min(highestLevelFt(trip), rules.belowFt - LEVEL_STEP_FT);
  const arrivals: Way[] = [];

  const descents = new Map<number, Progress>();
  const retraced = flyer.atArrival();
  for (let ft = lowestFt; ft <= highestFt; ft += LEVEL_STEP_FT) {
    if (flyer.retraceDescent(retraced, ft)) break;
    descents.set(ft, copyOf(retraced));
  }

  /** Cruises on from `start` to the next stage, or to the descent if that comes first. */
  function advance(start: Progress, altitudeFt: number, steps: Way['steps']): void {
    const descent = descents.get(start.altitudeFt);
    if (!descent || start.nm > descent.nm) return;
    let stage = 0;
    while (places[stage]! <= start.nm) stage++;
    const lands = stage === places.length || places[stage]! >= descent.nm;
    const at = copyOf(start);
    if (flyer.cruise(at, lands ? descent.nm : places[stage]!)) return;
    const cost = costOf(at) + steps.length * STEP_WORTH;
    if (lands) arrivals.push({ at, altitudeFt, steps, cost: cost + costOf(descent) });
    else if (cost < (stages[stage]!.get(at.altitudeFt)?.cost ?? Infinity)) {
      stages[stage]!.set(at.altitudeFt, { at, altitudeFt, steps, cost });
    }
  }

  /** Climbs on from `at`, which it moves, and reports each level that may be cruised at. */
  function climbThrough(at: Progress, fromFt: number, byFt: number, lb: number, reach: () => void) {
    for (let ft = fromFt; ft <= highestFt; ft += byFt) {
      if (flyer.climb(at, ft, lb) ?? flyer.checkCeiling(at, ft, lb)) return;
      if (filingTags(rules, ft).length === 0) reach();
    }
  }

  const first = flyer.atDeparture();
  climbThrough(first, lowestFt, LEVEL_STEP_FT, takeoffWeightLb(trip), () =>
    advance(first, first.altitudeFt, []),
  );
  stages.forEach((ways, stage) => {
    const atNm = places[stage]!;
    ways.forEach(({ at, altitudeFt, steps }) => {
      advance(at, altitudeFt, steps);
      const top = copyOf(at);
      climbThrough(top, at.altitudeFt + STEP_FT, STEP_FT, flyer.weightLb(at), () =>
        advance(top, altitudeFt, [...steps, { atNm, altitudeFt: top.altitudeFt }]),
      );
    });
  });
  return arrivals;
}

/** The best profile with at least one step that keeps the reserve, if it is worth a change from the level to file. */
export function bestStepClimb(trip: Trip, ranking: Ranking): Flight | undefined {
  const rival = ranking.toFile;
  if (!rival) return undefined;
  const candidates = searchProfiles(trip)
    .filter(
      (way) =>
        way.steps.length > 0 &&
        isWorthAChange(rival, { score: way.cost - way.steps.length * STEP_WORTH }),
    )
    .sort((a, b) => a.cost - b.cost);
  for (const { altitudeFt, steps } of candidates) {
    const flight = fly(trip, ranking, { altitudeFt, steps });
    if (!isExclusion(flight) && keepsReserve(flight) && isWorthAChange(rival, flight))
      return flight;
  }
  return undefined;
}
