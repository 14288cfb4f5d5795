import { STEPS } from '../../../domain';
import { DriverMissionBoundary } from '../../components/driver/DriverMissionBoundary';
import { OfferCard } from '../../components/driverHome/OfferCard';
import { CompleteStep } from '../../components/missionRun/CompleteStep';
import { InspectionStep } from '../../components/missionRun/InspectionStep';
import { MissionFinished } from '../../components/missionRun/MissionFinished';
import { MissionInterrupted } from '../../components/missionRun/MissionInterrupted';
import { NavigationStep } from '../../components/missionRun/NavigationStep';
import { SignaturesStep } from '../../components/missionRun/SignaturesStep';
import { StartTransferStep } from '../../components/missionRun/StartTransferStep';
import { StepHeader } from '../../components/missionRun/StepHeader';
import { NavHeader, Screen, ScreenFrame } from '../../components/ui';
import type { ScreenProps } from '../../navigation/Stack';
import type { DriverMission } from '../../sync/missions/driverMissionSelectors';

function renderCurrentStep({ mission, records, expenses, currentStep }: DriverMission) {
  switch (currentStep) {
    case STEPS.departureInspection:
      return <InspectionStep mission={mission} records={records} kind="departure" />;
    case STEPS.startTransfer:
      return <StartTransferStep mission={mission} />;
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

function renderMission(driverMission: DriverMission) {
  const { mission, price, currentStep, interruption } = driverMission;
  if (interruption) return <MissionInterrupted mission={mission} interruption={interruption} />;
  if (mission.status === 'completed') return <MissionFinished mission={mission} />;
  // Dispatch can take a mission away and offer it again while this screen is open.
  if (mission.status === 'assigned') {
    return (
      <Screen header={<NavHeader title="New offer" />}>
        <OfferCard mission={mission} price={price} />
      </Screen>
    );
  }

  const step = Math.max(currentStep, STEPS.pickupNavigation);
  return (
    <ScreenFrame header={<StepHeader mission={mission} step={step} />}>
      {renderCurrentStep(driverMission)}
    </ScreenFrame>
  );
}

export function MissionRunScreen({ route }: ScreenProps<'MissionRun'>) {
  return (
    <DriverMissionBoundary missionId={route.params.missionId} title="Mission">
      {renderMission}
    </DriverMissionBoundary>
  );
}
