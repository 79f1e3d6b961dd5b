import { formatNumber } from '@turboprop/aero';
import { loadBundledPerformance } from '@turboprop/bundled-data';
import { tableKindSchema, VARIANTS, type Variant } from '@turboprop/domain';
import { createPerformance, describeKind, isCorrection } from '@turboprop/tables';
import { AIRCRAFT } from '../aircraft/aircraft.ts';
import { DEPENDENCE, rms, TARGETS } from '../evidence/figure.ts';
import { chainErrors, CHAINS, type Chain } from './chain.ts';
import type { Comparison } from './compare.ts';
import { INTERPOLATION_LIMIT_PCT, interpolationErrors, percentile } from './interpolation.ts';

export const POINTS = 4000;

const table = (header: string[], rows: (string | number)[][]): string =>
  [header, header.map(() => '---'), ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');

const signed = (value: number): string => {
  const size = Math.abs(value).toFixed(1);
  return size === '0.0' ? size : `${value < 0 ? '−' : '+'}${size}`;
};

const errorUnit = ({ target, unit }: Comparison) => (TARGETS[target].absolute ? unit : '%');

function spread(comparisons: Comparison[]): string {
  if (comparisons.length === 0) return 'none';
  const errors = comparisons.map(({ error }) => error);
  const unit = errorUnit(comparisons[0]!);
  if (errors.length === 1) return `1: ${signed(errors[0]!)} ${unit}`;
  const range = `${signed(Math.min(...errors))} to ${signed(Math.max(...errors))} ${unit}`;
  const mean = TARGETS[comparisons[0]!.target].rms ? `, ${rms(errors).toFixed(2)} rms` : '';
  return `${errors.length}: ${range}${mean}`;
}

export const summaryTable = (groups: Comparison[][]): string =>
  table(
    ['Figures', 'Target', 'Held out (count: error)', 'Fitted (count: error)'],
    groups.map((group) => {
      const { title, below, above, rms: rmsLimit } = TARGETS[group[0]!.target];
      const band = below === above ? `±${above}` : `−${below} to +${above}`;
      return [
        title,
        `${band} ${errorUnit(group[0]!)}${rmsLimit ? `, ${rmsLimit} rms` : ''}`,
        spread(group.filter(({ use }) => use === 'held out')),
        spread(group.filter(({ use }) => use !== 'held out')),
      ];
    }),
  );

export const dependentTable = (comparisons: Comparison[]): string =>
  table(
    ['Why it is not counted', 'Figures', 'Within target'],
    Object.entries(DEPENDENCE).map(([name, why]) => {
      const group = comparisons.filter(({ dependent }) => dependent === name);
      return [why, group.length, group.filter(({ met }) => met).length];
    }),
  );

function publishedText({ published, publishedHigh, unit }: Comparison): string {
  if (publishedHigh !== undefined) return `${published.toFixed(3)} to ${publishedHigh.toFixed(3)}`;
  return `${formatNumber(published, { digits: unit === '%' ? 1 : 0 })} ${unit}`;
}

export const figureTable = (comparisons: Comparison[]): string =>
  table(
    ['Figure', 'Published', 'Here', 'Error', 'Use', 'Read from'],
    comparisons.map((row) => [
      row.label.replace(/\d{4,}/g, (digits) => formatNumber(Number(digits))),
      publishedText(row),
      formatNumber(row.value, { digits: row.publishedHigh ? 3 : row.published < 200 ? 1 : 0 }),
      `${signed(row.error)} ${errorUnit(row)}${row.met ? '' : ' **outside target**'}`,
      row.dependent ? 'not counted' : row.use,
      row.tables ? 'tables' : 'model',
    ]),
  );

async function interpolationCells(variant: Variant, kind: string): Promise<string[]> {
  const { tables } = await loadBundledPerformance(variant);
  const errors = tables
    .filter((one) => one.kind === kind)
    .flatMap((one) => interpolationErrors(AIRCRAFT[variant], one, POINTS));
  const share = errors.filter((error) => error <= INTERPOLATION_LIMIT_PCT).length / errors.length;
  return [
    `${formatNumber(100 * share, { digits: 1, round: 'down' })} %`,
    `${percentile(errors, 1).toFixed(1)} %`,
  ];
}

export async function interpolationTable(): Promise<string> {
  const rows = [];
  for (const kind of tableKindSchema.options.filter((name) => !isCorrection(name))) {
    rows.push([
      describeKind(kind).title,
      ...(await interpolationCells('A', kind)),
      ...(await interpolationCells('B', kind)),
    ]);
  }
  const limit = `within ${INTERPOLATION_LIMIT_PCT} %`;
  return table(['Tables', `A ${limit}`, 'A worst', `B ${limit}`, 'B worst'], rows);
}

export async function chainTable(): Promise<string> {
  const rows = [];
  for (const variant of VARIANTS) {
    const performance = createPerformance(await loadBundledPerformance(variant));
    for (const chain of Object.keys(CHAINS) as Chain[]) {
      const errors = chainErrors(AIRCRAFT[variant], performance, chain, POINTS);
      rows.push([
        `${variant}: ${chain}`,
        ...[0, 0.01, 0.5, 0.99, 1].map((share) => `${signed(percentile(errors, share))} %`),
      ]);
    }
  }
  return table(
    ['Chain', 'Shortest', '1st percentile', 'Median', '99th percentile', 'Longest'],
    rows,
  );
}
