import { cabinAltitudeFt, formatLevel, isaTempC } from '@turboprop/aero';
import { isEastbound } from './survey.ts';
import { highestElevationFt, type Trip } from './trip.ts';
import { LEVEL_STEP_FT } from './wind-column.ts';

export const LEVEL_TAGS = {
  direction: 'Wrong direction',
  rvsm: 'Needs RVSM',
  terrain: 'Under 2,000 ft above mountains',
  cabin: 'Cabin above 10,000 ft',
  icing: 'Icing temperatures',
  shortCruise: 'Under 5 min of cruise',
} as const;

export type LevelTag = keyof typeof LEVEL_TAGS;

const RVSM_FROM_FT = 29_000;
/** Terrain from this height up counts as mountains. */
const MOUNTAIN_FT = 3000;
const MOUNTAIN_CLEARANCE_FT = 2000;
const CABIN_CAUTION_FT = 10_000;
const ICING_WARMEST_C = 5;
const ICING_COLDEST_C = -20;
const SHORT_CRUISE_MIN = 5;

/** Whether the route's direction takes the odd thousands. */
export const takesOddLevels = ({ survey, cruise }: Trip): boolean =>
  isEastbound(survey.magneticCourseDeg) !== cruise.swapDirections;

/** The tags that keep ATC from assigning a level. */
export function clearanceTags(trip: Trip, altitudeFt: number): LevelTag[] {
  const tags: LevelTag[] = [];
  if (((altitudeFt / LEVEL_STEP_FT) % 2 === 1) !== takesOddLevels(trip)) tags.push('direction');
  if (altitudeFt >= RVSM_FROM_FT && !trip.rvsmApproved) tags.push('rvsm');
  return tags;
}

/** Whether a level is right for the direction of flight and the aircraft's approval. */
export const isAssignable = ({ tags }: { tags: readonly LevelTag[] }): boolean =>
  !tags.includes('direction') && !tags.includes('rvsm');

/** "even levels below FL290". */
export const describeAssignable = (trip: Trip): string =>
  `${takesOddLevels(trip) ? 'odd' : 'even'} levels${trip.rvsmApproved ? '' : ` below ${formatLevel(RVSM_FROM_FT)}`}`;

/** A stretch of cruise at one level, by its first and last air cells. */
export interface LevelStretch {
  altitudeFt: number;
  firstCell: number;
  lastCell: number;
}

function meetsIcing({ air }: Trip, { altitudeFt, firstCell, lastCell }: LevelStretch): boolean {
  const standardC = isaTempC(altitudeFt);
  const level = altitudeFt / LEVEL_STEP_FT;
  const { cells } = air;
  for (let cell = firstCell; cell <= lastCell; cell++) {
    const oatC = standardC + cells[cell]!.isaDevC[level]!;
    if (oatC <= ICING_WARMEST_C && oatC >= ICING_COLDEST_C) return true;
  }
  return false;
}

/** `stretches` rise, and all are odd or all are even. */
export function tagsOf(
  trip: Trip,
  stretches: readonly LevelStretch[],
  cruiseMin: number,
): LevelTag[] {
  const lowestFt = stretches[0]!.altitudeFt;
  const topFt = stretches[stretches.length - 1]!.altitudeFt;
  const groundFt = highestElevationFt(trip);
  const { differentialPsi } = trip.performance.airframe.cabin;
  const tags = clearanceTags(trip, topFt);
  if (groundFt >= MOUNTAIN_FT && lowestFt - groundFt < MOUNTAIN_CLEARANCE_FT) tags.push('terrain');
  if (cabinAltitudeFt(topFt, differentialPsi) > CABIN_CAUTION_FT) tags.push('cabin');
  if (stretches.some((stretch) => meetsIcing(trip, stretch))) tags.push('icing');
  if (cruiseMin < SHORT_CRUISE_MIN) tags.push('shortCruise');
  return tags;
}
