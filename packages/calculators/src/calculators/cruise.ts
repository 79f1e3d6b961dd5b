import { scaleOf, speedOfSoundKt } from '@turboprop/aero';
import { cruiseModeSchema, ok, type CruiseMode } from '@turboprop/domain';
import {
  ANTI_ICE,
  checkIcingSpeed,
  checkOperatingLimits,
  checkTakeoffWeight,
  WEIGHT,
} from '../conditions/aircraft.ts';
import {
  airGroup,
  airOf,
  airOutputs,
  airSection,
  type AirInputs,
} from '../conditions/atmosphere.ts';
import { readAloft } from '../conditions/ceiling.ts';
import { figure, row } from '../core/answer.ts';
import type { AircraftCalculator } from '../core/calculator.ts';
import { FIGURE, NOT_CHARTED } from '../core/figures.ts';
import { choice, group } from '../core/input.ts';
import { torqueFtLb, torqueRows } from './torque.ts';

const MODES: Record<CruiseMode, string> = {
  normal: 'Normal',
  max: 'Maximum',
  range: 'Range',
  singleEngine: 'One engine',
};

/** A table that is held to a limiting speed can still print it this much higher. */
const TABLE_ROUNDING_KT = 0.5;

const nmPer100Lb = (cruise: { tasKt: number; fuelFlowLbPerHr: number }) =>
  (100 * cruise.tasKt) / cruise.fuelFlowLbPerHr;

type CruiseInputs = AirInputs & { weightLb: number; antiIce: boolean; mode: CruiseMode };

export const cruise: AircraftCalculator<CruiseInputs> = {
  kind: 'cruise',
  title: 'Cruise',
  summary: 'Speed, torque and fuel flow, with the four power modes side by side',
  group: 'enRoute',
  tables: ['cruise'],
  form: [
    airGroup(),
    group('Aircraft', choice('mode', 'Power', MODES, { default: 'normal' }), WEIGHT, ANTI_ICE),
  ],
  solve(inputs, sheet) {
    const { weightLb, antiIce, mode } = inputs;
    const air = airOf(inputs, sheet);
    const conditions = { ...air, weightLb };
    const read = readAloft(sheet, 'cruise', inputs, conditions);
    if (!read.success) return read;
    const { tasKt, iasKt, torquePct, fuelFlowLbPerHr } = read.data;
    const soundKt = speedOfSoundKt(air.oatC);
    const mach = tasKt / soundKt;
    const perEngine = fuelFlowLbPerHr / (mode === 'singleEngine' ? 1 : 2);

    checkTakeoffWeight(sheet, weightLb);
    checkOperatingLimits(sheet, air);
    checkIcingSpeed(sheet, iasKt, antiIce);
    const { vmoKt, mmo } = sheet.airframe.speeds;
    if (iasKt > vmoKt + TABLE_ROUNDING_KT || tasKt > mmo * soundKt + TABLE_ROUNDING_KT) {
      sheet.flag('danger', 'overspeed', `Faster than VMO ${vmoKt} kt or MMO ${mmo}: reduce power.`);
    }

    const weight = scaleOf('weight', sheet.units);
    const per100 = `nm/100 ${weight.unit}`;
    const range = (values: typeof read.data, unit: string) =>
      figure(weight.store(nmPer100Lb(values)), 'number', { digits: 1, round: 'down', unit });
    const aside = sheet.aside();
    return ok({
      outputs: {
        ...read.data,
        torquePct: torquePct ?? null,
        fuelFlowPerEngineLbPerHr: perEngine,
        torqueFtLb: torquePct === undefined ? null : torqueFtLb(sheet, torquePct),
        mach,
        nmPer100Lb: nmPer100Lb(read.data),
        ...airOutputs(air),
      },
      headline: [
        row('True airspeed', FIGURE.speed(tasKt)),
        row('Total fuel flow', FIGURE.fuelFlow(fuelFlowLbPerHr)),
        ...torqueRows(sheet, torquePct),
      ],
      sections: [
        {
          title: 'In the cruise',
          rows: [
            row('Indicated airspeed', FIGURE.speed(iasKt)),
            row('Mach', FIGURE.mach(mach)),
            row('Fuel flow per running engine', FIGURE.fuelFlow(perEngine)),
            row('Still-air range', range(read.data, per100)),
          ],
        },
        airSection(air),
      ],
      comparison: {
        title: 'Modes side by side',
        columns: ['TAS', 'Fuel flow', per100],
        rows: cruiseModeSchema.options.map((each) => {
          const other = readAloft(aside, 'cruise', { mode: each, antiIce }, conditions);
          return {
            label: MODES[each],
            chosen: each === mode,
            cells: other.success
              ? [
                  FIGURE.speed(other.data.tasKt),
                  FIGURE.fuelFlow(other.data.fuelFlowLbPerHr),
                  range(other.data, ''),
                ]
              : [NOT_CHARTED],
          };
        }),
      },
    });
  },
};
