import { isaTempC, windTriangle } from '@turboprop/aero';
import { dataOf } from '@turboprop/domain';
import { describe, expect, it } from 'vitest';
import { buildRoute, courseAt, rankAltitudes } from '../index.ts';
import { AIRCRAFT, altitudesOf, levelOf, navdata, rank, tripOf, wind } from './trips.ts';

const read = (kind, conditions, selectors = {}) =>
  dataOf(
    AIRCRAFT.A.chart(kind, { mode: 'normal', antiIce: false, ...selectors }).lookUp({
      isaDevC: 0,
      ...conditions,
    }),
  ).values;

describe('a level', () => {
  it('is the climb and descent from field elevation, and a cruise at falling weight', () => {
    const trip = tripOf('KDEN', 'KORD');
    const { climb, cruise, descent, ...level } = levelOf(rank(trip), 27_000);
    const between = (kind, fieldFt) => {
      const [low, high] = [fieldFt, 27_000].map((pressureAltitudeFt) =>
        read(kind, { pressureAltitudeFt, weightLb: 13_900 }),
      );
      const gap = (name) => expect.closeTo(high[name] - low[name], 6);
      return { timeMin: gap('timeMin'), fuelLb: gap('fuelLb'), distanceNm: gap('distanceNm') };
    };
    expect(climb).toEqual(between('climb', trip.survey.departureFt));
    expect(descent).toEqual(between('descent', trip.survey.arrivalFt));
    const weightLb = 13_900 - climb.fuelLb - cruise.fuelLb / 2;
    const midway = read('cruise', { pressureAltitudeFt: 27_000, weightLb });
    expect(level.tasKt / midway.tasKt).toBeCloseTo(1, 2.7);
    expect(level.fuelFlowLbPerHr / midway.fuelFlowLbPerHr).toBeCloseTo(1, 2.7);
    expect(level.fuelLb).toBeCloseTo(climb.fuelLb + cruise.fuelLb + descent.fuelLb, 6);
    expect(level.score).toBe(level.fuelLb + 10 * level.timeMin);
  });

  it('loses ground speed to a pure crosswind', () => {
    const { route } = tripOf('KORD', 'KMEM').survey;
    const courseDeg = courseAt(route, route.distanceNm / 2);
    const levels = [wind(24_000, courseDeg + 90, 100)];
    const { tasKt, headwindKt } = levelOf(rank(tripOf('KORD', 'KMEM', { levels })), 24_000);
    const { groundSpeedKt } = dataOf(windTriangle(courseDeg, tasKt, courseDeg + 90, 100));
    expect(tasKt - headwindKt).toBeCloseTo(groundSpeedKt, 0);
  });

  it('is slower at maximum range power and with anti-ice', () => {
    const at = (cruise) => levelOf(rank(tripOf('KTEB', 'KCLE', { cruise })), 24_000);
    expect(at({ mode: 'range' }).timeMin).toBeGreaterThan(at({}).timeMin);
    expect(at({ mode: 'max' }).timeMin).toBeLessThan(at({}).timeMin);
    expect(at({ antiIce: true }).climb.timeMin).toBeGreaterThan(at({}).climb.timeMin);
    expect(at({ antiIce: true }).tasKt).toBeLessThan(at({}).tasKt);
  });

  it('is left out alone when its air is off the chart, or its wind too strong', () => {
    const hotAloft = [wind(24_000, 0, 0, isaTempC(24_000)), wind(25_000, 0, 0, 20)];
    const hot = rank(tripOf('KTEB', 'KCLE', { levels: hotAloft }));
    expect(Math.max(...altitudesOf(hot.options))).toBe(24_000);
    expect(hot.excluded[0]).toMatchObject({ altitudeFt: 25_000, kind: 'uncharted' });
    expect(hot.excluded[0].detail).toMatch(/ISA deviation is 55 °C/);

    const gale = rank(
      tripOf('KTEB', 'KCLE', { levels: [wind(9000, 280, 0), wind(20_000, 280, 290)] }),
    );
    expect(gale.options.length).toBeGreaterThan(0);
    expect(gale.excluded.at(-1).kind).toBe('wind');
  });

  it('is above the ceiling if the air grows too warm further on', () => {
    const column = (code, isaDevC) => ({
      ...navdata.airport(code),
      reachNm: 500,
      validAt: '2027-01-06T12:00:00Z',
      levels: [wind(30_000, 0, 0, isaTempC(30_000) + isaDevC)],
    });
    const columns = [column('KTEB', 0), column('KORD', 30)];
    const heavy = { zeroFuelWeightLb: 11_489, fuelLb: 3611, cruise: { antiIce: true } };
    const { excluded } = rank(tripOf('KTEB', 'KORD', { columns, ...heavy }));
    expect(excluded.at(-1).kind).toBe('ceiling');
  });
});

