import { Pressable, View } from 'react-native';
import { useDocumentCount } from '@/src/hooks/data/documentHooks';
import type { CollectionQuery } from '@/src/services/Database';
import { getTintStyle, type ColorName } from '@/src/theme/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface StatTileProps {
  label: string;
  /** `undefined` while the count is unknown. */
  value: number | string | undefined;
  icon: IconName;
  color: ColorName;
  onPress: () => void;
}

export function StatTile({ label, value, icon, color, onPress }: StatTileProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value ?? 'unknown'}`}
      className="min-w-[30%] grow gap-0.5 rounded-tile border p-3 active:opacity-70"
      style={getTintStyle(color)}
      onPress={onPress}
    >
      <View className="flex-row items-center justify-between">
        <Text variant="title" color={color}>
          {value?.toLocaleString() ?? '–'}
        </Text>
        <Icon name={icon} size={18} color={color} />
      </View>
      <Text variant="labelStrong" color="textSecondary">
        {label}
      </Text>
    </Pressable>
  );
}

interface CountTileProps extends Omit<StatTileProps, 'value'> {
  /** The count stops at `query.limit`, so a limit of 1000 shows as `999+`. */
  query: CollectionQuery;
  /** The count is fetched again when this value changes. */
  refreshKey: unknown;
}

/** A tile whose value the server counts. */
export function CountTile({ query, refreshKey, ...tile }: CountTileProps) {
  const count = useDocumentCount(query, refreshKey);
  return <StatTile {...tile} value={count === query.limit ? `${count - 1}+` : count} />;
}
