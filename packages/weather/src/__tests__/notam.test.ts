import { describe, expect, it } from 'vitest';
import { readNotam, reviewNotams } from '../index.ts';
import { scheduleCovers } from '../notam-schedule.ts';
import { runwayStatus } from '../notices/runway-status.ts';

const icao = (text, times = 'B) 2507010000 C) 2507312359', place = 'KASE') =>
  readNotam(`A0012/25 NOTAMN\nQ) KZDV/QXXXX/IV/NBO/A/000/999/\nA) ${place} ${times}\nE) ${text}`)
    .data;
const use = (icao, ident, movement, time = '2025-07-10T12:00Z') => ({
  icao,
  runway: { ident, surface: 'paved', lengthFt: 8000, landingFt: 7000 },
  movement,
  at: new Date(time),
});
const review = (notams, etd?) =>
  reviewNotams(notams, [
    use('KASE', '33', 'takeoff', etd),
    use('KDEN', '08', 'landing', '2025-07-10T12:38Z'),
  ]);
const levels = (notam, etd?) => review([notam], etd)[0].flags.map(({ level }) => level);

describe('readNotam', () => {
  it.each(['2403181638 EST', '2403181638EST'])('reads C) %s as estimated', (end) => {
    expect(icao('TEXT', `B) 2403010000 C) ${end}`)).toMatchObject({
      validTo: '2024-03-18T16:38:00.000Z',
      end: 'estimated',
    });
  });

  it('keeps item markers inside the text, and drops the height limits after it', () => {
    const text = 'NEW PROC: A) CLIMB B) TURN C) CALL D) WAIT E) GO F) LAND';
    expect(icao(`${text}\nF) SFC G) 500FT AGL`, 'B) 2507010000 C) PERM')).toMatchObject({
      id: 'A0012/25',
      location: 'KASE',
      text,
      validFrom: '2025-07-01T00:00:00.000Z',
      validTo: null,
      end: 'permanent',
      schedule: null,
    });
  });

  it('reads the US domestic form, with its schedule', () => {
    const { data } = readNotam(
      '!ASE 07/029 ASE RWY 15/33 CLSD DLY 0500-1200\r\n2507181100-2507312000EST',
    );
    expect(data).toMatchObject({
      id: '07/029',
      location: 'ASE',
      text: 'RWY 15/33 CLSD DLY 0500-1200',
      validFrom: '2025-07-18T11:00:00.000Z',
      validTo: '2025-07-31T20:00:00.000Z',
      end: 'estimated',
      schedule: 'DLY 0500-1200',
    });
  });

  it.each([
    '!ASE 07/029 (KASE A0012/25) ASE RWY 15/33 CLSD 2507181100-2507312000EST',
    '!ase 07/029 ase rwy 15/33 clsd 2507181100-2507312000est',
    '“!ASE 07/029 ASE RWY 15/33 CLSD 2507181100–2507312000EST”',
  ])('reads %s as it does the clean text', (text) => {
    const clean = readNotam('!ASE 07/029 ASE RWY 15/33 CLSD 2507181100-2507312000EST').data;
    expect(readNotam(text).data).toEqual({ ...clean, raw: expect.any(String) });
  });

  it.each([
    'B) 2027-03-01 06:00 C) 2027-03-02 18:00',
    'B) 2027-03-01T06:00:00Z C) 2027-03-02T18:00:00.000Z',
    'B) 2027/03/01 0600 UTC C) 2027/03/02 1800 UTC',
    'B) 01 MAR 2027 06:00 C) 2 Mar 2027 18:00',
    'B) 2027-MAR-01 06:00 C) Mar 2, 2027 18:00',
    'B) 202703010600 C) 202703021800',
  ])('reads %s, as web pages show times', (times) => {
    const from = { validFrom: '2027-03-01T06:00:00.000Z', validTo: '2027-03-02T18:00:00.000Z' };
    expect(icao('TEXT', times)).toMatchObject({ ...from, end: 'fixed' });
    expect(icao('TEXT', `${times} EST`)).toMatchObject({ ...from, end: 'estimated' });
  });

  it('does not guess which of day and month comes first', () => {
    expect(icao('TEXT', 'B) 03/01/2027 06:00 C) PERM').validFrom).toBeNull();
  });

  it('gives a SNOWTAM its year, and eight hours', () => {
    const text = `SWEN0149 ENTC 12312350\n(SNOWTAM 0149\nENTC\n12312350 18 5/3/3 100/100/100 NR/NR/04 WET/ICE/SLUSH)`;
    expect(readNotam(text, new Date('2027-01-01T01:00Z')).data).toMatchObject({
      id: 'SNOWTAM 0149',
      location: 'ENTC',
      validFrom: '2026-12-31T23:50:00.000Z',
      validTo: '2027-01-01T07:50:00.000Z',
    });
  });

  it('leaves an impossible time unknown, and refuses other text', () => {
    expect(icao('TEXT', 'B) 2502300000 C) 2513010000')).toMatchObject({
      validFrom: null,
      validTo: null,
      end: 'unknown',
    });
    expect(readNotam('<html>Bad gateway</html>').success).toBe(false);
  });
});

