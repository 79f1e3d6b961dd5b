const PRODUCT =
  /\b(?:NOTAMS|(?:METAR|TAF|SIGMET|AIRMET|PIREP|SNOWTAM)S?|FORECASTS|WINDS ALOFT|BRIEFING)\b/i;
const PART_OF_FLIGHT =
  /^\W*(?:DEPARTURE|DESTINATION|ARRIVAL|ALTERNATE|EN[ -]?ROUTE)(?: (?:AIRPORT|ALTERNATE|WEATHER))?(?:\(?S\)?)?\W*$/i;
/** A rule, a flight category, or a bulletin's serial number, heading or date. */
const FURNITURE =
  /^(?:[-=_*+~#. ]+|[ML]?[IV]FR|\d{3}|[A-Z]{4}\d\d [A-Z]{4} \d{6}(?: [A-Z]{3})?|[\d/-]{10} \d\d:\d\d)$/;
const LONGEST_TITLE = 80;

/** "Closed/Unsafe NOTAMs (2)" or "DESTINATION". One that gives a figure is no title. */
export const isTitle = (line: string): boolean =>
  line.length <= LONGEST_TITLE &&
  (PART_OF_FLIGHT.test(line) || (PRODUCT.test(line) && !/\d/.test(line.replace(/\(\d+\)/, ''))));

/** Reports and notices are in capitals, so a line that starts as prose does is the page's own. */
export const isProse = (line: string): boolean => /^\W*(?:[A-Z\d]{3,4}\W+)?[A-Z][a-z]/.test(line);

/** Whether a line belongs to the page, or announces `next`, the passage that follows it. */
export function isHeading(line: string, next: string): boolean {
  const text = line.trim();
  const [, code] = /^([A-Z][A-Z\d]{3})(?:$|\W+[A-Z])/.exec(text) ?? [];
  const namesNext = code && new RegExp(String.raw`(?:^|(?:A\)|METAR|SPECI|TAF|AMD) ?)${code}\b`);
  return isTitle(text) || FURNITURE.test(text) || Boolean(namesNext && namesNext.test(next));
}
