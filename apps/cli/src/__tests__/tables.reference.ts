import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';

const PAGES = join(process.env.REFERENCE_DIR, 'tables');
const scratch = mkdtempSync(join(tmpdir(), 'turboprop-pages-'));
afterAll(() => rmSync(scratch, { recursive: true }));

const turboprop = (args, input) =>
  execFileSync(
    process.execPath,
    ['--import', 'tsx', join(import.meta.dirname, '../main.ts'), ...args],
    {
      input,
      encoding: 'utf8',
      stdio: 'pipe',
      env: { ...process.env, XDG_CACHE_HOME: scratch },
    },
  );

/** The outputs of each case, with `text` as the only table of the manual. */
function outputsWith(text, kind, cases) {
  const folder = mkdtempSync(join(scratch, 'manual-'));
  writeFileSync(join(folder, 'table.csv'), text);
  const requests = cases.map((inputs) => JSON.stringify({ kind, variant: 'B', inputs }));
  const lines = turboprop(['calc', '--tables', folder], requests.join('\n')).trim().split('\n');
  return lines.map((line) => JSON.parse(line).data.outputs);
}

const page = (name, lines = '') => lines + readFileSync(join(PAGES, name), 'utf8');

it('reads a takeoff page whose altitudes have temperatures of their own', () => {
  const inputs = { pressureAltitudeFt: 0, oatC: 12, weightLb: 12_500, flaps: 'up' };
  expect(outputsWith(page('ragged.csv'), 'takeoff', [inputs])[0].fieldLengthFt).toBeCloseTo(
    5860,
    6,
  );
});

it('reads ISA pages that were typed by OAT', () => {
  const text = page(
    'cruise-by-oat.csv',
    '# Table: cruise\n# Variant: B\n# Mode: normal\n# Anti-ice: off\n',
  );
  const [charted, between] = outputsWith(text, 'cruise', [
    { mode: 'normal', weightLb: 11_000, pressureAltitudeFt: 22_000, oatC: -29 },
    { mode: 'normal', weightLb: 11_000, pressureAltitudeFt: 21_000, isaDevC: 0 },
  ]);
  expect(charted).toMatchObject({ tasKt: 275, fuelFlowLbPerHr: 658 });
  expect(between.tasKt).toBeCloseTo(276, 0);
});

it('reads two figures under each temperature', () => {
  const text = page(
    'figures-under-each-temperature.csv',
    '# Table: landing\n# Variant: B\n# Flaps: down\n',
  );
  const inputs = { pressureAltitudeFt: 2000, oatC: 10, weightLb: 12_500, flaps: 'down' };
  expect(outputsWith(text, 'landing', [inputs])).toMatchObject([
    { groundRollFt: 1845, distanceFt: 2997.5 },
  ]);
});

it("reads an operator's landing graph", () => {
  const panels = readdirSync(join(PAGES, 'landing-graph')).map((name) =>
    join(PAGES, 'landing-graph', name),
  );
  const table = turboprop([
    'tables',
    'graph',
    ...panels,
    '--kind',
    'landing',
    '--variant',
    'B',
    '--flaps',
    'down',
  ]);
  const high = { pressureAltitudeFt: 5000, oatC: 25, flaps: 'down' };
  const outputs = outputsWith(table, 'landing', [
    { ...high, weightLb: 12_500 },
    { pressureAltitudeFt: 0, oatC: 15, weightLb: 11_000, flaps: 'down' },
    { ...high, weightLb: 11_000, headwindKt: -10 },
  ]);
  const near = (ft) => expect.toSatisfy((found) => Math.abs(found - ft) <= 1);
  expect(outputs.map(({ groundRollFt, distanceFt }) => [groundRollFt, distanceFt])).toEqual(
    [
      [1142, 1987],
      [763, 1501],
      [1276, 2168],
    ].map((pair) => pair.map(near)),
  );
});
