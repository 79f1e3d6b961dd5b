import { invalid, ok, type Result } from '@turboprop/domain';

/** No figure is near this long. A pasted page is refused before any pattern has to read it. */
const MAX_CHARS = 40;

const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2}([ ,.'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const ONE_MARK = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Reads a number as people type it: "12,500", " 12 500 ", "29,92" or "−5".
 *
 * "12,500" and "12.500" could be either a decimal or thousands. `scale` settles it: a `large`
 * quantity, such as a weight, reads thousands; a `small` one, such as a slope, reads a decimal.
 * With no scale, the comma is thousands and the point a decimal.
 */
export function parseTypedNumber(text: string, scale?: 'large' | 'small'): Result<number> {
  const trimmed = text.replace(/[\u00a0\u2009\u202f]/g, ' ').trim();
  if (trimmed === '') return invalid('Enter a number');
  if (trimmed.length > MAX_CHARS) return invalid(`A number has at most ${MAX_CHARS} characters`);
  const sign = /^[-−–]/.test(trimmed) ? -1 : 1;
  const body = trimmed.replace(/^[-−–+] ?/, '');
  const isDecimal = ONE_MARK.test(body) && (scale ? scale === 'small' : body.includes('.'));
  const grouped = isDecimal ? null : GROUPED.exec(body);
  const digits = grouped
    ? `${grouped[1]!.replace(/\D/g, '')}.${grouped[3] ?? ''}`
    : PLAIN.test(body) && body.replace(',', '.');
  if (!digits || !Number.isFinite(Number(digits))) return invalid('This is not a number');
  return ok(sign * Number(digits) + 0);
}
