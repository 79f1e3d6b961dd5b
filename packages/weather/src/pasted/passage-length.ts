import { NUMBER } from '../notam.ts';
import { isHeading, isProse, isTitle } from './headings.ts';

interface Line {
  text: string;
  afterBlank: boolean;
  /** Offsets in the text that it is a line of. */
  start: number;
  end: number;
}

const linesOf = (text: string): Line[] =>
  [...text.matchAll(/.+/g)].map(({ 0: line, index }) => ({
    text: line,
    afterBlank: index > 1 && text[index - 2] === '\n',
    start: index,
    end: index + line.length,
  }));

/** The first line, and each after it that `continues`. */
function linesWhile(text: string, continues: (line: Line) => boolean): Line[] {
  const lines = linesOf(text);
  const stop = lines.findIndex((line, index) => index > 0 && !continues(line));
  return stop < 0 ? lines : lines.slice(0, stop);
}

/** What is not read here, and must not pass for a part of the report or notice above it. */
const ANOTHER_ITEM = new RegExp(
  [
    String.raw`^\W*\w?${NUMBER} +(?:\([^)]{1,20}\) +)?(?:VALID\b|- .*\bUNTIL\b)`,
    String.raw`^ *(?:[A-Z][A-Z\d]{3}|SA|SP|FT|FC) +\d{4,7}Z? +(?:AUTO|\d{4}/\d{4}|\w{5,9}(?:KT|MPS))\b`,
    String.raw`\b(?:SIGMET \w{0,8} ?\d|AIRMET [A-Z\d]|U?UA ?/OV)`,
  ].join('|'),
);

const CHANGE_GROUP = /^\s*(?:FM ?\d|BECMG|TEMPO|PROB\d|INTER |RMK\b)/;
export const WEATHER_GROUP =
  /\b(?:(?:FEW|SCT|BKN|OVC|VV)\d{3}|\d\d(?:KT|MPS)\b|M?\d\d\/M?\d\d [AQ]\d{4}\b|Q[01]\d{3}\b|T[XN]M?\d\d\/)/;
const CODED_FIRST =
  /^\s*(?:[A-Z+/-]{0,9}(?:\d|\/\/)|(?:CAVOK|NOSIG|NSC|NCD|SKC|CLR|NSW|AUTO|WS|ALL RWY|QFE|WND|AMD|LAST|BLU|WHT|GRN|YLO|AMB|RED)\b|\$$|[+-]?(?:VC|RE|MI|BC|DR|BL|SH|TS|FZ|DZ|RA|SN|SG|PL|GR|GS|UP|BR|FG|FU|HZ|DU|SA|SQ){1,4}(?:\s|$))/;
const NOTICE_WORDS = /\b(?:CLSD|CLOSED|U\/S|FICON)\b/;

function reportLength(page: string, next: string): number {
  const text = page.slice(0, page.indexOf('=') + 1 || undefined);
  // The word TAF can stand on a line of its own.
  const lead = /^(?:METAR|SPECI|TAF)\s+/.exec(text)?.[0].length ?? 0;
  const remarksAt = text.slice(lead).search(/\b(?:RMK|LAST|AMD\s+(?:NOT|LTD))\b/);
  const lines = linesWhile(text.slice(lead), ({ text: line, afterBlank, start }) => {
    if (/[a-z]/.test(line) || ANOTHER_ITEM.test(line) || NOTICE_WORDS.test(line)) return false;
    if (CHANGE_GROUP.test(line) || WEATHER_GROUP.test(line)) return true;
    const inRemarks = remarksAt >= 0 && remarksAt < start;
    return !afterBlank && !isHeading(line, next) && (inRemarks || CODED_FIRST.test(line));
  });
  return lead + lines.at(-1)!.end;
}

const TIMES = String.raw`\d{10} ?[-–]\s?(?:\d{10}(?:\s?EST)?|PERM)`;
const ALL_TIMES = new RegExp(TIMES, 'g');
const CLOSING_TIMES = new RegExp(String.raw`${TIMES}(?=\.?\n(?:\n| *\w+ +${NUMBER} ))`);
const FILING_NOTE = /(?:^|\s)CREATED: \d/;

/** A notice may hold blank lines and any words, so it keeps all but what is plainly not its own. */
function notamLength(page: string, next: string): number {
  const filedAt = page.search(FILING_NOTE);
  const text = filedAt < 0 ? page : page.slice(0, filedAt);
  const times =
    text.startsWith('!') && (CLOSING_TIMES.exec(text) ?? [...text.matchAll(ALL_TIMES)].pop());
  if (times) return times.index + times[0].length;

  const itemE = text.search(/\sE\)/) + 1;
  const body = text.slice(itemE);
  const inCapitals = !/^.{0,40}\b[a-z]{2}/.test(body);
  const isPageProse = (line: string) => isProse(line) && (inCapitals || isTitle(line));
  const lines = linesWhile(
    body,
    (line) => !ANOTHER_ITEM.test(line.text) && !(line.afterBlank && isPageProse(line.text)),
  );
  // A last line may name the notice's own airport, which the next notice can be for too.
  const [itemA] = /A\) ?[A-Z]{4}/.exec(text) ?? [];
  const other = itemA && next.includes(itemA) ? '' : next;
  let kept = lines.length;
  for (let index = kept - 1; index > 0; index--) {
    const { text: line, afterBlank } = lines[index]!;
    if (!isPageProse(line) && !isHeading(line, other)) break;
    if (afterBlank || isPageProse(line)) kept = index;
  }
  return itemE + lines[kept - 1]!.end;
}

const FB_LINE = /^\s*(?:FD\d|DATA BASED|VALID |FT\s|[A-Z\d]{3}\s+\d{4})/;
const WIDEST_FB_LINE = 160;

const windsLength = (text: string): number =>
  linesWhile(text, ({ text: line }) => line.length <= WIDEST_FB_LINE && FB_LINE.test(line)).at(-1)!
    .end;

/** How much of a text belongs to the item that it starts with. `next` is the item after it. */
export const LENGTH_OF = { report: reportLength, notam: notamLength, winds: windsLength };
