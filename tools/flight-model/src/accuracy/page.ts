import { format } from 'prettier';
import { AIRCRAFT, PARAMETER_SETS, type ParameterSet } from '../aircraft/aircraft.ts';
import { cruiseFigures, readCruiseRows } from '../evidence/cruise-figures.ts';
import { standardDay, oneEngineRateCase } from '../evidence/cases.ts';
import { isEvidence, TARGETS, type Figure } from '../evidence/figure.ts';
import { FIGURES_A } from '../evidence/figures-a.ts';
import { FIGURES_B } from '../evidence/figures-b.ts';
import { tripFigures } from '../evidence/trip-figures.ts';
import { compare } from './compare.ts';
import { NEAR_ZERO } from './interpolation.ts';
import { errorPlot } from './plot.ts';
import {
  chainTable,
  dependentTable,
  figureTable,
  interpolationTable,
  POINTS,
  summaryTable,
} from './sections.ts';

const DOCS = new URL('../../../../docs/', import.meta.url);

const fittedCount = (sheet: ParameterSet) =>
  Object.values(sheet).filter(({ origin }) => origin === 'fitted').length;

const floor = (column: keyof typeof NEAR_ZERO) => NEAR_ZERO[column]! / 100;

/** The accuracy page and its plot, with the file that each belongs in. */
export async function accuracyFiles(referenceDir: string): Promise<[URL, string][]> {
  const rows = readCruiseRows(referenceDir);
  const ofA = await compare('A', FIGURES_A);
  const ofB = await compare('B', FIGURES_B);
  const all = [
    ...(await compare('B', [...rows.flatMap(cruiseFigures), ...tripFigures(rows)])),
    ...ofB,
    ...ofA,
  ];
  const evidence = all.filter(isEvidence);
  const groups = Object.keys(TARGETS)
    .map((name) => evidence.filter(({ target }) => target === name))
    .filter((group) => group.length > 0);
  const count = (figures: typeof all, use: Figure['use']) =>
    figures.filter((one) => one.use === use).length;
  const evidenceOfA = ofA.filter(isEvidence);
  const cruiseCount = evidence.length - evidenceOfA.length - ofB.filter(isEvidence).length;
  const cleanFpm = oneEngineRateCase(standardDay(0), AIRCRAFT.A.airframe.limits.takeoffLb).model(
    AIRCRAFT.A,
  );

  const page = `# Accuracy of the bundled tables

<!-- Written by \`npm run model:accuracy\` from tools/flight-model/src/accuracy/page.ts. -->

The bundled tables are modelled data, not a flight manual. A physics model, fitted to published
figures, generates them, and the app only interpolates. Variant A is modelled on the King Air 350
and B on the B200; the project has no tie to the manufacturer.

${evidence.filter(({ met }) => met).length} of ${evidence.length} independent published figures are within target, and ${count(evidence, 'held out')} of them were held out of the fit.
That headline mostly tests B's cruise: ${cruiseCount} of the figures are cells of its cruise tables, which lie close to
one another. B's takeoffs rest on one day at one airfield. A rests on ${evidenceOfA.length} figures, of which the fit used all
but ${count(evidenceOfA, 'held out')}, so its errors away from them are unknown.

## Against published figures

![The error of every figure against its target](accuracy.svg)

${summaryTable(groups)}

A figure is read from the bundled tables wherever one holds it, and runway distances come from the
calculators, with their corrections. "Cruise" is normal, maximum and one-engine cruise. A climb or
descent also meets its target when it is within the chart's reading step: 1 min, 5 lb, 2 nm or 0.1 %
of gradient. A landing ratio has no error anywhere between the two charts that give it.

These meet their targets too, but are no test of the model and are not counted:

${dependentTable(all)}

They are the speeds at the maximum weight, the stall speeds, A's landing, torque at its limit and the
descent's time; indicated speed beside true speed, and a gradient beside its rate; trips that join the
manual's climb and descent to its cruise rows; and A's one-engine rate of climb.

The best rates of climb are at maximum continuous power and the best-rate speed. The climb calculator
shows the rate at climb power on the speed schedule, which is lower near sea level.

## What has no published figure behind it

- **Either variant:** holding speed and fuel flow, the slope corrections, the approach climb, the
  all-engine ceiling, takeoff and climb torque, and descent with anti-ice on.
- **Takeoff wind corrections:** only one light headwind is published, for B. The credit of 50 % of a
  headwind and 150 % of a tailwind is assumed. After the charts of a smaller aircraft of the family,
  10 kt of tailwind adds at least 30 % to accelerate-stop and 26 % to every other distance.
- **B's takeoffs** are nearly all from one hot day at about 5,000 ft. Other altitudes and
  temperatures are physics alone. B's manual has no field length; here it is the longest of
  accelerate-stop, accelerate-go and 115 % of the all-engine distance, which is far more than the
  all-engine distance that a B200 pilot may be used to.
- **A:** normal and one-engine cruise, descent, the balked landing, climb-limited weights, flaps-up
  distances, each takeoff distance but the field length, the gradients, reverse, VREF, the stall with
  approach flap, and every speed's change with weight. Its VREF of 109 kt and never under 100, its
  flaps-up V2 of 117 kt and field of 4,000 ft, and its crosswind of 20 kt are recalled without a
  source, and are used because they are on the safe side.
- **A's light landings:** under about 11,500 lb its VREF stays at the floor of 100 kt, so the distance
  hardly shortens any further, unlike that on B's charts. Flaps up keeps its margin over that speed.
- **The drift-down** rests on one rate and one ceiling for B, and one ceiling for A.
- **Surface factors** are advisory and second-hand, and no part of the model.
- **Anti-ice** applies the increments of B's manual. A is assumed to lose the same.

## Method

The model is in \`tools/flight-model\`, and never ships in the app.

| Part | Model |
| --- | --- |
| Engine | The least of the torque limit and two thermal limits, at the inlet's pressure and temperature with ram |
| Fuel | One curve of corrected flow against corrected power, with a term for rpm |
| Propeller | Momentum theory with an efficiency; exhaust thrust is folded in |
| Drag | A parabolic polar, with terms for flap, gear, a feathered propeller, yaw and ground effect |
| Runway | Rolls integrated over speed with wind and slope; the climb to the screen by energy |
| Landing | The air distance is a share of the roll, as on the maker's charts; the brakes fade with speed |
| Climb, descent | Integrated in 500 ft steps on the speed schedule; the climb burns fuel as it goes |
| Cruise | Level flight at a rating or at the range speed, within VMO and MMO |

Each parameter in \`src/aircraft/a.ts\` and \`b.ts\` is marked published, fitted or assumed. One
least-squares fit sets B's ${fittedCount(PARAMETER_SETS.B)} fitted parameters, each kept inside a plausible range. A takes B's
values and refits ${fittedCount(PARAMETER_SETS.A)}. There are no corrections to single points. Runway distances aim slightly long.

The fit never sees B's cruise rows at ISA+20, at 10,000 lb, or at 4,000 and 28,000 ft, nor the figures
marked "held out" below. The model's form was chosen with all of the figures in view, so the held-out
errors test its values more strictly than its form. The formula of the range speed was chosen by its
errors on every maximum-range row, so all of those rows count as fitted. Figures marked "unverified"
have no firm source: they count less in the fit, and not at all in the totals above.

| Command | Does |
| --- | --- |
| \`npm run model:generate\` | Writes the tables from the committed parameters. A test fails when they are stale. |
| \`npm run model:refit\` | Rewrites the fitted parameters |
| \`npm run model:accuracy\` | Writes this page |

The last two read B's cruise tables, which may not be redistributed, from
\`b-cruise.csv\` and \`b-cruise-cold.csv\` in \`$REFERENCE_DIR/aircraft\`, and are skipped without them.

## Tables against the model

The share of random flyable points, out of ${POINTS} drawn for each table, at which every output is
within 1 % of the model. For values near zero the bound is absolute instead: ${floor('rateFpm')} ft/min, ${floor('gradientPct')} % of
gradient, and ${floor('timeMin')} min, ${floor('fuelLb')} lb and ${floor('distanceNm')} nm of a climb or descent. The worst points lie on the knee
of the torque curve or just under a ceiling.

${await interpolationTable()}

Cells are blank above the ceiling, above ISA+37 and where a takeoff needs more than 12,000 ft. One row
of cells past each of those edges is kept so that every point up to the edge can be interpolated, and
the calculators refuse beyond the edge itself.

The slope and wind tables do not meet the 1 % bound, because a correction depends on more than a table's
axes can hold. They are built to err long. This is the calculators' distance against the model's own
run, on random days with any slope, wind, weight and anti-ice state:

${await chainTable()}

Each takeoff distance has its own slope and wind tables, and the field length is the longest of the
results. On a short takeoff, accelerate-stop governs and uphill shortens the field a little.
A downhill runway is credited on the ground run alone.

## B, figure by figure

From flight manual 101-590010-147, through a public transcription. Unless stated, takeoffs are at
5,430 ft, 28 °C and 12,500 lb with 9.5 kt of headwind, and landings at 4,732 ft, 32 °C and 10,937 lb with 4.7 kt.
The landing ratios are to sea level, 15 °C, 12,500 lb and calm, from two of the maker's charts as
digitised in hwrfds/b200alltypes.

${figureTable(ofB.filter(({ target }) => target !== 'vSpeed'))}

## A, figure by figure

The manufacturer's figures as quoted by AOPA Pilot, Business & Commercial Aviation and simulator
documentation: 15,000 lb, sea level and ISA unless stated. The cruise weights are uncertain. The
one-engine rate is quoted without its configuration; clean at VYSE, the model gives ${Math.round(cleanFpm / 10) * 10} ft/min.

${figureTable(ofA)}
`;
  return [
    [new URL('accuracy.md', DOCS), await format(page, { parser: 'markdown' })],
    [new URL('accuracy.svg', DOCS), errorPlot(groups)],
  ];
}
