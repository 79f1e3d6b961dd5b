import type { z } from 'zod';
import type { RecordContent } from './api.ts';
import { parse } from './parse.ts';
import { RECORD_KINDS, type RecordKind, type RecordOf } from './records.ts';
import { invalid, ok, type Result } from './result.ts';
import { planFromVersion1 } from './upgrades/plan-1.ts';

type Fields = NonNullable<RecordContent>;

/**
 * Turns one version of a record into the next. It checks only the fields that it changes and
 * passes the others on, and it gives the same result on every device.
 */
export type Upgrade = z.ZodType<Fields>;

/** Each kind's upgrades, by the version that they read. A version without one is read as it is. */
const UPGRADES: { [K in RecordKind]?: Record<number, Upgrade> } = {
  plan: { 1: planFromVersion1 },
};

export const FROM_NEWER_APP = 'A newer version of the app saved this record. Update the app.';

const versionOf = ({ version }: Fields): number => (typeof version === 'number' ? version : 1);

/** Whether a later release wrote `content` in a form that this one could misread. */
export const isNewerRecord = (kind: RecordKind, content: Fields): boolean =>
  versionOf(content) > RECORD_KINDS[kind].version;

/** `content` in the newest form of its kind, with any fields that this release does not know. */
export function upgradeRecord(kind: RecordKind, content: Fields): Result<Fields> {
  if (isNewerRecord(kind, content)) return invalid(FROM_NEWER_APP);
  const version = versionOf(content);
  const upgrade = UPGRADES[kind]?.[version];
  if (!upgrade) return ok(content);
  const next = parse(upgrade, content);
  return next.success ? upgradeRecord(kind, { ...next.data, version: version + 1 }) : next;
}

/** Reads a stored or sent record of any released version. What is stored changes only on an edit. */
export function readRecord<K extends RecordKind>(
  kind: K,
  content: RecordContent,
): Result<RecordOf<K> | null> {
  if (content === null) return ok(null);
  const upgraded = upgradeRecord(kind, content);
  const schema: z.ZodType = RECORD_KINDS[kind].schema;
  return upgraded.success ? parse(schema as z.ZodType<RecordOf<K>>, upgraded.data) : upgraded;
}
