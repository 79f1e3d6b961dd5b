import AsyncStorage from '@react-native-async-storage/async-storage';
import type { User } from '@turboprop/domain';
import { z } from 'zod';

export const DISCLAIMER_KEY = 'disclaimer-accepted-at';
/** Set once the acceptance made before sign-in has been given to a pilot. */
const CLAIMED_KEY = 'disclaimer-claimed';
export const NOTE_PREFIX = 'account/';
/** The first release kept no notes, but left one of these for each account. */
const ENTITLEMENT_PREFIX = 'entitlement/';

const noteSchema = z.looseObject({
  email: z.string(),
  /** When this pilot accepted the notice on this device. */
  disclaimerAcceptedAt: z.string().optional(),
  /** Whether a sync has ever finished here. */
  fetched: z.boolean().optional(),
  /** The server has said that the account is deleted. */
  deleted: z.boolean().optional(),
});
/** What a device knows of an account that has signed in on it, beside its records. */
export type AccountNote = z.infer<typeof noteSchema>;

async function readNote(userId: string): Promise<AccountNote | undefined> {
  const text = await AsyncStorage.getItem(NOTE_PREFIX + userId);
  try {
    return noteSchema.parse(JSON.parse(text!));
  } catch {
    return undefined;
  }
}

async function idsUnder(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

/** The notice accepted before sign-in counts for the device's first pilot, and for no other. */
async function firstNote({ id, email }: User): Promise<AccountNote> {
  const others = (await idsUnder(ENTITLEMENT_PREFIX)).filter((other) => other !== id);
  if (others.length > 0 || (await AsyncStorage.getItem(CLAIMED_KEY))) return { email };
  return { email, disclaimerAcceptedAt: (await AsyncStorage.getItem(DISCLAIMER_KEY)) ?? undefined };
}

/** Changes an account's note, making it first if need be. */
export async function noteAccount(user: User, patch: Partial<AccountNote>): Promise<AccountNote> {
  const note = { ...((await readNote(user.id)) ?? (await firstNote(user))), ...patch };
  await AsyncStorage.multiSet([
    [NOTE_PREFIX + user.id, JSON.stringify(note)],
    [CLAIMED_KEY, '1'],
  ]);
  return note;
}

/** A pilot who is signed in without a note comes from the first release, and has synced before. */
export async function recallAccount(user: User): Promise<AccountNote> {
  const known = await readNote(user.id);
  if (known) return known;
  const note = { ...(await firstNote(user)), fetched: true };
  // A full device still starts.
  return noteAccount(user, note).catch(() => note);
}

/** The ids of other accounts that had this address: one since deleted, or lost by the server. */
export async function earlierAccountIds({ id, email }: User): Promise<string[]> {
  const others = (await idsUnder(NOTE_PREFIX)).filter((other) => other !== id);
  const notes = await Promise.all(others.map(readNote));
  return others.filter((_, index) => notes[index]?.email === email);
}

/** Removes all that the device holds of an account, but for its records. */
export const forgetAccount = (userId: string): Promise<void> =>
  AsyncStorage.multiRemove([ENTITLEMENT_PREFIX + userId, NOTE_PREFIX + userId]);
