import { dataOf, flightReportSchema, runwayEndKey } from '@turboprop/domain';
import { editPlan, recallClimb, setClimb, setRunway, withEdits } from '@turboprop/flight-plan';
import { expect, it } from 'vitest';
import { plannedTrip } from '../../../flight-plan/src/__tests__/plans.ts';
import { buildReport, renderReport } from '../index.ts';

const { plan, context } = await plannedTrip();
const now = new Date(plan.etd);
const reportOf = (changed, using = {}) =>
  dataOf(buildReport(changed, { ...context, ...using }, { id: plan.id, generatedAt: plan.etd }));
const redOf = ({ flags }) =>
  flags.filter(({ level }) => level === 'danger').map(({ code }) => code);
const TOWER = { obstacles: [{ heightFt: 500, distanceFt: 3000 }] };

it('holds the takeoff against the plan’s obstacles, and draws the path on the page', () => {
  expect(redOf(reportOf(plan))).toEqual([]);
  const report = reportOf(withEdits(plan, [setClimb(TOWER)], now));
  expect(redOf(report)).toEqual(['obstacleNotCleared']);
  const page = renderReport(flightReportSchema.parse(JSON.parse(JSON.stringify(report))), { now });
  expect(page).toContain('Side view: One engine, net; Both engines');
  expect(page).toContain('Accelerate-go to 35 ft: governs');
  expect(page).toContain('Drift-down from FL210');
  expect(page).not.toMatch(/NaN|undefined/);
});

it('holds the landing against the aircraft’s landing factor', () => {
  const performance = { ...context.performance, tail: { runwayPolicy: { landingFactor: 1.67 } } };
  const short = withEdits(
    plan,
    [setRunway('arrival', { ...plan.arrival.runway, landingFt: 3000 })],
    now,
  );
  expect(redOf(reportOf(short))).toEqual([]);
  expect(redOf(reportOf(short, { performance }))).toContain('runwayExceeded');
});

it('gives each departure runway its own remembered climb', () => {
  const other = plan.departure.airport.runways.find(({ ident }) => ident !== '24');
  const climbs = { [runwayEndKey('KTEB', '24')]: TOWER };
  const edit = (editing, change) =>
    recallClimb(editPlan(editing, change, now), editing.plan, climbs, now);
  const opened = recallClimb({ plan }, undefined, climbs, now);
  expect(opened.plan.departure.climb).toEqual(TOWER);
  const moved = edit(opened, setRunway('departure', other));
  expect(moved.plan.departure.climb).toBeUndefined();
  expect(edit(moved, setRunway('departure', plan.departure.runway)).plan.departure.climb).toEqual(
    TOWER,
  );
  expect(edit(opened, setClimb(undefined)).plan.departure.climb).toBeUndefined();
});
