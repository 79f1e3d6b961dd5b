import type { SkippedWord } from '@turboprop/domain';
import { acceptSkipped } from '@turboprop/flight-plan';
import { groupSkipped } from '@turboprop/route/skipped';
import { Banner } from '../../components/banner.tsx';
import type { PlanProps } from '../../hooks/use-plan-editing.ts';

interface SkippedBannerProps {
  skipped?: readonly SkippedWord[];
  onAccept?: () => void;
}

export function SkippedBanner({ skipped = [], onAccept }: SkippedBannerProps) {
  if (skipped.length === 0) return null;
  const lines = groupSkipped(skipped).map(({ label, words }) => `${label}: ${words}`);
  return (
    <Banner
      tone="caution"
      message="Skipped, and planned as direct"
      detail={lines.join('\n')}
      action={onAccept && { label: 'I have allowed for these', onPress: onAccept }}
    />
  );
}

/** What a plan's route left out, until the pilot has allowed for it. */
export const SkippedWords = ({ plan, onEdit }: PlanProps) => (
  <SkippedBanner skipped={plan.skipped} onAccept={() => onEdit(acceptSkipped())} />
);
