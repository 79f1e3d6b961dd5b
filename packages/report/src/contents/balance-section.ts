import { balanceSource, FIGURE, isBalanceModelled, weightAndBalance } from '@turboprop/calculators';
import type { ReportSection } from '@turboprop/domain';
import { tableBurnNote, type FlightFacts } from './flight-facts.ts';
import { refusalOf, section, UNAVAILABLE, unavailablePart } from './parts.ts';

export function balanceSection(facts: FlightFacts): ReportSection {
  const { plan, flown, tables, takeoffLb, landingLb, airLabels } = facts;
  const { airframe } = tables.performance;
  const title = 'Weight and balance';
  // A trip that outruns the fuel has its own red flag, and must not hide the loading's.
  const tripFuelLb = Math.min(flown.flight.tableFuelLb, plan.load.fuelLb - plan.load.taxiFuelLb);
  const balance = weightAndBalance(
    airframe,
    plan.aircraft,
    { ...plan.load, tripFuelLb },
    tables.units,
  );
  if (!balance.success) {
    const missing = refusalOf(balance.error, 'danger');
    return section('W&B', [[balance.error.message]], [{ title, missing }]);
  }
  const { items, points, burnPath, flags, withinLimits } = balance.data;
  if (facts.withoutCg) {
    const weights = flags.filter(({ code }) => code !== 'forwardCg' && code !== 'aftCg');
    const part = unavailablePart(title, 'No CG was given, so only the weights are checked.');
    return section('W&B', [[UNAVAILABLE]], [{ ...part, flags: weights }]);
  }
  const burn = tableBurnNote(facts);
  return section(
    'W&B',
    [
      [withinLimits ? 'Within limits' : 'Out of limits'],
      [FIGURE.weight(takeoffLb), 'to', FIGURE.weight(landingLb)],
    ],
    [
      {
        title,
        flags,
        loading: { envelope: airframe.envelope, items, points, burnPath },
        modelled: isBalanceModelled(tables.performance),
        sources: [
          balanceSource(tables.performance),
          ...airLabels,
          ...(burn ? [`Landing weight: ${burn}`] : []),
        ],
      },
    ],
  );
}
