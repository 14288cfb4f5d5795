import { ScrollView } from 'react-native';
import { hasUnacknowledgedChanges } from '@/domain';
import type { DriverMission } from '@/src/sync/missions/driverMissionSelectors';
import { ChangeCard } from '../ChangeCard';
import { findOtherCustodyReport, OtherCustodyNotice } from '../OtherCustodyNotice';
import { getCurrentProblems, ProblemStatus } from '../problem/ProblemStatus';

export function hasMissionAlerts({ mission, records }: DriverMission): boolean {
  return (
    getCurrentProblems(mission, records.events).length > 0 ||
    hasUnacknowledgedChanges(mission) ||
    findOtherCustodyReport(mission) !== undefined
  );
}

/** What comes before any step: another driver's custody, the newest problem and the unread changes. */
export function MissionAlerts({ driverMission }: { driverMission: DriverMission }) {
  if (!hasMissionAlerts(driverMission)) return null;
  const { mission, records } = driverMission;
  const [problem] = getCurrentProblems(mission, records.events);

  return (
    <ScrollView className="max-h-[35%] grow-0" contentContainerClassName="gap-2 px-4 pb-2.5">
      <OtherCustodyNotice mission={mission} />
      {problem && <ProblemStatus problem={problem} />}
      <ChangeCard summary={driverMission} />
    </ScrollView>
  );
}
