import { ScrollView } from 'react-native';
import { hasUnacknowledgedChanges } from '@/domain';
import type { DriverMission } from '@/src/sync/missions/driverMissionSelectors';
import { ChangeCard } from '../ChangeCard';
import { getCurrentProblems, ProblemStatus } from '../problem/ProblemStatus';

/** What comes before any step: the newest problem, and the changes that the driver has not read. */
export function MissionAlerts({ driverMission }: { driverMission: DriverMission }) {
  const { mission, records } = driverMission;
  const [problem] = getCurrentProblems(mission, records.events);
  if (!problem && !hasUnacknowledgedChanges(mission)) return null;

  return (
    <ScrollView className="max-h-[35%] grow-0" contentContainerClassName="gap-2 px-4 pb-2.5">
      {problem && <ProblemStatus problem={problem} />}
      <ChangeCard summary={driverMission} />
    </ScrollView>
  );
}
