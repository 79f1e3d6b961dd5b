import { dataOf } from '@turboprop/domain';
import { describe, expect, it } from 'vitest';
import {
  buildAirField,
  courseAt,
  crossSection,
  describeBreakEven,
  describeChange,
  findBreakEven,
  flyProfile,
  leadingFlight,
  positionAt,
  stayingFlight,
  surveyRoute,
} from '../index.ts';
import { AIRCRAFT, levelOf, navdata, NOW, rank, terrain, tripOf, wind } from './trips.ts';

const whole = tripOf('KDEN', 'KORD', { rvsmApproved: true });
const { route } = whole.survey;

function aloft(toGoNm, altitudeFt, { levels = [], ...rest } = {}) {
  const place = positionAt(route, route.distanceNm - toGoNm);
  const survey = dataOf(
    surveyRoute({ ...place, altitudeFt }, [], navdata.airport('KORD'), terrain, NOW),
  );
  const air = buildAirField(survey.route, { kind: 'typed', levels });
  return { ...whole, survey, air, fuelLb: 2400, taxiFuelLb: 0, ...rest };
}
const headwind = (altitudeFt, kt) => wind(altitudeFt, courseAt(route, route.distanceNm - 250), kt);

describe('in flight', () => {
  it('staying costs what was left of the plan', () => {
    const { points, flight } = dataOf(flyProfile(whole, { altitudeFt: 23_000, steps: [] }));
    const here = points.find((point) => point.nm > 300);
    const trip = aloft(route.distanceNm - here.nm, 23_000, { fuelLb: here.fuelRemainingLb });
    const stay = stayingFlight(rank(trip));
    expect(stay.climb).toEqual({ distanceNm: 0, timeMin: 0, fuelLb: 0 });
    expect(stay.timeMin).toBeCloseTo(flight.timeMin - here.timeMin, 1);
    expect(stay.landingFuelLb).toBeCloseTo(flight.landingFuelLb, 0);
    expect(trip.survey.highestFt).toBeLessThan(5000);
  });

  it('counts the climb or the descent to each other level, from the tables', () => {
    const trip = aloft(500, 23_000);
    const ranking = rank(trip);
    const between = (kind, lowFt, highFt) => {
      const chart = AIRCRAFT.A.chart(kind, { antiIce: false });
      const at = (pressureAltitudeFt) =>
        dataOf(chart.lookUp({ pressureAltitudeFt, isaDevC: 0, weightLb: 13_400 })).values;
      const gap = (name) => expect.closeTo(at(highFt)[name] - at(lowFt)[name], 6);
      return { timeMin: gap('timeMin'), fuelLb: gap('fuelLb'), distanceNm: gap('distanceNm') };
    };
    expect(levelOf(ranking, 29_000).climb).toEqual(between('climb', 23_000, 29_000));
    expect(levelOf(ranking, 17_000).climb).toEqual(between('descent', 17_000, 23_000));
    for (const altitudeFt of [17_000, 23_000, 29_000]) {
      const { flight, points, topOfClimb, topOfDescent } = dataOf(
        flyProfile(trip, { altitudeFt, steps: [] }),
      );
      expect(flight.score).toBeCloseTo(levelOf(ranking, altitudeFt).score, 9);
      expect(points.every((point, i) => i === 0 || point.nm > points[i - 1].nm)).toBe(true);
      expect([points[0], topOfClimb, topOfDescent].map((point) => point.altitudeFt)).toEqual([
        23_000,
        altitudeFt,
        altitudeFt,
      ]);
    }
  });

  it('leads with a climb far out, a descent under a jet, and staying when little is left', () => {
    const leadFt = (trip) => leadingFlight(rank(trip)).altitudeFt;
    expect(leadFt(aloft(500, 23_000))).toBeGreaterThan(23_000);
    const levels = [headwind(17_000, 0), headwind(23_000, 120)];
    expect(leadFt(aloft(400, 23_000, { levels }))).toBe(17_000);
    expect(leadFt(aloft(100, 22_000))).toBe(22_000);
  });

  it('does not lead with staying when that breaks the reserve', () => {
    const { marginLb } = stayingFlight(rank(aloft(500, 15_000)));
    const trip = aloft(500, 15_000, { cruise: { ...whole.cruise, extraFuelLb: marginLb + 1 } });
    expect(stayingFlight(rank(trip)).marginLb).toBeLessThan(0);
    expect(leadingFlight(rank(trip)).altitudeFt).toBeGreaterThan(15_000);
  });

  it('ranks staying at a half thousand, which is not in the list', () => {
    const far = aloft(500, 17_500);
    const ranking = rank(far);
    const stay = stayingFlight(ranking);
    const [under, over] = [17_000, 18_000].map((ft) => stayingFlight(rank(aloft(500, ft))));
    expect(stay.fuelLb / ((under.fuelLb + over.fuelLb) / 2)).toBeCloseTo(1, 2);
    expect(stay.tags).not.toContain('direction');
    expect(ranking.options).not.toContain(stay);
    expect(describeChange(far, ranking)).toMatch(/^Against 17,500 ft it .* pays unless/);
    expect(leadingFlight(rank(aloft(70, 17_500))).altitudeFt).toBe(17_500);
    expect(stayingFlight(rank(aloft(70, 17_300)))).toBeUndefined();
  });

  it('says why the present level will not do when it is under every candidate', () => {
    const trip = aloft(500, 3000);
    expect(describeChange(trip, rank(trip))).toMatch(/^3,000 ft: Too low for the terrain/);
  });

  it('says when the top of descent is behind', () => {
    expect(rank(aloft(30, 27_000)).noLevel.message).toMatch(/top of descent is behind you/);
  });
});

