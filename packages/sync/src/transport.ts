import type { z } from 'zod';
import {
  RECORD_KINDS,
  fail,
  pageSchema,
  parse,
  pushReplySchema,
  revisionsSchema,
  type Change,
  type Page,
  type PushReply,
  type RecordKind,
  type Result,
  type Revisions,
} from '@turboprop/domain';

/** One signed-in call. A refusal by the server is a `server` failure with its `status`. */
type Request = (method: 'GET' | 'PUT', path: string, body?: unknown) => Promise<Result<unknown>>;

export interface Transport {
  revisions(): Promise<Result<Revisions>>;
  pull(kind: RecordKind, after: number): Promise<Result<Page>>;
  push(kind: RecordKind, changes: Change[]): Promise<Result<PushReply>>;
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
    revisions: () => call(revisionsSchema, 'GET', '/revisions'),
    pull: (kind, after) => call(pageSchema, 'GET', `${RECORD_KINDS[kind].path}?after=${after}`),
    push: (kind, changes) => call(pushReplySchema, 'PUT', RECORD_KINDS[kind].path, { changes }),
  };
}
