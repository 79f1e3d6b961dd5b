import { readFileSync, writeFileSync } from 'node:fs';
import type { Variant } from '@turboprop/domain';
import { AIRCRAFT, deriveA, PARAMETER_SETS, type Aircraft } from '../aircraft/aircraft.ts';
import { cruiseFigures, readCruiseRows } from '../evidence/cruise-figures.ts';
import type { Figure } from '../evidence/figure.ts';
import { FIGURES_A } from '../evidence/figures-a.ts';
import { FIGURES_B } from '../evidence/figures-b.ts';
import { fit } from '../fit/fit.ts';
import { referenceDirOrExit } from './reference-dir.ts';

function refit(variant: Variant, base: Aircraft, figures: Figure[]): Aircraft {
  const values: Record<string, number> = fit(base, PARAMETER_SETS[variant], figures);
  const file = new URL(`../aircraft/${variant.toLowerCase()}.ts`, import.meta.url);
  const source = readFileSync(file, 'utf8');
  writeFileSync(
    file,
    source.replace(/(\w+): fitted\([^,]+/g, (_, name: string) => `${name}: fitted(${values[name]}`),
  );
  console.log(`${variant}: fitted ${Object.keys(values).length} parameters`);
  return { ...base, ...values };
}

const cruise = readCruiseRows(referenceDirOrExit('Refit')).flatMap(cruiseFigures);
const b = refit('B', AIRCRAFT.B, [...cruise, ...FIGURES_B]);
refit('A', deriveA(b), FIGURES_A);
console.log('Now run model:generate and model:accuracy.');
