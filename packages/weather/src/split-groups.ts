/** The groups whose loss, or whose remainder read alone, would change a figure. */
const WHOLE_GROUP = new RegExp(
  `^(?:${[
    String.raw`(?:\d{3}|VRB)\d{2,3}(?:G\d{2,3})?(?:KT|MPS)`,
    String.raw`[0-3]\d\dV[0-3]\d\d`,
    String.raw`(?:T[XN])?M?\d\d/(?:M?\d\d|\d{4}Z)`,
    String.raw`P?\dSM|10SM`,
    String.raw`[AQ]\d{4}`,
    String.raw`(?:BKN|OVC|VV)\d{3}`,
    String.raw`FZ(?:RA|DZ)`,
    'R/SNOCLO',
  ].join('|')})$`,
);
const GUST_APART = /\b((?:\d{3}|VRB)\d{2,3})(KT|MPS)? G(?:UST[A-Z]*)? ?(\d{2,3})(?: ?(KT|MPS))?\b/g;

/** A report's groups, with any that a space or a line break has split put together again. */
export function groupsOf(report: string): string[] {
  const words = report
    .replace(
      GUST_APART,
      (_, wind, unit, gust, gustUnit) => `${wind}G${gust}${unit ?? gustUnit ?? ''}`,
    )
    .split(' ')
    .filter(Boolean);
  const groups: string[] = [];
  for (let at = 0; at < words.length; at++) {
    const [word = '', next = ''] = [words[at], words[at + 1]];
    // Whether an M by itself is a minus sign is for the reader of temperatures to judge.
    const joins = next !== '' && word !== 'M' && WHOLE_GROUP.test(word + next);
    groups.push(joins ? word + next : word);
    if (joins) at++;
  }
  return groups;
}
