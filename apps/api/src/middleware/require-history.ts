import type { RequestHandler } from 'express';
import { seenQuerySchema } from '@turboprop/domain';
import { HttpError, checked } from '../http.ts';
import type { Services } from '../services.ts';
import { sessionOf } from './require-session.ts';

/** Gives no revision to a device that holds one which this database has lost, until it has healed. */
export const requireHistory =
  ({ db, log }: Services): RequestHandler =>
  async (req, res, next) => {
    const { seen } = checked(seenQuerySchema, req.query);
    const { user, revision } = sessionOf(res);
    if (seen === 0 || seen === revision) return next();
    if ((await db.history.unknown(user.id, [seen])).length === 0) return next();
    log.warn('A device holds changes that the database has lost, and will send them back');
    throw new HttpError(409, 'The server has lost some changes.', { code: 'historyLost' });
  };
