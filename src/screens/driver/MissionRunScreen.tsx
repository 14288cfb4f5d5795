import { STEPS } from '@/domain';
import { DriverMissionBoundary } from '@/src/components/driver/DriverMissionBoundary';
import { OfferCard } from '@/src/components/driver/home/OfferCard';
import { InterruptionCard } from '@/src/components/driver/InterruptionCard';
import { ArrivedStep, findStepArrival } from '@/src/components/driver/run/ArrivedStep';
import { MissionAlerts } from '@/src/components/driver/run/MissionAlerts';
import { MissionFinished } from '@/src/components/driver/run/MissionFinished';
import { StepBody } from '@/src/components/driver/run/StepBody';
import { StepHeader } from '@/src/components/driver/run/StepHeader';
import { UploadsBanner } from '@/src/components/driver/uploads/UploadsBanner';
import { StopsSection } from '@/src/components/mission/detail/StopsSection';
import { NavHeader, Screen, ScreenFrame } from '@/src/components/ui';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import type { ScreenProps } from '@/src/navigation/Stack';
import type { DriverMission } from '@/src/sync/missions/driverMissionSelectors';

function MissionStep({ driverMission }: { driverMission: DriverMission }) {
  const { mission, currentStep } = driverMission;
  const step = Math.max(currentStep, STEPS.pickupNavigation);
  const arrival = findStepArrival(driverMission, step);

  return (
    <ScreenFrame
      header={<StepHeader mission={mission} step={step} reachedStop={arrival?.stopKind} />}
    >
      <MissionAlerts driverMission={driverMission} />
      {arrival ? (
        <ArrivedStep driverMission={driverMission} arrival={arrival} />
      ) : (
        <StepBody key={step} driverMission={driverMission} step={step} />
      )}
    </ScreenFrame>
  );
}

function MissionRun({ driverMission }: { driverMission: DriverMission }) {
  const closeScreen = useCloseScreen();
  const { mission, interruption } = driverMission;

  if (interruption) {
    return (
      <Screen header={<NavHeader title="Mission stopped" />}>
        <InterruptionCard
          summary={driverMission}
          interruption={interruption}
          onDismissed={closeScreen}
        />
        <UploadsBanner />
      </Screen>
    );
  }
  if (mission.status === 'assigned') {
    return (
      <Screen
        header={
          <NavHeader
            title="New offer"
            subtitle={`${mission.reference} · ${mission.clientOrgName}`}
          />
        }
      >
        <OfferCard summary={driverMission} onDeclined={closeScreen} />
        <StopsSection mission={mission} />
      </Screen>
    );
  }
  if (mission.status === 'completed') return <MissionFinished mission={mission} />;
  return <MissionStep driverMission={driverMission} />;
}

export function MissionRunScreen({
  route,
}: Pick<ScreenProps<'MissionRun' | 'MissionDetail'>, 'route'>) {
  return (
    <DriverMissionBoundary missionId={route.params.missionId} title="Mission">
      {(driverMission) => <MissionRun driverMission={driverMission} />}
    </DriverMissionBoundary>
  );
}
