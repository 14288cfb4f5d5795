import { View } from 'react-native';
import { PHOTO_ANGLE_LABELS, type Photo } from '../../../domain';
import { PhotoTile } from '../inspection/PhotoTile';
import { usePhotoViewer } from '../photoViewer/usePhotoViewer';

export function PhotoGrid({ photos }: { photos: Photo[] }) {
  const openPhotos = usePhotoViewer();
  return (
    <View className="-m-1 flex-row flex-wrap">
      {photos.map((photo) => (
        <View key={photo.id} className="w-1/2 p-1">
          <PhotoTile
            photo={photo}
            label={PHOTO_ANGLE_LABELS[photo.angle]}
            onPress={() => openPhotos(photos, photo)}
          />
        </View>
      ))}
    </View>
  );
}
