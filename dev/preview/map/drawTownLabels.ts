import { colors } from '@/src/theme/colors';
import { getViewportBounds, hasOverlap, type Bounds } from './mapBounds';
import { mapColors } from './mapColors';
import { findLargestTowns } from './mapTowns';
import { createPixelConverter, type Pixel, type Viewport } from './mapViewport';

const CANDIDATE_COUNT = 30;
const LABEL_GAP_PX = 22;
const EDGE_MARGIN_PX = 8;

function getBox([x, y]: Pixel, halfWidth: number, halfHeight: number): Bounds {
  return [
    [x - halfWidth, y - halfHeight],
    [x + halfWidth, y + halfHeight],
  ];
}

/** Labels the largest towns whose names fit clear of each other, the markers and the insets. */
export function drawTownLabels(
  context: OffscreenCanvasRenderingContext2D,
  viewport: Viewport,
  markerPixels: Pixel[],
  insets = { top: 0, bottom: 0 },
): void {
  context.font = '12px Inter_500Medium';
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillStyle = colors.textMuted;
  context.strokeStyle = mapColors.land;
  context.lineWidth = 3;
  context.lineJoin = 'round';

  const toPixel = createPixelConverter(viewport);
  const occupiedBoxes = markerPixels.map((pixel) => getBox(pixel, LABEL_GAP_PX, LABEL_GAP_PX));
  for (const town of findLargestTowns(getViewportBounds(viewport), CANDIDATE_COUNT)) {
    const [x, y] = toPixel(town);
    const halfWidth = context.measureText(town.name).width / 2;
    const sideClearance = Math.min(x, viewport.width - x) - halfWidth;
    const clearance = Math.min(sideClearance, y - insets.top, viewport.height - insets.bottom - y);
    const box = getBox([x, y], halfWidth + LABEL_GAP_PX, LABEL_GAP_PX);
    if (clearance < EDGE_MARGIN_PX || occupiedBoxes.some((other) => hasOverlap(box, other)))
      continue;
    occupiedBoxes.push(box);
    context.strokeText(town.name, x, y);
    context.fillText(town.name, x, y);
  }
}
