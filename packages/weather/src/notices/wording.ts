import { markRunways, MENTION } from './runway-ends.ts';

/** A pattern that finds any of some whole words or phrases, given with commas between them. */
export const anyOf = (list: string, flags = ''): RegExp =>
  new RegExp(String.raw`\b(?:${list.trim().split(/,\s+/).join('|')})\b`, flags);

/** Scripts in which `\b` finds no edge of a word. Longer phrases come first. */
const OTHER_SCRIPTS: [RegExp, string][] = [
  [/跑道(?:中线|边|入口|末端)?灯|[进近滑行道中线]*灯光?|ОГН[А-Я]+|ССО/g, 'LGT'],
  [/程序|[进离]场图|进近图/g, 'PROC'],
  [/跑道|滑走路|활주로|И?ВПП/g, 'RWY'],
  [/滑行[道线]|(?<![А-Я])М?РД(?![А-Я])/g, 'TWY'],
  [/[停机]+位|停?机坪|ПЕРРОН[А-Я]*/g, 'APRON'],
  [/仪表着陆系统|下滑[台道信标]*|航向[台道信标]+/g, 'ILS'],
  [/机场|本场|空港|공항|АЭРО(?:ДРОМ|ПОРТ)[А-Я]*/g, 'AD'],
  [/关闭|關閉|閉鎖|폐쇄|ЗАКРЫТ[АОЫ]?(?![А-Я])/g, 'CLSD'],
  [/不[能可得]用于|不提供(?:使用|服务)|不可使?用|禁止/g, 'NOTAVBL'],
  [/起降/g, 'TKOF LDG'],
  [/起飞|ВЗЛЕТ[А-Я]*/g, 'TKOF'],
  [/降落|着陆|落地|ПОСАДК[А-Я]*/g, 'LDG'],
  [/因/g, 'DUE'],
  [/下列|以下(?= [A-Z])/g, ''],
];

/** Each meaning gets one word, mostly its ICAO abbreviation. Order matters. */
const SYNONYMS = Object.entries({
  RWY: 'RUNWAYS?, RWYS, RNWY, RW(?= \\d), QFU, PISTAS?, PISTES?, (?:LANDE|START)?BAHN, BAAN, R/W, RY(?= \\d)',
  THR: 'THRESHOLDS?, THLD, THRS, SEUIL, UMBRAL',
  TWY: 'TAXI ?WAYS?, TWYS, TAXI ?LANES?, TXL, TXY, CALLE DE RODAJE',
  AD: 'AERODROMES?, AIRPORTS?, AIRFIELD, ARPT, AFLD, AP, A/D, AEROPORTO?, AEROPUERTO, AERODROMO?, FLUGPLATZ, FLUGHAFEN, SAN BAY',
  CLSD: 'CLOSED?, CLOSURE?S?, CLOSING, CLD, CLSED, CSLD, CERRAD[AO]S?, FERMEE?S?, CHIUS[AOE], FECHAD[AO]S?, GESCHLOSSEN, GESPERRT, GESLOTEN',
  AVBL: 'AVAILABLE, AVAIL, AVLB, AVBLE, USE?ABLE, SERVICEABLE, OPERATIONAL(?! [A-Z])',
  OPN: '(?:RE-?)?OPEN(?:ED|S)?, OPND, RE-?OPN, NO(?:T| LONGER)(?: BE)? CLSD, RESUMED, BACK IN (?:SERVICE|OPERATION|USE)',
  NOTAVBL: `NO[TN]?(?: LONGER)?(?: TO)?(?: BE)?[ -](?:AVBL|OPN|USED|IN USE|FOR USE|AUTH(?:ORI[SZ]ED)?|ALLOWED|PERMITTED|APPROVED|POSSIBLE|OPR|OPERATIONAL),
    CANNOT BE USED, DO NOT USE, UNAVAILABLE, UNAVBL, UNUSE?ABLE, UNUSBL, U/S, UNSERVICE?ABLE, OUT OF (?:SERVICE|SER|USE|ORDER|OPERATION), OTS, INOP(?:ERATIVE)?,
    PROHIBITED, FORBIDDEN, SUSPENDED, WITHDRAWN, DECOMMISSIONED, BLOCKED, INTERDITE?S?, PROHIBID[AO]S?,
    HORS SERVICE, INDISPONIBLES?, NE PAS UTILISER, FUERA DE SERVICIO`,
  CNL: 'CANCELL?ED, CANCELL?ATION, CANCEL, CNLD, LIFTED, REVOKED',
  TKOF: 'TAKE[ -]?OFFS?, TAKING[ -]OFF, TKOFS, TKOFF, T/O, DEPARTURES?, DEPARTING, DEPS?',
  LDG: 'LANDINGS?, LNDG, LDGS, ARRIVALS?, ARRIVING, ARRS?',
  TAX: 'TAXI, TAXI?ING, TAXYING',
  XNG: 'CROSSINGS?',
  ACFT: 'AIRCRAFTS?, ACFTS, A/C, (?:AERO|AIR)?PLANES?',
  TFC: 'TRAFFIC',
  FLT: 'FLIGHTS?, FLTS',
  OPS: 'OPERATIONS?',
  HEL: 'HELICOPTERS?, HELI',
  EXC: 'EXCEPT, EXCP?T?, EXCLUDING, WITH THE EXCEPTION OF',
  DUE: 'DUE TO, BECAUSE OF, OWING TO, CAUSED BY, CAUSA?E?, DEBIDO A?',
  BTN: 'BETWEEN, BTWN',
  FM: 'FROM',
  LGT: '(?<!DAY )LIGHT(?:S|ING|ED)?(?! ACFT), LGTS, LGTD, LAMPS?, LUCES, FEUX',
  OBST: 'OBSTACLES?, OBSTRUCTIONS?, OBSTS',
  DIST: 'DISTANCES?',
  LEN: 'LENGTHS?',
  LTD: 'LIMITED, LIMITATIONS?, RESTRICTED, RESTRICTIONS?, RESERVED, RESERVEE?S?',
  COVERED: 'COVE?R?D?(?= (?:WITH|BY))',
  WIP: 'WORKS? IN PROGRESS',
  INT: 'INTERSECTIONS?, INTXN, JUNCTION, JCT',
}).map(([word, list]) => [anyOf(list, 'g'), word] as const);

