import { z } from 'zod';

export const REPORTED_FAILURE = 'The feed says that it failed';

const FAILED =
  /fail|\berr|error|\bfault|time(d )?out|denied|unauthori[sz]ed|forbidden|unavailable|partial|^[45]\d\d$/i;
const SUCCEEDED = /^(?:ok|succe\w+|complete\w*|done|true|0|1|20[04]\b.*|)$/i;

/** Anything but nothing, false, zero, or an empty text, list or object. */
const isSet = (value: unknown): boolean =>
  typeof value === 'object'
    ? Object.keys(value ?? {}).length > 0
    : !/^(?:|0|false|undefined)$/.test(String(value));

/** Whether a reply, parsed from JSON or XML, reports a failure beside whatever list it holds. */
export function reportsFailure(reply: unknown): boolean {
  const fields = z.record(z.string(), z.unknown()).safeParse(reply).data ?? {};
  return Object.entries(fields).some(([name, value]) => {
    if (/^((is|has)_?)?(err|fault|exception|truncated|exceeded)/i.test(name)) return isSet(value);
    if (/^(success|ok)$/i.test(name)) return String(value) === 'false';
    if (typeof value !== 'object') {
      // There are more ways to say that something failed than that it did not.
      if (/^status(_?code)?$/i.test(name)) return !SUCCEEDED.test(String(value));
      const said = String(value).replace(/\bno errors?\b/i, '');
      return /^(code|result|message|msg)$/i.test(name) && FAILED.test(said);
    }
    return /^(data|meta|response|result|status)$/i.test(name) && reportsFailure(value);
  });
}
