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
import { NavHeader, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/Stack';
import type { DriverMission } from '../../sync/missions/driverMissionSelectors';

function renderCurrentStep(driverMission: DriverMission) {
  const { mission, records, expenses, price, currentStep, interruption } = driverMission;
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

export function MissionRunScreen({ route }: ScreenProps<'MissionRun'>) {
  return (
    <DriverMissionBoundary missionId={route.params.missionId} title="Mission">
      {renderCurrentStep}
    </DriverMissionBoundary>
  );
}
