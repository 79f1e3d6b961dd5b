import { z } from 'zod';
import { BRIEFING_ITEM_MS } from '@turboprop/domain';

export const isAddress = (source: string): boolean => /^https?:\/\//i.test(source);

const LONGEST_TIMEOUT_S = BRIEFING_ITEM_MS / 2 / 1000;

/** Addresses or files. A space starts the next one only before http, / or ./, so paths can hold spaces. */
const sources = z
  .string()
  .transform((text) => text.split(/\s+(?=https?:\/\/|\.{0,2}\/)/i))
  .refine(
    (list) =>
      list.every((source) => (isAddress(source) ? URL.canParse(source) : !source.includes('://'))),
    'Expected http or https addresses, or paths of files',
  )
  .default([]);

const HEADER = /^\s*([\w-]+):\s*([ -~]+?)\s*$/;

const headers = z
  .string()
  .transform((text) => text.split('|').map((line) => HEADER.exec(line)))
  .refine((lines) => lines.every(Boolean), 'Expected "Name: value", with | between several')
  .transform((lines): Record<string, string> =>
    Object.fromEntries(lines.map((line) => line!.slice(1))),
  )
  .default({});

export const feedSettings = {
  METAR_FEED: sources,
  METAR_FEED_HEADERS: headers,
  TAF_FEED: sources,
  TAF_FEED_HEADERS: headers,
  NOTAM_FEED: sources,
  NOTAM_FEED_HEADERS: headers,
  WINDS_FEED: sources,
  WINDS_FEED_HEADERS: headers,
  FEED_CACHE_SECONDS: z.coerce.number().min(0).max(3600).default(300),
  FEED_TIMEOUT_SECONDS: z.coerce
    .number()
    .min(0.01)
    .max(LONGEST_TIMEOUT_S)
    .default(LONGEST_TIMEOUT_S),
  /** Of one reply or file, unpacked. */
  FEED_MAX_MB: z.coerce.number().min(0.001).max(500).default(64),
};
