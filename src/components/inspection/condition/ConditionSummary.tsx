import { Pressable, View } from 'react-native';
import {
  DAMAGE_ZONE_LABELS,
  describeDamage,
  findSignature,
  getVehicleCondition,
  getVehicleName,
  type Mission,
  type NumberedDamage,
  type MissionRecords,
} from '@/domain';
import { Icon, ListCard, PlateBadge, Text } from '@/src/components/ui';
import { formatShortDateTime } from '@/src/formatting/dates';
import type { ColorName } from '@/src/theme/colors';
import { Thumbnail } from '../photos/Thumbnail';
import { usePhotoViewer } from '../photos/usePhotoViewer';
import { getGaugeReadings } from './inspectionReadings';

function Reading({ label, value, color }: { label: string; value: string; color?: ColorName }) {
  return (
    <View>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="bodyStrong" color={color}>
        {value}
      </Text>
    </View>
  );
}

function CheckedRow({ text, time }: { text: string; time?: number }) {
  return (
    <View accessible className="min-h-12 flex-row items-center gap-2 py-2">
      <Icon name="checkmark-circle" color="success" />
      <Text variant="label" color="textSecondary" className="flex-1">
        {text}
      </Text>
      {time !== undefined && (
        <Text variant="label" color="textMuted">
          {formatShortDateTime(time)}
        </Text>
      )}
    </View>
  );
}

function DamageSummaryRow({ damage }: { damage: NumberedDamage }) {
  const openPhotos = usePhotoViewer();
  const [closeUp] = damage.photos;
  return (
    <Pressable
      role="button"
      onPress={() => openPhotos(damage.photos)}
      className="min-h-14 flex-row items-center gap-3 py-2.5 active:opacity-70"
    >
      {closeUp && <Thumbnail photo={closeUp} />}
      <View className="flex-1">
        <Text variant="labelStrong" color={damage.isNew ? 'danger' : 'warning'}>
          {damage.isNew ? 'New damage' : 'Already there at pickup'}
        </Text>
        <Text variant="label" color="textSecondary">
          {`${describeDamage(damage)}, ${DAMAGE_ZONE_LABELS[damage.zone].toLowerCase()}`}
        </Text>
      </View>
      <Icon name="chevron-forward" />
    </Pressable>
  );
}

interface ConditionSummaryProps {
  mission: Mission;
  records: MissionRecords;
}

/** The vehicle's condition on arrival, which the recipient reviews before signing. */
export function ConditionSummary({ mission, records }: ConditionSummaryProps) {
  const openPhotos = usePhotoViewer();
  const { arrival, damages } = getVehicleCondition(mission, records);
  const readings = arrival ? getGaugeReadings(arrival, mission.vehicle) : [];
  const photos = arrival?.photos ?? [];
  const driverSignature = findSignature(mission, records.signatures, 'driver');

  return (
    <ListCard>
      <View className="min-h-14 flex-row flex-wrap items-center justify-between gap-2 py-3">
        <Text variant="bodyStrong" className="shrink">
          {getVehicleName(mission.vehicle)}
        </Text>
        <PlateBadge vehicle={mission.vehicle} />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-2">
        {readings.map(({ label, value }) => (
          <Reading key={label} label={label} value={value ?? '–'} />
        ))}
        <Pressable
          role="button"
          aria-label={`View all ${photos.length} photos`}
          disabled={photos.length === 0}
          onPress={() => openPhotos(photos)}
          className="min-h-12 justify-center active:opacity-70"
        >
          <Reading label="Photos" value={`View all ${photos.length}`} color="accent" />
        </Pressable>
      </View>
      {!damages.some((damage) => damage.isNew) && <CheckedRow text="No new damage recorded" />}
      {[...damages].reverse().map((damage) => (
        <DamageSummaryRow key={damage.id} damage={damage} />
      ))}
      {driverSignature && (
        <CheckedRow
          text={`Driver ${driverSignature.signerName} signed`}
          time={driverSignature.signedAt}
        />
      )}
    </ListCard>
  );
}
