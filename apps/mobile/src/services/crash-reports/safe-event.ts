import type { Breadcrumb, ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';

// No pattern can tell a registration or a name from other text. So nothing is searched for and
// removed: a report is built afresh from the few things that cannot hold a pilot's data.

export const SCREEN_CATEGORY = 'screen';

/** The words of the engines' and React's own messages. */
const ENGINE_WORDS = new Set(
  `a access an array be before call cannot constructor convert defined depth doesn't during end
  evaluating exceeded exist failed fetch fewer function hooks initialization input invalid is
  iterable length many maximum memory more network not null object of out parse properties property
  re-renders read reading render rendered request set setting size stack the time to too undefined
  unexpected update value variable`.split(/\s+/),
);

/** "Cannot read property 'N350KA' of undefined" becomes "Cannot read property … of undefined". */
const safeMessage = (message = '') =>
  message
    .split(/\s+/, 30)
    // A word in capitals may be a registration, such as HOOKS.
    .map((word) => (ENGINE_WORDS.has(word.charAt(0).toLowerCase() + word.slice(1)) ? word : '…'))
    .join(' ')
    .replace(/…( …)+/g, '…');

const matching = (pattern: RegExp, text: unknown) => pattern.exec(String(text))?.[0];

const BUNDLE = /^app:\/\/\/[\w./-]+\.(js|bundle|jsbundle)$/;

/** A line of a message can be mistaken for a frame, but it has no place in a bundle. */
const safeFrames = (frames: StackFrame[] = []): StackFrame[] =>
  frames
    .filter(({ filename = '', lineno, colno }) => BUNDLE.test(filename) && lineno && colno)
    .map(({ filename, lineno, colno, in_app, function: name = '' }) => ({
      filename,
      lineno,
      colno,
      in_app,
      function: matching(/^[A-Za-z_$.]*[a-z][A-Za-z_$.]*$/, name),
    }));

const safeException = ({ type, value, stacktrace, mechanism }: Exception): Exception => ({
  type: matching(/^[A-Za-z]*Error$/, type) ?? 'Error',
  value: safeMessage(value),
  stacktrace: { frames: safeFrames(stacktrace?.frames) },
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
});

/** Screens by name, and requests by the first word of their path. Console lines and taps are dropped. */
export function safeBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb | null {
  const { category, type, timestamp, message, data } = breadcrumb;
  if (category === SCREEN_CATEGORY) return { category, timestamp, message };
  if (type !== 'http') return null;
  const url = /^(?:\w+:\/\/[^/?#]+)?(\/[a-z-]{1,20})(?:[/?#]|$)/.exec(data?.url)?.[1];
  const { method, status_code } = data ?? {};
  return { category, type, timestamp, data: { method, url, status_code } };
}

export function safeEvent(event: ErrorEvent): ErrorEvent | null {
  const { event_id, timestamp, platform, level, release, environment, sdk, debug_meta } = event;
  if (event.message || !event.exception?.values) return null;
  return {
    type: undefined,
    event_id,
    timestamp,
    platform,
    level,
    release,
    environment,
    sdk,
    debug_meta,
    breadcrumbs: event.breadcrumbs,
    tags: { os: Platform.OS, osVersion: Platform.Version },
    exception: { values: event.exception.values.map(safeException) },
  };
}
