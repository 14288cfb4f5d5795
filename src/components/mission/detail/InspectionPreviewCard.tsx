import { Pressable, View } from 'react-native';
import {
  formatCount,
  formatDistance,
  getDamageRecords,
  getInspectionName,
  isInspectionConfirmed,
  type DistanceUnit,
  type InspectionDetails,
} from '@/domain';
import { getAnglePhotos } from '@/src/components/inspection/condition/anglePhotos';
import { Thumbnail } from '@/src/components/inspection/photos/Thumbnail';
import { Icon, Text } from '@/src/components/ui';

interface InspectionPreviewCardProps {
  inspection: InspectionDetails;
  odometerUnit: DistanceUnit;
  onPress: () => void;
}

export function InspectionPreviewCard(props: InspectionPreviewCardProps) {
  const { inspection, odometerUnit, onPress } = props;
  const { kind, inspectorName, odometerKm, photos, notes, isLocked } = inspection;
  const [firstPhoto] = getAnglePhotos(inspection);
  const damageCount = getDamageRecords(photos).length;
  const facts = [inspectorName, odometerKm !== null && formatDistance(odometerKm, odometerUnit)];
  const warnings = [
    !isLocked && (isInspectionConfirmed(inspection) ? 'Not accepted' : 'Not finished'),
    damageCount > 0 && formatCount(damageCount, 'damage'),
    notes.trim() !== '' && 'Has a note',
  ].filter(Boolean);

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-tile border border-border bg-card p-3 active:opacity-70"
    >
      <View className="flex-1 pl-1">
        <Text variant="bodyStrong">{getInspectionName(kind)}</Text>
        <Text variant="caption" color="textMuted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {warnings.length > 0 && (
          <Text variant="captionStrong" color="warning">
            {warnings.join(' · ')}
          </Text>
        )}
      </View>
      {firstPhoto && <Thumbnail photo={firstPhoto} className="h-12 w-16" />}
      <Icon name="chevron-forward" />
    </Pressable>
  );
}
