import { convert, formatNumber } from '@turboprop/aero';
import { invalid, ok } from '@turboprop/domain';
import { exceeds, WEIGHT } from '../conditions/aircraft.ts';
import { figure, row } from '../core/answer.ts';
import type { Tool } from '../core/calculator.ts';
import { FIGURE } from '../core/figures.ts';
import { either, group, number } from '../core/input.ts';
import { FUEL_DENSITY } from './converter.ts';

const common = { group: 'tools', source: 'Arithmetic' } as const;

export const fuelOrder: Tool<{ requiredLb: number; onBoardLb: number; lbPerUsGal: number }> = {
  ...common,
  kind: 'fuelOrder',
  title: 'Fuel Order',
  summary: 'The gallons or litres to ask for, in all and per side',
  form: [
    group(
      'Fuel',
      number('requiredLb', 'Fuel required', 'weight', { min: 0 }),
      number('onBoardLb', 'Fuel on board', 'weight', { min: 0 }),
      FUEL_DENSITY,
    ),
  ],
  solve({ requiredLb, onBoardLb, lbPerUsGal }, notes) {
    const upliftLb = Math.max(0, requiredLb - onBoardLb);
    const usGal = upliftLb / lbPerUsGal;
    const litres = convert('volume', usGal, 'US gal', 'L');
    const volume = (value: number, quantity: 'gallons' | 'litres') =>
      figure(value, quantity, { round: 'up' });
    if (upliftLb === 0) notes.flag('note', 'enoughFuel', 'There is already enough fuel on board.');
    notes.step('Volume', () => {
      const gallons = formatNumber(usGal, { digits: 1 });
      return `${formatNumber(upliftLb)} lb ÷ ${lbPerUsGal} lb/US gal = ${gallons} US gal`;
    });
    return ok({
      outputs: { upliftLb, usGal, litres },
      headline: [
        row('Order', volume(usGal, 'gallons')),
        row('In litres', volume(litres, 'litres')),
        row('Weight', FIGURE.fuelRequired(upliftLb)),
      ],
      sections: [
        {
          title: 'Per side',
          rows: [
            row('Gallons', volume(usGal / 2, 'gallons')),
            row('Litres', volume(litres / 2, 'litres')),
          ],
        },
      ],
    });
  },
};

type ShiftInputs = { weightLb: number; cgIn: number; fromArmIn: number; toArmIn: number } & (
  { movedLb: number } | { targetCgIn: number }
);

const arm = (name: string, label: string) => number(name, label, 'arm', { min: 0, max: 1000 });

export const weightShift: Tool<ShiftInputs> = {
  ...common,
  kind: 'weightShift',
  title: 'Weight Shift',
  summary: 'The CG after moving a load, or how much to move',
  form: [
    group('Aircraft', WEIGHT, arm('cgIn', 'Present CG')),
    group(
      'Move',
      arm('fromArmIn', 'From arm'),
      arm('toArmIn', 'To arm'),
      either('shiftWay', 'Find', {
        cg: ['New CG', number('movedLb', 'Weight moved', 'weight', { min: 0 })],
        weight: ['Weight to move', arm('targetCgIn', 'CG wanted')],
      }),
    ),
  ],
  solve(inputs, notes) {
    const { weightLb, cgIn, fromArmIn, toArmIn } = inputs;
    const leverIn = toArmIn - fromArmIn;
    if (leverIn === 0) return invalid('The two arms are the same', 'toArmIn');
    const byWeight = 'movedLb' in inputs;
    const movedLb = byWeight ? inputs.movedLb : (weightLb * (inputs.targetCgIn - cgIn)) / leverIn;
    if (movedLb < 0) return invalid('This move takes the CG the other way', 'targetCgIn');
    if (exceeds(movedLb, weightLb)) {
      const field = byWeight ? 'movedLb' : 'targetCgIn';
      return invalid('This would move more than the aircraft weighs', field);
    }
    const shiftIn = (movedLb * leverIn) / weightLb;
    const moved = row('Weight to move', figure(movedLb, 'weight', { round: 'up' }));
    const shift = figure(shiftIn, 'arm', { signed: true });
    notes.step('CG shift', () => {
      const [load, total] = [movedLb, weightLb].map(FIGURE.weight).map(notes.show);
      return `${load} × ${notes.show(figure(leverIn, 'arm'))} ÷ ${total} = ${notes.show(shift)}`;
    });
    notes.flag('note', 'envelopeNotChecked', 'The envelope is not checked here.');
    return ok({
      outputs: { movedLb, newCgIn: cgIn + shiftIn, shiftIn },
      headline: [
        ...(byWeight ? [] : [moved]),
        row('New CG', figure(cgIn + shiftIn, 'arm')),
        row('Shift', shift, { note: 'Aft is positive' }),
      ],
    });
  },
};
