import { DUST } from '../envelope.ts';
import type { Direction } from './reseating.ts';

/** Anywhere that baggage can ride: a compartment, a cargo bay or an empty seat. */
export interface Hold {
  kind: 'compartment' | 'bay' | 'seat';
  id: string;
  label: string;
  armIn: number;
  baggageLb: number;
  /** Negative when it is overloaded. */
  roomLb: number;
}

export interface BagMove {
  from: Hold;
  to: Hold;
  weightLb: number;
}

/**
 * Moves baggage a step at a time: first out of overloaded holds, then, given a direction, wherever
 * a pound shifts the most moment that way. `visit` sees each state in which no hold is overloaded,
 * and returns false to stop. With no direction, real holds are filled before seats.
 */
export function walkBagMoves(
  holds: Hold[],
  direction: Direction | undefined,
  stepLb: number,
  visit: (movedLb: number, gainLbIn: number, moves: readonly BagMove[]) => boolean,
): void {
  const states = holds
    .map((hold) => ({ hold, baggageLb: hold.baggageLb, roomLb: hold.roomLb }))
    .sort(({ hold: a }, { hold: b }) =>
      direction
        ? direction * (b.armIn - a.armIn)
        : Number(a.kind === 'seat') - Number(b.kind === 'seat') || b.armIn - a.armIn,
    );
  type State = (typeof states)[number];
  const moves: BagMove[] = [];
  let movedLb = 0;
  let gainLbIn = 0;

  const move = (from: State, to: State, mostLb: number) => {
    const weightLb = Math.min(mostLb, from.baggageLb, to.roomLb);
    from.baggageLb -= weightLb;
    from.roomLb += weightLb;
    to.roomLb -= weightLb;
    movedLb += weightLb;
    gainLbIn += weightLb * (to.hold.armIn - from.hold.armIn);
    const same = moves.find((made) => made.from === from.hold && made.to === to.hold);
    if (same) same.weightLb += weightLb;
    else moves.push({ from: from.hold, to: to.hold, weightLb });
  };
  const bestWithRoom = () => states.find(({ roomLb }) => roomLb > DUST);

  for (const from of states) {
    while (from.roomLb < -DUST) {
      const to = bestWithRoom();
      if (!to || from.baggageLb <= DUST) return;
      move(from, to, -from.roomLb);
    }
  }
  if (!visit(movedLb, gainLbIn, moves) || !direction) return;

  for (const from of [...states].reverse()) {
    while (from.baggageLb > DUST) {
      const to = bestWithRoom();
      if (!to || direction * (to.hold.armIn - from.hold.armIn) <= 0) return;
      move(from, to, stepLb);
      if (!visit(movedLb, gainLbIn, moves)) return;
    }
  }
}
