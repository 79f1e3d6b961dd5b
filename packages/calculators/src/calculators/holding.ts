import { ok } from '@turboprop/domain';
import {
  ANTI_ICE,
  checkIcingSpeed,
  checkOperatingLimits,
  checkTakeoffWeight,
  exceeds,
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
import { row } from '../core/answer.ts';
import type { AircraftCalculator } from '../core/calculator.ts';
import { FIGURE } from '../core/figures.ts';
import { either, group, number } from '../core/input.ts';
import { torqueRows } from './torque.ts';

type HoldingInputs = AirInputs &
  ({ timeMin: number } | { fuelLb: number }) & { weightLb: number; antiIce: boolean };

export const holding: AircraftCalculator<HoldingInputs> = {
  kind: 'holding',
  title: 'Holding',
  summary: 'The fuel for a hold, or how long the fuel lasts',
  group: 'enRoute',
  tables: ['holding'],
  form: [
    airGroup(),
    group('Aircraft', WEIGHT, ANTI_ICE),
    group(
      'Hold',
      either('holdWay', 'Known', {
        time: ['Time', number('timeMin', 'Time in the hold', 'time', { min: 0, anySize: true })],
        fuel: ['Fuel', number('fuelLb', 'Fuel for the hold', 'weight', { min: 0 })],
      }),
    ),
  ],
  solve(inputs, sheet) {
    const { weightLb, antiIce } = inputs;
    const air = airOf(inputs, sheet);
    const read = readAloft(
      sheet,
      'holding',
      inputs,
      { ...air, weightLb },
      { output: 'fuelFlowLbPerHr' },
    );
    if (!read.success) return read;
    const { iasKt, torquePct, fuelFlowLbPerHr } = read.data;
    const byTime = 'timeMin' in inputs;
    const fuelLb = byTime ? (inputs.timeMin * fuelFlowLbPerHr) / 60 : inputs.fuelLb;
    const timeMin = byTime ? inputs.timeMin : (60 * fuelLb) / fuelFlowLbPerHr;
    const [fuel, time] = [FIGURE.fuelRequired(fuelLb), FIGURE.endurance(timeMin)];
    sheet.step('Fuel and time', () => {
      const flow = sheet.show(FIGURE.fuelFlow(fuelFlowLbPerHr));
      return `${sheet.show(time)} at ${flow} is ${sheet.show(fuel)}. The flow is that of the starting weight.`;
    });

    checkTakeoffWeight(sheet, weightLb);
    checkOperatingLimits(sheet, air);
    checkIcingSpeed(sheet, iasKt, antiIce);
    const { limits, speeds } = sheet.airframe;
    if (exceeds(fuelLb, limits.usableFuelLb)) {
      const full = sheet.show(FIGURE.weight(limits.usableFuelLb));
      sheet.flag('danger', 'aboveFuelCapacity', `This is more fuel than the tanks hold, ${full}.`);
    }
    return ok({
      outputs: { ...read.data, torquePct: torquePct ?? null, fuelLb, timeMin, ...airOutputs(air) },
      headline: [
        byTime ? row('Fuel required', fuel) : row('Holding time', time),
        row('Indicated airspeed', FIGURE.speed(iasKt)),
        ...torqueRows(sheet, torquePct),
      ],
      sections: [
        {
          title: 'In the hold',
          rows: [
            row('Total fuel flow', FIGURE.fuelFlow(fuelFlowLbPerHr)),
            row('Least speed in icing', FIGURE.leastSpeed(speeds.leastIcingKt)),
          ],
        },
        airSection(air),
      ],
    });
  },
};
