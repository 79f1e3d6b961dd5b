import { ok, TAKEOFF_RULE_NAMES, type Failure, type Result } from '@turboprop/domain';
import { exceeds } from '../conditions/aircraft.ts';
import { row, type Row, type Section } from '../core/answer.ts';
import { FIGURE, NOT_CHARTED } from '../core/figures.ts';
import type { Worksheet } from '../core/worksheet.ts';
import { groundRollFt, readDistance, type DistanceKind } from './distance.ts';
import { describeMargin, marginLevel } from './margin.ts';
import { hasOwnFieldLength, requiredLength, ruleOf, termsOf } from './required-length.ts';
import type { RunwayCase } from './runway-case.ts';

export const RULE_OFFER =
  'Only accelerate-go is too long. Variant B is not certified to it, and can be limited by accelerate-stop and the all-engine distance instead.';

/** Whether a refusal is one that the accelerate-stop rule gets past. */
export const offersRule = (error: Failure): boolean =>
  error.kind === 'outsideChart' && error.detail.endsWith(RULE_OFFER);

/** Whether a takeoff that fails on its field length would fit under the accelerate-stop rule. */
export function fitsWithoutGo(sheet: Worksheet, runway: RunwayCase, weightLb: number): boolean {
  const relaxed = { ...runway, rule: 'accelerateStop' as const };
  if (sheet.performance.variant !== 'B' || ruleOf(sheet, runway) === ruleOf(sheet, relaxed)) {
    return false;
  }
  const required = requiredLength(sheet.aside(), relaxed, weightLb);
  return required.success && !exceeds(required.data.requiredFt, runway.availableFt ?? Infinity);
}

/** Names the rule, and says so where the aircraft's own has had to give way. */
export function ruleRow(sheet: Worksheet, runway: RunwayCase): Row {
  const rule = ruleOf(sheet, runway);
  if (rule !== runway.rule) {
    const message =
      "Your manual's field length governs. To be limited by accelerate-stop and the all-engine distance, import both of them too.";
    sheet.flag('note', 'takeoffRule', message);
  } else if (rule === 'accelerateStop') {
    const message =
      'Limited by accelerate-stop and the all-engine distance: going on after an engine failure is not allowed for.';
    sheet.flag('note', 'takeoffRule', message);
  }
  return row('Runway rule', TAKEOFF_RULE_NAMES[rule]);
}

/** The four distances of a takeoff, and the length that its rule asks for. */
export function takeoffDistances(sheet: Worksheet, runway: RunwayCase, weightLb: number) {
  const required = requiredLength(sheet, runway, weightLb);
  if (!required.success) return required;
  const { requiredFt, governing, distances } = required.data;
  const { availableFt } = runway;
  const [allEngine, stop, go] = (
    ['takeoffDistance', 'accelerateStop', 'accelerateGo'] as const
  ).map((kind) => distances[kind] ?? orNothing(readDistance(sheet, kind, runway, weightLb)));
  const rule = ruleOf(sheet, runway);
  const field =
    rule === 'fieldLength'
      ? required.data
      : orNothing(requiredLength(sheet.aside(), { ...runway, rule: 'fieldLength' }, weightLb));
  const outputs = {
    fieldLengthFt: field?.requiredFt ?? null,
    requiredFt,
    takeoffRule: rule,
    governedBy: governing.kind,
    groundRollFt: allEngine ? groundRollFt(sheet, allEngine) : null,
    allEngineFt: allEngine?.distanceFt ?? null,
    accelerateStopFt: stop?.distanceFt ?? null,
    accelerateGoFt: go?.distanceFt ?? null,
  };
  const terms = termsOf(sheet, runway);
  sheet.step(TAKEOFF_RULE_NAMES[rule], () =>
    [
      'The longest of:',
      ...terms.map(({ kind, name, factor }) => {
        const length = FIGURE.runwayRequired(distances[kind]!.distanceFt * factor);
        return `${name}, ${sheet.show(length)}`;
      }),
    ].join('\n'),
  );
  const overruns = (ft: number | null) => exceeds(ft ?? Infinity, availableFt ?? Infinity);
  if (rule === 'accelerateStop' && (!go || overruns(go.distanceFt))) {
    const needs = go
      ? `needs ${sheet.show(FIGURE.runwayRequired(go.distanceFt))}`
      : 'is not charted';
    const message = `Accelerate-go ${needs}: after an engine failure at V1, the aircraft may not climb away in the runway that is left.`;
    sheet.flag('caution', 'accelerateGoExceeded', message);
  }

  const besideManual = hasOwnFieldLength(sheet, runway);
  function line(label: string, lengthFt: number | null, kind: DistanceKind, counts = true) {
    const binds = counts && terms.some((term) => term.kind === kind);
    const governs = binds && kind === governing.kind;
    const measured = lengthFt !== null && availableFt !== undefined;
    const level = !measured
      ? undefined
      : governs
        ? marginLevel(requiredFt, availableFt)
        : overruns(lengthFt)
          ? binds
            ? 'danger'
            : 'caution'
          : undefined;
    const note = [
      governs && (governing.factor === 1 ? 'Governs' : 'Governs, at 115 %'),
      measured && overruns(lengthFt) && describeMargin(sheet, lengthFt, availableFt),
      besideManual && sheet.isModelled(kind, runway) && kind !== 'takeoff' && 'Modelled',
    ];
    return { label, lengthFt, governs, level, note: note.filter(Boolean).join('. ') || undefined };
  }
  const lines = [
    line('Ground roll', outputs.groundRollFt, 'takeoffDistance', false),
    line('All engines to 50 ft', outputs.allEngineFt, 'takeoffDistance'),
    line('Accelerate-stop', outputs.accelerateStopFt, 'accelerateStop'),
    line('Accelerate-go to 35 ft', outputs.accelerateGoFt, 'accelerateGo'),
    ...(distances.takeoff
      ? [line('Field length table', distances.takeoff.distanceFt, 'takeoff')]
      : []),
  ];
  const section: Section = {
    title: 'Takeoff distances',
    diagram: {
      kind: 'runway',
      availableFt,
      bars: lines.flatMap(({ label, lengthFt, governs, level }) =>
        lengthFt === null ? [] : { label, lengthFt, governs, level },
      ),
    },
    rows: [
      ...lines.map(({ label, lengthFt, note, level }) =>
        row(label, lengthFt === null ? NOT_CHARTED : FIGURE.runwayRequired(lengthFt), {
          note,
          level,
        }),
      ),
      ruleRow(sheet, runway),
    ],
  };
  return ok({ outputs, required: required.data, section });
}

const orNothing = <T>(result: Result<T>): T | undefined =>
  result.success ? result.data : undefined;
