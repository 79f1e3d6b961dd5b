import type { Flag, SkippedWord } from '@turboprop/domain';

const REASONS: Record<SkippedWord['reason'], string> = {
  airway: 'Airways',
  procedure: 'Procedures',
  unknown: 'Not in the database',
  far: 'Known only far from this route',
};

/** The skipped words by reason, each named once. */
export const groupSkipped = (skipped: readonly SkippedWord[]): { label: string; words: string }[] =>
  Object.entries(REASONS).flatMap(([reason, label]) => {
    const words = new Set(skipped.filter((each) => each.reason === reason).map(({ word }) => word));
    return words.size === 0 ? [] : { label, words: [...words].join(', ') };
  });

/** The route that is flown may be longer than the one planned, and cross other ground. */
export function skippedFlags(skipped: readonly SkippedWord[]): Flag[] {
  if (skipped.length === 0) return [];
  const groups = groupSkipped(skipped).map(({ label, words }) => `${label}: ${words}.`);
  const message = `Skipped, and planned as direct. ${groups.join(' ')}`;
  return [{ level: 'caution', code: 'routeSkipped', message }];
}
