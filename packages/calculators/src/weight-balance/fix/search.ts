import type { Stepwise } from '../../core/stepwise.ts';
import { DUST } from '../envelope.ts';
import { walkBagMoves, type BagMove, type Hold } from './bag-moves.ts';
import { cutFinder, type FuelCut } from './fuel-cuts.ts';
import { createCabin, type Direction, type Place } from './reseating.ts';

/** Most fixes move one or two people, so small budgets of passenger weight are searched first. */
const BUDGETS_LB = [0, 250, 500, 1000, Infinity];

interface Problem {
  /** At zero fuel. */
  momentLbIn: number;
  places: Place[];
  holds: Hold[];
  cuts: FuelCut[];
  stepLb: number;
  /** The baggage that an empty seat takes. */
  seatRoomLb: number;
}

export interface Change {
  changedLb: number;
  seatMoves: { from: Place; to: Place }[];
  bagMoves: BagMove[];
  cutLb: number;
}

const seatsAsHolds = (places: Place[], roomLb: number): Hold[] =>
  places.map(({ seat, armIn }) => ({
    kind: 'seat',
    id: seat.seatId,
    label: seat.label,
    armIn,
    baggageLb: 0,
    roomLb,
  }));

/** The most that moving up to `mostLb` of baggage could shift, were the best seats the empty ones. */
function baggageReach(
  { places, holds, stepLb, seatRoomLb }: Problem,
  direction: Direction,
  mostLb: number,
): number {
  const best = [...places]
    .sort((a, b) => direction * (b.armIn - a.armIn))
    .slice(0, places.filter(({ weightLb }) => weightLb === 0).length);
  let reach = -Infinity;
  walkBagMoves(
    [...holds, ...seatsAsHolds(best, seatRoomLb)],
    direction,
    stepLb,
    (movedLb, gainLbIn) => {
      reach = direction * gainLbIn;
      return movedLb < mostLb;
    },
  );
  return reach;
}

/**
 * The change that moves or leaves behind the least weight, if any puts the moment in a cut's range.
 * Unless the search is `complete`, a smaller one, or the only one, may have been missed.
 */
export function* smallestChange(
  problem: Problem,
): Stepwise<{ best: Change | undefined; complete: boolean }> {
  const { momentLbIn, places, holds, cuts, stepLb, seatRoomLb } = problem;
  const cabin = createCabin(places);
  const cutFor = cutFinder(cuts);
  const overloaded = holds.some(({ roomLb }) => roomLb < 0);
  let best: Change | undefined;
  let complete = true;
  const toBeatLb = () => (best?.changedLb ?? Infinity) - DUST;

  /** Tries the seatings that move more than `searchedLb` and at most `budgetLb`. */
  function* search(direction: Direction, searchedLb: number, budgetLb: number): Stepwise<void> {
    const shortfalls = cuts
      .filter(({ cutLb }) => cutLb < toBeatLb())
      .map(({ lowLbIn, highLbIn }) =>
        direction > 0 ? lowLbIn - momentLbIn : momentLbIn - highLbIn,
      );
    // Emptying an overloaded hold can itself push the CG out, the other way.
    const setBack = overloaded ? baggageReach(problem, -direction as Direction, 0) : 0;
    if (budgetLb > 0 && shortfalls.every((shortfall) => shortfall + setBack <= 0)) return;
    const leastGain = Math.min(...shortfalls) - baggageReach(problem, direction, toBeatLb());

    const found = yield* cabin.seatings(direction, Math.min(budgetLb, toBeatLb()), leastGain);
    complete &&= found.complete;
    for (const seating of found.seatings) {
      if (seating.movedLb <= searchedLb || seating.movedLb >= toBeatLb()) continue;
      const { moves: seatMoves, empty } = cabin.arrange(seating);
      const open = [...holds, ...seatsAsHolds(empty, seatRoomLb)];
      const visit = (bagsLb: number, gainLbIn: number, moves: readonly BagMove[]) => {
        const movedLb = seating.movedLb + bagsLb;
        const cutLb = cutFor(momentLbIn + seating.gainLbIn + gainLbIn);
        if (cutLb !== undefined && movedLb + cutLb < toBeatLb()) {
          const bagMoves = moves.map((move) => ({ ...move }));
          best = { changedLb: movedLb + cutLb, seatMoves, bagMoves, cutLb };
        }
        return movedLb < toBeatLb();
      };
      if (overloaded) walkBagMoves(open, undefined, stepLb, visit);
      walkBagMoves(open, direction, stepLb, visit);
      yield;
    }
  }

  let searchedLb = -1;
  for (const budgetLb of BUDGETS_LB) {
    for (const direction of [-1, 1] as const) yield* search(direction, searchedLb, budgetLb);
    searchedLb = budgetLb;
    if (searchedLb + cuts[0]!.cutLb >= toBeatLb()) break;
  }
  return { best, complete };
}
