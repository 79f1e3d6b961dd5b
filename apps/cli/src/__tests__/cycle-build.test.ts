import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { bundledParts } from '@turboprop/bundled-data';
import { parseCycleFile } from '@turboprop/cycle';
import { packPerformance } from '@turboprop/domain';
import { openNavdata } from '@turboprop/navdata';
import { afterAll, expect, it } from 'vitest';
import { buildCycle } from '../cycle-build.ts';

const folder = await mkdtemp(join(tmpdir(), 'cycle-build-'));
afterAll(() => rm(folder, { recursive: true }));

const own = await bundledParts.performance('B');
const SOURCES = {
  'airports.csv':
    'ident,type,name,latitude_deg,longitude_deg,elevation_ft\nLSZH,large_airport,Zürich,47.46,8.55,1417\n',
  'runways.csv':
    'airport_ident,length_ft,surface,closed,le_ident,he_ident\nLSZH,8202,CON,0,10,28\n',
  'airport-frequencies.csv': 'airport_ident,type,frequency_mhz\n',
  'navaids.csv': 'ident,name,type,latitude_deg,longitude_deg\n',
  'countries.csv': 'code,name\n',
  'b.json': JSON.stringify({ ...own, tables: [{ ...own.tables[0], id: 'own' }] }),
  'a.json': JSON.stringify(packPerformance(await bundledParts.performance('A'))),
};
for (const [name, text] of Object.entries(SOURCES)) await writeFile(join(folder, name), text);
const options = { ourairports: folder, date: '2027-02-04', revision: 2 };

it("builds a cycle with the operator's tables, and the bundled terrain", async () => {
  const out = join(folder, 'cycle.json');
  const summary = await buildCycle({
    ...options,
    out,
    performance: ['a.json', 'b.json'].map((name) => join(folder, name)),
  });
  expect(summary).toMatchObject({ version: '20270204.2', airports: 1 });

  const { navdata, terrain, performance } = parseCycleFile(await readFile(out, 'utf8')).data;
  expect(openNavdata(navdata).search('zur')).toMatchObject([{ icao: 'LSZH', elevFt: 1417 }]);
  expect(terrain.tiles).toEqual((await bundledParts.terrain()).tiles);
  expect(performance.B.tables.map(({ id }) => id)).toEqual([
    'own',
    ...own.tables.slice(1).map(({ id }) => id),
  ]);
  expect(performance.A.tables.length).toBeGreaterThan(1);
});

it.each([
  [{ date: undefined }, /--date YYYY-MM-DD/],
  [{ date: '2027-02-30' }, /--date YYYY-MM-DD/],
  [{ ourairports: join(folder, 'elsewhere') }, /Cannot read .*airports\.csv/],
  [{ nasr: join(folder, 'b.json') }, /Cannot read .*b\.json: meta/],
  [{ altitudes: 'Altitude.h5' }, /together/],
])('says what is wrong, and writes nothing (%#)', async (change, message) => {
  const out = join(folder, 'refused.json');
  await expect(buildCycle({ ...options, out, ...change })).rejects.toThrow(message);
  expect(await readdir(folder)).not.toContain('refused.json');
});
