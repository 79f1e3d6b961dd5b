import { distanceNm } from '@turboprop/aero';
import type { LatLon, Waypoint } from '@turboprop/domain';

/** One of the places that a word may stand for. */
export interface Candidate {
  waypoint: Waypoint;
  /** The longest detour for which it is believed to be the place meant, and not a namesake. */
  reachNm: number;
  /** Lets a likelier kind of place win over one beside it. */
  handicapNm: number;
}

interface Path {
  at?: LatLon;
  costNm: number;
  chosen: (Waypoint | undefined)[];
}

const cheapest = (paths: Path[]) => paths.reduce((a, b) => (b.costNm < a.costNm ? b : a));

/**
 * Idents repeat around the world. This takes, for each word, the place that makes the whole route
 * shortest, or none where every one of them lies too far off it.
 */
export function choosePlaces(
  words: readonly (readonly Candidate[])[],
  from: LatLon | undefined,
  to: LatLon | undefined,
): (Waypoint | undefined)[] {
  const onTo = ({ at, costNm }: Path, next?: LatLon) =>
    costNm + (at && next ? distanceNm(at, next) : 0);
  // The shortest way to each place that the route could have passed last.
  let paths: Path[] = [{ at: from, costNm: 0, chosen: [] }];
  for (const candidates of words) {
    const through = candidates.map(({ waypoint, handicapNm }) => {
      const best = cheapest(paths.map((path) => ({ ...path, costNm: onTo(path, waypoint) })));
      return { at: waypoint, costNm: best.costNm + handicapNm, chosen: [...best.chosen, waypoint] };
    });
    const skipNm = Math.max(0, ...candidates.map(({ reachNm }) => reachNm));
    const around = (Number.isFinite(skipNm) ? paths : []).map(({ at, costNm, chosen }) => ({
      at,
      costNm: costNm + skipNm,
      chosen: [...chosen, undefined],
    }));
    const all = [...through, ...around];
    const lead = cheapest(all);
    // A path can never win once the leader could fly to its end for less.
    paths = all.filter((path) => path === lead || !path.at || path.costNm < onTo(lead, path.at));
  }
  return cheapest(paths.map((path) => ({ ...path, costNm: onTo(path, to) }))).chosen;
}
