import { STEPS } from '../../../domain';
import { DriverMissionBoundary } from '../../components/driver/DriverMissionBoundary';
import { OfferCard } from '../../components/driverHome/OfferCard';
import { MissionFinished } from '../../components/missionRun/MissionFinished';
import { MissionInterrupted } from '../../components/missionRun/MissionInterrupted';
import { StepBodies } from '../../components/missionRun/StepBodies';
import { StepHeader } from '../../components/missionRun/StepHeader';
import { NavHeader, Screen, ScreenFrame } from '../../components/ui';
import type { ScreenProps } from '../../navigation/Stack';
import type { DriverMission } from '../../sync/missions/driverMissionSelectors';

function renderMission(driverMission: DriverMission) {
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

  const step = Math.max(currentStep, STEPS.pickupNavigation);
  return (
    <ScreenFrame header={<StepHeader mission={mission} step={step} />}>
      <StepBodies step={step} mission={mission} records={records} expenses={expenses} />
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
