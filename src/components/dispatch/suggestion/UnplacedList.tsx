import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { getRouteName, type Mission, type UnplacedReason } from '@/domain';
import { Button, Icon, Text } from '@/src/components/ui';
import { formatShortDateTime } from '@/src/formatting/dates';
import { getTintStyle } from '@/src/theme/colors';
import type { PlanDraft } from './usePlanDraft';

const INITIAL_ROW_COUNT = 2;
const PAGE_SIZE = 10;

function describeReason(mission: Mission, reason: UnplacedReason | null): string {
  const { pickup, drop, earliestPickup, deadline } = mission;
  switch (reason) {
    case null:
      return 'You left it unassigned.';
    case 'window_too_short':
      return `The trip can’t be driven by ${formatShortDateTime(deadline, earliestPickup, drop)}.`;
    case 'no_driver':
      return 'No driver is available on this day.';
    case 'unreachable':
      return `No driver can reach ${pickup.locality} in time.`;
    case 'all_busy':
      return 'Every driver in reach is busy then.';
  }
}

interface UnplacedListProps {
  unplaced: PlanDraft['unplaced'];
  onSelect: (mission: Mission) => void;
}

export function UnplacedList({ unplaced, onSelect }: UnplacedListProps) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (unplaced.length === 0) return null;
  return (
    <View className="rounded-tile border px-3" style={getTintStyle('warning')}>
      {unplaced.slice(0, rowCount).map(({ mission, reason }) => (
        <Pressable
          key={mission.id}
          role="button"
          onPress={() => onSelect(mission)}
          className="min-h-12 flex-row items-center gap-3 py-1.5 active:opacity-70"
        >
          <Icon name="alert-circle" size={20} color="warning" />
          <View className="flex-1">
            <Text variant="labelStrong" color="warning" numberOfLines={2}>
              Not placed: {getRouteName(mission)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {describeReason(mission, reason)}
            </Text>
          </View>
          <Icon name="chevron-forward" size={16} />
        </Pressable>
      ))}
      {unplaced.length > rowCount && (
        <Button
          label={`${(unplaced.length - rowCount).toLocaleString()} more not placed`}
          variant="link"
          size="small"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
