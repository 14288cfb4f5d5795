import { View } from 'react-native';
import { getRouteName, hasStatus, STARTED_STATUSES } from '@/domain';
import { Button, Card, Divider, IconText, PlateBadge, Text } from '@/src/components/ui';
import { useQueueCounts } from '@/src/hooks/driver/useQueueCounts';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { retryRequested } from '@/src/sync/actions';
import {
  selectRemovedMissions,
  type DriverMissionSummary,
} from '@/src/sync/missions/driverMissionSelectors';
import { resendRemovedWork } from '@/src/sync/missions/resolveConflicts';
import { selectHasUnsentWork } from '@/src/sync/outbox/outboxSelectors';
import { DispatchContact } from './DispatchContact';
import { CustodyNotice } from './InterruptionCard';

function UnsentWorkStatus() {
  const dispatch = useAppDispatch();
  const hasRefusals = useQueueCounts().refusedCount > 0;

  function sendAgain() {
    dispatch(resendRemovedWork());
    dispatch(retryRequested());
  }

  return (
    <>
      <IconText
        icon={hasRefusals ? 'alert-circle-outline' : 'cloud-upload-outline'}
        text={
          hasRefusals
            ? 'Some of your work can’t be sent without a new invite. It stays on this phone.'
            : 'Your photos and records are still being sent. Stay signed in until they’ve arrived.'
        }
      />
      <Button label="Try again now" variant="secondary" size="small" onPress={sendAgain} />
    </>
  );
}

function RemovedMissionCard({ summary: { mission, custody } }: { summary: DriverMissionSummary }) {
  const hasUnsentWork = useAppSelector((state) => selectHasUnsentWork(state, mission.id));
  const hasVehicle = custody !== null || hasStatus(mission, STARTED_STATUSES);
  if (!hasVehicle && !hasUnsentWork) return null;

  return (
    <Card accentColor="warning">
      <View className="flex-row flex-wrap items-center gap-3">
        <PlateBadge vehicle={mission.vehicle} />
        <Text variant="labelStrong" color="textSecondary" className="shrink">
          {getRouteName(mission)}
        </Text>
      </View>
      <View className="gap-1">
        <Text variant="bodyStrong">{`${mission.logisticsOrgName} removed you during this mission`}</Text>
        {custody?.reportState !== 'kept' && (
          <Text variant="label" color="textSecondary">
            Call dispatch before you drive on. You need a new invite to finish the mission.
          </Text>
        )}
      </View>
      {custody && <CustodyNotice custody={custody} />}
      {hasUnsentWork && <UnsentWorkStatus />}
      <View className="-mb-3">
        <Divider />
        <DispatchContact mission={mission} />
      </View>
    </Card>
  );
}

/** Tells a removed driver about each mission for which they have the vehicle or unsent work. */
export function RemovedDriverNotice() {
  const summaries = useAppSelector(selectRemovedMissions);
  return summaries.map((summary) => (
    <RemovedMissionCard key={summary.mission.id} summary={summary} />
  ));
}
