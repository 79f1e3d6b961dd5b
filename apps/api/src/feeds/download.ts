import { readFile, stat } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import axios, { isAxiosError } from 'axios';
import { FeedError } from './feed-error.ts';
import { isAddress } from './settings.ts';

export interface Access {
  /** The source that the operator set. Only its origin is ever sent `headers`. */
  source: string;
  headers: Record<string, string>;
  maxBytes: number;
  signal: AbortSignal;
}

export interface Download {
  bytes: Buffer;
  /** The feed said in so many words that it has nothing: HTTP's 204. */
  none?: boolean;
  /** A file's last change, or a reply's `Last-Modified`. */
  changedAt?: Date;
  /** The address in a `Link: rel="next"` header. */
  next?: string;
}

const MOST_REDIRECTS = 5;
const NEXT_LINK = /<([^>]+)>[^,]*\brel="?next\b/;
/** Any other success, such as 202 Accepted or 206 Partial Content, is not the whole answer. */
const WHOLE_ANSWERS = [200, 203, 204];
/** After a 429 that names no wait, or none at all. */
const LEAST_WAIT_MS = 1000;

const tooLarge = () => new FeedError('The reply is too large', { final: true });

/** A feed can only ever lead to another web address, never to a file. */
function follow(link: string, from: string): string {
  const address = URL.canParse(link, from) ? new URL(link, from).href : '';
  if (!isAddress(address)) throw new FeedError('The feed gave a bad link', { final: true });
  return address;
}

/** `Retry-After` is a number of seconds or a date. */
function refusal(status: number, retryAfter = ''): FeedError {
  const askedMs = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * 1000
    : Date.parse(retryAfter) - Date.now();
  const retryAfterMs =
    status === 429 || askedMs > 0 ? Math.max(askedMs || 0, LEAST_WAIT_MS) : undefined;
  const final = status < 500 && retryAfterMs === undefined;
  return new FeedError(`The feed answered ${status}`, { status, final, retryAfterMs });
}

async function get(address: string, access: Access, redirects = 0): Promise<Download> {
  const trusted = new URL(address).origin === new URL(access.source).origin;
  const { status, headers, data } = await axios.get<Buffer>(address, {
    headers: trusted ? access.headers : {},
    responseType: 'arraybuffer',
    maxContentLength: access.maxBytes,
    // Followed here, because axios would carry the headers along to another origin.
    maxRedirects: 0,
    validateStatus: null,
    signal: access.signal,
  });
  if (status >= 300 && status < 400 && headers.location && redirects < MOST_REDIRECTS) {
    return get(follow(headers.location, address), access, redirects + 1);
  }
  if (!WHOLE_ANSWERS.includes(status)) throw refusal(status, headers['retry-after']);
  const next = NEXT_LINK.exec(headers.link ?? '')?.[1];
  const changedMs = Date.parse(headers['last-modified']);
  return {
    bytes: data,
    none: status === 204,
    changedAt: Number.isNaN(changedMs) ? undefined : new Date(changedMs),
    next: next && follow(next, address),
  };
}

async function open(path: string, { maxBytes, signal }: Access): Promise<Download> {
  const { size, mtime } = await stat(path);
  if (size > maxBytes) throw tooLarge();
  return { bytes: await readFile(path, { signal }), changedAt: mtime };
}

function explain(error: unknown, { signal }: Access): FeedError {
  if (error instanceof FeedError) return error;
  if (signal.aborted) return new FeedError('The feed did not answer in time');
  const { code = '', message } = error as NodeJS.ErrnoException;
  if (code === 'ERR_BUFFER_TOO_LARGE' || message.startsWith('maxContentLength')) return tooLarge();
  if (code === 'ENOENT') {
    return new FeedError('The feed’s file is missing', { status: 404, final: true });
  }
  return new FeedError(`The feed could not be ${isAxiosError(error) ? 'reached' : 'read'}`);
}

/** The content of an address or a file, unpacked if it is a gzip file. */
export async function download(source: string, access: Access): Promise<Download> {
  try {
    const reply = await (isAddress(source) ? get : open)(source, access);
    if (reply.bytes[0] !== 0x1f || reply.bytes[1] !== 0x8b) return reply;
    const bytes = await promisify(gunzip)(reply.bytes, { maxOutputLength: access.maxBytes });
    return { ...reply, bytes };
  } catch (error) {
    throw explain(error, access);
  }
}
