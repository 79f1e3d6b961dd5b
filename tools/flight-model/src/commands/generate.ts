import { writeFileSync } from 'node:fs';
import { VARIANTS } from '@turboprop/domain';
import { AIRCRAFT } from '../aircraft/aircraft.ts';
import { dataFile, dataFileText } from '../tables/data-file.ts';
import { generatePerformance } from '../tables/generate.ts';

for (const variant of VARIANTS) {
  const data = generatePerformance(AIRCRAFT[variant]);
  const text = dataFileText(data);
  writeFileSync(dataFile(variant), text);
  console.log(`${variant}: ${data.tables.length} tables, ${Buffer.byteLength(text)} bytes`);
}
