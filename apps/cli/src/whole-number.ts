import { InvalidArgumentError } from 'commander';

/** Reads an option that must be a whole number from `min` to `max`. */
export const wholeNumber = (min: number, max: number) => (text: string) => {
  if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
  throw new InvalidArgumentError(`Give a whole number from ${min} to ${max}.`);
};
