import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Vehicle } from '@/domain';
import { EmptyState, QueryList, SearchField } from '@/src/components/ui';
import { usePagedDocuments } from '@/src/hooks/data/usePagedDocuments';
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue';
import { queryVehicles } from '@/src/store/queries/fleetQueries';
import { FleetFilterChip } from './FleetFilterChip';
import { getExistingFleetId, useFleetOwner, useFleets } from './fleetOptions';
import { VehicleCard } from './VehicleSummary';

interface VehicleListProps {
  organizationId: string;
  /** Chips beside the fleet filter. */
  actions?: ReactNode;
  onSelect: (vehicle: Vehicle) => void;
}

/** An organization's vehicles in service, with plate search and a fleet filter. */
export function VehicleList({ organizationId, actions, onSelect }: VehicleListProps) {
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText);
  const owner = useFleetOwner(organizationId);
  const fleets = useFleets(organizationId).data ?? [];
  const [selectedFleetId, setFleetId] = useState<string | null>(null);
  const fleetId = getExistingFleetId(fleets, selectedFleetId);
  const result = usePagedDocuments(queryVehicles(owner, { searchText, fleetId }));

  return (
    <QueryList
      result={result}
      subject="vehicles"
      header={
        <>
          <SearchField label="Search by plate" value={typedText} onChangeText={setTypedText} />
          <View className="flex-row flex-wrap gap-2">
            <FleetFilterChip fleets={fleets} fleetId={fleetId} onChange={setFleetId} />
            {actions}
          </View>
        </>
      }
      emptyState={
        searchText === '' ? (
          <EmptyState
            title="No vehicles yet"
            message="Add a vehicle to request a transfer for it."
          />
        ) : (
          <EmptyState
            icon="search-outline"
            title="No matching vehicles"
            message="Type the plate from its start. Spaces and dashes don’t matter."
          />
        )
      }
      renderItem={(vehicle) => (
        <VehicleCard
          vehicle={vehicle}
          caption={fleets.find(({ id }) => id === vehicle.fleetId)?.name}
          onPress={() => onSelect(vehicle)}
        />
      )}
    />
  );
}
