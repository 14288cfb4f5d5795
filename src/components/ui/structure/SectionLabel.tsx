import type { ColorName } from '../../../theme/colors';
import { Text } from '../display/Text';

export interface SectionLabelProps {
  title: string;
  count?: number;
  color?: ColorName;
}

export function SectionLabel({ title, count, color = 'textMuted' }: SectionLabelProps) {
  return (
    <Text variant="overline" color={color} role="heading" className="px-1 pt-1">
      {count === undefined ? title : `${title} · ${count.toLocaleString()}`}
    </Text>
  );
}
