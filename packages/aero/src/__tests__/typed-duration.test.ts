import { expect, it } from 'vitest';
import { parseTypedDuration } from '../index.ts';

it.each([
  '2:45',
  '02:45',
  '2 h 45',
  '2h45',
  '2 h 45 min',
  '2+45',
  '2.75 h',
  '2,75h',
  ' 165 ',
  '165 min',
])('reads %j as 165 minutes', (text) => expect(parseTypedDuration(text).data).toBe(165));

it.each(['', '2:75', '2.45', 'long', '-20'])('refuses %j', (text) =>
  expect(parseTypedDuration(text).success).toBe(false),
);
