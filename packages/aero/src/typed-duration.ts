import { invalid, ok, type Result } from '@turboprop/domain';

const HOURS_AND_MINUTES = /^(\d{1,2}) ?(?:[:+]|h|hrs?|hours?) ?([0-5]?\d) ?(?:m|mins?|minutes?)?$/;
const ONE_UNIT = /^(\d+(?:[.,]\d+)?) ?(?:(h|hrs?|hours?)|m|mins?|minutes?)?$/;

/** Minutes, from "2:45", "2 h 45", "2.75 h" or "165". */
export function parseTypedDuration(text: string): Result<number> {
  const typed = text.trim().toLowerCase().replace(/\s+/g, ' ');
  const both = HOURS_AND_MINUTES.exec(typed);
  if (both) return ok(Number(both[1]) * 60 + Number(both[2]));
  const one = ONE_UNIT.exec(typed);
  if (!one) return invalid('Enter a time such as 2:45, 2 h 45 or 165');
  const figure = Number(one[1]!.replace(',', '.'));
  if (one[2]) return ok(figure * 60);
  // "2.45" could be hours and minutes, or decimal hours.
  return Number.isInteger(figure) ? ok(figure) : invalid('Write hours as 2:45 or as 2.75 h');
}
