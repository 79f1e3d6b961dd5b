import type { Span, TermIndex } from './term-index.ts';
import { typedWords } from './words.ts';

/** Rows are stored most important first, so a lower row number is a better match. */
export interface SearchSource {
  codes: TermIndex;
  words: TermIndex;
  /** The row's searchable words, each with a space before and after it. */
  wordsOf(row: number): string;
}

const LONGEST_QUERY = 100;

/** Adds to `best`, which stays sorted and at most `limit` long, each row of a span that passes. */
function keepLowest(
  best: number[],
  limit: number,
  index: TermIndex,
  { from, to }: Span,
  passes: (row: number) => boolean,
): void {
  for (let position = from; position < to; position++) {
    const rows = index.rowsAt(position);
    for (let i = 0; i < rows.length; i++) {
      const row = rows[i]!;
      if (best.length === limit && row >= best[limit - 1]!) break;
      if (best.includes(row) || !passes(row)) continue;
      let place = Math.min(best.length, limit - 1);
      for (; place > 0 && best[place - 1]! > row; place--) best[place] = best[place - 1]!;
      best[place] = row;
    }
  }
}

/** The typed word with the fewest rows, which are then the only candidates. */
function rarest(index: TermIndex, typed: string[]): { word: string; span: Span } {
  let least = Infinity;
  let best = { word: typed[0]!, span: index.span(typed[0]!) };
  if (typed.length === 1) return best;
  for (const word of [...typed].sort((a, b) => b.length - a.length)) {
    const span = index.span(word);
    const weight = index.weight(span, least);
    if (weight < least) [least, best] = [weight, { word, span }];
  }
  return best;
}

/** Exact codes come first, then whole words, then the starts of codes and words. */
export function searchRows(source: SearchSource, query: string, limit: number): number[] {
  const { codes, words, wordsOf } = source;
  const typed = query.length > LONGEST_QUERY ? [] : typedWords(query);
  if (typed.length === 0 || limit < 1) return [];

  const key = typed.join('');
  const codeSpan = codes.span(key);
  const found = codeSpan.exact.slice(0, limit);
  const { word, span } = rarest(words, typed);
  // A whole code, the commonest query, usually leaves nothing else to look through.
  if (span.from === span.to && found.length > 0 && codeSpan.to - codeSpan.from === 1) return found;

  const others = typed.filter((other) => other !== word);
  const isNew = (row: number) => !found.includes(row);
  const holds = (row: number, ending: string) =>
    isNew(row) && others.every((other) => wordsOf(row).includes(` ${other}${ending}`));

  // A word of one or two letters is far more often the start of a longer one.
  if (key.length > 2) {
    for (const row of span.exact) {
      if (found.length === limit) break;
      if (holds(row, ' ')) found.push(row);
    }
  }

  const room = limit - found.length;
  if (room === 0) return found;
  const started: number[] = [];
  keepLowest(started, room, words, span, (row) => holds(row, ''));
  if (typed.length === 1) keepLowest(started, room, codes, codeSpan, isNew);
  return found.concat(started);
}
