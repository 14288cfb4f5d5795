import { ActivityIndicator } from 'react-native';
import { colors } from '../../theme/colors';
import { IconTile, ListCard, ListRow } from '../ui';
import type { DetailAction } from './useDetailActions';

export function ActionList({ actions }: { actions: readonly DetailAction[] }) {
  if (actions.length === 0) return null;
  return (
    <ListCard>
      {actions.map(({ label, icon, isLoading, onPress }) => (
        <ListRow
          key={label}
          title={label}
          leading={<IconTile icon={icon} />}
          trailing={isLoading ? <ActivityIndicator color={colors.accent} aria-hidden /> : undefined}
          onPress={onPress}
        />
      ))}
    </ListCard>
  );
}
