import type { Fleet } from '@/domain';
import { FilterChip } from '@/src/components/ui';
import { toFleetOptions } from './fleetOptions';

const ALL_FLEETS = { value: null, label: 'All fleets' };

interface FleetFilterChipProps {
  fleets: readonly Fleet[];
  fleetId: string | null;
  onChange: (fleetId: string | null) => void;
}

export function FleetFilterChip({ fleets, fleetId, onChange }: FleetFilterChipProps) {
  return (
    <FilterChip
      label="Fleet"
      summary={fleets.find(({ id }) => id === fleetId)?.name ?? ALL_FLEETS.label}
      isFiltering={fleetId !== null}
      options={[ALL_FLEETS, ...toFleetOptions(fleets)]}
      value={fleetId}
      onChange={onChange}
    />
  );
}
