import { balanceTable, formatCell } from '@turboprop/calculators';
import {
  formatInstant,
  SAMPLE_WEATHER,
  ZERO_WIND,
  type FlightReport,
  type ReportLoading,
  type ReportSection,
  type ReportTable,
  type UnitPrefs,
} from '@turboprop/domain';
import { departurePassedFlag } from '@turboprop/flight-plan';
import { isStale } from '@turboprop/weather';

/** The path of a shared report within the app, less its token. */
export const SHARED_REPORT_PATH = 'shared';

export const NOT_FOUND = {
  title: 'Report not found',
  message:
    'The link has been revoked, the report has been deleted, or the address is incomplete. Ask the pilot for a new link.',
};

export const NO_RED_FLAGS = 'No red flags in what could be checked';

const STALE_ADVICE = 'More than 60 minutes old. Fetch the weather and NOTAMs again before flying.';

export const isReportStale = (
  { fetchedAt, generatedAt }: Pick<FlightReport, 'fetchedAt' | 'generatedAt'>,
  now: Date,
): boolean => isStale(fetchedAt ?? generatedAt, now);

/** What time has done to a report since it was made. */
export function ageNotes(report: FlightReport, now: Date): string[] {
  const flagged = report.flags.some(({ code }) => code === 'departurePassed');
  const passed = flagged ? undefined : departurePassedFlag(report.etd, now);
  return [
    ...(passed ? [passed.message] : []),
    ...(isReportStale(report, now) ? [STALE_ADVICE] : []),
  ];
}

export const describeFetch = ({ fetchedAt }: FlightReport): string =>
  fetchedAt ? `Fetched ${formatInstant(fetchedAt)}` : 'Nothing was fetched';

export const describeGeneration = ({ generatedAt }: FlightReport): string =>
  `Generated ${formatInstant(generatedAt)}`;

export const describeGist = ({ gist }: ReportSection, units: UnitPrefs): string =>
  gist.map((cells) => cells.map((cell) => formatCell(cell, units)).join(' ')).join(' · ');

export const LEVEL_WORDS = { danger: 'Red flag', caution: 'Caution' };

/** Whether one of a report's labels needs a look. Amber on modelled data, which is everywhere, would hide these. */
export const isWarning = (label: string): boolean =>
  label === SAMPLE_WEATHER || label === ZERO_WIND;

export interface ShownTable {
  columns: string[];
  rows: { cells: string[]; strong?: boolean; tone?: 'danger' }[];
}

export const showTable = ({ columns, rows }: ReportTable, units: UnitPrefs): ShownTable => ({
  columns,
  rows: rows.map(({ cells, strong }) => ({
    cells: cells.map((cell) => formatCell(cell, units)),
    strong,
  })),
});

export function showLoading(
  loading: Pick<ReportLoading, 'items' | 'points'>,
  units: UnitPrefs,
): ShownTable {
  const { units: unit, rows } = balanceTable(loading, units);
  return {
    columns: [
      'Item',
      `Weight (${unit.weight})`,
      `Arm or CG (${unit.arm})`,
      `Moment (${unit.moment})`,
    ],
    rows: rows.map(({ label, weight, arm, moment, total }) => ({
      cells: [label, weight, arm, moment],
      strong: Boolean(total),
      tone: total?.withinLimits === false ? 'danger' : undefined,
    })),
  };
}
