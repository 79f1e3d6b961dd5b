import { describe, expect, it } from 'vitest';
import { runwayEffects } from '../notices/runway-effects.ts';

const read = (text, location = 'KTEB') =>
  runwayEffects({ text, location, raw: text, schedule: null });
const entry = (text, ident = '24', location?) => {
  const effects = read(text, location);
  return (
    effects.find((each) => each.ident === 'ALL') ?? effects.find((each) => each.ident === ident)
  );
};
/** The effects on taking off from and landing on runway 24. */
const on24 = (text) => {
  const { takeoff = 'harmless', landing = 'harmless' } = entry(text) ?? {};
  return takeoff === landing ? takeoff : `${takeoff}/${landing}`;
};
const metres = (ft) => (ft === null ? null : Math.round(ft * 0.3048));

describe('wording', () => {
  it.each([
    'RWY 06/24 CLSD',
    'TEB RWY 6/24 CLSD EXC TAX 30MIN PPR 121.9',
    'RWY 06/24-CLSD',
    'RWY06/24CLSD',
    'rwy 06/24 closed',
    'RUNWAY 06 – 24 IS CLOSED FOR RESURFACING',
    'RWY: 06/24 CLSD',
    'DUE WIP RWY 06/24 CLSD',
    'DUE TO WORKS ON TWY A RWY 06/24 CLSD',
    'DUE TO PAPI INSTALLATION, RWY 06/24 NOT AVBL',
    'RWY 01/19 CLSD, RWY 06/24 CLSD',
    'RWY 01/19 CLSD\nRWY 06/24 CLSD',
    'RWY 01/19 & 06/24 CLSD',
    'RWYS 01/19, 06/24 CLSD',
    'RWY 06/24 AND TWY A CLSD',
    'TWY A AND RWY 06/24 CLSD',
    'TWY A, B AND RWY 06/24 CLSD',
    'RWY 06/24 AND ASSOCIATED TWYS CLSD',
    'TWY A BTN TWY B AND RWY 01 CLSD, RWY 06/24 CLSD',
    'ILS RWY 24 U/S. RWY 06/24 CLSD',
    'ILS RWY 24 U/S RWY 06/24 CLSD',
    'OBST CRANE ERECTED 200M FM THR 24. RWY 06/24 CLSD',
    'CRANE ERECTED 200M FM THR, RWY 06/24 CLSD',
    'PAVED RWY 06/24 CLOSED',
    'RWY 06/24 (MAIN RWY) CLSD TO ALL IFR AND VFR TFC',
    'RWY 06/24 NOT AVAILABLE FOR TAKE OFF AND LANDING',
    'RWY 06/24 CLSD FOR ALL TYPES OF ACFT',
    'RWY 06/24 CLSD TO FIXED WING ACFT',
    'RWY 06/24 CLSD, AVBL FOR TAX',
    'RWY 06/24 AVBL FOR TAXIING ONLY',
    'RWY 06/24 U/S',
    'DUE TO ILS CALIBRATION RWY 06/24 NOT AVBL',
    'DUE TO WORK ON THE NEW PAPI INSTALLATION RWY 06/24 NOT AVBL',
    'RWY 06/24 DUE WIP CLSD',
    'RWY 06/24 CLSD DUE EDGE LGT U/S',
    'RWY 06/24 CLSD FOR SCHEDULED MAINT',
    'SOUTH RWY 06/24 NOT AVBL',
    'RWY 06/24 CLOSED WITHOUT EXCEPTION RWY 01/19 OPEN',
    'RWY 06/24 UNUSABLE DUE FLOODING',
    'RWY 06/24 OUT OF SERVICE',
    'RWY 06/24 SHALL NOT BE USED',
    'RWY 06/24 WITHDRAWN FOR MAINT',
    'TEMPORARY CLOSURE OF RWY 06/24',
    'CLSD RWY 06/24',
    'TKOF AND LDG PROHIBITED ON RWY 06/24',
    'NO TKOF OR LDG RWY 24',
    'RWY CLSD DUE MAINT',
    'ALL RWYS CLSD',
    'AD TETERBORO CLOSED',
    'TETERBORO AIRPORT CLOSED TO ALL TRAFFIC',
    'TEB AD AP CLSD EXC MEDEVAC',
    'KTEB CLSD',
    'ARPT CLSD',
    'CTR DEACTIVATED, AD CLSD',
    'TWR CLSD AND AD CLSD',
    'AD NOT AVBL DUE SNOW',
    'PISTA 06/24 CERRADA',
    'PISTE 06/24 FERMÉE',
    'ВПП 06/24 ЗАКРЫТА',
    'RWY06/24 关闭，因维护.',
    '机场关闭',
  ])('%j closes runway 24', (text) => expect(on24(text)).toBe('closed'));

  it.each([
    ['RWY 24 AVAILABLE FOR DEPARTURES ONLY', 'harmless/closed'],
    ['RWY 06/24 USE FOR DEP ONLY', 'harmless/closed'],
    ['RWY 24 CLSD TO LDG', 'harmless/closed'],
    ['RWY 06/24 CLSD EXC XNG AND TKOF AND TAX', 'harmless/closed'],
    ['LDG RWY 24 NOT AUTH', 'harmless/closed'],
    ['RWY 06 CLSD FOR TKOF AND RWY 24 CLSD FOR LDG', 'harmless/closed'],
    ['RWY 24 ONLY AVBL FOR ARR', 'closed/harmless'],
    ['RWY 24 LTD, NOT AVBL TKOF', 'closed/harmless'],
    ['RWY 24: TAKE-OFF PROHIBITED', 'closed/harmless'],
    ['RWY 24 LANDING BY NIGHT FORBIDDEN', 'harmless/limited'],
    ['TAKE-OFF WITH RVR LESS THAN 550M NOT ALLOWED', 'limited/harmless'],
    ['RWY 06/24 CLSD EXC HEL TKOF', 'closed'],
  ])('%j gives %s for takeoff/landing', (text, effects) => expect(on24(text)).toBe(effects));

  it.each([
    'THR 24 DISPLACED 900M',
    'RWY 24 THR DISPLACED 500FT MARKING NOT STD',
    'PAPI RWY 24 U/S. THR 24 DISPLACED 300M',
    'RWY 24 THRESHOLD LIGHTS RELOCATED, RWY SHORTENED BY 300M',
    'RWY 06/24 SW 1000FT CLSD',
    'FIRST 300M OF RWY 24 CLSD',
    'RWY 06/24 CLSD BTN TWY A AND TWY C',
    'RWY 06/24 BTN TWY A AND TWY C CLSD',
    'RWY 06/24 CLSD TO ACFT WINGSPAN MORE THAN 79FT',
    'RWY 06/24 CLSD TO TRANSIENT',
    'RWY 06/24 CLSD WHEN WET',
    'RWY 06/24 AVBL 30MIN PPR',
    'RWY 06/24 WIP SN REMOVAL',
    'RWY 06/24 SLIPPERY WHEN WET',
    'RWY 06/24 WIDTH REDUCED TO 23M',
    'RWY 06/24 RESTRICTED TO B748: RWY 24 TKOF AND LDG PROHIBITED',
    'RWY 06/24 IS USED AS TWY',
    'RWY 24 RESTRICTED TO APCH CAT A',
    'SID TETERBORO, NJ. RWY 24 NOT AUTH.',
    'AD AP ALL SFC WIP SN REMOVAL',
    'RWY 06/24 LTD DUE PAPI U/S',
    'RWY 06/24 AVBL BY DAY ONLY DUE EDGE LGT U/S',
    'RWY 06/24 RESTRICTED DUE TO TWY A CLSD',
    'AD AP CLSD V-22 VTOL',
    'AD NOT AVBL AS ALTN',
    'AD HOURS OF SERVICE: MON-FRI 0600-1800, SAT SUN CLSD',
  ])('%j limits it', (text) => expect(on24(text)).toBe('limited'));

  it.each([
    'RWY 24 ZORBLE',
    'RSC 06/24 DRY. CLOSED OVERNIGHT.',
    'APCH AND LDG RWY 24 PROHIBITED',
    'RWY 24 ZORBLE U/S',
    'RWY 06/24 POIS KÄYTÖSTÄ',
    'KIITOTIE 06/24 SULJETTU',
    'RWY 24 PAPI U/S. RWY 06/24 SULJETTU',
    'TETERBORO CLOSED',
  ])('%j is unread', (text) => expect(on24(text)).toBe('unread'));

  it.each([
    'RWY 24 PAPI NOT AVBL',
    'PAPI RWY 24 U/S',
    'RWY 06/24 EDGE LGT U/S',
    'RWY 24 THR LGT U/S',
    'RWY 06/24 AND TWY A EDGE LGT U/S',
    'APCH LGT CIRCUIT NO.1 RWY24 U/S',
    'NAV ILS RWY 24 LOC/GP U/S',
    'RVR RWY 24 NOT AVBL',
    'RWY 24 HOLDING POSITION SIGN NOT STD',
    'TWY A BTN RWY 06/24 AND TWY B CLSD',
    'TWY A BTN TWY B AND RWY 06/24 CLSD',
    'TWY K EAST OF RWY 06/24 CLSD',
    'RWY 24 RUN-UP PAD CLSD',
    'IAP TETERBORO, NJ. VOR RWY 24, AMDT 9... CIRCLING RWY 24 NA AT NIGHT.',
    'OBST CRANE 405100N0740300W (0.5NM NE APCH END RWY 24) 200FT FLAGGED AND LGTD',
    'CRANE WILL ONLY OPR WHEN RWY 06/24 IS CLOSED',
    'NAV LDA RWY 24 U/S',
    'RWY 06/24 WIP MOWING ADJ',
    'REF AIP AD 2.EHAM AOC RWY 06-24. CRANE ERECTED 2000M BEYOND TORA RWY 24',
    'DUE WIP ILS RWY 24 U/S',
    'AD AP BCN U/S',
    'AD AP FUEL NOT AVBL',
    'SVC TWR CLSD',
    'AIRSPACE UAS WI AN AREA DEFINED AS 1NM RADIUS OF TEB (1NM N RWY 24) SFC-400FT AGL',
    'REF AIP SUP 06/24 FUEL NOT AVBL',
    'RWY 01/19 CLSD',
    'RWY 06/24 OPN',
    'RWY 06/24 REOPENED',
    'RWY 06/24 NO LONGER CLOSED',
    'RWY 06/24 NOT CLSD AS SPECIFIED IN AIP',
    'RWY 06/24 CLOSURE CANCELLED',
    'SCHEDULED CLOSURE OF RWY 06/24 SUSPENDED',
    'RWY 06/24 AVBL FOR TKOF AND LDG',
  ])('%j is harmless', (text) => expect(on24(text)).toBe('harmless'));

  it('takes the word of item Q) that something is closed, where the text says nothing known', () => {
    const notam = { text: 'KENTTÄ SULJETTU', location: 'EFHK', schedule: null };
    const raw = 'Q) EFIN/QFALC/IV/NBO/A/000/999/ A) EFHK E) KENTTÄ SULJETTU';
    expect(runwayEffects({ ...notam, raw })).toMatchObject([{ ident: 'ALL', effect: 'unread' }]);
  });
});

