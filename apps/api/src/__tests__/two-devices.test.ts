import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { fail, refusedAs } from '@turboprop/domain';
import { createMemoryStorage } from '@turboprop/sync';
import { startTestApi } from '../testing.ts';
import { backUp, reset } from './backups.ts';
import { aircraft, openDevice, report, share } from './records.ts';

const api = await startTestApi({ LOG_LEVEL: 'silent' });
afterAll(() => api.close());

const EMAIL = 'pilot@example.com';
const OFFLINE = fail({ kind: 'offline', message: 'No connection' });
const byId = (store, kind) => store.list(kind).toSorted((a, b) => a.id.localeCompare(b.id));
const opens = async (token) => (await api.call('GET', `/share/${token}`)).status === 200;
const smallReport = () => report({ sections: [] });

/** Two devices of one pilot, on a network that drops calls and with apps that die as they write. */
function createWorld() {
  const draws = fc.sample(fc.noBias(fc.nat(999)), 100_000);
  const tally = new Map();
  const world = {
    faulty: true,
    tally,
    count: (event) => tally.set(event, (tally.get(event) ?? 0) + 1),
    chance: (share) => draws.pop() < share * 1000,
    pick: (items) => items[draws.pop() % items.length],
  };
  const fault = (share) => world.faulty && world.chance(share);
  const unreliable =
    (call) =>
    async (...args) => {
      if (fault(0.05)) return OFFLINE;
      const reply = await call(...args);
      if (!fault(0.1)) return reply;
      world.count('lost replies');
      return OFFLINE;
    };

  async function newDevice() {
    const disk = createMemoryStorage();
    async function setMany(entries) {
      if (!fault(0.02)) return disk.setMany(entries);
      await disk.setMany(entries.slice(0, draws.pop() % entries.length));
      world.count('crashes');
      throw new Error('Crashed');
    }
    const earlierIds = new Set();
    const device = {
      pilot: await api.signIn(EMAIL),
      store: undefined,
      async restart() {
        device.store = await openDevice(device.pilot, { ...disk, setMany });
        await device.store.load('report');
      },
      /** As the app does, with a pilot who signs in again and adopts what is offered. */
      async sync() {
        for (const id of earlierIds) {
          const adopted = await device.store.adopt(id);
          if (!adopted.success) return adopted;
          earlierIds.delete(id);
          world.count('adoptions');
        }
        const calls = Object.entries(device.pilot.transport);
        const result = await device.store.sync(
          Object.fromEntries(calls.map(([name, call]) => [name, unreliable(call)])),
        );
        if (result.data?.healed) world.count('healings');
        if (result.error?.status !== 401) return result;
        if (refusedAs(result, 'accountDeleted')) world.count('notices of deletion');
        earlierIds.add(device.pilot.user.id);
        device.pilot = await api.signIn(EMAIL);
        earlierIds.delete(device.pilot.user.id);
        await device.restart();
        return device.sync();
      },
      /** A pilot who throws nothing away. */
      async decide() {
        for (const conflict of device.store.status().conflicts) {
          const { kind, mine } = conflict;
          const choice = kind === 'aircraft' ? 'both' : mine ? 'mine' : 'theirs';
          if ((await device.store.resolve(conflict, choice)).success) world.count('conflicts');
        }
      },
    };
    await device.restart();
    return device;
  }
  return Object.assign(world, { newDevice });
}

