import { randomUUID } from 'node:crypto';
import { Router, type RequestHandler, type Response } from 'express';
import { z } from 'zod';
import type { Write } from '@turboprop/db';
import {
  MAX_RECORD_CHARS,
  RECORD_KINDS,
  idSchema,
  invalid,
  isNewerRecord,
  ok,
  pageQuerySchema,
  pushRequestSchema,
  readRecord,
  recordKinds,
  revisionListSchema,
  type Change,
  type Outcome,
  type PushReply,
  type RecordContent,
  type RecordKind,
  type Result,
  type RevisionList,
  type Revisions,
} from '@turboprop/domain';
import { HttpError, checked, diskFull, notFound, signInNeeded } from '../http.ts';
import { requireHistory } from '../middleware/require-history.ts';
import { sessionOf } from '../middleware/require-session.ts';
import type { Services } from '../services.ts';

const identifiedSchema = z.object({ id: idSchema });

/** The content is kept as it was sent, so that fields from a newer app are not stripped. */
function toWrite(kind: RecordKind, change: Change): Result<Write> {
  // The database would answer with the lower-case id, which the device would take for another.
  if (change.id !== change.id.toLowerCase()) return invalid('id: Expected lower case');
  if (change.data === null) return ok({ ...change, text: null });
  if (isNewerRecord(kind, change.data)) {
    return invalid('This record is from a newer version of the app. The server needs updating.');
  }
  try {
    const record = readRecord(kind, change.data);
    if (!record.success) return record;
    if (record.data!.id !== change.id) return invalid('id: The record has another id');
    const text = JSON.stringify(change.data);
    return text.length > MAX_RECORD_CHARS
      ? invalid('The record is too large')
      : ok({ ...change, text });
  } catch (error) {
    if (error instanceof RangeError) return invalid('The record is nested too deeply');
    throw error;
  }
}

/** `signedIn` stands before each route. */
export function createRecordsRouter(services: Services, signedIn: RequestHandler[]): Router {
  const { config, db, log, now } = services;
  const inStep = requireHistory(services);
  const accountLimit = {
    chars: config.ACCOUNT_LIMIT_MB * 1e6,
    message: `Your account is full: it holds at most ${config.ACCOUNT_LIMIT_MB.toLocaleString('en')} MB. Delete old reports or plans.`,
  };

  /** A nearly full disk takes nothing that would grow an account, but still deletes and revokes. */
  function limit() {
    if (db.connection.hasRoom()) return accountLimit;
    log.error('The disk is nearly full, so new records are refused. Free some space in DATA_DIR');
    return { chars: 0, message: diskFull().message };
  }

  async function apply(res: Response, kind: RecordKind, changes: Change[]): Promise<PushReply> {
    const writes: Write[] = [];
    const refusals: Outcome[] = [];
    for (const change of changes) {
      const write = toWrite(kind, change);
      if (write.success) writes.push(write.data);
      else refusals.push({ status: 'refused', id: change.id, message: write.error.message });
    }
    const batch = { userId: sessionOf(res).user.id, kind, now: now(), limit: limit() };
    const reply = await db.records.write(batch, writes);
    if (!reply) throw signInNeeded();
    return { ...reply, outcomes: [...reply.outcomes, ...refusals] };
  }

  async function applyOne(
    res: Response,
    kind: RecordKind,
    id: string,
    baseRevision: number,
    data: RecordContent,
  ) {
    const edit = { id: randomUUID(), count: 1 };
    const [outcome] = (await apply(res, kind, [{ id, baseRevision, edit, data }])).outcomes;
    if (outcome?.status === 'saved') return { id, revision: outcome.revision };
    if (outcome?.status === 'refused') {
      const noRoom = [accountLimit.message, diskFull().message].includes(outcome.message);
      throw new HttpError(noRoom ? 507 : 400, outcome.message);
    }
    throw new HttpError(409, 'The server has another version of this record.');
  }

  const router = Router()
    .get('/revisions', ...signedIn, inStep, async (_req, res) => {
      const { revisions } = (await db.records.revisions(sessionOf(res).user.id))!;
      res.json({ revisions } satisfies Revisions);
    })
    .post('/revisions/unknown', ...signedIn, async (req, res) => {
      const { revisions } = checked(revisionListSchema, req.body);
      const unknown = await db.history.unknown(sessionOf(res).user.id, revisions);
      res.json({ revisions: unknown } satisfies RevisionList);
    });

  for (const kind of recordKinds) {
    const { path } = RECORD_KINDS[kind];
    router
      .get(path, ...signedIn, inStep, async (req, res) => {
        const { after, limit } = checked(pageQuerySchema, req.query);
        res.json(await db.records.page(sessionOf(res).user.id, kind, after, limit));
      })
      .put(path, ...signedIn, inStep, async (req, res) => {
        const { changes } = checked(pushRequestSchema, req.body);
        res.json(await apply(res, kind, changes));
      })
      .post(path, ...signedIn, async (req, res) => {
        const { id } = checked(identifiedSchema, req.body);
        res.status(201).json(await applyOne(res, kind, id, 0, req.body));
      })
      .delete(`${path}/:id`, ...signedIn, async (req, res) => {
        const { id } = checked(identifiedSchema, req.params);
        const record = await db.records.find(sessionOf(res).user.id, kind, id);
        if (!record) throw notFound();
        await applyOne(res, kind, record.id, record.revision, null);
        res.status(204).end();
      });
  }
  return router;
}