describe('declared distances', () => {
  it('reads a list in feet', () => {
    expect(
      read('RWY 22L DECLARED DIST: TORA 3000FT TODA 3000FT ASDA 3000FT LDA 2400FT'),
    ).toMatchObject([{ ident: '22L', effect: 'limited', takeoffFt: 3000, landingFt: 2400 }]);
  });

  it.each([
    'RWY TORA TODA ASDA LDA\n06 1900M 2000M 1900M 1900M\n24 1800M 1950M 1700M 1500M',
    'DECLARED DIST: RWY TORA(M) TODA(M) ASDA(M) LDA(M) 06 1900 2000 1900 1900 24 1800 1950 1700 1500',
    'TORA TODA ASDA LDA\nRWY 24 1800 1950 1700 1500\nRWY 06 1900 2000 1900 1900',
    'RWY | TORA | ASDA | TODA | LDA\n24 | 1800 | 1700 | 1950 | 1500\n06 | 1900 | 1900 | 2000 | 1900',
    'RWY TORA TODA ASDA LDA RMK\n06 1900 2000 1900 1900 THR DISPLACED\n24 1800 1950 1700 1500 NIL',
    'RWY 24 TORA/TODA/ASDA/LDA 1800/1950/1700/1500M',
    'RWY 24: TORA 1800M, TODA 1950M, ASDA 1700M, LDA 1500M. RWY 06: LDA 1900M',
    'RWY 06 TORA 1900 M LDA 1900 M RWY 24 TORA 1 800 M ASDA 1 700 M LDA 1 500 M',
    'RWY 24 TORA=1,800M ASDA=1,700M LDA=1,500M',
    'RWY24 TORA-1800M ASDA-1700M LDA-1500M',
    'RWY 24 TORA 1800M (5906FT) ASDA 1700M (5577FT) LDA 1500M (4921FT)',
    'RWY 24 TORA AND ASDA 1700M, LDA REDUCED TO 1500M',
    'RWY 24 TORA 1700M. LDA CHANGED FM 2100M TO 1500M',
    'RWY 24 TORA 1700M. LDA REDUCED BY 600M TO 1500M',
    'RWY 24 TORA 1700M, LDA 1500M INSTEAD OF 2100M',
    'TORA RWY 24 1700M. LDA RWY 24 1500M. LDA RWY 06 1900M',
    'TORA 1700M LDA 1500M FOR RWY 24',
    'THR 24 DISPLACED 600M TOWARDS THR 06. TORA 1700M, LDA 1500M',
    'THR 06 DISPLACED 100M, THR 24 DISPLACED 600M. RWY 24 TORA 1700M LDA 1500M',
    'THR 06: TORA 1900M LDA 1900M. THR 24: TORA 1700M LDA 1500M',
    'RWY 24 TAKE-OFF RUN AVAILABLE 1700M, LANDING DISTANCE AVAILABLE 1500M',
    'RWY 24 TORA 1700M LDA 1500M. RWY 24 FM INT B TORA 900M',
    'RWY 06/24 CLSD 600M FM THR 24. RWY 24 TORA 1700M LDA 1500M',
    'OBST 900M FM START OF TORA RWY 24\nRWY TORA TODA ASDA LDA\n24 1800(5906) 1950(6398)(2.0) 1700(5577) 1500(4921)\nSUPPLEMENTARY TKOF DIST:\nRWY24- 984(3228)(1.6) 1301(4268)(1.9)',
    'RWY 06/24 : TORA = TODA = ASDA = 1700M - RWY 24 : LDA = 1500M',
    'TORA : 06 1900M 24 1700M - LDA : 06 1900M 24 1500M',
    'RWY 24 TORA TODA ASDA LDA 1700 - 1700 1500',
    'RWY 06 24\nTORA 1900 1700\nLDA 1900 1500',
  ])('%j leaves 1,700 m to take off and 1,500 m to land', (text) => {
    const { effect, takeoffFt, landingFt } = entry(text, '24', 'LFPB');
    expect([effect, metres(takeoffFt), metres(landingFt)]).toEqual(['limited', 1700, 1500]);
  });

  it('takes a figure without a unit in the country’s, and says so', () => {
    const text = 'RWY 24 LDA 2400';
    expect(entry(text, '24', 'CYOW')).toMatchObject({ landingFt: 2400, unitAssumed: true });
    expect(metres(entry(text, '24', 'EDDF').landingFt)).toBe(2400);
    expect(entry('RWY 24 TORA 8000 LDA 4000', '24', 'ETAR').landingFt).toBe(4000);
  });

  it.each([
    'RWY 24 LDA REDUCED BY 900M',
    'RWY TORA TODA ASDA LDA\n24 1800 1950 1700',
    'RWY 24 TODA 2800M',
    'RWY 24 LDA 24000M',
  ])('gives no figure for %j, but a limit', (text) => {
    expect(entry(text)).toMatchObject({ effect: 'limited', takeoffFt: null, landingFt: null });
  });

  it.each(['RWY 24 TORA 3000FT LDA 0FT', 'RWY 24 TORA 3000FT LDA NOT USABLE'])(
    '%j closes the runway to landing',
    (text) => expect(on24(text)).toBe('limited/closed'),
  );

  it('does not take the aid called LDA for a distance', () => {
    expect(entry('IAP HARTFORD, CT. LDA RWY 24, AMDT 2... MDA 1080/HAT 660')).toMatchObject({
      effect: 'harmless',
      landingFt: null,
    });
  });
});

