import { cabinAltitudeFt, formatLevel, isaTempC } from '@turboprop/aero';
import type { Flag } from '@turboprop/domain';
import type { AirField } from './air-field.ts';
import { clearOfMountainsFt, filingRules, filingTags } from './filing.ts';
import type { Trip } from './trip.ts';
import { LEVEL_STEP_FT } from './wind-column.ts';

const LEVEL_TAGS = {
  direction: 'Wrong direction',
  rvsm: 'Needs RVSM',
  terrain: 'Terrain not assured',
  mountains: 'Under 2,000 ft above mountains',
  cabin: 'Cabin above 10,000 ft',
  icing: 'Icing temperatures',
  windHeld: 'Wind held from',
  speedLimit: 'Held to 250 KIAS',
  shortCruise: 'Under 5 min of cruise',
} as const;

export type LevelTag = keyof typeof LEVEL_TAGS;

export function describeTag(tag: LevelTag, { windsTopFt }: Pick<AirField, 'windsTopFt'>): Flag {
  return {
    level: tag === 'shortCruise' || tag === 'speedLimit' ? 'note' : 'caution',
    code: tag,
    message: LEVEL_TAGS[tag] + (tag === 'windHeld' ? ` ${formatLevel(windsTopFt!)}` : ''),
  };
}

const CABIN_CAUTION_FT = 10_000;
export const ICING_WARMEST_C = 5;
export const ICING_COLDEST_C = -20;
const SHORT_CRUISE_MIN = 5;

/** A stretch of cruise at one level, by its first and last air cells. */
export interface LevelStretch {
  altitudeFt: number;
  firstCell: number;
  lastCell: number;
}

function meetsIcing(air: AirField, { altitudeFt, firstCell, lastCell }: LevelStretch): boolean {
  const standardC = isaTempC(altitudeFt);
  const level = altitudeFt / LEVEL_STEP_FT;
  const { cells, warmestDevC } = air;
  if (standardC + warmestDevC[level]! < ICING_COLDEST_C) return false;
  for (let cell = firstCell; cell <= lastCell; cell++) {
    const oatC = standardC + cells[cell]!.isaDevC[level]!;
    if (oatC <= ICING_WARMEST_C && oatC >= ICING_COLDEST_C) return true;
  }
  return false;
}

/** `stretches` rise, and all are odd or all are even. */
export type Tagger = (
  stretches: readonly LevelStretch[],
  cruiseMin: number,
  slowed: boolean,
) => LevelTag[];

export function createTagger(trip: Trip): Tagger {
  const { air } = trip;
  const rules = filingRules(trip);
  const clearFt = clearOfMountainsFt(trip);
  const { differentialPsi } = trip.performance.airframe.cabin;
  const highCabinFt = cabinAltitudeFt(CABIN_CAUTION_FT, -differentialPsi);
  const windsTopFt = air.windsTopFt ?? Infinity;
  const icy = (stretch: LevelStretch) => meetsIcing(air, stretch);
  return (stretches, cruiseMin, slowed) => {
    const lowestFt = stretches[0]!.altitudeFt;
    const topFt = stretches[stretches.length - 1]!.altitudeFt;
    const tags: LevelTag[] = filingTags(rules, lowestFt, topFt);
    if (lowestFt >= rules.assuredFt && lowestFt < clearFt) tags.push('mountains');
    if (topFt > highCabinFt) tags.push('cabin');
    if (stretches.some(icy)) tags.push('icing');
    if (topFt > windsTopFt) tags.push('windHeld');
    if (slowed) tags.push('speedLimit');
    if (cruiseMin < SHORT_CRUISE_MIN) tags.push('shortCruise');
    return tags;
  };
}
