import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import {
  createAircraftSearch,
  keepingBoth,
  planAircraftImport,
  readAircraftFile,
  readRecord,
  replacingMine,
  writeAircraftFile,
} from '../index.ts';

const sample = readFileSync(new URL('./fixtures/aircraft-v1.json', import.meta.url), 'utf8');
const read = (text, encoding) =>
  readAircraftFile(Buffer.from(text, encoding), new Date('2027-01-06T12:00:00Z'));
const [shuttle] = read(sample).data.aircraft;
const whole = read(readFileSync(new URL('./fixtures/aircraft-v2.json', import.meta.url))).data;
const NOTHING = { aircraft: [], loadSheets: [], tableSets: [] };
const another = (changes) => ({ ...shuttle, id: randomUUID(), ...changes });

describe('the aircraft file', () => {
  it.each(['latin1', 'utf16le'])(
    'asks for UTF-8 rather than mangle a name saved as %s',
    (encoding) => {
      expect(read(sample, encoding).error.message).toContain('saved as UTF-8');
    },
  );

  it('opens version 1, also as Windows saves it', () => {
    expect([shuttle]).toMatchObject(JSON.parse(sample).aircraft);
    expect(read(`\ufeff${sample.replaceAll('\n', '\r\n')}`).data.aircraft).toEqual([shuttle]);
  });

  it('gives back what was written', () => {
    const fleet = [shuttle, another({ name: '"Quoted" </b>', emptyWeightLb: 3900 / 0.45359237 })];
    expect(read(writeAircraftFile(fleet)).data.aircraft).toEqual(fleet);
    expect(JSON.parse(writeAircraftFile(fleet)).version).toBe(1);
  });

  it('carries a whole tail, in a version that an older app refuses', () => {
    expect(read(writeAircraftFile(whole.aircraft, whole)).data).toEqual(whole);
    expect(whole.aircraft[0].modifications.limits.takeoffLb).toBe(13_420);
    expect([whole.loadSheets.length, whole.tableSets[0].tables.length]).toEqual([1, 1]);
    expect(JSON.parse(writeAircraftFile(whole.aircraft)).version).toBe(2);
  });

  it.each([
    ['is cut short', sample.slice(0, 200), 'damaged'],
    ['is something else', '{"name":"x"}', 'not an aircraft file'],
    ['is newer', sample.replace('"version": 1', '"version": 3'), 'newer version'],
    ['is empty', writeAircraftFile([]), 'holds no aircraft'],
    [
      'repeats an id',
      writeAircraftFile([shuttle, shuttle]),
      'Aircraft 2 in the file has the same id',
    ],
    [
      'has a bad figure',
      writeAircraftFile([shuttle, another({ emptyWeightLb: '8,312' })]),
      'Aircraft 2 in the file cannot be read at its basic empty weight. It is not a number.',
    ],
  ])('says why when a file %s', (_, text, cause) => {
    expect(read(text).error.message).toContain(cause);
  });

  it("never takes a changed configuration for the pilot's own", () => {
    const reweighed = another({});
    const fresh = another({ tableSetId: randomUUID() });
    const aircraft = [
      { ...shuttle, updatedAt: '2027-02-01T00:00:00Z' },
      { ...reweighed, emptyWeightLb: 8400 },
      fresh,
    ];
    const plan = planAircraftImport(
      { ...NOTHING, aircraft },
      { ...NOTHING, aircraft: [{ ...shuttle, favourite: true }, reweighed] },
    );
    expect(plan).toMatchObject({
      aircraft: {
        unchanged: [{ id: shuttle.id }],
        changed: [{ mine: reweighed, theirs: { emptyWeightLb: 8400 } }],
        added: [{ id: fresh.id, tableSetId: undefined }],
      },
      withoutTables: [{ id: fresh.id }],
    });
  });

  it('brings an aircraft its tables and load sheets, and nothing twice', () => {
    expect(replacingMine(planAircraftImport(whole, NOTHING))).toEqual(whole);
    expect(replacingMine(planAircraftImport(whole, whole))).toEqual(NOTHING);
  });

  it("keeps both by copying the file's, so that nothing of the pilot's changes", () => {
    const revised = { ...whole, tableSets: [{ ...whole.tableSets[0], revision: 'D' }] };
    const plan = planAircraftImport(revised, whole);
    expect(replacingMine(plan)).toEqual({ ...NOTHING, tableSets: revised.tableSets });
    const { aircraft, tableSets, loadSheets } = keepingBoth(plan, randomUUID);
    expect(aircraft).toMatchObject([{ name: 'Heavy copy', tableSetId: tableSets[0].id }]);
    expect(loadSheets).toMatchObject([{ configId: aircraft[0].id }]);
    const own = Object.values(whole)
      .flat()
      .map(({ id }) => id);
    expect([...aircraft, ...tableSets, ...loadSheets].filter(({ id }) => own.includes(id))).toEqual(
      [],
    );
  });
});

describe('a stored aircraft', () => {
  const stored = (aircraft) => readRecord('aircraft', aircraft).data;

  it('is of a version that an older app refuses only while it has figures of its own', () => {
    expect(stored(shuttle)).toStrictEqual(shuttle);
    const modified = stored(whole.aircraft[0]);
    expect(modified.version).toBe(2);
    expect(stored({ ...shuttle, corrections: modified.corrections }).version).toBe(2);
    expect(
      stored({ ...modified, modifications: undefined, corrections: undefined }),
    ).not.toHaveProperty('version');
  });
});

describe('the aircraft search', () => {
  const search = createAircraftSearch([
    another({ name: 'Spare', registration: undefined, variant: 'A' }),
    another({ name: 'Layout 10', registration: 'N350KA' }),
    another({ name: 'Layout 2', registration: 'N350KA', seatTemplate: 'medevac' }),
    shuttle,
    another({ name: 'Mine', registration: 'N9Z', favourite: true }),
  ]);
  const lines = (query) =>
    search(query)
      .map((row) => row.aircraft?.name ?? `[${row.title}]`)
      .join(' ');

  it('lists favourites, then each registration in natural order', () => {
    expect(lines('')).toBe(
      '[Favourites] Mine [HB-GXX] Zürich shuttle [N350KA] Layout 2 Layout 10 [No registration] Spare',
    );
  });

  it.each([
    ['zurich', '[HB-GXX] Zürich shuttle'],
    [' hbgx', '[HB-GXX] Zürich shuttle'],
    ['medevac n350', '[N350KA] Layout 2'],
    ['Variant A', '[No registration] Spare'],
    ['(.*', ''],
  ])('finds %j', (query, expected) => expect(lines(query)).toBe(expected));
});
