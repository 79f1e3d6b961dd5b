import type { Seat } from '@turboprop/domain';
import type { Stepwise } from '../../core/stepwise.ts';

/** Which way the CG is being pushed: 1 is aft. */
export type Direction = 1 | -1;

/** A passenger seat as it is loaded. */
export interface Place {
  seat: Seat;
  armIn: number;
  weightLb: number;
}

/** The passengers seated so far, as a chain that ends with the last one. */
interface Seating {
  movedLb: number;
  gainLbIn: number;
  /** The most that could be shifted in the search's direction once everyone is seated. */
  reachLbIn: number;
  /** How many sit in each row, packed into one number. */
  taken: number;
  row: number;
  before?: Seating;
}

/** Keeps each step short on a cabin with many more rows than any template has. */
const MOST_SEATINGS = 400;

/** Half that move the least weight, for a small fix, and half that reach furthest, for a hard one. */
function shortlist(leastMovedFirst: Seating[]): Seating[] {
  const half = MOST_SEATINGS / 2;
  const furthest = leastMovedFirst.slice(half).sort((a, b) => b.reachLbIn - a.reachLbIn);
  return [...leastMovedFirst.slice(0, half), ...furthest.slice(0, half)];
}

/** Of seatings that fill the same rows, only those that shift more moment for more weight matter. */
function worthKeeping(seatings: Seating[], direction: Direction): Seating[] {
  seatings.sort((a, b) => a.movedLb - b.movedLb || direction * (b.gainLbIn - a.gainLbIn));
  const most = new Map<number, number>();
  return seatings.filter(({ taken, gainLbIn }) => {
    if (direction * gainLbIn <= (most.get(taken) ?? -Infinity)) return false;
    most.set(taken, direction * gainLbIn);
    return true;
  });
}

/** Seats at one arm make a row. Moving along a row changes nothing, so the search deals in rows. */
export function createCabin(places: Place[]) {
  let radix = 1;
  const rows = [...new Set(places.map(({ armIn }) => armIn))].map((armIn) => {
    const seats = places.filter((place) => place.armIn === armIn);
    const row = { armIn, seats, unit: radix };
    radix *= seats.length + 1;
    return row;
  });
  const freeIn = ({ seats, unit }: (typeof rows)[number], taken: number) =>
    seats.length - (Math.floor(taken / unit) % (seats.length + 1));
  const passengers = places
    .filter(({ weightLb }) => weightLb > 0)
    .sort((a, b) => b.weightLb - a.weightLb);

  /** The most that those from `first` on can shift: the heaviest take the furthest free seats. */
  function reachFrom(first: number, direction: Direction): (taken: number) => number {
    const furthest = [...rows].sort((a, b) => direction * (b.armIn - a.armIn));
    const known = new Map<number, number>();
    return (taken) => {
      let reach = known.get(taken);
      if (reach !== undefined) return reach;
      reach = 0;
      let next = first;
      for (const row of furthest) {
        for (let free = freeIn(row, taken); free > 0 && next < passengers.length; free--) {
          const { weightLb, armIn } = passengers[next++]!;
          reach += direction * weightLb * (row.armIn - armIn);
        }
      }
      known.set(taken, reach);
      return reach;
    };
  }

  return {
    /**
     * The best ways to seat everyone that move at most `budgetLb` and shift at least `leastGain`
     * in the direction. They are not `complete` if there were too many to follow.
     */
    *seatings(
      direction: Direction,
      budgetLb: number,
      leastGain: number,
    ): Stepwise<{ seatings: Seating[]; complete: boolean }> {
      let seatings: Seating[] = [{ movedLb: 0, gainLbIn: 0, reachLbIn: 0, taken: 0, row: -1 }];
      let complete = true;
      for (const [seated, { armIn, weightLb }] of passengers.entries()) {
        const reachOfRest = reachFrom(seated + 1, direction);
        const next: Seating[] = [];
        for (const before of seatings) {
          rows.forEach((row, index) => {
            const movedLb = before.movedLb + (row.armIn === armIn ? 0 : weightLb);
            if (movedLb > budgetLb || freeIn(row, before.taken) === 0) return;
            const gainLbIn = before.gainLbIn + weightLb * (row.armIn - armIn);
            const taken = before.taken + row.unit;
            const reachLbIn = direction * gainLbIn + reachOfRest(taken);
            if (reachLbIn < leastGain) return;
            next.push({ movedLb, gainLbIn, reachLbIn, taken, row: index, before });
          });
          yield;
        }
        seatings = worthKeeping(next, direction);
        if (seatings.length <= MOST_SEATINGS) continue;
        yield;
        seatings = shortlist(seatings);
        complete = false;
      }
      return { seatings, complete };
    },

    /** Who goes where, with a straight swap wherever one will do, and the seats left empty. */
    arrange(seating: Seating): { moves: { from: Place; to: Place }[]; empty: Place[] } {
      const movers: { from: Place; armIn: number }[] = [];
      let link = seating;
      for (const from of [...passengers].reverse()) {
        const { armIn } = rows[link.row]!;
        if (armIn !== from.armIn) movers.push({ from, armIn });
        link = link.before!;
      }
      movers.sort((a, b) => a.from.armIn - b.from.armIn);
      const leaving = (place: Place) => movers.find(({ from }) => from === place);
      const empty = places.filter((place) => place.weightLb === 0 || leaving(place));
      const moves = movers.map(({ from, armIn }) => {
        const inRow = empty.filter((place) => place.armIn === armIn);
        const to = inRow.find((place) => leaving(place)?.armIn === from.armIn) ?? inRow[0]!;
        empty.splice(empty.indexOf(to), 1);
        return { from, to };
      });
      return { moves, empty };
    },
  };
}
