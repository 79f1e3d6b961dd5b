import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import type { ErrorReply } from '@turboprop/domain';
import { HttpError, diskFull } from '../http.ts';

/** Express's own refusals carry a status, but their words can quote the request or a file's path. */
const MESSAGES: Record<number, string> = {
  404: 'Not found',
  413: 'The request is too large.',
  415: 'The request must be JSON in UTF-8.',
};

function asHttpError(error: unknown): HttpError | undefined {
  if (error instanceof HttpError) return error;
  const { status, expose } = error as { status?: number; expose?: boolean };
  // A failed call to another server has a status too, which is not the caller's fault.
  if (!status || status >= 500 || (expose === undefined && !(error instanceof URIError))) return;
  return new HttpError(status, MESSAGES[status] ?? 'The request is malformed.');
}

/** PostgreSQL's code for a full disk. */
const DISK_FULL = '53100';

const failureOf = (error: { code?: string }) =>
  error.code === DISK_FULL ? diskFull() : new HttpError(500, 'The server failed. Try again.');

export const answerErrors =
  (log: Logger): ErrorRequestHandler =>
  (error, req, res, _next) => {
    const known = asHttpError(error);
    if (!known) log.error({ err: error, route: req.route?.path }, 'Request failed');
    if (res.headersSent) return void res.destroy();
    const { status, message, detail } = known ?? failureOf(error);
    res.status(status).json({ error: { message, ...detail } } satisfies ErrorReply);
  };