describe('the reserve', () => {
  it('is 45 minutes at normal power, whatever the mode, the anti-ice or the weather', () => {
    const flow = read('cruise', { pressureAltitudeFt: 10_000, weightLb: 12_000 }).fuelFlowLbPerHr;
    const cruise = { mode: 'range', antiIce: true, extraFuelLb: 250 };
    const ranking = rank(tripOf('KTEB', 'KBOS', { cruise, levels: [wind(9000, 0, 30, 20)] }));
    expect(ranking.reserve.fuelLb).toBeCloseTo(0.75 * flow, 9);
    expect(ranking.maxTripFuelLb).toBeCloseTo(3000 - 100 - 250 - 0.75 * flow, 9);
  });

  it('is read 1,500 ft above a high destination', () => {
    const trip = tripOf('KDEN', 'KLXV');
    expect(rank(trip).reserve.altitudeFt).toBe(trip.survey.arrivalFt + 1500);
  });

  it('refuses taxi fuel above the fuel on board, and a weight off the chart', () => {
    expect(rankAltitudes(tripOf('KTEB', 'KBOS', { fuelLb: 50 })).error.field).toBe('taxiFuelLb');
    const { error } = rankAltitudes(tripOf('KTEB', 'KBOS', { zeroFuelWeightLb: 20_000 }));
    expect(error.message).toBe('Outside charted data');
  });
});

describe('terrain and tags', () => {
  it('lets the pilot raise the highest elevation, but not lower it', () => {
    const lowestFt = (terrainFt) =>
      Math.min(...altitudesOf(rank(tripOf('KTEB', 'KBOS', { cruise: { terrainFt } })).options));
    expect(lowestFt(7000)).toBe(8000);
    expect(lowestFt(7001)).toBe(9000);
    expect(lowestFt(0)).toBe(lowestFt(undefined));
  });

  it('warns of terrain above the one-engine ceiling, and has no level above the ceiling', () => {
    const settings = { zeroFuelWeightLb: 12_000, levels: [wind(20_000, 0, 0, 5)] };
    const ranking = rank(
      tripOf('KTEB', 'KORD', { ...settings, cruise: { terrainFt: 30_000, antiIce: true } }),
    );
    expect(ranking.flags[0]).toMatchObject({ level: 'danger', code: 'oneEngineCeiling' });
    expect(ranking.options).toEqual([]);
    expect(ranking.noLevel.message).toMatch(
      /needs FL310, which is [\d,]+ ft above the service ceiling/,
    );
  });

  it('tags direction by magnetic course, RVSM, cabin and icing', () => {
    const tags = (ft, options) => levelOf(rank(tripOf('KORD', 'KTEB', options)), ft).tags;
    expect(tags(27_000, {})).toEqual([]);
    expect(tags(27_000, { cruise: { directionRule: 'westOdd' } })).toEqual(['direction']);
    expect(tags(29_000, {})).toEqual(['rvsm']);
    expect(tags(35_000, { rvsmApproved: true })).toEqual(['cabin']);
    expect(tags(17_000, { fuelLb: 3600 })).toEqual(['icing']);
    // Seattle to Portland is 185° true, but 170° magnetic.
    expect(levelOf(rank(tripOf('KSEA', 'KPDX')), 15_000).tags).not.toContain('direction');
  });
});

describe('a route', () => {
  const home = { lat: 40, lon: -74 };
  it('needs a waypoint to return to the same airport, and skips a repeated point', () => {
    expect(buildRoute([home, home]).error.message).toMatch(/needs a waypoint/);
    const away = { lat: 41, lon: -74 };
    expect(dataOf(buildRoute([home, away, away, home])).legs).toHaveLength(2);
  });

  it('refuses opposite points, and more than 11,000 nm', () => {
    expect(buildRoute([home, { lat: -40, lon: 106 }]).error.message).toMatch(/opposite/);
    expect(buildRoute([home, { lat: 0, lon: 60 }, home]).error.message).toMatch(/11,000 nm/);
  });
});
