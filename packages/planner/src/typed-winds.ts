import { formatLevel, formatNumber, isaDeviationC } from '@turboprop/aero';
import {
  invalid,
  ok,
  parse,
  typedWindsSchema,
  type Result,
  type WindLevel,
} from '@turboprop/domain';

export const WINDS_EXAMPLE = 'FL180 270/40 -21, FL300 280/85 -44';

const LONGEST_LINE = 2000;
/** An altitude under this, with no "ft", was more likely meant as a flight level. */
const DOUBTFUL_UNDER_FT = 1000;
/** No air is this far from ISA. */
const WIDEST_DEVIATION_C = 50;

const ALTITUDE = String.raw`(?:FL? ?(\d{2,3})|(\d{1,2}[,.]\d{3}|\d{1,5}) ?(FT|')?)`;
const WIND = String.raw`(?:(\d{1,3})°? ?[/@] ?(\d{1,3})|(\d{3})(\d{2,3}))(?: ?KTS?)?`;
/** Without a sign it must end its wind, or it could be the next altitude. */
const TEMPERATURE = String.raw`(?:[ /]?([-+MP]) ?(\d{1,2})|[ /](\d{1,2})(?= ?(?:[,;°C]|FL|$)))(?: ?°?C)?`;
const ONE_WIND = new RegExp(String.raw`^${ALTITUDE}[ :=]+${WIND}(?:${TEMPERATURE})?(?:[ ,;]+|$)`);
/** 278044 is 278° at 44 kt as a METAR has it, and 270° at 80 kt and −44 °C in an FB bulletin. */
const SIX_FIGURES = /\b\d{6}\b(?! ?KT)/;

export interface TypedWinds {
  /** Lowest first. */
  levels: WindLevel[];
  /** Altitudes such as 300, which the pilot must say are feet or flight levels. */
  doubtful: number[];
}

/** Reads winds from one line: for each, an altitude, a true direction and speed, and any temperature in °C. */
export function readTypedWinds(
  text: string,
  shortAltitudesAre?: 'feet' | 'flightLevels',
): Result<TypedWinds> {
  if (text.length > LONGEST_LINE) return invalid('This is too long for a line of winds.');
  let rest = text
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/\s*\n\s*/g, ';')
    .replace(/\s+/g, ' ')
    .replace(/^[ ;]+| $/g, '');
  const coded = SIX_FIGURES.exec(rest);
  if (coded) {
    return invalid(
      `“${coded[0]}” can be read in two ways. Write it out, such as FL300 270/80 -44, or paste the whole FB bulletin.`,
    );
  }
  const levels: WindLevel[] = [];
  const doubtful: number[] = [];
  while (rest) {
    const match = ONE_WIND.exec(rest);
    if (!match)
      return invalid(`“${rest.slice(0, 24)}” is not an altitude and a wind, such as FL240 270/60.`);
    const [whole, level, feet, unit, from, knots, codedFrom, codedKnots, sign, signed, unsigned] =
      match;
    const figure = Number(level ?? feet!.replace(/\D/, ''));
    const short = !level && !unit && figure > 0 && figure < DOUBTFUL_UNDER_FT;
    if (short && !shortAltitudesAre) doubtful.push(figure);
    const altitudeFt = level || (short && shortAltitudesAre !== 'feet') ? figure * 100 : figure;
    const degrees = signed ?? unsigned;
    const tempC =
      degrees === undefined
        ? undefined
        : (sign === '-' || sign === 'M' ? -1 : 1) * Number(degrees) + 0;
    const wind = {
      altitudeFt,
      windDirDeg: Number(from ?? codedFrom),
      windKt: Number(knots ?? codedKnots),
    };
    if (wind.windDirDeg > 360 || wind.windKt > 300 || altitudeFt > 60_000) {
      return invalid(`“${whole.replace(/[ ,;]+$/, '')}” is beyond 60,000 ft, 360° or 300 kt.`);
    }
    const deviationC = tempC === undefined ? 0 : isaDeviationC(altitudeFt, tempC);
    if (Math.abs(deviationC) > WIDEST_DEVIATION_C && !(short && !shortAltitudesAre)) {
      const isa = `ISA${formatNumber(deviationC, { signed: true })}`;
      return invalid(
        `${formatNumber(tempC!)} °C at ${formatLevel(altitudeFt)} is ${isa}. Check its sign, and that it is in °C.`,
      );
    }
    levels.push(tempC === undefined ? wind : { ...wind, tempC });
    rest = rest.slice(whole.length);
  }
  const checked = parse(
    typedWindsSchema,
    levels.sort((a, b) => a.altitudeFt - b.altitudeFt),
  );
  return checked.success ? ok({ levels: checked.data, doubtful }) : checked;
}

/** Winds as a line that `readTypedWinds` reads back, in whole figures. */
export const writeTypedWinds = (levels: readonly WindLevel[]): string =>
  levels
    .map(({ altitudeFt, windDirDeg, windKt, tempC }) => {
      const feet = Math.max(0, Math.round(altitudeFt));
      const altitude =
        feet >= 18_000 && feet % 100 === 0
          ? formatLevel(feet)
          : `${feet}${feet < DOUBTFUL_UNDER_FT ? 'ft' : ''}`;
      const wind = `${String(Math.round(windDirDeg)).padStart(3, '0')}/${Math.round(windKt)}`;
      const degrees =
        tempC == null ? '' : ` ${Math.round(tempC) < 0 ? '-' : '+'}${Math.abs(Math.round(tempC))}`;
      return `${altitude} ${wind}${degrees}`;
    })
    .join(', ');
