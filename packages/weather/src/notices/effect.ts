/** Mildest first. */
const EFFECTS = ['harmless', 'unread', 'limited', 'closed'] as const;
export type Effect = (typeof EFFECTS)[number];

export type Movement = 'takeoff' | 'landing';
export type Effects = Record<Movement, Effect>;

export const onBoth = (effect: Effect): Effects => ({ takeoff: effect, landing: effect });

export const gravest = (effects: Effect[]): Effect =>
  EFFECTS.findLast((effect) => effects.includes(effect)) ?? 'harmless';
