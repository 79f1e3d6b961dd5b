import { planningWind } from '@turboprop/aero';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { metarConditions, readMetar } from '../index.ts';

const NOW = new Date('2025-03-08T12:00:00Z');
const read = (body) => readMetar(`KSEA 081153Z ${body}`, NOW).data;

describe('readMetar', () => {
  it('reads the station, time, wind, temperature and altimeter', () => {
    expect(read('AUTO 05010G17KT 020V100 1 1/2SM -SN M08/M10 A2962 RMK AO2')).toMatchObject({
      station: 'KSEA',
      observedAt: '2025-03-08T11:53:00.000Z',
      windDirDeg: 50,
      windKt: 10,
      gustKt: 17,
      sectorDeg: [20, 100],
      visibilityM: expect.closeTo(2414, 0),
      tempC: -8,
      altimeterInHg: 29.62,
    });
  });

  it('does not read a visibility as a wind', () => {
    expect(read('00000KT 0050 FG')).toMatchObject({ windDirDeg: 0, windKt: 0, visibilityM: 50 });
  });

  it.each([
    ['27006MPS', 11.66],
    ['270105KT', 105],
    ['27037KMH', 19.98],
    ['E27015KT', 15],
  ])('reads %s in knots', (group, knots) => {
    expect(read(group)).toMatchObject({ windDirDeg: 270, windKt: expect.closeTo(knots, 2) });
  });

  it.each([
    ['10/ Q1013', 10],
    ['M00/M02 Q1013', 0],
    ['24/5 Q1013', 24],
    ['27/26Q1013', 27],
    ['M01/M06 Q1013 RMK T10111056', -1.1],
    ['04/00 Q1013 RMK T02350005', 4],
    ['R09/1200 M1/4SM ///// Q1013', null],
    ['99/10 Q1013', null],
  ])('reads the temperature of %s', (groups, tempC) => {
    expect(read(groups)).toMatchObject({ tempC, altimeterInHg: expect.closeTo(29.91, 2) });
  });

  it('takes nothing from a trend or a remark', () => {
    for (const tail of [
      'TEMPO 27030G45KT',
      'BECMG 27030KT Q1001',
      'RMK WIND THR28 26004KT A3013',
    ]) {
      expect(metarConditions(read(`/////KT 9999 14/12 Q//// ${tail}`))).toEqual({ oatC: 14 });
    }
  });

  it.each(['///01KT', '47010KT', '0000KT', '270P99KT', '27010G999KT'])(
    'gives no wind to plan with for %s',
    (group) => expect(metarConditions(read(`${group} A0000`))).toEqual({}),
  );

  it('gives a variable wind no headwind credit on any runway', () => {
    const wind = metarConditions(read('VRB06KT'));
    for (const heading of [0, 90, 180, 270]) {
      expect(planningWind(heading, wind).headwindKt).toBeCloseTo(-6);
    }
  });

  it('keeps the wind true', () => {
    expect(planningWind(180, metarConditions(read('18020KT')))).toEqual({
      headwindKt: 20,
      crosswindKt: 0,
    });
  });

  it.each([
    ['312350Z', '2026-01-01T00:10:00Z', '2025-12-31T23:50:00.000Z'],
    ['010005Z', '2025-12-31T23:59:00Z', '2026-01-01T00:05:00.000Z'],
    ['311200Z', '2025-03-05T00:00:00Z', '2025-01-31T12:00:00.000Z'],
    ['201200Z', '2025-03-08T00:00:00Z', '2025-02-20T12:00:00.000Z'],
    ['082575Z', '2025-03-08T00:00:00Z', null],
  ])('dates %s when read at %s', (time, now, observedAt) => {
    expect(readMetar(`KTEB ${time} 27010KT`, new Date(now)).data.observedAt).toBe(observedAt);
  });

  it('reads pasted text as it reads clean text', () => {
    const clean = readMetar('KTEB 081151Z 27010KT 10SM 12/M01 A3001', NOW).data;
    for (const text of [
      '\ufeff metar kteb 081151z\u00a027010kt\r\n  10sm 12/m01 a3001=\n',
      '2025/03/08 11:51\nSPECI COR KTEB 081151Z 27010KT 10SM 12/M01 A3001',
      '“KTEB COR 081151Z 27010KT 10SM 12/M01 A3001.”',
      'METAR for KTEB (Teterboro):\nVFR KTEB 081151Z 27010KT 10SM 12/M01 A3001',
      '202503081151 METAR KTEB 081151Z 27010KT 10SM 12/M01 A3001=',
    ]) {
      expect(readMetar(text, NOW).data).toEqual({ ...clean, raw: expect.any(String) });
    }
  });

  it.each([
    ['', 'not a METAR'],
    ['nice day today', 'not a METAR'],
    ['KTEB 081120Z 0812/0912 27010KT P6SM', 'TAF'],
    ['KTEB 081151Z 27010KT\nKBOS 081154Z 09005KT 10/05 A3001', 'several'],
    ['KTEB 27010KT 12/M01\nKBOS 081154Z 09005KT 10/05 A3001', 'several'],
    ['KTEB '.repeat(1000), 'too long'],
  ])('refuses text that is not one METAR (%#)', (text, cause) => {
    expect(readMetar(text, NOW).error.message).toContain(cause);
  });

  it('never gives NaN', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[0-9 /MAQGKTVS]{0,60}$/), (body) =>
        Object.values(read(body) ?? {}).every((value) => !Number.isNaN(value)),
      ),
    );
  });
});
