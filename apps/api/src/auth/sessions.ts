import { DAY_MS } from '@turboprop/aero';
import type { Session, User } from '@turboprop/domain';
import { HttpError, signInNeeded } from '../http.ts';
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

/** `revision` is the last one given to the account. */
export type ResumedSession = Session & { revision: number };

export async function resumeSession(
  { config, db, now }: Services,
  token: string,
): Promise<ResumedSession> {
  const tokenHash = tokenDigest(config, token);
  const found = await db.sessions.find(tokenHash);
  if (!found || found.expiresAt <= now()) {
    if (!(await db.sessions.isOrphaned(tokenHash))) throw signInNeeded();
    throw new HttpError(401, 'This account has been deleted.', { code: 'accountDeleted' });
  }
  const { expiresAt, revision, id, email } = found;
  const renewed = now().getTime() + SESSION_MS;
  if (renewed - expiresAt.getTime() > DAY_MS)
    await db.sessions.extend(tokenHash, new Date(renewed));
  return { token, user: { id, email }, revision: Number(revision) };
}
