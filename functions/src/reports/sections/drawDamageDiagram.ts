import {
  CAR_DIAGRAM_LAYERS,
  CAR_DIAGRAM_VIEW_BOX,
  type CarDiagramLayerName,
  type NumberedDamage,
} from '@/domain';
import { BRAND_COLORS, type BrandColor } from '@/functions/src/common/brand';
import { CONTENT_LEFT, type PdfDocument } from '@/functions/src/pdf/pageLayout';
import { drawText } from '@/functions/src/pdf/pdfText';

// The diagram is rotated, front to the left, so that it takes less of the page's height.
const SCALE = 0.58;
const CAR_LENGTH = CAR_DIAGRAM_VIEW_BOX.height * SCALE;
const CAR_WIDTH = CAR_DIAGRAM_VIEW_BOX.width * SCALE;
const LABEL = { width: 60, height: 10 };
const CAR_LEFT = CONTENT_LEFT + LABEL.width;
const LEGEND = { left: CAR_LEFT + CAR_LENGTH + 100, width: 110, rowHeight: 22 };
const MARKER_RADIUS = 8;

export const DIAGRAM_HEIGHT = CAR_WIDTH + 2 * LABEL.height;

const LAYER_COLORS: Record<CarDiagramLayerName, { fill?: BrandColor; stroke?: BrandColor }> = {
  wheels: { stroke: 'textMuted' },
  mirrors: { fill: 'surface', stroke: 'textMuted' },
  body: { fill: 'surface', stroke: 'textMuted' },
  windows: { fill: 'border', stroke: 'outline' },
  seams: { stroke: 'outline' },
  headlights: { fill: 'border' },
  taillights: { fill: 'outline' },
};

export function getDamageAppearance(isNew: boolean): { text: string; color: BrandColor } {
  return isNew
    ? { text: 'New at arrival', color: 'danger' }
    : { text: 'At departure', color: 'text' };
}

function drawCar(document: PdfDocument, top: number): void {
  document
    .save()
    .translate(CAR_LEFT, top + CAR_WIDTH)
    .rotate(-90)
    .scale(SCALE);
  document.lineCap('round').lineJoin('round');
  for (const { name, path, strokeWidth } of CAR_DIAGRAM_LAYERS) {
    const { fill, stroke } = LAYER_COLORS[name];
    if (fill) document.path(path).fill(BRAND_COLORS[fill]);
    if (stroke) document.lineWidth(strokeWidth).path(path).stroke(BRAND_COLORS[stroke]);
  }
  document.restore();
}

function drawCenteredLabel(
  document: PdfDocument,
  text: string,
  x: number,
  y: number,
  color?: BrandColor,
) {
  const box = { x: x - LABEL.width / 2, y: y - 4.4, width: LABEL.width };
  drawText(document, [{ text, style: 'label', color }], { ...box, align: 'center' });
}

/** New damage is a square and earlier damage a circle, so that they differ in black and white too. */
function drawMarker(document: PdfDocument, x: number, y: number, isNew: boolean): void {
  const size = 2 * MARKER_RADIUS;
  document.lineWidth(1.2);
  if (isNew) document.roundedRect(x - MARKER_RADIUS, y - MARKER_RADIUS, size, size, 3);
  else document.circle(x, y, MARKER_RADIUS);
  document.fillAndStroke(BRAND_COLORS[getDamageAppearance(isNew).color], BRAND_COLORS.paper);
}

function drawLegendRow(document: PdfDocument, y: number, isNew: boolean): void {
  drawMarker(document, LEGEND.left, y, isNew);
  const box = { x: LEGEND.left + 2 * MARKER_RADIUS, y: y - 5.5, width: LEGEND.width };
  drawText(document, [{ text: getDamageAppearance(isNew).text, style: 'body' }], box);
}

export function drawDamageDiagram(document: PdfDocument, damages: readonly NumberedDamage[]): void {
  const top = document.y + LABEL.height;
  const center = { x: CAR_LEFT + CAR_LENGTH / 2, y: top + CAR_WIDTH / 2 };

  drawCar(document, top);
  drawCenteredLabel(document, 'FRONT', CAR_LEFT - LABEL.width / 3, center.y);
  drawCenteredLabel(document, 'REAR', CAR_LEFT + CAR_LENGTH + LABEL.width / 3, center.y);
  drawCenteredLabel(document, 'RIGHT', center.x, top - LABEL.height / 2);
  drawCenteredLabel(document, 'LEFT', center.x, top + CAR_WIDTH + LABEL.height / 2);
  for (const damage of damages) {
    const x = CAR_LEFT + damage.y * CAR_LENGTH;
    const y = top + (1 - damage.x) * CAR_WIDTH;
    drawMarker(document, x, y, damage.isNew);
    drawCenteredLabel(document, String(damage.number), x, y, 'paper');
  }
  drawLegendRow(document, center.y - LEGEND.rowHeight / 2, false);
  drawLegendRow(document, center.y + LEGEND.rowHeight / 2, true);
  document.y = top + CAR_WIDTH + LABEL.height;
}
