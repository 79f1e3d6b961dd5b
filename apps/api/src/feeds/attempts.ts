import { setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';
import pRetry from 'p-retry';
import { BRIEFING_ITEM_MS } from '@turboprop/domain';
import { createAccessToken } from './access-token.ts';
import type { Access } from './download.ts';
import { detailsOf, FeedError } from './feed-error.ts';
import { isAddress, type FeedName, type FeedSettings } from './settings.ts';

/** Waits that the feed asks for do not use up the one retry, but there is an end to them. */
const MOST_WAITS = 3;
/** Whatever it asks, a feed is tried again within the hour. */
const LONGEST_PAUSE_MS = 3_600_000;

/**
 * Runs tasks that read from one feed as its provider wants: signed in, a few at once, and never
 * before the time that it named. One that fails is tried once more.
 */
export function createAttempts(settings: FeedSettings, name: FeedName) {
  const inTurn = pLimit(settings.FEED_REQUESTS_AT_ONCE);
  const accessToken = createAccessToken(settings, name);
  const pausedUntil = new Map<string, number>();

  async function waitOutPause(origin: string, deadlineMs: number): Promise<void> {
    const untilMs = pausedUntil.get(origin) ?? 0;
    if (untilMs <= Date.now()) return;
    if (untilMs >= deadlineMs) {
      const minutes = Math.ceil((untilMs - Date.now()) / 60_000);
      throw new FeedError(`The feed asks to be left for ${minutes} min`, { final: true });
    }
    await setTimeout(untilMs - Date.now());
    return waitOutPause(origin, deadlineMs);
  }

  return <T>(source: string, task: (access: Access) => Promise<T>): Promise<T> => {
    const origin = isAddress(source) ? new URL(source).origin : '';
    const deadlineMs = Date.now() + BRIEFING_ITEM_MS;

    async function attempt(): Promise<T> {
      await waitOutPause(origin, deadlineMs);
      const token = origin ? await accessToken?.get() : undefined;
      const timeoutMs = Math.min(settings.FEED_TIMEOUT_SECONDS * 1000, deadlineMs - Date.now());
      try {
        return await task({
          source,
          headers: {
            ...settings[`${name}_FEED_HEADERS`],
            ...(token && { Authorization: `Bearer ${token}` }),
          },
          maxBytes: Math.round(settings.FEED_MAX_MB * 1e6),
          signal: timeoutMs > 0 ? AbortSignal.timeout(Math.ceil(timeoutMs)) : AbortSignal.abort(),
        });
      } catch (error) {
        const { status, retryAfterMs } = detailsOf(error);
        if (retryAfterMs) {
          const untilMs = Date.now() + Math.min(retryAfterMs, LONGEST_PAUSE_MS);
          pausedUntil.set(origin, Math.max(untilMs, pausedUntil.get(origin) ?? 0));
        }
        if (!token || status !== 401) throw error;
        accessToken!.discard(token);
        throw new FeedError('The feed refused the server’s sign-in');
      }
    }

    return pRetry(() => inTurn(attempt), {
      retries: 1,
      minTimeout: 0,
      shouldRetry: ({ error }) => !detailsOf(error).final,
      shouldConsumeRetry: ({ error, attemptNumber }) =>
        !detailsOf(error).retryAfterMs || attemptNumber >= MOST_WAITS,
    });
  };
}
