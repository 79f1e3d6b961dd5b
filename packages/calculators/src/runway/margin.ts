import { exceeds } from '../conditions/aircraft.ts';
import { asShown, figure, row, type AlertLevel, type Row, type RunwayBar } from '../core/answer.ts';
import { FIGURE } from '../core/figures.ts';
import type { Notes, Worksheet } from '../core/worksheet.ts';
import { requiredName, type RequiredLength } from './required-length.ts';
import type { RunwayCase } from './runway-case.ts';

const THIN_MARGIN = 0.15;

export function marginLevel(requiredFt: number, availableFt: number): AlertLevel | undefined {
  if (exceeds(requiredFt, availableFt)) return 'danger';
  return availableFt - requiredFt <= THIN_MARGIN * availableFt ? 'caution' : undefined;
}

/** "420 ft to spare" or "130 ft short": the gap between the two figures as they are shown. */
export function describeMargin(notes: Notes, requiredFt: number, availableFt: number): string {
  const [required, available] = [
    FIGURE.runwayRequired(requiredFt),
    FIGURE.runwayAvailable(availableFt),
  ].map((shown) => asShown(shown, notes.units)) as [number, number];
  const gap = (ft: number) => notes.show(figure(Math.max(0, ft), 'runwayLength'));
  return exceeds(requiredFt, availableFt)
    ? `${gap(required - available)} short`
    : `${gap(available - required)} to spare`;
}

/** A distance, with how it stands against the runway where its length is known. */
export function distanceRow(
  notes: Notes,
  label: string,
  requiredFt: number,
  availableFt: number | undefined,
): Row {
  const cell = FIGURE.runwayRequired(requiredFt);
  if (availableFt === undefined) return row(label, cell);
  const note = describeMargin(notes, requiredFt, availableFt);
  return row(label, cell, { note, level: marginLevel(requiredFt, availableFt) });
}

/** An operator's landing factor is a margin in itself, so amber is judged without it. */
export function lengthLevel(
  { requiredFt, governing }: RequiredLength,
  availableFt: number,
): AlertLevel | undefined {
  if (exceeds(requiredFt, availableFt)) return 'danger';
  return marginLevel(
    requiredFt / (governing.kind === 'landing' ? governing.factor : 1),
    availableFt,
  );
}

/** Flags a runway that is too short, or nearly so. */
export function checkRunway(
  sheet: Worksheet,
  runway: RunwayCase,
  required: RequiredLength,
): RunwayBar | undefined {
  const { availableFt } = runway;
  if (availableFt === undefined) return undefined;
  const { requiredFt } = required;
  const level = lengthLevel(required, availableFt);
  const label = requiredName(sheet, runway);
  const note = describeMargin(sheet, requiredFt, availableFt);
  const available = sheet.show(FIGURE.runwayAvailable(availableFt));
  if (level === 'danger') {
    sheet.flag(level, 'runwayExceeded', `${label} exceeds the ${available} available: ${note}.`);
  } else if (level) {
    const within = `within ${THIN_MARGIN * 100} % of the ${available} available`;
    sheet.flag(level, 'thinMargin', `${label} is ${within}: ${note}.`);
  }
  return { label, requiredFt, availableFt, level, note };
}

export const noteObstacles = (notes: Notes): void =>
  notes.flag('note', 'obstacles', 'Obstacle clearance not assessed');
