import type { z } from 'zod';
import {
  RECORD_KINDS,
  fail,
  pageSchema,
  parse,
  pushReplySchema,
  revisionListSchema,
  revisionsSchema,
  type Change,
  type Page,
  type PushReply,
  type RecordKind,
  type Result,
  type RevisionList,
  type Revisions,
} from '@turboprop/domain';

/** One signed-in call. A refusal by the server is a `server` failure with its `status`. */
type Request = (
  method: 'GET' | 'PUT' | 'POST',
  path: string,
  body?: unknown,
) => Promise<Result<unknown>>;

/** `seen` is the newest revision that the device holds. A server that has lost it refuses the call. */
export interface Transport {
  revisions(seen?: number): Promise<Result<Revisions>>;
  pull(kind: RecordKind, after: number, seen?: number): Promise<Result<Page>>;
  push(kind: RecordKind, changes: Change[], seen?: number): Promise<Result<PushReply>>;
  /** Those of `revisions` that the server has never given. */
  unknown(revisions: number[]): Promise<Result<RevisionList>>;
}

export function readReply<T>(schema: z.ZodType<T>, reply: Result<unknown>): Result<T> {
  if (!reply.success) return reply;
  const parsed = parse(schema, reply.data);
  if (parsed.success) return parsed;
  return fail({ kind: 'server', message: 'The server sent a reply that the app cannot read.' });
}

export function createTransport(request: Request): Transport {
  const call = async <T>(schema: z.ZodType<T>, ...args: Parameters<Request>) =>
    readReply(schema, await request(...args));
  return {
    revisions: (seen = 0) => call(revisionsSchema, 'GET', `/revisions?seen=${seen}`),
    pull: (kind, after, seen = 0) =>
      call(pageSchema, 'GET', `${RECORD_KINDS[kind].path}?after=${after}&seen=${seen}`),
    push: (kind, changes, seen = 0) =>
      call(pushReplySchema, 'PUT', `${RECORD_KINDS[kind].path}?seen=${seen}`, { changes }),
    unknown: (revisions) => call(revisionListSchema, 'POST', '/revisions/unknown', { revisions }),
  };
}
