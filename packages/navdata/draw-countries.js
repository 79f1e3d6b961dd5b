// Prints what countries.ts reads: `node draw-countries.js > src/countries.json`.
// The library takes 80 ms to load and 700 kB to ship, so the app carries only this picture of it.
import { iso1A2Code } from '@rapideditor/country-coder';

const CELLS_PER_DEG = 5;

const rows = Array.from({ length: 180 * CELLS_PER_DEG }, (_, row) => {
  const runs = [];
  for (let column = 0; column < 360 * CELLS_PER_DEG; column++) {
    const centre = [(column + 0.5) / CELLS_PER_DEG - 180, 90 - (row + 0.5) / CELLS_PER_DEG];
    const code = iso1A2Code(centre, { level: 'territory' }) ?? '--';
    if (runs.at(-1)?.code !== code) runs.push({ code, column });
  }
  return runs.map(({ code, column }) => `${code}${column}`).join(' ');
});
console.log(JSON.stringify(rows));
