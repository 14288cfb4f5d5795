import { View } from 'react-native';
import { PHOTO_ANGLE_LABELS, type Photo } from '../../../domain';
import { formatShortDateTime } from '../../formatting/dates';
import { PhotoImage } from '../inspection/PhotoImage';
import { BottomSheet, Button } from '../ui';

interface PhotoReviewSheetProps {
  photo: Photo;
  onRetake: () => void;
  onClose: () => void;
}

export function PhotoReviewSheet({ photo, onRetake, onClose }: PhotoReviewSheetProps) {
  return (
    <BottomSheet
      title={PHOTO_ANGLE_LABELS[photo.angle]}
      subtitle={`Taken ${formatShortDateTime(photo.takenAt)}`}
      onClose={onClose}
      footer={
        <Button label="Retake" icon="camera-outline" variant="secondary" onPress={onRetake} />
      }
    >
      <View className="overflow-hidden rounded-tile bg-raised" style={{ aspectRatio: 4 / 3 }}>
        <PhotoImage photo={photo} size="original" hasCaption />
      </View>
    </BottomSheet>
  );
}
