import { Router } from 'express';
import { DAY_MS } from '@turboprop/aero';
import { tokenDigest } from '../auth/tokens.ts';
import { sessionOf } from '../middleware/require-session.ts';
import type { Services } from '../services.ts';

/** How long a deleted account's devices are told so. After that their session has simply ended. */
const TELL_DEVICES_MS = 730 * DAY_MS;

export function createAccountRouter({ config, db, now }: Services): Router {
  return Router()
    .get('/account', (_req, res) => void res.json(sessionOf(res).user))
    .delete('/account', async (_req, res) => {
      await db.users.remove(sessionOf(res).user, new Date(now().getTime() + TELL_DEVICES_MS));
      res.status(204).end();
    })
    .post('/auth/sign-out', async (_req, res) => {
      await db.sessions.remove(tokenDigest(config, sessionOf(res).token));
      res.status(204).end();
    });
}
