import { reviveCompanions } from './companions.ts';
import { markedCopy } from './copies.ts';
import { sameContent } from './entry.ts';
import type { Ledger } from './ledger.ts';
import { applyChoice, edited } from './reconcile.ts';
import type { Conflict } from './view.ts';

/** `both` keeps the other version, and saves this device's as a new record, marked as a copy. */
export type Choice = 'mine' | 'theirs' | 'both';

/** Settles a conflict as the pilot saw it. False if it has changed since. */
export async function choose(ledger: Ledger, shown: Conflict, choice: Choice): Promise<boolean> {
  const { kind, id, mine, theirs } = shown;
  const { newId } = ledger;
  await ledger.refresh();
  if (!sameContent(ledger.view(kind).conflicts.get(id), shown)) return false;

  const kept = choice === 'mine' ? mine : theirs;
  const undeletes = kept && (mine === null || theirs === null);
  if (undeletes) await reviveCompanions(ledger, kind, kept);
  const copy = choice === 'both' && mine ? markedCopy(mine, newId()) : undefined;
  await ledger.update(kind, copy ? [copy.id, id] : [id], 'pilot', (entry, key) => {
    if (key !== id) return edited(undefined, copy!, [], newId);
    const data = choice === 'mine' ? entry!.data : entry!.pending!.rivals[0]!.data;
    // The deletion has ended the report's link.
    const unshared = kind === 'report' && undeletes && data?.shared !== false;
    return applyChoice(entry!, unshared ? { ...data, shared: false } : data, newId);
  });
  return true;
}
