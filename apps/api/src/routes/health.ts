import { Router } from 'express';
import { HttpError } from '../http.ts';
import type { Services } from '../services.ts';

export function createHealthRouter({ db }: Services): Router {
  return Router()
    .get('/health/live', (_req, res) => void res.json({ status: 'ok' }))
    .get('/health/ready', async (_req, res) => {
      await db.connection.query('SELECT 1').catch(() => {
        throw new HttpError(503, 'The database is unavailable.');
      });
      res.json({ status: 'ok' });
    });
}
