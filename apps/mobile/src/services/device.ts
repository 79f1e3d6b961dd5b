import AsyncStorage from '@react-native-async-storage/async-storage';
import { userSchema, type Session, type User } from '@turboprop/domain';
import { z } from 'zod';
import {
  DISCLAIMER_KEY,
  NOTE_PREFIX,
  noteAccount,
  recallAccount,
  type AccountNote,
} from './account-notes.ts';
import { retireToken } from './old-tokens.ts';
import { watchOtherTabs } from './other-tabs';
import { secretStore } from './secret-store';

const USER_KEY = 'user';
const TOKEN_KEY = 'session-token';

const storedUserSchema = z.object({ version: z.literal(1), user: userSchema });

/** What the device remembers between starts, apart from an account's records. */
export interface DeviceMemory {
  /** The acceptance that opens the way to sign-in. Each pilot's own is in their `note`. */
  disclaimerAcceptedAt: string | null;
  user: User | null;
  note: AccountNote | null;
  /** `null` beside a user means that the session has ended, and the local data is still theirs. */
  token: string | null;
}

export async function recallDevice(): Promise<DeviceMemory> {
  const [disclaimerAcceptedAt, user, token] = await Promise.all([
    AsyncStorage.getItem(DISCLAIMER_KEY),
    AsyncStorage.getItem(USER_KEY),
    // A restored Android backup holds a token that its new keystore cannot decrypt.
    secretStore.get(TOKEN_KEY).catch(() => null),
  ]);
  const stored = storedUserSchema.safeParse(JSON.parse(user ?? 'null')).data;
  if (!stored) return { disclaimerAcceptedAt, user: null, note: null, token: null };
  return { disclaimerAcceptedAt, user: stored.user, note: await recallAccount(stored.user), token };
}

/** Calls back when another tab signs in or out, or learns something of the account. */
export const watchSession = (listener: (memory: DeviceMemory) => void): (() => void) =>
  watchOtherTabs([USER_KEY, TOKEN_KEY, NOTE_PREFIX], () => void recallDevice().then(listener));

export const rememberDisclaimer = (acceptedAt: string): Promise<void> =>
  AsyncStorage.setItem(DISCLAIMER_KEY, acceptedAt);

/** The old token goes first, so that no failure can pair one account's records with another's token. */
export async function rememberSession(session: Session | null): Promise<AccountNote | null> {
  const { user, token } = await recallDevice();
  if (user && token && token !== session?.token) await retireToken(token, user.id);
  await secretStore.remove(TOKEN_KEY);
  if (!session) return AsyncStorage.removeItem(USER_KEY).then(() => null);
  const note = await noteAccount(session.user, { deleted: false });
  await AsyncStorage.setItem(USER_KEY, JSON.stringify({ version: 1, user: session.user }));
  await secretStore.set(TOKEN_KEY, session.token);
  return note;
}
