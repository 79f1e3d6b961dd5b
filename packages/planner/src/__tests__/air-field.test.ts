import { isaTempC } from '@turboprop/aero';
import { describe, expect, it } from 'vitest';
import { airAt } from '../air-field.ts';
import { describeTag, meanWinds, positionAt } from '../index.ts';
import { levelOf, rank, tripOf, wind } from './trips.ts';

const { route } = tripOf('KORD', 'KTEB').survey;
const column = (nm, levels, rest = {}) => ({
  ...positionAt(route, nm),
  reachNm: 150,
  validAt: '2027-01-06T12:00:00Z',
  levels,
  ...rest,
});
const WESTERLY = [wind(24_000, 270, 80, -30)];
const tripWith = (columns) => tripOf('KORD', 'KTEB', { columns });
const messages = (trip) => rank(trip).flags.map((flag) => flag.message);
const at = ({ air }, nm, ft) =>
  airAt(
    air,
    air.cells.find((cell) => cell.toNm > nm),
    ft,
  );

describe('winds along a route', () => {
  it('holds the wind and the ISA deviation below and above the forecast', () => {
    const levels = [wind(3000, 270, 10), wind(9000, 270, 20, 7), wind(18_000, 270, 50, -25)];
    const trip = tripOf('KORD', 'KTEB', { levels });
    expect(at(trip, 0, 0).eastKt).toBeCloseTo(10);
    expect(at(trip, 0, 35_000).eastKt).toBeCloseTo(50);
    expect(at(trip, 0, 0).isaDevC).toBeCloseTo(7 - isaTempC(9000));
    expect(at(trip, 0, 35_000).isaDevC).toBeCloseTo(-25 - isaTempC(18_000));
  });

  it('finds north halfway from 359° to 001°', () => {
    const levels = [wind(10_000, 359, 40), wind(20_000, 1, 40)];
    const trip = tripOf('KORD', 'KTEB', { levels });
    expect(at(trip, 0, 15_000).eastKt).toBeCloseTo(0);
    expect(at(trip, 0, 15_000).northKt).toBeCloseTo(-40, 1);
  });

  it('blends components between stations, nearest weighing most', () => {
    const columns = [column(0, [wind(0, 350, 40)]), column(200, [wind(0, 10, 40)])];
    const trip = tripWith(columns);
    const eastAt = (nm) => at(trip, nm, 24_000).eastKt;
    expect(eastAt(1)).toBeCloseTo(6.95, 1);
    expect(eastAt(199)).toBeCloseTo(-6.95, 1);
    expect(at(trip, 100, 24_000).northKt).toBeCloseTo(-39.4, 1);
  });

  it('takes zero wind and ISA beyond a station’s reach, and gives the share covered', () => {
    const trip = tripWith([column(300, WESTERLY)]);
    expect(trip.air.coverage).toBeCloseTo(300 / route.distanceNm, 6);
    expect(at(trip, 0, 24_000).eastKt).toBeCloseTo(0, 9);
    expect(messages(trip)).toEqual([
      'Winds cover 47 % of the route. The rest assumes zero wind and ISA.',
    ]);
    expect(meanWinds(trip.air, [24_000])).toEqual(WESTERLY);
    const { headwindKt } = levelOf(rank(trip), 24_000);
    expect(headwindKt).toBeGreaterThan(-60);
    expect(headwindKt).toBeLessThan(-35);
  });

  it('treats a distant station or an expired forecast as missing', () => {
    const distant = column(0, WESTERLY, { lat: 30 });
    const expired = column(300, WESTERLY, { validAt: '2027-01-06T00:00:00Z' });
    expect(rank(tripWith([distant, expired])).zeroWind).toBe(true);
  });

  it('tags the levels above the top of the forecast, where its wind is held', () => {
    const trip = tripWith([column(0, WESTERLY), column(500, [wind(12_000, 270, 30)])]);
    const ranking = rank({ ...trip, fuelLb: 3600 });
    expect(trip.air.windsTopFt).toBe(12_000);
    expect(levelOf(ranking, 12_000).tags).not.toContain('windHeld');
    expect(levelOf(ranking, 13_000).tags).toContain('windHeld');
    expect(describeTag('windHeld', trip.air).message).toBe('Wind held from 12,000 ft');
  });

  it('says when it assumes ISA for winds with no temperature', () => {
    const trip = tripWith([column(300, [wind(3000, 270, 20)], { reachNm: 400 })]);
    expect(messages(trip)).toEqual(['ISA assumed where the winds have no temperatures']);
  });
});
