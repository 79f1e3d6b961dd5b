import { readFileSync, statSync } from 'node:fs';
import { loadBundledPerformance } from '@turboprop/bundled-data';
import { unpackPerformance, VARIANTS } from '@turboprop/domain';
import { createPerformance } from '@turboprop/tables';
import { expect, test, vi } from 'vitest';
import { AIRCRAFT } from '../aircraft/aircraft.ts';
import { dataFile, dataFileText } from '../tables/data-file.ts';
import { generatePerformance } from '../tables/generate.ts';

test.each(VARIANTS)(
  'the tables of %s are what the model generates',
  (variant) => {
    const committed = readFileSync(dataFile(variant), 'utf8').split('\n');
    const fresh = dataFileText(generatePerformance(AIRCRAFT[variant])).split('\n');
    const stale = fresh
      .filter((line, index) => line !== committed[index])
      .map((line) => line.slice(0, 50));
    expect(stale, 'run `npm run model:generate`').toEqual([]);
    expect(committed).toHaveLength(fresh.length);
  },
  180_000,
);

test('the tables take less than 2.5 MB', () => {
  const [a, b] = VARIANTS.map((variant) => statSync(dataFile(variant)).size);
  expect(a + b).toBeLessThan(2_500_000);
});

test('a table is parsed when it is first read, and no other with it', () => {
  const packed = JSON.parse(readFileSync(dataFile('B'), 'utf8'));
  const parse = vi.spyOn(JSON, 'parse');
  const performance = createPerformance(unpackPerformance(packed));
  expect(parse).not.toHaveBeenCalled();
  performance.chart('stall', { flaps: 'up' });
  performance.chart('stall', { flaps: 'up' });
  expect(parse).toHaveBeenCalledOnce();
  parse.mockRestore();
});

test('a variant is parsed once', async () => {
  expect(await loadBundledPerformance('A')).toBe(await loadBundledPerformance('A'));
});
