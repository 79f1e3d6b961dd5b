import { describe, expect, it } from 'vitest';
import { readNotam } from '../notam.ts';
import { runwayStatus } from '../notices/runway-status.ts';

const status = (text, { code = '', ident = '24', movement = 'landing' } = {}) => {
  const itemQ = code && `Q) EDGG/${code}/IV/NBO/A/000/999/\n`;
  return runwayStatus([readNotam(`${itemQ}A) EDXX B) 2701010000 C) PERM E) ${text}`).data], {
    icao: 'EDXX',
    runway: { ident, surface: 'paved', lengthFt: 6000, landingFt: 6000 },
    movement,
    at: new Date('2027-01-06T12:00Z'),
  });
};
const flag = (...given) => status(...given).flags[0]?.flag.code ?? 'none';

describe('a notice in a language that is not read', () => {
  it.each([
    'LUFTHAVNEN STENGT FOR ALL TRAFIKK',
    'LENTOASEMA ON SULJETTU',
    'LUCHTHAVEN IS DICHT',
    'HAVALİMANI TRAFİĞE KAPALI',
    'SÂN BAY ĐÓNG CỬA',
    'ΤΟ ΑΕΡΟΔΡΟΜΙΟ ΕΙΝΑΙ ΚΛΕΙΣΤΟ',
    'АЕРОДРОМ ЗАЧИНЕНО',
    'المطار مغلق',
    'ท่าอากาศยานปิด',
    '本场停止运行',
    'STENGT',
  ])('could close the airport, and is amber: %s', (text) => {
    expect(status(text).flags).toMatchObject([{ flag: { level: 'caution', code: 'notamUnread' } }]);
  });

  it.each([
    'AD LUKKET. PPR TEL 12345678. REF AIP AD 2',
    'BERGEN AIRPORT STENGT',
    'FLYGPLATSEN STÄNGD PGA ILS ARBETE',
    'LOTNISKO ZAMKNIĘTE, REMONT RWY 13',
    'LUFTHAVNEN STENGT 13 TIMER',
    'PAPI UTE AV DRIFT. LUFTHAVNEN STENGT',
  ])('is not excused by an abbreviation, an aid or another runway: %s', (text) => {
    expect(flag(text)).toBe('notamUnread');
  });

  it.each([
    'PAPI RWY 24 UTE AV DRIFT',
    'TWY B STENGT',
    'RWY 13/31 STENGT',
    'ZURAW 521000N 0205500E, 40M AGL. WIDOCZNY OD 0600',
    'NDB ABC HORS SERVICE. NE PAS UTILISER, SIGNAL INCERTAIN',
    '关闭下列滑行道:1.K1滑行道.2.K2滑行线.',
  ])('is quiet where it is plainly about something else: %s', (text) => {
    expect(flag(text)).toBe('none');
  });

  it('is quiet where item Q) files it under something lesser', () => {
    const codes = ['QFUAU', 'QLRAS', 'QFAXX', 'QXXXX'];
    expect(codes.map((code) => flag('DRIVSTOFF UTILGJENGELIG', { code }))).toEqual([
      'none',
      'none',
      'notamUnread',
      'notamUnread',
    ]);
  });

  it.each([
    'FIREWORKS DISPLAY NEAR OBERKIRCHBERG',
    'INCREASED DEER ACTIVITY',
    'SCHWARZENBACH NDB SBH U/S. FALSE INDICATIONS POSSIBLE',
    'OBST LGT WINDPARK HINTERTAL 500000N 0080000E OUT OF SERVICE. AIP ENR 5.4 HESSEN',
  ])('is not English with names in it: %s', (text) => expect(flag(text)).toBe('none'));
});

describe('a closure for some is amber', () => {
  it.each([
    'NO TKOF, NO LDG, NO LOW PASS FOR JET ACFT',
    'FOR ACFT ABOVE 20T RWY 24 CLSD',
    'CODE E ACFT: RWY 24 CLSD',
    'RWY 24 CLSD (JET ACFT ONLY)',
    'RWY 24 CLSD, FOR CODE E ACFT ONLY',
    'RWY 24 CLSD FOR MICROLIGHTS',
    'RWY 24 PROHIBITED TO B747, BACKTRACK NOT ALLOWED',
    'NO ARR FLT WITH LIVESTOCK',
    'AD NOT AVBL FOR OVERNIGHT STAYS',
    'DUE TO WIP LAST 600M RWY 24 U/S',
    'AD OPR HR: 0800-1600. AD OPEN O/R FOR CLOSED DAYS',
  ])('%s', (text) => expect(flag(text)).toBe('runwayLimited'));

  it.each([
    'NO TKOF, NO LDG, NO LOW PASS FOR ALL TFC',
    'AD CLSD FOR AIRSHOW',
    'AD CLSD FOR BALLOON FESTIVAL',
    'RWY 24 CLSD, FOR HEL ONLY',
    'RWY 24 CLSD DUE TO EXERCISE FOR MIL ACFT',
    'DUE TO DISABLED B737 ACFT, RWY 24 CLSD',
    'DISABLED B737 ACFT, RWY 24 CLSD',
    'FOR MIL EXERCISE RWY 24 CLSD',
    'RWY 24 CLSD (HEL ONLY)',
    'RWY 24 CLSD (AVBL FOR HEL ONLY)',
    'RWY 24 CLSD EXC PPR (MIL ACFT ONLY)',
    'RWY 24: APCH AND LDG PROHIBITED',
    'START-UP, TKOF AND LDG PROHIBITED',
    'RWY 24 COVERED WITH ICE AND CLSD',
    'RWY 24 COV WITH SNOW, AD CLSD',
  ])('but one for all stays red: %s', (text) => expect(flag(text)).toBe('runwayClosed'));

  it('closes each runway to its own movement', () => {
    const text = 'LDG RWY 24 AND TKOF RWY 06 PROHIBITED';
    expect([flag(text), flag(text, { movement: 'takeoff' })]).toEqual(['runwayClosed', 'none']);
  });

  it('takes the daily closing time for no closure', () => {
    expect(flag('CIRCUITS NOT ALLOWED FOR VISITORS 30 MIN BEFORE AD CLOSURE')).toBe('none');
  });
});

describe('limits that are understood', () => {
  it.each([
    'SCHOOL FLIGHTS NOT PERMITTED ON RWY 24',
    'RWY 06/24 LIMITED: EXIT AT THE END',
    'RWY 24: CROSSWIND LIMIT 15KT',
    'RWY 06/24: DEGRADED PAVEMENT',
    'RWY 05/23 RENAMED RWY 06/24',
    'RWY 24: BACKTRACK COMPULSORY',
  ])('%s', (text) => expect(flag(text)).toBe('runwayLimited'));

  it('a surface in plain words', () => {
    const surface = (text) => status(text).surface?.condition.surface;
    expect(surface('RWY 06/24 COV WITH SLUSH')).toBe('contaminated');
    expect(surface('RWY 06/24 IS WET, NO STANDING WATER')).toBe('wet');
  });

  it('the runway to use instead is not flagged', () => {
    expect(flag('RWY 13/31 CLSD. ALL TFC SHALL USE RWY 06/24')).toBe('none');
  });
});
