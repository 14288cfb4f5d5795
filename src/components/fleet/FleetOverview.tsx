import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActionBar, Button, Chip, Screen } from '@/src/components/ui';
import { useActiveRole } from '@/src/hooks/useSession';
import { VehicleList } from './VehicleList';

interface FleetOverviewProps {
  organizationId: string;
  header: ReactNode;
}

/** The body of the client's Fleet tab, which a dispatcher opens as a stacked screen. */
export function FleetOverview({ organizationId, header }: FleetOverviewProps) {
  const navigation = useNavigation();
  const isAdmin = useActiveRole().membership.role === 'admin';

  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        <ActionBar variant="plain">
          <Button
            label="Add vehicle"
            icon="add"
            onPress={() => navigation.navigate('VehicleForm', { organizationId })}
          />
        </ActionBar>
      }
    >
      <VehicleList
        organizationId={organizationId}
        onSelect={({ id }) => navigation.navigate('VehicleDetail', { vehicleId: id })}
        actions={
          isAdmin && (
            <Chip
              label="Manage and import"
              icon="albums-outline"
              isSelected={false}
              onPress={() => navigation.navigate('ManageFleets', { organizationId })}
            />
          )
        }
      />
    </Screen>
  );
}
