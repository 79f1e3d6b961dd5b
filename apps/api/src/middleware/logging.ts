import type { RequestHandler } from 'express';
import { pino, type DestinationStream, type Logger } from 'pino';
import { isProduction, type Config } from '../config.ts';

export const openLog = (config: Config, destination?: DestinationStream): Logger =>
  pino(
    {
      level: config.LOG_LEVEL ?? (isProduction(config) ? 'info' : 'warn'),
      // An error's other fields can hold a request's headers or a query's values.
      serializers: { err: (error: Error) => ({ stack: error.stack }) },
    },
    destination,
  );

/** Logs the route's pattern and never the address, which can hold a share token. */
export const logRequests =
  (log: Logger): RequestHandler =>
  (req, res, next) => {
    const started = performance.now();
    res.on('finish', () => {
      const ms = Math.round(performance.now() - started);
      log.info({ method: req.method, route: req.route?.path, status: res.statusCode, ms });
    });
    next();
  };
