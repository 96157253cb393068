import { LIMITS } from '../limits';
import { EARTH_RADIUS_M, metresBetween, radians, type Position } from './distance';

/*
 * The globe in cells of 1 km × 1 km: rows from the South Pole, each cut into as many columns as
 * fit at its latitude. Cell numbers are stored, so changing the grid takes a migration.
 */
const CELL_M = 1000;
const ROWS = Math.ceil((Math.PI * EARTH_RADIUS_M) / CELL_M);
const MOST_COLUMNS = 2 * ROWS;

const ROW_REACH = Math.ceil(LIMITS.discover.radiusM / CELL_M);
// Near a pole, the way along a row is up to π/2 times as long as the way straight across.
const COLUMN_REACH = Math.ceil((ROW_REACH * Math.PI) / 2) + 1;

export interface NearbyCell {
  cell: number;
  metres: number;
}

const rowLatitude = (row: number) => ((row + 0.5) / ROWS) * 180 - 90;

const columnsIn = (row: number) => Math.round(MOST_COLUMNS * Math.cos(radians(rowLatitude(row))));

function cellInRow(row: number, lng: number, stepsEast = 0) {
  const columns = columnsIn(row);
  const column = Math.floor(((lng + 180) / 360) * columns) + stepsEast;

  return row * MOST_COLUMNS + (((column % columns) + columns) % columns);
}

export function cellAt({ lat, lng }: Position) {
  return cellInRow(Math.min(ROWS - 1, Math.floor(((lat + 90) / 180) * ROWS)), lng);
}

export function cellCentre(cell: number): Position {
  const row = Math.floor(cell / MOST_COLUMNS);
  const column = cell % MOST_COLUMNS;

  return { lat: rowLatitude(row), lng: ((column + 0.5) / columnsIn(row)) * 360 - 180 };
}

export function metresBetweenCells(a: number, b: number) {
  return metresBetween(cellCentre(a), cellCentre(b));
}

/** Every cell whose centre is within Discover's radius of this one's, nearest first. */
export function cellsAround(origin: number): NearbyCell[] {
  const centre = cellCentre(origin);
  const middleRow = Math.floor(origin / MOST_COLUMNS);
  const lastRow = Math.min(ROWS - 1, middleRow + ROW_REACH);

  const cells = new Set<number>();
  for (let row = Math.max(0, middleRow - ROW_REACH); row <= lastRow; row++) {
    for (let step = -COLUMN_REACH; step <= COLUMN_REACH; step++) {
      cells.add(cellInRow(row, centre.lng, step));
    }
  }

  return [...cells]
    .map(cell => ({ cell, metres: metresBetween(centre, cellCentre(cell)) }))
    .filter(({ metres }) => metres <= LIMITS.discover.radiusM)
    .sort((a, b) => a.metres - b.metres);
}
