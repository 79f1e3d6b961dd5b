import { flagSchema } from './flag.ts';
import { z } from 'zod';
import { envelopeSchema } from './airframe.ts';
import { idSchema, instantSchema, latLonSchema } from './common.ts';
import { cellSchema, alertLevelSchema, rowSchema } from './figure.ts';
import { diagramSchema } from './diagram.ts';
import { flightPredictionSchema } from './flight-log.ts';
import { unitPrefsSchema } from './settings.ts';

export const REPORT_VERSION = 1;

export const shareTokenSchema = z.string().regex(/^[\w-]{1,200}$/);

const profilePointSchema = latLonSchema.extend({
  nm: z.number(),
  altitudeFt: z.number(),
  /** Of the stretch that ends here. */
  phase: z.enum(['climb', 'cruise', 'descent']),
  /** Since takeoff. */
  timeMin: z.number(),
  fuelRemainingLb: z.number(),
  /** True. */
  courseDeg: z.number(),
});

/** The flight as planned, from takeoff to landing, and the ground beneath it. */
export const reportProfileSchema = z.object({
  points: z.array(profilePointSchema).min(2),
  topOfClimb: profilePointSchema,
  topOfDescent: profilePointSchema,
  /** The mean ground under the route, and the estimated highest within 4 nm. */
  terrain: z
    .array(z.object({ nm: z.number(), groundFt: z.number(), highestFt: z.number() }))
    .min(1),
  /** The departure, each waypoint and the destination. */
  stops: z.array(latLonSchema.extend({ name: z.string(), nm: z.number() })),
});
export type ReportProfile = z.infer<typeof reportProfileSchema>;

const pointNameSchema = z.enum(['zeroFuel', 'ramp', 'takeoff', 'landing']);

/** What the loading table and the envelope chart are drawn from. */
const loadingSchema = z.object({
  envelope: envelopeSchema,
  items: z.array(z.object({ label: z.string(), weightLb: z.number(), armIn: z.number() })),
  points: z.record(
    pointNameSchema,
    z.object({
      name: pointNameSchema,
      weightLb: z.number(),
      maxLb: z.number(),
      fuelLb: z.number(),
      momentLbIn: z.number().nullable(),
      cgIn: z.number().nullable(),
      macPct: z.number().nullable(),
      cgDigits: z.int().min(0).max(20),
      withinLimits: z.boolean(),
    }),
  ),
  burnPath: z.array(z.object({ weightLb: z.number(), cgIn: z.number() })),
});
export type ReportLoading = z.infer<typeof loadingSchema>;

const tableSchema = z.object({
  columns: z.array(z.string()),
  /** A row with too few cells has no figures: its last cell says why. */
  rows: z.array(z.object({ cells: z.array(cellSchema), strong: z.boolean().optional() })),
});
export type ReportTable = z.infer<typeof tableSchema>;

/** One result within a section. A renderer shows the fields that it has, in this order. */
const partSchema = z.object({
  title: z.string(),
  /** Why there is nothing to show: off the chart, unavailable or none found. */
  missing: z
    .object({
      message: z.string(),
      detail: z.string().optional(),
      level: alertLevelSchema.optional(),
    })
    .optional(),
  flags: z.array(flagSchema).optional(),
  headline: z.array(rowSchema).optional(),
  /** A METAR, TAF or NOTAM, exactly as it was issued. */
  raw: z.string().optional(),
  groups: z
    .array(
      z.object({
        title: z.string().optional(),
        diagram: diagramSchema.optional(),
        rows: z.array(rowSchema),
      }),
    )
    .optional(),
  table: tableSchema.optional(),
  loading: loadingSchema.optional(),
  /** The inputs, and each step from them to the figures. */
  given: z.array(rowSchema).optional(),
  working: z.array(z.object({ title: z.string(), text: z.string() })).optional(),
  /** What the figures rest on: tables, sample weather or zero wind. */
  sources: z.array(z.string()).optional(),
  /** Those of `sources` that need a look. */
  warnings: z.array(z.string()).optional(),
  /** A bundled table or limit was read for it. */
  modelled: z.boolean().optional(),
});
export type ReportPart = z.infer<typeof partSchema>;

const sectionSchema = z.object({
  title: z.string(),
  /** Shown while the section is closed: its main figures, "unavailable" or "none found". */
  gist: z.array(z.array(cellSchema)),
  level: alertLevelSchema.optional(),
  parts: z.array(partSchema),
});
export type ReportSection = z.infer<typeof sectionSchema>;

/** What a pilot flies with. A report of the first release has none. */
const kneeboardSchema = z.object({
  fuel: partSchema,
  log: partSchema.required({ table: true }),
  /** The speeds and distances of each runway, and the cruise. */
  figures: z.array(partSchema),
  /** The log's fuel at the destination is before this is burned. */
  approachLb: z.number(),
});
export type Kneeboard = z.infer<typeof kneeboardSchema>;

/** A frozen flight report. Its figures are unrounded and in stored units; its times are UTC. */
export const flightReportSchema = z.object({
  version: z.literal(REPORT_VERSION),
  id: idSchema,
  planId: idSchema,
  title: z.string(),
  aircraft: z.string(),
  generatedAt: instantSchema,
  etd: instantSchema,
  eta: instantSchema,
  /** The oldest successful weather fetch. Null when none succeeded. */
  fetchedAt: instantSchema.nullable(),
  /** The units that its sentences are worded in, and that its link shows. */
  units: unitPrefsSchema,
  /** Modelled data, sample weather and zero wind, where they apply. */
  labels: z.array(z.string()),
  /** Every red flag of every section, then the amber ones. */
  flags: z.array(flagSchema),
  summary: partSchema,
  kneeboard: kneeboardSchema.optional(),
  profile: reportProfileSchema,
  prediction: flightPredictionSchema,
  sections: z.array(sectionSchema),
  /** The report's latest link. Syncing it with `shared: false` revokes that link. */
  shareToken: shareTokenSchema.optional(),
  shared: z.boolean().optional(),
});
export type FlightReport = z.infer<typeof flightReportSchema>;
