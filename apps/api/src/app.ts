import compression from 'compression';
import express, { type Express } from 'express';
import { notFound } from './http.ts';
import { answerErrors } from './middleware/errors.ts';
import { logRequests } from './middleware/logging.ts';
import { limitRequests } from './middleware/rate-limits.ts';
import { requireSession } from './middleware/require-session.ts';
import { securityHeaders } from './middleware/security-headers.ts';
import { createAccountRouter } from './routes/account.ts';
import { createAppLinksRouter } from './routes/app-links.ts';
import { createAuthRouter } from './routes/auth.ts';
import { createCycleRouter } from './routes/cycle.ts';
import { createHealthRouter } from './routes/health.ts';
import { createRecordsRouter } from './routes/records.ts';
import { createShareRouter, createSharedReportRouter } from './routes/share.ts';
import { createWeatherRouter } from './routes/weather.ts';
import { createWebAppRouter } from './routes/web-app.ts';
import type { Services } from './services.ts';

/** Room for the largest batch of records, at three bytes to a character. */
const BODY_LIMIT = '5mb';
/** A sync's usual reply is smaller than this, and would cost more to compress than to send. */
const COMPRESS_FROM = '8kb';

/** Every router names its paths in full. */
export function createApp(services: Services): Express {
  const { config, log } = services;
  const app = express().set('trust proxy', config.TRUST_PROXY).set('etag', false);

  app.use(securityHeaders(services), compression({ threshold: COMPRESS_FROM }));
  app.use(createHealthRouter(services));
  app.use(logRequests(log));
  if (config.WEB_DIR) app.use(createWebAppRouter(config.WEB_DIR));
  app.use(limitRequests(services), (_req, res, next) => {
    res.set('Cache-Control', 'no-store');
    next();
  });

  // No large body is read without a session.
  const signedIn = [requireSession(services), express.json({ limit: BODY_LIMIT })];
  // Syncs come first, since each router that a request passes costs it a turn of the event loop.
  app.use(createRecordsRouter(services, signedIn));
  app.use(createAppLinksRouter(services));
  app.use(createAuthRouter(services));
  app.use(createSharedReportRouter(services));

  // Everything from here on needs a session.
  app.use(signedIn);
  app.use(createAccountRouter(services));
  app.use(createCycleRouter(services));
  app.use(createShareRouter(services));
  app.use(createWeatherRouter(services));

  app.use(() => {
    throw notFound();
  });
  return app.use(answerErrors(log));
}
