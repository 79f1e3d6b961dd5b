import { ok, type Failure, type Result } from '@turboprop/domain';
import { createQueue } from '@turboprop/sync';
import { useCallback, useEffect, useState } from 'react';
import { useLeaveGuard } from './use-leave-guard.ts';

interface Unsaved<T> {
  value: T;
  error?: Failure;
}

/**
 * A value that is saved on every change. The change shows at once. If it cannot be saved it stays
 * on show with an error, and leaving the screen asks first. Changes made during a save are saved as one.
 */
export function useDraft<T>(stored: T, save: (value: T) => Promise<Result<unknown>>) {
  const [shown, setShown] = useState<Unsaved<T>>();
  const [draft] = useState(() => ({
    save,
    inTurn: createQueue(),
    unsaved: undefined as Unsaved<T> | undefined,
  }));
  useEffect(() => void (draft.save = save));
  useLeaveGuard(shown?.error !== undefined);

  /** Resolves once the latest change has been saved, or has failed. */
  const flush = useCallback(
    () =>
      draft.inTurn<Result<unknown>>(async () => {
        const edit = draft.unsaved;
        if (!edit) return ok(null);
        const saved = await draft.save(edit.value);
        if (draft.unsaved === edit) {
          draft.unsaved = saved.success ? undefined : { value: edit.value, error: saved.error };
          setShown(draft.unsaved);
        }
        return saved;
      }),
    [draft],
  );

  const set = useCallback(
    (value: T) => {
      draft.unsaved = { value };
      setShown(draft.unsaved);
      return flush();
    },
    [draft, flush],
  );

  return { value: shown ? shown.value : stored, set, flush, error: shown?.error };
}
