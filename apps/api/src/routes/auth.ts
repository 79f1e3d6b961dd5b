import { Router, json, urlencoded } from 'express';
import { z } from 'zod';
import {
  APP_SCHEME,
  appleRequestSchema,
  magicLinkRequestSchema,
  verifyRequestSchema,
  type AuthOptions,
} from '@turboprop/domain';
import { createAppleVerifier } from '../auth/apple.ts';
import { createLinkSender } from '../auth/magic-links.ts';
import { startSession } from '../auth/sessions.ts';
import { tokenDigest } from '../auth/tokens.ts';
import { HttpError, checked } from '../http.ts';
import { limitLinksPerAddress, limitSignIns } from '../middleware/rate-limits.ts';
import type { Services } from '../services.ts';

const BODY_LIMIT = '16kb';
const APPLE_CALLBACK = '/auth/apple/callback';

/** The app starts `state` with the kind of client, which picks one of two fixed ways back. */
const appleFormSchema = z.object({
  state: z.string().regex(/^(web|phone)\.[\w-]{1,100}$/),
  id_token: appleRequestSchema.shape.identityToken.exactOptional(),
  error: z.string().max(100).exactOptional(),
});

export function createAuthRouter(services: Services): Router {
  const { config, db, now, publicUrl } = services;
  const sendLink = createLinkSender(services);
  const verifyApple = createAppleVerifier(services);
  const attempt = Router().use(limitSignIns(services), json({ limit: BODY_LIMIT }));
  const clientId = config.APPLE_CLIENT_ID;
  const options: AuthOptions = {
    links: config.SMTP_URL ? 'mail' : 'terminal',
    apple: clientId ? { clientId, redirectUri: publicUrl + APPLE_CALLBACK } : null,
  };

  return (
    Router()
      .get('/auth/options', (_req, res) => void res.json(options))
      .post('/auth/magic-link', attempt, limitLinksPerAddress(services), async (req, res) => {
        await sendLink(checked(magicLinkRequestSchema, req.body));
        res.status(202).json({});
      })
      .post('/auth/verify', attempt, async (req, res) => {
        const { token } = checked(verifyRequestSchema, req.body);
        const email = await db.magicLinks.redeem(tokenDigest(config, token), now());
        if (!email)
          throw new HttpError(401, 'This link has expired or been used. Ask for a new one.');
        res.json(await startSession(services, await db.users.ensure(email)));
      })
      .post('/auth/apple', attempt, async (req, res) => {
        if (!clientId) throw new HttpError(404, 'Apple sign-in is not set up on this server.');
        const user = await verifyApple(checked(appleRequestSchema, req.body));
        res.json(await startSession(services, user));
      })
      // Apple posts its answer as a form, which an app cannot receive, so it is passed on in a link.
      .post(APPLE_CALLBACK, urlencoded({ limit: BODY_LIMIT }), (req, res) => {
        const answer = checked(appleFormSchema, req.body);
        const app = answer.state.startsWith('phone.') ? `${APP_SCHEME}:/` : publicUrl;
        res.redirect(303, `${app}/app/apple#${new URLSearchParams(answer)}`);
      })
  );
}
