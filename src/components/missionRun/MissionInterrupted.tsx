import type { Mission } from '../../../domain';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useAppDispatch } from '../../hooks/useStore';
import { dismissMission } from '../../sync/actions';
import type { Interruption } from '../../sync/outbox/storedMission';
import { InterruptionCard } from '../driver/InterruptionCard';
import { NavHeader, Screen } from '../ui';
import { UploadsBanner } from '../uploads/UploadsBanner';

export function MissionInterrupted(props: { mission: Mission; interruption: Interruption }) {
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
