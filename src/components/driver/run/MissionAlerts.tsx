import { ScrollView } from 'react-native';
import { hasStatus, hasUnacknowledgedChanges, isCustodyAction, type Mission } from '@/domain';
import { IconButton } from '@/src/components/ui';
import { useAppDispatch } from '@/src/hooks/useStore';
import { hideAlert } from '@/src/sync/actions';
import type { DriverMission } from '@/src/sync/missions/driverMissionSelectors';
import { AlertCard } from '../AlertCard';
import { ChangeCard } from '../ChangeCard';
import { findOtherCustodyReport, OtherCustodyNotice } from '../OtherCustodyNotice';
import { getCurrentProblems, ProblemStatus } from '../problem/ProblemStatus';

/** Returns who last had the vehicle, if the current driver has to collect it from them. */
function findTakeover(mission: Mission) {
  if (!hasStatus(mission, ['picked_up', 'in_transit'])) return undefined;
  const lastChange = mission.statusHistory.findLast(({ action }) => isCustodyAction(action));
  if (!lastChange || lastChange.actorId === mission.driverId) return undefined;
  return { id: `takeover/${mission.assignmentId}`, driverName: lastChange.actorName };
}

function getAlerts({ mission, records, hiddenAlertIds }: DriverMission) {
  const takeover = findTakeover(mission);
  return {
    custodyReport: findOtherCustodyReport(mission),
    takeover: takeover && !hiddenAlertIds.includes(takeover.id) ? takeover : undefined,
    problem: getCurrentProblems(mission, records.events).find(
      ({ reply }) => !reply || !hiddenAlertIds.includes(reply.id),
    ),
    hasChanges: hasUnacknowledgedChanges(mission),
  };
}

export function hasMissionAlerts(driverMission: DriverMission): boolean {
  return Object.values(getAlerts(driverMission)).some(Boolean);
}

/** What the driver must read before any step. */
export function MissionAlerts({ driverMission }: { driverMission: DriverMission }) {
  const dispatch = useAppDispatch();
  const { mission } = driverMission;
  const { takeover, problem } = getAlerts(driverMission);
  if (!hasMissionAlerts(driverMission)) return null;

  function renderHideButton(alertId: string) {
    return (
      <IconButton
        icon="close"
        label="Hide this message"
        onPress={() => dispatch(hideAlert(mission.id, alertId))}
      />
    );
  }

  return (
    <ScrollView className="max-h-[35%] grow-0" contentContainerClassName="gap-2 px-4 pb-2.5">
      <OtherCustodyNotice mission={mission} />
      {takeover && (
        <AlertCard
          color="warning"
          icon="swap-horizontal"
          title="Collect the car first"
          message={`${takeover.driverName} already picked it up. Ask dispatch where it is now.`}
          trailing={renderHideButton(takeover.id)}
        />
      )}
      {problem && (
        <ProblemStatus
          problem={problem}
          replyControl={problem.reply && renderHideButton(problem.reply.id)}
        />
      )}
      <ChangeCard summary={driverMission} />
    </ScrollView>
  );
}
