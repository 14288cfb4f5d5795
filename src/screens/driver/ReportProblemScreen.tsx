import { DriverMissionBoundary } from '@/src/components/driver/DriverMissionBoundary';
import { ProblemForm } from '@/src/components/driver/problem/ProblemForm';
import type { ScreenProps } from '@/src/navigation/Stack';

export function ReportProblemScreen({ route }: ScreenProps<'ReportProblem'>) {
  return (
    <DriverMissionBoundary missionId={route.params.missionId} title="Report a problem">
      {({ mission, records }) => <ProblemForm mission={mission} events={records.events} />}
    </DriverMissionBoundary>
  );
}
