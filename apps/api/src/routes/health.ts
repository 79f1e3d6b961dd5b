import { setTimeout } from 'node:timers/promises';
import { Router } from 'express';
import { HttpError } from '../http.ts';
import type { Services } from '../services.ts';

/** A probe gives up after a few seconds, so it is answered before that. */
const READY_MS = 2000;

export function createHealthRouter({ db, log }: Services): Router {
  return Router()
    .get('/health/live', (_req, res) => void res.json({ status: 'ok' }))
    .get('/health/ready', async (_req, res) => {
      const late = setTimeout(READY_MS, undefined, { ref: false }).then(() => {
        throw new Error(`No answer in ${READY_MS} ms`);
      });
      await Promise.race([db.connection.query('SELECT 1'), late]).catch((err: unknown) => {
        log.error({ err }, 'The database is unavailable');
        throw new HttpError(503, 'The database is unavailable.');
      });
      if (!db.connection.hasRoom()) throw new HttpError(503, 'The disk is nearly full.');
      res.json({ status: 'ok' });
    });
}
