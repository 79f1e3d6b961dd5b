import type { LatLon } from '@turboprop/domain';

const LONGEST_TEXT = 80;
const DIGITS = '([\\d. ]+?)';
const LETTERS_FIRST = new RegExp(`^([NS]) ?${DIGITS}[ ,/]*([EW]) ?${DIGITS}$`);
const LETTERS_LAST = new RegExp(`^${DIGITS} ?([NS])[ ,/]*${DIGITS} ?([EW])$`);
const SIGNED = /^([+-]?\d{1,2}(?:\.\d+)?) ?[ ,/] ?([+-]?\d{1,3}(?:\.\d+)?)$/;

/** ARINC 424's five-character names: 5020N is 50° N 20° W, and 50N20 is 50° N 120° W. */
const ARINC = /^(\d\d)(?:(\d\d)([NESW])|([NESW])(\d\d))$/;
const ARINC_SIGNS: Record<string, [lat: number, lon: number]> = {
  N: [1, -1],
  E: [1, 1],
  S: [-1, 1],
  W: [-1, -1],
};

/** Five digits and six, with no point: the last of each is tenths of a minute. */
const IMPLIED_TENTHS = /^([NS]\d{4})(\d[ ,/]*[EW]\d{5})(\d)$|^(\d{4})(\d[NS][ ,/]*\d{5})(\d[EW])$/;
/** Degrees, minutes and seconds parted by points, as in N048.30.15 or 48.30.15.250N. */
const DOTTED = /(^|[^\d.])(\d{1,3})\.(\d\d)\.(\d\d)(?!\d)/g;

/** Splits the run-together forms of flight plans and FMS keypads: DDMM, DDMM.m and DDMMSS. */
function splitPacked(text: string, degreeDigits: number): string[] {
  const whole = text.split('.')[0]!.length;
  if (whole <= degreeDigits) return [text];
  const degrees = text.slice(0, degreeDigits);
  if (whole === degreeDigits + 2) return [degrees, text.slice(degreeDigits)];
  if (whole !== degreeDigits + 4) return [];
  return [degrees, text.slice(degreeDigits, degreeDigits + 2), text.slice(degreeDigits + 2)];
}

/** Degrees, then any minutes and seconds, of which only the last may have a fraction. */
function readAngle(text: string, hemisphere: string): number | undefined {
  const spaced = text.trim().split(' ');
  const parts =
    spaced.length > 1 ? spaced : splitPacked(spaced[0]!, /[NS]/.test(hemisphere) ? 2 : 3);
  const valid = (part: string, i: number) =>
    (i === parts.length - 1 ? /^\d+(\.\d+)?$/ : /^\d+$/).test(part) &&
    (i === 0 || Number(part) < 60);
  if (parts.length === 0 || parts.length > 3 || !parts.every(valid)) return undefined;
  const degrees = parts.reduce((sum, part, i) => sum + Number(part) / 60 ** i, 0);
  return /[SW]/.test(hemisphere) ? -degrees : degrees;
}

function readPair(text: string): (number | undefined)[] {
  let match = LETTERS_FIRST.exec(text);
  if (match) return [readAngle(match[2]!, match[1]!), readAngle(match[4]!, match[3]!)];
  match = LETTERS_LAST.exec(text);
  if (match) return [readAngle(match[1]!, match[2]!), readAngle(match[3]!, match[4]!)];
  match = SIGNED.exec(text);
  if (match) return [Number(match[1]), Number(match[2])];
  match = ARINC.exec(text);
  if (!match) return [];
  const [latSign, lonSign] = ARINC_SIGNS[match[3] ?? match[4]!]!;
  return [latSign * Number(match[1]), lonSign * Number(match[2] ?? `1${match[5]}`)];
}

/**
 * Reads a position, latitude first: "41.5, -72.9", "N41°30.0' W072°54.0'", "41 30 00N 72 54 00W",
 * "4130N07254W", "N4130.0W07254.0", "N41300W072540", "N041.30.00;W072.54.00" or "5020N". Text that could mean two places is not read.
 */
export function parseCoordinates(typed: string): LatLon | undefined {
  if (typed.length > LONGEST_TEXT) return undefined;
  const dotted = typed.toUpperCase().replace(/[−–]/g, '-');
  const lettered = /[NS]/.test(dotted);
  // Commas are decimal when there is no point and something else parts the two angles.
  const decimalCommas = !dotted.includes('.') && (lettered || /\d,\d+\D+\d+,\d/.test(dotted));
  const text = (decimalCommas ? dotted.replace(/(\d),(?=\d)/g, '$1.') : dotted)
    .replace(/(\d)-(?=\d)/g, lettered ? '$1 ' : '$&')
    .replace(/[°º˚'′’"″”:;()\s]+/g, ' ')
    .replace(/ ,/g, ',')
    .trim();
  const [lat, lon] = readPair(
    text.replace(DOTTED, '$1$2 $3 $4').replace(IMPLIED_TENTHS, '$1$4.$2$5.$3$6'),
  );
  if (lat === undefined || lon === undefined) return undefined;
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat: lat + 0, lon: lon + 0 } : undefined;
}

function formatAngle(deg: number, hemispheres: string, degreeDigits: number): string {
  const tenths = Math.round(Math.abs(deg) * 600);
  const degrees = String(Math.floor(tenths / 600)).padStart(degreeDigits, '0');
  const minutes = ((tenths % 600) / 10).toFixed(1).padStart(4, '0');
  return `${hemispheres[deg < 0 ? 1 : 0]}${degrees}°${minutes}′`;
}

/** As on a chart: N41°30.0′ W072°54.0′. */
export const formatCoordinates = ({ lat, lon }: LatLon): string =>
  `${formatAngle(lat, 'NS', 2)} ${formatAngle(lon, 'EW', 3)}`;
