import { View } from 'react-native';
import { MINUTE_MS, STOP_KIND_LABELS, type Mission, type StopKind } from '@/domain';
import { ContactRow } from '@/src/components/mission/ContactRow';
import { ListCard, Text } from '@/src/components/ui';
import { formatRelativeDay, formatTime } from '@/src/formatting/dates';
import { useNow } from '@/src/hooks/useNow';
import { MissionNotes } from './MissionNotes';

const MAX_TITLE_LENGTH = 48;

const STOP_TIMES = {
  pickup: { timeField: 'earliestPickup', preposition: 'from' },
  drop: { timeField: 'deadline', preposition: 'by' },
} as const;

export function StopDetails({ mission, kind }: { mission: Mission; kind: StopKind }) {
  const now = useNow(MINUTE_MS);
  const name = STOP_KIND_LABELS[kind];
  const { timeField, preposition } = STOP_TIMES[kind];
  const stop = mission[kind];
  const time = mission[timeField];

  return (
    <>
      <View className="gap-1">
        <Text variant="overline" color="textMuted">
          {`${name} · ${formatRelativeDay(time, now)} ${preposition} ${formatTime(time)}`}
        </Text>
        <Text variant={stop.address.length > MAX_TITLE_LENGTH ? 'bodyStrong' : 'title'} selectable>
          {stop.address}
        </Text>
        <Text variant="label" color="textMuted" numberOfLines={2}>
          {`${stop.locality} · ${mission.clientOrgName}`}
        </Text>
        {stop.precision === 'locality' && (
          <Text variant="label" color="warning">
            The pin marks the town. Navigation uses the address.
          </Text>
        )}
      </View>
      <ListCard>
        <ContactRow
          name={stop.contactName}
          description={`${name} contact`}
          phone={stop.contactPhone}
        />
        {mission.notes !== '' && <MissionNotes notes={mission.notes} />}
      </ListCard>
    </>
  );
}
