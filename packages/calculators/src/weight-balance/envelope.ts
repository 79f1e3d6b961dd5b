import type { Envelope } from '@turboprop/domain';

/** Floating-point dust must not put a figure that is on a limit beyond it. */
export const DUST = 1e-9;

interface CgLimits {
  forwardIn: number;
  aftIn: number;
}

export function weightRangeOf(envelope: Envelope): { lowestLb: number; highestLb: number } {
  const weights = envelope.map((corner) => corner.weightLb);
  return { lowestLb: Math.min(...weights), highestLb: Math.max(...weights) };
}

/** Calls `visit` with the arm of each side that spans the weight, and that side's top weight. */
function eachCrossing(
  envelope: Envelope,
  weightLb: number,
  visit: (armIn: number, topLb: number) => void,
): void {
  let a = envelope[envelope.length - 1]!;
  for (const b of envelope) {
    if (a.weightLb !== b.weightLb && (weightLb - a.weightLb) * (weightLb - b.weightLb) <= 0) {
      const share = (weightLb - a.weightLb) / (b.weightLb - a.weightLb);
      visit(a.armIn + share * (b.armIn - a.armIn), Math.max(a.weightLb, b.weightLb));
    }
    a = b;
  }
}

/** The outermost CG limits at a weight that the envelope covers. */
export function cgLimitsAt(envelope: Envelope, weightLb: number): CgLimits {
  const limits = { forwardIn: Infinity, aftIn: -Infinity };
  eachCrossing(envelope, weightLb, (armIn) => {
    if (armIn < limits.forwardIn) limits.forwardIn = armIn;
    if (armIn > limits.aftIn) limits.aftIn = armIn;
  });
  return limits;
}

/** Point in polygon, where a point on the line is inside. */
export function isInsideEnvelope(envelope: Envelope, weightLb: number, cgIn: number): boolean {
  // The ray skips the top end of each side, so that it counts a corner once.
  let onLine = false;
  let inside = false;
  eachCrossing(envelope, weightLb, (armIn, topLb) => {
    if (Math.abs(armIn - cgIn) <= DUST) onLine = true;
    if (armIn > cgIn && topLb > weightLb) inside = !inside;
  });
  const onLevelEdge = envelope.some((a, index) => {
    const b = envelope[(index + 1) % envelope.length]!;
    return (
      a.weightLb === weightLb && b.weightLb === weightLb && (cgIn - a.armIn) * (cgIn - b.armIn) <= 0
    );
  });
  return onLine || onLevelEdge || inside;
}

/** The arm of the limit that a point is beyond, at a weight that the envelope covers. */
export function passedCgLimit(
  envelope: Envelope,
  weightLb: number,
  cgIn: number,
): number | undefined {
  if (isInsideEnvelope(envelope, weightLb, cgIn)) return undefined;
  let nearest = Infinity;
  eachCrossing(envelope, weightLb, (armIn) => {
    if (Math.abs(armIn - cgIn) < Math.abs(nearest - cgIn)) nearest = armIn;
  });
  return nearest;
}
