import { describe, expect, it } from 'vitest';
import { notamsOf } from '../feeds/index.ts';
import { oneLine } from '../notam.ts';
import { readBriefingPage } from '../pasted/read-page.ts';

const NOW = new Date('2027-01-06T12:00:00Z');

function read(...lines) {
  const { reports, notices, unread } = readBriefingPage(lines.join('\n'), NOW);
  return {
    reports: reports.map(({ raw }) => raw),
    notices: notices.map(({ location, text }) => `${location}: ${oneLine(text)}`),
    unread,
  };
}

const items = (icao, text) => `A) ${icao} B) 2701060600 C) 2701071800\nE) ${text}`;
const icao = (code, text) =>
  `A0123/27 NOTAMN\nQ) KZBW/QMRXX/IV/NBO/A/000/999/4222N07100W005\n${items(code, text)}`;
const PAPI = icao('KTEB', 'RWY 06 PAPI U/S');
const METAR = 'KTEB 061151Z 24012KT 10SM FEW250 08/M03 A3012';

describe('a notice on a page', () => {
  it.each([
    ['a three-letter region', `Q) ZBW/QMRLC/IV/NBO/A/000/999/4222N07100W005\n`],
    ['no item Q)', ''],
  ])('is not taken into the one above when it has no number and %s', (_name, head) => {
    expect(read(PAPI, '', head + items('KBOS', 'RWY 04R/22L CLSD')).notices).toEqual([
      'KTEB: RWY 06 PAPI U/S',
      'KBOS: RWY 04R/22L CLSD',
    ]);
  });

  it.each([
    'THR 06 DISPLACED\n\nRWY TORA TODA ASDA LDA\n06 1550M 1550M 1550M 1550M',
    'RWY 06/24\n\nNOT AVBL',
    'SEE\n\nKTEB AD CHART',
    'Runway work.\n\nTakeoffs are not allowed',
  ])('keeps all of %j', (text) => {
    expect(read(icao('KTEB', text), '', PAPI).notices[0]).toBe(`KTEB: ${oneLine(text)}`);
  });

  it.each([
    'Closed/Unsafe NOTAMs (2)',
    'CREATED: 05 Jan 2027 10:00:00\nSOURCE: KJFKYNYX',
    '\nDESTINATION AIRPORT\n-------------------',
    '\nKBOS BOSTON LOGAN INTL, BOSTON, MA',
    '\nConvective SIGMETs\nNone for this route',
  ])('ends before %j, which needs no flag', (heading) => {
    expect(read(PAPI, heading, icao('KBOS', 'TWY B WIP'))).toMatchObject({
      notices: ['KTEB: RWY 06 PAPI U/S', 'KBOS: TWY B WIP'],
      unread: [],
    });
  });

  it.each([
    [PAPI, '01/013 (A0124/27) - AD AP CLSD. 06 JAN 10:00 2027 UNTIL 06 JAN 22:00 2027.'],
    [PAPI, 'A124/27 VALID: 06-JAN-27 1000 - 06-JAN-27 2200 AD NOT AVBL'],
    [PAPI, 'KZNY SIGMET ALFA 2 VALID 061100/061500 KKCI- SEV ICE FCST'],
    [
      '!TEB 01/012 TEB RWY 06 PAPI U/S 2701061000-2701062200',
      'BOS 01/013 BOS RWY 04R/22L CLSD 2702061000-2702062200',
    ],
  ])('does not hide what follows it and cannot be read', (notice, odd) => {
    const { notices, unread } = read(notice, odd);
    expect(notices).toEqual([expect.stringMatching(/TEB: RWY 06 PAPI U\/S$/)]);
    expect(unread).toEqual([odd]);
  });

  it('may be a SNOWTAM, in either form', () => {
    const { notices, unread } = read(
      'SWEN0149 ENTC 01061050\n(SNOWTAM 0149\nENTC\n01061050 18 5/3/3 100/100/100 NR/NR/04 WET/ICE/SLUSH',
      '\nRWY 18 SANDED.)\nCREATED: 06 Jan 2027 10:55:00\n',
      '(SNOWTAM 0332\nA) ENBR\nB) 01061137 C) 17\nF) NIL/NIL/NIL H) 5/5/5)',
    );
    expect(notices).toEqual([
      'ENTC: 01061050 18 5/3/3 100/100/100 NR/NR/04 WET/ICE/SLUSH RWY 18 SANDED.',
      'ENBR: B) 01061137 C) 17 F) NIL/NIL/NIL H) 5/5/5',
    ]);
    expect(unread).toEqual([]);
  });

  it('stands in each of its parts, once', () => {
    const part = (n) =>
      `!FDC 7/2258 ZNY PART ${n} OF 2 AIRSPACE TFR\n2701061000-2701062200\nEND PART ${n} OF 2\n`;
    const { notices } = readBriefingPage([1, 2, 2].map(part).join('\n'), NOW);
    expect(notamsOf(notices, ['ZNY'])).toHaveLength(2);
  });
});

