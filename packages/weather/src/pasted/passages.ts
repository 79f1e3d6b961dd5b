import { NUMBER } from '../notam.ts';
import { LENGTH_OF } from './passage-length.ts';

/** One report, notice or bulletin as it stood in the text, or what lay between them. */
export interface Passage {
  kind: keyof typeof LENGTH_OF | 'other';
  text: string;
}

const STATION = String.raw`(?!TAF|AMD|COR|RMK|RWY|FROM|TIL|VALID)[A-Z][A-Z\d]{2,3}`;
/** A time inside a notice or a remark can look like the start of a report, but no weather follows it. */
const WEATHER = String.raw`(?=(?:\s+\S{1,16}){0,3}?\s+(?:AUTO|NIL|\S{0,12}(?:KTS?|MPS|KMH|\dSM)|\d{4}/\d{4}|[AQ]\d{4}|M?\d\d/M?\d\d)\b)`;
const ISSUED = String.raw`(?:\d{6}Z${WEATHER}|\d{6} +\d{4}/\d{4}|\d{4}/\d{4} +(?:\d{5}|VRB))`;
const REPORT = String.raw`(?:(?:METAR|SPECI|TAF)\s+)?(?:(?:AMD|COR)\s+)?${STATION} +(?:(?:AMD|COR) +)?${ISSUED}`;
const SNOWTAM = String.raw`(?:SW[A-Z]{2}\d{4} [A-Z]{4} \d{8}(?: \w{3})?\s+)?\(?SNOWTAM(?<!E\)[^)]{0,47}) +\d{1,4}\s`;
const NOTICE = String.raw`!\w{1,8} +${NUMBER} |${SNOWTAM}|\(?${NUMBER} +NOTAM[NRC]`;
/** Some pages leave out a notice's first line, or its first two. */
const ITEM = String.raw`Q\)\s*[A-Z]{3,4} ?/|A\) ?[A-Z]{4}\s+B\) ?\d{10}`;
const WINDS = String.raw`(?:FD\d[A-Z]{2}\d\s+)?DATA BASED ON`;
const START = new RegExp(`(?<![\\w/])(?:(${WINDS})|(${NOTICE})|(${ITEM})|${REPORT})`, 'g');

/** No heading of a notice is longer. */
const HEAD_CHARS = 300;

function startsOf(text: string) {
  const starts: { index: number; kind: keyof typeof LENGTH_OF }[] = [];
  for (const { index, 1: winds, 2: notice, 3: item } of text.matchAll(START)) {
    const last = starts.at(-1);
    const head = item && last?.kind === 'notam' && text.slice(last.index, index);
    if (head && head.length < HEAD_CHARS && !/^!|(?:^|\s)[AE]\)|SNOWTAM/.test(head)) continue;
    starts.push({ index, kind: winds ? 'winds' : notice || item ? 'notam' : 'report' });
  }
  return starts;
}

/** Without page numbers, or more blank space than a bulletin's columns need. */
const tidyPage = (page: string): string =>
  (/[A-Z]/.test(page) ? page : page.toUpperCase())
    .replace(/[\u200b\ufeff]/g, '')
    .split(/\r\n|[\n\r\f\u2028\u2029]/)
    .map((line) =>
      line
        .trimEnd()
        .replace(/[^\S\t]/g, ' ')
        .replace(/\s{60,}/g, ' '),
    )
    .filter((line) => !/^\W{0,60}page \d+(?: of \d+)?\W{0,9}$/i.test(line))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n');

const others = (text: string): Passage[] =>
  text
    .split('\n\n')
    .filter((each) => each.trim())
    .map((each) => ({ kind: 'other', text: each.trim() }));

/** Cuts a briefing page into its passages. None of its words is left out, but for page numbers. */
export function passagesOf(page: string): Passage[] {
  const text = tidyPage(page);
  const starts = startsOf(text);
  return [
    ...others(text.slice(0, starts[0]?.index)),
    ...starts.flatMap(({ index, kind }, place) => {
      const end = starts[place + 1]?.index ?? text.length;
      const stretch = text.slice(index, end);
      const length = LENGTH_OF[kind](stretch, text.slice(end, end + HEAD_CHARS));
      return [{ kind, text: stretch.slice(0, length).trim() }, ...others(stretch.slice(length))];
    }),
  ];
}
