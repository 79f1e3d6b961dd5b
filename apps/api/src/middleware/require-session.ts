import type { RequestHandler, Response } from 'express';
import { resumeSession, type ResumedSession } from '../auth/sessions.ts';
import { signInNeeded } from '../http.ts';
import type { Services } from '../services.ts';

export const requireSession =
  (services: Services): RequestHandler =>
  async (req, res, next) => {
    const token = /^Bearer +(\S+)$/i.exec(req.get('authorization') ?? '')?.[1];
    if (!token) throw signInNeeded();
    res.locals.session = await resumeSession(services, token);
    next();
  };

/** The caller of a route that stands behind `requireSession`. */
export const sessionOf = (res: Response): ResumedSession => res.locals.session as ResumedSession;
