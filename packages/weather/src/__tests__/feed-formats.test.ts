import { readReportFeed } from './whole-feed.ts';
import { describe, expect, it } from 'vitest';
import { notamsOf, readNotamFeed } from '../feeds/index.ts';

const NOW = new Date('2027-01-06T12:00:00Z');
const METAR = 'KTEB 061151Z 27010KT 10SM 02/M05 A3001';
const TAF = 'TAF KTEB 061120Z 0612/0712 27010KT P6SM SKC FM061800 30015KT P6SM SKC';

describe('readReportFeed', () => {
  it.each([
    ['METAR', `\ufeff2027/01/06 11:51\r\n${METAR}\r\n\r\n`],
    ['METAR', `${METAR}=\n`],
    [
      'METAR',
      `No errors\n1 results\nraw_text,observation_time,sky,sky\n"${METAR}",2027-01-06T11:51:00Z,,`,
    ],
    ['METAR', `<response><data><METAR><raw_text>${METAR}</raw_text></METAR></data></response>`],
    [
      'METAR',
      JSON.stringify([{ icaoId: 'KTEB', obsTime: 1_799_236_260, rawOb: METAR, rawTaf: TAF }]),
    ],
    ['METAR', JSON.stringify({ rawOb: METAR }, null, 2)],
    [
      'METAR',
      JSON.stringify({
        features: [{ properties: { obsTime: '2027-01-06T11:51:00Z', rawOb: METAR } }],
      }),
    ],
    ['TAF', JSON.stringify([{ issueTime: '2027-01-06 11:20:00', rawTAF: TAF }])],
    ['TAF', JSON.stringify([{ obsTime: 1, rawOb: METAR, rawTaf: TAF }])],
    ['TAF', TAF.replace(' FM', '\n     FM')],
    ['TAF', TAF.replace(' FM', '\nFM').replace('TAF ', 'TAF\n')],
    [
      'TAF',
      `<?xml version="1.0"?><response><data><TAF><raw_text><![CDATA[${TAF}]]></raw_text></TAF></data></response>`,
    ],
  ])('reads a %s in layout %#', (kind, text) => {
    expect(readReportFeed(kind, text, NOW).data).toEqual([
      {
        station: 'KTEB',
        kind,
        raw: { METAR, TAF }[kind],
        observedAt: expect.stringMatching(/^2027-01-06T11:/),
      },
    ]);
  });

  it('trusts the feed’s full date over the report’s day of the month', () => {
    const { data } = readReportFeed(
      'METAR',
      `raw_text,observation_time\n${METAR},2025-03-06T11:51:00Z`,
      NOW,
    );
    expect(data[0].observedAt).toBe('2025-03-06T11:51:00.000Z');
  });

  it.each([
    '',
    ' \n',
    '[]',
    'raw_text,station_id\n',
    '<response><data num_results="0"/></response>',
  ])('finds none in %j', (text) => {
    expect(readReportFeed('METAR', text, NOW).data).toEqual([]);
  });

  it.each([
    'Service unavailable',
    '<html><p>Sign in</html>',
    '<!-- cut',
    '{"error":"quota"}',
    '{}',
    '{"status":"error","features":[]}',
    `[{"text":"${METAR}"}]`,
    `[{"rawOb":"${METAR}"`,
    '<response><errors><error>Busy</error></errors><data num_results="0"/></response>',
    `<response><data><METAR><raw_text>${METAR}</raw_text></METAR>`,
    'Query timed out\nNo warnings\n0 results\nraw_text,station_id\n',
  ])('refuses %s', (text) => {
    expect(readReportFeed('METAR', text, NOW).success).toBe(false);
  });
});

describe('readNotamFeed', () => {
  const icao = (head, text) =>
    `${head}\r\nQ) KZNY/QMRLC/IV\r\nA) KTEB B) 2701010000 C) 2702010000\r\nE) ${text}`;
  const standing = (...texts) =>
    notamsOf(readNotamFeed(texts.join('\r\n\r\n')).data.notices, ['KTEB', 'TEB']).map(
      ({ text }) => text,
    );

  it('applies replacements and cancellations', () => {
    expect(
      standing(
        icao('A0001/27 NOTAMN', 'REPLACED'),
        icao('A0002/27 NOTAMN', 'CANCELLED'),
        icao('A0003/27 NOTAMR A0001/27', 'STANDS'),
        icao('A0004/27 NOTAMC A0002/27', 'RESUMED'),
        icao('', 'NO HEADER'),
      ),
    ).toEqual(['STANDS', 'NO HEADER']);
  });

  it('lists a notice once when it comes in both forms', () => {
    expect(
      standing(
        '!TEB 01/005 TEB RWY 06 PAPI U/S 2701010000-2702010000',
        icao('01/005 NOTAMN', 'RWY 06 PAPI U/S'),
      ),
    ).toHaveLength(1);
  });

  it('keeps the text of an unreadable notice that mentions the airport', () => {
    const broken = 'A0009/27 NOTAMN KTEB RWY 01/19 CLSD';
    expect(standing(icao('A0001/27 NOTAMN', 'FINE'), broken)).toEqual(['FINE', broken]);
  });

  it('reads GeoJSON, and asks for its next page', () => {
    const notam = {
      number: '01/005',
      location: 'TEB',
      effectiveStart: '2027-01-01T00:00:00Z',
      effectiveEnd: 'PERM',
      schedule: 'MON TUE',
      text: 'RWY 01/19 CLSD MON-TUE 1400-2020',
    };
    const reply = {
      pageNum: 1,
      totalPages: 2,
      items: [{ properties: { coreNOTAMData: { notam } } }],
    };
    expect(readNotamFeed(JSON.stringify(reply)).data).toMatchObject({
      nextPage: 2,
      notices: [
        { location: 'TEB', end: 'permanent', validTo: null, schedule: 'MON-TUE 1400-2020' },
      ],
    });
  });

  it.each(['Service unavailable', '{"error":"quota"}', '{"items":[', '["junk"]'])(
    'does not take %s for none found',
    (text) => {
      expect(readNotamFeed(text).success).toBe(false);
    },
  );
});

describe('a NOTAM reply with an empty list', () => {
  const read = (more) => readNotamFeed(JSON.stringify({ items: [], ...more }), NOW);

  it.each([
    { status: 'Failure' },
    { status: 'ERROR' },
    { status: 503 },
    { success: false },
    { error: 'Quota exceeded' },
    { errors: [{ message: 'Timed out' }] },
    { meta: { status: { code: '500' } } },
    { totalCount: 24 },
  ])('is a failure beside %j', (more) => {
    expect(read(more).error.message).toMatch(/says that it failed|only a part/);
  });

  it.each([{ status: 'Success' }, { status: 200, error: null, errors: [] }, { totalCount: 0 }])(
    'means none beside %j',
    (more) => expect(read(more).data.notices).toEqual([]),
  );
});
