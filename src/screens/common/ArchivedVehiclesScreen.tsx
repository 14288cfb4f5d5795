import { useFleetOwner } from '@/src/components/fleet/fleetOptions';
import { VehicleRow } from '@/src/components/fleet/VehicleRow';
import { EmptyState, NavHeader, QueryList, Screen } from '@/src/components/ui';
import { usePagedDocuments } from '@/src/hooks/data/usePagedDocuments';
import type { ScreenProps } from '@/src/navigation/Stack';
import { queryArchivedVehicles } from '@/src/store/queries/fleetQueries';

export function ArchivedVehiclesScreen({ navigation, route }: ScreenProps<'ArchivedVehicles'>) {
  const owner = useFleetOwner(route.params.organizationId);
  const result = usePagedDocuments(queryArchivedVehicles(owner));

  return (
    <Screen header={<NavHeader title="Archived vehicles" />} isScrollable={false}>
      <QueryList
        result={result}
        isCompact
        subject="archived vehicles"
        emptyState={
          <EmptyState
            icon="archive-outline"
            title="Nothing archived"
            message="Archive a vehicle from its page when it leaves your fleet."
          />
        }
        renderItem={(vehicle) => (
          <VehicleRow
            vehicle={vehicle}
            onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
          />
        )}
      />
    </Screen>
  );
}
