import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import {
  DEFAULT_FUEL_POLICY,
  DEFAULT_SETTINGS,
  MAX_RECORD_CHARS,
  SETTINGS_ID,
  fail,
  ok,
} from '@turboprop/domain';
import sample from '../../../../test-data/device-v1.json';
import { createMemoryStorage, createTransport, openRecordStore } from '../index.ts';

const KIND = 'flightLog';
const log = (route, id = randomUUID()) => ({
  id,
  planId: SETTINGS_ID,
  configId: SETTINGS_ID,
  variant: 'A',
  route,
  plannedTimeMin: 42,
  plannedFuelLb: 560,
  actualTimeMin: 44,
  actualFuelLb: 585,
  loggedAt: '2027-01-05T18:00:00Z',
});
const routes = (store) => store.list(KIND).map(({ route }) => route);

function device(values = new Map()) {
  const storage = createMemoryStorage(values);
  const open = (userId = 'pilot') => openRecordStore({ storage, userId, newId: randomUUID });
  const loaded = async (userId?) => {
    const store = open(userId);
    await store.load(KIND);
    return store;
  };
  return { values, storage, open, loaded };
}

describe('on one device', () => {
  it('keeps records and the outbox through a restart', async () => {
    const { loaded } = device();
    const [kept, dropped] = [log('kept'), log('dropped')];
    const store = await loaded();
    await store.saveMany(KIND, [kept, dropped]);
    await store.remove(KIND, dropped.id);

    const restarted = await loaded();
    expect(restarted.list(KIND)).toEqual([kept]);
    expect(await restarted.count(KIND)).toEqual(ok(1));
    expect(restarted.status().unsynced).toBe(2);
  });

  it('counts records and fetches one without reading the rest', async () => {
    const { values, storage, open } = device();
    const logs = Array.from({ length: 1000 }, (_, n) => log(`route ${n}`));
    for (const data of logs) {
      const entry = JSON.stringify({ version: 1, revision: 1, data });
      values.set(`records/pilot/${KIND}/record/${data.id}`, entry);
    }
    const getMany = vi.spyOn(storage, 'getMany');
    const store = open();
    expect(await store.count(KIND)).toEqual(ok(1000));
    expect(await store.fetchOne(KIND, logs[7].id)).toEqual(ok(logs[7]));
    const read = getMany.mock.calls.flat(2).filter((key) => key.includes('/record/'));
    expect(read).toHaveLength(1);
  });

  it('gives the same list and status until they change', async () => {
    const store = await device().loaded();
    await store.save(KIND, log('one'));
    const [list, status] = [store.list(KIND), store.status()];
    await store.refresh();
    await store.save(KIND, list[0]);
    expect(store.list(KIND)).toBe(list);
    expect(store.status()).toBe(status);
    await store.save(KIND, log('two'));
    expect(routes(store)).toEqual(['one', 'two']);
  });

  it('keeps both of two settings changed before the first is stored', async () => {
    const store = device().open();
    await store.fetchOne('settings', SETTINGS_ID);
    const units = { ...DEFAULT_SETTINGS.units, weight: 'kg' };
    await Promise.all([
      store.save('settings', { ...DEFAULT_SETTINGS, units }),
      store.save('settings', { ...DEFAULT_SETTINGS, theme: 'dark' }),
    ]);
    expect(store.get('settings', SETTINGS_ID)).toMatchObject({ units, theme: 'dark' });
  });

  it('says that a browser’s storage is full', async () => {
    const { storage, open } = device();
    vi.spyOn(storage, 'setMany').mockRejectedValueOnce(new DOMException('', 'QuotaExceededError'));
    expect((await open().save(KIND, log('one'))).error.message).toMatch(/storage is full/);
  });

  it('reports a failed write, changes nothing and saves on the next try', async () => {
    const { storage, loaded } = device();
    const store = await loaded();
    vi.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('The disk is full'));
    const record = log('one');
    expect((await store.save(KIND, record)).error).toEqual({
      kind: 'storage',
      message: 'Could not save on this device: The disk is full',
    });
    expect(routes(store)).toEqual([]);
    expect(await store.save(KIND, record)).toEqual(ok(record));
  });

  it('saves none of a batch that holds an invalid record', async () => {
    const { values, open } = device();
    const result = await open().saveMany(KIND, [log('good'), { ...log('bad'), actualFuelLb: -1 }]);
    expect(result.error).toMatchObject({ kind: 'invalidInput', field: 'actualFuelLb' });
    expect(values.size).toBe(0);
  });

  it('refuses a record too large to read back', async () => {
    const table = { id: randomUUID(), name: 'Manual', revision: '', variant: 'A', tables: [] };
    const envelope = Array(MAX_RECORD_CHARS / 20).fill({ weightLb: 10_000, armIn: 200 });
    const result = await device()
      .open()
      .save('tableSet', { ...table, envelope });
    expect(result.error.message).toMatch(/too large/);
  });

  it('keeps accounts apart, and wipes only its own', async () => {
    const { loaded } = device();
    const [ann, bob] = [await loaded('ann'), await loaded('bob')];
    await ann.save(KIND, log('ann'));
    await bob.save(KIND, log('bob'));
    await ann.wipe();
    expect((await ann.save(KIND, log('late'))).success).toBe(false);
    expect(routes(await loaded('ann'))).toEqual([]);
    expect(routes(await loaded('bob'))).toEqual(['bob']);
  });

  it('takes quick edits of one record for what they are', async () => {
    const store = await device().loaded();
    const { id } = (await store.save(KIND, log('0'))).data;
    await Promise.all(['1', '2', '3'].map((route) => store.save(KIND, log(route, id))));
    expect(routes(store)).toEqual(['3']);
    expect(store.status().conflicts).toEqual([]);
  });
});