describe('surface reports', () => {
  it.each([
    ['RWY 24 FICON 1/1/1 100 PCT ICE OBS AT 2701060900', 'contaminated', 1],
    ['TEB RWY 06 FICON 5/3/5 100 PCT WET, 50 PCT 1/4IN DRY SN, 100 PCT WET', 'contaminated', 3],
    ['RWY 24 FICON 5/5/5 100 PCT WET OBS AT 2701060900.', 'wet', 5],
    ['RWY 24 FICON 3/3/3 100 PCT COMPACTED SN BA POOR', 'contaminated', 1],
    ['RWY 24 FICON WET ICE BA NIL', 'contaminated', 0],
    ['RWY 06/24 FICON 100 PCT 2IN DRY SN', 'contaminated', undefined],
    ['RWY 24 FICON 10 PCT ICE', 'dry', undefined],
    ['RWY 24 FICON 100 PCT WET DEICED LIQUID', 'wet', undefined],
    ['RWY 24 FICON DRY 24IN SNOWBANKS', 'dry', undefined],
    ['RSC 06 5/2/2 100 PCT 1/4IN SLUSH. VALID JAN 06 0900 - JAN 06 1700.', 'contaminated', 2],
    ['RSC 06/24 80 PCT COMPACTED SNOW AND 20 PCT ICE.', 'contaminated', undefined],
    ['RSC 06/24 DRY.', 'dry', undefined],
    [
      '01060900 01 1/1/1 100/100/100 NR/NR/NR ICE/ICE/ICE 01060905 06 5/4/5 25/50/25',
      'contaminated',
      4,
    ],
    ['01060900 06 6/6/6 NR/NR/NR NR/NR/NR DRY/DRY/DRY', 'dry', 6],
    ['B) 01060900 C) 06 F) 4/47/4 G) 10/10/10 H) 3/2/3', 'contaminated', undefined],
    ['RWY 06/24 RWYCC 3/3/2', 'contaminated', 2],
    ['RWY 06/24 COVERED WITH SNOW AND ICE', 'contaminated', undefined],
  ])('%j is %s, code %s', (text, surface, conditionCode) => {
    expect(entry(text).condition).toEqual({ surface, conditionCode });
  });

  it('keeps a taxiway’s report off the runway', () => {
    const { effect, condition } = entry('TWY A BTN TWY B AND RWY 06/24 FICON ICE');
    expect([effect, condition]).toEqual(['harmless', null]);
  });

  it('reads on after the report', () => {
    const report = '01060900 06 3/3/3 100/100/100 05/05/05 WET SNOW/WET SNOW/WET SNOW';
    expect(on24(`${report}\nRWY 06 CHEMICALLY TREATED. TWY B POOR.`)).toBe('harmless');
    expect(on24(`${report}\nRWY 06/24 CLSD.`)).toBe('closed');
    expect(metres(entry(`${report}\nRWY 06 REDUCED TO 1450.`, '24', 'ENTC').landingFt)).toBe(1450);
    expect(on24('RWY 24 FICON ZORBLE')).toBe('unread');
  });
});

it('answers quickly for the longest text that a notice may have', () => {
  for (const part of ['RWY 06/24 CLSD ', 'DUE (', 'TORA 1 ', 'RWY 1/', 'AD CLSD TO BTN ', 'NO ']) {
    expect(() => read(part.repeat(50_000 / part.length))).not.toThrow();
  }
});
