import { DAY_MS } from '@turboprop/aero';
import type { Session, User } from '@turboprop/domain';
import type { Services } from '../services.ts';
import { tokenDigest, newToken } from './tokens.ts';

/** Counted from the last day on which the session was used. */
const SESSION_MS = 90 * DAY_MS;

export async function startSession({ config, db, now }: Services, user: User): Promise<Session> {
  const token = newToken();
  await db.sessions.add(
    tokenDigest(config, token),
    user.id,
    new Date(now().getTime() + SESSION_MS),
  );
  return { token, user };
}

export async function resumeSession(
  { config, db, now }: Services,
  token: string,
): Promise<Session | undefined> {
  const tokenHash = tokenDigest(config, token);
  const found = await db.sessions.find(tokenHash, now());
  if (!found) return undefined;
  const { expiresAt, ...user } = found;
  const renewed = now().getTime() + SESSION_MS;
  if (renewed - expiresAt.getTime() > DAY_MS)
    await db.sessions.extend(tokenHash, new Date(renewed));
  return { token, user };
}
