// A thread that fetches, parses and holds feeds. Only a flight's own share of them leaves it.
import { parentPort, workerData, type MessagePort } from 'node:worker_threads';
import { bundledCycle } from '@turboprop/bundled-data';
import { createFeedWeather } from './briefing.ts';
import type { FeedSettings } from './settings.ts';
import type { Flight, WeatherSource } from './source.ts';

export interface FeedQuestion {
  item: keyof WeatherSource;
  flight: Omit<Flight, 'navdata'>;
  /** The server's clock. */
  now: Date;
  replyTo: MessagePort;
}

export interface FeedWarning {
  feed: string;
  message: string;
  err?: unknown;
}

let now: Date;
const weather = createFeedWeather({
  settings: workerData as FeedSettings,
  now: () => now,
  warn: (feed, message, err) =>
    parentPort!.postMessage({ feed, message, err } satisfies FeedWarning),
});

parentPort!.on('message', async (question: FeedQuestion) => {
  now = question.now;
  const navdata = await bundledCycle.navdata();
  question.replyTo.postMessage(await weather[question.item]({ ...question.flight, navdata }));
});
