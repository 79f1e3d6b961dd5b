/** One report, notice or bulletin as it stood in the text, or what lay between them. */
export interface Passage {
  kind: 'report' | 'notam' | 'winds' | 'other';
  text: string;
}

const NUMBER = String.raw`[A-Z]?\d{1,4}/\d{2,4}`;
const STATION = String.raw`(?!TAF|AMD|COR|RMK|RWY|FROM|VALID)[A-Z][A-Z\d]{2,3}`;
const REPORT = String.raw`(?:(?:METAR|SPECI|TAF)\s+)?(?:(?:AMD|COR)\s+)?${STATION} +(?:(?:AMD|COR) +)?(?:\d{6}Z|\d{4}/\d{4} +(?:\d{5}|VRB))`;
const DOMESTIC = String.raw`!\w+ +${NUMBER} `;
const ICAO = String.raw`\(?${NUMBER} +NOTAM[NRC]`;
const SNOWTAM = String.raw`(?:SW[A-Z]{2}\d{4} [A-Z]{4} \d{8}(?: \w{3})?\s+)?\(?(?<!E\)[^)]{0,40})SNOWTAM +\d{1,4}\s`;
const WINDS = String.raw`FD\d[A-Z]{2}\d\s+DATA BASED ON|DATA BASED ON`;
const START = new RegExp(
  String.raw`(?<![\w/])(?:(${WINDS})|(${DOMESTIC}|${SNOWTAM}|${ICAO}(?:[^\n]*\s+Q\))?|Q\) ?[A-Z]{4}/)|${REPORT})`,
  'g',
);

const BLANK_LINE = /\n[ \t]*\n/;
const CHANGE_GROUP = /^\s*(?:FM ?\d|BECMG|TEMPO|PROB\d|INTER |RMK )/;
const CODED_LINE = /^\s*(?:[A-Z+/-]*\d|(?:CAVOK|NOSIG|NSC|NCD|SKC|CLR|NSW|AUTO|WS)\b|\$\s*$)/;
const WEATHER_FIRST =
  /^\s*[+-]?(?:VC|MI|BC|DR|BL|SH|TS|FZ|DZ|RA|SN|SG|PL|GR|GS|UP|BR|FG|FU|HZ|DU|SA|SQ)+(?:\s|$)/;
const DOMESTIC_END =
  /\d{10} ?[-–]\s?(?:\d{10}(?:\s?EST)?|PERM)(?![\s\S]*\d{10} ?[-–]\s?(?:\d{10}|PERM))/;
const FB_LINE = /^\s*(?:$|FD\d|DATA BASED|VALID |FT\s|[A-Z\d]{3}\s+\d{4})/;

/** The length of the first line, and of each after it that `continues`. */
function linesWhile(text: string, continues: (line: string, afterBlank: boolean) => boolean) {
  const [first = '', ...rest] = text.split('\n');
  let length = first.length;
  let offset = length;
  for (const line of rest) {
    const afterBlank = offset > length;
    offset += line.length + 1;
    if (line.trim() === '') continue;
    if (!continues(line, afterBlank)) break;
    length = offset;
  }
  return length;
}

const isCoded = (line: string) =>
  !/[a-z]/.test(line) && (CODED_LINE.test(line) || WEATHER_FIRST.test(line));

function reportLength(text: string): number {
  // The word TAF can stand on a line of its own.
  const lead = /^(?:METAR|SPECI|TAF)\s+/.exec(text)?.[0].length ?? 0;
  const length = linesWhile(
    text.slice(lead),
    (line, afterBlank) => CHANGE_GROUP.test(line) || (!afterBlank && isCoded(line)),
  );
  return Math.min(lead + length, text.indexOf('=') + 1 || Infinity);
}

/** A notice may hold blank lines, so it runs on until what follows one looks like a heading. */
function notamLength(text: string): number {
  const times = text.startsWith('!') && DOMESTIC_END.exec(text);
  if (times) return times.index + times[0].length;
  const itemE = Math.max(0, text.search(/\sE\)/));
  const belongs = (line: string) => !/[a-z]/.test(line) && /\d|CLSD|CLOSED|[.,]|.{40}/.test(line);
  return itemE + linesWhile(text.slice(itemE), (line, afterBlank) => !afterBlank || belongs(line));
}

const LENGTH_OF = {
  report: reportLength,
  notam: notamLength,
  winds: (text: string) => linesWhile(text, (line) => FB_LINE.test(line)),
};

const others = (text: string): Passage[] =>
  text
    .split(BLANK_LINE)
    .filter((each) => each.trim())
    .map((each) => ({ kind: 'other', text: each.trim() }));

/** Cuts a briefing page into its passages. None of its text is left out. */
export function passagesOf(page: string): Passage[] {
  const text = (/[A-Z]/.test(page) ? page : page.toUpperCase())
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/[\u200b\ufeff]/g, '');
  const starts = [...text.matchAll(START)].map(({ index, 1: winds, 2: notam }) => ({
    index,
    kind: winds ? ('winds' as const) : notam ? ('notam' as const) : ('report' as const),
  }));
  // A time inside a notice or a bulletin can look like the start of a report.
  const real = starts.filter(
    ({ index, kind }) =>
      kind !== 'report' ||
      /^[^\n]*(?:\s+\S+){0,3}?\s+\S*(?:KT|MPS|KMH|NIL|\d{4}\/\d{4}|[AQ]\d{4})\b/.test(
        text.slice(index, index + 200),
      ),
  );
  return [
    ...others(text.slice(0, real[0]?.index)),
    ...real.flatMap(({ index, kind }, place) => {
      const stretch = text.slice(index, real[place + 1]?.index);
      const length = LENGTH_OF[kind](stretch);
      return [{ kind, text: stretch.slice(0, length).trim() }, ...others(stretch.slice(length))];
    }),
  ];
}
