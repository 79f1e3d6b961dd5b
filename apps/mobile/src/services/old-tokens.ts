// Tokens that this device no longer uses, and what it still owes the server for each.
import { DAY_MS } from '@turboprop/aero';
import type { Result } from '@turboprop/domain';
import { createQueue } from '@turboprop/sync';
import { z } from 'zod';
import { openRecords } from './account-records.ts';
import { createApi } from './api-client.ts';
import { secretStore } from './secret-store';

const KEY = 'old-tokens';
/** The server ends a session by itself after as long. */
const KEEP_MS = 90 * DAY_MS;
/** A phone's secure store takes about 2 kB. */
const MOST = 12;

const oldTokenSchema = z.object({
  token: z.string(),
  /** Absent once the account is deleted. */
  userId: z.string().optional(),
  until: z.number(),
});
type OldToken = z.infer<typeof oldTokenSchema>;

const inTurn = createQueue();

async function read(): Promise<OldToken[]> {
  try {
    return z.array(oldTokenSchema).parse(JSON.parse((await secretStore.get(KEY))!));
  } catch {
    return [];
  }
}

const change = (edit: (tokens: OldToken[]) => OldToken[]) =>
  inTurn(async () => {
    const tokens = edit(await read()).slice(-MOST);
    await (tokens.length > 0
      ? secretStore.set(KEY, JSON.stringify(tokens))
      : secretStore.remove(KEY));
  });

/**
 * Keeps a token until the server has ended it. A deleted account's has no `userId`, and is kept in
 * case a restored backup brings the account back, with its links.
 */
export const retireToken = (token: string, userId?: string): Promise<void> =>
  change((tokens) =>
    tokens.some((old) => old.token === token)
      ? tokens
      : [...tokens, { token, userId, until: Date.now() + KEEP_MS }],
  );

const isRejected = (reply: Result<unknown>) =>
  !reply.success && reply.error.kind === 'unauthorized';

/** The revocations that were still waiting at sign-out, or all of a deleted account's links. */
async function linkPaths(userId: string | undefined): Promise<string[]> {
  if (!userId) return ['/shares'];
  const records = openRecords(userId);
  await records.refresh();
  return records.status().revoking.map((id) => `/reports/${id}/share`);
}

/** Ends the token's links and then the token. False if that has to be tried again. */
async function end({ token, userId, until }: OldToken): Promise<boolean> {
  if (Date.now() > until) return true;
  const api = createApi({ token: () => token });
  for (const path of await linkPaths(userId)) {
    const reply = await api.request('DELETE', path);
    if (isRejected(reply)) return userId !== undefined;
    if (!reply.success && !('status' in reply.error && reply.error.status === 404)) return false;
  }
  const reply = await api.request('POST', '/auth/sign-out');
  return reply.success || isRejected(reply);
}

/** Does what it can now. `ofDeleted` also tries the tokens that are expected to stay dead. */
export async function endOldTokens(ofDeleted: boolean): Promise<void> {
  for (const old of await read()) {
    if ((!old.userId && !ofDeleted) || !(await end(old))) continue;
    // One that cannot be struck off is only ended a second time.
    await change((tokens) => tokens.filter(({ token }) => token !== old.token)).catch(() => {});
  }
}
