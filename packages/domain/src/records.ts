import type { z } from 'zod';
import { aircraftConfigSchema, loadSheetSchema } from './aircraft.ts';
import { calculationSchema } from './calculation.ts';
import { flightLogSchema } from './flight-log.ts';
import { flightPlanSchema } from './plan.ts';
import { flightReportSchema } from './report.ts';
import { settingsSchema } from './settings.ts';
import { tableSetSchema } from './table-set.ts';

/** Every kind of record that is stored on the device and synced, with its path in the API. */
export const RECORD_KINDS = {
  settings: { path: '/settings', schema: settingsSchema },
  aircraft: { path: '/aircraft', schema: aircraftConfigSchema },
  tableSet: { path: '/table-sets', schema: tableSetSchema },
  loadSheet: { path: '/load-sheets', schema: loadSheetSchema },
  calculation: { path: '/calculations', schema: calculationSchema },
  plan: { path: '/plans', schema: flightPlanSchema },
  report: { path: '/reports', schema: flightReportSchema },
  flightLog: { path: '/flight-logs', schema: flightLogSchema },
} as const;

export type RecordKind = keyof typeof RECORD_KINDS;
export type RecordOf<K extends RecordKind> = z.infer<(typeof RECORD_KINDS)[K]['schema']>;

export const recordKinds = Object.keys(RECORD_KINDS) as RecordKind[];
