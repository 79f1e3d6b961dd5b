import { invalid, ok, type Result } from '@turboprop/domain';
import { z } from 'zod';
import {
  CAP_COLUMNS,
  CAP_ROWS,
  capIndex,
  clampRow,
  COLUMNS,
  encodeTile,
  MARGIN_CELLS,
  METRES_PER_STEP,
  ROWS,
  TILE_CELLS,
  TILE_COUNT,
  TILE_WIDTH,
  TILES_ACROSS,
  wrapColumn,
  type TerrainFile,
} from '../terrain-grid.ts';

/** Cesium's approximateTerrainHeights.json: "6-x-y" gives [lowest, highest] in metres. */
export const tileHeightsSchema = z.record(z.string(), z.tuple([z.number(), z.number()]));

interface TerrainSources {
  /** The `Altitude` array of pvlib's Altitude.h5: metres = value × 28 − 450, and 255 is no data. */
  altitudes: ArrayLike<number>;
  tileHeights: z.infer<typeof tileHeightsSchema>;
}

const NO_DATA = 255;
const SEA_LEVEL = 16;

/** The ice domes stand higher than this; lower squares near them are coast. */
const LOWEST_ICE_SHEET_M = 600;

/** In Greenland and Antarctica the altitude grid gives the rock under the ice, or nothing. */
function nearIceSheet(x: number, y: number): boolean {
  const lat = 90 - ((y + 0.5) * 180) / CAP_ROWS;
  const lon = ((x + 0.5) * 360) / CAP_COLUMNS - 180;
  const greenland = lat > 59 && lon > (lat > 75 ? -70 : -57) && lon < (lat > 68 ? -19 : -29);
  return greenland || lat < -63;
}

/** An ice sheet slopes so gently that this is close to its surface, and it is nil at the coast. */
function lowestCapAround(capsM: number[], square: number): number {
  const rowStart = square - (square % CAP_COLUMNS);
  const around = [-1, 0, 1].flatMap((down) =>
    [-1, 0, 1].map(
      (across) =>
        capsM[rowStart + down * CAP_COLUMNS + ((square + across + CAP_COLUMNS) % CAP_COLUMNS)],
    ),
  );
  return Math.min(...around.filter((capM) => capM !== undefined));
}

export function buildTerrain({ altitudes, tileHeights }: TerrainSources): Result<TerrainFile> {
  if (altitudes.length !== ROWS * COLUMNS) {
    return invalid(`The altitude grid must hold ${ROWS} × ${COLUMNS} cells.`);
  }
  const capsM: number[] = [];
  const iceSquares: number[] = [];
  for (let y = 0; y < CAP_ROWS; y++) {
    for (let x = 0; x < CAP_COLUMNS; x++) {
      const heights = tileHeights[`6-${x}-${y}`];
      if (!heights) return invalid(`The tile heights lack the tile 6-${x}-${y}.`);
      const highM = heights[1];
      if (nearIceSheet(x, y) && highM > LOWEST_ICE_SHEET_M) iceSquares.push(capsM.length);
      capsM.push(Math.max(0, Math.ceil(highM)));
    }
  }

  const iceFloorsM = new Map(iceSquares.map((square) => [square, lowestCapAround(capsM, square)]));

  // Coastal cells hold the sea bed, which is not relief, so nothing is stored below sea level.
  function stepAt(row: number, column: number): number {
    const value = altitudes[row * COLUMNS + column]!;
    const iceStep = Math.round((iceFloorsM.get(capIndex(row, column)) ?? 0) / METRES_PER_STEP);
    return Math.max(0, iceStep, value === NO_DATA ? 0 : value - SEA_LEVEL);
  }

  const tiles = Array.from({ length: TILE_COUNT }, (_, tile) => {
    const top = Math.floor(tile / TILES_ACROSS) * TILE_CELLS - MARGIN_CELLS;
    const left = (tile % TILES_ACROSS) * TILE_CELLS - MARGIN_CELLS;
    const steps = new Uint8Array(TILE_WIDTH * TILE_WIDTH);
    return encodeTile(
      steps.map((_step, i) =>
        stepAt(clampRow(top + Math.floor(i / TILE_WIDTH)), wrapColumn(left + (i % TILE_WIDTH))),
      ),
    );
  });
  return ok({ tiles, capsM, iceSquares });
}
