import { z } from 'zod';
import { frequencySchema } from './airport.ts';
import { instantSchema, latLonSchema } from './common.ts';

export const windLevelSchema = z.object({
  altitudeFt: z.number().min(-2000).max(60_000),
  /** True, the direction that the wind blows from. */
  windDirDeg: z.number().min(0).max(360),
  windKt: z.number().min(0).max(300),
  /** Left out where the forecast has none. */
  tempC: z.number().min(-100).max(60).nullish(),
});
export type WindLevel = z.infer<typeof windLevelSchema>;

/** The forecast above one place, lowest level first. It holds within `reachNm` of that place. */
export const windColumnSchema = latLonSchema.extend({
  name: z.string().optional(),
  reachNm: z.number().positive(),
  validAt: instantSchema,
  levels: z.array(windLevelSchema).min(1),
});
export type WindColumn = z.infer<typeof windColumnSchema>;

export const weatherItemSchema = z.object({
  station: z.string(),
  kind: z.enum(['METAR', 'TAF']),
  raw: z.string(),
  observedAt: instantSchema.nullable(),
  /** Where the reports of one briefing arrived at different times. */
  fetchedAt: instantSchema.optional(),
});
export type WeatherItem = z.infer<typeof weatherItemSchema>;

export const notamSchema = z.object({
  id: z.string(),
  location: z.string(),
  text: z.string(),
  raw: z.string(),
  validFrom: instantSchema.nullable(),
  validTo: instantSchema.nullable(),
  end: z.enum(['fixed', 'estimated', 'permanent', 'unknown']),
  schedule: z.string().nullable(),
});
export type Notam = z.infer<typeof notamSchema>;

const fetched = <T extends z.ZodType>(items: T) =>
  z.discriminatedUnion('status', [
    z.object({
      status: z.literal('fetched'),
      fetchedAt: instantSchema,
      items: z.array(items),
      /** What is missing from the items, where only some of the feeds answered. */
      note: z.string().optional(),
    }),
    z.object({ status: z.literal('unavailable'), reason: z.string() }),
  ]);

/** What the backend found for one plan, with a status for each item. */
export const briefingSchema = z.object({
  sample: z.boolean(),
  reports: fetched(weatherItemSchema),
  notams: fetched(notamSchema),
  winds: fetched(windColumnSchema),
  frequencies: fetched(frequencySchema.extend({ airportIcao: z.string() })),
});
export type Briefing = z.infer<typeof briefingSchema>;

export const BRIEFING_ITEMS = ['reports', 'notams', 'winds', 'frequencies'] as const;
export type BriefingItem = (typeof BRIEFING_ITEMS)[number];

export const MAX_PASTED_CHARS = 200_000;

/** A briefing page as the pilot pasted it. Each report names its own place and time. */
export const pastedBriefingSchema = z.object({
  text: z.string().max(MAX_PASTED_CHARS),
  at: instantSchema,
  /** The airport that each code in the text means. */
  airports: z.record(z.string(), latLonSchema.extend({ icao: z.string() })),
  windStations: z.record(z.string(), latLonSchema),
});
export type PastedBriefing = z.infer<typeof pastedBriefingSchema>;

/** The reason given for an item that the server has no source for. */
export const NO_FEED = 'No feed is set on the server';

/** The longest that the backend spends on an item: two attempts of 15 s. */
export const BRIEFING_ITEM_MS = 30_000;
