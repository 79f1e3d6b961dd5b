import {
  DEFAULT_FUEL_POLICY,
  DEFAULT_SETTINGS,
  type RecordContent,
  type RemoteRecord,
} from '@turboprop/domain';
import { isFields, sameContent, type Entry, type Fields } from './entry.ts';

/** What a setting stands for until it is first set. */
const UNSET: Fields = { fuelPolicy: DEFAULT_FUEL_POLICY, climbs: {} };

/**
 * Takes each field that `mine` changed since `base`, and the rest from `theirs`. Any other object
 * that both have added is taken whole, since a mix of two would be one that nobody gave.
 */
function mergeFields(base: Fields, mine: Fields, theirs: Fields, unset: Fields = {}): Fields {
  const merged: Fields = {};
  for (const name of Object.keys({ ...theirs, ...mine })) {
    const [was, own, other] = [base[name], mine[name], theirs[name]];
    const start = was ?? unset[name];
    if (isFields(start) && isFields(own) && isFields(other) && !Array.isArray(other)) {
      merged[name] = mergeFields(start, own, other);
    } else {
      merged[name] = sameContent(own, was) ? other : own;
    }
  }
  return merged;
}

/** Every device has its own idea of the one settings record, so it is merged and never conflicts. */
export const mergeSettings = (
  base: RecordContent | undefined,
  mine: RecordContent,
  theirs: RecordContent,
) =>
  mine && theirs ? mergeFields(base ?? DEFAULT_SETTINGS, mine, theirs, UNSET) : (mine ?? theirs);

/** Each single setting, such as one unit or one runway end's climb, by its path as JSON. */
function byPath(settings: RecordContent | undefined): Map<string, unknown> {
  const single = Object.entries({ ...UNSET, ...(settings ?? DEFAULT_SETTINGS) }).flatMap(
    ([name, value]): [string[], unknown][] =>
      isFields(value) && !Array.isArray(value)
        ? Object.entries(value).map(([part, each]) => [[name, part], each])
        : [[[name], value]],
  );
  return new Map(single.map(([path, value]) => [JSON.stringify(path), value]));
}

function changes(from: RecordContent | undefined, to: RecordContent | undefined, revision: number) {
  const [before, after] = [byPath(from), byPath(to)];
  const paths = [...before.keys(), ...after.keys()];
  const changed = paths.filter((path) => !sameContent(before.get(path), after.get(path)));
  return Object.fromEntries(changed.map((path) => [path, revision]));
}

/** The last version that the device had from the server. */
const acknowledged = (entry: Entry | undefined) =>
  entry?.pending ? entry.pending.base : entry?.data;

/** An entry's `changedAt`, once the server's next version has arrived. */
export function noteChanges(entry: Entry | undefined, { data, revision }: RemoteRecord) {
  const last = acknowledged(entry);
  const known = entry?.changedAt ?? changes(null, last, entry?.revision ?? 0);
  return { ...known, ...changes(last, data, revision) };
}

/** Equals no setting's value. */
const LOST = '(lost)';

/**
 * What to merge from when the server has lost the revisions past `after`. Only the settings that
 * changed in those count as this device's, so the others yield to edits made since the restore.
 */
export function baseAfterLoss(entry: Entry, after: number): RecordContent | undefined {
  if (!entry.changedAt) return entry.pending?.base;
  const base: Fields = { ...(acknowledged(entry) ?? DEFAULT_SETTINGS) };
  for (const [path, revision] of Object.entries(entry.changedAt)) {
    if (revision <= after) continue;
    const [name, part] = JSON.parse(path) as [string, string?];
    const group = (base[name] ?? UNSET[name]) as Fields | undefined;
    base[name] = part === undefined ? LOST : { ...group, [part]: LOST };
  }
  return base;
}
