import { describe, expect, it } from 'vitest';
import { endTime, runwayWeather } from '../index.ts';

const NOW = '2025-07-10T12:00:00.000Z';
const fetched = (items) => ({ status: 'fetched', fetchedAt: NOW, items });
const end = (icao, lat, lon, headingDeg) => ({
  airport: { icao, lat, lon },
  runway: { headingDeg },
});

/** Aspen to Denver, with as much of a plan as these rules read. */
const planWith = (briefing, etd = NOW) => ({
  departure: end('KASE', 39.22, -106.87, 340),
  arrival: end('KDEN', 39.86, -104.67, 90),
  waypoints: [],
  etd,
  fetched: briefing,
  pasted: [],
});

const metar = (hhmm, body = '34008KT 10SM 08/02 A3020') => ({
  station: 'KASE',
  kind: 'METAR',
  raw: `KASE 10${hhmm}Z ${body}`,
  observedAt: `2025-07-10T${hhmm.slice(0, 2)}:${hhmm.slice(2)}:00.000Z`,
});
const TAF = {
  station: 'KASE',
  kind: 'TAF',
  raw: 'KASE 101120Z 1012/1112 33012KT TX29/1022Z TEMPO 1018/1023 16008G15KT PROB30 1018/1023 25025KT',
  observedAt: '2025-07-10T11:20:00.000Z',
};
const depart = (items, hhmm, sample = false) =>
  runwayWeather(
    planWith({ sample, reports: fetched(items) }, `2025-07-10T${hhmm}:00.000Z`),
    'departure',
  );

describe('runwayWeather', () => {
  it('uses the latest METAR for a time within the hour', () => {
    expect(depart([metar('1053', '00000KT 01/00 A3000'), metar('1153'), TAF], '13:00')).toEqual({
      status: 'ready',
      conditions: { windDirDeg: 340, windKt: 8, oatC: 8, altimeterInHg: 30.2 },
      source: 'METAR of 1153Z',
      crosswindKt: 0,
    });
  });

  it('takes the wind from the TAF later than that, or once the METAR is 90 minutes old', () => {
    const forecast = { status: 'ready', conditions: { windDirDeg: 330, oatC: 8 } };
    expect(depart([metar('1153'), TAF], '13:01')).toMatchObject(forecast);
    expect(depart([metar('1029'), TAF], '12:10')).toMatchObject(forecast);
    expect(depart([metar('1030'), TAF], '12:10').conditions.windDirDeg).toBe(340);
  });

  it('does not let a dawn METAR plan an afternoon takeoff', () => {
    expect(depart([metar('1153'), TAF], '13:53').status).toBe('ready');
    expect(depart([metar('1153'), TAF], '13:54').status).toBe('confirm');
    expect(depart([metar('1153'), TAF], '21:00')).toEqual({
      status: 'confirm',
      reason: expect.stringMatching(/9 h 07 min.*TAF’s maximum/),
      prefill: { windDirDeg: 160, windKt: 8, gustKt: 15, oatC: 29, altimeterInHg: 30.2 },
    });
  });

  it('reports the strongest crosswind even when another wind is worse for the runway', () => {
    const taf = { ...TAF, raw: 'KASE 101120Z 1012/1112 16005KT TEMPO 1012/1016 25025KT' };
    expect(depart([metar('1153'), taf], '13:30')).toMatchObject({
      conditions: { windDirDeg: 160 },
      crosswindKt: 25,
    });
  });

  it.each([
    [[metar('1153', '34008KT 10SM A3020')], 'no temperature'],
    [[metar('1153', '34008KT 10SM 08/02')], 'no altimeter'],
    [[metar('1153', '/////KT 10SM 08/02 A3020')], 'wind'],
    [[TAF], 'no METAR'],
  ])('says what the reports lack (%#)', (items, cause) => {
    expect(depart(items, '12:15')).toMatchObject({
      status: 'unavailable',
      reason: expect.stringContaining(cause),
    });
  });

  it('assumes nothing without a report from that airport', () => {
    expect(depart([{ ...metar('1153'), station: 'KEGE' }], '12:15').status).toBe('unavailable');
    expect(runwayWeather(planWith(undefined), 'arrival').status).toBe('unavailable');
  });

  it('prefers what the pilot entered', () => {
    const plan = planWith({ reports: fetched([metar('1153')]) });
    plan.departure.conditions = { windDirDeg: 'VRB', windKt: 3, oatC: 30, altimeterInHg: 30 };
    expect(runwayWeather(plan, 'departure').conditions).toBe(plan.departure.conditions);
  });

  it('keeps a wind that the pilot only confirmed in step with the reports and the time', () => {
    const plan = planWith({ reports: fetched([metar('1153'), TAF]) }, '2025-07-10T17:00:00.000Z');
    const { prefill } = runwayWeather(plan, 'departure');
    expect(prefill.windDirDeg).toBe(330);
    plan.departure.conditions = { ...prefill, oatC: 31, windFromReports: true };
    expect(runwayWeather(plan, 'departure', new Date('2025-07-10T18:30:00Z'))).toEqual({
      status: 'ready',
      conditions: { windDirDeg: 160, windKt: 8, gustKt: 15, oatC: 31, altimeterInHg: 30.2 },
      source: 'Worst TAF wind at 1830Z; temperature and altimeter from the pilot',
      crosswindKt: 25,
    });
    const pastTheTaf = runwayWeather(plan, 'departure', new Date('2025-07-11T13:00:00Z'));
    expect(pastTheTaf.conditions).toBe(plan.departure.conditions);
  });

  it('labels sample weather', () => {
    expect(depart([metar('1153')], '12:15', true).source).toBe('Sample weather: METAR of 1153Z');
  });

  it('estimates the arrival time from the length of the route', () => {
    expect(endTime(planWith(undefined), 'arrival').toISOString()).toMatch('T12:38');
  });
});
