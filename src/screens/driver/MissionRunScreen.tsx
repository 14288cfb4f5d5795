import { STEPS, type Mission } from '@/domain';
import { DriverMissionBoundary } from '@/src/components/driver/DriverMissionBoundary';
import { OfferCard } from '@/src/components/driver/home/OfferCard';
import { InterruptionCard } from '@/src/components/driver/InterruptionCard';
import { MissionFinished } from '@/src/components/driver/run/MissionFinished';
import { StepBody } from '@/src/components/driver/run/StepBody';
import { StepHeader } from '@/src/components/driver/run/StepHeader';
import { UploadsBanner } from '@/src/components/driver/uploads/UploadsBanner';
import { NavHeader, Screen, ScreenFrame } from '@/src/components/ui';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useAppDispatch } from '@/src/hooks/useStore';
import type { ScreenProps } from '@/src/navigation/Stack';
import { dismissMission } from '@/src/sync/actions';
import type { DriverMission } from '@/src/sync/missions/driverMissionSelectors';
import type { Interruption } from '@/src/sync/outbox/storedMission';

function MissionInterrupted(props: { mission: Mission; interruption: Interruption }) {
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  return (
    <Screen header={<NavHeader title="Mission stopped" />}>
      <InterruptionCard
        {...props}
        onDismiss={() => {
          dispatch(dismissMission(props.mission.id));
          closeScreen();
        }}
      />
      <UploadsBanner />
    </Screen>
  );
}

function renderMission(driverMission: DriverMission) {
  const { mission, records, expenses, price, currentStep, interruption } = driverMission;
  if (interruption) return <MissionInterrupted mission={mission} interruption={interruption} />;
  if (mission.status === 'completed') return <MissionFinished mission={mission} />;
  // A dispatcher can reassign the mission and offer it again while this screen is open.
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
      <StepBody key={step} step={step} mission={mission} records={records} expenses={expenses} />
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
