import type { SkippedWord } from '@turboprop/domain';
import { groupSkipped } from '@turboprop/route';
import { Banner } from '../../components/banner.tsx';

export function SkippedBanner({ skipped }: { skipped: readonly SkippedWord[] }) {
  if (skipped.length === 0) return null;
  const lines = groupSkipped(skipped).map(({ label, words }) => `${label}: ${words}`);
  return (
    <Banner tone="caution" message="Skipped, and planned as direct" detail={lines.join('\n')} />
  );
}
