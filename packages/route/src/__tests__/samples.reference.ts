import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { bundledCycle } from '@turboprop/bundled-data';
import { expect, it } from 'vitest';
import { pointsOf, readRouteFile, readRouteText, routeLengths } from '../index.ts';

const navdata = await bundledCycle.navdata();
const read = (name) =>
  readRouteFile(readFileSync(join(process.env.REFERENCE_DIR, 'routes', name)), navdata).data;

it.each([
  ['long-airways.fpl', 'ESOK', 'LFKB', 43, 1045.7],
  ['navaids.fpl', 'CYYZ', 'CYTZ', 6, 236.4],
  ['utf16.fpl', 'MKJP', 'MTPP', 4, 264.5],
  ['repeated-point.fpl', undefined, 'KSBP', 20, 32.2],
])('reads %s', (name, from, to, count, nm) => {
  const route = read(name);
  expect([route.departure?.icao, route.arrival.icao]).toEqual([from, to]);
  expect(pointsOf(route)).toHaveLength(count);
  expect(Math.abs(routeLengths(pointsOf(route)).totalNm - nm)).toBeLessThan(0.5);
});

it('flies the same route from its idents, once the file has been read', () => {
  const file = read('long-airways.fpl');
  const text = pointsOf(file)
    .map(({ name }) => name.split(' ')[0])
    .join(' ');
  const route = readRouteText(text, { navdata, fixes: file.fixes, now: new Date() }).data;
  expect(route.skipped).toEqual([]);
  expect(Math.abs(routeLengths(pointsOf(route)).totalNm - 1045.7)).toBeLessThan(1);
});