describe.each([
  ['damaged text', '{"version":1,"revi'],
  ['content that fails its schema', '{"version":1,"revision":3,"data":{"route":5}}'],
])('%s', (_name, text) => {
  const id = randomUUID();
  const damaged = () => device(new Map([[`records/pilot/${KIND}/record/${id}`, text]]));

  it('is reported, and kept until it is discarded', async () => {
    const { loaded } = damaged();
    const store = await loaded();
    await store.save(KIND, log('sound'));
    expect(routes(store)).toEqual(['sound']);
    expect(store.status().unreadable).toMatchObject([{ kind: KIND, text }]);
    await store.discard(store.status().unreadable[0]);
    expect(store.status().unreadable).toEqual([]);
    expect((await loaded()).status().unreadable).toEqual([]);
  });

  it('outlives a save under its id', async () => {
    const { loaded } = damaged();
    await (await loaded()).save(KIND, log('new', id));
    const restarted = await loaded();
    expect(routes(restarted)).toEqual(['new']);
    expect(restarted.status().unreadable).toMatchObject([{ text }]);
  });
});

describe('two tabs', () => {
  async function tabs() {
    const { loaded } = device();
    const left = await loaded();
    const { data: first } = await left.save(KIND, log('first'));
    return { left, right: await loaded(), first, loaded };
  }

  it("see each other's changes after a refresh", async () => {
    const { left, right, first } = await tabs();
    await left.remove(KIND, first.id);
    await left.save(KIND, log('from left'));
    await right.save(KIND, log('from right'));
    await Promise.all([left.refresh(), right.refresh()]);
    expect(routes(left).sort()).toEqual(['from left', 'from right']);
    expect(routes(right).sort()).toEqual(['from left', 'from right']);
  });

  it.each([
    ['mine', ['right']],
    ['theirs', ['left']],
    ['both', ['left', 'right (copy)']],
  ])('keep both edits of one record until the pilot chooses %s', async (choice, expected) => {
    const { left, right, first, loaded } = await tabs();
    await Promise.all([
      left.save(KIND, log('left', first.id)),
      right.save(KIND, log('right', first.id)),
    ]);
    const later = await loaded();
    const [conflict] = later.status().conflicts;
    expect(conflict).toMatchObject({
      mine: { route: 'right' },
      theirs: { route: 'left' },
      source: 'device',
    });
    await later.resolve(conflict, choice);
    expect(routes(later).sort()).toEqual(expected);
    expect(later.status().conflicts).toEqual([]);
    expect((await right.resolve(conflict, 'mine')).success).toBe(false);
  });

  it('keep an edit that arrived while a form was open', async () => {
    const { left, right, first } = await tabs();
    await left.save(KIND, log('left', first.id));
    await right.refresh();
    await right.save(KIND, log('form', first.id), { basedOn: first });
    expect(right.status().conflicts).toMatchObject([{ theirs: { route: 'left' } }]);
  });

  it('merge their settings', async () => {
    const { left, right } = await tabs();
    await Promise.all([left, right].map((tab) => tab.fetchOne('settings', SETTINGS_ID)));
    const units = { ...DEFAULT_SETTINGS.units, weight: 'kg' };
    await left.save('settings', { ...DEFAULT_SETTINGS, theme: 'dark' });
    await right.save('settings', { ...DEFAULT_SETTINGS, units });
    expect(right.get('settings', SETTINGS_ID)).toMatchObject({ theme: 'dark', units });
    expect(right.status().conflicts).toEqual([]);
  });

  const mast = { obstacles: [{ heightFt: 150, distanceFt: 4000 }] };
  const climb = (ftPerNm, more = {}) => ({
    gradient: { ftPerNm, engines: 'one', ...more },
    obstacles: [],
  });
  const policy = (changes) => ({ fuelPolicy: { ...DEFAULT_FUEL_POLICY, ...changes } });

  it.each([
    [
      'the first climbs of two runway ends',
      { climbs: { 'KASE/33': mast } },
      { climbs: { 'KTEB/24': climb(300) } },
      { climbs: { 'KASE/33': mast, 'KTEB/24': climb(300) } },
    ],
    [
      'two climbs for one end, of which the later is kept whole',
      { climbs: { 'KASE/33': climb(200, { toAltitudeFt: 9000 }) } },
      { climbs: { 'KASE/33': climb(460) } },
      { climbs: { 'KASE/33': climb(460) } },
    ],
    [
      'the first changes to the fuel policy',
      policy({ reserveMin: 60 }),
      policy({ contingencyPct: 5 }),
      policy({ reserveMin: 60, contingencyPct: 5 }),
    ],
    [
      'a first fuel policy with a theme',
      policy({ reserveMin: 60 }),
      { theme: 'dark' },
      { ...policy({ reserveMin: 60 }), theme: 'dark' },
    ],
  ])('merge %s', async (_, first, second, merged) => {
    const { left, right } = await tabs();
    await Promise.all([left, right].map((tab) => tab.fetchOne('settings', SETTINGS_ID)));
    await left.save('settings', { ...DEFAULT_SETTINGS, ...first });
    await right.save('settings', { ...DEFAULT_SETTINGS, ...second });
    expect(right.get('settings', SETTINGS_ID)).toEqual({ ...DEFAULT_SETTINGS, ...merged });
  });
});

