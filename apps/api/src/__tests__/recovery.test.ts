import { afterAll, describe, expect, it, vi } from 'vitest';
import { DEFAULT_SETTINGS, SETTINGS_ID } from '@turboprop/domain';
import { createMemoryStorage } from '@turboprop/sync';
import { startTestApi } from '../testing.ts';
import { backUp, reset } from './backups.ts';
import { aircraft, change, openDevice, report, reportedPlan, share } from './records.ts';

const api = await startTestApi({ LOG_LEVEL: 'silent' });
afterAll(() => api.close());

const weights = (store) =>
  store
    .list('aircraft')
    .map(({ emptyWeightLb }) => emptyWeightLb)
    .sort();
const opens = async (token) => (await api.call('GET', `/share/${token}`)).status === 200;

async function account() {
  const pilot = await api.signIn();
  const disks = [createMemoryStorage(), createMemoryStorage()];
  const [phone, tablet] = await Promise.all(disks.map((disk) => openDevice(pilot, disk)));
  async function sync(...stores) {
    for (const store of stores) expect((await store.sync(pilot.transport)).success).toBe(true);
  }
  async function newDevice() {
    const store = await openDevice(pilot);
    await sync(store);
    return store;
  }
  const { data: tail } = await phone.save('aircraft', aircraft());
  const weigh = (store, emptyWeightLb) => store.save('aircraft', { ...tail, emptyWeightLb });
  await sync(phone, tablet);
  return { pilot, disks, phone, tablet, tail, weigh, sync, newDevice };
}

describe('after a restore', () => {
  it('a device sends back only what was lost, also once the server has moved on', async () => {
    const { pilot, phone, weigh, sync, newDevice } = await account();
    await phone.save('aircraft', aircraft({ emptyWeightLb: 7000 }));
    await sync(phone);
    const restore = await backUp(api);
    await weigh(phone, 9150);
    await sync(phone);
    await restore();
    const early = await newDevice();
    await early.save('aircraft', aircraft({ emptyWeightLb: 8000 }));
    await sync(early);

    const push = vi.fn(pilot.transport.push);
    expect((await phone.sync({ ...pilot.transport, push })).data).toEqual({ healed: 1 });
    expect(push.mock.calls.flatMap(([, changes]) => changes)).toHaveLength(1);
    await sync(early);
    for (const store of [phone, early, await newDevice()]) {
      expect(weights(store)).toEqual([7000, 8000, 9150]);
    }
  });

  it('an edit of the restored version and the lost one are both kept', async () => {
    const { phone, tablet, weigh, sync } = await account();
    const restore = await backUp(api);
    await weigh(phone, 9150);
    await sync(phone);
    await restore();
    await weigh(tablet, 9300);
    await sync(tablet, phone);
    expect(phone.status().conflicts).toMatchObject([
      { mine: { emptyWeightLb: 9150 }, theirs: { emptyWeightLb: 9300 } },
    ]);
  });

  it.each(['first', 'last'])(
    'the later of two lost versions wins when it comes %s',
    async (when) => {
      const { phone, tablet, weigh, sync } = await account();
      const restore = await backUp(api);
      await weigh(phone, 9150);
      await sync(phone, tablet);
      await weigh(phone, 9300);
      await sync(phone);
      await restore();
      await sync(...(when === 'first' ? [phone, tablet] : [tablet, phone, tablet]));
      for (const store of [phone, tablet]) {
        expect([weights(store), store.status().unsynced]).toEqual([[9300], 0]);
      }
    },
  );

  it('what was deleted or revoked ends again, and a lost link shows as not shared', async () => {
    const { pilot, phone, tail, sync, newDevice } = await account();
    const { data: reports } = await phone.saveMany('report', [report(), report(), report()]);
    const [deleted, revoked, reshared] = reports.map(({ id }) => id);
    await sync(phone);
    const links = [];
    for (const { id } of reports) links.push(await share(pilot, phone, id));
    await sync(phone);
    const restore = await backUp(api);

    await phone.remove('aircraft', tail.id);
    await phone.remove('report', deleted);
    for (const id of [revoked, reshared]) {
      await phone.save('report', { ...phone.get('report', id), shared: false });
    }
    await sync(phone);
    await share(pilot, phone, reshared);
    await sync(phone);
    await restore();
    expect(await Promise.all(links.map(opens))).toEqual([true, true, true]);

    await sync(phone);
    expect(await Promise.all(links.map(opens))).toEqual([false, false, false]);
    expect(phone.get('report', reshared).shared).toBe(false);
    expect(weights(await newDevice())).toEqual([]);
  });

  it('lost settings come back, and overwrite no climb that was given since', async () => {
    const { phone, sync, newDevice } = await account();
    const climb = (ftPerNm) => ({ gradient: { ftPerNm, engines: 'one' }, obstacles: [] });
    async function set(store, fields) {
      await store.save('settings', {
        ...DEFAULT_SETTINGS,
        ...store.list('settings')[0],
        ...fields,
      });
      await sync(store);
    }
    const dropped = { 'KTEB/24': climb(250) };
    await set(phone, { theme: 'dark', climbs: { 'KASE/33': climb(400), ...dropped } });
    const restore = await backUp(api);
    await set(phone, { theme: 'system', climbs: { 'KASE/33': climb(400), 'KEGE/25': climb(580) } });
    await restore();
    const early = await newDevice();
    await set(early, { climbs: { 'KASE/33': climb(465), ...dropped } });
    await sync(phone, early);
    const climbs = { 'KASE/33': climb(465), 'KEGE/25': climb(580) };
    for (const store of [phone, early]) {
      expect(store.get('settings', SETTINGS_ID)).toEqual({ ...DEFAULT_SETTINGS, climbs });
    }
  });

  it.each(['first', 'last'])(
    'a receipt and a plan edited from version 1 come back, when the device with the edit is %s',
    async (order) => {
      const { pilot, phone, tablet, sync, newDevice } = await account();
      const restore = await backUp(api);
      const old = reportedPlan();
      await pilot.transport.push('plan', [change(old)]);
      await sync(phone, tablet);
      const { data: read } = await phone.fetchOne('plan', old.id);
      const { data: plan } = await phone.save('plan', { ...read, status: 'draft' });
      const receipt = { id: old.id, productId: 'yearly', expiresAt: '2028-01-05T18:00:00Z' };
      await phone.save('receipt', receipt);
      await sync(phone);
      await restore();
      await sync(...(order === 'first' ? [phone, tablet] : [tablet, phone, tablet]));
      for (const store of [phone, tablet, await newDevice()]) {
        expect((await store.fetchOne('plan', old.id)).data).toEqual({ ...plan, version: 2 });
        expect((await store.fetchOne('receipt', old.id)).data).toEqual(receipt);
        expect(store.status().unsynced).toBe(0);
      }
    },
  );

  it('a second, newer backup brings back what the first lacked', async () => {
    const { phone, tablet, weigh, sync } = await account();
    const older = await backUp(api);
    await tablet.save('aircraft', aircraft({ emptyWeightLb: 8000 }));
    await sync(tablet);
    const newer = await backUp(api);
    await older();
    await weigh(phone, 9150);
    await sync(phone);
    await newer();
    await sync(phone);
    expect(weights(phone)).toEqual([8000, 9150]);
  });
});

