import type { Flaps, Result } from '@turboprop/domain';
import { FLAP_WORDS } from '../conditions/aircraft.ts';
import { row, type Figure, type Row, type Section } from '../core/answer.ts';
import { FIGURE, NOT_CHARTED } from '../core/figures.ts';
import type { Worksheet } from '../core/worksheet.ts';
import { climbsOf, heaviest, hottest, LIMIT_NAMES, meets, setBy, type Limit } from './limits.ts';
import { distanceRow, lengthLevel } from './margin.ts';
import { requiredLength } from './required-length.ts';
import type { RunwayCase } from './runway-case.ts';

const HOTTER_C = 5;
const MORE_TAILWIND_KT = 5;

export function limitRow(label: string, limit: Result<Limit>, shown: (n: number) => Figure): Row {
  if (!limit.success) return row(label, NOT_CHARTED);
  const { value, by } = limit.data;
  const note = setBy(by);
  return value === null
    ? row(label, 'None', { note, level: 'danger' })
    : row(label, shown(value), { note });
}

export const otherFlaps = ({ use, flaps }: RunwayCase): Flaps =>
  flaps !== 'up' ? 'up' : use === 'takeoff' ? 'approach' : 'down';

/** Names the climb requirement that this weight fails, since fitting the runway is not enough. */
export function failedClimb(sheet: Worksheet, runway: RunwayCase, weightLb: number) {
  const failed = climbsOf(runway).find((requirement) => {
    const met = meets(sheet.aside(), runway, weightLb, requirement);
    return met.success && !met.data;
  });
  return failed && `Too heavy for the ${LIMIT_NAMES[failed].toLowerCase()}`;
}

function whatIf(sheet: Worksheet, label: string, runway: RunwayCase, weightLb: number): Row {
  const required = requiredLength(sheet.aside(), runway, weightLb);
  if (!required.success) return row(label, NOT_CHARTED, { level: 'caution' });
  const { availableFt } = runway;
  const distance = {
    ...distanceRow(sheet, label, required.data.requiredFt, availableFt),
    level: availableFt === undefined ? undefined : lengthLevel(required.data, availableFt),
  };
  const failed = failedClimb(sheet, runway, weightLb);
  if (!failed) return distance;
  const note = distance.note ? `${distance.note}. ${failed}` : failed;
  return { ...distance, note, level: 'danger' };
}

/** How far the pilot's case is from each limit. `limit` is the heaviest weight for that case. */
export function whatCanITake(
  sheet: Worksheet,
  runway: RunwayCase,
  weightLb: number,
  limit: Result<Limit>,
): Section {
  const other = { ...runway, flaps: otherFlaps(runway) };
  const withOther = FLAP_WORDS[other.flaps];
  const hotter = sheet.show({ ...FIGURE.isaDeviation(HOTTER_C), signed: false });
  return {
    title: 'What can I take?',
    rows: [
      limitRow('Heaviest weight', limit, FIGURE.limitingWeight),
      limitRow('Hottest OAT at this weight', hottest(sheet, runway, weightLb), FIGURE.hottest),
      whatIf(
        sheet,
        `Distance, ${hotter} hotter`,
        { ...runway, oatC: runway.oatC + HOTTER_C },
        weightLb,
      ),
      whatIf(
        sheet,
        `Distance, ${MORE_TAILWIND_KT} kt more tailwind`,
        { ...runway, headwindKt: runway.headwindKt - MORE_TAILWIND_KT },
        weightLb,
      ),
      whatIf(sheet, `Distance, ${withOther}`, other, weightLb),
      limitRow(`Heaviest, ${withOther}`, heaviest(sheet, other), FIGURE.limitingWeight),
    ],
  };
}
