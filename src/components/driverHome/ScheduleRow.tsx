import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { formatMoneyShort, getRouteName, getVehicleName } from '../../../domain';
import { formatDay, formatShortDateTime, formatTime } from '../../formatting/dates';
import type { DriverMissionSummary } from '../../sync/missions/driverMissionSelectors';
import { Text } from '../ui';

interface ScheduleRowProps extends Pick<DriverMissionSummary, 'mission' | 'price'> {
  isOverdue: boolean;
}

export function ScheduleRow({ mission, price, isOverdue }: ScheduleRowProps) {
  const navigation = useNavigation();
  const borderClass = isOverdue ? 'border-danger/50' : 'border-border';
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('MissionRun', { missionId: mission.id })}
      className={`min-h-16 flex-row items-center gap-3 rounded-tile border bg-card px-4 py-3 active:opacity-70 ${borderClass}`}
    >
      <View className="min-w-[52px]">
        <Text variant="bodyStrong">{formatTime(mission.earliestPickup)}</Text>
        <Text variant="caption" color="textMuted">
          {formatDay(mission.earliestPickup)}
        </Text>
      </View>
      <View className="w-px self-stretch bg-border" />
      <View className="flex-1">
        <View className="flex-row gap-2">
          <Text variant="bodyStrong" className="flex-1" numberOfLines={2}>
            {getRouteName(mission)}
          </Text>
          {price && (
            <Text variant="bodyStrong">{formatMoneyShort(price.priceCents, price.currency)}</Text>
          )}
        </View>
        <Text variant="label" color="textMuted" numberOfLines={2}>
          {`${mission.vehicle.plate} · ${getVehicleName(mission.vehicle)}`}
        </Text>
        {isOverdue && (
          <Text variant="labelStrong" color="danger">
            {`Was due ${formatShortDateTime(mission.deadline)}`}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
