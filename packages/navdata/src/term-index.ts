/**
 * A sorted list of terms, each with the rows that hold it. It is stored ready for a binary search,
 * one "term row row …" line per term, so the first search has no index to build.
 */
export interface TermIndex {
  /** The positions of the terms that start with `prefix`, `to` excluded. */
  span(prefix: string): Span;
  rowsAt(position: number): readonly number[];
  /** Grows with the number of rows in a span. Counting stops once it passes `enough`. */
  weight(span: Span, enough: number): number;
}

export interface Span {
  from: number;
  to: number;
  /** The rows that hold the prefix itself as a term. */
  exact: readonly number[];
}

const RADIX = 36;
const NO_ROWS: readonly number[] = [];

/** Sorts after every letter and digit. */
const PAST_LAST = '~';

/** `terms` are lower-case letters and digits. */
export function encodeTermIndex(entries: Iterable<[term: string, row: number]>): string {
  const rowsOf = new Map<string, Set<number>>();
  for (const [term, row] of entries) rowsOf.set(term, (rowsOf.get(term) ?? new Set()).add(row));
  return [...rowsOf]
    .map(([term, rows]) => [term, ...[...rows].map((row) => row.toString(RADIX))].join(' '))
    .sort()
    .join('\n');
}

export function openTermIndex(text: string): TermIndex {
  const lines = text === '' ? [] : text.split('\n');
  const decoded = new Array<number[] | undefined>(lines.length);

  function firstAtLeast(key: string, low: number): number {
    let high = lines.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (lines[middle]! < key) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  const rowsAt = (position: number) =>
    (decoded[position] ??= lines[position]!.split(' ')
      .slice(1)
      .map((row) => parseInt(row, RADIX)));

  function span(prefix: string): Span {
    const from = firstAtLeast(prefix, 0);
    const first = lines[from];
    if (!first?.startsWith(prefix)) return { from, to: from, exact: NO_ROWS };
    return {
      from,
      to: lines[from + 1]?.startsWith(prefix) ? firstAtLeast(prefix + PAST_LAST, from) : from + 1,
      exact: first[prefix.length] === ' ' ? rowsAt(from) : NO_ROWS,
    };
  }

  return {
    rowsAt,
    span,
    weight({ from, to }, enough) {
      let total = 0;
      for (let position = from; position < to && total <= enough; position++) {
        total += lines[position]!.length;
      }
      return total;
    },
  };
}
