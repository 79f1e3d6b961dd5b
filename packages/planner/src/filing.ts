import { levelName, takesOddLevels } from './airspace.ts';
import { highestElevationFt, levelAbove, lowestLevelFt, type Trip } from './trip.ts';
import { LEVEL_STEP_FT } from './wind-column.ts';

const RVSM_FROM_FT = 29_000;
/** Terrain from this height up counts as mountains. */
const MOUNTAIN_FT = 3000;
const MOUNTAIN_CLEARANCE_FT = 2000;

/** What keeps a level from being filed. */
export const FILING_TAGS = ['direction', 'rvsm', 'terrain'] as const;
export type FilingTag = (typeof FILING_TAGS)[number];

/** The levels that a trip can file: the odd or the even ones, from `assuredFt` up to under `belowFt`. */
export interface FilingRules {
  odd: boolean;
  assuredFt: number;
  belowFt: number;
}

/** The lowest altitude that clears the route's mountains by 2,000 ft, or 0 where it has none. */
export function clearOfMountainsFt(trip: Trip): number {
  const groundFt = highestElevationFt(trip);
  return groundFt >= MOUNTAIN_FT ? groundFt + MOUNTAIN_CLEARANCE_FT : 0;
}

/** The lowest level that the terrain data assures. A chart's minimum altitude replaces it. */
export const assuredByDataFt = (trip: Trip): number =>
  Math.max(
    levelAbove(Math.max(trip.survey.boundFt, highestElevationFt(trip))),
    Math.ceil(clearOfMountainsFt(trip) / LEVEL_STEP_FT) * LEVEL_STEP_FT,
  );

export function filingRules(trip: Trip): FilingRules {
  const { survey, cruise } = trip;
  return {
    odd: takesOddLevels(survey.airspace, cruise.directionRule ?? survey.airspace.rule),
    assuredFt: cruise.minimumAltitudeFt ?? assuredByDataFt(trip),
    belowFt: trip.rvsmApproved ? Infinity : RVSM_FROM_FT,
  };
}

/** The tags of a cruise from one level up to another. Both are odd, or both even. */
export function filingTags(rules: FilingRules, lowestFt: number, topFt = lowestFt): FilingTag[] {
  const tags: FilingTag[] = [];
  if (((topFt / LEVEL_STEP_FT) % 2 === 1) !== rules.odd) tags.push('direction');
  if (topFt >= rules.belowFt) tags.push('rvsm');
  if (lowestFt < rules.assuredFt) tags.push('terrain');
  return tags;
}

export const canFile = (trip: Trip, altitudeFt: number): boolean =>
  filingTags(filingRules(trip), altitudeFt).length === 0;

interface Tagged {
  tags: readonly string[];
}

/** Whether a level is right for the direction of flight and the aircraft's approval. */
export const isAssignable = ({ tags }: Tagged): boolean =>
  !tags.includes('direction') && !tags.includes('rvsm');

/** Whether it is also assured. */
export const isFileable = (level: Tagged): boolean =>
  isAssignable(level) && !level.tags.includes('terrain');

/** "even levels from 6,000 ft, below FL290". */
export function describeFileable(trip: Trip): string {
  const { odd, assuredFt, belowFt } = filingRules(trip);
  const level = Math.ceil(Math.max(assuredFt, lowestLevelFt(trip)) / LEVEL_STEP_FT);
  const from = levelName(
    trip.survey,
    (level + ((level % 2 === 1) === odd ? 0 : 1)) * LEVEL_STEP_FT,
  );
  const below = trip.rvsmApproved ? '' : `, below ${levelName(trip.survey, belowFt)}`;
  return `${odd ? 'odd' : 'even'} levels from ${from}${below}`;
}
