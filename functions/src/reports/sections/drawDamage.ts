import { DAMAGE_ZONE_LABELS, describeDamage, type NumberedDamage } from '@/domain';
import { drawTable, type TableCell, type TableColumn } from '@/functions/src/pdf/drawTable';
import type { PdfDocument } from '@/functions/src/pdf/pageLayout';
import { drawHeading, drawParagraph } from '@/functions/src/pdf/pdfText';
import type { ConditionReport } from '../conditionReport';
import { DIAGRAM_HEIGHT, drawDamageDiagram, getDamageAppearance } from './drawDamageDiagram';

const DIAGRAM_GAP = 10;

const COLUMNS: TableColumn[] = [
  { title: 'No.', widthFraction: 0.08 },
  { title: 'Area', widthFraction: 0.25 },
  { title: 'Damage', widthFraction: 0.47 },
  { title: 'Recorded', widthFraction: 0.2, align: 'right' },
];

function getDamageRow(damage: NumberedDamage): TableCell[] {
  return [
    [{ text: String(damage.number), style: 'strong' }],
    DAMAGE_ZONE_LABELS[damage.zone],
    [
      { text: describeDamage(damage), style: 'body' },
      { text: damage.note, style: 'caption' },
    ],
    [{ ...getDamageAppearance(damage.isNew), style: damage.isNew ? 'strong' : 'body' }],
  ];
}

export function drawDamage(
  document: PdfDocument,
  { statement: { damages } }: ConditionReport,
): void {
  drawHeading(document, 'Damage', DIAGRAM_HEIGHT);
  drawDamageDiagram(document, damages);
  document.y += DIAGRAM_GAP;
  if (damages.length > 0) drawTable(document, COLUMNS, damages.map(getDamageRow));
  else drawParagraph(document, { text: 'No damage was recorded.', style: 'body' });
}
