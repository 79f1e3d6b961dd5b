import { MENTION } from './runway-ends.ts';
import { EQUIPMENT, OTHER_GROUND, PROCEDURES, SERVICES } from './vocabulary.ts';

/** One thing that a notice says: "RWY<09> | CLSD | FOR LDG". Without a verb, all is in `head`. */
export interface Statement {
  head: string;
  verb: 'CLSD' | 'NOTAVBL' | 'AVBL' | 'OPN' | undefined;
  tail: string;
  opensSentence: boolean;
}

const SENTENCE_END = /(?:\.(?!\d)|[;!])+/;
const VERB = /\b(CLSD|NOTAVBL|AVBL|OPN)\b/;
const SUBJECT = new RegExp(
  [
    MENTION,
    String.raw`\b(?:AD|D?THR)\b`,
    String.raw`(?<=[,:-] ?)(?:TKOF|LDG|TAX|XNG)\b`,
    ...[OTHER_GROUND, EQUIPMENT, PROCEDURES, SERVICES].map(({ source }) => source),
  ].join('|'),
  'g',
);
/** What follows these belongs to the phrase before it. */
const GOVERNED =
  /\b(?:BTN|FM|TO|OF|ON|AT|VIA|FOR|WITH|EXC|DUE|D?THR|XNG|BTN (?:(?!AND)[^,])*AND) $/;

/** Divides the words between two verbs into the first one's tail and the second one's head. */
export function divide(words: string): [tail: string, head: string] {
  const subject = [...words.matchAll(SUBJECT)].find(
    ({ index }) => !GOVERNED.test(words.slice(Math.max(0, index - 60), index)),
  );
  if (!subject) return [words, ''];
  const before = words.slice(0, subject.index);
  // "TWY A CLSD, FIRST 300M OF RWY 09 CLSD": the head starts at the comma or conjunction.
  const start = before.search(/(?:,|\b(?:WHEN|WHILE|IF|DURING|DRG)\b)[^,]*$/);
  const at = start < 0 ? subject.index : start;
  return [words.slice(0, at), words.slice(at)];
}

/** In "CLSD TO B747, CIRCUITS NOT AVBL", the second verb is of the circuits, and not of the runway. */
function divideInner(words: string): [tail: string, head: string] {
  const [tail, head] = divide(words);
  const clause = head ? null : /,([^,]*\b(?:TAX|XNG|CIRCUITS?|TOUCH|BACKTRACK)\b[^,]*)$/.exec(tail);
  return clause ? [tail.slice(0, clause.index), clause[1]!] : [tail, head];
}

/** "TWY A CLSD, RWY 09 FLOODED" goes on to say something of a runway, in words that are not known. */
const LAST_CLAUSE =
  /(?:^|,|(?<!BTN [^,]*) AND) (RWY<\d[^>]*> (?!(?:DUE|EXC|FOR|AND|TO|FM|BTN|AT|ON|IN|ONLY|LEFT|RIGHT|DLY|REF)\b)[A-Z]{2}.*)/;

function divideLast(words: string): [tail: string, head: string] {
  const clause = LAST_CLAUSE.exec(words);
  return clause ? [words.slice(0, clause.index), clause[1]!] : [words, ''];
}

/** In "RWY 09 LTD DUE PAPI U/S", it is not the runway that is out of service. */
const withoutCauseVerbs = (sentence: string): string =>
  sentence.replace(/(?<=\S )DUE ([^,]{1,80}?) (NOTAVBL|CLSD)\b/g, (all, cause: string, verb) => {
    const aside = [EQUIPMENT, PROCEDURES, SERVICES, OTHER_GROUND].some((kind) => kind.test(cause));
    return aside && !(verb === 'CLSD' && /(?:>|\bAD)$/.test(cause)) ? `DUE ${cause}` : all;
  });

/** Cuts plain wording into statements, each with at most one verb. */
export function statementsOf(plain: string): Statement[] {
  return plain.split(SENTENCE_END).flatMap((sentence) => {
    const parts = withoutCauseVerbs(sentence).split(VERB);
    let head = parts[0]!;
    if (parts.length === 1) {
      return head.trim()
        ? [{ head: head.trim(), verb: undefined, tail: '', opensSentence: true }]
        : [];
    }
    const statements: Statement[] = [];
    for (let at = 1; at < parts.length; at += 2) {
      const words = parts[at + 1]!;
      const [tail, next] = at + 2 < parts.length ? divideInner(words) : divideLast(words);
      const verb = parts[at] as Statement['verb'];
      statements.push({ head: head.trim(), verb, tail: tail.trim(), opensSentence: at === 1 });
      head = next;
    }
    if (head) statements.push({ head, verb: undefined, tail: '', opensSentence: true });
    return statements;
  });
}
