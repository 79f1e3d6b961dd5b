import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, it } from 'vitest';

const MAIN = join(import.meta.dirname, '../main.ts');
const FOLDER = join(import.meta.dirname, '../../../../packages/route/src/__tests__/fixtures');
const LOAD = { variant: 'A', zeroFuelWeightLb: 11_000, fuelLb: 2500 };
const ENDS = { from: 'KTEB', to: 'KBOS' };

function ask(command, routes) {
  const input = routes.map((route) => JSON.stringify({ ...LOAD, ...route })).join('\n');
  const output = execFileSync(process.execPath, ['--import', 'tsx', MAIN, command], { input });
  return String(output).trim().split('\n').map(JSON.parse);
}

const skippedFlags = ({ flags }) => flags.filter(({ code }) => code === 'routeSkipped');

it('ranks a route given as text or as a file', () => {
  const [direct, text, file, missing, folder] = ask('rank', [
    ENDS,
    { ...ENDS, route: 'N0290F210 DCT MERIT V3 HFD' },
    { routeFile: join(FOLDER, 'teterboro-boston.fpl') },
    { routeFile: join(FOLDER, 'none.fpl') },
    { routeFile: FOLDER },
  ]);
  expect([direct, text, file].map(({ data }) => data.skipped)).toEqual([[], ['MERIT', 'V3'], []]);
  expect(skippedFlags(text.data)).toHaveLength(1);
  expect(text.data.distanceNm).toBeGreaterThan(direct.data.distanceNm);
  expect(file.data.distanceNm).toBeGreaterThan(text.data.distanceNm);
  expect([missing.error.field, folder.error.field]).toEqual(['routeFile', 'routeFile']);
});

it('names what a plan skipped in its report', () => {
  const [{ data }] = ask('plan', [{ route: 'KTEB MERIT HFD KBOS' }]);
  expect(data.skipped).toEqual(['MERIT']);
  expect(skippedFlags(data)).toHaveLength(1);
  expect(skippedFlags(data.report)[0].message).toContain('MERIT');
});
