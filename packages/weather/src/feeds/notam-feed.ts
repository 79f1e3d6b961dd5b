import { invalid, ok, type Notam, type Result } from '@turboprop/domain';
import { z } from 'zod';
import { trailingSchedule } from '../notam-schedule.ts';
import { ICAO_HEADER, notamKey, NUMBER, oneLine, readNotam, type Notice } from '../notam.ts';
import { toIso } from '../time.ts';
import { REPORTED_FAILURE, reportsFailure } from './reported-failure.ts';

interface NotamPage {
  notices: Notice[];
  /** The number of the page that follows, in a paged reply. */
  nextPage?: number;
}

const text = z.string().nullish();
const featureSchema = z.object({
  properties: z.object({
    coreNOTAMData: z.object({
      notam: z.object({
        number: text,
        type: text,
        location: text,
        icaoLocation: text,
        effectiveStart: text,
        effectiveEnd: text,
        estimated: z.unknown().optional(),
        schedule: text,
        text,
      }),
      notamTranslation: z.array(z.object({ simpleText: text, formattedText: text })).nullish(),
    }),
  }),
});
const listSchema = z.array(z.union([featureSchema, z.object({ raw: z.string() }), z.string()]));
interface Reply {
  items: z.infer<typeof listSchema>;
  pageNum?: number;
  totalPages?: number;
  totalCount?: number;
}
const replySchema: z.ZodType<Reply> = z.union([
  listSchema.transform((items) => ({ items })),
  z.object({
    items: listSchema,
    pageNum: z.number().optional(),
    totalPages: z.number().optional(),
    totalCount: z.number().optional(),
  }),
  z.object({ features: listSchema }).transform(({ features }) => ({ items: features })),
  z
    .object({ data: z.object({ geojson: listSchema }) })
    .transform(({ data }) => ({ items: data.geojson })),
]);

const HEADER_LINE = String.raw`\(?${NUMBER} +NOTAM[NRC]`;
/** A notice starts at its header, or at item Q) where the header is missing. */
const BEFORE_NOTICE = new RegExp(
  String.raw`^(?=!\w+ +${NUMBER} |${HEADER_LINE}|SW[A-Z]{2}\d{4} |\(?SNOWTAM \d(?<!(?:SW[A-Z]{2}\d{4} .*|E\))\s+\(?SNOWTAM \d)|Q\)(?<!${HEADER_LINE}.*\s+Q\)))`,
  'm',
);
const UNREADABLE = 'The reply holds no readable NOTAM';

function instant(value: string | null | undefined): string | null {
  const ms = /^\d{4}-\d\d-\d\dT/.test(value ?? '') ? Date.parse(value!.replace(/ ?EST$/, '')) : NaN;
  return Number.isNaN(ms) ? null : toIso(ms);
}

function fromFeature({ properties }: z.infer<typeof featureSchema>): Notice {
  const { notam, notamTranslation } = properties.coreNOTAMData;
  const body = (notam.text ?? '').trim();
  const forms = (notamTranslation ?? []).flatMap(
    (form) => form.simpleText ?? form.formattedText ?? [],
  );
  const validTo = instant(notam.effectiveEnd);
  const estimated =
    String(notam.estimated) === 'true' ||
    /\d{10} ?EST$/.test(body) ||
    notam.effectiveEnd?.endsWith('EST');
  const cancelledAt = notam.type === 'C' ? /\bA\) ?(\w+)/.exec(body)?.[1] : undefined;
  return {
    id: notam.number ?? '',
    location: cancelledAt ?? notam.icaoLocation ?? notam.location ?? '',
    text: body,
    raw: forms[0]?.trim() ?? body,
    validFrom: instant(notam.effectiveStart),
    validTo,
    end:
      notam.effectiveEnd === 'PERM'
        ? 'permanent'
        : !validTo
          ? 'unknown'
          : estimated
            ? 'estimated'
            : 'fixed',
    // The schedule field can name the days and leave the hours to the text.
    schedule: trailingSchedule(body) ?? (oneLine(notam.schedule ?? '') || null),
    supersedes: ICAO_HEADER.exec([body, ...forms].join('\n'))?.[3] ?? null,
    cancellation: notam.type === 'C',
  };
}

/** A notice that cannot be read is kept as text, for whichever airports it mentions. */
function fromText(raw: string, now?: Date): Notice {
  const read = readNotam(raw, now);
  if (read.success) return read.data;
  const unknown = { validFrom: null, validTo: null, end: 'unknown', schedule: null } as const;
  return {
    id: '',
    location: '',
    text: raw.trim(),
    raw: raw.trim(),
    ...unknown,
    supersedes: null,
    cancellation: false,
  };
}

function readJson(body: string, now?: Date): Result<NotamPage> {
  let json: unknown;
  try {
    json = JSON.parse(body);
  } catch {
    return invalid(UNREADABLE);
  }
  if (reportsFailure(json)) return invalid(REPORTED_FAILURE);
  const reply = replySchema.safeParse(json);
  if (!reply.success) return invalid(UNREADABLE);
  const notices = reply.data.items.map((item) =>
    typeof item === 'string'
      ? fromText(item, now)
      : 'raw' in item
        ? fromText(item.raw, now)
        : fromFeature(item),
  );
  const { pageNum = 1, totalPages = 1, totalCount = 0 } = reply.data;
  if (totalPages <= 1 && totalCount > notices.length) {
    return invalid('The reply holds only a part of the NOTAMs');
  }
  return ok({ notices, nextPage: pageNum < totalPages ? pageNum + 1 : undefined });
}

/** Reads NOTAMs from ICAO or US domestic text, a JSON list of such texts, or FAA GeoJSON. */
export function readNotamFeed(reply: string, now?: Date): Result<NotamPage> {
  const body = reply.trim();
  if (body === '') return ok({ notices: [] });
  const page = /^[[{]/.test(body)
    ? readJson(body, now)
    : ok({ notices: body.split(BEFORE_NOTICE).map((raw) => fromText(raw, now)) });
  const readable =
    page.success && (page.data.notices.length === 0 || page.data.notices.some((n) => n.location));
  return readable || !page.success ? page : invalid(UNREADABLE);
}

/** The NOTAMs that stand for one airport, known by any of `codes`, and filed under the first. */
export function notamsOf(notices: Notice[], codes: [string, ...string[]]): Notam[] {
  const here = notices.filter(({ location, raw }) => {
    const place = location || raw;
    // Splitting every notice of a large feed into words would take seconds.
    const mentions = codes.some((code) => place.includes(code));
    return mentions && place.split(/\W+/).some((word) => codes.includes(word));
  });
  const withdrawn = new Set(
    here.flatMap(({ id, supersedes, cancellation }) =>
      cancellation ? [supersedes ?? id] : supersedes === id ? [] : [supersedes],
    ),
  );
  withdrawn.delete('');
  // One notice can arrive in both the ICAO and the US domestic form.
  const standing = new Map<string, Notam>();
  for (const { supersedes, cancellation, ...notam } of here) {
    const key = notamKey(notam);
    if (cancellation || withdrawn.has(notam.id) || standing.has(key)) continue;
    standing.set(key, { ...notam, location: codes[0] });
  }
  return [...standing.values()];
}
