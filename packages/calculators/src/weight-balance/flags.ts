import { clamp, formatList, formatQuantity, scaleOf } from '@turboprop/aero';
import type { Airframe, Flag, UnitPrefs } from '@turboprop/domain';
import { aboveEnvelope } from '@turboprop/tables';
import { POINT_LABELS, type Exceedance } from './limits.ts';
import type { LoadItem } from './loading.ts';

/** Two decimals, or as many as it takes to show a CG that is `byIn` beyond its limit. */
export const cgDigits = (byIn: number): number => clamp(Math.ceil(-Math.log10(byIn) - 1e-6), 2, 9);

/** A tenth of a millimetre is finer than a hundredth of an inch. */
export const armDigits = (inchDigits: number, { arm }: UnitPrefs): number =>
  arm === 'mm' ? inchDigits - 1 : inchDigits;

const pointWords = ({ point }: Exceedance) => (point ? [POINT_LABELS[point].toLowerCase()] : []);

/** One sentence for one limit: where it is worst, then the other points that are beyond it. */
function describe(group: Exceedance[], units: UnitPrefs): string {
  const worst = group.reduce((a, b) => (b.by > a.by ? b : a));
  const { name, measure, fuelLeftLb } = worst;
  const digits = measure === 'arm' ? armDigits(cgDigits(worst.by), units) : 0;
  const least = measure === 'arm' ? scaleOf('arm', units).store(10 ** -digits) : 1;
  const by = formatQuantity(Math.max(worst.by, least), measure, units, {
    digits,
    round: 'up',
  });
  const limit = formatQuantity(worst.limit, measure, units, {
    digits,
    round: measure === 'weight' ? 'down' : 'nearest',
  });

  if (worst.code === 'lowestWeight')
    return `The aircraft is ${by} below the envelope's lowest weight (${limit})`;
  const sentence = `${name} (${limit}) exceeded by ${by}`;
  if (measure === 'weight') return sentence;

  const where =
    fuelLeftLb === undefined
      ? `at ${pointWords(worst)[0]}`
      : `during the burn, with ${formatQuantity(fuelLeftLb, 'weight', units)} of fuel left`;
  const others = formatList(group.filter((other) => other !== worst).flatMap(pointWords));
  return `${sentence} ${where}${others ? `; also at ${others}` : ''}`;
}

/** A red flag for each limit exceeded, and an amber one for weight that has lost its place. */
export function flagsOf(exceedances: Exceedance[], items: LoadItem[], units: UnitPrefs): Flag[] {
  const flags = [...new Set(exceedances.map(({ code }) => code))].map((code): Flag => {
    const group = exceedances.filter((exceedance) => exceedance.code === code);
    return { level: 'danger', code, message: describe(group, units) };
  });
  for (const { unplaced, kind, id, weightLb, armIn } of items) {
    if (!unplaced) continue;
    const weight = formatQuantity(weightLb, 'weight', units);
    const place = kind === 'seat' ? 'seat' : 'compartment';
    flags.push({
      level: 'caution',
      code: `unplaced:${id}`,
      message: `${weight} is in a ${place} that this aircraft does not have, and is counted at ${formatQuantity(armIn, 'arm', units)}`,
    });
  }
  return flags;
}

/** Limits that were stored apart, such as a table set's and a tail's, can come to disagree. */
export function cappedLimitFlags(airframe: Airframe, units: UnitPrefs): Flag[] {
  const cause = aboveEnvelope(airframe, units);
  if (!cause) return [];
  const message = `${cause} Until then, the top of the envelope is the limit.`;
  return [{ level: 'caution', code: 'limitsDisagree', message }];
}
