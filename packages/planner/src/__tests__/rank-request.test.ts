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

  it('gives the level to file, by the country’s rule unless the east and west rule is reversed', async () => {
    const south = { from: 'LFPB', to: 'LFMN', waypoints: [], winds: undefined };
    const answers = await Promise.all(
      [{}, { swapDirections: false }, { swapDirections: true }].map((more) =>
        ask({ ...south, ...more }),
      ),
    );
    expect(answers.map(({ data }) => [data.directionRule, data.fileAltitudeFt])).toEqual([
      ['southOdd', 27_000],
      ['southOdd', 27_000],
      ['westOdd', 28_000],
    ]);
  });

  it('gives no level to file without the chart’s minimum, where the terrain data assures none', async () => {
    const hop = { from: 'TNCM', to: 'TNCE', waypoints: [] };
    expect(dataOf(await ask(hop))).toMatchObject({ fileAltitudeFt: null, shortfall: null });
    expect(
      dataOf(await ask({ ...hop, minimumAltitudeFt: 4000 })).fileAltitudeFt,
    ).toBeGreaterThanOrEqual(4000);
  });

  it('ranks in flight with no taxi fuel, and gives the break-even wind of a change', async () => {
    const request = {
      from: undefined,
      waypoints: [],
      aloft: { lat: 41, lon: -83, altitudeFt: 23_000 },
    };
    const answer = dataOf(await ask(request));
    const stay = answer.options.find(({ altitudeFt }) => altitudeFt === 23_000);
    expect(stay.landingFuelLb).toBeCloseTo(2500 - stay.fuelLb, 9);
    expect(answer.breakEven).toMatchObject({ altitudeFt: 27_000, againstFt: 23_000, pays: true });
    const { breakEven } = dataOf(await ask({ ...request, compareFt: [19_000, 27_000] }));
    expect(breakEven.message).toMatch(/^FL190 pays only if its tailwind is over \d+ kt/);
  });

  it.each([
    [{ from: undefined }, /from, or aloft/],
    [{ aloft: { lat: 41, lon: -73, altitudeFt: 9000 } }, /not both/],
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
