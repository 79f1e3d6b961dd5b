import { MENTION } from './runway-ends.ts';

export const UNIT = String.raw`(?:M|MTRS?|MTS|METERS|METRES|METROS|METRI|FT|FEET)\b`;
const NAME = '(?:TORA|TODA|ASDA|LDA)';
const LENGTH = String.raw`\d{3,5}(?: ?${UNIT})?`;

const REWORDED: [RegExp, string][] = [
  [/\bTKOF RUN AVBL\b(?: \(TORA\))?/g, 'TORA'],
  [/\bTKOF DIST AVBL\b(?: \(TODA\))?/g, 'TODA'],
  [/\bACCELERATE[ -]STOP DIST AVBL\b(?: \(ASDA\))?/g, 'ASDA'],
  [/\bLDG DIST(?: AVBL)?\b(?: \(LDA\))?/g, 'LDA'],
  [/(\d{3}) ?(?:['’]|(?:F|PIEDS|PIES|PIEDI|PES|FUSS)\b)/g, '$1FT'],
  // Neither a runway's dimensions nor the same length in the other unit is a cell of a table.
  [new RegExp(String.raw`\b${LENGTH} ?X ?\d{2,3}\b ?(?:${UNIT})?`, 'g'), ''],
  [/(\dM) ?\/ ?\d+ ?FT\b|(\dFT) ?\/ ?\d+ ?M\b/g, '$1$2'],
  // "END OF TORA IS 145M BEFORE THE THR" gives a place.
  [new RegExp(String.raw`\b(?:IS|AT) ${LENGTH} (?:BEFORE|BFR|AFTER|AFT|BEYOND)\b`, 'g'), 'BEYOND'],
  // Of an old figure and a new one, the new one counts. A bare change is not a figure.
  [new RegExp(String.raw`\b(?:FM|BY) \d+ ?(?:${UNIT})? TO(?= \d)`, 'g'), 'TO'],
  [new RegExp(String.raw`\b${LENGTH},? (?:IS )?(?:NOW|(?:CHG|[A-Z]+ED) TO)(?= \d{3})`, 'g'), 'TO'],
  [/\b(?:DECREASED|INCREASED|REDUCED|SHORTENED)(?= \d)/g, 'BY'],
  // A name may have a figure for each end, or one by day and another by night.
  [
    new RegExp(String.raw`((${NAME})[ :]+${LENGTH}) (?:(?:BY )?DAY|DRY|HJ|OR),?(?= \d{3})`, 'g'),
    '$1 $2',
  ],
  [new RegExp(String.raw`(?<=\d ?${UNIT}) AND(?= \d{3,5} ?${UNIT})`, 'g'), ''],
];

const FIGURES = String.raw`(?:(?:${NAME}[ /:=]+){1,4}${LENGTH}[ ,]*){1,4}`;
const RUNWAY_AFTER = new RegExp(String.raw`(${FIGURES})(FOR |ON )?(${MENTION})`, 'g');

/** A notice's plain wording, with each distance after its runway and its name. */
export function distanceWording(plain: string): string {
  const text = REWORDED.reduce((all, [words, others]) => all.replace(words, others), plain);
  const first = text.search(/RWY<\d/);
  const figuresLead = new RegExp(`${FIGURES}$`).test(text.slice(0, Math.max(0, first)));
  return text.replace(RUNWAY_AFTER, (all, figures, link, mention, at: number) => {
    const headsMore = new RegExp(`^[ :,-]*${NAME}`).test(text.slice(at + all.length));
    return figuresLead || (link && !headsMore) ? `. ${mention} ${figures}` : all;
  });
}
