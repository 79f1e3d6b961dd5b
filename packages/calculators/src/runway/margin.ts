import type { RunwayUse } from '@turboprop/domain';
import { exceeds } from '../conditions/aircraft.ts';
import { asShown, figure, row, type AlertLevel, type Row, type RunwayBar } from '../core/answer.ts';
import { FIGURE } from '../core/figures.ts';
import type { Notes } from '../core/worksheet.ts';

const THIN_MARGIN = 0.15;
const DISTANCE_NAMES = { takeoff: 'Takeoff field length', landing: 'Landing distance' };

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

/** Flags a runway that is too short, or nearly so. */
export function checkRunway(
  notes: Notes,
  use: RunwayUse,
  requiredFt: number,
  availableFt: number | undefined,
): RunwayBar | undefined {
  if (availableFt === undefined) return undefined;
  const level = marginLevel(requiredFt, availableFt);
  const label = DISTANCE_NAMES[use];
  const note = describeMargin(notes, requiredFt, availableFt);
  const available = notes.show(FIGURE.runwayAvailable(availableFt));
  if (level === 'danger') {
    notes.flag(level, 'runwayExceeded', `${label} exceeds the ${available} available: ${note}.`);
  } else if (level) {
    const within = `within ${THIN_MARGIN * 100} % of the ${available} available`;
    notes.flag(level, 'thinMargin', `${label} is ${within}: ${note}.`);
  }
  return { label, requiredFt, availableFt, level, note };
}

export const noteObstacles = (notes: Notes): void =>
  notes.flag('note', 'obstacles', 'Obstacle clearance not assessed');
