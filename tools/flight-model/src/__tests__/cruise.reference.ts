import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { compare } from '../accuracy/compare.ts';
import { accuracyFiles } from '../accuracy/page.ts';
import { cruiseFigures, readCruiseRows } from '../evidence/cruise-figures.ts';
import { rms, TARGETS } from '../evidence/figure.ts';
import { tripFigures } from '../evidence/trip-figures.ts';

const folder = process.env.REFERENCE_DIR;
const rows = readCruiseRows(folder);
const cruise = await compare('B', rows.flatMap(cruiseFigures));
const misses = (comparisons) =>
  comparisons.filter(({ met }) => !met).map(({ label, error }) => `${label}: ${error}`);

describe.each([...new Set(cruise.map(({ target }) => target))])('%s', (target) => {
  const keptFromFit = target.startsWith('range') ? 'consulted' : 'held out';
  test.each([keptFromFit, 'fitted'])('meets its target on the rows that were %s', (use) => {
    const group = cruise.filter((one) => one.target === target && one.use === use);
    expect(group.length).toBeGreaterThan(20);
    expect(misses(group)).toEqual([]);
    expect(rms(group.map(({ error }) => error))).toBeLessThanOrEqual(TARGETS[target].rms);
  });
});

test.each(['rangeSpeed', 'rangeFlow'])('%s meets its target at ISA−30 too', async (target) => {
  const cold = rows.filter((row) => row.isa_dev_c === -30).flatMap(cruiseFigures);
  const group = (await compare('B', cold)).filter((one) => one.target === target);
  expect(group).toHaveLength(15);
  expect(rms(group.map(({ error }) => error))).toBeLessThanOrEqual(TARGETS[target].rms);
});

test('whole trips burn within 2 per cent of the published parts', async () => {
  expect(misses(await compare('B', tripFigures(rows)))).toEqual([]);
});

test('the accuracy page is up to date', async () => {
  for (const [file, text] of await accuracyFiles(folder)) {
    expect(readFileSync(file, 'utf8'), 'run `npm run model:accuracy`').toBe(text);
  }
});
