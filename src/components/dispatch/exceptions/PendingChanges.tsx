import type { Mission } from '@/domain';
import { ChangeList } from '@/src/components/mission/ChangeList';
import { Text } from '@/src/components/ui';
import { describeChanges } from '@/src/formatting/requestChanges';

/** What the driver has not acknowledged. `pendingChanges` omits the fee, so it is empty if only that changed. */
export function PendingChanges({ mission }: { mission: Mission }) {
  const changes = describeChanges(mission, mission.pendingChanges);
  if (changes.length > 0) return <ChangeList changes={changes} />;
  return (
    <Text variant="label" color="textSecondary">
      The fee has changed.
    </Text>
  );
}
