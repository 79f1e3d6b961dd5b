import { once } from 'node:events';
import { MessageChannel, Worker } from 'node:worker_threads';
import { BRIEFING_ITEM_MS, NO_FEED } from '@turboprop/domain';
import type { Services } from '../services.ts';
import { unavailable, type Flight, type WeatherSource } from './source.ts';
import { feedSettings, type FeedName } from './settings.ts';
import type { FeedQuestion, FeedWarning } from './worker.ts';

/** Past the thread's own deadline, so that its reason is given where it has one. */
const LONGEST_WAIT_MS = BRIEFING_ITEM_MS + 1000;

/** Answers one item in a thread of its own, which starts when first asked and again if it dies. */
function inThread({ config, log, now }: Services, item: keyof WeatherSource, feeds: FeedName[]) {
  let worker: Worker | undefined;

  function start(): Worker {
    const workerData = Object.fromEntries(
      Object.entries(config).filter(([name]) => name in feedSettings),
    );
    const started = new Worker(new URL('feed-worker.js', import.meta.url), { workerData })
      .on('message', ({ message, ...more }: FeedWarning) => log.warn(more, message))
      .on('error', (err) => log.error({ item, err }, 'A feed thread stopped'))
      .on('exit', () => (worker = undefined));
    started.unref();
    return started;
  }

  return async ({ route, stations }: Flight) => {
    if (feeds.every((name) => config[`${name}_FEED`].length === 0)) return unavailable(NO_FEED);
    const { port1: replies, port2: replyTo } = new MessageChannel();
    const question: FeedQuestion = { item, flight: { route, stations }, now: now(), replyTo };
    (worker ??= start()).postMessage(question, [replyTo]);
    return Promise.race([
      once(replies, 'message', { signal: AbortSignal.timeout(LONGEST_WAIT_MS) }).then(
        ([answer]) => answer,
        () => unavailable('The feed is still being read'),
      ),
      // The port closes with the thread.
      once(replies, 'close').then(() => unavailable('The reply could not be read')),
    ]).finally(() => replies.close());
  };
}

/** The weather from the operator's feeds. However large they are, the server goes on answering. */
export const createThreadedWeather = (services: Services): WeatherSource => ({
  reports: inThread(services, 'reports', ['METAR', 'TAF']),
  notams: inThread(services, 'notams', ['NOTAM']),
  winds: inThread(services, 'winds', ['WINDS']),
});
