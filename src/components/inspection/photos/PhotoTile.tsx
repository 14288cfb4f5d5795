import { Pressable, View } from 'react-native';
import type { Photo } from '@/domain';
import { Text } from '@/src/components/ui';
import { PhotoImage } from './PhotoImage';

export const PHOTO_TILE_STYLE = { aspectRatio: 8 / 5 };

interface PhotoTileProps {
  photo: Photo;
  label: string;
  accessibilityLabel?: string;
  hasNewDamage?: boolean;
  onPress: () => void;
}

/** Takes its parent's width. */
export function PhotoTile({
  photo,
  label,
  accessibilityLabel = `${label} photo`,
  hasNewDamage = false,
  onPress,
}: PhotoTileProps) {
  return (
    <Pressable
      role="button"
      aria-label={hasNewDamage ? `${accessibilityLabel}, new damage` : accessibilityLabel}
      onPress={onPress}
      className="w-full overflow-hidden rounded-thumbnail bg-raised active:opacity-70"
      style={PHOTO_TILE_STYLE}
    >
      <PhotoImage photo={photo} size="thumbnail" hasCaption />
      {hasNewDamage && (
        <View className="absolute inset-0 rounded-thumbnail border-2 border-danger" />
      )}
      <View
        className={`m-1.5 self-start rounded-plate px-2 py-0.5 ${hasNewDamage ? 'bg-danger' : 'bg-background'}`}
      >
        <Text variant="captionStrong" color={hasNewDamage ? 'ink' : 'text'} numberOfLines={1}>
          {hasNewDamage ? `${label} · New` : label}
        </Text>
      </View>
    </Pressable>
  );
}
