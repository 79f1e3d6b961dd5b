import { ok, type Result } from '@turboprop/domain';
import {
  elementsAt,
  readPosition,
  textAt,
  writeXml,
  type FilePoint,
  type XmlElement,
} from './xml.ts';

/** The points of each route. A file without one may give the route as a track, or as a plain list. */
export const gpxRoutes = (gpx: XmlElement): XmlElement[][] =>
  [
    elementsAt(gpx, 'rte').map((route) => elementsAt(route, 'rtept')),
    elementsAt(gpx, 'trk').map((track) => elementsAt(track, 'trkseg', 'trkpt')),
    [elementsAt(gpx, 'wpt')],
  ]
    .map((routes) => routes.filter((points) => points.length > 0))
    .find((routes) => routes.length > 0) ?? [];

export function readGpxPoints(points: XmlElement[]): Result<FilePoint[]> {
  const read: FilePoint[] = [];
  for (const point of points) {
    const name = `point ${read.length + 1}`;
    const position = readPosition(textAt(point, '@lat'), textAt(point, '@lon'), name);
    if (!position.success) return position;
    const type = textAt(point, 'type').toUpperCase();
    read.push({ ...position.data, ident: textAt(point, 'name'), type });
  }
  return ok(read);
}

export const writeGpx = (points: readonly FilePoint[], title: string): string =>
  writeXml({
    gpx: {
      '@xmlns': 'http://www.topografix.com/GPX/1/1',
      '@version': '1.1',
      '@creator': 'Turboprop Planner',
      rte: {
        name: title,
        rtept: points.map(({ lat, lon, ident, type }) => ({
          '@lat': lat.toFixed(6),
          '@lon': lon.toFixed(6),
          // XML cannot hold control characters.
          name: ident.replace(/\p{Cc}/gu, '') || undefined,
          type,
        })),
      },
    },
  });