/** Random steps, after which the devices must end alike, with no edit lost and no revoked link alive. */
async function run(steps, disasters) {
  await reset(api);
  const world = createWorld();
  const { chance, pick, count } = world;
  const devices = [await world.newDevice(), await world.newDevice()];

  // Each edit adds a mark of its own to the notes. It may vanish only in a version that a pilot
  // saw and deleted.
  const marksOf = (record) => record.notes.split(' ');
  const [made, deletedMarks, deletedIds] = [new Set(), new Set(), new Set()];
  const [reportIds, revoked, deletedVersions] = [new Set(), new Set(), new Set()];
  const versionOf = (record) => `${record.id} ${record.notes}`;

  async function editAircraft({ store }, step) {
    const record = chance(0.2) ? undefined : pick(store.list('aircraft').slice(-6));
    if (record && chance(0.2)) {
      // A deletion that a crash cuts short may still have been stored.
      marksOf(record).forEach((mark) => deletedMarks.add(mark));
      count('deletions');
      const result = await store.remove('aircraft', record.id);
      if (result.success) deletedVersions.add(versionOf(record));
      return result;
    }
    const notes = record ? `${record.notes} ${step}` : `${step}`;
    const result = await store.save('aircraft', { ...(record ?? aircraft()), notes });
    if (result.success) made.add(`${step}`);
    return result;
  }

  async function editReport(device) {
    const record = chance(0.15) ? undefined : pick(device.store.list('report').slice(-4));
    if (!record) {
      const result = await device.store.save('report', smallReport());
      if (result.success) reportIds.add(result.data.id);
      return result;
    }
    if (!record.shared) {
      const result = await device.sync();
      if (result.success) await share(device.pilot, device.store, record.id);
      return result;
    }
    if (chance(0.3)) deletedIds.add(record.id);
    const result = await (deletedIds.has(record.id)
      ? device.store.remove('report', record.id)
      : device.store.save('report', { ...record, shared: false }));
    if (result.success) revoked.add(record.shareToken);
    count('revocations');
    return result;
  }

  const backups = [];
  async function befallServer(step) {
    if (step % 20 === 5) backups.push(await backUp(api));
    if (step % 40 === 0 && step > 0) await pick(backups.slice(-3))().then(() => count('restores'));
    if (step % 400 === 210) await reset(api).then(() => count('resets'));
    if (step % 400 === 330) await pick(devices).pilot.call('DELETE', '/account');
  }

  for (let step = 0; step < steps; step++) {
    if (disasters) await befallServer(step);
    const device = pick(devices);
    let result = await (chance(0.25) ? editReport(device) : editAircraft(device, step));
    if (result.success && chance(0.3)) result = await device.sync();
    if (result.error?.kind === 'storage' || chance(0.05)) await device.restart();
    if (chance(0.1)) await device.decide();
  }

  world.faulty = false;
  const fresh = await world.newDevice();
  for (const device of [...devices, ...devices, ...devices, ...devices, fresh]) {
    await device.sync();
    await device.decide();
    await device.sync();
  }
  const [fleet, reports] = ['aircraft', 'report'].map((kind) => byId(fresh.store, kind));
  for (const device of devices) {
    expect([byId(device.store, 'aircraft'), byId(device.store, 'report')]).toEqual([
      fleet,
      reports,
    ]);
    await device.restart();
    expect(byId(device.store, 'aircraft')).toEqual(fleet);
    expect(device.store.status()).toMatchObject({ unsynced: 0, revoking: [], unreadable: [] });
  }
  const kept = new Set(fleet.flatMap(marksOf));
  expect([...made].filter((mark) => !kept.has(mark) && !deletedMarks.has(mark))).toEqual([]);
  const isLost = (id) => !deletedIds.has(id) && !fresh.store.get('report', id);
  expect([...reportIds].filter(isLost)).toEqual([]);
  for (const token of revoked) expect(await opens(token), 'a revoked link').toBe(false);
  for (const { shared, shareToken } of reports) {
    if (shared) expect(await opens(shareToken), 'a link that shows as shared').toBe(true);
  }
  const revived = fleet.filter((record) => deletedVersions.has(versionOf(record)));
  return { tally: Object.fromEntries(world.tally), revived };
}

function expectAtLeast(tally, least) {
  for (const event in least) expect(tally[event], event).toBeGreaterThanOrEqual(least[event]);
}

it('loses nothing and revives nothing through lost replies and crashes', async () => {
  const { tally, revived } = await run(500, false);
  expect(revived).toEqual([]);
  expectAtLeast(tally, { 'lost replies': 20, crashes: 20, conflicts: 10, deletions: 20 });
}, 180_000);

// A version that only the server knew to be outdated may come back, as a conflict.
it('loses nothing through restores, resets and account deletions as well', async () => {
  const { tally } = await run(1000, true);
  expectAtLeast(tally, { 'lost replies': 20, crashes: 20, conflicts: 20, deletions: 20 });
  expectAtLeast(tally, { revocations: 20, restores: 20, healings: 10, resets: 2, adoptions: 4 });
  expectAtLeast(tally, { 'notices of deletion': 1 });
}, 180_000);
