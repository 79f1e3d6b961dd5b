import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { magicLinkRequestSchema } from '@turboprop/domain';
import { tokenDigest } from '../auth/tokens.ts';
import { HttpError, checked } from '../http.ts';
import type { Services } from '../services.ts';

const SIGN_IN_WINDOW_MS = 15 * 60_000;

const clientOf = (req: Request) => ipKeyGenerator(req.ip ?? '');

/** Protects one copy of the server, so each copy counts for itself. */
export const limitRequests = ({ config }: Services): RequestHandler =>
  rateLimit({
    windowMs: 60_000,
    limit: config.REQUEST_LIMIT,
    keyGenerator: clientOf,
    legacyHeaders: false,
    standardHeaders: true,
    handler: (_req, _res, next) => next(new HttpError(429, 'Too many requests. Wait a minute.')),
  });

/** Protects accounts and mailboxes, so every copy counts in the database. */
const sharedLimit =
  (
    { config, db, now }: Services,
    limit: number,
    nameOf: (req: Request) => string,
  ): RequestHandler =>
  async (req, res, next) => {
    const name = tokenDigest(config, nameOf(req));
    const { hits, expiresAt } = await db.counters.hit(name, now(), SIGN_IN_WINDOW_MS);
    if (hits <= limit) return next();
    const seconds = Math.ceil((expiresAt.getTime() - now().getTime()) / 1000);
    res.set('Retry-After', String(seconds));
    throw new HttpError(
      429,
      `Too many sign-in attempts. Try again in ${Math.ceil(seconds / 60)} min.`,
    );
  };

export const limitSignIns = (services: Services): RequestHandler =>
  sharedLimit(services, services.config.SIGN_IN_LIMIT, (req) => `client:${clientOf(req)}`);

export const limitLinksPerAddress = (services: Services): RequestHandler =>
  sharedLimit(
    services,
    services.config.MAGIC_LINK_LIMIT,
    (req) => `address:${checked(magicLinkRequestSchema, req.body).email}`,
  );
