import {
  formatMoneyShort,
  hasUnacknowledgedChanges,
  type ChangeDescription,
  type FeeChange,
} from '@/domain';
import { ChangeList } from '@/src/components/mission/ChangeList';
import { Button, Text } from '@/src/components/ui';
import { describeChanges } from '@/src/formatting/requestChanges';
import { useAppDispatch } from '@/src/hooks/useStore';
import { acknowledgeChanges } from '@/src/sync/actions';
import type { DriverMissionSummary } from '@/src/sync/missions/driverMissionSelectors';
import { AlertCard } from './AlertCard';

function describeFeeChanges(
  feeChanges: readonly FeeChange[],
  currency: string,
): ChangeDescription[] {
  const [firstChange] = feeChanges;
  const lastChange = feeChanges.at(-1);
  if (!firstChange || !lastChange) return [];
  return [
    {
      label: 'Your fee',
      previousText: formatMoneyShort(firstChange.previousPriceCents, currency),
      newText: formatMoneyShort(lastChange.priceCents, currency),
    },
  ];
}

/** The old and new values that the driver has not confirmed. Accepting an offer confirms them. */
export function ChangeCard({ summary }: { summary: DriverMissionSummary }) {
  const dispatch = useAppDispatch();
  const { mission, price, isPriceCurrent } = summary;
  const feeChanges = (price?.feeChanges ?? []).filter(
    ({ revision }) => revision > mission.acknowledgedRevision,
  );
  const changes = [
    ...describeChanges(mission, mission.pendingChanges),
    ...describeFeeChanges(feeChanges, price?.currency ?? mission.currency),
  ];
  const isOffer = mission.status === 'assigned';
  const isVisible = changes.length > 0 || (isPriceCurrent && !isOffer);
  if (!hasUnacknowledgedChanges(mission) || !isVisible) return null;

  // Until the fee has been read again, a later revision may be a change of it that is not shown.
  const shownRevision = isPriceCurrent
    ? mission.revision
    : Math.max(...[...mission.pendingChanges, ...feeChanges].map(({ revision }) => revision));
  const feeReason = feeChanges.at(-1)?.reason;

  return (
    <AlertCard
      color="warning"
      icon="notifications"
      title={isOffer ? 'Changed since it was offered' : 'Changed by dispatch'}
      message={changes.length === 0 ? 'The route, times and fee are as you know them.' : undefined}
      trailing={
        !isOffer && (
          <Button
            label="Got it"
            variant="warning"
            size="small"
            onPress={() => dispatch(acknowledgeChanges(mission, shownRevision))}
          />
        )
      }
    >
      {changes.length > 0 && <ChangeList changes={changes} />}
      {feeReason ? <Text variant="label" color="textSecondary">{`“${feeReason}”`}</Text> : null}
    </AlertCard>
  );
}
