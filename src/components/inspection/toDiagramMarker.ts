import type { NumberedDamage } from '../../../domain';
import type { DiagramMarker } from './CarDiagram';

export function toDiagramMarker({
  number,
  x,
  y,
  isNew,
}: Pick<NumberedDamage, 'number' | 'x' | 'y' | 'isNew'>): DiagramMarker {
  return { number, x, y, color: isNew ? 'danger' : 'warning' };
}
