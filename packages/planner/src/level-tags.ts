import { cabinAltitudeFt, formatLevel } from '@turboprop/aero';
import type { Flag } from '@turboprop/domain';
import type { AirField } from './air-field.ts';
import { clearOfMountainsFt, filingRules, filingTags } from './filing.ts';
import type { Progress } from './flyer.ts';
import type { Trip } from './trip.ts';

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
const SHORT_CRUISE_MIN = 5;

/** The tags of a cruise that begins at `lowestFt`, stays odd or even, and ends at `end`. */
export type Tagger = (lowestFt: number, end: Progress, cruiseMin: number) => LevelTag[];

export function createTagger(trip: Trip): Tagger {
  const { air } = trip;
  const rules = filingRules(trip);
  const clearFt = clearOfMountainsFt(trip);
  const { differentialPsi } = trip.performance.airframe.cabin;
  const highCabinFt = cabinAltitudeFt(CABIN_CAUTION_FT, -differentialPsi);
  const windsTopFt = air.windsTopFt ?? Infinity;
  return (lowestFt, { altitudeFt: topFt, icy, slowed }, cruiseMin) => {
    const tags: LevelTag[] = filingTags(rules, lowestFt, topFt);
    if (lowestFt >= rules.assuredFt && lowestFt < clearFt) tags.push('mountains');
    if (topFt > highCabinFt) tags.push('cabin');
    if (icy) tags.push('icing');
    if (topFt > windsTopFt) tags.push('windHeld');
    if (slowed) tags.push('speedLimit');
    if (cruiseMin < SHORT_CRUISE_MIN) tags.push('shortCruise');
    return tags;
  };
}
