import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { readMetar } from '../index.ts';

const path = join(process.env.REFERENCE_DIR, 'weather/metar/metars.cache.2025-01-27.csv');
const csv = readFileSync(path, 'utf8');
const rows = Papa.parse(csv.slice(csv.indexOf('raw_text')), {
  header: true,
  skipEmptyLines: true,
}).data.map((row) => ({
  ...row,
  ours: readMetar(row.raw_text, new Date(row.observation_time)).data,
}));

function agreement(name, some, agrees) {
  const differing = some.filter((row) => !agrees(row));
  console.log(
    `${name}: ${some.length - differing.length} of ${some.length} agree`,
    differing.map((row) => `${row.flight_category} ${row.wx_string}: ${row.raw_text}`),
  );
  return 1 - differing.length / some.length;
}

it('agrees with NOAA on the flight category, where both give one', () => {
  const given = rows.filter((row) => /^[A-Z]+$/.test(row.flight_category));
  const both = given.filter(({ ours }) => ours.category);
  console.log(`${given.length - both.length} more lack a ceiling or visibility, and are unknown`);
  const same = (row) => row.ours.category === row.flight_category;
  expect(agreement('category', both, same)).toBeGreaterThan(0.99);
});

it('finds the precipitation that NOAA does', () => {
  const kinds = (groups) =>
    ['RA', 'DZ', 'SN', 'SG', 'PL', 'GS', 'GR', 'UP', 'FZ']
      .filter((code) => groups.some((text) => !/^(?:VC|RE)/.test(text) && text.includes(code)))
      .join();
  const ours = (row) => kinds(row.ours.weather.map(({ text }) => text));
  const theirs = (row) => kinds(row.wx_string.split(' '));
  const some = rows.filter((row) => ours(row) || theirs(row));
  expect(agreement('precipitation', some, (row) => ours(row) === theirs(row))).toBeGreaterThan(
    0.99,
  );
});
