import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Vehicle, VehicleState } from '@/domain';
import { EmptyState, QueryList, SearchField } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { usePagedDocuments } from '@/src/hooks/data/usePagedDocuments';
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue';
import { useServices } from '@/src/hooks/useServices';
import { queryVehicles } from '@/src/store/queries/fleetQueries';
import { FleetFilterChip } from './FleetFilterChip';
import { getExistingFleetId, useFleetOwner, useFleets } from './fleetOptions';
import { VehicleRow } from './VehicleRow';
import { VehicleStateTiles } from './VehicleStateTiles';

/** Version 1 vehicles have no activity. The server derives it once, when a list first shows one. */
function useActivityMigration(organizationId: string, vehicles: readonly Vehicle[]) {
  const { errorReporter } = useServices();
  const refreshVehicles = useCallable('refreshVehicles');
  const isMigrationNeeded = vehicles.some(({ state }) => state === null);
  const startMigration = useEffectEvent(() => {
    refreshVehicles({ organizationId }).catch((error: unknown) =>
      errorReporter.reportError(error, 'refreshVehicles'),
    );
  });
  useEffect(() => {
    if (isMigrationNeeded) startMigration();
  }, [isMigrationNeeded]);
}

interface NoVehiclesProps {
  searchText: string;
  isFiltered: boolean;
  action: ReactNode;
}

function NoVehicles({ searchText, isFiltered, action }: NoVehiclesProps) {
  if (searchText !== '') {
    return (
      <EmptyState
        icon="search-outline"
        title="No matching vehicles"
        message="Type the plate from its start or, without a plate, the last six characters of the VIN."
      />
    );
  }
  if (isFiltered) {
    return (
      <EmptyState
        icon="filter-outline"
        title="No vehicles here"
        message="Change the filter to see the others."
      />
    );
  }
  return (
    <EmptyState title="No vehicles yet" message="Add a vehicle to request a transfer for it.">
      {action}
    </EmptyState>
  );
}

interface VehicleListProps {
  organizationId: string;
  hasStateTiles?: boolean;
  /** Offered while the organization has no vehicles. */
  emptyAction?: ReactNode;
  onSelect: (vehicle: Vehicle) => void;
}

/** An organization's vehicles in service, with plate search and a fleet filter. */
export function VehicleList({
  organizationId,
  hasStateTiles = false,
  emptyAction,
  onSelect,
}: VehicleListProps) {
  const [typedText, setTypedText] = useState('');
  const [state, setState] = useState<VehicleState | null>(null);
  const [selectedFleetId, setFleetId] = useState<string | null>(null);
  const searchText = useDebouncedValue(typedText);
  const owner = useFleetOwner(organizationId);
  const fleets = useFleets(organizationId).data ?? [];
  const fleetId = getExistingFleetId(fleets, selectedFleetId);
  const result = usePagedDocuments(queryVehicles(owner, { searchText, fleetId, state }));
  const vehicles = result.data ?? [];
  useActivityMigration(organizationId, vehicles);

  return (
    <QueryList
      result={result}
      subject="vehicles"
      isCompact
      header={
        <>
          {hasStateTiles && (
            <VehicleStateTiles
              owner={owner}
              fleetId={fleetId}
              value={state}
              refreshKey={vehicles.map((vehicle) => vehicle.id + vehicle.state).join()}
              onChange={setState}
            />
          )}
          <View className="flex-row flex-wrap items-center gap-2">
            <View className="min-w-[50%] flex-1">
              <SearchField label="Search by plate" value={typedText} onChangeText={setTypedText} />
            </View>
            {(fleets.length > 1 || fleetId !== null) && (
              <FleetFilterChip fleets={fleets} fleetId={fleetId} onChange={setFleetId} />
            )}
          </View>
        </>
      }
      emptyState={
        <NoVehicles
          searchText={searchText}
          isFiltered={state !== null || fleetId !== null}
          action={emptyAction}
        />
      }
      renderItem={(vehicle) => <VehicleRow vehicle={vehicle} onPress={() => onSelect(vehicle)} />}
    />
  );
}
