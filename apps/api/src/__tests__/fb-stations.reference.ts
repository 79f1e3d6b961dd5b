import { readFileSync } from 'node:fs';
import { distanceNm } from '@turboprop/aero';
import { bundledCycle } from '@turboprop/bundled-data';
import { fbLocator } from '@turboprop/weather';
import { expect, it } from 'vitest';

it('places the FB stations where the reference does', async () => {
  const locate = fbLocator(await bundledCycle.navdata());
  const rows = readFileSync(`${process.env.REFERENCE_DIR}/weather/fb/stations.csv`, 'utf8')
    .trim()
    .split('\n')
    .slice(1);
  const known = rows.map((row) => row.split(',')).filter(([, , lat]) => lat !== '');
  const gaps = known.flatMap(([id, region, lat, lon]) => {
    const place = locate(id, region);
    return place ? [{ id, nm: distanceNm(place, { lat: Number(lat), lon: Number(lon) }) }] : [];
  });
  console.log(
    `${gaps.length} of ${known.length} placed, at most ${Math.max(...gaps.map(({ nm }) => nm)).toFixed(1)} nm off`,
  );
  expect(gaps.filter(({ nm }) => nm > 25)).toEqual([]);
  expect(gaps.length / known.length).toBeGreaterThan(0.95);
});
