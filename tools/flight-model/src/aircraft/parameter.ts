export interface Parameter {
  origin: 'published' | 'fitted' | 'assumed';
  value: number;
}

const marked =
  (origin: Parameter['origin']) =>
  (value: number): Parameter => ({ origin, value });

export const published = marked('published');
/** `npm run model:refit` rewrites these values in place. */
export const fitted = marked('fitted');
export const assumed = marked('assumed');
