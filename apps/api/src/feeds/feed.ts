import { createHash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { HOUR_MS } from '@turboprop/aero';
import { formatInstant, NO_FEED, type Result } from '@turboprop/domain';
import { createAttempts } from './attempts.ts';
import { download, type Access, type Download } from './download.ts';
import { detailsOf, FeedError } from './feed-error.ts';
import { fillPlaceholders, type Source, type Wanted } from './placeholders.ts';
import { isAddress, type FeedName, type FeedSettings } from './settings.ts';

export interface FeedServices {
  settings: FeedSettings;
  now(): Date;
  warn(feed: FeedName, message: string, cause?: unknown): void;
}

interface Page<T> {
  items: T[];
  nextPage?: number;
  /** The memory that it takes, where that is far more than its reply's size. */
  heldBytes?: number;
}

/** Dates that lack a month are taken to be from before `asOf`. */
type PageReader<T> = (bytes: Buffer, asOf: Date) => Result<Page<T>>;

interface Fetched<T> {
  items: T[];
  fetchedAt: Date;
}

/** What all of a feed's sources gave. `fetchedAt` is the oldest, and absent if none answered. */
export interface Harvest<T> {
  items: T[];
  fetchedAt?: Date;
  failure?: string;
  /** Every source was asked for the flight's own stations, so nothing in it is for others. */
  byStation: boolean;
}

const MOST_PAGES = 40;
const MOST_CACHED = 2000;
const MOST_PARSED_BYTES = 1e9;
/** What was read from a dated address is dropped when nobody has asked for it for this long. */
const DATED_KEPT_MS = 3 * HOUR_MS;

const final = (message: string) => new FeedError(message, { final: true });

/** Stores that hide their listings answer 403 for what they lack. */
const isAbsent = (error: unknown) => [403, 404].includes(detailsOf(error).status ?? 0);

const isBlank = (bytes: Buffer) => bytes.length < 100 && bytes.toString().trim() === '';

function pageAddress(source: string, page: number): string {
  if (!isAddress(source)) throw final('The file holds one page of several');
  const url = new URL(source);
  url.searchParams.set('pageNum', String(page));
  return url.href;
}

export const oldest = (dates: (Date | undefined)[]): Date | undefined =>
  dates.filter((date) => date !== undefined).sort((a, b) => a.getTime() - b.getTime())[0];

/** One kind of data, from the sources that the operator set. Calls share a cache. */
export function createFeed<T>(services: FeedServices, name: FeedName, read: PageReader<T>) {
  const { settings, now } = services;
  const attempt = createAttempts(settings, name);
  // A forecast says itself when it is for, so it does not age as a report or a notice does.
  const isForecast = name === 'WINDS';
  const byOurClock = { perf: { now: () => now().getTime() }, ttlResolution: 0, max: MOST_CACHED };

  const parsed = new LRUCache<string, { digest: string; page: Result<Page<T>> }>({
    ...byOurClock,
    maxSize: MOST_PARSED_BYTES,
    updateAgeOnGet: true,
  });

  /** Reads a reply only if it differs from the last one at that address. */
  function pageOf(address: string, { bytes, changedAt }: Download, { dated }: Source): Page<T> {
    const digest = createHash('sha1').update(bytes).digest('base64');
    let held = parsed.get(address);
    if (held?.digest !== digest) {
      const page = read(bytes, oldest([changedAt, now()])!);
      const size = 1 + ((page.success && page.data.heldBytes) || bytes.length);
      held = { digest, page };
      parsed.set(address, held, { size, ttl: dated ? DATED_KEPT_MS : 0 });
    }
    if (!held.page.success) throw final(held.page.error.message);
    return held.page.data;
  }

  /** When a reply was current. A query is answered afresh, but a file is as old as its last change. */
  function dateOf(address: string, reply: Download, { scope }: Source): Date {
    const isFile = !isAddress(address) || scope === 'whole';
    if (isFile && !reply.none && isBlank(reply.bytes)) throw final('The feed’s file is empty');
    const date = oldest([isFile && !isForecast ? reply.changedAt : undefined, now()])!;
    if (now().getTime() - date.getTime() > settings.FEED_MAX_AGE_HOURS * HOUR_MS) {
      throw final(`The feed’s file has not changed since ${formatInstant(date.toISOString())}`);
    }
    return date;
  }

  async function readPages(access: Access, source: Source): Promise<Fetched<T>> {
    const pages: Fetched<T>[] = [];
    for (let address: string | undefined = access.source; address;) {
      if (pages.length === MOST_PAGES) throw final('The reply has too many pages');
      const reply = await download(address, access);
      access.maxBytes = Math.max(1, access.maxBytes - reply.bytes.length);
      const fetchedAt = dateOf(address, reply, source);
      const { items, nextPage } = pageOf(address, reply, source);
      pages.push({ items, fetchedAt });
      address = reply.next ?? (nextPage ? pageAddress(access.source, nextPage) : undefined);
    }
    return {
      items: pages.flatMap(({ items }) => items),
      fetchedAt: oldest(pages.map(({ fetchedAt }) => fetchedAt))!,
    };
  }

  const replies = new LRUCache<string, Fetched<T>, Source>({
    ...byOurClock,
    ttl: Math.max(1, Math.round(settings.FEED_CACHE_SECONDS * 1000) - 1),
    ignoreFetchAbort: true,
    fetchMethod: (address, _stale, { context }) =>
      attempt(address, (access) => readPages(access, context)),
  });

  function fetchSource(source: Source, index = 0): Promise<Fetched<T>> {
    const options = { context: source, forceRefresh: settings.FEED_CACHE_SECONDS === 0 };
    return replies.forceFetch(source.addresses[index]!, options).catch((error: unknown) => {
      if (!isAbsent(error) || index + 1 === source.addresses.length) throw error;
      return fetchSource(source, index + 1);
    });
  }

  return async (wanted: Wanted): Promise<Harvest<T>> => {
    const templates = settings[`${name}_FEED`];
    if (templates.length === 0) return { items: [], failure: NO_FEED, byStation: false };
    for (const cache of [replies, parsed]) cache.purgeStale();
    const schedule = {
      nowMs: now().getTime(),
      cycleHours: settings[`${name}_FEED_CYCLE_HOURS`],
      stepHours: settings.WINDS_FEED_STEP_HOURS,
      fallsBack: isForecast,
    };
    const sources = templates.flatMap((template) => fillPlaceholders(template, wanted, schedule));
    const results = await Promise.allSettled(sources.map((source) => fetchSource(source)));
    const fetched = results.flatMap((result) =>
      result.status === 'fulfilled' ? [result.value] : [],
    );
    const [error] = results.flatMap((result, index): unknown[] => {
      if (result.status === 'fulfilled') return [];
      // Where each station has its own address, a station that makes no reports has none.
      const mayLack = name !== 'NOTAM' && fetched.length > 0 && sources[index]!.scope === 'station';
      return mayLack && detailsOf(result.reason).status === 404 ? [] : [result.reason];
    });
    const harvest = {
      items: fetched.flatMap(({ items }) => items),
      fetchedAt: oldest(fetched.map(({ fetchedAt }) => fetchedAt)),
      byStation: sources.every(({ scope }) => scope !== 'whole'),
    };
    if (!error) return harvest;
    const isKnown = error instanceof FeedError;
    const failure = isKnown ? error.message : 'The reply could not be read';
    services.warn(name, failure, isKnown ? undefined : error);
    return { ...harvest, failure };
  };
}
