import { clamp, M_PER_FT, NM_PER_DEG, RAD_PER_DEG } from '@turboprop/aero';
import type { Terrain } from './sources.ts';
import {
  CAP_COLUMNS,
  CAP_ROWS,
  capIndex,
  CELLS_PER_DEG,
  clampRow,
  COLUMNS,
  decodeTile,
  MARGIN_CELLS,
  METRES_PER_STEP,
  TILE_CELLS,
  TILE_COUNT,
  TILE_WIDTH,
  TILES_ACROSS,
  wrapColumn,
  type TerrainFile,
} from './terrain-grid.ts';

/** Summits stand above their cell's mean by about this much of the relief around them. */
const RELIEF_FACTOR = 1.5;
const ALLOWANCE_M = 60;
const CAP_ALLOWANCE_M = 150;
/** A square's top was sampled coarsely, which cuts much off a small steep island: up to this, it is doubled. */
const ISLAND_M = 1000;
const SQUARE_DEG = 180 / CAP_ROWS;

interface Tile {
  steps: Uint8Array;
  /** The estimated top of each cell, worked out on first use. 0 is not yet known. */
  topsM: Uint16Array;
}

/** The highest mean of 3×3 cells, raised by the relief down to the lowest of 5×5. */
function estimateTopM(steps: Uint8Array, centre: number): number {
  let high = 0;
  let low = 255;
  for (let down = -2; down <= 2; down++) {
    const middle = centre + down * TILE_WIDTH;
    for (let across = -2; across <= 2; across++) {
      const step = steps[middle + across]!;
      if (step < low) low = step;
      if (step > high && down * down < 2 && across * across < 2) high = step;
    }
  }
  return (high + RELIEF_FACTOR * (high - low)) * METRES_PER_STEP + ALLOWANCE_M;
}

const tileIndex = (row: number, column: number) =>
  Math.floor(row / TILE_CELLS) * TILES_ACROSS + Math.floor(column / TILE_CELLS);

const cellIndex = (row: number, column: number) =>
  ((row % TILE_CELLS) + MARGIN_CELLS) * TILE_WIDTH + (column % TILE_CELLS) + MARGIN_CELLS;

/** The degrees of longitude that a circle reaches to each side of its centre. */
const spanDeg = (lat: number, reachDeg: number): number =>
  Math.abs(lat) + reachDeg >= 90
    ? 180
    : Math.asin(Math.sin(reachDeg * RAD_PER_DEG) / Math.cos(lat * RAD_PER_DEG)) / RAD_PER_DEG;

const squareRow = (lat: number): number =>
  clamp(Math.floor((90 - lat) / SQUARE_DEG), 0, CAP_ROWS - 1);

export function openTerrain(file: TerrainFile): Terrain {
  const tiles = new Array<Tile | undefined>(TILE_COUNT);
  const iceSquares = new Set(file.iceSquares);

  const tileAt = (index: number) =>
    (tiles[index] ??= {
      steps: decodeTile(file.tiles[index]!),
      topsM: new Uint16Array(TILE_WIDTH * TILE_WIDTH),
    });

  function topM(steps: Uint8Array, cell: number, square: number): number {
    const capM = file.capsM[square]! + CAP_ALLOWANCE_M;
    return iceSquares.has(square) ? capM : Math.min(capM, estimateTopM(steps, cell));
  }

  /** The highest top among `count` cells of a row, going east. */
  function highestInRowM(row: number, column: number, count: number): number {
    let highest = 0;
    while (count > 0) {
      const { steps, topsM } = tileAt(tileIndex(row, column));
      const run = Math.min(count, TILE_CELLS - (column % TILE_CELLS));
      const first = cellIndex(row, column);
      for (let i = 0; i < run; i++) {
        const top = (topsM[first + i] ||= topM(steps, first + i, capIndex(row, column + i)));
        if (top > highest) highest = top;
      }
      count -= run;
      column = (column + run) % COLUMNS;
    }
    return highest;
  }

  return {
    highestFt({ lat, lon }, withinNm) {
      const y = (90 - lat) * CELLS_PER_DEG;
      const x = (lon + 180) * CELLS_PER_DEG;
      const reachDeg = withinNm / NM_PER_DEG;
      // The grid cannot place a summit more closely than a cell, so always look one cell around.
      const rows = Math.max(1, reachDeg * CELLS_PER_DEG);
      const columns = Math.max(1, spanDeg(lat, reachDeg) * CELLS_PER_DEG);
      const west = Math.floor(x - columns);
      const count = Math.min(COLUMNS, Math.floor(x + columns) - west + 1);
      const column = wrapColumn(west);
      const south = clampRow(Math.floor(y + rows));
      let highest = 0;
      for (let row = clampRow(Math.floor(y - rows)); row <= south; row++) {
        highest = Math.max(highest, highestInRowM(row, column, count));
      }
      return highest / M_PER_FT;
    },

    boundFt({ lat, lon }, withinNm) {
      const reachDeg = withinNm / NM_PER_DEG;
      const span = spanDeg(lat, reachDeg);
      const west = Math.floor((lon + 540 - span) / SQUARE_DEG);
      const east = Math.floor((lon + 540 + span) / SQUARE_DEG);
      const south = squareRow(lat - reachDeg);
      let capM = 0;
      for (let row = squareRow(lat + reachDeg); row <= south; row++) {
        for (let column = west; column <= east; column++) {
          capM = Math.max(capM, file.capsM[row * CAP_COLUMNS + (column % CAP_COLUMNS)]!);
        }
      }
      return (Math.max(capM, Math.min(ISLAND_M, 2 * capM)) + CAP_ALLOWANCE_M) / M_PER_FT;
    },

    meanFt({ lat, lon }) {
      // Bilinear between cell centres. The tile's margin holds the cells to the south and east.
      const y = clampRow((90 - lat) * CELLS_PER_DEG - 0.5);
      const x = (lon + 180) * CELLS_PER_DEG - 0.5;
      const row = Math.floor(y);
      const column = wrapColumn(Math.floor(x));
      const { steps } = tileAt(tileIndex(row, column));
      const cell = cellIndex(row, column);
      const east = x - Math.floor(x);
      const north = steps[cell]! * (1 - east) + steps[cell + 1]! * east;
      const south = steps[cell + TILE_WIDTH]! * (1 - east) + steps[cell + TILE_WIDTH + 1]! * east;
      return ((north + (south - north) * (y - row)) * METRES_PER_STEP) / M_PER_FT;
    },
  };
}
