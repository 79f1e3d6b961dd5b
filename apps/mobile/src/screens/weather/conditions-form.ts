import { formatQuantity, quantityText, readQuantity, wrapDeg } from '@turboprop/aero';
import type { FieldConditions, Quantity, UnitPrefs } from '@turboprop/domain';
import { PLAUSIBLE } from '@turboprop/weather';

export const FIGURES = {
  windDirDeg: { label: 'Wind direction', quantity: 'angle', min: 0, max: 360 },
  windKt: { label: 'Wind speed', quantity: 'speed', ...PLAUSIBLE.windKt },
  gustKt: { label: 'Gust', quantity: 'speed', ...PLAUSIBLE.windKt },
  oatC: { label: 'Temperature', quantity: 'temperature', ...PLAUSIBLE.tempC },
  altimeterInHg: { label: 'Altimeter', quantity: 'altimeter', ...PLAUSIBLE.altimeterInHg },
} satisfies Record<string, { label: string; quantity: Quantity; min: number; max: number }>;
export type FigureName = keyof typeof FIGURES;

export interface ConditionsValues extends Record<FigureName, string> {
  metar: string;
  north: 'magnetic' | 'true' | 'variable';
  /** What the fields were filled from. A figure whose text is unchanged is kept unrounded. */
  filledFrom: Partial<FieldConditions>;
}

/** A wind that comes from a report or a stored plan is true. One typed afresh is magnetic. */
export function conditionsValues(
  filledFrom: Partial<FieldConditions>,
  units: UnitPrefs,
): ConditionsValues {
  const text = (name: FigureName) => {
    const value = filledFrom[name];
    return value === 'VRB' ? '' : quantityText(value, FIGURES[name].quantity, units);
  };
  const { windDirDeg } = filledFrom;
  return {
    metar: '',
    north: windDirDeg === undefined ? 'magnetic' : windDirDeg === 'VRB' ? 'variable' : 'true',
    windDirDeg: text('windDirDeg'),
    windKt: text('windKt'),
    gustKt: text('gustKt'),
    oatC: text('oatC'),
    altimeterInHg: text('altimeterInHg'),
    filledFrom,
  };
}

/** The conditions with a true wind, or what is wrong with each field. */
export function readConditions(values: ConditionsValues, units: UnitPrefs, variationDeg: number) {
  const errors: Partial<Record<FigureName, string>> = {};
  const filled = conditionsValues(values.filledFrom, units);
  function figure(name: FigureName): number {
    const { quantity, min, max } = FIGURES[name];
    const kept = values.filledFrom[name];
    if (typeof kept === 'number' && values[name] === filled[name]) return kept;
    const read = readQuantity(values[name], quantity, units);
    if (read.success && read.data >= min && read.data <= max) return read.data;
    const range = [min, max].map((limit) => formatQuantity(limit, quantity, units)).join(' to ');
    errors[name] = read.success ? `Enter ${range}` : read.error.message;
    return NaN;
  }

  const windKt = figure('windKt');
  const gustKt = values.gustKt.trim() === '' ? undefined : figure('gustKt');
  if (gustKt !== undefined && gustKt < windKt) errors.gustKt = 'A gust is at least the wind speed';
  const calm = windKt === 0 && !gustKt;
  const offsetDeg = values.north === 'magnetic' ? variationDeg : 0;
  const windDirDeg = calm
    ? 0
    : values.north === 'variable'
      ? 'VRB'
      : wrapDeg(figure('windDirDeg') + offsetDeg);
  const sameDirection = values.north === filled.north && values.windDirDeg === filled.windDirDeg;
  const sameWind =
    sameDirection && values.windKt === filled.windKt && values.gustKt === filled.gustKt;
  const conditions: FieldConditions = {
    windDirDeg,
    windKt,
    gustKt,
    sectorDeg: sameDirection ? values.filledFrom.sectorDeg : undefined,
    windFromReports: sameWind ? values.filledFrom.windFromReports : undefined,
    oatC: figure('oatC'),
    altimeterInHg: figure('altimeterInHg'),
  };
  return { conditions, errors };
}
