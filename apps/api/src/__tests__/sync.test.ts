import fc from 'fast-check';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { DEFAULT_SETTINGS, SETTINGS_ID, fail } from '@turboprop/domain';
import { createMemoryStorage } from '@turboprop/sync';
import { startTestApi } from '../testing.ts';
import { aircraft, change, openDevice, report } from './records.ts';

const api = await startTestApi();
afterAll(() => api.close());

const OFFLINE = fail({ kind: 'offline', message: 'No connection' });
const byId = (store) => store.list('aircraft').toSorted((a, b) => a.id.localeCompare(b.id));
const names = (store) =>
  store
    .list('aircraft')
    .map(({ name }) => name)
    .sort();
const losingReplies = (transport) => ({
  ...transport,
  push: (...args) => transport.push(...args).then(() => OFFLINE),
});

async function twoDevices() {
  const pilot = await api.signIn();
  const [phone, tablet] = [await openDevice(pilot), await openDevice(pilot)];
  const sync = async (...stores) => {
    for (const store of stores) expect((await store.sync(pilot.transport)).success).toBe(true);
  };
  const { data: tail } = await phone.save('aircraft', aircraft());
  await sync(phone, tablet);
  return { pilot, phone, tablet, tail, sync };
}

describe('two devices', () => {
  it.each([
    ['mine', ['Tablet']],
    ['theirs', ['Phone']],
    ['both', ['Phone', 'Tablet']],
  ])('keep both edits until the pilot chooses %s', async (choice, expected) => {
    const { phone, tablet, tail, sync } = await twoDevices();
    await phone.save('aircraft', { ...tail, name: 'Phone' });
    await tablet.save('aircraft', { ...tail, name: 'Tablet' });
    await sync(phone, tablet, tablet, phone);
    expect(names(phone)).toEqual(['Phone']);
    const [conflict] = tablet.status().conflicts;
    expect(conflict).toMatchObject({ mine: { name: 'Tablet' }, theirs: { name: 'Phone' } });

    await tablet.resolve(conflict, choice);
    await sync(tablet, phone);
    expect([names(phone), names(tablet)]).toEqual([expected, expected]);
    expect(tablet.status().unsynced).toBe(0);
  });

  it('do not let a deletion swallow an edit', async () => {
    const { phone, tablet, tail, sync } = await twoDevices();
    await phone.remove('aircraft', tail.id);
    await tablet.save('aircraft', { ...tail, name: 'Reweighed' });
    await sync(phone, tablet);
    const [conflict] = tablet.status().conflicts;
    expect(conflict.theirs).toBeNull();
    await tablet.resolve(conflict, 'mine');
    await sync(tablet, phone);
    expect(names(phone)).toEqual(['Reweighed']);
  });

  it('can make a deleted record again under its id', async () => {
    const { phone, tablet, tail, sync } = await twoDevices();
    await phone.remove('aircraft', tail.id);
    await sync(phone);
    await phone.save('aircraft', { ...tail, name: 'Again' });
    await sync(phone, tablet);
    expect(names(tablet)).toEqual(['Again']);
  });

  it('never conflict with their own edit after a lost reply', async () => {
    const { pilot, phone, tablet, tail, sync } = await twoDevices();
    for (const name of ['One', 'Two', 'Three']) {
      await phone.save('aircraft', { ...tail, name });
      await phone.sync(losingReplies(pilot.transport));
    }
    await sync(phone, tablet);
    expect(phone.status()).toMatchObject({ unsynced: 0, conflicts: [] });
    expect(names(tablet)).toEqual(['Three']);
  });

  it('keep an edit made while the one before is being sent', async () => {
    const { pilot, phone, tablet, tail, sync } = await twoDevices();
    await phone.save('aircraft', { ...tail, name: 'Sent' });
    const push = async (...args) => {
      await phone.save('aircraft', { ...tail, name: 'Meanwhile' });
      return pilot.transport.push(...args);
    };
    await phone.sync({ ...pilot.transport, push });
    expect(phone.status()).toMatchObject({ unsynced: 1, conflicts: [] });
    await sync(phone, tablet);
    expect(names(tablet)).toEqual(['Meanwhile']);
  });

  it('merge settings, so that a new device resets nothing', async () => {
    const { phone, tablet, sync } = await twoDevices();
    const units = { ...DEFAULT_SETTINGS.units, weight: 'kg' };
    await phone.save('settings', { ...DEFAULT_SETTINGS, units });
    await tablet.save('settings', { ...DEFAULT_SETTINGS, theme: 'dark' });
    await sync(phone, tablet, phone);
    for (const store of [phone, tablet]) {
      expect(store.get('settings', SETTINGS_ID)).toEqual({ id: SETTINGS_ID, units, theme: 'dark' });
      expect(store.status()).toMatchObject({ unsynced: 0, conflicts: [] });
    }
  });

  it('fetch many records in pages, with progress, and later only what is new', async () => {
    const { pilot, phone, tablet, tail, sync } = await twoDevices();
    await phone.saveMany(
      'aircraft',
      Array.from({ length: 1100 }, () => aircraft()),
    );
    await sync(phone);
    const progress = [];
    const record = ({ done, total }) => progress.push(`${done}/${total}`);
    await tablet.sync(pilot.transport, record);
    await phone.save('aircraft', { ...tail, name: 'Changed' });
    await sync(phone);
    await tablet.sync(pilot.transport, record);
    expect(progress).toEqual(['500/1100', '1000/1100', '1100/1100', '1/1']);
    expect(byId(tablet)).toEqual(byId(phone));
  });

  it("do not fetch back what they sent, yet miss nothing of the other's", async () => {
    const { pilot, phone, tablet, tail, sync } = await twoDevices();
    const pull = vi.fn(pilot.transport.pull);
    await phone.save('aircraft', { ...tail, name: 'Phone' });
    await phone.sync({ ...pilot.transport, pull });
    expect(pull).not.toHaveBeenCalled();
    await tablet.save('aircraft', aircraft({ name: 'Tablet' }));
    await sync(tablet);
    expect(names(tablet)).toEqual(['Phone', 'Tablet']);
  });

  it('split large records over several requests and pages', async () => {
    const { pilot, phone, tablet, sync } = await twoDevices();
    await phone.saveMany(
      'report',
      [1, 2, 3].map(() => report({ title: '✈'.repeat(1_000_000) })),
    );
    await sync(phone, tablet);
    expect((await pilot.call('GET', '/reports')).body.remaining).toBe(2);
    expect((await tablet.count('report')).data).toBe(3);
  });
});

