import { afterEach, expect, it, vi } from 'vitest';
import { decodeCommand } from '../commands/decode.ts';

async function decode(...args) {
  const print = vi.spyOn(console, 'log').mockImplementation(() => {});
  await decodeCommand.parseAsync(args, { from: 'user' });
  return JSON.parse(print.mock.lastCall[0]);
}

afterEach(() => {
  vi.restoreAllMocks();
  process.exitCode = undefined;
});

it('decodes a METAR, with null for what it lacks', async () => {
  expect(
    await decode('metar', 'UUEE 312330Z 27006MPS 10/', '--now', '2025-11-01T00:10Z'),
  ).toMatchObject({
    success: true,
    data: {
      station: 'UUEE',
      observedAt: '2025-10-31T23:30:00.000Z',
      windDirDeg: 270,
      windKt: expect.closeTo(11.66, 2),
      gustKt: null,
      tempC: 10,
      altimeterInHg: null,
    },
  });
});

it('decodes the validity of a TAF and of a NOTAM', async () => {
  const taf = await decode('taf', 'TAF KTEB 311130Z 3112/0118 27010KT', '--now', '2025-10-31');
  expect(taf.data).toMatchObject({
    validFrom: '2025-10-31T12:00:00.000Z',
    validTo: '2025-11-01T18:00:00.000Z',
  });
  const notam = await decode('notam', 'A) EGLL B) 2403010000 C) PERM E) TWY A CLSD');
  expect(notam.data).toMatchObject({
    validFrom: '2024-03-01T00:00:00.000Z',
    validTo: null,
    text: 'TWY A CLSD',
  });
});

it('says what a NOTAM does to each runway end', async () => {
  const text = 'RWY 04R CLSD TO LDG. RWY 22L TORA 3000FT LDA 2400FT. RWY 27 PAPI U/S. RWY 09 XYZ';
  const { data } = await decode('notam', `A) KBOS B) 2403010000 C) PERM E) ${text}`);
  expect(data.runways).toMatchObject([
    { ident: '04R', effect: 'closed', takeoff: 'harmless', takeoffFt: null, landingFt: null },
    { ident: '22L', effect: 'limited', takeoffFt: 3000, landingFt: 2400 },
    { ident: '27', effect: 'harmless' },
    { ident: '09', effect: 'unread' },
  ]);
});

it.each([
  ['hello', '2025-10-31T12:00:00Z', 'not a METAR'],
  ['KTEB 311151Z 27010KT', '10/11/2025', '--now'],
])('refuses "%s" at %s', async (text, now, cause) => {
  expect((await decode('metar', text, '--now', now)).error.message).toContain(cause);
  expect(process.exitCode).toBe(1);
});
