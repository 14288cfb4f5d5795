import { View } from 'react-native';
import { inspectionKindSchema, PHOTO_ANGLE_LABELS, type Photo } from '@/domain';
import { Text } from '@/src/components/ui';
import { PHOTO_TILE_STYLE, PhotoTile } from '../photos/PhotoTile';
import type { PhotoPair } from './anglePhotos';

function EmptyTile() {
  return (
    <View
      className="w-full items-center justify-center rounded-thumbnail border border-dashed border-borderStrong"
      style={PHOTO_TILE_STYLE}
    >
      <Text variant="caption" color="textMuted">
        No photo taken
      </Text>
    </View>
  );
}

interface PhotoPairRowProps {
  pair: PhotoPair;
  onPressPhoto: (photo: Photo) => void;
}

export function PhotoPairRow({ pair, onPressPhoto }: PhotoPairRowProps) {
  const label = PHOTO_ANGLE_LABELS[pair.angle];
  return (
    <View className="flex-row gap-2">
      {inspectionKindSchema.options.map((kind) => {
        const photo = pair[kind];
        return (
          <View key={kind} className="flex-1">
            {photo ? (
              <PhotoTile
                photo={photo}
                label={label}
                accessibilityLabel={`${label} at ${kind}`}
                hasNewDamage={kind === 'arrival' && pair.hasNewDamage}
                onPress={() => onPressPhoto(photo)}
              />
            ) : (
              <EmptyTile />
            )}
          </View>
        );
      })}
    </View>
  );
}