describe('the server', () => {
  it('refuses a bad record and saves the rest of its batch', async () => {
    const pilot = await api.signIn();
    const [good, bad] = [aircraft({ notes: 'nul \0 and half \ud83d' }), aircraft({ variant: 'C' })];
    const { body } = await pilot.call('PUT', '/aircraft', { changes: [change(bad), change(good)] });
    expect(body.outcomes).toMatchObject([
      { id: good.id, status: 'saved' },
      { id: bad.id, status: 'refused', message: expect.stringContaining('variant') },
    ]);
    expect((await pilot.call('GET', '/aircraft')).body.records).toMatchObject([{ data: good }]);
  });

  it('answers a repeated request as it did the first', async () => {
    const pilot = await api.signIn();
    const request = { changes: [change(aircraft())] };
    const first = await pilot.call('PUT', '/aircraft', request);
    expect((await pilot.call('PUT', '/aircraft', request)).body.outcomes).toEqual(
      first.body.outcomes,
    );
  });

  it("keeps one account from reading or writing another's record, even with its id", async () => {
    const { pilot, tail } = await twoDevices();
    const before = (await pilot.call('GET', '/aircraft')).body;
    const other = await api.signIn();
    expect((await other.call('GET', '/aircraft')).body.records).toEqual([]);
    const changes = [change({ ...tail, name: 'Taken' }, before.records[0].revision)];
    await other.call('PUT', '/aircraft', { changes });
    await other.call('DELETE', `/aircraft/${tail.id}`);
    expect((await pilot.call('GET', '/aircraft')).body).toEqual(before);
  });
});

