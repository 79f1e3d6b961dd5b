import { distanceNm } from '@turboprop/aero';
import { MAX_FIXES, type Fix, type LatLon, type Waypoint } from '@turboprop/domain';
import type { Navdata } from '@turboprop/navdata';

/** A fix of the same name within this distance has moved; one further off is another fix. */
const SAME_FIX_NM = 100;

/** Newest first. When there are too many, those imported longest ago are forgotten. */
export function rememberFixes(known: readonly Fix[], found: readonly Fix[]): Fix[] {
  const kept: Fix[] = [];
  for (const fix of [...found, ...known]) {
    const isSame = (other: Fix) => other.name === fix.name && distanceNm(other, fix) < SAME_FIX_NM;
    if (!kept.some(isSame)) kept.push(fix);
  }
  return kept.slice(0, MAX_FIXES);
}

/** What a search for one waypoint offers: remembered fixes of that name, then the database's matches. */
export const findWaypoints = (
  text: string,
  near: LatLon,
  navdata: Navdata,
  fixes: readonly Fix[] = [],
): Waypoint[] => [
  ...fixes
    .filter(({ name }) => name === text.trim().toUpperCase())
    .sort((a, b) => distanceNm(a, near) - distanceNm(b, near)),
  ...navdata.findWaypoints(text, near),
];
