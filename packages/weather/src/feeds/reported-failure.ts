import { z } from 'zod';

export const REPORTED_FAILURE = 'The feed says that it failed';

const FAILED = /fail|err|fault|denied|unauthori[sz]ed|forbidden|unavailable|partial|^[45]\d\d$/i;

/** Anything but nothing, false, zero, or an empty text, list or object. */
const isSet = (value: unknown): boolean =>
  typeof value === 'object' ? Object.keys(value ?? {}).length > 0 : Boolean(value);

/** Whether a reply, parsed from JSON or XML, reports a failure beside whatever list it holds. */
export function reportsFailure(reply: unknown): boolean {
  const fields = z.record(z.string(), z.unknown()).safeParse(reply).data ?? {};
  return Object.entries(fields).some(([name, value]) => {
    if (/^(errors?|error_?(code|message)|fault|exception)$/i.test(name)) return isSet(value);
    if (/^(success|ok)$/i.test(name)) return String(value) === 'false';
    if (/^(status|status_?code|code|result)$/i.test(name) && typeof value !== 'object') {
      return FAILED.test(String(value));
    }
    return /^(data|meta|response|result|status)$/i.test(name) && reportsFailure(value);
  });
}
