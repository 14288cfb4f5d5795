import { getViewportBounds } from './mapBounds';
import { mapColors } from './mapColors';
import { findLargestTowns } from './mapTowns';
import { createPixelConverter, type Pixel, type Viewport } from './mapViewport';

const JUNCTION_COUNT = 70;
const MARGIN_PX = 200;
const MIN_LENGTH_PX = 36;
const MAX_LENGTH_PX = 190;
const BEND_RATIO = 0.14;

const getLength = (from: Pixel, to: Pixel) => Math.hypot(to[0] - from[0], to[1] - from[1]);

function findJunctions(viewport: Viewport): Pixel[] {
  const towns = findLargestTowns(getViewportBounds(viewport, MARGIN_PX), JUNCTION_COUNT);
  const junctions: Pixel[] = [];
  for (const pixel of towns.map(createPixelConverter(viewport))) {
    if (junctions.every((other) => getLength(pixel, other) > MIN_LENGTH_PX)) junctions.push(pixel);
  }
  return junctions;
}

/** An edge of the Gabriel graph: no junction is inside the circle that has it as a diameter. */
function isDirectLink(from: Pixel, to: Pixel, junctions: Pixel[]): boolean {
  const length = getLength(from, to);
  const isBetween = (other: Pixel) =>
    Math.hypot(getLength(from, other), getLength(other, to)) < length;
  return length < MAX_LENGTH_PX && !junctions.some(isBetween);
}

function traceRoad(
  context: OffscreenCanvasRenderingContext2D,
  [fromX, fromY]: Pixel,
  [toX, toY]: Pixel,
) {
  const controlX = (fromX + toX) / 2 + (toY - fromY) * BEND_RATIO;
  const controlY = (fromY + toY) / 2 - (toX - fromX) * BEND_RATIO;
  context.moveTo(fromX, fromY);
  context.quadraticCurveTo(controlX, controlY, toX, toY);
}

/** The preview has no road data, so it draws schematic roads between neighbouring towns. */
export function drawRoads(context: OffscreenCanvasRenderingContext2D, viewport: Viewport): void {
  const junctions = findJunctions(viewport);
  context.beginPath();
  for (const [index, from] of junctions.entries()) {
    for (const to of junctions.slice(0, index)) {
      if (isDirectLink(from, to, junctions)) traceRoad(context, from, to);
    }
  }
  context.strokeStyle = mapColors.road;
  context.lineWidth = 1.5;
  context.stroke();
}
