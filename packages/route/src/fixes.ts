import { distanceNm } from '@turboprop/aero';
import { MAX_FIXES, type Fix } from '@turboprop/domain';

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
