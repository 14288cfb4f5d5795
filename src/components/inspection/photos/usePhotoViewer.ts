import { useNavigation } from '@react-navigation/native';
import type { Photo } from '@/domain';

/** Returns a function that opens `photos` full screen, at `initialPhoto` or else the first. */
export function usePhotoViewer() {
  const navigation = useNavigation();
  return (photos: Photo[], initialPhoto?: Photo) => {
    const index = photos.findIndex((photo) => photo.id === initialPhoto?.id);
    navigation.navigate('PhotoViewer', { photos, initialIndex: Math.max(index, 0) });
  };
}
