import { Pressable, View } from 'react-native';
import type { Photo } from '@/domain';
import { Thumbnail } from '@/src/components/inspection/photos/Thumbnail';
import { usePhotoViewer } from '@/src/components/inspection/photos/usePhotoViewer';

export function ProblemPhotos({ photos }: { photos: Photo[] }) {
  const openPhotos = usePhotoViewer();
  if (photos.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo, index) => (
        <Pressable
          key={photo.id}
          role="button"
          aria-label={`Problem photo ${index + 1}`}
          onPress={() => openPhotos(photos, photo)}
          className="active:opacity-70"
        >
          <Thumbnail photo={photo} className="h-12 w-16" />
        </Pressable>
      ))}
    </View>
  );
}
