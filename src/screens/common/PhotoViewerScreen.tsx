import { useState } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import {
  DAMAGE_ZONE_LABELS,
  describeDamage,
  findInspectionKind,
  findInspectionName,
  getInspectionStop,
  PHOTO_ANGLE_LABELS,
  type Photo,
} from '@/domain';
import { describePhotoLocation } from '@/src/components/inspection/photos/describePhotoLocation';
import { PhotoPager } from '@/src/components/inspection/photos/PhotoPager';
import type { Size } from '@/src/components/inspection/photos/zoom';
import { ActionBar, Button, IconText, NavHeader, Notice, Screen, Text } from '@/src/components/ui';
import { formatDate, formatTime } from '@/src/formatting/dates';
import { useDocument } from '@/src/hooks/data/documentHooks';
import { useDistanceUnit } from '@/src/hooks/useSession';
import type { ScreenProps } from '@/src/navigation/Stack';
import { queryMission } from '@/src/store/queries/missionQueries';

function PhotoCaption({ photo }: { photo: Photo }) {
  const mission = useDocument(queryMission(photo.missionId)).data;
  const distanceUnit = useDistanceUnit();
  const { damage, takenAt } = photo;
  const kind = findInspectionKind(photo);
  const stop = mission && kind && getInspectionStop(mission, kind);

  return (
    <View className="gap-2">
      {damage && (
        <ScrollView className="mb-1 max-h-28 rounded-tile">
          <Notice
            color={kind === 'arrival' ? 'danger' : 'warning'}
            icon="warning"
            title={`${describeDamage(damage)} · ${DAMAGE_ZONE_LABELS[damage.zone]}`}
            message={damage.note}
          />
        </ScrollView>
      )}
      <IconText
        icon="time-outline"
        text={`${formatDate(takenAt, stop)}, ${formatTime(takenAt, stop)}`}
      />
      <IconText
        icon="location-outline"
        text={describePhotoLocation(photo, mission, distanceUnit)}
      />
    </View>
  );
}

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>) {
  const { photos, initialIndex } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const [size, setSize] = useState<Size>();
  const photo = photos[index];
  if (!photo) throw new RangeError(`index ${index} is out of range for ${photos.length} photos.`);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setSize({ width: layout.width, height: layout.height });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <NavHeader
          title={PHOTO_ANGLE_LABELS[photo.angle]}
          subtitle={findInspectionName(photo)}
          backAction="close"
          trailing={
            <Text variant="labelStrong" color="textSecondary" aria-live="polite">
              {index + 1} of {photos.length}
            </Text>
          }
        />
      }
      footer={
        <ActionBar>
          <PhotoCaption photo={photo} />
          {photos.length > 1 && (
            <View className="flex-row gap-2 pt-1">
              <Button
                label="Previous"
                isRepeatable
                variant="secondary"
                size="small"
                className="flex-1"
                isDisabled={index === 0}
                onPress={() => setIndex(index - 1)}
              />
              <Button
                label="Next"
                isRepeatable
                variant="secondary"
                size="small"
                className="flex-1"
                isDisabled={index === photos.length - 1}
                onPress={() => setIndex(index + 1)}
              />
            </View>
          )}
        </ActionBar>
      }
    >
      <View className="flex-1 bg-scrim" onLayout={handleLayout}>
        {size && <PhotoPager photos={photos} index={index} size={size} onIndexChange={setIndex} />}
      </View>
    </Screen>
  );
}