it('ends alike with no edit lost after 1,000 random edits, lost replies and crashes', async () => {
  const draws = fc.sample(fc.noBias(fc.nat(999)), 50_000);
  const chance = (share) => draws.pop() < share * 1000;
  const pick = (items) => items[draws.pop() % items.length];
  const tally = { lostReplies: 0, crashes: 0, restarts: 0, conflicts: 0, deletions: 0 };
  let faulty = true;

  const pilot = await api.signIn();
  const unreliable =
    (call) =>
    async (...args) => {
      if (chance(0.05)) return OFFLINE;
      const reply = await call(...args);
      if (!chance(0.15)) return reply;
      tally.lostReplies++;
      return OFFLINE;
    };
  const transport = Object.fromEntries(
    Object.entries(pilot.transport).map(([name, call]) => [name, unreliable(call)]),
  );
  async function newDevice() {
    const disk = createMemoryStorage();
    // The app dies part of the way through a write.
    const setMany = async (entries) => {
      if (!faulty || !chance(0.02)) return disk.setMany(entries);
      await disk.setMany(entries.slice(0, draws.pop() % entries.length));
      tally.crashes++;
      throw new Error('Crashed');
    };
    const storage = { ...disk, setMany };
    return { storage, store: await openDevice(pilot, storage) };
  }
  const devices = [await newDevice(), await newDevice()];

  // Each edit adds a mark of its own to the notes. It may vanish only in a version that a pilot
  // saw and deleted, and that version may not come back unless a pilot chooses it.
  const marksOf = (record) => record.notes.split(' ');
  const versionOf = (record) => `${record.id} ${record.notes}`;
  const [made, deletedMarks, deletedVersions] = [new Set(), new Set(), new Set()];
  async function keepBoth({ store }) {
    for (const conflict of store.status().conflicts) {
      if ((await store.resolve(conflict, 'both')).success) tally.conflicts++;
    }
  }

  for (let step = 0; step < 1000; step++) {
    const device = pick(devices);
    const record = chance(0.2) ? undefined : pick(device.store.list('aircraft').slice(-6));
    let result;
    if (record && chance(0.2)) {
      result = await device.store.remove('aircraft', record.id);
      if (result.success) {
        marksOf(record).forEach((mark) => deletedMarks.add(mark));
        deletedVersions.add(versionOf(record));
        tally.deletions++;
      }
    } else {
      const notes = record ? `${record.notes} ${step}` : `${step}`;
      result = await device.store.save('aircraft', { ...(record ?? aircraft()), notes });
      if (result.success) made.add(`${step}`);
    }
    if (result.success && chance(0.3)) result = await device.store.sync(transport);
    if (result.error?.kind === 'storage' || chance(0.05)) {
      device.store = await openDevice(pilot, device.storage);
      tally.restarts++;
    }
    if (chance(0.1)) await keepBoth(device);
  }

  faulty = false;
  for (const device of [...devices, ...devices, ...devices]) {
    await device.store.sync(pilot.transport);
    await keepBoth(device);
    await device.store.sync(pilot.transport);
  }
  const fresh = await openDevice(pilot);
  await fresh.sync(pilot.transport);
  const final = byId(fresh);
  for (const { store, storage } of devices) {
    expect(byId(store)).toEqual(final);
    expect(byId(await openDevice(pilot, storage))).toEqual(final);
    expect(store.status()).toEqual({ unsynced: 0, conflicts: [], refused: [], unreadable: [] });
  }
  const kept = new Set(final.flatMap(marksOf));
  expect([...made].filter((mark) => !kept.has(mark) && !deletedMarks.has(mark))).toEqual([]);
  expect(final.filter((record) => deletedVersions.has(versionOf(record)))).toEqual([]);
  for (const [event, count] of Object.entries(tally)) expect(count, event).toBeGreaterThan(20);
});
