import { DISCLAIMER, flightReportSchema, SAMPLE_WEATHER, ZERO_WIND } from '@turboprop/domain';
import { expect, it } from 'vitest';
import stored from '../../../../test-data/report-v1.json';
import { renderReport } from '../index.ts';

const report = flightReportSchema.parse(stored);
const after = (minutes) => new Date(Date.parse(report.fetchedAt) + minutes * 60_000);
const textOf = (changes = {}, options = {}) =>
  renderReport({ ...report, ...changes }, { now: after(5), ...options })
    .replace(/<style>.*<\/style>/s, '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();

it('opens a stored report of version 1 whole, and ends it with the disclaimer', () => {
  expect(report).toEqual(stored);
  const text = textOf();
  expect(text).toContain('Fetched 6 Jan 2027, 12:00 UTC');
  expect(text).toContain('!BOS 01/042 BOS TWY A BTN TWY B AND TWY C CLSD');
  expect(text).toContain('Takeoff 12,860 lb at');
  expect(text).not.toMatch(/undefined|NaN|\[object/);
  expect(text.endsWith(DISCLAIMER)).toBe(true);
});

it('shows its figures in the units that it was made in', () => {
  const units = { weight: 'kg', temperature: 'F', pressure: 'hPa', length: 'm' };
  expect(textOf({ units })).toMatch(/Weight 5,833 kg .* Temperature 46 °F Altimeter 1,020 hPa/);
});

it('is stale only after 60 minutes', () => {
  expect(textOf({}, { now: after(60) })).not.toContain('Stale');
  expect(textOf({}, { now: after(60.1) })).toContain('Stale');
});

it('says when its departure time has passed', () => {
  expect(textOf({}, { now: after(30) })).not.toContain('The departure time');
  expect(textOf({}, { now: after(185) })).toContain('12:00 UTC, passed 3 h 05 min ago');
});

it('puts the labels and the red flags above the summary', () => {
  const flags = [{ level: 'danger', code: 'reserve', message: 'Short of fuel' }];
  const top = textOf({ flags, labels: [SAMPLE_WEATHER, ZERO_WIND] }).split('Summary')[0];
  expect(top).toContain(`${SAMPLE_WEATHER} ${ZERO_WIND} Red flag. Short of fuel`);
});

it('keeps every piece of text as text', () => {
  const typed = `"'></title></pre><marquee>&`;
  const retyped = JSON.parse(JSON.stringify(report), (key, value) =>
    typeof value === 'string' &&
    !/^(quantity|round|weight|temperature|pressure|length|name)$/.test(key)
      ? value + typed
      : value,
  );
  const page = renderReport(retyped, { now: after(5), shareToken: typed });
  expect(page).not.toContain('<marquee');
  expect(page).toContain(
    'KTEB to KBOS&quot;&#39;&gt;&lt;/title&gt;&lt;/pre&gt;&lt;marquee&gt;&amp;',
  );
});
