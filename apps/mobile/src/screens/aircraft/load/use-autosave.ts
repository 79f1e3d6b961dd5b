import type { Failure, Result } from '@turboprop/domain';
import { useState } from 'react';

/**
 * A stored value that is saved on every change. The change shows at once, and stays on show with
 * an error if it cannot be saved.
 */
export function useAutosave<T>(stored: T, save: (value: T) => Promise<Result<unknown>>) {
  const [draft, setDraft] = useState<{ value: T; error?: Failure }>();
  async function set(value: T) {
    const edit = { value };
    setDraft(edit);
    const saved = await save(value);
    setDraft((latest) =>
      latest !== edit ? latest : saved.success ? undefined : { value, error: saved.error },
    );
  }
  const value = draft ? draft.value : stored;
  return { value, set, error: draft?.error, retry: () => set(value) };
}
