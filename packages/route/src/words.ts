import type { LatLon } from '@turboprop/domain';
import { parseCoordinates } from '@turboprop/navdata';

/** A word of a route that may stand for a place. */
export interface Word {
  text: string;
  position?: LatLon;
  /** DCT stands on both sides of it, so it is a point, whatever it looks like. */
  direct: boolean;
}

/** A position written with spaces has at most degrees, minutes, seconds and a letter, twice. */
const MOST_WORDS_IN_POSITION = 8;

const SPEED_AND_LEVEL = /^([NK]\d{4}|M\d{3})(([FA]\d{3}|[SM]\d{4}){1,2}(PLUS)?|VFR)$/;
const DIRECT = /^(DCT|DIRECT)$/;
/** Changes of flight rules, a time spent at a point, and a level by itself. */
const NOT_A_PLACE = /^(IFR|VFR|OAT|GAT|IFPSTOP|IFPSTART|STAY\d|FL\d{2,3})$/;
/** A code with a hyphen in it, such as ES-0052 or H-01. */
const HYPHENATED_CODE = /^[A-Z]{1,2}-\d+$/;

/** A whole ICAO flight plan gives its departure, route and destination in fields 13, 15 and 16. */
function routeOfMessage(text: string): string {
  const [, message] = text.split('(FPL-');
  const [departure, route, arrival] = message?.split('-').slice(4) ?? [];
  if (!departure || !route || !arrival) return text;
  return `${departure.trim().slice(0, 4)} ${route} ${arrival.trim().slice(0, 4)}`;
}

/** Two bare whole numbers, such as a pair of runways, are not taken for a position. */
const positionOf = (text: string) =>
  /\d/.test(text) && /[NS.,]/.test(text) ? parseCoordinates(text) : undefined;

type Piece = Omit<Word, 'direct'>;

/** Takes off a speed and level or a runway, and parts words that are joined by punctuation. */
function piecesOf(chunk: string): Piece[] {
  const text = chunk.replace(/^C\/|^[^\w+−-]+|[,;.)"”]+$/g, '');
  const [head = '', ...afterSlash] = text.split('/');
  for (const candidate of [text, `${head}/${afterSlash[0] ?? ''}`, head]) {
    const position = positionOf(candidate);
    if (position) return [{ text: candidate, position }];
  }
  if (HYPHENATED_CODE.test(text)) return [{ text }];
  const joined = text.split(/[.,;–—-]/);
  if (joined.length > 1) return joined.flatMap(piecesOf);
  const places = afterSlash.filter(
    (part) => !SPEED_AND_LEVEL.test(part) && !/^((RWY?)?\d\d[LRC]?|[FA]?\d{3,4})$/.test(part),
  );
  return [head, ...places].filter((part) => /\w/.test(part)).map((part) => ({ text: part }));
}

/** The words of a route string or of ICAO field 15, less those that say how to fly it. */
export function routeWords(typed: string): Word[] {
  const chunks = routeOfMessage(typed.toUpperCase())
    .split(/(?:[\s\u200b→>]|\.\/?\.)+/)
    .filter((chunk) => /\w/.test(chunk));
  const pieces: Piece[] = [];
  for (let at = 0; at < chunks.length;) {
    let count = Math.min(MOST_WORDS_IN_POSITION, chunks.length - at);
    const spaced = () =>
      chunks
        .slice(at, at + count)
        .join(' ')
        .replace(/[,;]$/, '');
    while (count > 1 && !positionOf(spaced())) count--;
    pieces.push(...piecesOf(spaced()));
    at += count;
  }
  const named = pieces.filter(({ text }) => !SPEED_AND_LEVEL.test(text) && !NOT_A_PLACE.test(text));
  const isDirect = (index: number) => DIRECT.test(named[index]?.text ?? '');
  return named.flatMap((piece, index) =>
    isDirect(index) ? [] : { ...piece, direct: isDirect(index - 1) && isDirect(index + 1) },
  );
}

/** V16, UL607, KY12, BR55V or NATA. */
export const isAirway = (text: string): boolean =>
  /^(([KUS]?[ABGHJLMNPQRTVWYZ]|AR|BR|TK|RTE)\d{1,3}[A-Z]?|NAT[A-Z])$/.test(text);

/** RUUDY6, TEB4 or BPK7F. */
export const isProcedure = (text: string): boolean => /^([A-Z]{3,6}\d[A-Z]?|SID|STAR)$/.test(text);
