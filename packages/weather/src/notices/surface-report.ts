import { conditionOfCode, DRY_RUNWAY, type RunwayCondition } from '@turboprop/domain';
import { ALL_RUNWAYS, END, endName, endsIn, MENTION, reciprocal } from './runway-ends.ts';
import { anyOf } from './wording.ts';

/** A FICON (US), an RSC (Canada) or a SNOWTAM, for one runway. */
export interface SurfaceReport {
  ends: string[];
  /** `null` where the report could not be read. */
  condition: RunwayCondition | null;
  /** Snow or ice lies on too little of the runway for a code. */
  patchy: boolean;
}

const THIRDS = String.raw`(?:[0-6]|NR) ?/ ?(?:[0-6]|NR) ?/ ?(?:[0-6]|NR)(?![\d/])`;
const START = new RegExp(
  [
    String.raw`(?<!(?:BTN|AND|FM|TO|OF) )${MENTION}(?: (?:FICON|RSC|SFC COND\w*|RWYCC|RCC)\b|:? (?=${THIRDS}|(?:IS |\d+ ?(?:PCT|%) )?(?:COVERED|CONTAMINATED)|IS WET\b))`,
    String.raw`\bRSC (?:${END}(?:/${END})?|${MENTION})`,
    String.raw`\b\d{8} (?:C\) ?)?(?:${END}|${MENTION})(?= (?:[D-G]\) ?)?(?:\w+ ?/|NIL))`,
  ].join('|'),
  'g',
);
const CONTAMINANT = anyOf(
  'SN, SNOW, ICE, ICY, SLUSH, FROST, RIME, WATER, MUD, ASH, FLOODED, SLIPPERY, WINTER, CONTAMINATED',
);
/** What lies beside the runway, or was put on it to help. */
const ASIDE =
  /\b(?:SN|SNOW) ?(?:BANKS?|REMOVAL)|\bNO STANDING WATER\b|\bREMAINDER\b.*|\bDE-?ICED?\b/g;
/** Up to this share of a runway may be covered while it still counts as dry. */
const PATCHY_PCT = 25;
const BRAKING_CODES = { NIL: 0, POOR: 1, 'MEDIUM TO POOR': 2, MEDIUM: 3, 'GOOD TO MEDIUM': 4 };

/** "RWY 09 COVERED WITH ICE AND CLSD" says more than its surface. */
const CLOSURE = /(?<=,| AND )(?:(?! AND )[^,]){0,40}\bCLSD\b.*|\b(?:AD )?CLSD$/;
const REDUCED = /(RWY<[^>]+>) (?:LDA )?REDUCED TO/g;

/** A report is given for one direction, but the surface is that of both. */
const bothEnds = (ends: string[]) => [...new Set(ends.flatMap((end) => [end, reciprocal(end)]))];

function readCondition(report: string): Omit<SurfaceReport, 'ends'> {
  const braking = /\bBA (NIL|POOR|MEDIUM TO POOR|MEDIUM|GOOD TO MEDIUM)\b/.exec(report)?.[1];
  const codes = (
    new RegExp(`(?<![\\d/]|[E-H]\\) ?)${THIRDS}`).exec(report)?.[0].match(/\d/g) ?? []
  ).map(Number);
  if (codes.length > 0) {
    if (braking) codes.push(BRAKING_CODES[braking as keyof typeof BRAKING_CODES]);
    return { condition: conditionOfCode(Math.min(...codes)), patchy: false };
  }
  if (braking === 'NIL') return { condition: conditionOfCode(0), patchy: false };
  const lying = report.replace(ASIDE, ' ');
  const wet = /\b(?:WET|DAMP)\b(?! (?:SN|ICE))/.test(lying);
  // Before 2021 a SNOWTAM gave deposits as digits: 3 and above are frozen.
  if (braking || CONTAMINANT.test(lying) || /\bF\) ?[\w/]*[3-9]/.test(lying)) {
    const shares = [...lying.matchAll(/(\d+) ?(?:PCT|%)/g)].map(([, pct]) => Number(pct));
    const patchy =
      !braking && shares.length > 0 && shares.reduce((sum, pct) => sum + pct) <= PATCHY_PCT;
    return { condition: { surface: !patchy ? 'contaminated' : wet ? 'wet' : 'dry' }, patchy };
  }
  if (wet || /\bF\) ?[\w/]*[12]/.test(lying))
    return { condition: { surface: 'wet' }, patchy: false };
  return { condition: /\bDRY\b|\bF\) ?NIL/.test(lying) ? DRY_RUNWAY : null, patchy: false };
}

/** The surface reports in a notice's plain wording, and the wording that is left without them. */
export function surfaceReportsIn(plain: string): { reports: SurfaceReport[]; rest: string } {
  const starts = [...plain.matchAll(START)];
  let rest = plain.slice(0, starts[0]?.index);
  const reports = starts.map(({ 0: start, index }, at) => {
    const body = plain.slice(index + start.length, starts[at + 1]?.index);
    const stop = body.search(/\.(?!\d)| RWY</);
    const report = stop < 0 ? body : body.slice(0, stop);
    const named = start.includes('RWY<')
      ? endsIn(start)
      : start
          .replace(/^\d{8}/, '')
          .match(/\d+[LRCGTW]?/g)!
          .map(endName);
    const ends = named.length > 0 ? bothEnds(named) : [ALL_RUNWAYS];
    const closure = CLOSURE.exec(report)?.[0].trim();
    if (closure) rest += `. ${closure.replace(/^(?=(?:IS )?CLSD)/, `RWY<${named.join('/')}> `)}`;
    if (stop >= 0) rest += `. ${body.slice(stop)}`;
    return { ends, ...readCondition(report) };
  });
  // A SNOWTAM's "RWY 09 REDUCED TO 1450" is the length that has been cleared.
  const declared = (_: string, mention: string) =>
    `RWY<${bothEnds(endsIn(mention)).join('/')}> TORA LDA`;
  return { reports, rest: reports.length > 0 ? rest.replace(REDUCED, declared) : rest };
}
