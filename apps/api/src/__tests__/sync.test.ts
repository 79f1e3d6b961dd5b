import { afterAll, describe, expect, it, vi } from 'vitest';
import { DEFAULT_SETTINGS, SETTINGS_ID, fail } from '@turboprop/domain';
import { startTestApi } from '../testing.ts';
import { aircraft, change, loadSheet, openDevice, report, reportedPlan, share } from './records.ts';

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
    ['both', ['Phone', 'Tablet (copy)']],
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

it('gives each of the writes that arrive together its own outcome, in its own account', async () => {
  const { db, now } = api.services;
  const [first, second] = [await api.signIn(), await api.signIn()];
  const tail = aircraft();
  function write(userId, name, kind = 'aircraft') {
    const data = { ...tail, name };
    const writes = [{ ...change(data), text: JSON.stringify(data) }];
    return db.records.write({ userId, kind, now: now() }, writes);
  }
  const replies = await Promise.all([
    write(first.user.id, 'Rival'),
    write(tail.id, 'Of no account'),
    write(second.user.id, 'Sheet', 'loadSheet'),
    write(first.user.id, 'First'),
    write(second.user.id, 'Second'),
  ]);
  const statuses = replies.map((reply) => reply?.outcomes[0].status);
  expect(statuses).toEqual(['conflict', undefined, 'saved', 'saved', 'saved']);
  const stored = async ({ user }, kind) =>
    (await db.records.find(user.id, kind, tail.id))?.data.name;
  expect([await stored(first, 'aircraft'), await stored(first, 'loadSheet')]).toEqual([
    'First',
    undefined,
  ]);
  expect([await stored(second, 'aircraft'), await stored(second, 'loadSheet')]).toEqual([
    'Second',
    'Sheet',
  ]);
});

