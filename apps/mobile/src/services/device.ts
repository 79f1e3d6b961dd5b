import AsyncStorage from '@react-native-async-storage/async-storage';
import { userSchema, type Session, type User } from '@turboprop/domain';
import { z } from 'zod';
import { watchOtherTabs } from './other-tabs';
import { secretStore } from './secret-store';

const DISCLAIMER_KEY = 'disclaimer-accepted-at';
const USER_KEY = 'user';
const TOKEN_KEY = 'session-token';

const storedUserSchema = z.object({ version: z.literal(1), user: userSchema });

/** What the device remembers between starts, apart from an account's records. */
export interface DeviceMemory {
  disclaimerAcceptedAt: string | null;
  user: User | null;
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
  return { disclaimerAcceptedAt, user: stored?.user ?? null, token: stored ? token : null };
}

/** Calls back when another tab signs in or out. */
export const watchSession = (listener: (memory: DeviceMemory) => void): (() => void) =>
  watchOtherTabs([USER_KEY, TOKEN_KEY], () => void recallDevice().then(listener));

export const rememberDisclaimer = (acceptedAt: string): Promise<void> =>
  AsyncStorage.setItem(DISCLAIMER_KEY, acceptedAt);

/** The old token goes first, so that no failure can pair one account's records with another's token. */
export async function rememberSession(session: Session | null): Promise<void> {
  await secretStore.remove(TOKEN_KEY);
  if (!session) return AsyncStorage.removeItem(USER_KEY);
  await AsyncStorage.setItem(USER_KEY, JSON.stringify({ version: 1, user: session.user }));
  await secretStore.set(TOKEN_KEY, session.token);
}
