import { ok, shareLinkSchema, type FlightReport, type Result } from '@turboprop/domain';
import type { Account } from '../../store/account.ts';

export const LINK_STAYS_LIVE = 'The link stays live until this device reconnects.';

const sharePath = ({ id }: FlightReport) => `/reports/${id}/share`;

/** The report's live link, or a new one if it has none. */
export async function shareReport(account: Account, report: FlightReport): Promise<Result<string>> {
  // The server must have the report, and any revocation that is still waiting.
  const synced = await account.syncNow();
  if (!synced.success) return synced;
  const link = await account.api.call(shareLinkSchema, 'POST', sharePath(report));
  if (!link.success) return link;
  const { token, url } = link.data;
  if (report.shared && report.shareToken === token) return ok(url);
  const saved = await account.records.save('report', {
    ...report,
    shareToken: token,
    shared: true,
  });
  return saved.success ? ok(url) : saved;
}

/** Whether the link is now dead. If not, the next sync ends it. */
export async function endLink({ api, syncNow }: Account, report: FlightReport): Promise<boolean> {
  const reply = await api.request('DELETE', sharePath(report));
  if (reply.success) await syncNow();
  return reply.success || (reply.error.kind === 'server' && reply.error.status === 404);
}

/** Deletes a report on this device, and its plan unless another report was made from it. */
export async function deleteReport(
  { records }: Account,
  { id, planId }: FlightReport,
): Promise<Result<void>> {
  const loaded = await records.loadSummaries('report');
  if (!loaded.success) return loaded;
  const plan = await records.fetchOne('plan', planId);
  if (!plan.success) return plan;
  const inUse = records
    .summaries('report')
    .some((other) => other.id !== id && other.planId === planId);
  // A plan that is being edited again is a draft, and stays.
  if (plan.data?.status === 'reported' && !inUse) {
    const removed = await records.remove('plan', planId);
    if (!removed.success) return removed;
  }
  return records.remove('report', id);
}
