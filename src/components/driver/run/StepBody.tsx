import { STEPS } from '@/domain';
import type { DriverMission } from '@/src/sync/missions/driverMissionSelectors';
import { CompleteStep } from './CompleteStep';
import { InspectionStep } from './InspectionStep';
import { NavigationStep } from './NavigationStep';
import { SignaturesStep } from './SignaturesStep';
import { StartTransferStep } from './StartTransferStep';

interface StepBodyProps {
  driverMission: DriverMission;
  step: number;
}

export function StepBody({ driverMission, step }: StepBodyProps) {
  const { mission, records, expenses } = driverMission;
  switch (step) {
    case STEPS.departureInspection:
      return <InspectionStep mission={mission} records={records} kind="departure" />;
    case STEPS.startTransfer:
      return <StartTransferStep mission={mission} records={records} />;
    case STEPS.dropNavigation:
      return <NavigationStep driverMission={driverMission} kind="drop" />;
    case STEPS.arrivalInspection:
      return <InspectionStep mission={mission} records={records} kind="arrival" />;
    case STEPS.signatures:
      return <SignaturesStep mission={mission} records={records} />;
    case STEPS.complete:
      return <CompleteStep mission={mission} records={records} expenses={expenses} />;
    default:
      return <NavigationStep driverMission={driverMission} kind="pickup" />;
  }
}
