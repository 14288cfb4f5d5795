import { DriverMissionBoundary } from '../../components/driver/DriverMissionBoundary';
import { ProblemForm } from '../../components/problem/ProblemForm';
import type { ScreenProps } from '../../navigation/Stack';

export function ReportProblemScreen({ route }: ScreenProps<'ReportProblem'>) {
  return (
    <DriverMissionBoundary missionId={route.params.missionId} title="Report a problem">
      {({ mission, records }) => <ProblemForm mission={mission} events={records.events} />}
    </DriverMissionBoundary>
  );
}
