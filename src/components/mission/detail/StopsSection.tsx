import { View } from 'react-native';
import { getFullAddress, type Mission, type StopKind } from '@/domain';
import { ListCard, Section, Text } from '@/src/components/ui';
import { formatDateTime } from '@/src/formatting/dates';
import { ContactRow } from '../ContactRow';
import { StopMarker } from '../RouteSummary';

function StopRow({ mission, kind }: { mission: Mission; kind: StopKind }) {
  const stop = mission[kind];
  const caption =
    kind === 'pickup'
      ? `Pickup from ${formatDateTime(mission.earliestPickup, stop)}`
      : `Drop-off by ${formatDateTime(mission.deadline, stop)}`;
  return (
    <View className="gap-1 pb-1 pt-4">
      <View className="flex-row items-center gap-2">
        <StopMarker kind={kind} />
        <Text variant="label" color="textMuted" className="flex-1">
          {caption}
        </Text>
      </View>
      <Text variant="bodyStrong" selectable>
        {getFullAddress(stop)}
      </Text>
      <ContactRow
        name={stop.contactName}
        description={[stop.contactPhone, stop.contactEmail].filter(Boolean).join(' · ')}
        phone={stop.contactPhone}
      />
    </View>
  );
}

export function StopsSection({ mission }: { mission: Mission }) {
  return (
    <Section title="Route">
      <ListCard>
        <StopRow mission={mission} kind="pickup" />
        <StopRow mission={mission} kind="drop" />
        {mission.notes !== '' && (
          <View className="gap-1 py-4">
            <Text variant="label" color="textMuted">
              Notes for the driver
            </Text>
            <Text variant="label" selectable>
              {mission.notes}
            </Text>
          </View>
        )}
      </ListCard>
    </Section>
  );
}