describe('the break-even wind', () => {
  const blowing = (highKt) =>
    aloft(500, 23_000, { levels: [headwind(23_000, 20), headwind(29_000, highKt)] });

  it.each([
    [25, /^FL290 pays unless its headwind is over \d\d kt\.$/],
    [90, /^FL290 pays only if its headwind is under \d\d kt\.$/],
  ])('is the typed wind at which two levels tie, starting from %d kt', (kt, words) => {
    const trip = blowing(kt);
    const found = findBreakEven(trip, rank(trip), 29_000, 23_000);
    const gain = (offKt) => {
      const ranking = rank(blowing(found.headwindKt + offKt));
      return levelOf(ranking, 23_000).score - levelOf(ranking, 29_000).score;
    };
    expect(gain(-0.5)).toBeGreaterThan(0);
    expect(gain(0.5)).toBeLessThan(0);
    expect(describeBreakEven(found, trip)).toMatch(words);
  });

  it('speaks of a tailwind where only that would do, and needs two levels that can be flown', () => {
    const trip = aloft(500, 23_000);
    const ranking = rank(trip);
    expect(describeBreakEven(findBreakEven(trip, ranking, 17_000, 23_000), trip)).toMatch(
      /^17,000 ft pays only if its tailwind is over \d+ kt\.$/,
    );
    expect(findBreakEven(trip, ranking, 23_000, 23_000)).toBeUndefined();
    expect(findBreakEven(trip, ranking, 1000, 23_000)).toBeUndefined();
  });
});

it('shows the air from the side: headwinds, the icing band and a one-engine ceiling that rises', () => {
  const trip = aloft(500, 23_000, { levels: [headwind(10_000, 0), headwind(30_000, 100)] });
  const slices = crossSection(trip, dataOf(flyProfile(trip, rank(trip).toFile)).points);
  const middle = slices[slices.length >> 1];
  expect(middle.headwindsKt[20]).toBeCloseTo(50, 0);
  expect(middle.icingFt).toEqual([6000, 17_000]);
  expect(slices.at(-1).oneEngineCeilingFt).toBeGreaterThan(slices[0].oneEngineCeilingFt);
  expect(crossSection(aloft(500, 23_000))[0].headwindsKt).toBeUndefined();
});
