import { randomUUID } from 'node:crypto';
import { createMemoryStorage, openRecordStore } from '@turboprop/sync';
import sampleReport from '../../../../test-data/report-v1.json';

const AT = '2027-01-05T18:00:00Z';

export const aircraft = (fields = {}) => ({
  id: randomUUID(),
  name: 'Tail',
  variant: 'A',
  emptyWeightLb: 9000,
  emptyArmIn: 195,
  rvsmApproved: false,
  favourite: false,
  seatTemplate: 'executive',
  seats: [],
  fixedItems: [],
  useLearnedFactors: false,
  updatedAt: AT,
  ...fields,
});

export const report = (fields = {}) => ({
  ...sampleReport,
  id: randomUUID(),
  planId: randomUUID(),
  ...fields,
});

/** A change as a device sends it, the first of a new run of edits. */
export const change = (data, baseRevision = 0, id = data.id) => ({
  id,
  baseRevision,
  edit: { id: randomUUID(), count: 1 },
  data,
});

export async function openDevice(pilot, storage = createMemoryStorage()) {
  const store = openRecordStore({ storage, userId: pilot.user.id, newId: randomUUID });
  await Promise.all([store.load('aircraft'), store.load('settings')]);
  return store;
}
