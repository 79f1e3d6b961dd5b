import { inListOrder, type RecordKind, type SummaryOf } from '@turboprop/domain';
import { sameContent } from './entry.ts';

type Summary = SummaryOf<RecordKind>;

/** One kind's summaries in memory: those of the stored index, and the changes since. */
export class SummaryList {
  /** Records that must be read before the list is whole. */
  readonly unread: Set<string>;
  /** `undefined` takes a summary out. */
  private readonly changes = new Map<string, Summary | undefined>();

  /** `changed` holds the ids that have been written since the index was stored. */
  constructor(
    private sorted: Summary[],
    ids: ReadonlySet<string>,
    changed: ReadonlySet<string>,
  ) {
    this.unread = new Set(changed);
    const current = sorted.filter(({ id }) => ids.has(id) && !changed.has(id));
    const changedHere = [...changed].filter((id) => ids.has(id));
    if (current.length + changedHere.length < ids.size) {
      const known = new Set(current.map(({ id }) => id));
      for (const id of ids) if (!known.has(id)) this.unread.add(id);
    }
    this.sorted = current;
  }

  put(id: string, summary: Summary | undefined): void {
    this.unread.delete(id);
    this.changes.set(id, summary);
  }

  /** The same array until a summary changes. */
  list(): Summary[] {
    const { changes, sorted } = this;
    if (changes.size === 0) return sorted;
    const before = sorted.filter(({ id }) => changes.has(id));
    const after = [...changes.values()].filter((item) => item !== undefined).sort(inListOrder);
    if (!sameContent(before, after)) {
      this.sorted = [...sorted.filter(({ id }) => !changes.has(id)), ...after].sort(inListOrder);
    }
    changes.clear();
    return this.sorted;
  }
}
