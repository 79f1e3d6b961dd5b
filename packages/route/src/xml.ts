import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { invalid, ok, type LatLon, type Result } from '@turboprop/domain';
import { XMLBuilder, XMLParser, XMLValidator } from 'fast-xml-parser';

/** Every child element and attribute is a list, by its name. */
export type XmlElement = string | { [name: string]: XmlElement[] | undefined };

/** A point as a file gives it. */
export interface FilePoint extends LatLon {
  ident: string;
  /** Garmin's AIRPORT, VOR, NDB, INT or USER WAYPOINT; empty where the file does not say. */
  type: string;
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  removeNSPrefix: true,
  // Idents such as 007 and 1E2 are text.
  parseTagValue: false,
  htmlEntities: true,
  isArray: () => true,
});

const builder = new XMLBuilder({ ignoreAttributes: false, attributeNamePrefix: '@', format: true });

export const NOT_A_ROUTE_FILE = 'This is not a Garmin flight plan (.fpl) or a GPX file.';

export function readXml(bytes: Uint8Array): Result<XmlElement> {
  try {
    const text = legacyHookDecode(bytes).trim();
    if (!text.startsWith('<')) return invalid(text ? NOT_A_ROUTE_FILE : 'The file is empty.');
    const checked = XMLValidator.validate(text);
    if (checked === true) return ok(parser.parse(text));
    // A file that stops early has no one line at fault.
    const where = checked.err.code === 'InvalidXml' ? '' : ` at line ${checked.err.line}`;
    return invalid(`The file is cut short or damaged${where}. Export it again.`);
  } catch {
    return invalid(NOT_A_ROUTE_FILE);
  }
}

export const writeXml = (root: object): string =>
  builder.build({ '?xml': { '@version': '1.0', '@encoding': 'UTF-8' }, ...root });

/** The elements at the end of a path of names. */
export const elementsAt = (element: XmlElement, ...path: string[]): XmlElement[] =>
  path.reduce(
    (found, name) => found.flatMap((each) => (typeof each === 'string' ? [] : (each[name] ?? []))),
    [element],
  );

export function textAt(element: XmlElement, name: string): string {
  const [child] = elementsAt(element, name);
  return typeof child === 'string' ? child.trim() : '';
}

/** A blank is not zero. Some programs write the decimal comma of their locale. */
const degrees = (text: string) => (text === '' ? NaN : Number(text.replace(',', '.')));

export function readPosition(latText: string, lonText: string, of: string): Result<LatLon> {
  const [lat, lon] = [degrees(latText), degrees(lonText)];
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180
    ? ok({ lat, lon })
    : invalid(`The latitude or longitude of ${of} is missing or impossible.`);
}
