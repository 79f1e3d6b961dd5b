import { gravest, onBoth, type Effect, type Effects } from './effect.ts';
import { ALL_RUNWAYS, endsIn } from './runway-ends.ts';
import { statementsOf, type Statement } from './statements.ts';
import { AFTERTHOUGHT, NO_SUBJECT, residue, subjectOf, type Subject } from './subject.ts';
import { soleUse, verdictOn } from './verdict.ts';
import { ALL_FLYING, EQUIPMENT, OBSTRUCTS, SHORTENS, SOME } from './vocabulary.ts';

/** What one statement does to some runway ends. */
export interface Restriction extends Effects {
  ends: string[];
  /** It names the grass runway, which may lie beside a paved one of the same number. */
  grass?: boolean;
}

/** What the statements before this one were about. */
interface Context {
  topic: Subject;
  ends: string[];
  /** A US procedure's notice, which says all that it says of that procedure. */
  ofProcedure: boolean;
}

const GRASS = /\b(?:GRASS|TURF|UNPAVED) RWY|> \(?(?:GRASS|TURF)\b/;
const AIRPORT_HOURS =
  /\bAD (?:[A-Z]+ ){0,2}(?<!ATS |ATC |TWR |AFIS |FUEL |HANDLING )(?:HRS?|HOURS)\b|\b(?:HRS?|HOURS) (?:OF \w+ )?OF AD\b/;
const HEADS_LIMITS = /^(?:(?:UN)?PAVED |GRASS )?RWY<[^>]*> (?:USE )?LTD\b/;
const BOTH_MOVEMENTS = /^(?:ALL )?(?:TKOF|LDG)(?: AND | OR |\/)(?:TKOF|LDG)\b/;
const FLYING = /\b(?:FLT|OPS|TFC|ACFT)$/;
const MORE_HOURS = /\b(?:EXTE?N?DE?D|EXTED|EXTENSION|ADDN|ADDITIONAL|H24)\b/;

const firstOf = (...choices: string[][]): string[] =>
  choices.find((ends) => ends.length > 0) ?? [ALL_RUNWAYS];

/** A verb with nothing before it is about what follows it, or else about the last subject. */
function resolveSubject({ head, verb, tail, opensSentence }: Statement, topic: Subject): Subject {
  const subject = subjectOf(head, verb);
  if (subject.kind !== 'none' || !verb) return subject;
  const scope = /^(?:FOR|TO|BTN|FM|VIA)\b/.test(tail) ? '' : tail.split(AFTERTHOUGHT)[0]!;
  const after = subjectOf(scope, verb);
  if (topic.kind === 'none' || (opensSentence && after.kind === 'runway')) return after;
  return { kind: topic.kind, words: topic.kind === 'unknown' ? topic.words : '' };
}

/** Whether words about a runway or a movement only continue what was said of something else. */
function isInPassing(statement: Statement, { kind, words }: Subject, context: Context) {
  const { verb, head, opensSentence } = statement;
  if (verb === 'CLSD' || verb === 'NOTAVBL') return false;
  if (context.topic.kind === 'procedure') {
    const startsAfresh = opensSentence && /^RWY<\d[^>]*>(?: [A-Z]|$)/.test(head);
    return context.ofProcedure || !startsAfresh || (!verb && !residue(head));
  }
  if (verb) return false;
  if (context.topic.kind === 'other' && !words.startsWith('RWY<')) return true;
  if (endsIn(words).length > 0 || soleUse(head)) return false;
  if (context.topic.kind === 'none' && BOTH_MOVEMENTS.test(head)) return false;
  return kind === 'movement' ? !/\bLTD\b/.test(words) : context.ends.length > 0;
}

function restrictionsOf(statement: Statement, subject: Subject, context: Context): Restriction[] {
  const { head, verb, tail } = statement;
  const mentioned = endsIn(`${head} ${tail}`);
  const unread = { ends: mentioned, ...onBoth('unread') };
  switch (subject.kind) {
    case 'airport': {
      const effects = verdictOn(statement, subject);
      const restricts = gravest([effects.takeoff, effects.landing]) !== 'harmless';
      if (restricts) return [{ ends: [ALL_RUNWAYS], ...effects }];
      return context.topic.kind === 'procedure' ? [] : [unread];
    }
    case 'runway':
    case 'movement': {
      if (isInPassing(statement, subject, context)) return [];
      const ends = /\b(?:ALL|BOTH) RWY<>/.test(head)
        ? [ALL_RUNWAYS]
        : firstOf(endsIn(subject.words), head.includes('RWY<>') ? [] : mentioned, context.ends);
      return [{ ends, ...verdictOn(statement, subject), grass: GRASS.test(head) }];
    }
    case 'unknown':
    case 'none':
      if (context.topic.kind === 'procedure' || EQUIPMENT.test(tail)) return [];
      // Some kind of flying is forbidden on a runway.
      if (verb === 'NOTAVBL' && FLYING.test(head)) return [{ ...unread, ...onBoth('limited') }];
      // Something is closed, and it may be the airport under its name.
      if (verb === 'CLSD' && context.topic.kind === 'none') {
        return [{ ...unread, ends: firstOf(mentioned) }];
      }
      return [unread];
    default:
      return [];
  }
}

/** What each statement of a notice, in plain wording, does to the runways that it is about. */
export function restrictionsIn(plain: string): Restriction[] {
  const named = endsIn(plain);
  const restrictions: Restriction[] = [{ ends: named, ...onBoth('harmless') }];
  const context: Context = {
    topic: NO_SUBJECT,
    ends: [],
    ofProcedure: /^(?:IAP|SID|STAR|ODP|VFP)\b/.test(plain),
  };
  for (const statement of statementsOf(plain)) {
    const said = `${statement.head} ${statement.tail}`;
    const subject = resolveSubject(statement, context.topic);
    const mentioned = endsIn(said);
    if (SHORTENS.test(said) || OBSTRUCTS.test(said)) {
      restrictions.push({ ends: firstOf(mentioned, context.ends, named), ...onBoth('limited') });
    }
    if (HEADS_LIMITS.test(statement.head) && !statement.verb && !context.ofProcedure) {
      restrictions.push({ ends: firstOf(mentioned, named), ...onBoth('limited') });
    }
    if (statement.verb === 'NOTAVBL' && ALL_FLYING.test(statement.head) && !context.ofProcedure) {
      restrictions.push({ ends: firstOf(mentioned, context.ends), ...onBoth('limited') });
    }
    if (AIRPORT_HOURS.test(said) && !/^AD(?: AD)?$/.test(subject.words)) {
      // Opening hours are not read, and the days that they call closed are not every day.
      if (!MORE_HOURS.test(said)) restrictions.push({ ends: [ALL_RUNWAYS], ...onBoth('limited') });
      context.topic = { kind: 'other', words: '' };
      continue;
    }
    restrictions.push(...restrictionsOf(statement, subject, context));
    if (mentioned.length > 0) context.ends = firstOf(endsIn(subject.words), mentioned);
    const isTopic = subject.kind !== 'none' && (subject.kind !== 'unknown' || statement.verb);
    if (isTopic && (context.topic.kind !== 'procedure' || statement.verb === 'CLSD')) {
      context.topic = subject;
    }
  }
  // After "RWY 06 LTD TO B748:", whatever is forbidden is so to those aircraft alone.
  const forSome =
    context.ofProcedure || SOME.test(/\bLTD (?:TO|FOR)\b[^.:]*:/.exec(plain)?.[0] ?? '');
  const eased = (effect: Effect) => (forSome && effect === 'closed' ? 'limited' : effect);
  return restrictions
    .filter(({ ends }) => ends.length > 0)
    .map((each) => ({ ...each, takeoff: eased(each.takeoff), landing: eased(each.landing) }));
}
