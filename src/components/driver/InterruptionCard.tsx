import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  CLOSURE_OUTCOME_LABELS,
  CUSTODY_ACTION_LABELS,
  formatMoney,
  getFullAddress,
  getRouteName,
  getVehicleName,
  type MissionClosure,
  type MissionPrice,
} from '@/domain';
import { ChangeList } from '@/src/components/mission/ChangeList';
import {
  Button,
  Card,
  DetailRow,
  Divider,
  formatDraftList,
  Notice,
  Pill,
  PlateBadge,
  Text,
  useOverlays,
} from '@/src/components/ui';
import { describeChanges } from '@/src/formatting/requestChanges';
import { useOpenDrafts } from '@/src/hooks/driver/useDraft';
import { useAppDispatch } from '@/src/hooks/useStore';
import { dismissMission } from '@/src/sync/actions';
import type { DriverMissionSummary } from '@/src/sync/missions/driverMissionSelectors';
import { isUnsent, type CustodyCommand } from '@/src/sync/outbox/command';
import type { Interruption } from '@/src/sync/outbox/storedMission';
import { DispatchContact } from './DispatchContact';

const INTERRUPTION_TEXTS = {
  cancelled: { label: 'Cancelled', color: 'danger', message: 'This mission was cancelled.' },
  changed: {
    label: 'On hold',
    color: 'warning',
    message: 'This mission was changed while you worked on it.',
  },
  closed: { label: 'Ended', color: 'warning', message: 'Dispatch has ended this mission.' },
  reassigned: {
    label: 'Reassigned',
    color: 'danger',
    message: 'This mission is no longer assigned to you.',
  },
  removed: {
    label: 'Withdrawn',
    color: 'danger',
    message: 'You no longer have access to this mission.',
  },
} as const;

/** Where the report stands that tells dispatch about the driver's refused work. */
export function CustodyNotice({ custody }: { custody: CustodyCommand }) {
  const deed = CUSTODY_ACTION_LABELS[custody.action];
  if (custody.reportState === 'kept') {
    return (
      <Notice
        color="accent"
        icon="information-circle"
        title="Dispatch has ended your part"
        message="Your photos, signatures and expenses stay on the record. Ask dispatch what to do with the car if you still have it."
      />
    );
  }
  if (isUnsent(custody)) {
    return (
      <Notice
        color="warning"
        icon="cloud-upload"
        title={`Telling dispatch that you ${deed}`}
        message="Your work is saved on this phone. Keep Keyroute open while you have signal."
      />
    );
  }
  return (
    <Notice
      color="accent"
      icon="hourglass"
      title={`Dispatch knows that you ${deed}`}
      message="Nothing is lost. If they accept your work, this mission carries on by itself."
    />
  );
}

interface ClosureDetailsProps {
  closure: MissionClosure;
  /** `null` until it has been read again, because closing replaces the agreed fee. */
  price: MissionPrice | null;
}

function ClosureDetails({ closure, price }: ClosureDetailsProps) {
  return (
    <>
      <DetailRow label="Outcome" value={CLOSURE_OUTCOME_LABELS[closure.outcome]} />
      <DetailRow label="The car is at" value={getFullAddress(closure.place)} />
      <DetailRow label="Your pay" value={price && formatMoney(price.priceCents, price.currency)} />
    </>
  );
}

interface InterruptionCardProps {
  summary: DriverMissionSummary;
  interruption: Interruption;
  onDismissed?: () => void;
}

export function InterruptionCard({ summary, interruption, onDismissed }: InterruptionCardProps) {
  const { mission, price, isPriceCurrent, custody } = summary;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  const drafts = useOpenDrafts(mission.id);
  const { label, color, message } = INTERRUPTION_TEXTS[interruption];
  const reason = {
    cancelled: mission.cancelReason,
    changed: null,
    closed: mission.closure?.reason,
    reassigned: mission.statusHistory.findLast(
      ({ action }) => action === 'reassign' || action === 'restore',
    )?.reason,
    removed: null,
  }[interruption];

  async function dismissIfConfirmed() {
    const isConfirmed =
      drafts.length === 0 ||
      (await confirm({
        title: 'Discard what you haven’t saved?',
        message: `You haven’t finished ${formatDraftList(drafts)}. Dismissing deletes what you entered there.`,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep it',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    dispatch(dismissMission(mission.id));
    onDismissed?.();
  }

  return (
    <Card accentColor={color}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <PlateBadge vehicle={mission.vehicle} />
        <Pill
          label={label}
          color={color}
          icon={color === 'danger' ? 'close-circle' : 'pause-circle'}
        />
      </View>
      <View>
        <Text variant="bodyStrong">{message}</Text>
        <Text variant="label" color="textMuted">
          {`${mission.reference} · ${getVehicleName(mission.vehicle)} · ${getRouteName(mission)}`}
        </Text>
      </View>
      {reason ? <Text variant="label">{`“${reason}”`}</Text> : null}
      {interruption === 'changed' && (
        <ChangeList changes={describeChanges(mission, mission.pendingChanges)} />
      )}
      {interruption === 'closed' && mission.closure && (
        <ClosureDetails closure={mission.closure} price={isPriceCurrent ? price : null} />
      )}
      {custody && <CustodyNotice custody={custody} />}
      {!custody && interruption !== 'closed' && (
        <Text variant="label" color="textSecondary">
          If you already have the vehicle, call dispatch before you drive on.
        </Text>
      )}
      <View className="-mb-2">
        <Divider />
        <DispatchContact mission={mission} />
      </View>
      <View className="flex-row gap-2">
        {interruption !== 'removed' && (
          <Button
            label="Expenses"
            variant="secondary"
            size="small"
            className="flex-1"
            onPress={() => navigation.navigate('Expenses', { missionId: mission.id })}
          />
        )}
        {interruption !== 'changed' && (
          <Button
            label="Dismiss"
            variant="secondary"
            size="small"
            className="flex-1"
            onPress={dismissIfConfirmed}
          />
        )}
      </View>
    </Card>
  );
}
