import { altitudeOfPressureFt, cabinAltitudeFt, PA_PER_PSI, pressurePa } from '@turboprop/aero';
import { MODELLED_DATA, ok, outsideChart, type Refusal, type Result } from '@turboprop/domain';
import { exceeds } from '../conditions/aircraft.ts';
import {
  AIR_ALTITUDE,
  ALTIMETER,
  ELEVATION,
  pressureAltitudeOf,
  STANDARD_ATMOSPHERE,
  type Altimetry,
} from '../conditions/atmosphere.ts';
import { figure, row } from '../core/answer.ts';
import type { AircraftCalculator } from '../core/calculator.ts';
import { FIGURE } from '../core/figures.ts';
import { either, group, number } from '../core/input.ts';
import type { Worksheet } from '../core/worksheet.ts';

const LOWEST_FT = -2000;
const HIGH_CABIN_FT = 10_000;
/** So that the cabin is unpressurised before touchdown. */
const LANDING_MARGIN_FT = 500;
/** So that the cabin stays clear of the relief valve in the cruise. */
const CRUISE_MARGIN_FT = 1000;

/** What the controller's dial can be set to. */
const DIAL_FT = { lowest: -1000, highest: 15_000 };

const psi = (value: number, digits = 1) => figure(value, 'differential', { digits });

/** The cabin's limits come with the bundled airframe, whichever tables the aircraft has. */
function cite(sheet: Worksheet): void {
  sheet.cite(STANDARD_ATMOSPHERE);
  sheet.cite(MODELLED_DATA, { modelled: true });
}

function refuseAltitude(input: string, altitudeFt: number, sheet: Worksheet): Refusal | undefined {
  const max = sheet.airframe.ceilingFt;
  if (altitudeFt >= LOWEST_FT && altitudeFt <= max) return undefined;
  const [given, low, high] = [altitudeFt, LOWEST_FT, max].map(FIGURE.altitude).map(sheet.show);
  const detail = `Pressure altitude is ${given}; the chart runs from ${low} up to ${high}.`;
  return outsideChart(detail, { input, min: LOWEST_FT, max });
}

function cabinAt(altitudeFt: number, differentialPsi: number, sheet: Worksheet): number {
  const cabinFt = cabinAltitudeFt(altitudeFt, differentialPsi);
  sheet.step('Cabin pressure', () => {
    const outsidePsi = pressurePa(altitudeFt) / PA_PER_PSI;
    const [outside, added, inside] = [
      outsidePsi,
      differentialPsi,
      outsidePsi + differentialPsi,
    ].map((value) => sheet.show(psi(value, 2)));
    const [level, cabin] = [altitudeFt, cabinFt].map(FIGURE.altitude).map(sheet.show);
    return `${outside} at ${level} + ${added} = ${inside}, the standard pressure at ${cabin}.`;
  });
  if (cabinFt > HIGH_CABIN_FT) {
    const high = sheet.show(FIGURE.altitude(HIGH_CABIN_FT));
    sheet.flag('caution', 'highCabin', `The cabin is above ${high}.`);
  }
  return cabinFt;
}

export const cabinAltitude: AircraftCalculator<{
  pressureAltitudeFt: number;
  differentialPsi: number;
}> = {
  kind: 'cabinAltitude',
  title: 'Cabin Altitude',
  summary: 'The cabin pressure altitude at a level and a differential',
  group: 'enRoute',
  tables: [],
  form: [
    group(
      'Cabin',
      AIR_ALTITUDE,
      number('differentialPsi', 'Differential', 'differential', { min: 0 }),
    ),
  ],
  suggest: ({ cabin }) => ({ differentialPsi: cabin.differentialPsi }),
  solve({ pressureAltitudeFt, differentialPsi }, sheet) {
    const { limitPsi } = sheet.airframe.cabin;
    if (exceeds(differentialPsi, limitPsi)) {
      const given = sheet.show({ ...psi(differentialPsi), round: 'up' });
      const detail = `Differential is ${given}; the limit is ${sheet.show(psi(limitPsi))}.`;
      return outsideChart(detail, { input: 'differentialPsi', min: 0, max: limitPsi });
    }
    const refusal = refuseAltitude('pressureAltitudeFt', pressureAltitudeFt, sheet);
    if (refusal) return refusal;
    cite(sheet);
    const cabinFt = cabinAt(pressureAltitudeFt, differentialPsi, sheet);
    const seaLevelCabin = cabinFt <= 0;
    if (seaLevelCabin) sheet.flag('note', 'seaLevelCabin', 'A sea-level cabin is available.');
    const seaLevelUpToFt = altitudeOfPressureFt(pressurePa(0) - differentialPsi * PA_PER_PSI);
    const shownFt = Math.max(cabinFt, Math.min(0, pressureAltitudeFt));
    return ok({
      outputs: { cabinAltitudeFt: cabinFt, seaLevelCabin, seaLevelUpToFt },
      headline: [
        row('Cabin altitude', figure(shownFt, 'altitude', { round: 'up', step: 10 }), {
          level: cabinFt > HIGH_CABIN_FT ? 'caution' : undefined,
        }),
      ],
      sections: [
        {
          title: 'At this differential',
          rows: [row('Sea-level cabin up to', FIGURE.ceiling(seaLevelUpToFt))],
        },
      ],
    });
  },
};

