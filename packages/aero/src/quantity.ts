import type { Quantity, UnitPrefs } from '@turboprop/domain';
import { DAY_MS, MINUTE_MS } from './constants.ts';
import { wrapDeg } from './great-circle.ts';
import { convert } from './units.ts';

interface Scale {
  unit: string;
  digits: number;
  /** From the stored unit to the pilot's, and back. */
  show: (stored: number) => number;
  store: (shown: number) => number;
}

const same = (value: number) => value;
const fixed = (unit: string, digits = 0): (() => Scale) => {
  const scale = { unit, digits, show: same, store: same };
  return () => scale;
};
const byWeight =
  (suffix: string) =>
  ({ weight }: UnitPrefs): Scale => ({
    unit: weight + suffix,
    digits: 0,
    show: (lb) => convert('weight', lb, 'lb', weight),
    store: (shown) => convert('weight', shown, weight, 'lb'),
  });
const byTemperature =
  (dimension: 'temperature' | 'temperatureDifference') =>
  ({ temperature }: UnitPrefs): Scale => ({
    unit: `°${temperature}`,
    digits: 0,
    show: (celsius) => convert(dimension, celsius, 'C', temperature),
    store: (shown) => convert(dimension, shown, temperature, 'C'),
  });

const MM_PER_IN = 25.4;
const INCHES = fixed('in', 2)();
const MILLIMETRES: Scale = {
  unit: 'mm',
  digits: 0,
  show: (inches) => inches * MM_PER_IN,
  store: (mm) => mm / MM_PER_IN,
};

const SCALES: Record<Quantity, (units: UnitPrefs) => Scale> = {
  weight: byWeight(''),
  fuelFlow: byWeight('/h'),
  moment: (units) => {
    const [weight, arm] = [SCALES.weight(units), SCALES.arm(units)];
    return {
      unit: `${weight.unit}·${arm.unit}`,
      digits: 0,
      show: (lbIn) => arm.show(weight.show(lbIn)),
      store: (shown) => arm.store(weight.store(shown)),
    };
  },
  temperature: byTemperature('temperature'),
  temperatureDifference: byTemperature('temperatureDifference'),
  altimeter: ({ pressure }: UnitPrefs): Scale => ({
    unit: pressure,
    digits: pressure === 'inHg' ? 2 : 0,
    show: (inHg) => convert('pressure', inHg, 'inHg', pressure),
    store: (shown) => convert('pressure', shown, pressure, 'inHg'),
  }),
  runwayLength: ({ length }: UnitPrefs): Scale => ({
    unit: length,
    digits: 0,
    show: (ft) => convert('length', ft, 'ft', length),
    store: (shown) => convert('length', shown, length, 'ft'),
  }),
  altitude: fixed('ft'),
  arm: ({ arm }) => (arm === 'mm' ? MILLIMETRES : INCHES),
  distance: fixed('nm'),
  gallons: fixed('US gal'),
  litres: fixed('L'),
  speed: fixed('kt'),
  verticalSpeed: fixed('ft/min'),
  time: fixed('min'),
  percent: fixed('%', 1),
  angle: fixed('°'),
  differential: fixed('psi', 1),
  torque: fixed('ft·lb'),
  climbGradient: fixed('ft/nm'),
  number: fixed('', 2),
};

export const scaleOf = (quantity: Quantity, units: UnitPrefs): Scale => SCALES[quantity](units);

export interface Rounding {
  /** `up` and `down` are toward the safe side; the default is the nearest. */
  round?: 'up' | 'down' | 'nearest';
  /** Round to a multiple of this, in the shown unit. */
  step?: number;
  digits?: number;
  /** Put + before a positive figure. */
  signed?: boolean;
}

const ROUNDERS = {
  up: Math.ceil,
  down: Math.floor,
  nearest: (value: number) => Math.sign(value) * Math.round(Math.abs(value)),
};

export function roundNumber(value: number, options: Rounding = {}): number {
  const { round = 'nearest', digits = 0, step = 10 ** -digits } = options;
  // Floating-point dust must not push an exact figure over the next step.
  return ROUNDERS[round](Number((value / step).toFixed(7))) * step;
}

/** Rounds once and groups thousands: 12,500 or −0.5. */
export function formatNumber(value: number, options: Rounding = {}): string {
  const { digits = 0, step, signed } = options;
  const rounded = roundNumber(value, options);
  // Showing fewer digits than the step has would round a second time, perhaps the unsafe way.
  const stepDigits = step ? (String(step).split('.')[1]?.length ?? 0) : 0;
  const [whole, fraction] = Math.abs(rounded).toFixed(Math.max(digits, stepDigits)).split('.');
  const sign = rounded < 0 ? '−' : signed && rounded > 0 ? '+' : '';
  return sign + whole!.replace(/\B(?=(\d{3})+$)/g, ',') + (fraction ? `.${fraction}` : '');
}

/** A stored figure in the pilot's units, with the figure and its unit apart. */
export function quantityParts(
  stored: number,
  quantity: Quantity,
  units: UnitPrefs,
  rounding: Rounding = {},
): { value: string; unit: string } {
  const { show, unit, digits } = scaleOf(quantity, units);
  return {
    value: formatNumber(show(stored), { ...rounding, digits: rounding.digits ?? digits }),
    unit,
  };
}

/** A stored figure in the pilot's units: "5,670 kg". */
export function formatQuantity(...args: Parameters<typeof quantityParts>): string {
  const { value, unit } = quantityParts(...args);
  return unit === '°' || unit === '' ? value + unit : `${value} ${unit}`;
}

/** "47 min" or "2 h 05 min". */
export function formatDuration(minutes: number): string {
  const whole = Math.round(minutes);
  if (whole < 60) return `${whole} min`;
  return `${Math.floor(whole / 60)} h ${String(whole % 60).padStart(2, '0')} min`;
}

/** How far apart two times are: as `formatDuration`, and in days from two up. */
export function formatGap(ms: number): string {
  const days = Math.abs(ms) / DAY_MS;
  return days >= 2 ? `${Math.round(days)} days` : formatDuration(Math.abs(ms) / MINUTE_MS);
}

/** "FL270" from 18,000 ft up, and "9,000 ft" below, unless `flightLevels` makes that "FL090". */
export const formatLevel = (altitudeFt: number, flightLevels = false): string =>
  flightLevels || altitudeFt >= 18_000
    ? `FL${String(Math.round(altitudeFt / 100)).padStart(3, '0')}`
    : `${formatNumber(altitudeFt)} ft`;

/** "a, b and c". */
export const formatList = (words: readonly string[]): string =>
  [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');

/** "1 leg", "3 legs". */
export const formatCount = (count: number, one: string, many: string): string =>
  `${count} ${count === 1 ? one : many}`;

/** "007°", with north as "360°". */
export const formatBearing = (deg: number): string =>
  `${String(wrapDeg(Math.round(deg)) || 360).padStart(3, '0')}°`;
