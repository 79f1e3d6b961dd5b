import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { SETTINGS_ID } from '@turboprop/domain';
import { createMemoryStorage, openRecordStore } from '../index.ts';

const keyOf = (id) => `records/pilot/receipt/record/${id}`;

/** Records as the first release stored them, with no index. */
function stocked(count) {
  const records = Array.from({ length: count }, (_, n) => ({
    id: randomUUID(),
    productId: `plan ${n}`,
    expiresAt: '2027-01-05T18:00:00Z',
  }));
  const values = new Map(
    records.map((data) => [keyOf(data.id), JSON.stringify({ version: 1, revision: 1, data })]),
  );
  const storage = createMemoryStorage(values);
  const open = () => openRecordStore({ storage, userId: 'pilot', newId: randomUUID });
  return { records, values, storage, open };
}

it('counts the records that a first list has read, and needs no count once they are indexed', async () => {
  const { open } = stocked(250);
  const [store, progress] = [open(), vi.fn()];
  await store.loadSummaries('receipt', progress);
  await store.tidy();
  await open().loadSummaries('receipt', progress);
  expect(progress.mock.calls.flat()).toEqual([100, 200].map((done) => ({ done, total: 250 })));
});

it('loses nothing when the first index is stopped midway', async () => {
  const { values, storage, open } = stocked(250);
  const before = new Map(values);
  const stop = () => vi.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('Stopped'));
  expect((await open().loadSummaries('receipt', stop)).success).toBe(false);
  expect(values).toEqual(before);
  const restarted = open();
  await restarted.loadSummaries('receipt');
  expect(restarted.summaries('receipt')).toHaveLength(250);
});

it('exports everything in small parts, and keeps none of it in memory', async () => {
  const { records, values, open } = stocked(250);
  values.set(keyOf(SETTINGS_ID), '{"vers');
  const [store, parts] = [open(), []];
  for (const { id } of records.splice(0, 25)) await open().remove('receipt', id);
  expect((await store.exportAll((part) => parts.push(part))).success).toBe(true);
  expect(JSON.parse(parts.join(''))).toMatchObject({
    records: { receipt: records, report: [] },
    unreadable: [{ text: '{"vers' }],
  });
  expect(Math.max(...parts.map(({ length }) => length))).toBeLessThan(parts.join('').length / 10);
  expect(store.get('receipt', records[0].id)).toBeUndefined();
});
