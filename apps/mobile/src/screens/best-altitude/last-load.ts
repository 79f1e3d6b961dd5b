import { ok, type AircraftConfig, type Load, type Result } from '@turboprop/domain';
import { lastLoad } from '@turboprop/flight-plan';
import type { RecordStore } from '@turboprop/sync';

/** A plan's summary does not name its aircraft, so only the newest few are opened. */
const RECENT_PLANS = 5;

export async function readLastLoad(
  records: RecordStore,
  aircraft: AircraftConfig,
): Promise<Result<Load>> {
  const sheet = await records.fetchOne('loadSheet', aircraft.id);
  if (!sheet.success) return sheet;
  await records.loadSummaries('plan');
  const recent = records.summaries('plan').slice(0, RECENT_PLANS);
  const plans = await Promise.all(recent.map(({ id }) => records.fetchOne('plan', id)));
  return ok(
    lastLoad(
      aircraft,
      sheet.data,
      plans.flatMap((plan) => (plan.success && plan.data) || []),
    ),
  );
}
