import { onBoth, type Effect, type Effects } from './effect.ts';
import { MENTION } from './runway-ends.ts';
import type { Statement } from './statements.ts';
import { AFTERTHOUGHT, residue, type Subject } from './subject.ts';
import { LIMITS, PART, SOME } from './vocabulary.ts';

const TKOF = /\bTKOF\b/;
const LDG = /\bLDG\b/;
const EXCEPTED = /\bEXC((?:[ ,/]+(?:FOR|AND|TAX|XNG|TKOF|LDG)\b)+)(?=$| ?[,)]| DLY| DUE)/;
const EVERYONE = /\b(?:IFR|VFR)(?: AND |\/)(?:IFR|VFR)\b|\b(?:ALL|ANY) TYPES?\b/g;
const SUPPOSED = new RegExp(
  String.raw`\b(?:WHEN\w*|WHILE|IF|CASE OF|EVENT OF|DURING|DRG|BEFORE|BFR) (?:THE )?(?:${MENTION}|AD)(?: IS)?$`,
);
/** In "CLSD UNTIL CNL" or "CLSD, ALL FLT CNL", it is not the closure that is cancelled. */
const STILL_STANDS = /,|\b(?:DUE|NOT|UNTIL|TILL?|UNLESS|IF|MAY|CAN|FLT|OPS|TFC|TKOF|LDG|PROC)\b/;
const FROM_SUBJECT = new RegExp(String.raw`(?:${MENTION}|\bAD\b).*`);

/** "NOT AVBL FOR PARKING" forbids one use, where "CLSD FOR AIRSHOW" gives a cause. */
const USE = /^WITH\b|^FOR\b.*\b(?:PARKING|PRKG|STOPS?|STAYS?|REFUEL\w*|TKOF|LDG)$/;
/** Those whom a closure is for may open its sentence, or follow it as an aside. */
const USERS_FIRST =
  /^(?:FOR [^,:<]*\b(?:ACFT|FLT|TFC)\b[^,:<]*|(?:CODE|CAT) \w+ ACFT)(?=[ ,:]+(?:RWY<|AD\b))/;
const USERS_ASIDE = /^[(,] ?(?:FOR |TO )?(?:JET|HEAVY|CODE \w|CAT \w) ACFT ONLY\b/;

const IN_USE = /^(?:ALL )?(?:ACFT|FLT|TFC) (?:TO|SHALL|WILL) USE RWY<[^>]+>$/;
const STRETCH = /\b(?:FIRST|LAST) \d+ ?(?:M|FT) (?:OF )?RWY<[^>]*>$/;
const NOT_YET = /\b(?:EXC|NOT|WILL|EXP|EXPECTED|UNTIL|TILL?|AFTER|AFT)\b/;

/** The effect falls on the one movement that the words name, or else on both. */
const onMovementsIn = (words: string, effect: Effect): Effects => ({
  takeoff: TKOF.test(words) || !LDG.test(words) ? effect : 'harmless',
  landing: LDG.test(words) || !TKOF.test(words) ? effect : 'harmless',
});

/** Whether the words after a closure keep it to some users. "FOR" may give a purpose instead. */
function isForSome(scope: string, verb: Statement['verb']): boolean {
  if (SOME.test(scope)) return true;
  if (!residue(scope)) return false;
  const narrows = /^TO\b|^FOR\b.*\b(?:ACFT|FLT|TFC)\b|^(?:ACFT|FLT|TFC) WITH\b/.test(scope);
  return narrows || (verb === 'NOTAVBL' && USE.test(scope));
}

function closure({ head, verb, tail }: Statement, { kind, words }: Subject): Effects {
  const scope = tail.split(AFTERTHOUGHT)[0]!.replace(EVERYONE, '').trim();
  const said = `${words} ${scope}`;
  // Before the subject of CLSD stands a heading or a cause, which says nothing of what is closed.
  const subject = (verb === 'CLSD' && FROM_SUBJECT.exec(words)?.[0]) || words;
  const onlyTaxiing = /\b(?:TAX|XNG)\b/.test(said) && !TKOF.test(said) && !LDG.test(said);
  const sometimes = /\b(?:WHEN|IF|UNLESS)\b/.test(`${words} ${tail.split(/\bEXC\b|,/)[0]}`);
  const users = `${subject} ${USERS_FIRST.exec(head)?.[0] ?? ''} ${USERS_ASIDE.exec(tail)?.[0] ?? ''}`;
  const part = PART.test(said) || STRETCH.test(head);
  if (part || SOME.test(users) || isForSome(scope, verb) || onlyTaxiing || sometimes) {
    return onMovementsIn(said, 'limited');
  }
  if (residue(subject)) {
    // The other words may be the airport's name, or else a kind of equipment that is not known.
    if (kind !== 'airport') return onBoth(verb === 'CLSD' ? 'limited' : 'unread');
    if (verb !== 'CLSD') return onBoth('harmless');
  }
  const excepted = EXCEPTED.exec(tail)?.[1] ?? '';
  if (TKOF.test(excepted) && LDG.test(excepted)) return onBoth('limited');
  const { takeoff, landing } = onMovementsIn(said, 'closed');
  return {
    takeoff: TKOF.test(excepted) ? 'harmless' : takeoff,
    landing: LDG.test(excepted) ? 'harmless' : landing,
  };
}

/** "AVBL FOR TKOF ONLY" closes the runway to all else. */
export function soleUse(words: string): Effects | undefined {
  const said = words.split(AFTERTHOUGHT)[0]!;
  const sole = /\b(?:ONLY|LTD TO)\b/.test(said) && /\b(?:TKOF|LDG|TAX)\b/.test(said);
  if (!sole || residue(said.replace(/\b(?:ONLY|LTD|USED)\b/g, ''))) return undefined;
  return {
    takeoff: TKOF.test(said) ? 'harmless' : 'closed',
    landing: LDG.test(said) ? 'harmless' : 'closed',
  };
}

/** What a statement does to its subject, which is a runway, a movement on one, or the airport. */
export function verdictOn(statement: Statement, subject: Subject): Effects {
  const { verb, tail } = statement;
  const said = `${subject.words} ${tail}`;
  if (verb === 'CLSD' || verb === 'NOTAVBL') {
    // A closure that is called off for some hours still holds for the others.
    const [before = '', ...after] = tail.split(/\bCNL\b/);
    if (/^CNL\b/.test(subject.words) || (after.length > 0 && !STILL_STANDS.test(before))) {
      return onBoth(/\d{4} ?- ?\d{4}/.test(said) ? 'limited' : 'harmless');
    }
    return SUPPOSED.test(subject.words) ? onBoth('harmless') : closure(statement, subject);
  }
  const sole = soleUse(said);
  if (sole) return sole;
  if (subject.kind === 'airport') {
    return onBoth(
      /\b(?:AD (?:USE |IS |OPS )?LTD|PPR|ONLY|ALL SFC WIP)\b/.test(said) ? 'limited' : 'harmless',
    );
  }
  if (/\bWIP (?:MOWING|GRASS CUTTING) ADJ/.test(said)) return onBoth('harmless');
  if (LIMITS.test(said)) return onBoth('limited');
  if (!verb) return onBoth(IN_USE.test(said.trim()) ? 'harmless' : 'unread');
  const whole =
    verb === 'OPN'
      ? ![PART, SOME, NOT_YET].some((words) => words.test(said))
      : !residue(said) && TKOF.test(said) === LDG.test(said) && !/\bTAX\b/.test(said);
  return onBoth(whole ? 'harmless' : 'limited');
}
