import { figure, landingCase, standardDay, type Day } from './cases.ts';
import type { Figure } from './figure.ts';

const SEA_LEVEL = standardDay(0);
const BASE = landingCase(SEA_LEVEL, 'down', 12_500);

function ratio(
  use: Figure['use'],
  label: string,
  charts: [paved: number, grass: number],
  change: Partial<Day>,
  weightLb = 12_500,
): Figure {
  const { model, tables } = landingCase({ ...SEA_LEVEL, ...change }, 'down', weightLb);
  return {
    ...figure('landingShape', use, `Landing ratio, ${label}`, Math.min(...charts), {
      unit: '×',
      model: (aircraft) => model(aircraft) / BASE.model(aircraft),
      tables: (performance) => tables(performance) / BASE.tables(performance),
    }),
    publishedHigh: Math.max(...charts),
  };
}

/**
 * The landing distance as a ratio to that at sea level, 15 °C, 12,500 lb and calm, on two of the
 * maker's charts as digitised in hwrfds/b200alltypes.
 */
export const LANDING_SHAPE: Figure[] = [
  ratio('held out', '40 °C', [1.091, 1.084], { oatC: 40 }),
  ratio('held out', '5000 ft and 25 °C', [1.275, 1.279], { pressureAltitudeFt: 5000, oatC: 25 }),
  ratio('fitted', '8000 ft and 20 °C', [1.405, 1.416], { pressureAltitudeFt: 8000, oatC: 20 }),
  ratio('fitted', '10 kt of tailwind', [1.341, 1.395], { headwindKt: -10 }),
  ratio('held out', '10 kt of headwind', [0.907, 0.897], { headwindKt: 10 }),
  ratio('held out', '11000 lb', [0.93, 0.903], {}, 11_000),
];
