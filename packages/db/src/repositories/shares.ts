import type { Connection } from '../connection.ts';
import { lockAccount } from './record-writes.ts';
import { revokeLinks } from './report-links.ts';

export const createShareRepository = (db: Connection) => ({
  /** The report's live link, made with `token` if it has none. Undefined without such a report. */
  ensure: (userId: string, reportId: string, token: string): Promise<string | undefined> =>
    db.transaction(async (tx) => {
      // Writes to records hold this lock too, so a link cannot slip in behind a deletion.
      await lockAccount(tx, userId);
      const [share] = await tx.query<{ token: string }>(
        `INSERT INTO shares AS s (token, user_id, report_id)
         SELECT $3::text, user_id, id FROM records
         WHERE user_id = $1 AND kind = 'report' AND id = $2 AND data IS NOT NULL
         ON CONFLICT (user_id, report_id) DO UPDATE SET token = s.token RETURNING token`,
        [userId, reportId, token],
      );
      return share?.token;
    }),

  /** Ends one report's link, or every link of the account. */
  revoke: (userId: string, reportId: string | 'all', now: Date): Promise<void> =>
    db.transaction(async (tx) => {
      await lockAccount(tx, userId);
      const sql = 'SELECT report_id AS id FROM shares WHERE user_id = $1';
      const reports =
        reportId === 'all' ? await tx.query<{ id: string }>(sql, [userId]) : [{ id: reportId }];
      await revokeLinks(
        tx,
        { userId, now },
        reports.map(({ id }) => id),
      );
    }),

  async findReport(token: string): Promise<unknown> {
    const [report] = await db.query<{ data: string }>(
      `SELECT data FROM shares JOIN records
         ON records.user_id = shares.user_id AND kind = 'report' AND id = report_id
       WHERE token = $1 AND data IS NOT NULL`,
      [token],
    );
    return report && JSON.parse(report.data);
  },
});
