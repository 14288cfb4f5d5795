import { EmptyState, NavHeader, QueryList, Screen } from '../../components/ui';
import { VehicleCard } from '../../components/vehicle/VehicleCard';
import { usePagedDocuments } from '../../hooks/data/usePagedDocuments';
import { useFleetOwner } from '../../hooks/useFleets';
import type { ScreenProps } from '../../navigation/Stack';
import { queryArchivedVehicles } from '../../store/queries/fleetQueries';

export function ArchivedVehiclesScreen({ navigation, route }: ScreenProps<'ArchivedVehicles'>) {
  const owner = useFleetOwner(route.params.organizationId);
  const result = usePagedDocuments(queryArchivedVehicles(owner));

  return (
    <Screen header={<NavHeader title="Archived vehicles" />} isScrollable={false}>
      <QueryList
        result={result}
        subject="archived vehicles"
        emptyState={
          <EmptyState
            icon="archive-outline"
            title="Nothing archived"
            message="Archive a vehicle from its page when it leaves your fleet."
          />
        }
        renderItem={(vehicle) => (
          <VehicleCard
            vehicle={vehicle}
            onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
          />
        )}
      />
    </Screen>
  );
}
