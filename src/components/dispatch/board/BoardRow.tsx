import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import {
  getRouteName,
  getVehicleName,
  hasStatus,
  STARTED_STATUSES,
  type Mission,
} from '../../../../domain';
import { formatRelativeDay, formatShortDateTime, formatTime } from '../../../formatting/dates';
import { StatusChip } from '../../mission/StatusChip';
import { Card, Text } from '../../ui';

function describeSchedule(mission: Mission): string {
  if (hasStatus(mission, STARTED_STATUSES)) return `Due ${formatShortDateTime(mission.deadline)}`;
  return `${formatRelativeDay(mission.earliestPickup)} ${formatTime(mission.earliestPickup)}`;
}

export const BoardRow = memo(function BoardRow({ mission }: { mission: Mission }) {
  const navigation = useNavigation();
  const { vehicle } = mission;
  return (
    <Card onPress={() => navigation.navigate('MissionDetail', { missionId: mission.id })}>
      <View className="gap-0.5">
        <View className="flex-row items-center gap-3">
          <Text variant="bodyStrong" className="flex-1" numberOfLines={2}>
            {getRouteName(mission)}
          </Text>
          <StatusChip status={mission.status} />
        </View>
        <Text variant="label" color="textSecondary" numberOfLines={1}>
          {vehicle.plate} · {getVehicleName(vehicle)}
        </Text>
        <Text variant="label" color="textMuted" numberOfLines={1}>
          {describeSchedule(mission)} · {mission.driverName ?? mission.clientOrgName}
        </Text>
      </View>
    </Card>
  );
});
