import { pointAlong } from '@turboprop/aero';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildTerrain } from '../build/index.ts';
import { openTerrain } from '../index.ts';

/** Lone cells whose mean is 2,800 m, on the edges and corners of tiles and of the map. */
const PEAKS = [
  [600, 0],
  [900, 4319],
  [659, 1199],
  [1, 100],
  [2159, 3000],
  [120, 2000],
];
const centre = ([row, column]) => ({ lat: 90 - (row + 0.5) / 12, lon: (column + 0.5) / 12 - 180 });

const altitudes = new Uint8Array(2160 * 4320).fill(255);
for (const [row, column] of PEAKS) altitudes[row * 4320 + column] = 116;
const tileHeights = Object.fromEntries(
  Array.from({ length: 128 * 64 }, (_, i) => [`6-${i % 128}-${i >> 7}`, [0, 3000]]),
);
const terrain = openTerrain(buildTerrain({ altitudes, tileHeights }).data);
const CAPPED_FT = 3150 / 0.3048;

it('finds every peak within reach, across tiles, the antimeridian and the poles', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...PEAKS),
      fc.integer({ min: 0, max: 359 }),
      fc.integer({ min: 0, max: 80 }),
      (peak, courseDeg, nm) => {
        const from = pointAlong(centre(peak), courseDeg, nm);
        expect(terrain.highestFt(from, nm)).toBeCloseTo(CAPPED_FT);
      },
    ),
    { numRuns: 300 },
  );
});

it('does not see a peak that is well out of reach', () => {
  expect(terrain.highestFt(pointAlong(centre(PEAKS[0]), 270, 25), 4)).toBeCloseTo(60 / 0.3048);
});

it('draws the mean between cell centres, the same from both sides of 180°', () => {
  const { lat, lon } = centre(PEAKS[0]);
  expect(terrain.meanFt({ lat, lon })).toBeCloseTo(2800 / 0.3048);
  expect(terrain.meanFt({ lat, lon: 180 })).toBeCloseTo(1400 / 0.3048);
  expect(terrain.meanFt({ lat, lon: -180 })).toBeCloseTo(1400 / 0.3048);
  expect(terrain.meanFt({ lat: 90, lon: 0 })).toBe(0);
});

it('refuses sources of another shape', () => {
  expect(buildTerrain({ altitudes: [1], tileHeights }).error.message).toMatch(/2160 × 4320/);
  expect(buildTerrain({ altitudes, tileHeights: {} }).error.message).toMatch(/6-0-0/);
});
