import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pointAlong } from '@turboprop/aero';
import { dataOf } from '@turboprop/domain';
import { expect, it } from 'vitest';
import { assuredByDataFt, surveyRoute } from '../index.ts';
import { NOW, terrain } from './trips.ts';

it('assures no level under the summit for at least 98.5 % of them', () => {
  const lines = readFileSync(join(process.env.REFERENCE_DIR, 'terrain/summits.csv'), 'utf8')
    .trim()
    .split('\n');
  const cleared = lines.slice(1).map((line) => {
    const [lat, lon, summitFt] = line.split(',').slice(-3).map(Number);
    const [from, to] = [90, 270].map((deg) => ({ ...pointAlong({ lat, lon }, deg, 1), elevFt: 0 }));
    const survey = dataOf(surveyRoute(from, [], to, terrain, NOW));
    return assuredByDataFt({ survey, cruise: {} }) > summitFt;
  });
  const count = cleared.filter(Boolean).length;
  console.log(`The lowest assured level is above ${count} of ${cleared.length} summits`);
  expect(count / cleared.length).toBeGreaterThanOrEqual(0.985);
});
