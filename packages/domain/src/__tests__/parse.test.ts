import { expect, it } from 'vitest';
import { latLonSchema, parse } from '../index.ts';

it('names the field at fault, and says when it is missing', () => {
  expect(parse(latLonSchema, { lat: 10 }).error).toEqual({
    kind: 'invalidInput',
    field: 'lon',
    message: 'lon: Missing',
  });
  expect(parse(latLonSchema, { lat: '10', lon: 0 }).error.message).toMatch(
    /^lat: .*expected number/,
  );
});
