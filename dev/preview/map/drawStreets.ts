import { mapColors } from './mapColors';
import type { Pixel, Viewport } from './mapViewport';

export const MIN_STREET_SCALE = 60_000;

// About 125 m at European latitudes.
const BLOCK_RADIANS = 2 ** -15;
const MIN_BLOCK_PX = 26;
const BLOCKS_PER_AVENUE = 4;
const GRID_SIN = Math.sin(-0.3);
const GRID_COS = Math.cos(-0.3);
const PARK_PROBABILITY = 0.05;
const STREET_PROBABILITY = 0.82;

/** A repeatable pseudo-random number in [0, 1). */
function getNoise(column: number, row: number, seed: number): number {
  return Math.abs(Math.sin(column * 12.9898 + row * 78.233 + seed) * 43758.5453) % 1;
}

function createGrid({ width, height, scale, origin }: Viewport) {
  let blockPx = BLOCK_RADIANS * scale;
  while (blockPx < MIN_BLOCK_PX) blockPx *= 2;
  const centerX = (width / 2 - origin[0]) / blockPx;
  const centerY = (height / 2 - origin[1]) / blockPx;
  const radius = Math.ceil(Math.hypot(width, height) / blockPx / 2) + 2;
  const listIndexes = (center: number) =>
    Array.from({ length: 2 * radius }, (_, offset) => Math.round(center) - radius + offset);

  return {
    columns: listIndexes(centerX * GRID_COS + centerY * GRID_SIN),
    rows: listIndexes(centerY * GRID_COS - centerX * GRID_SIN),
    getCorner: (column: number, row: number): Pixel => {
      const x = (column + Math.sin(row / 3 + column / 5) / 2) * blockPx;
      const y = (row + Math.sin(column / 4 - row / 3) / 2) * blockPx;
      return [origin[0] + x * GRID_COS - y * GRID_SIN, origin[1] + x * GRID_SIN + y * GRID_COS];
    },
  };
}

function addPolyline(path: Path2D, start: Pixel, ...rest: Pixel[]): void {
  path.moveTo(...start);
  for (const pixel of rest) path.lineTo(...pixel);
}

/** The preview has no street data, so it draws a schematic grid that moves with the map. */
export function drawStreets(context: OffscreenCanvasRenderingContext2D, viewport: Viewport): void {
  const { columns, rows, getCorner } = createGrid(viewport);
  const [parks, streets, avenues] = [new Path2D(), new Path2D(), new Path2D()];

  function addEdge(lineIndex: number, noise: number, from: Pixel, to: Pixel): void {
    if (lineIndex % BLOCKS_PER_AVENUE === 0) addPolyline(avenues, from, to);
    else if (noise < STREET_PROBABILITY) addPolyline(streets, from, to);
  }

  for (const column of columns) {
    for (const row of rows) {
      const topLeft = getCorner(column, row);
      const topRight = getCorner(column + 1, row);
      const bottomLeft = getCorner(column, row + 1);
      addEdge(row, getNoise(column, row, 1), topLeft, topRight);
      addEdge(column, getNoise(column, row, 2), topLeft, bottomLeft);
      if (getNoise(column, row, 3) < PARK_PROBABILITY) {
        addPolyline(parks, topLeft, topRight, getCorner(column + 1, row + 1), bottomLeft);
      }
    }
  }

  context.fillStyle = mapColors.park;
  context.fill(parks);
  context.strokeStyle = mapColors.street;
  context.lineWidth = 3;
  context.stroke(streets);
  context.strokeStyle = mapColors.road;
  context.lineWidth = 6;
  context.stroke(avenues);
}
