import type { z } from 'zod';
import { AIRCRAFT_VERSION, aircraftRecordSchema, loadSheetSchema } from './aircraft.ts';
import { calculationSchema } from './calculation.ts';
import { flightLogSchema } from './flight-log.ts';
import { flightPlanSchema, PLAN_VERSION } from './plan.ts';
import { receiptSchema } from './receipt.ts';
import { REPORT_VERSION, flightReportSchema } from './report.ts';
import { settingsSchema } from './settings.ts';
import { TABLE_SET_VERSION, tableSetSchema } from './table-set.ts';

/**
 * Every kind of record that is stored on the device and synced, with its path in the API and the
 * newest version that its schema reads. A record without a `version` field is of version 1.
 */
export const RECORD_KINDS = {
  settings: { path: '/settings', schema: settingsSchema, version: 1 },
  receipt: { path: '/receipts', schema: receiptSchema, version: 1 },
  aircraft: { path: '/aircraft', schema: aircraftRecordSchema, version: AIRCRAFT_VERSION },
  tableSet: { path: '/table-sets', schema: tableSetSchema, version: TABLE_SET_VERSION },
  loadSheet: { path: '/load-sheets', schema: loadSheetSchema, version: 1 },
  calculation: { path: '/calculations', schema: calculationSchema, version: 1 },
  plan: { path: '/plans', schema: flightPlanSchema, version: PLAN_VERSION },
  report: { path: '/reports', schema: flightReportSchema, version: REPORT_VERSION },
  flightLog: { path: '/flight-logs', schema: flightLogSchema, version: 1 },
} as const;

export type RecordKind = keyof typeof RECORD_KINDS;
export type RecordOf<K extends RecordKind> = z.infer<(typeof RECORD_KINDS)[K]['schema']>;

export const recordKinds = Object.keys(RECORD_KINDS) as RecordKind[];