/** What says nothing of a runway, and holds words or numbers that could be taken for one. */
const REFERENCES =
  /\bAD[ -]?[1-3](?:[.-]\d+)*\b|\b[A-Z]\d{4}\/\d\d\b|\bNNNN\b|\bMEASURED FRICTION\b|\bWITHOUT EXCEPTIONS?\b/g;
const BULLET = /\n ?(?:[-*] ?|\d{1,2}[.)] ?(?=[A-Z])|[A-H]\. )|\bRMKS?\b[ :/]*/g;
const REORDERED: [RegExp, string][] = [
  // "MARKED WITH CLSD RWY MARKINGS" and "15 MIN BEFORE AD CLOSURE" close nothing.
  [
    /\b(WITH|FOR|DURING|DRG|OUTSIDE) CLSD (?=(?:RWY<> )?(?:MARK|DATE|DAY|TIME|PERIOD|HOUR|HR))/g,
    '$1 ',
  ],
  [/\b(MIN|HRS?|HOURS?) (BEFORE|BFR|AFTER|AFT|PRIOR TO) AD CLSD\b/g, '$1 $2 DAY END'],
  // The last of a list of bans says whom they are all for.
  [/\bNO (?:TKOF|LDG)(?=(?:,| AND) NO [^.]{1,80}?( FOR (?!WIP|MAINT)[^.,]{1,40}))/g, '$&$1'],
  [/\b(?:(?:APCH|APPROACH|START[ -]?UP)(?:,| AND) )+(?=(?:TKOF|LDG)(?: AND LDG)? NOTAVBL)/g, ''],
  [
    new RegExp(
      `\\b((?:TKOF|LDG) (?:ON |FM )?${MENTION}) AND ((?:TKOF|LDG) (?:ON |FM )?${MENTION}) (NOTAVBL[^.]*)`,
      'g',
    ),
    '$1 $3. $2 $3',
  ],
  [new RegExp(`\\bCLSD OF (?:THE )?(${MENTION}|AD\\b)`, 'g'), '$1 CLSD'],
  [/\bNO ((?:TKOF|LDG)(?:(?: AND | OR | NOR |\/)(?:TKOF|LDG))?)\b/g, '$1 NOTAVBL'],
  [/\bNO ((?:FIXED[ -]WING )?FLYING)\b/g, '$1 NOTAVBL'],
  [/^(?:NORTH|SOUTH|EAST|WEST)(?:ERN)? (RWY<\d)/, '$1'],
  [/\b(?:BEYOND|(?:FM )?(?:START|BEGINNING|END) OF) (?:TORA|TODA|LDA)\b/g, 'BEYOND'],
  [new RegExp(`^REF AIP\\b(?:(?!RWY<)(?:[^.]|\\.\\w))*${MENTION}\\.(?= \\w)`), ''],
  // A closure that is suspended or withdrawn.
  [new RegExp(`\\bCLSD((?: ${MENTION})?(?: IS)?) NOTAVBL\\b`, 'g'), 'CLSD$1 CNL'],
];

/** A notice's text on one line, with one word for each meaning and its runways marked. */
export function plainWording(text: string): string {
  let plain = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[À-Ý]/g, (letter) => letter.normalize('NFD')[0]!)
    .replace(/[‐-―]/g, '-')
    .replace(/。/g, '. ')
    .replace(/^[\s\S]*\bENGLISH (?:TEXT|VERSION)\b/, '')
    .replace(/\b(NO|NR|APRX|MAX|REF)\.(?= ?\d)/g, '$1 ');
  for (const [pattern, word] of OTHER_SCRIPTS) plain = plain.replace(pattern, ` ${word} `);
  plain = plain
    .replace(/[^\S\n]+/g, ' ')
    .replace(BULLET, '. ')
    .replace(/\s+/g, ' ')
    .replace(/(RWYS?|RUNWAY|\bRW|THR|TORA|TODA|ASDA|LDA|\b(?:ILS|DME|LOC|GP|PAPI))(?=\d)/g, '$1 ')
    .replace(/\b[A-Z](?=RWY \d)/g, '')
    .replace(/\bRWY O(?=\d\b)/g, 'RWY 0')
    .replace(/\b(\d\d)GLD\b/g, '$1G')
    .replace(/(\d[LRC]?)(?=CLSD|CLOSED)/g, '$1 ')
    .replace(/\b(\d\d?) ?(?:(L)EFT|(R)IGHT|(C)ENT(?:ER|RE)(?! ?LINE))\b/g, '$1$2$3$4')
    .replace(/\b(RWY \d\d) ([LRC])\b(?: ?\/ ?(\d\d) ?([LRC])\b)?/g, (_, a, b, c, d) =>
      c ? `RWY${a.slice(3)}${b}/${c}${d}` : a + b,
    );
  for (const [pattern, word] of SYNONYMS) plain = plain.replace(pattern, word);
  plain = markRunways(plain.replace(REFERENCES, ' ').replace(/\bRWY (GRASS|TURF)\b/g, '$1 RWY'));
  for (const [pattern, order] of REORDERED) plain = plain.replace(pattern, order);
  return plain.replace(/ +/g, ' ').trim();
}
