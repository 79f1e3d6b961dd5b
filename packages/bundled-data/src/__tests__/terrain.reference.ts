import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { bundledCycle } from '../index.ts';

const read = (name) => readFileSync(join(process.env.REFERENCE_DIR, 'terrain', name));
const terrain = await bundledCycle.terrain();
const share = (values, test) => values.filter(test).length / values.length;
const percent = (value) => `${(100 * value).toFixed(1)} %`;

it('reads over 1,000 ft low at no more than 5 % of summits', () => {
  const errorsFt = String(read('summits.csv'))
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => line.split(',').slice(-3).map(Number))
    .map(([lat, lon, elevationFt]) => terrain.highestFt({ lat, lon }, 4) - elevationFt)
    .sort((a, b) => a - b);
  const low = (byFt) => share(errorsFt, (errorFt) => errorFt < -byFt);
  console.log(
    `${errorsFt.length} summits: ${percent(low(1000))} over 1,000 ft low, ${percent(low(2000))}`,
    `over 2,000 ft low, median ${Math.round(errorsFt[errorsFt.length >> 1])} ft`,
  );
  expect(errorsFt).toHaveLength(616);
  expect(low(1000)).toBeLessThanOrEqual(0.05);
});

/** The highest of a degree square's own 12 × 12 cells. Each reading covers 3 × 3 of them. */
function highestInSquareFt(north, west) {
  const offsets = [1.5, 4.5, 7.5, 10.5].map((cell) => cell / 12);
  const readings = offsets.flatMap((down) =>
    offsets.map((across) => terrain.highestFt({ lat: north - down, lon: west + across }, 0)),
  );
  return Math.max(...readings);
}

it('reads over 2,000 ft high in no more than 2.5 % of lowland squares', () => {
  const grid = gunzipSync(read('gebco-max-1deg.i16le.gz'));
  const errorsFt = [];
  for (let row = 0; row < 150; row++) {
    for (let column = 0; column < 360; column++) {
      const metres = grid.readInt16LE(2 * (row * 360 + column));
      if (metres <= 0 || metres >= 600) continue;
      errorsFt.push(highestInSquareFt(90 - row, column - 180) - metres / 0.3048);
    }
  }
  const high = share(errorsFt, (errorFt) => errorFt > 2000);
  console.log(`${errorsFt.length} lowland squares: ${percent(high)} over 2,000 ft high`);
  expect(high).toBeLessThanOrEqual(0.025);
});
