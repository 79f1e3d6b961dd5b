import { quantityText, wrapDeg } from '@turboprop/aero';
import type { FieldConditions, Quantity, UnitPrefs } from '@turboprop/domain';
import { PLAUSIBLE } from '@turboprop/weather';
import { z } from 'zod';
import { optionalFigure, typedFigure } from '../../components/form.ts';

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
  };
}

/** Reads the form as conditions with a true wind. What is left as it was filled stays unrounded. */
export function conditionsSchema(
  filledFrom: Partial<FieldConditions>,
  units: UnitPrefs,
  variationDeg: number,
) {
  const rule = (name: FigureName) => {
    const { quantity, min, max } = FIGURES[name];
    const kept = filledFrom[name];
    return [quantity, units, { min, max, kept: kept === 'VRB' ? undefined : kept }] as const;
  };
  return z
    .object({
      north: z.enum(['magnetic', 'true', 'variable']),
      windDirDeg: optionalFigure(...rule('windDirDeg')),
      windKt: typedFigure(...rule('windKt')),
      gustKt: optionalFigure(...rule('gustKt')),
      oatC: typedFigure(...rule('oatC')),
      altimeterInHg: typedFigure(...rule('altimeterInHg')),
    })
    .refine(({ windKt, gustKt = windKt }) => gustKt >= windKt, {
      path: ['gustKt'],
      error: 'A gust is at least the wind speed',
    })
    .refine(
      ({ north, windDirDeg, windKt, gustKt }) =>
        windDirDeg !== undefined || north === 'variable' || !(windKt || gustKt),
      { path: ['windDirDeg'], error: 'Enter the direction, or choose Variable' },
    )
    .transform(({ north, windDirDeg: typedDeg = 0, ...figures }): FieldConditions => {
      const { windKt, gustKt } = figures;
      const trueDeg = north === 'magnetic' ? wrapDeg(typedDeg + variationDeg) : typedDeg;
      const windDirDeg = !(windKt || gustKt) ? 0 : north === 'variable' ? 'VRB' : trueDeg;
      const sameDirection = windDirDeg === filledFrom.windDirDeg;
      const sameWind =
        sameDirection && windKt === filledFrom.windKt && gustKt === filledFrom.gustKt;
      return {
        ...figures,
        windDirDeg,
        sectorDeg: sameDirection ? filledFrom.sectorDeg : undefined,
        windFromReports: sameWind ? filledFrom.windFromReports : undefined,
      };
    });
}
