import type { RecordKind, RecordOf } from '@turboprop/domain';

const MARK = ' (copy)';

/** The mark always fits: a long name gives way. */
const marked = (name: string, most: number) => name.slice(0, most - MARK.length).trim() + MARK;

/** A record under a new id, marked so that a pilot can tell it from the one that it came from. */
export function markedCopy(record: RecordOf<RecordKind>, id: string): RecordOf<RecordKind> {
  if ('name' in record) return { ...record, id, name: marked(record.name, 40) };
  if ('plannedTimeMin' in record) return { ...record, id, route: marked(record.route, 80) };
  return { ...record, id, ...('waypoints' in record && { copy: true }) };
}
