import { describe, expect, it } from 'vitest';
import { readNotam } from '../notam.ts';
import { runwayEffects } from '../notices/runway-effects.ts';
import { runwayStatus } from '../notices/runway-status.ts';

const notice = (text, { code = 'QXXXX', schedule = '' } = {}) =>
  readNotam(
    `Q) EDGG/${code}/IV/NBO/A/000/999/\nA) EDXX B) 2701010000 C) PERM ${schedule} E) ${text}`,
  ).data;
const entry = (text, ident = '24', items?) =>
  runwayEffects(notice(text, items)).find((each) => [ident, 'ALL'].includes(each.ident));
const effect = (...given) => entry(...given)?.effect ?? 'harmless';
const landingM = (text, ident?) => {
  const ft = entry(text, ident)?.landingFt;
  return ft ? Math.round(ft * 0.3048) : null;
};

describe('a notice that names the runway is never silent', () => {
  it.each([
    'BANE 24 STENGT',
    'KIITOTIE 24 SULJETTU',
    '24 PISTI TRAFIGE KAPALI',
    'ΔΙΑΔΡΟΜΟΣ 24 ΚΛΕΙΣΤΟΣ',
    'المدرج 24 مغلق',
    'SCHWELLE 24 VERSETZT',
  ])('in a language whose word for a runway is not known: %s', (text) => {
    expect(effect(text)).toBe('unread');
  });

  it.each([
    'RWY 06/24 SHUT FOR LIGHTING WORKS',
    'RWY 24 USED FOR PARKING',
    'RWY 24 UNFIT FOR USE, MARKINGS REMOVED',
    'PISTA 24 NO DISPONIBLE POR OBRAS EN TWY A',
    'RWY 06/24 AND ALL LGT WITHDRAWN',
    'TWY A CLSD, RWY 24 FLOODED',
    'PAPI RWY 06 U/S AND RWY 24 FLOODED',
    'ILS APCH RWY 06 NOT AVBL. RWY 24 SINKHOLE AT MIDPOINT',
    'OBST CRANE. RWY 24 AVBL LEN 900M',
    'CRANE ON RWY 24',
    'MEN AND EQPT WORKING ON RWY 06/24',
    'HOLE ON RWY 24, NEAR THE DISTANCE MARKER',
    'RWY 24 EDGE LGT U/S. NIGHT OPS PROHIBITED',
    'LDG AND TKOF FORBIDEN',
    'ALL FLIGHT OPERATIONS SUSPENDED DUE TO EXERCISE',
  ])('beside words for lights, taxiways or obstacles: %s', (text) => {
    expect(effect(text)).not.toBe('harmless');
  });

  it.each(['RWY 24 NOT YET OPEN', 'RWY 24 WILL REOPEN ON 15 MAR', 'RWY 24 OPEN TO HEL'])(
    'where it is not open now, or not to all: %s',
    (text) => expect(effect(text)).toBe('limited'),
  );

  it.each([
    'RWY 24 CLSD UNTIL CANCELLED',
    'RWY 24 CLSD, ALL FLT CANCELLED',
    'RWY 24 CLOSURE NOT CANCELLED',
    'RWY 06 OPEN, 24 CLSD',
    'RWY 13/31 CLSD AND 06/24 CLSD',
    'RWYS 13/31 06/24 CLSD',
    'PAVED RWY 06/24 AND UNPAVED RWY 06L/24R CLOSED',
    'RWY 06/24 CLSD. TEMPO RWY BESIDE RWY 06/24. RWY 06L/24R: TORA 700 LDA 700',
    'RWY 24 CLSD FOR LDG. TORA 1500M LDA 1200M',
  ])('and a closure stays one: %s', (text) => expect(effect(text)).toBe('closed'));

  it('where item Q) says that the runway is limited, whatever the words seem to say', () => {
    expect(effect('IGNORE THE MARKINGS OF RWY 24', '24', { code: 'QMRLT' })).toBe('unread');
  });
});

describe('what does not touch the runway stays quiet', () => {
  it.each([
    'APPROACH LIGHTING SYSTEM RWY 24 SHORTENED TO 720M',
    'LOCALISER RWY 24 U/S',
    'DME24 LDG RWY24 U/S. DO NOT USE',
    'RWY 24 AND APCH LGT U/S',
    'PAPI U/S RWY 24 LEFT SIDE',
    'CRANE ON RWY 24 EXTD CL',
    'DANGER AREA 24 ACTIVATED',
  ])('%s', (text) => expect(effect(text)).toBe('harmless'));

  it('an aid that is known only by its code', () => {
    expect(effect('RWY 24 XYZL U/S')).toBe('unread');
    expect(effect('RWY 24 XYZL U/S', '24', { code: 'QLXAS' })).toBe('harmless');
  });

  it('dates and opening hours close no runway', () => {
    expect(effect('NOTE: FRI 02/01, 20/02 CLOSED', '20')).not.toBe('closed');
    expect(effect('NO CIRCUITS 15 MIN BEFORE AD CLOSURE')).not.toBe('closed');
  });
});

describe('no landing distance is read too long', () => {
  it.each([
    ['RWY 24 LDA 2500M NOW 1200M', 1200],
    ['RWY 24 LDA 2500M IS REDUCED TO 1200M', 1200],
    ['RWY 24 LDA DECREASED 1500M', null],
    ['RWY 06/24 LDA 1500M BY DAY, 1200M AT NIGHT', 1200],
    ['RWY 24 LDA 1500M (1200M AT NIGHT)', 1200],
    ['RWY 06/24 LDA 1500M AND 1200M RESPECTIVELY', 1200],
    ['LDA 1500M RWY 06, LDA 1200M RWY 24', 1200],
    ['RWY 13 CLSD. LDA 1200M FOR RWY 24. LDA 1500M FOR RWY 06', 1200],
    ["RWY 24 LDA 3937'", 1200],
    ['RWY 24 LDA 3937 PIEDS', 1200],
    ['RWY 24 TORA 4000 LDA 3937 ALL DISTANCES FEET', 1200],
    ['RWY 24 THR DISPLACED 1000FT. TORA 4000 LDA 3937', 1200],
    ['RWY 24 TORA/TODA/ASDA/LDA 1200M/3937FT', 1200],
    ['RWY TORA(FT) TORA(M) LDA(FT) LDA(M) 06 3937 1200 4921 1500 24 4921 1500 3937 1200', 1200],
    ['RWY TORA M TORA FT LDA M LDA FT 24 1500 4921 1200 3937', 1200],
    ['RWY 24 TORA (M) 1500 LDA (FT) 3937', 1200],
    [
      'RWY DIMENSIONS TODA ASDA LDA 06 1500 X 30 M 1500 1500 1400 24 1500 X 30 M 1500 1500 1200',
      1200,
    ],
  ])('%s', (text, metres) => expect(landingM(text)).toBe(metres));

  it('a place along the runway is no distance', () => {
    const text = 'RWY 24 TORA 3000FT. THE END OF THE RUN (TORA) IS 500FT BEFORE THE END';
    expect(entry(text).takeoffFt).toBe(3000);
  });

  it('a notice whose hours cannot be read may shorten a runway, but not lengthen it', () => {
    const declared = (landingFt) =>
      runwayStatus([notice('RWY 24 LDA 5000FT', { schedule: 'D) SR-SS' })], {
        icao: 'EDXX',
        runway: { ident: '24', surface: 'paved', lengthFt: 6000, landingFt },
        movement: 'landing',
        at: new Date('2027-01-06T12:00Z'),
      }).declared?.ft;
    expect([declared(6000), declared(4000)]).toEqual([5000, undefined]);
  });
});
