import { clamp } from '@turboprop/aero';
import { fromByteArray, toByteArray } from 'base64-js';
import { deflateSync, inflateSync } from 'fflate';
import { z } from 'zod';

// Mean ground levels in 5′ cells, one byte each, in rows from 90° N and columns from 180° W.

export const CELLS_PER_DEG = 12;
export const ROWS = 180 * CELLS_PER_DEG;
export const COLUMNS = 360 * CELLS_PER_DEG;
export const METRES_PER_STEP = 28;

export const TILE_CELLS = 60;
export const TILES_ACROSS = COLUMNS / TILE_CELLS;
export const TILE_COUNT = TILES_ACROSS * (ROWS / TILE_CELLS);

/** A tile repeats this many of its neighbours' cells, so that an estimate needs only one tile. */
export const MARGIN_CELLS = 2;
export const TILE_WIDTH = TILE_CELLS + 2 * MARGIN_CELLS;

export const CAP_ROWS = 64;
export const CAP_COLUMNS = 128;

export const terrainFileSchema = z.object({
  /** 5° squares, in rows from the north-west. An empty one is all at sea level. */
  tiles: z.array(z.string()).length(TILE_COUNT),
  /** No ground in each 2.8125° square is higher than this. */
  capsM: z.array(z.number()).length(CAP_ROWS * CAP_COLUMNS),
  /** The squares of `capsM` under an ice sheet, where the cap itself is the estimate. */
  iceSquares: z.array(z.int()),
});
export type TerrainFile = z.infer<typeof terrainFileSchema>;

export const wrapColumn = (column: number): number => ((column % COLUMNS) + COLUMNS) % COLUMNS;
export const clampRow = (row: number): number => clamp(row, 0, ROWS - 1);

/** The place in `capsM` of the square that holds a cell's centre. */
export const capIndex = (row: number, column: number): number =>
  Math.floor(((row + 0.5) * CAP_ROWS) / ROWS) * CAP_COLUMNS +
  Math.floor(((column + 0.5) * CAP_COLUMNS) / COLUMNS);

/** Each cell is stored as its difference from the one before, which deflates better. */
export function encodeTile(steps: Uint8Array): string {
  if (steps.every((step) => step === 0)) return '';
  const differences = steps.map((step, i) => step - (steps[i - 1] ?? 0));
  return fromByteArray(deflateSync(differences, { level: 9 }));
}

export function decodeTile(text: string): Uint8Array {
  const steps = new Uint8Array(TILE_WIDTH * TILE_WIDTH);
  if (text === '') return steps;
  inflateSync(toByteArray(text), { out: steps });
  for (let i = 0, step = 0, count = steps.length; i < count; i++) {
    steps[i] = step = (step + steps[i]!) & 255;
  }
  return steps;
}
