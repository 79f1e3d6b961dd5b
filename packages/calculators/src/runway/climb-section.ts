import { FT_PER_NM } from '@turboprop/aero';
import type { PathDiagram, PathPoint } from '@turboprop/domain';
import { exceeds } from '../conditions/aircraft.ts';
import { figure, row, type Row, type Section } from '../core/answer.ts';
import { FIGURE, NOT_CHARTED } from '../core/figures.ts';
import type { Worksheet } from '../core/worksheet.ts';
import {
  assess,
  demandsOf,
  GRADIENT_TABLES,
  meanGradientPct,
  riseFt,
  SCREEN_FT,
  spareFt,
  TAILWIND_FACTOR,
  windShare,
  type Demand,
  type Engines,
} from './climb-out.ts';
import { conditionsOf, type RunwayCase } from './runway-case.ts';

const LABELS = { one: 'One engine, net', all: 'Both engines' };
const ON = { one: 'on one engine', all: 'on both engines' };
const NOT_MODELLED =
  'The climb is straight, at takeoff flap and power, with no headwind credit. Not modelled: turns, the level segment, the time limit on power, ice, and any obstacle that is not entered.';

const perNm = (pct: number) => (pct / 100) * FT_PER_NM;

function labelOf(sheet: Worksheet, runway: RunwayCase, demand: Demand): string {
  if (demand.limit === 'obstacle') {
    const [height, distance] = [
      FIGURE.altitude(demand.heightFt),
      FIGURE.runwayAvailable(demand.distanceFt),
    ].map(sheet.show);
    return `Obstacle of ${height} at ${distance}`;
  }
  const topFt = runway.climb!.gradient!.toAltitudeFt;
  return `Required gradient${topFt === undefined ? '' : ` to ${sheet.show(FIGURE.altitude(topFt))}`}`;
}

/** The gradient that a demand asks for, against the one that is flown. */
function demandRow(sheet: Worksheet, runway: RunwayCase, weightLb: number, demand: Demand): Row {
  const label = labelOf(sheet, runway, demand);
  const found = assess(sheet, runway, weightLb, demand);
  if (!found.success) return row(label, NOT_CHARTED, { level: 'danger' });
  const { heightFt, runFt, achievedPct, slackFt } = found.data;
  if (runFt <= 0) {
    const note = `The climb ${ON[demand.engines]} starts beyond it`;
    return row(label, 'Not met', { note, level: 'danger' });
  }
  const needed = figure(perNm((100 * heightFt) / runFt), 'climbGradient', { round: 'up' });
  const climbs = (pct: number, engines: Engines) =>
    `${sheet.show(FIGURE.gradientPerNm(perNm(pct)))} ${ON[engines]}`;
  const flown = climbs(achievedPct, demand.engines);
  sheet.step(label, () => {
    const height = sheet.show(FIGURE.altitude(heightFt));
    const run = sheet.show(figure(runFt / FT_PER_NM, 'distance', { digits: 2 }));
    const isToken = demand.limit === 'gradient' && !runway.climb!.gradient!.toAltitudeFt;
    if (isToken) return `With no altitude given, it is checked at the airfield: ${flown}.`;
    return [
      demand.limit === 'obstacle' &&
        `The net path starts ${SCREEN_FT} ft up, where accelerate-go ends, and must clear it by ${SCREEN_FT} ft.`,
      `${height} in ${run} = ${sheet.show(needed)}.`,
      `The mean over that height, at the airfield's ISA deviation, is ${flown}.`,
    ]
      .filter(Boolean)
      .join('\n');
  });
  if (!exceeds(0, slackFt)) return row(label, needed, { note: `Met: ${flown}` });
  const both =
    demand.limit === 'gradient' && demand.engines === 'one'
      ? meanGradientPct(sheet, runway, weightLb, 'all', heightFt)
      : undefined;
  const note = `Not met: ${flown}${both?.success ? `; ${climbs(both.data, 'all')}` : ''}`;
  return row(label, needed, { note, level: 'danger' });
}

const PATH_POINTS = 6;
const LEAST_DRAWN_FT = 400;

