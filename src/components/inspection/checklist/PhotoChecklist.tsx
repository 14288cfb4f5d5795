import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import {
  EXTERIOR_ANGLES,
  findAnglePhoto,
  formatCount,
  PHOTO_ANGLE_LABELS,
  type ChecklistAngle,
  type Photo,
} from '@/domain';
import { BottomSheet, Button, Notice, Text } from '@/src/components/ui';
import { formatShortDateTime } from '@/src/formatting/dates';
import { CarDiagram } from '../damage/CarDiagram';
import { PhotoImage } from '../photos/PhotoImage';
import type { Checklist } from './getChecklist';
import { PhotoSlot } from './PhotoSlot';
import type { DamageList } from './useDamageList';

const LEFT_ANGLES = ['front_left', 'left', 'rear_left'] as const;
const RIGHT_ANGLES = ['front_right', 'right', 'rear_right'] as const;

interface PhotoReviewSheetProps {
  photo: Photo;
  onRetake: () => void;
  onClose: () => void;
}

function PhotoReviewSheet({ photo, onRetake, onClose }: PhotoReviewSheetProps) {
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

interface PhotoChecklistProps {
  checklist: Checklist;
  damageList: DamageList;
  shouldShowErrors: boolean;
}

export function PhotoChecklist({ checklist, damageList, shouldShowErrors }: PhotoChecklistProps) {
  const { mission, kind, photos, failedPhotoCount } = checklist;
  const navigation = useNavigation();
  const [reviewedAngle, setReviewedAngle] = useState<ChecklistAngle | null>(null);
  const reviewedPhoto = reviewedAngle && findAnglePhoto(photos, reviewedAngle);
  const takenCount = EXTERIOR_ANGLES.filter((angle) => findAnglePhoto(photos, angle)).length;

  function openCamera(firstAngle: ChecklistAngle) {
    setReviewedAngle(null);
    navigation.navigate('InspectionCamera', { missionId: mission.id, kind, firstAngle });
  }

  function renderSlot(angle: ChecklistAngle, layout: 'column' | 'tile' = 'column') {
    const photo = findAnglePhoto(photos, angle);
    return (
      <PhotoSlot
        key={angle}
        layout={layout}
        angle={angle}
        photo={photo}
        shouldFlagIfEmpty={shouldShowErrors && angle !== 'interior'}
        onPress={() => (photo ? setReviewedAngle(angle) : openCamera(angle))}
      />
    );
  }

  return (
    <View className="gap-2">
      {failedPhotoCount > 0 && (
        <Notice
          color="warning"
          icon="camera"
          title={`Retake ${formatCount(failedPhotoCount, 'photo')}`}
          message="Dispatch marked them as failed because they never uploaded. Tap an empty tile to start."
        />
      )}
      <View className="gap-1.5 rounded-card border border-border bg-card px-4 py-3">
        <View className="flex-row justify-between">
          <Text variant="overline" color="textMuted" className="absolute left-0 top-0">
            {`${takenCount} of ${EXTERIOR_ANGLES.length}`}
          </Text>
          <View className="justify-between py-8">
            {LEFT_ANGLES.map((angle) => renderSlot(angle))}
          </View>
          <View className="w-24 gap-1.5">
            {renderSlot('front')}
            <CarDiagram
              orientation="upright"
              markers={damageList.markers}
              onPressPosition={damageList.startDamage}
            />
            {renderSlot('rear')}
          </View>
          <View className="justify-between py-8">
            {RIGHT_ANGLES.map((angle) => renderSlot(angle))}
          </View>
        </View>
        <Text variant="caption" color="accent" className="text-center">
          Tap the car to mark damage
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {renderSlot('dashboard', 'tile')}
        {renderSlot('interior', 'tile')}
      </View>
      {reviewedPhoto && (
        <PhotoReviewSheet
          photo={reviewedPhoto}
          onRetake={() => openCamera(reviewedAngle)}
          onClose={() => setReviewedAngle(null)}
        />
      )}
    </View>
  );
}