describe('sync', () => {
  it('finds the one record that makes a proxy refuse a batch, and sends the rest', async () => {
    const store = await device().loaded();
    const logs = ['a', 'b', 'huge', 'c', 'd'].map((route) => log(route));
    await store.saveMany(KIND, logs);
    const transport = createTransport(async (method, _path, body) => {
      if (method === 'GET') return ok({ revisions: {} });
      if (body.changes.some(({ data }) => data.route === 'huge')) {
        return fail({ kind: 'server', status: 413, message: 'Too large' });
      }
      return ok({ outcomes: body.changes.map(({ id }) => ({ status: 'saved', id, revision: 1 })) });
    });
    expect((await store.sync(transport)).success).toBe(true);
    expect(store.status()).toMatchObject({
      unsynced: 1,
      refused: [{ id: logs[2].id, message: 'Too large' }],
    });
    expect(routes(store)).toHaveLength(5);
  });

  it("keeps the outbox when a hotel's login page answers in the server's place", async () => {
    const store = await device().loaded();
    await store.save(KIND, log('one'));
    const result = await store.sync(createTransport(async () => ok('<html>Welcome</html>')));
    expect(result.error.kind).toBe('server');
    expect(store.status()).toMatchObject({ unsynced: 1, refused: [] });
  });
});

