import type { MapLine } from '@/src/services/MapViewProps';
import { colors } from '@/src/theme/colors';
import { createPixelConverter, type Viewport } from './mapViewport';

const STROKES = {
  solid: [
    { color: colors.accent, width: 12, opacity: 0.16, dashes: [] },
    { color: colors.accent, width: 4, opacity: 1, dashes: [] },
  ],
  dotted: [{ color: colors.textSecondary, width: 3.5, opacity: 1, dashes: [0, 9] }],
};

export function drawLine(
  context: OffscreenCanvasRenderingContext2D,
  viewport: Viewport,
  line: MapLine,
) {
  context.beginPath();
  for (const pixel of line.points.map(createPixelConverter(viewport))) context.lineTo(...pixel);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  for (const { color, width, opacity, dashes } of STROKES[line.pattern]) {
    context.strokeStyle = color;
    context.lineWidth = width;
    context.globalAlpha = opacity;
    context.setLineDash(dashes);
    context.stroke();
  }
}
