import { randomUUID } from 'node:crypto';
import { EMPTY_LOAD } from '@turboprop/domain';
import { createMemoryStorage, openRecordStore } from '@turboprop/sync';
import device from '../../../../test-data/device-v1.json';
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

export const loadSheet = ({ id: configId }, name) => ({
  ...EMPTY_LOAD,
  id: randomUUID(),
  configId,
  name,
  updatedAt: AT,
});

export function reportedPlan() {
  const [, text] = Object.entries(device.records).find(([key]) => key.includes('/plan/record/'));
  return { ...JSON.parse(text).data, id: randomUUID(), status: 'reported' };
}

/** Makes a report's link and notes it on the device, as the app does. */
export async function share(pilot, store, id) {
  const { token } = (await pilot.call('POST', `/reports/${id}/share`)).body;
  const { data } = await store.fetchOne('report', id);
  if (token && data) await store.save('report', { ...data, shareToken: token, shared: true });
  return token;
}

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
