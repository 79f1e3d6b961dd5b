import { NO_FEED, type Result } from '@turboprop/domain';
import type { Services } from '../services.ts';
import { download, FeedError } from './download.ts';
import { isAddress } from './settings.ts';

type FeedName = 'METAR' | 'TAF' | 'NOTAM' | 'WINDS';

type PageReader<T> = (bytes: Buffer) => Result<{ items: T[]; nextPage?: number }>;

interface Fetched<T> {
  items: T[];
  fetchedAt: Date;
}

/** What all of a feed's sources gave. `fetchedAt` is the oldest, and absent if none answered. */
export interface Harvest<T> {
  items: T[];
  fetchedAt?: Date;
  failure?: string;
}

const MOST_PAGES = 40;
const STATION_CODE = /^[A-Z\d-]+$/i;

/** Fills `{stations}` with all the codes, or makes one source per code from `{station}`. */
function expand(source: string, stations: string[]): string[] {
  const codes = stations.filter((code) => STATION_CODE.test(code));
  return source.includes('{station}')
    ? codes.map((code) => source.replaceAll('{station}', code))
    : [source.replaceAll('{stations}', codes.join(','))];
}

function pageAddress(source: string, page: number): string {
  if (!isAddress(source))
    throw new FeedError('The file holds one page of several', { final: true });
  const url = new URL(source);
  url.searchParams.set('pageNum', String(page));
  return url.href;
}

export const oldest = (dates: (Date | undefined)[]): Date | undefined =>
  dates.filter((date) => date !== undefined).sort((a, b) => a.getTime() - b.getTime())[0];

/** One kind of data, from the sources that the operator set. Calls share a cache. */
export function createFeed<T>({ config, log, now }: Services, name: FeedName, read: PageReader<T>) {
  const cache = new Map<string, { askedMs: number; fetching: Promise<Fetched<T>> }>();

  async function attempt(source: string): Promise<Fetched<T>> {
    const access = {
      source,
      headers: config[`${name}_FEED_HEADERS`],
      maxBytes: Math.round(config.FEED_MAX_MB * 1e6),
      signal: AbortSignal.timeout(Math.round(config.FEED_TIMEOUT_SECONDS * 1000)),
    };
    const pages: T[][] = [];
    for (let address: string | undefined = source; address;) {
      if (pages.length === MOST_PAGES)
        throw new FeedError('The reply has too many pages', { final: true });
      const { bytes, next } = await download(address, access);
      access.maxBytes = Math.max(1, access.maxBytes - bytes.length);
      const page = read(bytes);
      if (!page.success) throw new FeedError(page.error.message, { final: true });
      const { items, nextPage } = page.data;
      pages.push(items);
      address = next ?? (nextPage ? pageAddress(source, nextPage) : undefined);
    }
    return { items: pages.flat(), fetchedAt: now() };
  }

  function cached(source: string): Promise<Fetched<T>> {
    const nowMs = now().getTime();
    for (const [key, { askedMs }] of cache) {
      if (Math.abs(nowMs - askedMs) >= config.FEED_CACHE_SECONDS * 1000) cache.delete(key);
    }
    if (!cache.has(source)) {
      const fetching = attempt(source).catch((error: unknown) => {
        if (error instanceof FeedError && !error.details.final) return attempt(source);
        throw error;
      });
      fetching.catch(() => cache.delete(source));
      cache.set(source, { askedMs: nowMs, fetching });
    }
    return cache.get(source)!.fetching;
  }

  return async (stations: string[] = []): Promise<Harvest<T>> => {
    const sources = config[`${name}_FEED`];
    const results = await Promise.allSettled(
      sources.flatMap((source) => expand(source, stations)).map(cached),
    );
    const fetched = results.flatMap((result) =>
      result.status === 'fulfilled' ? [result.value] : [],
    );
    // Where each station has its own address, a station that makes no reports has none.
    const mayLack =
      name !== 'NOTAM' &&
      fetched.length > 0 &&
      sources.some((source) => source.includes('{station}'));
    const error: unknown = results
      .flatMap((result) => (result.status === 'rejected' ? [result.reason] : []))
      .find((reason) => !(mayLack && reason instanceof FeedError && reason.details.status === 404));
    const failure =
      error instanceof FeedError
        ? error.message
        : error
          ? 'The reply could not be read'
          : undefined;
    if (error)
      log.warn({ feed: name, err: error instanceof FeedError ? undefined : error }, failure);
    return {
      items: fetched.flatMap(({ items }) => items),
      fetchedAt: oldest(fetched.map(({ fetchedAt }) => fetchedAt)),
      failure: sources.length === 0 ? NO_FEED : failure,
    };
  };
}
