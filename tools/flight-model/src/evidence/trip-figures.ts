import { planningModeSchema } from '@turboprop/domain';
import { cruiseCase, figure, type Case } from './cases.ts';
import type { CruiseRow } from './cruise-figures.ts';
import type { Figure } from './figure.ts';
import { legCase, LEGS, type Leg } from './figures-b.ts';

const TRIPS_NM = [200, 500, 1000];
const CRUISE = { altitudeFt: 26_000, isaDevC: 20, weightLb: 11_000 };
const ROW_STEP_FT = 4000;

/** The fuel for the manual's own climb and descent, with a cruise between them. */
function tripFuelLb(
  tripNm: number,
  legOf: (leg: Leg, output: 'fuelLb' | 'distanceNm') => number,
  tasKt: number,
  flowLbPerHr: number,
): number {
  const ends = (output: 'fuelLb' | 'distanceNm') =>
    legOf(LEGS.climbToCruise, output) -
    legOf(LEGS.climbToField, output) +
    legOf(LEGS.descentFromCruise, output) -
    legOf(LEGS.descentFromField, output);
  return ends('fuelLb') + ((tripNm - ends('distanceNm')) / tasKt) * flowLbPerHr;
}

/** No whole trip is published, so these are put together from published parts. */
export const tripFigures = (rows: CruiseRow[]): Figure[] =>
  planningModeSchema.options.flatMap((mode) => {
    const { altitudeFt, isaDevC, weightLb } = CRUISE;
    const around = rows.filter(
      (row) =>
        row.mode === mode &&
        row.isa_dev_c === isaDevC &&
        row.weight_lb === weightLb &&
        Math.abs(row.pressure_alt_ft - altitudeFt) < ROW_STEP_FT,
    );
    const mean = (of: (row: CruiseRow) => number) =>
      around.reduce((sum, row) => sum + of(row), 0) / around.length;

    return TRIPS_NM.map((tripNm) => {
      const fuelBy = (ask: (question: Required<Pick<Case, 'model' | 'tables'>>) => number) =>
        tripFuelLb(
          tripNm,
          (leg, output) => ask(legCase(leg, output)),
          ask(cruiseCase('tasKt', mode, altitudeFt, isaDevC, weightLb)),
          ask(cruiseCase('fuelFlowLbPerHr', mode, altitudeFt, isaDevC, weightLb)),
        );
      const published = tripFuelLb(
        tripNm,
        (leg, output) => leg.totals[output],
        mean((row) => row.ktas),
        mean((row) => 2 * row.fuel_flow_pph_per_engine!),
      );
      return figure('trip', 'held out', `${tripNm} nm at FL260, ${mode}`, published, {
        unit: 'lb',
        dependent: 'assembled',
        model: (aircraft) => fuelBy(({ model }) => model(aircraft)),
        tables: (performance) => fuelBy(({ tables }) => tables(performance)),
      });
    });
  });
