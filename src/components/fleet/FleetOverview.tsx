import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton, Screen } from '@/src/components/ui';
import { useActiveRole } from '@/src/hooks/useSession';
import { VehicleList } from './VehicleList';

interface FleetOverviewProps {
  organizationId: string;
  renderHeader: (actions: ReactNode) => ReactNode;
}

/** The body of the client's Fleet tab, which a dispatcher opens as a stacked screen. */
export function FleetOverview({ organizationId, renderHeader }: FleetOverviewProps) {
  const navigation = useNavigation();
  const isAdmin = useActiveRole().membership.role === 'admin';
  const actions = (
    <View className="flex-row gap-2">
      {isAdmin && (
        <IconButton
          icon="albums-outline"
          label="Manage and import"
          onPress={() => navigation.navigate('ManageFleets', { organizationId })}
        />
      )}
      <IconButton
        icon="add"
        color="accent"
        label="Add vehicle"
        onPress={() => navigation.navigate('VehicleForm', { organizationId })}
      />
    </View>
  );

  return (
    <Screen header={renderHeader(actions)} isScrollable={false}>
      <VehicleList
        organizationId={organizationId}
        hasStateTiles
        emptyAction={
          isAdmin && (
            <Button
              label="Import a list"
              icon="document-text-outline"
              variant="secondary"
              size="small"
              onPress={() => navigation.navigate('ImportVehicles', { organizationId })}
            />
          )
        }
        onSelect={({ id }) => navigation.navigate('VehicleDetail', { vehicleId: id })}
      />
    </Screen>
  );
}
