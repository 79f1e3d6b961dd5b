import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { expect, it } from 'vitest';

const MAIN = fileURLToPath(new URL('../main.ts', import.meta.url));

it('answers each line of a batch in order, and goes on after a bad one', () => {
  const inputs = { mode: 'normal', pressureAltitudeFt: 24_000, isaDevC: 10, weightLb: 11_000 };
  const cruise = (more) =>
    JSON.stringify({ kind: 'cruise', variant: 'B', inputs: { ...inputs, ...more } });
  const lines = [
    cruise({ isaDevC: 47 }),
    '{"kind":',
    '',
    cruise({ antiice: true }),
    `[${'1,'.repeat(1e6)}1]`,
    cruise(),
  ];
  const output = execFileSync(process.execPath, ['--import', 'tsx', MAIN, 'calc'], {
    input: lines.join('\r\n'),
    encoding: 'utf8',
  });
  const results = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(results).toMatchObject([
    { success: false, error: { message: 'Outside charted data', input: 'isaDevC', max: 37 } },
    { success: false, error: { message: expect.stringMatching(/not JSON/) } },
    { success: false, error: { field: 'antiice' } },
    { success: false, error: { message: 'A request has at most 1,000,000 characters.' } },
    {
      success: true,
      data: {
        outputs: { tasKt: expect.any(Number), fuelFlowLbPerHr: expect.any(Number) },
        working: [{ table: { title: 'Cruise, normal power, anti-ice off' } }],
        source: 'Modelled data, not from a flight manual',
        flags: [],
      },
    },
  ]);
});
