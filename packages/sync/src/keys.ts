import { SUMMARY_VERSION, type RecordKind } from '@turboprop/domain';

/** What one kind stores, each under `records/USER/KIND/AREA/`. */
export type Area =
  /** Each entry. */
  | 'record'
  /** The entry of a deletion that the server has. It is kept in case the server loses it. */
  | 'gone'
  /** Marks the unsynced entries. */
  | 'outbox'
  /** Unreadable text that was about to be overwritten. */
  | 'kept'
  /** The last content of a deleted record, while a conflict may still bring it back. */
  | 'spare'
  /** The summaries. */
  | 'index'
  /** Marks the records written since the index was, and the unreadable ones. */
  | 'changed'
  /** The last revision fetched. */
  | 'cursor'
  /** Changes with every write, which tells one browser tab that another has been there. */
  | 'stamp';

export function keysOf(userId: string) {
  const prefix = `records/${userId}/`;
  const of = (kind: RecordKind, area: Area, id = '') => `${prefix}${kind}/${area}/${id}`;
  return {
    prefix,
    of,
    /** The newest revision that the device holds. */
    seen: `${prefix}seen`,
    index: (kind: RecordKind, version = SUMMARY_VERSION) => of(kind, 'index', `v${version}`),
    ofKind(all: readonly string[], kind: RecordKind): string[] {
      const start = `${prefix}${kind}/`;
      return all.filter((key) => key.startsWith(start));
    },
    idsIn(all: Iterable<string>, kind: RecordKind, area: Area): string[] {
      const start = of(kind, area);
      return [...all].filter((key) => key.startsWith(start)).map((key) => key.slice(start.length));
    },
  };
}

export type Keys = ReturnType<typeof keysOf>;
