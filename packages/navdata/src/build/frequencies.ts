import type { Frequency } from '@turboprop/domain';

/** In the order of a flight, which is the order of the list. The first match names a frequency. */
const KINDS: [type: string, spelling: RegExp][] = [
  ['ATIS', /ATIS/],
  ['Weather', /AWOS|ASOS|AWIB|AWIS|VOLMET/],
  ['Clearance', /^(CLD|CD\b|CLNC|DEL|CLEAR|CLR)/],
  ['Ramp', /^(RMP|RAMP|APRON|APN)/],
  ['Ground', /^(GND|GROUND|GRN|SMC)/],
  ['Tower', /^(TWR|TOWER|LCL)/],
  ['CTAF', /^(CTAF|ATF|MF$|TFC|MULT|SAFETY ?COM|A\/A|TIBA)/],
  ['UNICOM', /^(UNIC|UC$)/],
  ['AFIS', /^AFIS/],
  ['Approach/Departure', /^(A\/D|AP(P|CH).*DEP)/],
  ['Approach', /^(APP|APCH|ARR|DIR|RAD\/APP|TML)/],
  ['Departure', /^DEP/],
  ['Radar', /^(RDR|RADAR|GCA)/],
  ['Center', /^(CNTR|ACC|ARTC)|CENT(RE|ER)/],
  ['Information', /^(INFO|FIS|FIA|FSS|RFSS)/],
  ['Radio', /^(RDO|RADIO|A\/G)|\bRCO$/],
];

const NOT_VOICE = /\b(ILS|LOC|NDB|VOR|VOT|DME)\b/;
const LONGEST_TYPE = 24;

/** Recorded weather may be sent on a navaid's frequency; all else is in the VHF voice band. */
function inBand({ type, mhz }: Frequency): boolean {
  const lowestMhz = type === 'ATIS' || type === 'Weather' ? 108 : 118;
  return mhz >= lowestMhz && mhz < 137;
}

function place({ type }: Frequency): number {
  const index = KINDS.findIndex(([kind]) => kind === type);
  return index < 0 ? KINDS.length : index;
}

/** Gives each kind one name. A kind that is not recognised keeps its own, or is dropped. */
export function cleanFrequencies(source: Frequency[], others: 'keep' | 'drop'): Frequency[] {
  const named = source.flatMap(({ type: spelling, mhz }) => {
    const text = spelling.toUpperCase().trim();
    const known = KINDS.find(([, pattern]) => pattern.test(text))?.[0];
    if (!known && (others === 'drop' || NOT_VOICE.test(text))) return [];
    const own = text === '' || text === 'MISC' ? 'Other' : text.slice(0, LONGEST_TYPE);
    return { type: known ?? own, mhz };
  });
  const distinct = new Map(named.map((each) => [`${each.type} ${each.mhz}`, each]));
  return [...distinct.values()].filter(inBand).sort((a, b) => place(a) - place(b));
}
