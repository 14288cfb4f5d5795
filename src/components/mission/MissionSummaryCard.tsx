import { View } from 'react-native';
import { getVehicleName, type Mission } from '@/domain';
import { Card, PlateBadge, Text } from '@/src/components/ui';
import { RouteSummary } from './RouteSummary';

export function MissionSummaryCard({ mission }: { mission: Mission }) {
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="bodyStrong" className="shrink">
          {getVehicleName(mission.vehicle)}
        </Text>
        <PlateBadge vehicle={mission.vehicle} />
      </View>
      <RouteSummary mission={mission} />
    </Card>
  );
}
