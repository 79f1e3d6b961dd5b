import { formatNumber, RAD_PER_DEG } from '@turboprop/aero';
import { flapsSchema, ok, outsideChart, type Flaps } from '@turboprop/domain';
import { checkTakeoffWeight, FLAP_LABELS, WEIGHT } from '../conditions/aircraft.ts';
import { AIR_ALTITUDE, AIR_OAT, type Air } from '../conditions/atmosphere.ts';
import { figure, row } from '../core/answer.ts';
import type { AircraftCalculator } from '../core/calculator.ts';
import { FIGURE, NOT_CHARTED } from '../core/figures.ts';
import { choice, group, ifCharted, number } from '../core/input.ts';

const STEEPEST_DEG = 60;
const COMPARED_BANKS_DEG = [0, 30, 45, STEEPEST_DEG];

const loadFactorOf = (bankDeg: number) => 1 / Math.cos(bankDeg * RAD_PER_DEG);
const inTurn = (levelKcas: number, bankDeg: number) => levelKcas * Math.sqrt(loadFactorOf(bankDeg));

type StallInputs = Partial<Air> & { weightLb: number; flaps: Flaps; bankDeg: number };

export const stall: AircraftCalculator<StallInputs> = {
  kind: 'stall',
  title: 'Stall Speed',
  summary: 'The stall speed at any weight, flap setting and bank',
  group: 'enRoute',
  tables: ['stall'],
  form: [
    group(
      'Aircraft',
      WEIGHT,
      choice('flaps', 'Flaps', FLAP_LABELS),
      number('bankDeg', 'Bank', 'angle', { default: 0, hint: `Chart 0° to ${STEEPEST_DEG}°` }),
    ),
    group('Air', ifCharted(AIR_ALTITUDE), ifCharted(AIR_OAT)),
  ],
  solve({ flaps, bankDeg, ...conditions }, sheet) {
    if (bankDeg < 0 || bankDeg > STEEPEST_DEG) {
      const range = { input: 'bankDeg', min: 0, max: STEEPEST_DEG };
      return outsideChart(
        `Bank is ${bankDeg}°; the chart runs from 0° up to ${STEEPEST_DEG}°.`,
        range,
      );
    }
    const level = sheet.read('stall', { flaps }, conditions);
    if (!level.success) return level;
    checkTakeoffWeight(sheet, conditions.weightLb);
    const loadFactor = loadFactorOf(bankDeg);
    const stallKcas = inTurn(level.data.stallKcas, bankDeg);
    if (bankDeg > 0) {
      sheet.step('Bank', () => {
        const load = formatNumber(loadFactor, { digits: 3 });
        const [before, after] = [level.data.stallKcas, stallKcas].map((kt) =>
          sheet.show(figure(kt, 'speed', { digits: 1 })),
        );
        return `Load factor = 1 ÷ cos ${bankDeg}° = ${load}\n${before} × √${load} = ${after}`;
      });
    }
    const aside = sheet.aside();
    return ok({
      outputs: { stallKcas, loadFactor },
      headline: [
        row('Stall speed', FIGURE.leastSpeed(stallKcas), { note: 'Calibrated, power at idle' }),
        row('Load factor', figure(loadFactor, 'number', { unit: 'g' })),
      ],
      comparison: {
        title: 'By flaps and bank',
        columns: COMPARED_BANKS_DEG.map((bank) => `${bank}°`),
        rows: flapsSchema.options.map((each) => {
          const other = aside.read('stall', { flaps: each }, conditions);
          return {
            label: FLAP_LABELS[each],
            chosen: each === flaps,
            cells: other.success
              ? COMPARED_BANKS_DEG.map((bank) =>
                  FIGURE.leastSpeed(inTurn(other.data.stallKcas, bank)),
                )
              : [NOT_CHARTED],
          };
        }),
      },
    });
  },
};
