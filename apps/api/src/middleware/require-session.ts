import type { RequestHandler, Response } from 'express';
import type { Session } from '@turboprop/domain';
import { resumeSession } from '../auth/sessions.ts';
import { signInNeeded } from '../http.ts';
import type { Services } from '../services.ts';

export const requireSession =
  (services: Services): RequestHandler =>
  async (req, res, next) => {
    const token = /^Bearer +(\S+)$/i.exec(req.get('authorization') ?? '')?.[1];
    res.locals.session = token && (await resumeSession(services, token));
    if (!res.locals.session) throw signInNeeded();
    next();
  };

/** The caller of a route that stands behind `requireSession`. */
export const sessionOf = (res: Response): Session => res.locals.session as Session;