describe('scheduleCovers', () => {
  // 10 July 2025 was a Thursday.
  it.each([
    ['0500-1800', '07-10T18:01', false],
    ['DLY 2200-0400', '07-10T03:00', true],
    ['MON-WED 2200-0400', '07-10T03:00', true],
    ['MON-WED 2200-0400', '07-10T23:00', false],
    ['FRI-MON 0700-1600', '07-13T08:00', true],
    ['MON TUE', '07-10T08:00', false],
    ['01 09-11 1300-1600 1830-2130, 12 0900-1000', '07-10T19:00', true],
    ['01 09-11 1300-1600 1830-2130, 12 0900-1000', '07-10T09:30', false],
    ['JUN 20-JUL 10 0700-0600', '07-11T05:00', true],
    ['JUN 02-05 1700-2200, 10 1500-2000', '07-10T16:00', false],
    ['SR-SS', '07-10T12:00', null],
    ['DLY 0700-1600 EXC THU', '07-10T12:00', null],
    ['MON 2200-FRI 0600', '07-10T12:00', null],
  ])('%s on %s is %s', (schedule, time, covered) => {
    expect(scheduleCovers(schedule, Date.parse(`2025-${time}Z`))).toBe(covered);
  });
});

describe('reviewNotams', () => {
  it('obeys a schedule, and keeps it to be shown', () => {
    const notam = icao('AD CLSD', 'B) 2512240000 C) 2601012359\nD) DEC 24 25 26 31 JAN 01 H24');
    expect(notam.schedule).toBe('DEC 24 25 26 31 JAN 01 H24');
    expect(levels(notam, '2025-12-28T12:00:00.000Z')).toEqual([]);
    expect(levels(notam, '2025-12-25T12:00:00.000Z')).toEqual(['danger']);
    expect(levels(notam, '2026-01-01T12:00:00.000Z')).toEqual(['danger']);
  });

  it.each([
    ['RWY 15/33 CLSD', ['danger']],
    ['ASE RWY 15/33 CLSD EXC TAX', ['danger']],
    ['DUE WIP: RUNWAY 15 - 33 CLOSED FOR MAINT', ['danger']],
    ['RWY 06/24 AND RWY 15/33 CLSD TO ALL ACFT', ['danger']],
    ['AD AP CLSD EXC MEDEVAC ACFT', ['danger']],
    ['ALL RWYS CLSD', ['danger']],
    ['RWY 15/33 CLSD TO ACFT WINGSPAN MORE THAN 79FT', ['caution']],
    ['RWY 15/33 SOUTH 1000FT CLSD', ['caution']],
    ['RWY 15 CLSD', ['caution']],
    ['RWY 15/33 CLSD EXC MON-FRI 1400-2000', ['caution']],
    ['THR 15 DISPLACED 900M', ['caution']],
    ['GRASS RWY 15/33 CLSD', ['caution']],
    ['RWY 33 ZORBLE', ['caution']],
    ['RWY 15L/33R CLSD', ['caution']],
    ['RWY 15 CLSD FOR TKOF', []],
    ['RWY 33 AVBL FOR DEP ONLY', []],
    ['RWY 08/26 CLSD', []],
    ['TWY A BTN RWY 15/33 AND TWY B CLSD', []],
    ['CRANE WILL ONLY OPR WHEN RWY 15/33 CLSD', []],
    ['RWY 33 PAPI U/S', []],
  ])('%s gives %j', (text, expected) => expect(levels(icao(text))).toEqual(expected));

  it.each([
    ['B) 2507010000 C) 2507090000', []],
    ['B) 2507010000 C) 2507090000EST', ['danger']],
    ['B) 2507101230 C) PERM', ['caution']],
    ['B) 2507101400 C) PERM', []],
    ['B) 2507010000 C) PERM D) SR-SS', ['caution']],
  ])('a closure with %s gives %j', (times, expected) => {
    expect(levels(icao('RWY 15/33 CLSD', times))).toEqual(expected);
  });

  it('puts closures of the planned runways first, judging each end at its own time', () => {
    const reviewed = review([
      icao('ELSEWHERE', undefined, 'KEGE'),
      icao('ARRIVAL', undefined, 'KDEN'),
      icao('DEPARTURE'),
      icao('RWY 15/33 CLSD', 'B) 2507200000 C) PERM'),
      icao('RWY 8/26 CLSD', 'B) 2507101230 C) PERM', 'KDEN'),
    ]);
    expect(reviewed.map(({ notam }) => notam.text)).toEqual([
      'RWY 8/26 CLSD',
      'RWY 15/33 CLSD',
      'DEPARTURE',
      'ARRIVAL',
      'ELSEWHERE',
    ]);
    expect(reviewed[0].flags[0].message).toBe(
      'KDEN runway 08 is closed for landing at 1238Z. NOTAM A0012/25: RWY 8/26 CLSD',
    );
  });
});

