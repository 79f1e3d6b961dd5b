import { ok, type Quantity, type Result, type UnitPrefs } from '@turboprop/domain';
import { scaleOf } from './quantity.ts';
import { parseTypedNumber } from './typed-number.ts';

/** Quantities that run into thousands, where "12,500" is never twelve and a half. */
const LARGE: Quantity[] = [
  'weight',
  'fuelFlow',
  'moment',
  'altitude',
  'runwayLength',
  'distance',
  'gallons',
  'litres',
  'verticalSpeed',
  'torque',
];

/** Typed text, in the pilot's units, as a stored figure. */
export function readQuantity(text: string, quantity: Quantity, units: UnitPrefs): Result<number> {
  const { unit, store } = scaleOf(quantity, units);
  const typed = parseTypedNumber(
    text,
    LARGE.includes(quantity) || unit === 'hPa' || unit === 'mm' ? 'large' : 'small',
  );
  return typed.success ? ok(store(typed.data)) : typed;
}

/** A stored figure as text to edit. Keep the stored figure unless this text changes, so that it never drifts. */
export function quantityText(
  stored: number | undefined,
  quantity: Quantity,
  units: UnitPrefs,
  leastDigits = 1,
): string {
  if (stored === undefined) return '';
  const { show, digits } = scaleOf(quantity, units);
  return String(Number(show(stored).toFixed(Math.max(digits, leastDigits))));
}
