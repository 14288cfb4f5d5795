import { Pressable, View } from 'react-native';
import type { VehicleState } from '@/domain';
import { Text } from '@/src/components/ui';
import { useDocumentCount } from '@/src/hooks/data/documentHooks';
import { queryVehicleCount, type FleetOwner } from '@/src/store/queries/fleetQueries';

const TILES = [
  { state: null, label: 'All', color: 'text' },
  { state: 'in_transit', label: 'In transit', color: 'accent' },
  { state: 'booked', label: 'Booked', color: 'periwinkle' },
  { state: 'parked', label: 'Parked', color: 'textSecondary' },
] as const;

interface VehicleStateTilesProps {
  owner: FleetOwner;
  fleetId: string | null;
  value: VehicleState | null;
  /** The counts are fetched again when this value changes. */
  refreshKey: string;
  onChange: (state: VehicleState | null) => void;
}

function StateTile({
  tile,
  owner,
  fleetId,
  value,
  refreshKey,
  onChange,
}: VehicleStateTilesProps & { tile: (typeof TILES)[number] }) {
  const { state, label, color } = tile;
  const query = queryVehicleCount(owner, { fleetId, state });
  const count = useDocumentCount(query, refreshKey);
  const countText =
    count === query.limit ? `${(count - 1).toLocaleString()}+` : (count?.toLocaleString() ?? '–');
  const isSelected = state === value;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${label}: ${countText}`}
      onPress={() => onChange(state)}
      className={`min-w-[19%] grow rounded-field border px-2.5 py-2 active:opacity-70 ${isSelected ? 'border-accent bg-selected' : 'border-card bg-card'}`}
    >
      <Text variant="heading" color={color}>
        {countText}
      </Text>
      <Text variant="caption" color={isSelected ? 'text' : 'textMuted'}>
        {label}
      </Text>
    </Pressable>
  );
}

/** Counts the vehicles in each state, and filters the list by one. */
export function VehicleStateTiles(props: VehicleStateTilesProps) {
  return (
    <View role="radiogroup" aria-label="Show" className="flex-row flex-wrap gap-1.5">
      {TILES.map((tile) => (
        <StateTile key={tile.label} {...props} tile={tile} />
      ))}
    </View>
  );
}