it('forgets a deleted aircraft’s content after 30 days, once its deletion is synced', async () => {
  const [key, text] = Object.entries(sample.records).find(([name]) => /aircraft.record/.test(name));
  const { data } = JSON.parse(text);
  const { values, storage } = device(
    new Map([[key, JSON.stringify({ version: 1, revision: 1, data })]]),
  );
  const onDay = (day) =>
    openRecordStore({
      storage,
      userId: key.split('/')[1],
      newId: randomUUID,
      now: () => day * 864e5,
    });
  async function heldOn(day) {
    await onDay(day).tidy();
    return [...values.values()].join().includes(data.name);
  }
  await onDay(0).remove('aircraft', data.id);
  expect(await heldOn(31)).toBe(true);
  const outcomes = [{ status: 'saved', id: data.id, revision: 2 }];
  await onDay(0).sync(createTransport(async () => ok({ outcomes, revisions: {} })));
  expect([await heldOn(29), await heldOn(31)]).toEqual([true, false]);
});

describe('summaries', () => {
  const dated = (n) => ({ ...log(`${n}`), loggedAt: new Date(n * 1e6).toISOString() });
  const ids = (list) => list.map(({ id }) => id);
  async function listed(store) {
    await store.loadSummaries(KIND);
    return ids(store.summaries(KIND));
  }
  /** Records as the first release stored them, with no index. */
  function stocked(count) {
    const logs = Array.from({ length: count }, (_, n) => dated(count - n));
    const entry = (data) => JSON.stringify({ version: 1, revision: 1, data });
    const texts = logs.map((data) => [`records/pilot/${KIND}/record/${data.id}`, entry(data)]);
    return { logs, ...device(new Map(texts.reverse())) };
  }

  it('list 300 records, newest first, by reading only the one changed since the index', async () => {
    const { logs, storage, open } = stocked(300);
    await open().tidy();
    await open().save(KIND, { ...logs.at(-1), loggedAt: '2030-01-01T00:00:00Z' });
    const getMany = vi.spyOn(storage, 'getMany');
    expect(await listed(open())).toEqual(ids([logs.at(-1), ...logs.slice(0, -1)]));
    const read = getMany.mock.calls.flat(2).filter((key) => key.includes('/record/'));
    expect([...new Set(read)]).toHaveLength(1);
  });

  it('are made again from a damaged index, and keep reporting an unreadable record', async () => {
    const { logs, values, open } = stocked(20);
    values.set(`records/pilot/${KIND}/record/${randomUUID()}`, '{"vers');
    await open().tidy();
    const restarted = open();
    await restarted.tidy();
    expect(restarted.status().unreadable).toHaveLength(1);
    values.set(
      [...values.keys()].find((key) => key.includes('/index/')),
      '[{"id',
    );
    expect(await listed(open())).toEqual(ids(logs));
  });

  it('match the records through edits, two tabs, restarts and crashes', async () => {
    const draws = fc.sample(fc.noBias(fc.nat(999)), 5000);
    const { storage, open, loaded } = stocked(30);
    const { setMany } = storage;
    storage.setMany = async (entries) => {
      if (draws.pop() > 100) return setMany(entries);
      await setMany(entries.slice(0, draws.pop() % entries.length));
      throw new Error('Crashed');
    };
    const tabs = [open(), open()];
    for (let step = 0; step < 300; step++) {
      const [at, draw] = [draws.pop() % 2, draws.pop()];
      const id = (await listed(tabs[at])).at(draw % 7);
      const result = await (draw < 200
        ? tabs[at].remove(KIND, id ?? randomUUID())
        : draw < 850
          ? tabs[at].save(KIND, { ...dated(1000 + step), ...(id && draw < 500 && { id }) })
          : tabs[at].tidy());
      if (!result.success || draw % 10 === 0) tabs[at] = open();
      const stored = (await loaded())
        .list(KIND)
        .toSorted((a, b) => b.loggedAt.localeCompare(a.loggedAt));
      expect(await listed(tabs[draws.pop() % 2])).toEqual(ids(stored));
    }
  });
});
