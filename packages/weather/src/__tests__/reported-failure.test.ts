import { expect, it } from 'vitest';
import { indexReportFeed, readNotamFeed } from '../feeds/index.ts';

const metars = (text) => indexReportFeed('METAR', text, new Date('2027-01-06T12:00Z'));
const accepted = (fields) => {
  const reply = JSON.stringify({ features: [], ...fields });
  return [readNotamFeed(reply).success, metars(reply).success];
};

it.each([
  { status: 'timeout' },
  { status: 'NOK' },
  { statusCode: 202 },
  { message: 'Service unavailable' },
  { isError: true },
  { error_description: 'The token has expired' },
  { exceptions: [{ text: 'No database' }] },
  { exceededTransferLimit: true },
])('an empty list beside %j is a failure', (fields) => {
  expect(accepted(fields)).toEqual([false, false]);
});

it.each([
  { status: 'Success' },
  { status: 200, message: 'No errors' },
  { errors: [], errorCount: 0, error: null, isError: false },
  { message: 'No NOTAMs found, with the default filter' },
])('an empty list beside %j is an answer', (fields) => {
  expect(accepted(fields)).toEqual([true, true]);
});

it('reads a failure in an attribute of XML', () => {
  expect(metars('<response status="error"><data/></response>').success).toBe(false);
  expect(metars('<response version="1.3"><errors/><data/></response>').success).toBe(true);
});
