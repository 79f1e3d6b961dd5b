import { distanceNm } from '@turboprop/aero';
import { bundledCycle } from '@turboprop/bundled-data';
import { pointAt } from '../screens/preview/flight-path.ts';
import { aircraftShape, routeShape } from '../screens/preview/mapbox/shapes.ts';
import { cameraBehind, project } from '../screens/preview/relief/camera.ts';
import { createWorld } from '../screens/preview/relief/world.ts';

function flight(from, to) {
  const at = (place, share) => ({
    ...place,
    nm: share * distanceNm(from, to),
    altitudeFt: share * 20_000,
    timeMin: share * 60,
    fuelRemainingLb: 2000 - share * 600,
    phase: 'climb',
    courseDeg: 90,
  });
  return { points: [at(from, 0), at(to, 1)] };
}

const FIJI = flight({ lat: -17, lon: 178 }, { lat: -17, lon: -178 });

test('the aircraft is between the planned points, and stays within the flight', () => {
  expect(pointAt(FIJI, 'timeMin', 15)).toMatchObject({ altitudeFt: 5000, fuelRemainingLb: 1850 });
  expect(pointAt(FIJI, 'timeMin', -1).altitudeFt).toBe(0);
  expect(pointAt(FIJI, 'timeMin', 61).altitudeFt).toBe(20_000);
});

test.each([
  ['the antimeridian', FIJI],
  ['the pole', flight({ lat: 88, lon: 10 }, { lat: 88, lon: -170 })],
])('the view moves evenly across %s', async (_, profile) => {
  const world = createWorld(profile, await bundledCycle.terrain());
  const spots = Array.from({ length: 61 }, (_, min) =>
    world.spotOf(pointAt(profile, 'timeMin', min), 0),
  );
  spots.slice(1).forEach(({ x, z }, i) => {
    expect(Math.hypot(x - spots[i].x, z - spots[i].z)).toBeCloseTo(profile.points[1].nm / 60);
  });
});

test('the map’s lines take the short way over the antimeridian', () => {
  expect(routeShape(FIJI).features[0].geometry.coordinates).toEqual([
    [178, -17],
    [182, -17],
  ]);
  for (const { geometry } of aircraftShape(pointAt(FIJI, 'timeMin', 30)).features) {
    const [[from], [to]] = geometry.coordinates;
    expect(Math.abs(to - from)).toBeLessThan(0.1);
  }
});

test('the ground is where the terrain has it, and north is left of an eastbound flight', async () => {
  const terrain = await bundledCycle.terrain();
  const world = createWorld(flight({ lat: 46, lon: -123 }, { lat: 46, lon: -120 }), terrain);
  const rainier = { lat: 46.85, lon: -121.76 };
  const spot = world.spotOf(rainier, 0);
  expect(world.groundFt(spot.x, spot.z)).toBeCloseTo(terrain.meanFt(rainier));
  const camera = cameraBehind(world.spotOf({ lat: 46, lon: -123 }, 0), 360, 300);
  const abeam = world.spotOf({ lat: 46, lon: -121.76 }, 0);
  expect(project(camera, spot).x).toBeLessThan(project(camera, abeam).x);
});

test.each([0, 35_000])('the aircraft at %d ft and the sea beneath it are in view', (altitudeFt) => {
  const top = createWorld(FIJI, undefined).spotOf(FIJI.points[0], altitudeFt);
  const camera = cameraBehind(top, 328, 240);
  expect(project(camera, top).y).toBeGreaterThan(20);
  expect(project(camera, { ...top, y: 0 }).y).toBeLessThan(240);
});
