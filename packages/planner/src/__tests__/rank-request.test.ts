import { dataOf } from '@turboprop/domain';
import { describe, expect, it } from 'vitest';
import { answerRanking } from '../index.ts';
import { AIRCRAFT, navdata, NOW, rank, terrain, tripOf, wind } from './trips.ts';

const REQUEST = {
  variant: 'A',
  from: 'KTEB',
  to: 'KBOS',
  zeroFuelWeightLb: 11_000,
  fuelLb: 2500,
  taxiFuelLb: 100,
  mode: 'normal',
  waypoints: [{ lat: 41.5, lon: -72.9 }],
  winds: [wind(24_000, 270, 60, -33)],
};
const sources = { performanceOf: async (variant) => AIRCRAFT[variant], navdata, terrain, now: NOW };
const ask = (changes) => answerRanking({ ...REQUEST, ...changes }, sources);

describe('a request of turboprop rank', () => {
  it('gets the ranking that the app shows, with one badge', async () => {
    const answer = dataOf(await ask({}));
    const { waypoints, winds: levels } = REQUEST;
    const ranking = rank(tripOf('KTEB', 'KBOS', { fuelLb: 2500, waypoints, levels }));
    expect(answer).toMatchObject({
      options: ranking.options.map(({ altitudeFt, timeMin, fuelLb, score }, place) => ({
        altitudeFt,
        timeMin,
        fuelLb,
        score,
        recommended: place === 0,
      })),
      distanceNm: ranking.distanceNm,
      highestElevationFt: ranking.highestElevationFt,
      reserveLb: ranking.reserve.fuelLb,
      zeroWind: false,
    });
    expect(answer.excluded.at(-1)).toMatchObject({
      altitudeFt: 35_000,
      reason: 'Too high for this distance',
    });
  });

  it('takes no winds as zero wind, and flags a load beyond the limits', async () => {
    const answer = dataOf(await ask({ winds: undefined, waypoints: undefined, fuelLb: 3700 }));
    expect(answer.zeroWind).toBe(true);
    expect(answer.flags.map((flag) => flag.code)).toEqual(['tankCapacity', 'zeroWind']);
  });

  it.each([
    [{ to: 'ZZZZ' }, /No airport has the code ZZZZ/],
    [{ to: 'KTEB', waypoints: [] }, /needs a waypoint/],
    [{ mode: 'singleEngine' }, /^mode/],
    [{ fuelLb: '2500' }, /^fuelLb/],
    [{ antiice: true }, /antiice/],
    [{ waypoints: [{ lat: 91, lon: 0 }] }, /^waypoints\.0\.lat/],
    [{ winds: [wind(9000, 270, 10), wind(9000, 90, 10)] }, /same altitude/],
  ])('refuses %j', async (changes, message) => {
    expect((await ask(changes)).error.message).toMatch(message);
  });
});
