import { describe, expect, it } from 'vitest';
import { readTaf, tafWindsAt } from '../taf.ts';

const NOW = new Date('2025-03-08T06:00:00Z');
const directionsAt = (forecast, time) =>
  tafWindsAt(
    readTaf(`TAF EGLL 080500Z 0806/0906 ${forecast}`, NOW).data,
    new Date(`2025-03-${time}:00Z`),
  ).map((wind) => wind.windDirDeg);

describe('readTaf', () => {
  it.each([
    ['TAF KTEB 311130Z 3112/0118', '2025-10-31T12:00Z', '2025-10-31T12', '2025-11-01T18'],
    ['TAF KTEB 311130Z 3112/0118', '2025-11-01T10:00Z', '2025-10-31T12', '2025-11-01T18'],
    ['TAF AMD KTEB 312330Z 0100/0124', '2025-12-31T23:40Z', '2026-01-01T00', '2026-01-02T00'],
    ['KTEB 2812/2824', '2025-02-28T11:40Z', '2025-02-28T12', '2025-03-01T00'],
    ['taf syeb 281100 2812/2823', '2025-02-28T11:40Z', '2025-02-28T12', '2025-02-28T23'],
  ])('dates %s when read at %s', (head, now, from, to) => {
    expect(readTaf(`${head} 27010KT 9999`, new Date(now)).data).toMatchObject({
      validFrom: `${from}:00:00.000Z`,
      validTo: `${to}:00:00.000Z`,
    });
  });

  it('reads maximum temperatures', () => {
    const { data } = readTaf('UACC 080500Z 0806/0906 27006MPS TXM02/0809Z TNM12/0901Z', NOW);
    expect(data.maxTemps).toEqual([{ tempC: -2, at: '2025-03-08T09:00:00.000Z' }]);
    expect(data.winds[0].wind.windKt).toBeCloseTo(11.66, 2);
  });

  it.each(['', 'KTEB 080551Z 27010KT 10SM 10/05 A3001', 'no forecast'])('refuses "%s"', (text) => {
    expect(readTaf(text, NOW).error.message).toContain('not a TAF');
  });
});

describe('tafWindsAt', () => {
  const day =
    '10010KT WS020/35050KT BECMG 0808/0810 20010KT BECMG 0810/0811 BKN010 PROB30 TEMPO 0812/0814 25020G35KT FM081830 30010KT';

  it.each([
    ['08T05:59', []],
    ['08T07:00', [100]],
    ['08T09:00', [100, 200]],
    ['08T11:30', [200]],
    ['08T13:00', [200, 250]],
    ['08T18:29', [200]],
    ['08T18:30', [300]],
    ['09T06:00', []],
  ])('gives every wind that may blow on %s', (time, directions) => {
    expect(directionsAt(day, time)).toEqual(directions);
  });

  it('lets a change with a garbled time or keyword apply at any time', () => {
    expect(directionsAt('10010KT TEMPO 081/0814 25020KT', '08T07:00')).toEqual([100, 250]);
    expect(directionsAt('10010KT TMPO 0812/0814 25020KT', '08T07:00')).toEqual([100, 250]);
  });

  it('does not know the wind while a garbled one applies, or once cancelled', () => {
    expect(directionsAt('10010KT FM081200 2502KT', '08T11:00')).toEqual([100]);
    expect(directionsAt('10010KT FM081200 2502KT', '08T13:00')).toEqual([]);
    expect(directionsAt('10010KT FM081200 P6SM', '08T13:00')).toEqual([]);
    expect(directionsAt('CNL', '08T13:00')).toEqual([]);
  });
});

it.each(['"TAF AMD %"', 'TAF: %', 'FT 081100 %'])('reads a TAF pasted as %s', (form) => {
  const text = 'KTEB 081120Z 0812/0912 27010KT P6SM FM081800 30015G25KT';
  expect(readTaf(form.replace('%', text), NOW).data).toEqual({
    ...readTaf(text, NOW).data,
    raw: expect.any(String),
  });
});
