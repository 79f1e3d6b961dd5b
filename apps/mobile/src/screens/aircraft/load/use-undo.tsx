import { sameLoad } from '@turboprop/calculators';
import type { Load } from '@turboprop/domain';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../components/banner.tsx';

/** Replaces a whole load in a way that can be undone, for as long as nothing else has changed. */
export function useUndo(
  load: Load,
  onChange: (load: Load) => void,
): { replace: (next: Load, message: string, detail?: string) => void; undoBanner: ReactNode } {
  const [last, setLast] = useState<{
    before: Load;
    after: Load;
    message: string;
    detail?: string;
  }>();
  const undo = (before: Load) => {
    setLast(undefined);
    onChange(before);
  };
  return {
    replace(after, message, detail) {
      // Replaced twice by the same, the load would be gone beyond Undo.
      if (sameLoad(after, load)) return;
      setLast({ before: load, after, message, detail });
      onChange(after);
    },
    undoBanner: last && sameLoad(last.after, load) && (
      <Banner
        tone="good"
        message={last.message}
        detail={last.detail}
        action={{ label: 'Undo', onPress: () => undo(last.before) }}
      />
    ),
  };
}