describe('a record kept against its deletion', () => {
  const deleteWith = async (store, ...records) => {
    for (const [kind, { id }] of records) await store.remove(kind, id);
  };
  const sheetNames = async (store) =>
    (await store.select('loadSheet', () => true)).data.map(({ name }) => name).sort();

  it.each([
    ['the device that edited it', 'mine'],
    ['the device that deleted it', 'theirs'],
  ])('has its load sheets, when %s decides', async (_who, choice) => {
    const { pilot, phone, tablet, tail, sync } = await twoDevices();
    const [dropped, ...sheets] = ['Dropped', 'Ferry', 'Full'].map((name) => loadSheet(tail, name));
    await phone.saveMany('loadSheet', [dropped, ...sheets]);
    await sync(phone, tablet);
    await phone.remove('loadSheet', dropped.id);
    await sync(phone, tablet);

    await deleteWith(phone, ['aircraft', tail], ...sheets.map((sheet) => ['loadSheet', sheet]));
    await tablet.save('aircraft', { ...tail, name: 'Reweighed' });
    const [first, second] = choice === 'mine' ? [phone, tablet] : [tablet, phone];
    await sync(first, second, first);
    await second.resolve(second.status().conflicts[0], choice);
    const fresh = await openDevice(pilot);
    await sync(second, first, fresh);
    for (const store of [phone, tablet, fresh]) {
      expect([names(store), await sheetNames(store)]).toEqual([['Reweighed'], ['Ferry', 'Full']]);
    }
  });

  it('loses no load sheet when it is kept before their deletion has arrived', async () => {
    const { pilot, phone, tablet, tail, sync } = await twoDevices();
    const { data: sheet } = await phone.save('loadSheet', loadSheet(tail, 'Ferry'));
    await sync(phone, tablet);
    await deleteWith(phone, ['aircraft', tail], ['loadSheet', sheet]);
    await sync(phone);
    await tablet.save('aircraft', { ...tail, name: 'Reweighed' });
    await tablet.sync({ ...pilot.transport, revisions: async () => OFFLINE });
    await tablet.resolve(tablet.status().conflicts[0], 'mine');
    await sync(tablet);
    expect(tablet.status().conflicts).toMatchObject([{ mine: { name: 'Ferry' }, theirs: null }]);
  });

  /** The phone's deletion of the aircraft arrives, the tablet keeps it, and the sheets' are to come. */
  async function keptBetweenUploads() {
    const devices = await twoDevices();
    const { pilot, phone, tablet, tail, sync } = devices;
    const sheets = ['Ferry', 'Unsent'].map((name) => loadSheet(tail, name));
    await phone.save('loadSheet', sheets[0]);
    await sync(phone, tablet);
    await phone.save('loadSheet', sheets[1]);
    await deleteWith(phone, ['aircraft', tail], ...sheets.map((sheet) => ['loadSheet', sheet]));
    const { push } = pilot.transport;
    await phone.sync({
      ...pilot.transport,
      push: async (kind, ...rest) => (kind === 'aircraft' ? push(kind, ...rest) : OFFLINE),
    });
    await tablet.save('aircraft', { ...tail, name: 'Reweighed' });
    await sync(tablet);
    await tablet.resolve(tablet.status().conflicts[0], 'mine');
    await sync(tablet);
    return { ...devices, sheets };
  }

  it('has its load sheets when it is kept between the two uploads of its deletion', async () => {
    const { phone, tablet, sheets, sync } = await keptBetweenUploads();
    await sync(phone, tablet);
    for (const store of [phone, tablet]) {
      expect([await sheetNames(store), store.status().unsynced]).toEqual([['Ferry', 'Unsent'], 0]);
    }
    await phone.remove('loadSheet', sheets[0].id);
    await sync(phone, tablet);
    expect(await sheetNames(tablet)).toEqual(['Unsent']);
  });

  it('has them too when the deleting device is gone for good after its second upload', async () => {
    const { pilot, phone, tablet, sync } = await keptBetweenUploads();
    await phone.sync({ ...pilot.transport, revisions: async () => OFFLINE });
    await sync(tablet);
    expect(await sheetNames(tablet)).toEqual(['Ferry']);
  });

  it('has its aircraft, when it is a load sheet', async () => {
    const { phone, tablet, tail, sync } = await twoDevices();
    const sheet = loadSheet(tail, 'Ferry');
    await phone.save('loadSheet', sheet);
    await sync(phone, tablet);
    await deleteWith(phone, ['aircraft', tail], ['loadSheet', sheet]);
    await tablet.save('loadSheet', { ...sheet, fuelLb: 900 });
    await sync(phone, tablet);
    await tablet.resolve(tablet.status().conflicts[0], 'mine');
    await sync(tablet, phone);
    expect([names(phone), await sheetNames(phone)]).toEqual([['Tail'], ['Ferry']]);
  });

  it('has its plan and shows no link, when it is a report', async () => {
    const { pilot, phone, tablet, sync } = await twoDevices();
    const { data: plan } = await phone.save('plan', reportedPlan());
    const { data: flight } = await phone.save('report', report({ planId: plan.id }));
    await sync(phone, tablet);
    await share(pilot, tablet, flight.id);
    await deleteWith(phone, ['plan', plan], ['report', flight]);
    await sync(phone, tablet);
    await tablet.resolve(tablet.status().conflicts[0], 'mine');
    expect(tablet.get('report', flight.id).shared).toBe(false);
    await sync(tablet, phone);
    expect((await phone.fetchOne('plan', plan.id)).data).toEqual(plan);
  });
});

it('ends the link that another device has made since, with no conflict', async () => {
  const { pilot, phone, tablet, sync } = await twoDevices();
  const { data: flight } = await phone.save('report', report());
  await sync(phone);
  await share(pilot, phone, flight.id);
  await sync(phone, tablet);
  await phone.save('report', { ...phone.get('report', flight.id), shared: false });
  expect(phone.status().revoking).toEqual([flight.id]);

  await pilot.call('DELETE', `/reports/${flight.id}/share`);
  const newer = await share(pilot, tablet, flight.id);
  await sync(tablet);
  expect((await api.call('GET', `/share/${newer}`)).status).toBe(200);
  await sync(phone, tablet);
  expect((await api.call('GET', `/share/${newer}`)).status).toBe(404);
  for (const store of [phone, tablet]) {
    expect(store.get('report', flight.id).shared).toBe(false);
    expect(store.status()).toMatchObject({ unsynced: 0, revoking: [], conflicts: [] });
  }
});

it('does not bring back a deleted record when its making is sent again after a lost reply', async () => {
  const { pilot, phone, tablet, sync } = await twoDevices();
  const { data: made } = await phone.save('aircraft', aircraft({ name: 'Deleted' }));
  await phone.sync(losingReplies(pilot.transport));
  await sync(tablet);
  await tablet.remove('aircraft', made.id);
  await sync(tablet, phone, tablet);
  expect(names(tablet)).toEqual(['Tail']);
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
