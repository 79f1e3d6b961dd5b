import { writeFileSync } from 'node:fs';
import { accuracyFiles } from '../accuracy/page.ts';
import { referenceDirOrExit } from './reference-dir.ts';

for (const [file, text] of await accuracyFiles(referenceDirOrExit('The accuracy page'))) {
  writeFileSync(file, text);
}
console.log('Wrote docs/accuracy.md and its plot.');