it('after a reset, two devices bring one copy of everything into the new account', async () => {
  const { pilot, disks, phone, tablet, weigh, sync } = await account();
  const { data: sold } = await phone.save('aircraft', aircraft({ emptyWeightLb: 7000 }));
  await sync(phone, tablet);
  await weigh(phone, 9150);
  await phone.remove('aircraft', sold.id);
  await sync(phone);
  await disks[0].setMany([[`records/${pilot.user.id}/plan/record/${sold.id}`, '{"dama']]);
  await reset(api);

  const again = await api.signIn(pilot.user.email);
  const stores = [];
  for (const disk of disks.toReversed()) {
    const store = await openDevice(again, disk);
    await store.sync(again.transport);
    expect((await store.adopt(pilot.user.id)).success).toBe(true);
    await store.sync(again.transport);
    expect((await disk.keys()).filter((key) => key.includes(pilot.user.id))).toEqual([]);
    stores.push(store);
  }
  await stores[0].sync(again.transport);
  expect(stores.map(weights)).toEqual([[9150], [9150]]);
  expect(stores[1].status()).toMatchObject({ unsynced: 0, unreadable: [{ text: '{"dama' }] });
});

it('tells the other devices of a deleted account, and a repeated deletion, what happened', async () => {
  const pilot = await api.signIn();
  const other = await api.signIn(pilot.user.email);
  await pilot.call('DELETE', '/account');
  for (const reply of [
    await pilot.call('DELETE', '/account'),
    await other.call('GET', '/revisions'),
  ]) {
    expect(reply).toMatchObject({ status: 401, body: { error: { code: 'accountDeleted' } } });
  }
});
