import { Router } from 'express';
import {
  flightReportSchema,
  idSchema,
  shareTokenSchema,
  type FlightReport,
  type ShareLink,
  type SharedReport,
} from '@turboprop/domain';
import { renderNotFound, renderReport } from '@turboprop/report';
import { newToken } from '../auth/tokens.ts';
import { checked, notFound } from '../http.ts';
import { sessionOf } from '../middleware/require-session.ts';
import type { Services } from '../services.ts';

/** Making and revoking links, for the report's owner. */
export function createShareRouter({ db, now, publicUrl }: Services): Router {
  return Router()
    .post('/reports/:id/share', async (req, res) => {
      const id = checked(idSchema, req.params.id);
      const token = await db.shares.ensure(sessionOf(res).user.id, id, newToken());
      if (!token) throw notFound();
      res.json({ token, url: `${publicUrl}/share/${token}` } satisfies ShareLink);
    })
    .delete('/reports/:id/share', async (req, res) => {
      const [userId, id] = [sessionOf(res).user.id, checked(idSchema, req.params.id)];
      if (!(await db.records.find(userId, 'report', id))) throw notFound();
      await db.shares.revoke(userId, id, now());
      res.status(204).end();
    })
    .delete('/shares', async (_req, res) => {
      await db.shares.revoke(sessionOf(res).user.id, 'all', now());
      res.status(204).end();
    });
}

/** Opening a link, for anyone who has it: a page for a browser, and JSON for the app. */
export function createSharedReportRouter({ db, now }: Services): Router {
  async function findReport(token: string): Promise<FlightReport | undefined> {
    if (!shareTokenSchema.safeParse(token).success) return undefined;
    const stored = await db.shares.findReport(token);
    return stored ? flightReportSchema.parse(stored) : undefined;
  }

  return Router().get('/share/:token', async (req, res) => {
    res.set('X-Robots-Tag', 'noindex').vary('Accept');
    const { token } = req.params;
    const report = await findReport(token);
    if (req.accepts('json', 'html') !== 'html') {
      if (!report) throw notFound();
      res.json({ report } satisfies SharedReport);
    } else if (report) res.send(renderReport(report, { now: now(), shareToken: token }));
    else res.status(404).send(renderNotFound());
  });
}
