import { useState } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import {
  getInspectionId,
  INSPECTION_KIND_LABELS,
  inspectionKindSchema,
  PHOTO_ANGLE_LABELS,
  type Photo,
} from '../../../domain';
import { PhotoCaption } from '../../components/photoViewer/PhotoCaption';
import { PhotoPager } from '../../components/photoViewer/PhotoPager';
import type { Size } from '../../components/photoViewer/zoom';
import { ActionBar, Button, NavHeader, Screen, Text } from '../../components/ui';
import type { ScreenProps } from '../../navigation/Stack';

function getInspectionName({ missionId, ownerId, inspectionId }: Photo): string | undefined {
  const kind = inspectionKindSchema.options.find(
    (candidate) => getInspectionId(missionId, candidate, ownerId) === inspectionId,
  );
  return kind && `${INSPECTION_KIND_LABELS[kind]} inspection`;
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
          subtitle={getInspectionName(photo)}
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
                variant="secondary"
                size="small"
                className="flex-1"
                isDisabled={index === 0}
                onPress={() => setIndex(index - 1)}
              />
              <Button
                label="Next"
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
