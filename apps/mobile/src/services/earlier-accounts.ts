import { ok, recordKinds, type RecordKind, type Result, type User } from '@turboprop/domain';
import type { RecordStore } from '@turboprop/sync';
import { earlierAccountIds, forgetAccount } from './account-notes.ts';
import { openRecords } from './account-records.ts';

export type RecordCounts = [kind: RecordKind, count: number][];

/** An account that had the signed-in pilot's address, and what it has left on this device. */
export interface EarlierAccount {
  id: string;
  counts: RecordCounts;
}

/** The kinds of which there are any, but for the settings that every account has. */
export async function countRecords(records: RecordStore): Promise<Result<RecordCounts>> {
  const counts: RecordCounts = [];
  for (const kind of recordKinds.filter((each) => each !== 'settings')) {
    const count = await records.count(kind);
    if (!count.success) return count;
    if (count.data > 0) counts.push([kind, count.data]);
  }
  return ok(counts);
}

export async function findEarlierAccounts(user: User): Promise<EarlierAccount[]> {
  const found: EarlierAccount[] = [];
  for (const id of await earlierAccountIds(user)) {
    const counts = await countRecords(openRecords(id));
    if (counts.success && counts.data.length > 0) found.push({ id, counts: counts.data });
  }
  return found;
}

/** Moves its records into `into`, or without that removes them. */
export async function settleEarlierAccount(id: string, into?: RecordStore): Promise<Result<void>> {
  const settled = await (into ? into.adopt(id) : openRecords(id).wipe());
  // Without records, a note that stays is never shown.
  if (settled.success) await forgetAccount(id).catch(() => {});
  return settled;
}
