import { isStrongHeadwind } from '@turboprop/calculators';
import type { Failure } from '@turboprop/domain';
import { Banner } from '../../../components/banner.tsx';

/** The input that a refusal blames, if it names one. */
export const inputAtFault = (error: Failure | undefined): string | undefined =>
  error?.kind === 'outsideChart'
    ? error.input
    : error?.kind === 'invalidInput'
      ? error.field
      : undefined;

interface RefusalBannerProps {
  error: Failure;
  onEdit: () => void;
  onCapHeadwind: () => void;
}

export function RefusalBanner({ error, onEdit, onCapHeadwind }: RefusalBannerProps) {
  return (
    <Banner
      tone="danger"
      message={error.message}
      detail={error.kind === 'outsideChart' ? error.detail : undefined}
      action={
        isStrongHeadwind(error)
          ? { label: 'Use the charted maximum', onPress: onCapHeadwind }
          : { label: 'Edit inputs', onPress: onEdit }
      }
    />
  );
}