export function landingSettingFt(fieldAltitudeFt: number, sheet: Worksheet): Result<number> {
  const settingFt = fieldAltitudeFt + LANDING_MARGIN_FT;
  const [field, setting, lowest, highest, high] = [
    fieldAltitudeFt,
    settingFt,
    DIAL_FT.lowest,
    DIAL_FT.highest,
    HIGH_CABIN_FT,
  ].map((ft) => sheet.show(FIGURE.altitude(ft)));
  if (settingFt > DIAL_FT.highest) {
    const detail = `This field needs a setting of ${setting}; the controller runs up to ${highest}.`;
    return outsideChart(detail, { input: 'elevationFt' });
  }
  sheet.step(
    'Controller for landing',
    () => `Field pressure altitude ${field} + ${LANDING_MARGIN_FT} ft = ${setting}.`,
  );
  if (settingFt > HIGH_CABIN_FT) {
    const message = `The cabin is above ${high} for this field, and some controllers stop there.`;
    sheet.flag('caution', 'highCabin', message);
  }
  if (settingFt >= DIAL_FT.lowest) return ok(settingFt);
  const message = `This field asks for ${setting}, but the controller stops at ${lowest}. The cabin will descend with the aircraft below that.`;
  sheet.flag('caution', 'controllerLimit', message);
  return ok(DIAL_FT.lowest);
}

/** `fieldFt` is the pressure altitude of the departure field, where it is known. */
export function cruiseSettingFt(
  levelFt: number,
  sheet: Worksheet,
  fieldFt?: number,
): Result<number> {
  const refusal = refuseAltitude(CRUISE_LEVEL.name, levelFt, sheet);
  if (refusal) return refusal;
  sheet.step('Controller for the cruise', () => {
    const margin = sheet.show(FIGURE.altitude(CRUISE_MARGIN_FT));
    return `Set the cabin altitude for ${margin} above the cruise level, at the normal differential.`;
  });
  const lowestFt = cabinAt(levelFt + CRUISE_MARGIN_FT, sheet.airframe.cabin.differentialPsi, sheet);
  const cabinFt = Math.max(lowestFt, DIAL_FT.lowest);
  if (cabinFt !== lowestFt) {
    sheet.step('Within the dial', () => 'That cannot be dialled, so the lowest setting stands in.');
    sheet.flag('note', 'seaLevelCabin', 'A sea-level cabin is available.');
  }
  const rule = `at least ${LANDING_MARGIN_FT} ft above the pressure altitude of the departure field`;
  if (fieldFt === undefined) {
    sheet.flag('note', 'cabinAboveField', `For takeoff, keep the setting ${rule}.`);
    return ok(cabinFt);
  }
  if (cabinFt >= fieldFt + LANDING_MARGIN_FT) return ok(cabinFt);
  sheet.step('Controller at takeoff', () => `The setting is raised to be ${rule}.`);
  return ok(fieldFt + LANDING_MARGIN_FT);
}

export const CRUISE_LEVEL = number('cruiseAltitudeFt', 'Cruise level', 'altitude', {
  carry: 'air.altitude',
});

export const pressureController: AircraftCalculator<Altimetry | { cruiseAltitudeFt: number }> = {
  kind: 'pressureController',
  title: 'Pressure Controller',
  summary: 'The cabin altitude to set for landing or for the cruise',
  group: 'landing',
  tables: [],
  form: [
    group(
      'Setting',
      either('settingWay', 'Set for', {
        landing: ['Landing', ELEVATION, ALTIMETER],
        cruise: ['Cruise', CRUISE_LEVEL],
      }),
    ),
  ],
  solve(inputs, sheet) {
    cite(sheet);
    const setting =
      'elevationFt' in inputs
        ? landingSettingFt(pressureAltitudeOf(inputs, sheet), sheet)
        : cruiseSettingFt(inputs.cruiseAltitudeFt, sheet);
    if (!setting.success) return setting;
    return ok({
      outputs: { settingFt: setting.data },
      headline: [row('Set cabin altitude', FIGURE.altitude(setting.data))],
    });
  },
};
