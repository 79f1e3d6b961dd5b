import type { Waypoint } from '@turboprop/domain';
import { parseCoordinates } from '@turboprop/navdata';

export interface MapMark {
  x: number;
  y: number;
  isEnd: boolean;
  /** Absent where it has no room. `x` is its middle and `y` its baseline. */
  label?: { text: string; x: number; y: number };
}

export const LABEL_HEIGHT = 12;
const LETTER_WIDTH = 8;
const LONGEST_LABEL = 10;

/** Spots a label's height apart along the straight lines between the marks. */
const alongLegs = (marks: MapMark[]) =>
  marks.slice(1).flatMap((to, leg) => {
    const from = marks[leg]!;
    const count = Math.floor(Math.hypot(to.x - from.x, to.y - from.y) / LABEL_HEIGHT);
    return Array.from({ length: count }, (_, step) => ({
      x: from.x + ((to.x - from.x) * step) / count,
      y: from.y + ((to.y - from.y) * step) / count,
      half: 0,
    }));
  });

/** Labels the ends first, then each point whose label covers no other label and no part of the route. */
export function labelled(marks: MapMark[], points: readonly Waypoint[], width: number): MapMark[] {
  const taken = [...marks.map(({ x, y }) => ({ x, y, half: 4 })), ...alongLegs(marks)];
  const order = new Set([0, marks.length - 1, ...marks.keys()]);
  const result = [...marks];
  for (const index of order) {
    const { name = '' } = points[index]!;
    const mark = marks[index]!;
    if (!name || parseCoordinates(name)) continue;
    const text = name.split(' ')[0]!.slice(0, LONGEST_LABEL);
    const half = (text.length * LETTER_WIDTH) / 2 + 2;
    const x = Math.min(Math.max(mark.x, half), width - half);
    const places = [
      { x, y: mark.y - 14 },
      { x, y: mark.y + 14 },
      { x: mark.x + half + 7, y: mark.y },
      { x: mark.x - half - 7, y: mark.y },
      ...[-14, 14].flatMap((down) =>
        [half, -half].map((right) => ({ x: mark.x + right, y: mark.y + down })),
      ),
    ].filter((place) => place.x >= half && place.x <= width - half);
    const clashes = (place: { x: number; y: number }) =>
      taken.some(
        (other) =>
          Math.abs(other.x - place.x) < other.half + half &&
          Math.abs(other.y - place.y) <= LABEL_HEIGHT,
      );
    const place = places.find((each) => !clashes(each)) ?? (mark.isEnd ? places[0] : undefined);
    if (!place) continue;
    taken.push({ ...place, half });
    result[index] = { ...mark, label: { text, x: place.x, y: place.y + LABEL_HEIGHT / 3 } };
  }
  return result;
}
