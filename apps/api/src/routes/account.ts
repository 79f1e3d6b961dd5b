import { Router } from 'express';
import { tokenDigest } from '../auth/tokens.ts';
import { sessionOf } from '../middleware/require-session.ts';
import type { Services } from '../services.ts';

export function createAccountRouter({ config, db }: Services): Router {
  return Router()
    .get('/account', (_req, res) => void res.json(sessionOf(res).user))
    .delete('/account', async (_req, res) => {
      await db.users.remove(sessionOf(res).user);
      res.status(204).end();
    })
    .post('/auth/sign-out', async (_req, res) => {
      await db.sessions.remove(tokenDigest(config, sessionOf(res).token));
      res.status(204).end();
    });
}
