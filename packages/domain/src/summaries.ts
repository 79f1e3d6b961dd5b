import { aircraftOrder } from './aircraft-search.ts';
import { SAMPLE_WEATHER } from './notices.ts';
import type { RecordKind, RecordOf } from './records.ts';

/** Devices store summaries, and make them again when this changes. Raise it with any change below. */
export const SUMMARY_VERSION = 1;

/** `at` is when the record was last changed or made. */
const SUMMARIES = {
  settings: ({ id }) => ({ id }),
  receipt: ({ id }) => ({ id }),
  aircraft: (aircraft) => {
    const { id, name, registration, variant, seatTemplate, favourite, tableSetId } = aircraft;
    const order = aircraftOrder(aircraft);
    return { id, name, registration, variant, seatTemplate, favourite, tableSetId, order };
  },
  tableSet: ({ id, name, revision, variant }) => ({ id, name, revision, variant }),
  loadSheet: ({ id, configId }) => ({ id, configId }),
  calculation: ({ id, kind, createdAt }) => ({ id, kind, at: createdAt }),
  plan: ({ id, status, departure, arrival, updatedAt }) => ({
    id,
    reported: status === 'reported',
    from: departure?.airport.icao,
    to: arrival?.airport.icao,
    at: updatedAt,
  }),
  report: (report) => ({
    id: report.id,
    planId: report.planId,
    title: report.title,
    aircraft: report.aircraft,
    etd: report.etd,
    fetchedAt: report.fetchedAt,
    danger: report.flags.some(({ level }) => level === 'danger'),
    sampleWeather: report.labels.includes(SAMPLE_WEATHER),
    shared: report.shared,
    at: report.generatedAt,
  }),
  flightLog: ({ id, configId, loggedAt }) => ({ id, configId, at: loggedAt }),
} satisfies { [K in RecordKind]: (record: RecordOf<K>) => Sortable };

interface Sortable {
  id: string;
  at?: string;
  order?: string;
}

/** The little that a list needs of a record, to sort it, filter it and show its row. */
export type SummaryOf<K extends RecordKind> = ReturnType<(typeof SUMMARIES)[K]>;

export const summarise = <K extends RecordKind>(kind: K, record: RecordOf<K>): SummaryOf<K> =>
  (SUMMARIES[kind] as (record: unknown) => unknown)(record) as SummaryOf<K>;

const compare = (a = '', b = '') => (a < b ? -1 : a > b ? 1 : 0);

/** Aircraft as their list shows them, and dated kinds newest first. */
export const inListOrder = (a: Sortable, b: Sortable): number =>
  compare(a.order, b.order) || compare(b.at, a.at) || compare(a.id, b.id);
