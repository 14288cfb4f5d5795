import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { getVehicleName } from '@/domain';
import { MissionCard } from '@/src/components/mission/MissionCard';
import { IconButton, ListCard, ListRow, Pill, usePhoneCall } from '@/src/components/ui';
import { formatDuration, formatShortDateTime } from '@/src/formatting/dates';
import { ATTENTION_STYLES } from '../attentionStyles';
import type { Attention } from './getBoardItems';

function describeAttention({ mission, reason, staleSince }: Attention, now: number): string {
  const { label } = ATTENTION_STYLES[reason];
  const timeToPickupMs = mission.earliestPickup - now;
  switch (reason) {
    case 'unassigned':
    case 'unaccepted':
      return `${label} · pickup ${timeToPickupMs > 0 ? `in ${formatDuration(timeToPickupMs)}` : 'due'}`;
    case 'late':
      return `${label} by ${formatDuration(now - mission.deadline)}`;
    case 'stale_position':
      return `${label} since ${formatShortDateTime(staleSince ?? now)}`;
    default:
      return label;
  }
}

export function AttentionCard({ attention, now }: { attention: Attention; now: number }) {
  const navigation = useNavigation();
  const callPhone = usePhoneCall();
  const { mission, reason } = attention;
  const { driverName, driverPhone } = mission;
  const style = ATTENTION_STYLES[reason];
  const label = describeAttention(attention, now);
  const openDetail = () => navigation.navigate('MissionDetail', { missionId: mission.id });

  if (reason !== 'stale_position') {
    return (
      <MissionCard
        mission={mission}
        badge={<Pill {...style} label={label} />}
        caption={driverName ?? mission.clientOrgName}
        accentColor={style.color}
        onPress={openDetail}
      />
    );
  }
  return (
    <ListCard>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <ListRow
            title={`${driverName} · ${getVehicleName(mission.vehicle)}`}
            subtitle={label}
            subtitleColor={style.color}
            trailing={null}
            onPress={openDetail}
          />
        </View>
        {driverPhone !== null && (
          <IconButton
            icon="call"
            label={`Call ${driverName}`}
            onPress={() => callPhone(driverPhone)}
          />
        )}
      </View>
    </ListCard>
  );
}
