import { View } from 'react-native';
import {
  formatCount,
  getDamageRecords,
  INSPECTION_KIND_LABELS,
  type InspectionDetails,
  type VehicleDetails,
} from '@/domain';
import { getAnglePhotos } from '@/src/components/inspection/condition/anglePhotos';
import { getGaugeReadings } from '@/src/components/inspection/condition/inspectionReadings';
import { PhotoImage } from '@/src/components/inspection/photos/PhotoImage';
import { PHOTO_TILE_STYLE } from '@/src/components/inspection/photos/PhotoTile';
import { Card, Icon, Pill, Text } from '@/src/components/ui';

const PREVIEW_PHOTO_COUNT = 3;

interface InspectionPreviewCardProps {
  inspection: InspectionDetails;
  vehicle: VehicleDetails;
  onPress: () => void;
}

export function InspectionPreviewCard({
  inspection,
  vehicle,
  onPress,
}: InspectionPreviewCardProps) {
  const damageCount = getDamageRecords(inspection.photos).length;
  const summaryParts = getGaugeReadings(inspection, vehicle).flatMap(({ label, value }) =>
    value === null ? [] : `${label} ${value}`,
  );
  if (damageCount > 0) summaryParts.push(formatCount(damageCount, 'damage'));

  return (
    <Card onPress={onPress}>
      <View>
        <View className="flex-row items-center gap-2">
          <Text variant="bodyStrong" className="flex-1">
            {INSPECTION_KIND_LABELS[inspection.kind]} inspection
          </Text>
          {!inspection.isLocked && <Pill label="Not finished" color="warning" />}
          <Icon name="chevron-forward" />
        </View>
        <Text variant="label" color="textMuted">
          {summaryParts.join(' · ')}
        </Text>
      </View>
      <View className="-mx-1 flex-row">
        {getAnglePhotos(inspection)
          .slice(0, PREVIEW_PHOTO_COUNT)
          .map((photo) => (
            <View key={photo.id} className="w-1/3 px-1">
              <View
                className="w-full overflow-hidden rounded-thumbnail bg-raised"
                style={PHOTO_TILE_STYLE}
              >
                <PhotoImage photo={photo} size="thumbnail" />
              </View>
            </View>
          ))}
      </View>
    </Card>
  );
}
