import { readdirSync, readFileSync, statSync } from 'node:fs';
import {
  assembleCycleFile,
  cycleInfoFor,
  isNewerCycle,
  openCycle,
  parseCycleFile,
} from '@turboprop/cycle';
import { describe, expect, it, vi } from 'vitest';
import { bundledCycle, bundledParts } from '../index.ts';

const DATA = new URL('../../data/', import.meta.url);
const bytes = (name) => statSync(new URL(name, DATA)).size;

it('stays within its size', () => {
  expect(bytes('terrain.json')).toBeLessThanOrEqual(3e6);
  expect(readdirSync(DATA).reduce((sum, name) => sum + bytes(name), 0)).toBeLessThanOrEqual(9e6);
});

it.each([
  ['Mount Rainier', 46.853, -121.76, 14_411],
  ['Mont Blanc', 45.833, 6.865, 15_766],
  ['Long Island', 40.8, -73.2, 400],
  ['the Greenland ice sheet', 72.58, -38.46, 10_530],
  ['the South Pole', -90, 0, 9300],
  ['the open Pacific', 0, 180, 0],
])('estimates the top of %s', async (_name, lat, lon, trueFt) => {
  const highFt = (await bundledCycle.terrain()).highestFt({ lat, lon }, 4) - trueFt;
  expect(highFt).toBeGreaterThan(-200);
  expect(highFt).toBeLessThan(1500);
});

it('orders cycles by date, then revision', () => {
  const rising = [
    ['2026-09-03', 2],
    ['2026-09-03', 10],
    ['2026-10-01', 1],
  ].map(([date, revision]) => cycleInfoFor(date, revision));
  rising.forEach((cycle, i) =>
    rising.forEach((other, j) => expect(isNewerCycle(cycle, other)).toBe(i > j)),
  );
});

it('loads a part on first use, once, and again after a failure', async () => {
  const navdata = vi.fn(bundledParts.navdata).mockRejectedValueOnce(new Error('offline'));
  const cycle = openCycle(bundledCycle.info, { ...bundledParts, navdata });
  expect(navdata).not.toHaveBeenCalled();
  await expect(cycle.navdata()).rejects.toThrow('offline');
  expect(await cycle.navdata()).toBe(await cycle.navdata());
  expect(navdata).toHaveBeenCalledTimes(2);
});

describe('a cycle file', () => {
  const sample = readFileSync(new URL('fixtures/cycle-1.json', import.meta.url), 'utf8');

  it('holds the bundled cycle whole', async () => {
    const file = await assembleCycleFile(bundledCycle.info, bundledParts);
    const parsed = parseCycleFile(JSON.stringify(file));
    expect(parsed.data.performance.B.tables).toHaveLength(file.performance.B.tables.length);
  });

  it('of format 1 still opens', async () => {
    expect(parseCycleFile(sample).data).toEqual(JSON.parse(sample));
    const { info, navdata, terrain } = parseCycleFile(sample).data;
    const cycle = openCycle(info, { navdata: async () => navdata, terrain: async () => terrain });
    const [aspen] = (await cycle.navdata()).search('aspen');
    expect(aspen.runways[1]).toEqual({
      ident: '33',
      headingDeg: 340,
      headingEstimated: false,
      lengthFt: 8006,
      landingFt: 7006,
      slopePct: -1.97,
      surface: 'paved',
    });
    expect((await cycle.terrain()).highestFt(aspen, 4)).toBeGreaterThan(12_000);
  });

  it.each([
    ['cut off', sample.slice(0, -100), /not complete/],
    ['of a later format', sample.replace('"format":1', '"format":999'), /newer format/],
    ['with shifted columns', sample.replace('39.2219|', ''), /Airport \d+ cannot be read/],
    ['with mixed variants', sample.replace('"variant":"A"', '"variant":"B"'), /variant A/],
  ])('is refused when %s', (_name, text, message) => {
    expect(parseCycleFile(text).error.message).toMatch(message);
  });
});
