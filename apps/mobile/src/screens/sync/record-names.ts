import { formatNumber } from '@turboprop/aero';
import type { RecordKind, RecordOf } from '@turboprop/domain';
import type { RecordCounts } from '../../services/earlier-accounts.ts';

export const KIND_NAMES: Record<RecordKind, { one: string; many: string }> = {
  settings: { one: 'Settings', many: 'settings' },
  receipt: { one: 'Purchase', many: 'purchases' },
  aircraft: { one: 'Aircraft', many: 'aircraft' },
  tableSet: { one: 'Table set', many: 'table sets' },
  loadSheet: { one: 'Load sheet', many: 'load sheets' },
  calculation: { one: 'Calculation', many: 'calculations' },
  plan: { one: 'Flight plan', many: 'flight plans' },
  report: { one: 'Report', many: 'reports' },
  flightLog: { one: 'Flight log', many: 'flight logs' },
};

function nameOf(record: RecordOf<RecordKind>): string | undefined {
  if ('name' in record) return record.name;
  if ('title' in record) return record.title;
  if ('route' in record) return record.route;
  if (!('waypoints' in record)) return undefined;
  return [record.departure, record.arrival].flatMap((end) => end?.airport.icao ?? []).join(' to ');
}

/** "Aircraft: Owner trip", or only the kind for a record that has no name. */
export const describeRecord = (kind: RecordKind, record?: RecordOf<RecordKind> | null): string =>
  [KIND_NAMES[kind].one, record && nameOf(record)].filter(Boolean).join(': ');

/** "2 aircraft, 1 report". */
export const describeCounts = (counts: RecordCounts): string =>
  counts
    .map(([kind, count]) => {
      const { one, many } = KIND_NAMES[kind];
      return `${formatNumber(count)} ${count === 1 ? one.toLowerCase() : many}`;
    })
    .join(', ');
