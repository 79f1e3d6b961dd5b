import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import {
  createAircraftSearch,
  planAircraftImport,
  readAircraftFile,
  writeAircraftFile,
} from '../index.ts';

const sample = readFileSync(new URL('./fixtures/aircraft-v1.json', import.meta.url), 'utf8');
const read = (text, encoding) =>
  readAircraftFile(Buffer.from(text, encoding), new Date('2027-01-06T12:00:00Z'));
const [shuttle] = read(sample).data;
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
    expect(read(`\ufeff${sample.replaceAll('\n', '\r\n')}`).data).toEqual([shuttle]);
  });

  it('gives back what was written', () => {
    const fleet = [shuttle, another({ name: '"Quoted" </b>', emptyWeightLb: 3900 / 0.45359237 })];
    expect(read(writeAircraftFile(fleet)).data).toEqual(fleet);
  });

  it.each([
    ['is cut short', sample.slice(0, 200), 'damaged'],
    ['is something else', '{"name":"x"}', 'not an aircraft file'],
    ['is newer', sample.replace('"version": 1', '"version": 2'), 'newer version'],
    ['is empty', writeAircraftFile([]), 'holds no aircraft'],
    [
      'repeats an id',
      writeAircraftFile([shuttle, shuttle]),
      'Aircraft 2 in the file has the same id',
    ],
    [
      'has a bad figure',
      writeAircraftFile([shuttle, another({ emptyWeightLb: '8,312' })]),
      'Aircraft 2 in the file cannot be read. emptyWeightLb',
    ],
  ])('says why when a file %s', (_, text, cause) => {
    expect(read(text).error.message).toContain(cause);
  });

  it("never takes a changed configuration for the pilot's own", () => {
    const reweighed = another({});
    const fresh = another({ tableSetId: randomUUID() });
    const plan = planAircraftImport(
      [
        { ...shuttle, updatedAt: '2027-02-01T00:00:00Z' },
        { ...reweighed, emptyWeightLb: 8400 },
        fresh,
      ],
      [{ ...shuttle, favourite: true }, reweighed],
      [],
    );
    expect(plan).toMatchObject({
      unchangedCount: 1,
      changed: [{ id: reweighed.id, emptyWeightLb: 8400 }],
      added: [{ id: fresh.id, tableSetId: undefined }],
      withoutTablesCount: 1,
    });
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
