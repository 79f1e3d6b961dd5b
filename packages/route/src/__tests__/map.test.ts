import { distanceNm } from '@turboprop/aero';
import { expect, it } from 'vitest';
import { drawRouteMap, loadAtlas } from '../map.ts';

const atlas = await loadAtlas();
const size = { width: 358, height: 240 };
const draw = (...points) =>
  drawRouteMap(
    points.map(([name, lat, lon]) => ({ name, lat, lon })),
    atlas,
    size,
  );

it('draws a route to scale, north up, with coasts and state lines', () => {
  const { marks, land, stateLines, scaleBar } = draw(
    ['KTEB', 40.85, -74.06],
    ['KBOS', 42.36, -71.01],
  );
  const [from, to] = marks;
  expect([to.x > from.x, to.y < from.y, land !== '', stateLines !== '']).not.toContain(false);
  const nm = (Math.hypot(to.x - from.x, to.y - from.y) / scaleBar.width) * scaleBar.nm;
  expect(nm).toBeCloseTo(distanceNm({ lat: 40.85, lon: -74.06 }, { lat: 42.36, lon: -71.01 }), 0);
  expect(marks.map(({ label }) => label.text)).toEqual(['KTEB', 'KBOS']);
});

it.each([
  ['across the antimeridian', ['PADK', 51.88, -176.65], ['PASY', 52.71, 174.11]],
  ['over the pole', ['CYLT', 82.5, -62.3], ['UOOO', 69.3, 87.3]],
  ['that goes nowhere', ['KTEB', 40.85, -74.06], ['KTEB', 40.85, -74.06]],
  ['half way round the world', ['EGLL', 51.5, -0.5], ['NZAA', -37, 174.8]],
])('keeps a route %s in one piece and in sight', (_, ...points) => {
  const { marks, route, land } = draw(...points);
  expect(route.match(/M/g)).toHaveLength(1);
  expect(land).toMatch(/^[MLZ\d.,-]+$/);
  for (const { x, y } of marks) {
    expect(Math.min(x, y, size.width - x, size.height - y)).toBeGreaterThan(20);
  }
});

it('leaves out the labels that have no room', () => {
  const crowd = Array.from({ length: 40 }, (_, n) => [`FIX${n}`, 40, -100 + n / 10]);
  const shown = draw(...crowd).marks.flatMap(({ label }) => label?.text ?? []);
  expect(shown).toEqual(expect.arrayContaining(['FIX0', 'FIX39']));
  expect(shown.length).toBeLessThan(20);
});
