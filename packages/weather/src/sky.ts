import { convert } from '@turboprop/aero';
import { parseMetar } from 'metar-taf-parser';
import { remembered } from './remembered.ts';

/** One group of present weather, such as "-FZRA". */
export interface WeatherGroup {
  text: string;
  /** Near the airport, but not at it. */
  nearby: boolean;
  /** Two letters each: a descriptor such as FZ or BL, then phenomena such as RA. */
  codes: string[];
}

/** `none` is a sky without a broken or overcast layer, and `null` is unknown. */
export type Ceiling = number | 'none' | null;

export interface Sky {
  weather: WeatherGroup[];
  visibilityM: number | null;
  /** Above the airport. */
  ceilingFt: Ceiling;
}

export type FlightCategory = 'VFR' | 'MVFR' | 'IFR' | 'LIFR';

/**
 * The parser is given one group at a time. It throws on some garbled groups and misreads winds,
 * temperatures and a height of 000, so only weather and cloud are taken from it.
 */
const parseGroup = remembered((group: string) => {
  try {
    return parseMetar(`ZZZZ 010000Z ${group}`);
  } catch {
    return undefined;
  }
}, String);

function readWeatherGroup(text: string): WeatherGroup | undefined {
  if (!/^[+-]?(?:[A-Z]{2}\/*)+$/.test(text)) return undefined;
  // "RE" is weather of the last hour, which still lies on the runway.
  const [group] = parseGroup(text.replace(/^RE|^[+-](?=VC)/, ''))?.weatherConditions ?? [];
  if (!group) return undefined;
  const codes = [...(group.descriptive ? [group.descriptive] : []), ...group.phenomenons];
  return { text, nearby: group.intensity === 'VC', codes };
}

function readCeilingFt(groups: string[]): Ceiling {
  const bases = groups
    .filter((group) => /^(?:BKN|OVC|VV|\/{3}\d{3})/.test(group))
    .map((group) => {
      if (/^[A-Z]+000/.test(group)) return 0;
      const layer = parseGroup(group.slice(0, 6));
      return layer?.verticalVisibility ?? layer?.clouds[0]?.height ?? null;
    });
  // Layers are given from the lowest up, so one of unknown height hides only those after it.
  if (bases[0] === null) return null;
  if (bases.length > 0) return Math.min(...bases.filter((ft) => ft !== null));
  return groups.some((group) => /^(?:FEW|SCT|SKC|CLR$|NSC|NCD|CAVOK)/.test(group)) ? 'none' : null;
}

function readVisibilityM(text: string): number | null {
  const metres = / (\d{4})(?:NDV|[NS]?[EW]?)(?= |$)/.exec(text);
  if (metres) return Number(metres[1]);
  const miles = / [MP]?(?:(\d{1,3})|(?:(\d) ?)?(\d)\/([1-9]\d?))SM\b/.exec(text);
  if (!miles) return text.includes(' CAVOK') ? 9999 : null;
  const [, whole, mixed = 0, top, bottom] = miles;
  const total = whole ? Number(whole) : Number(mixed) + Number(top) / Number(bottom);
  return convert('length', total, 'sm', 'm');
}

export const readSky = (groups: string[]): Sky => ({
  weather: groups.flatMap((group) => readWeatherGroup(group) ?? []),
  visibilityM: readVisibilityM(` ${groups.join(' ')}`),
  ceilingFt: readCeilingFt(groups),
});

/** The US categories. With the ceiling or the visibility unknown, only the lowest is certain. */
export function flightCategory({ ceilingFt, visibilityM }: Sky): FlightCategory | null {
  const ft = typeof ceilingFt === 'number' ? ceilingFt : Infinity;
  // Metric reports give 1,600 m for one mile, 4,800 m for three and 8,000 m for five.
  const miles = visibilityM === null ? Infinity : Math.round(visibilityM / 160) / 10;
  if (ft < 500 || miles < 1) return 'LIFR';
  if (ceilingFt === null || visibilityM === null) return null;
  return ft < 1000 || miles < 3 ? 'IFR' : ft <= 3000 || miles <= 5 ? 'MVFR' : 'VFR';
}