describe('a report on a page', () => {
  it.each([
    'CWEE 061100Z AUTO M16/M20 RMK AO1 SLP913',
    'KHHV 061135Z 2 1/2SM BR BKN006 23/22 A2977',
    'TAF SYEB 061100 0612/0623 06014KT 9999 BKN020',
    'KTEB 061151Z 24012KT 10SM 08/M03 A3012 RMK AO2 PK\nWND 26028/1147 T00831028\n  $',
    'TAF KTEB 061120Z 0612/0718 21010KT 3SM\n\nBLSN OVC008',
  ])('is read whole: %j', (report) => {
    expect(read(METAR, report, METAR).reports).toEqual([METAR, oneLine(report), METAR]);
  });

  it.each(['2027/01/06 11:54', '000\nFTUS41 KBOX 061120', 'K00U/BIG HORN', 'MVFR', 'Page 2 of 7'])(
    'does not take in %j',
    (heading) => {
      const reports = [`${METAR} RMK AO2`, METAR.replace('KTEB', 'K00U')];
      expect(read(reports[0], heading, reports[1])).toMatchObject({ reports, unread: [] });
    },
  );

  it.each(['KBOS 06115Z 20009KT 1SM +SN VV004', 'BOS UA /OV BOS/TM 1140/FL080/IC SEV RIME'])(
    'leaves %j below it to be flagged',
    (odd) => {
      const report = `${METAR} RMK AO2`;
      expect(read(report, odd)).toMatchObject({ reports: [report], unread: [odd] });
    },
  );
});

it('names the rows of a bulletin that it could not read whole', () => {
  const { unread } = read(
    'DATA BASED ON 060600Z\nVALID 061200Z   FOR USE 0800-1500Z. TEMPS NEG ABV 24000',
    'FT  3000    6000   30000',
    'BDL 2520 2630+01  279548',
    'BOS 2520 2630+01  27954',
  );
  expect(unread).toEqual(['BOS 2520 2630+01 27954']);
});

// Time that grew with the square of the length would run far past the test's limit.
it.each([
  ['A0123/27 NOTAMN ', ' '],
  ['', 'A0123/27 NOTAMN '],
  ['A0123/27 NOTAMN A) KTEB', ' E) '],
  ['!TEB 01/012 TEB ', '2701061000-2701062200 '],
  [`${METAR}\n`, ' \n'],
  [`${METAR}\n`, '-'],
  [`DATA BASED ON 060600Z\nFT ${'3000 '.repeat(10_000)}\n`, 'BDL 2520\n'],
])('gets through a full page of one thing repeated (%#)', (start, repeated) => {
  const text = `${start.padEnd(199_999, repeated)}X`;
  expect(readBriefingPage(text, NOW).bulletins).toEqual([]);
});
