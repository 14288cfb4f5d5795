import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getVehicleName, type Mission } from '@/domain';
import { Card, PlateBadge, Text } from '@/src/components/ui';
import type { ColorName } from '@/src/theme/colors';
import { RouteSummary, type StopTime } from './RouteSummary';
import { StatusChip } from './StatusChip';

interface MissionCardProps {
  mission: Mission;
  /** Defaults to the mission's status. */
  badge?: ReactNode;
  /** The text beside the vehicle's name. Defaults to the mission's reference. */
  caption?: string;
  dropTime?: StopTime;
  accentColor?: ColorName;
  onPress?: () => void;
}

export function MissionCard({
  mission,
  badge = <StatusChip status={mission.status} />,
  caption = mission.reference,
  dropTime,
  accentColor,
  onPress,
}: MissionCardProps) {
  return (
    <Card accentColor={accentColor} onPress={onPress}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <PlateBadge vehicle={mission.vehicle} />
        {badge}
      </View>
      <View className="gap-2">
        <View className="flex-row items-center gap-3">
          <Text variant="bodyStrong" className="flex-1" numberOfLines={2}>
            {getVehicleName(mission.vehicle)}
          </Text>
          <Text variant="label" color="textMuted" className="max-w-[45%]" numberOfLines={1}>
            {caption}
          </Text>
        </View>
        <RouteSummary mission={mission} dropTime={dropTime} />
      </View>
    </Card>
  );
}
