import type { FlightPlan, Subject } from '@turboprop/domain';
import { flyingFigures } from './aircraft-changes.ts';
import { briefingOf, isBriefed } from './briefing.ts';
import type { PlanEdit } from './edits/plan-edit.ts';
import { isElsewhere, routeKey, type GivenValue } from './given/given-value.ts';
import { GIVEN_VALUES } from './given/values.ts';
import { isSame } from './same.ts';

export const CHOICE = 'choice';

/** What an edit took out of a plan, and the way to put it back for the plan as it is then. */
export interface Dropped {
  label: string;
  restore(plan: FlightPlan): FlightPlan;
}

const withSubject = (plan: FlightPlan, name: string, subject: Subject | undefined): FlightPlan => {
  const { [name]: _, ...others } = plan.givenFor;
  return { ...plan, givenFor: subject ? { ...others, [name]: subject } : others };
};

/** The subject that a value has after an edit, or none if the value no longer holds. */
function subjectAfter(
  value: GivenValue,
  before: FlightPlan,
  plan: FlightPlan,
): Subject | undefined {
  const was = { ...value.subject(before), ...before.givenFor[value.name] };
  const is = value.subject(plan);
  if (isElsewhere(was, is, value.holdsMs)) return undefined;
  // What was not known when the value was given is taken when it first is.
  const kept = { ...was, at: was.at ?? is.at, report: was.report ?? is.report };
  if (is.report === undefined || is.report === kept.report) return kept;
  return value.isSuperseded?.(plan, was) ? undefined : { ...kept, unconfirmed: true };
}

function settleValues(before: FlightPlan, edited: FlightPlan, gives: readonly string[]) {
  const dropped: Dropped[] = [];
  let plan = edited;
  for (const value of GIVEN_VALUES) {
    const { name } = value;
    const [old, held] = [value.read(before), value.read(plan)];
    const given = held !== undefined && (gives.includes(name) || !isSame(held, old));
    const kept = given || old === undefined ? undefined : subjectAfter(value, before, plan);
    if (!given && old !== undefined && !kept) {
      if (held !== undefined) plan = value.write(plan, undefined);
      dropped.push({
        label: value.label(before),
        restore: (later) => withSubject(value.write(later, old), name, value.subject(later)),
      });
    }
    const subject = given ? value.subject(plan) : held === undefined ? undefined : kept;
    if (!isSame(subject, plan.givenFor[name])) plan = withSubject(plan, name, subject);
  }
  return { plan, dropped };
}

/** Everything that the choice of a level rests on. */
function rankedOn(plan: FlightPlan): unknown[] {
  const winds = briefingOf(plan)?.winds;
  return [
    flyingFigures(plan.aircraft),
    { ...plan.load, tripFuelLb: 0 },
    plan.fuelPolicy,
    plan.cruise,
    routeKey(plan),
    plan.departure?.airport.elevFt,
    plan.arrival?.airport.elevFt,
    plan.alternate?.airport.icao,
    plan.alternate?.airport.elevFt,
    plan.etd,
    winds?.status === 'fetched' && !plan.cruise.winds ? winds.items : undefined,
  ];
}

/** The trip fuel is the chosen level's burn, so it goes with the choice. */
const withChoice = (plan: FlightPlan, { choice, load }: Pick<FlightPlan, 'choice' | 'load'>) => ({
  ...plan,
  choice,
  load: { ...plan.load, tripFuelLb: choice ? load.tripFuelLb : 0 },
});

function isRankingOutdated(before: FlightPlan, plan: FlightPlan): boolean {
  const was = rankedOn(before);
  return rankedOn(plan).some((part, index) => !isSame(part, was[index]));
}

const isUnchanged = (a: FlightPlan, b: FlightPlan) =>
  (Object.keys({ ...a, ...b }) as (keyof FlightPlan)[]).every((key) => isSame(a[key], b[key]));

/**
 * Applies an edit, and takes out whatever no longer holds. An edit that changes nothing gives the
 * same plan back. Every change to a plan goes through here.
 */
export function applyEdit(
  before: FlightPlan,
  edit: PlanEdit,
  now: Date,
): { plan: FlightPlan; dropped: Dropped[] } {
  const edited = edit.apply(before);
  const gives = edit.gives ?? [];
  const settled = settleValues(before, edited, gives);
  const { dropped } = settled;
  let { plan } = settled;
  if (plan.choice && !gives.includes(CHOICE) && isRankingOutdated(before, plan)) {
    dropped.push({ label: 'the cruise level', restore: (later) => withChoice(later, before) });
    plan = { ...plan, choice: undefined };
  }
  if (!plan.choice && plan.load.tripFuelLb !== 0) plan = withChoice(plan, plan);
  const stamped = gives.some((name) => !isSame(plan.givenFor[name], before.givenFor[name]));
  if (!stamped && isUnchanged(before, { ...plan, givenFor: before.givenFor })) {
    return { plan: before, dropped: [] };
  }
  const reached = plan.choice ? 'planned' : isBriefed(plan) ? 'weatherFetched' : 'draft';
  const status = edited.status === before.status ? reached : edited.status;
  return { plan: { ...plan, status, updatedAt: now.toISOString() }, dropped };
}

/** A plan after several edits, for a caller that offers no undo. */
export const withEdits = (plan: FlightPlan, edits: readonly PlanEdit[], now: Date): FlightPlan =>
  edits.reduce((current, edit) => applyEdit(current, edit, now).plan, plan);
