import { MENTION } from './runway-ends.ts';
import { statementsOf, type Statement } from './statements.ts';
import { residue, subjectOf } from './subject.ts';
import { EQUIPMENT, LIMITS, OTHER_GROUND, PART, PROCEDURES, SERVICES, SOME } from './vocabulary.ts';
import { anyOf } from './wording.ts';

/** Common in English notices, and seldom words of another language. */
const ENGLISH = anyOf(
  `
  THE, OF, UP TO, CANNOT, AND, NOT, WITH, WITHIN, WILL, SHALL, MUST, SHOULD, THIS, THAT, THESE, THAN, WHEN, WHICH, HAVE, BEEN, INTO, ABOUT, OTHERS?, ONLY,
  FROM, DUE TO, UNTIL, DURING, BEFORE, AFTER, ABOVE, BELOW, OUTSIDE, NEAR, UPON, INSTEAD, NEW, NOW, USED?, OUT, OFF, LOW, HIGH, FLW, FOLLOWS?, WI, BTN,
  U/S, (?:ON|NO) (?:TEST|MAINT|ALTN), ALTERNATE, FOREIGN, MINIMUMS, PROCEDURE NA, HAZARDS?, FAILURE, PHASE, BUSINESS, MANAGER, AVBL, CLSD, [A-Z]*(?:AIL|CE|US|SE)ABLE, DAYS?, DAILY, NIGHT, TIMES, HOURS?, OPR HRS?, HRS? (?:OF|SER), MON-FRI, TUE, WED, THU, YEAR,
  READ, REFERS?, CHANGES?, CHG, AMEND\\w*, ADD, TRIGGER, CHECKLIST, CHARTS?, AIRCRAFT, RUNWAY, FLIGHTS?, TRAFFIC, TOWER, CRANES?, LIGHTS?,
  GROUND, WORKS?, SNOW, ICE, FIRE\\w+, BIRDS?, WILDLIFE, DISPLAY, EVENT, EXERCISES?, CAUTION, WARNING, FUEL, CUSTOMS, RESCUE, GLIDERS?,
  PILOTS, CREWS?, EXPECT, DELAYS?, REQUEST, NOTICE, PRIOR, PLEASE, SAFETY, SECURITY, EMERGENCY, HEIGHT, LEVEL, LINE, NUMBER, NORTH, SOUTH, EAST, WEST,
  [A-Z]+(?:ITY|ITIES|ARY|NCY|ORY), WEATHER, NOISE, AIRSPACE, [A-Z]{2,}(?:[ACEFINPRSU]TED|[CDFGHKLNRSVWXYZ]ED|FIED|[BELTY]LY), [A-Z]*(?:OW|CH|CK|Y|AT|HT|OLD|ARK|UMP|AIN)ING`,
  'g',
);
/** A notice is English if it has one such word for this many that are not known: names, mostly. */
const UNKNOWN_PER_ENGLISH = 5;

/** Abbreviations that notices in every language use. */
const SHARED = anyOf(
  'NOTAVBL, NOTAMN?, AIRAC, MILAIP, AMDT, AMSL, ELEV, COORD, INFO, SKED, APRX, EMERG, ITEM, METAR',
);
/** What a notice can be about while the airport stays open. */
const LESSER = [EQUIPMENT, PROCEDURES, SERVICES, OTHER_GROUND];
const KNOWN = [SHARED, ENGLISH, LIMITS, SOME, PART, ...LESSER];
const SUBJECT = new RegExp(
  [MENTION, String.raw`\bD?THR\b`, ...LESSER.map(({ source }) => source)].join('|'),
);

/** In plain Latin letters, a shorter word is mostly an abbreviation. */
const WORD = /\b[A-Z]{4,}\b|[A-Z]*[\u00c0-\u1fff][A-Z\u00c0-\u1fff]+|[\u3040-\ud7ff]{2,}/g;
/** Only an obstacle or an area is given a position or a height. */
const POSITION = /\b\d{4,6}(?:\.\d+)? ?[NS][ ,-]*\d{5}|\b(?:AGL|AMSL|HGT)\b/;
const ADDRESS = /(?<!\S)(?=\S{0,60}(?:WWW|HTTP|@|\(AT?\)))\S+/g;

const unknownIn = (words: string): string[] =>
  (residue(words).match(WORD) ?? []).filter((word) => KNOWN.every((list) => word.search(list) < 0));

/** Without a verb that is known, a light or a runway late in a sentence may be only its cause. */
function isOfSomethingLesser({ head, verb, tail }: Statement): boolean {
  if (POSITION.test(head)) return true;
  const { kind } = subjectOf(head, verb);
  if (verb && kind !== 'none') return kind !== 'unknown' && kind !== 'airport';
  // Chinese puts the verb first.
  const words = verb ? tail : head;
  const at = words.search(SUBJECT);
  const before = words.slice(0, at);
  return at >= 0 && !/\bAD\b/.test(before) && unknownIn(before).length === 0;
}

/**
 * Whether a notice is in a language that is not read, and has a sentence that may be about the
 * whole airport. Such a sentence could close it.
 */
export function hasUnreadLanguage(text: string, plain: string): boolean {
  const allowed = UNKNOWN_PER_ENGLISH * (text.toUpperCase().match(ENGLISH)?.length ?? 0);
  if ((plain.match(WORD)?.length ?? 0) <= allowed) return false;
  const words = plain.replace(ADDRESS, ' ');
  if (unknownIn(words).length <= allowed) return false;
  const statements = statementsOf(words);
  return statements.some((each, at) => {
    const said = `${each.head} ${each.tail}`;
    // After a light or an obstacle, figures say where it is, and a bare verb what ails it.
    const follows = /\d/.test(said) || (each.verb && !each.head);
    const continues =
      at > 0 && follows && !/\bAD\b/.test(said) && isOfSomethingLesser(statements[0]!);
    return !continues && unknownIn(said).length > 0 && !isOfSomethingLesser(each);
  });
}
