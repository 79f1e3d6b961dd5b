import { z } from 'zod';
import {
  FROM_NEWER_APP,
  editSchema,
  invalid,
  lostSchema,
  parse,
  remoteRecordSchema,
  type Result,
} from '@turboprop/domain';

const { data, revision } = remoteRecordSchema.shape;

const rivalSchema = z.object({ source: z.enum(['account', 'device']), data });
/** A version that conflicts with the entry's own: the server's, or one saved here meanwhile. */
export type Rival = z.infer<typeof rivalSchema>;

const entrySchema = z.object({
  version: z.literal(1),
  /** The server's revision that `data` is, or builds on. */
  revision,
  /** The last few before it, oldest first. They settle which of two lost versions is the later. */
  past: z.array(revision).optional(),
  /** Of the settings: the revision at which each was last seen to change, by its path as JSON. */
  changedAt: z.record(z.string(), revision).optional(),
  data,
  /** Present until the server has `data`. */
  pending: z
    .object({
      edit: editSchema,
      /** The entry is held back from the server until these are settled. */
      rivals: z.array(rivalSchema),
      /** What the edit started from, for the kind that is merged. */
      base: data.optional(),
      refusal: z.string().optional(),
      /** The edit ends a report's link, and the server has not heard of it yet. */
      revokes: z.boolean().optional(),
      /** The server no longer has `revision`. */
      lost: lostSchema.omit({ past: true }).optional(),
    })
    .optional(),
});
/** One record as it is stored. */
export type Entry = z.infer<typeof entrySchema>;

export function readEntry(text: string): Result<Entry> {
  try {
    const stored = JSON.parse(text);
    return stored.version > 1 ? invalid(FROM_NEWER_APP) : parse(entrySchema, stored);
  } catch {
    return invalid('The stored text is damaged');
  }
}

/** Records pass through their schema before they are stored, so equal ones have equal text. */
export const sameContent = (a: unknown, b: unknown): boolean =>
  JSON.stringify(a) === JSON.stringify(b);

export type Fields = Record<string, unknown>;
export const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null;
