export interface Parameter {
  origin: 'published' | 'fitted' | 'assumed';
  value: number;
  /** What is plausible for an aircraft of this kind. A fit starts midway and is drawn toward there. */
  plausible?: [low: number, high: number];
}

export const published = (value: number): Parameter => ({ origin: 'published', value });

export const assumed = (value: number): Parameter => ({ origin: 'assumed', value });

/** `npm run model:refit` rewrites the value in place. */
export const fitted = (value: number, plausible: [number, number]): Parameter => ({
  origin: 'fitted',
  value,
  plausible,
});
