import { ok, type Selectors } from '@turboprop/domain';
import {
  ANTI_ICE,
  checkOperatingLimits,
  exceeds,
  WEIGHT_IF_CHARTED,
} from '../conditions/aircraft.ts';
import {
  airGroup,
  airOf,
  airOutputs,
  airSection,
  FIELD_ALTITUDE,
  FIELD_OAT,
  ISA_DEVIATION,
  type AirInputs,
} from '../conditions/atmosphere.ts';
import { figure, row, type Row } from '../core/answer.ts';
import type { AircraftCalculator } from '../core/calculator.ts';
import { FIGURE } from '../core/figures.ts';
import { choice, group } from '../core/input.ts';
import type { Worksheet } from '../core/worksheet.ts';

/** Variant B's gauges read in ft·lb, and variant A's in per cent. */
const gaugeInFtLb = ({ airframe }: Worksheet) => airframe.variant === 'B';

export const torqueFtLb = ({ airframe }: Worksheet, torquePct: number): number =>
  (torquePct / 100) * airframe.fullTorqueFtLb;

/** A torque as the gauge shows it. It is rounded down, as it may be a limit. */
export function torqueRow(sheet: Worksheet, label: string, torquePct: number): Row {
  const percent = FIGURE.torqueLimit(torquePct);
  if (!gaugeInFtLb(sheet)) return row(label, percent);
  const ftLb = FIGURE.torqueLimitFtLb(torqueFtLb(sheet, torquePct));
  return row(label, ftLb, { note: sheet.show(percent) });
}

/** A manual may leave the torque out. */
export const torqueRows = (sheet: Worksheet, torquePct: number | undefined): Row[] =>
  torquePct === undefined ? [] : [torqueRow(sheet, 'Torque', torquePct)];

type TorqueInputs = AirInputs &
  Required<Pick<Selectors, 'rating' | 'antiIce'>> & { weightLb?: number };

const RATINGS = { takeoff: 'Takeoff', climb: 'Climb', cruise: 'Cruise' };

export const torque: AircraftCalculator<TorqueInputs> = {
  kind: 'torque',
  title: 'Maximum Torque',
  summary: 'The torque available for takeoff, climb or cruise, and what limits it',
  group: 'takeoff',
  tables: ['torque'],
  form: [
    // It opens on the takeoff rating, so it starts from the airfield, but it may be used aloft.
    airGroup(
      { ...FIELD_ALTITUDE, passesTo: [] },
      { ...FIELD_OAT, passesTo: [] },
      { ...ISA_DEVIATION, carry: undefined },
    ),
    group(
      'Aircraft',
      choice('rating', 'Rating', RATINGS, { default: 'takeoff' }),
      WEIGHT_IF_CHARTED,
      ANTI_ICE,
    ),
  ],
  solve(inputs, sheet) {
    const air = airOf(inputs, sheet);
    const read = sheet.read('torque', inputs, { ...air, weightLb: inputs.weightLb });
    if (!read.success) return read;
    checkOperatingLimits(sheet, air);
    const { torquePct } = read.data;
    // The flat top of the curve is the torque limit. Below it, the engine runs out of temperature.
    const { data } = sheet.performance.chart('torque', inputs).table;
    const flatTopPct = data.reduce<number>((most, cell) => Math.max(most, cell ?? 0), 0);
    const temperatureLimited = exceeds(Math.min(100, flatTopPct), torquePct);
    if (temperatureLimited) {
      sheet.flag('note', 'temperatureLimited', 'Engine temperature limits the torque: watch ITT.');
    }
    if (gaugeInFtLb(sheet)) {
      sheet.step('On the gauge', () => {
        const full = sheet.show(figure(sheet.airframe.fullTorqueFtLb, 'torque'));
        return `100 % is ${full}.`;
      });
    }
    return ok({
      outputs: {
        torquePct,
        torqueFtLb: torqueFtLb(sheet, torquePct),
        temperatureLimited,
        ...airOutputs(air),
      },
      headline: [
        torqueRow(sheet, 'Maximum torque', torquePct),
        row('Limited by', temperatureLimited ? 'Temperature' : 'Torque'),
      ],
      sections: [airSection(air)],
    });
  },
};
