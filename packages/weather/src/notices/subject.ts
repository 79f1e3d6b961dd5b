import { MENTION } from './runway-ends.ts';
import { divide, type Statement } from './statements.ts';
import {
  EQUIPMENT,
  FILLER,
  OTHER_GROUND,
  PART,
  PLACE,
  PROCEDURES,
  SERVICES,
} from './vocabulary.ts';

/** What a statement is about, and the words that say so. */
export interface Subject {
  kind: 'runway' | 'airport' | 'movement' | 'procedure' | 'other' | 'unknown' | 'none';
  words: string;
}

export const NO_SUBJECT: Subject = { kind: 'none', words: '' };

/** From here on, the words after a verb give a cause or an exception, and no longer its scope. */
export const AFTERTHOUGHT =
  /\b(?:DUE|EXC|REF|SEE|CTC|CONTACT|BUT)\b|\bFOR (?:\w+ )?(?:MAINT|WORK|WIP|REPAIR|CONST|INSP|EVENT|FESTIVAL|DISPLAY|COMPETITION)|(?<!FOR |TO )\b(?:TAX|XNG) RWY<|\((?!\d|[A-Z]+ \d)|,(?! ?(?:TKOF|LDG|TAX)\b)/;

const MENTIONS = new RegExp(MENTION, 'g');
const ENDS_IN_EQUIPMENT = new RegExp(`${EQUIPMENT.source}$`);
/** "RWY 09 AND ILS", but not "RWY 09 AND APCH LGT", which are two kinds of light. */
const WITH_ITS_AIDS = new RegExp(`^${MENTION} AND (?:ALL|ITS|ASSOCIATED|RELATED|ILS)\\b`);
const ON_RUNWAY = new RegExp(String.raw`\b(?:ON|ALONG) (?:\w+ OF )?${MENTION}(?=,| AND\b)`);
const RUNWAY = new RegExp(String.raw`${MENTION}|\bD?THR\b`);

/** What is left of some words without their runways, punctuation and filler. */
export const residue = (words: string): string =>
  words
    .replace(MENTIONS, ' ')
    .replace(FILLER, ' ')
    .replace(/[\s,:()/&+'"*-]+/g, ' ')
    .trim();

const isBareRunway = (words: string) => RUNWAY.test(words) && !residue(words);

const isAid = (words: string) => EQUIPMENT.test(words) || PROCEDURES.test(words);

/** Lights and procedures fail, but they are not closed. */
const mayBeRunway = (words: string, verb: Statement['verb']) => verb === 'CLSD' || !isAid(words);

/** The subject of "DUE ILS WORKS RWY 09" is the runway, and that of "DUE WIP ILS RWY 09" the aid. */
function afterCause(words: string): string {
  const [, head] = divide(`DUE${words}`);
  const [, word = '', runway] = /(\w+) (RWY<[^>]*>) *$/.exec(head) ?? [];
  const owned =
    isAid(word) || [OTHER_GROUND, PLACE].some((kind) => kind.test(head)) || !residue(word);
  return runway && !owned ? runway : head;
}

function withoutAsides(head: string): string {
  const [before = '', cause] = head.split(/\bDUE\b(.*)/);
  const opens = cause !== undefined && !residue(before) && !RUNWAY.test(before);
  const words = opens ? afterCause(cause) : before + (cause?.match(/,.*/)?.[0] ?? '');
  return words.replace(/\([^)]*\)/g, (aside) =>
    PART.test(aside) ? ' PART ' : EQUIPMENT.test(aside) || /RWY<\d/.test(aside) ? aside : ' ',
  );
}

/** The words before any that say where: "TWY A" of "TWY A BTN RWY<09> AND TWY B". */
function nounOf(phrase: string, verb: Statement['verb']): string {
  const place = phrase.search(PLACE);
  const noun = place <= 0 ? phrase : phrase.slice(0, place);
  // "RWY 09 USED AS TWY" and "TKOF WITH RVR BLW 550M" are about their first words.
  if (!/^(?:RWY<|TKOF\b|LDG\b)/.test(noun)) return noun;
  const first = noun.split(/ (?:LTD|WIP|ONLY|AS|TO|WITH)\b/)[0]!;
  // So is "RWY 09 SHUT FOR LGT WORKS", where something is said before the reason.
  const said = first.split(/ (?:FOR|POR|POUR|PER|WEGEN)\b|,(?= [A-Z]+ [A-Z]+)/)[0]!;
  return residue(said) && !verb ? said : first;
}

function kindOf(noun: string, verb: Statement['verb']): Subject['kind'] | undefined {
  if (OTHER_GROUND.test(noun)) return 'other';
  if (mayBeRunway(noun, verb) && RUNWAY.test(noun)) return 'runway';
  if (isAid(noun)) return PROCEDURES.test(noun) ? 'procedure' : 'other';
  if (SERVICES.test(noun)) return 'other';
  if (/\bAD\b/.test(noun)) return 'airport';
  return /\b(?:TKOF|LDG)\b/.test(noun) ? 'movement' : undefined;
}

export function subjectOf(head: string, verb: Statement['verb']): Subject {
  // In "RWY 16 LTD, NOT AVBL FOR TKOF", the verb says what the limit is.
  const whole = withoutAsides(verb ? head.replace(/\bLTD[ ,:-]*$/, '') : head).trim();
  if (verb === 'NOTAVBL' && WITH_ITS_AIDS.test(whole)) return { kind: 'runway', words: whole };
  if (verb === 'NOTAVBL' && ENDS_IN_EQUIPMENT.test(whole)) return { kind: 'other', words: whole };
  // In "CRANE ERECTED AT THR, RWY 09 CLSD", the verb belongs to the last phrase alone.
  const last = whole
    .split(/[,:](?= ?\w)| - /)
    .pop()!
    .trim();
  const standsAlone = verb && (isBareRunway(last) || /\b(?:^|AND )AD(?: AD)?$/.test(last));
  const words = standsAlone && mayBeRunway(whole, verb) ? last : whole;
  // "RWY 09 AND TWY A CLSD" closes both.
  const phrases = nounOf(words, verb).split(/\bAND\b|[,&]/);
  const listed = phrases.filter(isBareRunway).join(' ').trim();
  if (listed && mayBeRunway(words, verb) && phrases.some((each) => OTHER_GROUND.test(each))) {
    return { kind: 'runway', words: listed };
  }
  // "APCH AND LDG RWY 09 PROHIBITED" is about more than a procedure.
  const moves = phrases.some((each) => /\b(?:TKOF|LDG)\b/.test(each) && !residue(each));
  if (verb === 'NOTAVBL' && moves && !EQUIPMENT.test(nounOf(words, verb))) {
    return { kind: RUNWAY.test(words) ? 'runway' : 'movement', words };
  }
  // A thing that is not known, on the runway, is not excused by the sign that it lies near.
  const place = verb ? words : (ON_RUNWAY.exec(words)?.[0] ?? words);
  const kind = kindOf(nounOf(words, verb), verb) ?? kindOf(place, verb);
  return { kind: kind ?? (residue(words) ? 'unknown' : 'none'), words };
}
