/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
};

/** Pilots type either spelling, and the sources use both. */
const OTHER_SPELLING = new Map([
  ['saint', 'st'],
  ['st', 'saint'],
  ['fort', 'ft'],
  ['ft', 'fort'],
  ['mount', 'mt'],
  ['mt', 'mount'],
  ['international', 'intl'],
  ['intl', 'international'],
  ['regional', 'rgnl'],
  ['rgnl', 'regional'],
]);

const APOSTROPHES = /['‘’ʻ`]/g;
const WORD = /[a-z0-9]+/g;

function fold(text: string): string {
  const lower = text.toLowerCase();
  if (!/[^ -~]/.test(lower)) return lower;
  return lower
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøđðþłı]/g, (letter) => PLAIN_LETTERS[letter]!);
}

/** The words of a query, without case, accents or punctuation. */
export const typedWords = (text: string): string[] =>
  fold(text).replace(APOSTROPHES, '').match(WORD) ?? [];

/** Every word that should find `text`: "Côte d'Azur" is found by "azur" and by "dazur". */
export function searchableWords(text: string): string[] {
  const words = new Set([...typedWords(text), ...(fold(text).match(WORD) ?? [])]);
  for (const word of [...words]) words.add(OTHER_SPELLING.get(word) ?? word);
  return [...words];
}

/** A code as the index holds it: "ES-0052" is "es0052". */
export const codeKey = (code: string): string => typedWords(code).join('');
