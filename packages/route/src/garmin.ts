import { invalid, ok, type Result } from '@turboprop/domain';
import {
  elementsAt,
  readPosition,
  textAt,
  writeXml,
  type FilePoint,
  type XmlElement,
} from './xml.ts';

const NAMESPACE = 'http://www8.garmin.com/xmlschemas/FlightPlan/v1';
/** An entry of the waypoint table is known by all three. */
const KEY = ['identifier', 'type', 'country-code'];
const LONGEST_IDENT = 12;
const LONGEST_NAME = 25;

/** The points of a route, each looked up in the file's own waypoint table. */
export function readGarminPoints(plan: XmlElement, points: XmlElement[]): Result<FilePoint[]> {
  const table = elementsAt(plan, 'waypoint-table', 'waypoint').map((entry) => ({
    key: KEY.map((name) => textAt(entry, name)),
    lat: textAt(entry, 'lat'),
    lon: textAt(entry, 'lon'),
  }));
  const read: FilePoint[] = [];
  for (const point of points) {
    const key = KEY.map((name) => textAt(point, `waypoint-${name}`));
    const ident = key[0]!;
    let entries = table.filter((entry) => entry.key[0] === ident);
    // Many programs leave the type or the country out of one of the two.
    for (const part of [1, 2]) {
      const alike = entries.filter((entry) => entry.key[part] === key[part]);
      if (alike.length > 0) entries = alike;
    }
    const [entry] = entries;
    const name = ident.slice(0, LONGEST_NAME) || `point ${read.length + 1}`;
    if (!entry) return invalid(`The file gives no position for ${name}.`);
    if (entries.some(({ lat, lon }) => lat !== entry.lat || lon !== entry.lon)) {
      return invalid(`The file gives more than one position for ${name}.`);
    }
    const position = readPosition(entry.lat, entry.lon, name);
    if (!position.success) return position;
    read.push({ ...position.data, ident, type: entry.key[1]!.toUpperCase() });
  }
  return ok(read);
}

/** The format allows only capitals and digits, and no two places with one ident. */
export function writeGarmin(points: readonly FilePoint[], title: string): string {
  const table = new Map<string, FilePoint>();
  const route = points.map((point) => {
    const plain = point.ident
      .toUpperCase()
      .replace(/[^A-Z0-9]/g, '')
      .slice(0, LONGEST_IDENT);
    let entry = { ...point, ident: plain };
    const isTaken = (other?: FilePoint) =>
      other !== undefined && (other.lat !== point.lat || other.lon !== point.lon);
    for (let count = 1; !entry.ident || isTaken(table.get(entry.ident)); count++) {
      entry = { ...point, ident: `WPT${count}`, type: 'USER WAYPOINT' };
    }
    if (!table.has(entry.ident)) table.set(entry.ident, entry);
    return table.get(entry.ident)!;
  });
  return writeXml({
    'flight-plan': {
      '@xmlns': NAMESPACE,
      'waypoint-table': {
        waypoint: [...table.values()].map(({ ident, type, lat, lon }) => ({
          identifier: ident,
          type,
          'country-code': '',
          lat: lat.toFixed(6),
          lon: lon.toFixed(6),
          comment: '',
        })),
      },
      route: {
        'route-name': title
          .toUpperCase()
          .replace(/[^A-Z0-9 /]/g, '')
          .slice(0, LONGEST_NAME),
        'flight-plan-index': 1,
        'route-point': route.map(({ ident, type }) => ({
          'waypoint-identifier': ident,
          'waypoint-type': type,
          'waypoint-country-code': '',
        })),
      },
    },
  });
}