/** From the screen, until it is as high or as far as the picture goes. */
function pathOf(
  sheet: Worksheet,
  runway: RunwayCase,
  weightLb: number,
  engines: Engines,
  [farNm, topFt]: PathPoint,
): PathPoint[] {
  const spare = spareFt(sheet, runway, weightLb, engines);
  if (!spare.success) return [];
  const [startNm, startFt] = [-spare.data / FT_PER_NM, SCREEN_FT - riseFt(runway, spare.data)];
  const points: PathPoint[] = [[startNm, startFt]];
  for (let index = 1; index <= PATH_POINTS; index++) {
    const gainFt = ((topFt - startFt) * index) / PATH_POINTS;
    const mean = meanGradientPct(sheet, runway, weightLb, engines, gainFt);
    const [lastNm, lastFt] = points.at(-1)!;
    if (!mean.success || lastNm >= farNm) break;
    if (mean.data <= 0) return [...points, [farNm, lastFt]];
    const [nm, ft] = [startNm + gainFt / perNm(mean.data), startFt + gainFt];
    const share = Math.min(1, (farNm - lastNm) / (nm - lastNm));
    points.push([lastNm + share * (nm - lastNm), lastFt + share * (ft - lastFt)]);
  }
  return points;
}

function diagramOf(
  sheet: Worksheet,
  runway: RunwayCase,
  weightLb: number,
  judged: (Demand & Pick<Row, 'level'>)[],
): PathDiagram {
  const tops = judged.map(({ limit, heightFt, distanceFt }): PathPoint => {
    const scale = limit === 'gradient' ? Math.max(1, LEAST_DRAWN_FT / heightFt) : 1;
    return [(scale * distanceFt) / FT_PER_NM, scale * heightFt];
  });
  const corner: PathPoint = [
    1.15 * Math.max(0.25, ...tops.map(([nm]) => nm)),
    1.25 * Math.max(...tops.map(([, ft]) => ft)) + 2 * SCREEN_FT,
  ];
  const flown = (engines: Engines) => ({
    label: LABELS[engines],
    role: engines === 'one' ? ('main' as const) : ('other' as const),
    points: pathOf(sheet, runway, weightLb, engines, corner),
    level: judged.find((demand) => demand.engines === engines && demand.level)?.level,
  });
  const required: PathDiagram['lines'] =
    judged[0]!.limit === 'gradient'
      ? [{ label: 'Required', role: 'required', points: [[0, 0], tops[0]!] }]
      : [];
  return {
    kind: 'path',
    xTitle: "Past the runway's end (nm)",
    yTitle: 'Height (ft)',
    lines: [flown('one'), flown('all'), ...required].filter(({ points }) => points.length > 1),
    obstacles: judged.flatMap(({ limit, level }, index) =>
      limit === 'obstacle' ? { top: tops[index]!, level } : [],
    ),
  };
}

function noteAssumptions(sheet: Worksheet, runway: RunwayCase, weightLb: number): void {
  const { gradient, obstacles } = runway.climb!;
  sheet.flag('note', 'climbNotModelled', NOT_MODELLED);
  if (gradient?.engines === 'all' && obstacles.length === 0) {
    const message = 'The gradient is checked on both engines: an engine failure is not assessed.';
    sheet.flag('caution', 'allEngineGradient', message);
  }
  if (gradient && gradient.toAltitudeFt === undefined) {
    const message =
      'The gradient is checked at the airfield only. Give the altitude that it runs to.';
    sheet.flag('caution', 'gradientWithoutTop', message);
  }
  const share = windShare(sheet, runway, weightLb);
  if (!share.success || share.data === 1) return;
  sheet.step('Tailwind in the climb', () => {
    const left = sheet.show(FIGURE.percent(100 * share.data));
    return `${TAILWIND_FACTOR * 100} % of the tailwind, at V2, leaves ${left} of the gradient.`;
  });
}

/** Both gradients at the airfield, and how the climb stands against what is required of it. */
export function climbAfterTakeoff(sheet: Worksheet, runway: RunwayCase, weightLb: number) {
  const gradient = (engines: Engines) => {
    const at = conditionsOf(runway, weightLb);
    const read = sheet.read(GRADIENT_TABLES[engines], runway, at, { along: 'weightLb' });
    if (!read.success) return { pct: null, row: row(LABELS[engines], NOT_CHARTED) };
    const pct = read.data.gradientPct;
    const note = `${sheet.show(FIGURE.gradientPerNm(perNm(pct)))} in still air`;
    return { pct, row: row(LABELS[engines], FIGURE.gradient(pct), { note }) };
  };
  const [one, all] = [gradient('one'), gradient('all')];
  const demands = demandsOf(runway);
  if (demands.length > 0) noteAssumptions(sheet, runway, weightLb);
  const rows = demands.map((demand) => demandRow(sheet, runway, weightLb, demand));
  const judged = demands.map((demand, index) => ({ ...demand, level: rows[index]!.level }));
  const section: Section = {
    title: 'Climb after takeoff',
    rows: [one.row, all.row, ...rows],
    ...(demands.length > 0 && { diagram: diagramOf(sheet, runway, weightLb, judged) }),
  };
  return { outputs: { netGradientPct: one.pct, allEngineGradientPct: all.pct }, section };
}
