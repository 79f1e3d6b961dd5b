import { formatQuantity, type Rounding } from '@turboprop/aero';
import { OUTSIDE_CHARTED_DATA } from '@turboprop/domain';
import { levelName } from './airspace.ts';
import type { Wording } from './trip.ts';

/** Why a level cannot be flown. Most are never shown, so they are put into words only on demand. */
export type Exclusion =
  | { kind: 'fuel'; shortLb: number }
  | { kind: 'tooHigh'; neededNm: number; routeNm: number }
  | { kind: 'ceiling'; ceilingFt: number }
  | { kind: 'terrain'; lowestFt: number }
  | { kind: 'wind'; nearFt: number }
  | { kind: 'uncharted'; detail: string };

export type ExcludedLevel = Exclusion & { altitudeFt: number };

export const isExclusion = (outcome: object): outcome is Exclusion => 'kind' in outcome;

export const EXCLUSION_REASONS: Record<Exclusion['kind'], string> = {
  fuel: 'Not enough fuel to keep the reserve',
  tooHigh: 'Too high for this distance',
  ceiling: 'Above the service ceiling',
  terrain: 'Too low for the terrain',
  wind: 'The wind is too strong',
  uncharted: OUTSIDE_CHARTED_DATA,
};

const UP: Rounding = { round: 'up' };
const DOWN: Rounding = { round: 'down' };

/** The sentence that follows the reason, with the figures. */
export function exclusionDetail(exclusion: Exclusion, { survey, units }: Wording): string {
  switch (exclusion.kind) {
    case 'fuel':
      return `It is ${formatQuantity(exclusion.shortLb, 'weight', units, UP)} short.`;
    case 'tooHigh': {
      const needed = formatQuantity(exclusion.neededNm, 'distance', units, UP);
      const route = formatQuantity(exclusion.routeNm, 'distance', units, DOWN);
      if (survey.aloft) return `It needs at least ${needed}, and ${route} are left.`;
      return `Climb and descent need at least ${needed}; the route is ${route}.`;
    }
    case 'ceiling': {
      const ceiling = formatQuantity(exclusion.ceilingFt, 'altitude', units, {
        ...DOWN,
        step: 100,
      });
      return `The ceiling at this weight and temperature is ${ceiling}.`;
    }
    case 'terrain':
      return `The lowest level for this route is ${levelName(survey, exclusion.lowestFt)}.`;
    case 'wind':
      return `Near ${levelName(survey, exclusion.nearFt)} the aircraft would make no headway on its course.`;
    case 'uncharted':
      return exclusion.detail;
  }
}

export const describeExclusion = (exclusion: Exclusion, wording: Wording): string =>
  `${EXCLUSION_REASONS[exclusion.kind]}. ${exclusionDetail(exclusion, wording)}`;
