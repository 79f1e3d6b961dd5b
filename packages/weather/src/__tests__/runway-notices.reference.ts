import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { readNotam } from '../index.ts';
import { runwayEffects } from '../notices/runway-effects.ts';
import { endName } from '../notices/runway-ends.ts';

const text = (name) => readFileSync(join(process.env.REFERENCE_DIR, 'weather/notam', name), 'utf8');
const notices = text('runway-notices.jsonl')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line))
  .map((notice) => ({
    ...notice,
    effects: runwayEffects(readNotam(`A) ${notice.airport} E) ${notice.text}`).data),
  }));

const entriesFor = ({ effects }, { runway }) =>
  effects.filter(
    ({ ident }) => ident === 'ALL' || runway === 'ALL' || ident === endName(String(runway)),
  );
const restricts = (label) => label.status === 'restricted' || 'tora' in label || 'lda' in label;
const feet = (length) => parseFloat(length) / (/FT/.test(length) ? 1 : 0.3048);

function share(name, all, passes) {
  const missed = all.filter((each) => !passes(each));
  console.log(`${name}: ${all.length - missed.length} of ${all.length}`);
  if (process.env.SHOW_MISSES) console.log(JSON.stringify(missed, null, 1));
  return 1 - missed.length / all.length;
}

describe('runway notices', () => {
  const restricted = notices.filter(({ labels }) => labels.some(restricts));
  const ends = notices.flatMap((notice) => notice.labels.map((label) => ({ notice, label })));

  it('flags every end of those that restrict or shorten a runway', () => {
    const flagged = (notice) =>
      notice.labels
        .filter(restricts)
        .every((label) => entriesFor(notice, label).some(({ effect }) => effect !== 'harmless'));
    expect(share('flagged', restricted, flagged)).toBeGreaterThanOrEqual(0.99);
  });

  it('understands the English ones', () => {
    const english = restricted.filter((notice) => !/[\u0400-\u9fff]/.test(notice.text));
    const understood = ({ effects }) =>
      effects.some(({ effect }) => effect !== 'harmless') &&
      effects.every(({ effect }) => effect !== 'unread');
    expect(share('understood', english, understood)).toBeGreaterThanOrEqual(0.9);
  });

  it('reads declared landing distances, and none too long', () => {
    const errors = ends
      .filter(({ label }) => Number.isFinite(parseFloat(label.lda)))
      .map(({ notice, label }) => {
        const ft = entriesFor(notice, label).find(({ landingFt }) => landingFt !== null)?.landingFt;
        return { text: notice.text, label, errorFt: ft - feet(label.lda) };
      });
    const read = ({ errorFt }) => Math.abs(errorFt) < 1;
    expect(share('landing distances', errors, read)).toBeGreaterThanOrEqual(0.8);
    expect(errors.filter(({ errorFt }) => errorFt >= 1)).toEqual([]);
  });

  it('never takes a reopening for a closure', () => {
    const reopened = ends.filter(({ label }) => label.status === 'open');
    const isOpen = ({ notice, label }) =>
      entriesFor(notice, label).every(({ effect }) => effect !== 'closed');
    expect(share('reopened ends not closed', reopened, isOpen)).toBe(1);
  });
});

it('stays quiet about lights, aids, procedures, obstacles and taxiways', () => {
  // Item Q) says what each is about, so the choice does not rest on the reader.
  const others = JSON.parse(text('icao-format.json'))
    .filter(({ raw }) => /\/Q(?:[CILNOP]\w|M[XNPY])\w\w\//.test(raw))
    .map(({ raw }) => readNotam(raw).data);
  const quiet = (notam) => runwayEffects(notam).every(({ effect }) => effect === 'harmless');
  expect(share('quiet', others, quiet)).toBeGreaterThanOrEqual(0.99);
});
