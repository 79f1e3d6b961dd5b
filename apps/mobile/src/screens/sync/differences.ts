import { formatQuantity, scaleOf } from '@turboprop/aero';
import type { RecordKind, RecordOf, UnitPrefs } from '@turboprop/domain';
import { topicsOf, type Topic } from './topics.ts';

/** What differs, and how it stands in each version. */
export type Difference = [topic: string, mine: string, theirs: string];

const ABSENT = '—';
const DIFFERS = 'Differs';
/** Past this, a list is one line. */
const MOST_PARTS = 3;
const MOST_EXTRA_DIGITS = 6;
const EXCERPT_CHARS = 40;

const same = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** Long texts are cut to where they part. */
function excerpts(texts: string[]): string[] {
  const [a = '', b = ''] = texts;
  if (Math.max(a.length, b.length) <= EXCERPT_CHARS) return texts;
  let common = 0;
  while (common < a.length && a[common] === b[common]) common++;
  const start = a.lastIndexOf(' ', Math.max(0, common - 10)) + 1;
  const from = common - start < EXCERPT_CHARS / 2 ? Math.min(start, common) : common - 10;
  const end = from + EXCERPT_CHARS;
  return texts.map(
    (text) => `${from > 0 ? '…' : ''}${text.slice(from, end)}${text.length > end ? '…' : ''}`,
  );
}

/** Figures get as many digits as it takes to tell them apart. */
function line(label: string, both: Topic['shown'][], units: UnitPrefs): Difference {
  for (let extra = 0; extra <= MOST_EXTRA_DIGITS; extra++) {
    const texts = both.map((shown) => {
      if (typeof shown !== 'object') return shown ?? ABSENT;
      const digits = scaleOf(shown.quantity, units).digits + extra;
      return formatQuantity(shown.value, shown.quantity, units, { digits });
    });
    if (texts[0] !== texts[1]) return [label, ...(excerpts(texts) as [string, string])];
  }
  return [label, DIFFERS, DIFFERS];
}

/** Parts are matched by label, so that a removed seat does not shift the rest. */
function byLabel(parts: Topic[] = []): Map<string, Topic> {
  const found = new Map<string, Topic>();
  for (const part of parts) {
    let label = part.label;
    for (let n = 2; found.has(label); n++) label = `${part.label} (${n})`;
    found.set(label, part);
  }
  return found;
}

function compare(
  label: string,
  a: Topic | undefined,
  b: Topic | undefined,
  units: UnitPrefs,
): Difference[] {
  const [partsA, partsB] = [byLabel(a?.parts), byLabel(b?.parts)];
  const inBoth = (name: string) => partsA.has(name) && partsB.has(name);
  const lines = [...new Set([...partsA.keys(), ...partsB.keys()])]
    .filter((name) => !same(partsA.get(name), partsB.get(name)))
    // The arm of an item that only one version has adds nothing to its weight.
    .filter((name, _, all) => inBoth(name) || !all.some((item) => name === `${item}, arm`))
    .flatMap((name) => compare(name, partsA.get(name), partsB.get(name), units));
  return lines.length > 0 && lines.length <= MOST_PARTS
    ? lines
    : [line(label, [a?.shown, b?.shown], units)];
}

/** A line for each thing in which two versions of a record differ, in the pilot's words and units. */
export function differences<K extends RecordKind>(
  kind: K,
  mine: RecordOf<K>,
  theirs: RecordOf<K>,
  units: UnitPrefs,
): Difference[] {
  const [own, other] = [topicsOf(kind, mine), topicsOf(kind, theirs)];
  const fields: Record<string, unknown>[] = [mine, theirs];
  const differs = (field: string) => !same(fields[0]![field], fields[1]![field]);
  const lines = Object.entries(own).flatMap(([field, topic]) =>
    topic && differs(field) ? compare(topic.label, topic, other[field]!, units) : [],
  );
  const unnamed = Object.keys({ ...mine, ...theirs }).some(
    (field) => !(field in own) && differs(field),
  );
  return unnamed ? [...lines, ['Other details', DIFFERS, DIFFERS]] : lines;
}
