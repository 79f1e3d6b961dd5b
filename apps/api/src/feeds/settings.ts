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

const hoursOfDay = (fallback: number) =>
  z.coerce
    .number()
    .refine((hours) => [1, 2, 3, 4, 6, 8, 12, 24].includes(hours), 'Expected a divisor of 24')
    .default(fallback);

const FEED_NAMES = ['METAR', 'TAF', 'NOTAM', 'WINDS'] as const;
export type FeedName = (typeof FEED_NAMES)[number];

/** Each feed has all of these, after its name: `METAR_FEED`, `METAR_FEED_HEADERS` and so on. */
const EACH_FEED = {
  FEED: sources,
  FEED_HEADERS: headers,
  FEED_TOKEN_URL: z
    .url({ protocol: /^https?$/, error: 'Expected an http or https address' })
    .optional(),
  FEED_CLIENT_ID: z.string().optional(),
  FEED_CLIENT_SECRET: z.string().optional(),
  FEED_SCOPE: z.string().optional(),
  FEED_CYCLE_HOURS: hoursOfDay(6),
};
type EachFeed = typeof EACH_FEED;

export const feedSettings = {
  ...(Object.fromEntries(
    FEED_NAMES.flatMap((name) =>
      Object.entries(EACH_FEED).map(([setting, schema]) => [`${name}_${setting}`, schema]),
    ),
  ) as { [Setting in keyof EachFeed as `${FeedName}_${Setting}`]: EachFeed[Setting] }),
  WINDS_FEED_STEP_HOURS: hoursOfDay(3),
  FEED_CACHE_SECONDS: z.coerce.number().min(0).max(3600).default(300),
  FEED_TIMEOUT_SECONDS: z.coerce
    .number()
    .min(0.01)
    .max(LONGEST_TIMEOUT_S)
    .default(LONGEST_TIMEOUT_S),
  /** Of one reply or file, unpacked. */
  FEED_MAX_MB: z.coerce.number().min(0.001).max(500).default(64),
  FEED_MAX_AGE_HOURS: z.coerce.number().positive().default(24),
  /** For each feed. */
  FEED_REQUESTS_AT_ONCE: z.coerce.number().int().min(1).max(100).default(4),
};
export type FeedSettings = z.infer<z.ZodObject<typeof feedSettings>>;

/** The three settings of a feed's OAuth client go together. */
export const missingClientSettings = (given: Record<string, unknown>): string[] =>
  FEED_NAMES.flatMap((name) => {
    const all = ['TOKEN_URL', 'CLIENT_ID', 'CLIENT_SECRET'].map((part) => `${name}_FEED_${part}`);
    const set = all.find((setting) => given[setting]);
    return all.flatMap((setting) =>
      set && !given[setting] ? `${setting}: Needed with ${set}` : [],
    );
  });