describe('runwayStatus', () => {
  const landing = use('KASE', '33', 'landing');

  it('takes the least distance in force, and names its notice', () => {
    const notams = [
      icao('RWY 33 LDA 5000FT'),
      icao('RWY 33 TORA 3000FT LDA 2400FT'),
      icao('RWY 33 LDA 1000FT', 'B) 2507200000 C) PERM'),
      icao('RWY 15 LDA 900FT'),
    ];
    expect(runwayStatus(notams, landing).declared).toEqual({ ft: 2400, notam: notams[1] });
    expect(runwayStatus(notams, use('KASE', '33', 'takeoff')).declared.ft).toBe(3000);
  });

  it('uses a distance whose times cannot be read, and lengthens only by a stated unit', () => {
    const declaredFt = (...notam) => runwayStatus([icao(...notam)], landing).declared?.ft;
    expect(declaredFt('RWY 33 LDA 2400FT', 'B) 2507010000 C) PERM D) SR-SS')).toBe(2400);
    expect(declaredFt('RWY 33 LDA 7500FT')).toBe(7500);
    expect(declaredFt('RWY 33 LDA 7500')).toBeUndefined();
  });

  it('takes the worst surface in force, and warns of one that has lapsed', () => {
    const notams = [icao('RWY 15 FICON 3/2/3 SLUSH'), icao('RWY 33 FICON 5/5/5 WET')];
    expect(runwayStatus(notams, landing)).toMatchObject({
      flags: [],
      surface: { condition: { conditionCode: 2 } },
    });
    const lapsed = runwayStatus(
      [icao('RWY 33 FICON 1/1/1 ICE', 'B) 2507090900 C) 2507100900')],
      landing,
    );
    expect(lapsed.surface).toBeUndefined();
    expect(lapsed.flags).toMatchObject([{ flag: { level: 'caution', code: 'surfaceDoubt' } }]);
  });
});
