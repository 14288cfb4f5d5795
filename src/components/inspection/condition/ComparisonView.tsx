import { View } from 'react-native';
import {
  INSPECTION_KIND_LABELS,
  inspectionKindSchema,
  isInspectionConfirmed,
  PHOTO_ANGLE_LABELS,
  type ConditionStatement,
  type InspectionKind,
  type Mission,
} from '@/domain';
import { EmptyState, Text } from '@/src/components/ui';
import { PHOTO_TILE_STYLE, PhotoTile } from '../photos/PhotoTile';
import { usePhotoViewer } from '../photos/usePhotoViewer';
import { getPhotoPairs, type PhotoPair } from './anglePhotos';
import { ConditionReview } from './ConditionReview';

function EmptyTile() {
  return (
    <View
      className="w-full items-center justify-center rounded-thumbnail border border-dashed border-borderStrong"
      style={PHOTO_TILE_STYLE}
    >
      <Text variant="caption" color="textMuted">
        No photo taken
      </Text>
    </View>
  );
}

interface ComparisonViewProps {
  mission: Mission;
  statement: ConditionStatement;
}

export function ComparisonView({ mission, statement }: ComparisonViewProps) {
  const openPhotos = usePhotoViewer();
  const { departure, arrival } = statement;
  if (!departure || !arrival || !isInspectionConfirmed(arrival)) {
    return (
      <EmptyState
        icon="git-compare-outline"
        title="Nothing to compare yet"
        message="Once the vehicle is delivered, both inspections appear here side by side."
      />
    );
  }

  const pairs = getPhotoPairs(statement);
  // In this order, one swipe in the viewer goes from an angle's departure photo to its arrival photo.
  const photos = pairs.flatMap((pair) => [pair.departure ?? [], pair.arrival ?? []].flat());

  function renderTile(pair: PhotoPair, kind: InspectionKind) {
    const photo = pair[kind];
    const label = PHOTO_ANGLE_LABELS[pair.angle];
    if (!photo) return <EmptyTile />;
    return (
      <PhotoTile
        photo={photo}
        label={label}
        accessibilityLabel={`${label} at ${kind}`}
        hasNewDamage={kind === 'arrival' && pair.hasNewDamage}
        onPress={() => openPhotos(photos, photo)}
      />
    );
  }

  return (
    <>
      <ConditionReview mission={mission} statement={statement} onOpenPhotos={openPhotos} />
      <View className="gap-2">
        <View className="flex-row gap-2">
          {inspectionKindSchema.options.map((kind) => (
            <Text key={kind} variant="overline" color="textMuted" className="flex-1 px-1">
              {`${INSPECTION_KIND_LABELS[kind]} photos`}
            </Text>
          ))}
        </View>
        {pairs.map((pair) => (
          <View key={pair.angle} className="flex-row gap-2">
            {inspectionKindSchema.options.map((kind) => (
              <View key={kind} className="flex-1">
                {renderTile(pair, kind)}
              </View>
            ))}
          </View>
        ))}
      </View>
    </>
  );
}
