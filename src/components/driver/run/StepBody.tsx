import { STEPS } from '@/domain';
import type { DriverMission } from '@/src/sync/missions/driverMissionSelectors';
import { CompleteStep } from './CompleteStep';
import { InspectionStep } from './InspectionStep';
import { NavigationStep } from './NavigationStep';
import { SignaturesStep } from './SignaturesStep';
import { StartTransferStep } from './StartTransferStep';

interface StepBodyProps extends Pick<DriverMission, 'mission' | 'records' | 'expenses'> {
  step: number;
}

export function StepBody({ step, mission, records, expenses }: StepBodyProps) {
  switch (step) {
    case STEPS.departureInspection:
      return <InspectionStep mission={mission} records={records} kind="departure" />;
    case STEPS.startTransfer:
      return <StartTransferStep mission={mission} records={records} />;
    case STEPS.dropNavigation:
      return <NavigationStep mission={mission} kind="drop" />;
    case STEPS.arrivalInspection:
      return <InspectionStep mission={mission} records={records} kind="arrival" />;
    case STEPS.signatures:
      return <SignaturesStep mission={mission} records={records} />;
    case STEPS.complete:
      return <CompleteStep mission={mission} records={records} expenses={expenses} />;
    default:
      return <NavigationStep mission={mission} kind="pickup" />;
  }
}
