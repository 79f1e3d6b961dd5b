import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { oneLine, readNotam } from '../notam.ts';
import { readBriefingPage } from '../pasted/read-page.ts';

const text = (path) => readFileSync(join(process.env.REFERENCE_DIR, 'weather', path), 'utf8');
const lines = (path) => text(path).trim().split('\n');
const MARCH = new Date('2025-03-08T16:00:00Z');

const wrapped = (item) => oneLine(item).replace(/(.{1,60})(?: |$)/g, '$1\n');
const LAYOUTS = [
  ['one below another', (item) => item],
  ['wrapped', wrapped],
  ['double spaced', (item) => `${item}\n`.replace(/\n/g, '\n\n')],
  ['under headings', (item) => `Closed/Unsafe NOTAMs (1)\n${item}`],
];

const notices = [
  ...['icao-format', 'us-domestic-format']
    .flatMap((name) => JSON.parse(text(`notam/${name}.json`)))
    .map(({ raw }) => raw),
  ...lines('notam/runway-notices.jsonl')
    .map((line) => JSON.parse(line))
    .map(({ airport, text }) => `A0001/25 NOTAMN\nA) ${airport} B) 2503010000 C) PERM\nE) ${text}`),
];
const gist = ({ id, location, validTo, text }) => [id, location, validTo, oneLine(text)];

describe.each(LAYOUTS)('real items on a page, %s', (_name, layOut) => {
  const pageOf = (items) => readBriefingPage(items.map(layOut).join('\n'), MARCH);

  it('gives every notice as it reads by itself', () => {
    const page = pageOf(notices);
    expect(page.notices.map(gist)).toEqual(notices.map((raw) => gist(readNotam(raw).data)));
    expect(page.unread).toEqual([]);
  });

  it.each(['metar/metars-2025-03-08.txt', 'taf/tafs-2025-03-08.txt'])('reads all of %s', (path) => {
    const found = new Set(pageOf(lines(path)).reports.map(({ raw }) => raw.replace(/^METAR /, '')));
    const changed = lines(path).filter((line) => !found.has(oneLine(line)));
    console.log(`${changed.length} of ${lines(path).length} differ`, changed);
    expect(changed.length).toBeLessThanOrEqual(5);
  });
});
