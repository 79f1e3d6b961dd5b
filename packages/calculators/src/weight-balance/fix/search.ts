import { DUST } from '../envelope.ts';
import { walkBagMoves, type BagMove, type Hold } from './bag-moves.ts';
import { cutFinder, type FuelCut } from './fuel-cuts.ts';
import { createCabin, type Direction, type Place } from './reseating.ts';

/** The weight of a standard occupant: the most baggage that a fix straps into an empty seat. */
export const BAGGAGE_IN_SEAT_LB = 170;

/** Most fixes move one or two people, so small budgets of passenger weight are searched first. */
const BUDGETS_LB = [0, 250, 500, 1000, Infinity];

export interface Problem {
  /** At zero fuel. */
  momentLbIn: number;
  places: Place[];
  holds: Hold[];
  cuts: FuelCut[];
  stepLb: number;
}

export interface Change {
  changedLb: number;
  seatMoves: { from: Place; to: Place }[];
  bagMoves: BagMove[];
  cutLb: number;
}

const seatAsHold = ({ seat, armIn }: Place): Hold => ({
  kind: 'seat',
  id: seat.seatId,
  label: seat.label,
  armIn,
  baggageLb: 0,
  roomLb: BAGGAGE_IN_SEAT_LB,
});

/** The most that moving up to `mostLb` of baggage could shift, were the best seats the empty ones. */
function baggageReach(
  { places, holds, stepLb }: Problem,
  direction: Direction,
  mostLb: number,
): number {
  const best = [...places]
    .sort((a, b) => direction * (b.armIn - a.armIn))
    .slice(0, places.filter(({ weightLb }) => weightLb === 0).length);
  let reach = -Infinity;
  walkBagMoves([...holds, ...best.map(seatAsHold)], direction, stepLb, (movedLb, gainLbIn) => {
    reach = direction * gainLbIn;
    return movedLb < mostLb;
  });
  return reach;
}

/** The change that moves or leaves behind the least weight, if any puts the moment in a cut's range. */
export function smallestChange(problem: Problem): Change | undefined {
  const { momentLbIn, places, holds, cuts, stepLb } = problem;
  const cabin = createCabin(places);
  const cutFor = cutFinder(cuts);
  const overloaded = holds.some(({ roomLb }) => roomLb < 0);
  let best: Change | undefined;
  const toBeatLb = () => (best?.changedLb ?? Infinity) - DUST;

  /** Tries the seatings that move more than `searchedLb` and at most `budgetLb`. */
  function search(direction: Direction, searchedLb: number, budgetLb: number): void {
    const shortfalls = cuts
      .filter(({ cutLb }) => cutLb < toBeatLb())
      .map(({ lowLbIn, highLbIn }) =>
        direction > 0 ? lowLbIn - momentLbIn : momentLbIn - highLbIn,
      );
    // Emptying an overloaded hold can itself push the CG out, the other way.
    const setBack = overloaded ? baggageReach(problem, -direction as Direction, 0) : 0;
    if (budgetLb > 0 && shortfalls.every((shortfall) => shortfall + setBack <= 0)) return;
    const leastGain = Math.min(...shortfalls) - baggageReach(problem, direction, toBeatLb());

    for (const seating of cabin.seatings(direction, Math.min(budgetLb, toBeatLb()), leastGain)) {
      if (seating.movedLb <= searchedLb || seating.movedLb >= toBeatLb()) continue;
      const { moves: seatMoves, empty } = cabin.arrange(seating);
      const open = [...holds, ...empty.map(seatAsHold)];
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
    }
  }

  let searchedLb = -1;
  for (const budgetLb of BUDGETS_LB) {
    for (const direction of [-1, 1] as const) search(direction, searchedLb, budgetLb);
    searchedLb = budgetLb;
    if (searchedLb + cuts[0]!.cutLb >= toBeatLb()) break;
  }
  return best;
}
