import { z } from 'zod';
import { idSchema } from './common.ts';
import { flightReportSchema } from './report.ts';

/** The body of every reply that is not 2xx. */
export const errorReplySchema = z.object({
  error: z.object({
    message: z.string(),
    field: z.string().optional(),
    code: z.string().optional(),
  }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** The scheme of links that open the phone app. */
export const APP_SCHEME = 'turboprop';
/** The server's page for a phone's sign-in link, which the app claims as its own. */
export const OPEN_IN_APP_PATH = '/open/sign-in';

const tokenSchema = z.string().min(1).max(200);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That address is too long')
  .pipe(z.email('Enter an e-mail address, such as pilot@example.com'));

/** `GET /auth/options`: the ways to sign in that this server offers. */
export const authOptionsSchema = z.object({
  /** Where magic links go. A server without SMTP prints them in its terminal. */
  links: z.enum(['mail', 'terminal']),
  apple: z.object({ clientId: z.string(), redirectUri: z.string() }).nullable(),
});
export type AuthOptions = z.infer<typeof authOptionsSchema>;

/** `POST /auth/magic-link`. The reply is 202 whether or not the address has an account. */
export const magicLinkRequestSchema = z.object({
  email: emailSchema,
  client: z.enum(['web', 'phone']).default('web'),
});
export type MagicLinkRequest = z.infer<typeof magicLinkRequestSchema>;

/** `POST /auth/verify`, with the token of a magic link. */
export const verifyRequestSchema = z.object({ token: tokenSchema });

/** `POST /auth/apple`. Apple was given the SHA-256 of `nonce`, in hex. */
export const appleRequestSchema = z.object({
  identityToken: z.string().min(1).max(4000),
  nonce: tokenSchema,
});
export type AppleRequest = z.infer<typeof appleRequestSchema>;

/** `GET /account`. */
export const userSchema = z.object({ id: idSchema, email: z.string() });
export type User = z.infer<typeof userSchema>;

/** The reply to a sign-in. `token` is the bearer token of later calls. */
export const sessionSchema = z.object({ token: tokenSchema, user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

/** The longest record as JSON. */
export const MAX_RECORD_CHARS = 1_500_000;
/** The most records in one request or page, which also holds at most `MAX_RECORD_CHARS`. */
export const MAX_BATCH_RECORDS = 500;

/** An account's revisions only rise. 0 stands for a record that the server has never had. */
const revisionSchema = z.int().min(0);

/**
 * Names a run of edits that one device made to one record, and counts them. The server recognises
 * the run, so a device whose reply was lost never conflicts with itself.
 */
export const editSchema = z.object({ id: idSchema, count: z.int32().positive() });

/** A record's content, checked against its kind's schema apart from the batch. `null` is deleted. */
const contentSchema = z.record(z.string(), z.unknown()).nullable();
export type RecordContent = z.infer<typeof contentSchema>;

export const remoteRecordSchema = z.object({
  id: idSchema,
  revision: revisionSchema,
  edit: editSchema,
  data: contentSchema,
  /** Lost revisions of the record that this one is known to come after. */
  replaces: z.array(revisionSchema).optional(),
});
export type RemoteRecord = z.infer<typeof remoteRecordSchema>;

/** How many of a record's revisions a device remembers. */
export const MAX_PAST_REVISIONS = 32;

/** Goes with a change whose `baseRevision` the server has lost. */
export const lostSchema = z.object({
  /** The newest revision that the device and the server both know. */
  after: revisionSchema,
  /** The revisions of this record that the change comes after, its base among them. */
  past: z.array(revisionSchema).max(MAX_PAST_REVISIONS),
  /** Whether the content is that of the base, with no edit on top. */
  unedited: z.boolean(),
});

export const changeSchema = remoteRecordSchema
  .omit({ revision: true, replaces: true })
  .extend({ baseRevision: revisionSchema, lost: lostSchema.optional() });
export type Change = z.infer<typeof changeSchema>;

/** `PUT /aircraft` and its siblings. */
export const pushRequestSchema = z.object({
  changes: z
    .array(changeSchema)
    .max(MAX_BATCH_RECORDS)
    .refine((changes) => new Set(changes.map(({ id }) => id)).size === changes.length, {
      message: 'A record may appear only once',
    }),
});

const outcomeSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('saved'), id: idSchema, revision: revisionSchema }),
  z.object({ status: z.literal('conflict'), id: idSchema, current: remoteRecordSchema }),
  z.object({ status: z.literal('refused'), id: idSchema, message: z.string() }),
]);
export type Outcome = z.infer<typeof outcomeSchema>;

export const pushReplySchema = z.object({
  outcomes: z.array(outcomeSchema),
  /** The kind's newest revision before and after, when something was written. */
  moved: z.object({ from: revisionSchema, to: revisionSchema }).optional(),
});
export type PushReply = z.infer<typeof pushReplySchema>;

/** `GET /aircraft?after=REVISION&limit=COUNT` and its siblings. */
export const pageQuerySchema = z.object({
  after: z.coerce.number().pipe(revisionSchema).default(0),
  limit: z.coerce.number().int().min(1).max(MAX_BATCH_RECORDS).default(MAX_BATCH_RECORDS),
});

/** Oldest change first. Ask again after the last one's revision while some are `remaining`. */
export const pageSchema = z.object({
  records: z.array(remoteRecordSchema),
  remaining: z.int().min(0),
});
export type Page = z.infer<typeof pageSchema>;

/** `GET /revisions`: the newest revision of each kind, so that an idle sync is one request. */
export const revisionsSchema = z.object({ revisions: z.record(z.string(), revisionSchema) });
export type Revisions = z.infer<typeof revisionsSchema>;

/** `?seen=REVISION`, on each call of a sync: the newest revision that the device holds. */
export const seenQuerySchema = z.object({
  seen: z.coerce.number().pipe(revisionSchema).default(0),
});

export const MAX_ASKED_REVISIONS = 10_000;

/** `POST /revisions/unknown`, and its reply: those of them that the server has never given. */
export const revisionListSchema = z.object({
  revisions: z.array(revisionSchema).max(MAX_ASKED_REVISIONS),
});
export type RevisionList = z.infer<typeof revisionListSchema>;

/** `POST /reports/:id/share`. */
export const shareLinkSchema = z.object({ token: tokenSchema, url: z.string() });
export type ShareLink = z.infer<typeof shareLinkSchema>;

/** `GET /share/:token`. */
export const sharedReportSchema = z.object({ report: flightReportSchema });
export type SharedReport = z.infer<typeof sharedReportSchema>;
