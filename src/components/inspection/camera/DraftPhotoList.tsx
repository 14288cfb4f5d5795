import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { FieldError, Icon, Text, useOverlays } from '@/src/components/ui';
import type { DraftKey } from '@/src/sync/outbox/draft';
import { Thumbnail, type PhotoReference } from '../photos/Thumbnail';

const MAX_PHOTO_COUNT = 6;
const TILE_CLASS = 'h-20 w-[104px]';

interface DraftPhotoListProps {
  /** The draft that new photos are added to. */
  draftKey: DraftKey;
  angle: 'damage' | 'problem';
  photos: readonly PhotoReference[];
  error?: string;
  onRemove: (photoId: string) => void;
}

export function DraftPhotoList({ draftKey, angle, photos, error, onRemove }: DraftPhotoListProps) {
  const navigation = useNavigation();
  const { confirm } = useOverlays();

  async function removePhoto(photoId: string) {
    const isConfirmed = await confirm({
      title: 'Remove this photo?',
      message: 'You can take another one.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) onRemove(photoId);
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        {photos.map((photo, index) => (
          <Pressable
            key={photo.id}
            role="button"
            aria-label={`Remove photo ${index + 1}`}
            onPress={() => removePhoto(photo.id)}
            className="active:opacity-70"
          >
            <Thumbnail photo={photo} badge="remove" className={TILE_CLASS} />
          </Pressable>
        ))}
        {photos.length < MAX_PHOTO_COUNT && (
          <Pressable
            role="button"
            aria-label="Add photo"
            onPress={() => navigation.navigate('DraftCamera', { draftKey, angle })}
            className={`items-center justify-center gap-1 rounded-thumbnail border border-dashed active:opacity-70 ${TILE_CLASS} ${error ? 'border-danger' : 'border-outline'}`}
          >
            <Icon name="camera-outline" size={24} color="accent" />
            <Text variant="labelStrong" color="accent">
              Add photo
            </Text>
          </Pressable>
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}
