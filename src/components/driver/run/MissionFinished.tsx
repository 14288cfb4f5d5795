import { View } from 'react-native';
import type { Mission } from '@/domain';
import { MissionSummaryCard } from '@/src/components/mission/MissionSummaryCard';
import { useShareReport } from '@/src/components/mission/useShareReport';
import { ActionBar, Button, NavHeader, SaveFailureNotice, Screen } from '@/src/components/ui';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectHasUnsentWork } from '@/src/sync/outbox/outboxSelectors';
import { StepIntro } from '../Stepper';
import { UploadsBanner } from '../uploads/UploadsBanner';

const SENT_TEXT = {
  title: 'Mission completed',
  message: 'Everything has arrived. Your fee and expenses go on your next invoice.',
};
const UNSENT_TEXT = {
  title: 'Your part is done',
  message:
    'Everything is saved on this phone. The mission completes once it’s sent, so keep Keyroute open when you have signal.',
};

export function MissionFinished({ mission }: { mission: Mission }) {
  const closeScreen = useCloseScreen();
  const shareReport = useShareReport(mission);
  const hasUnsentWork = useAppSelector((state) => selectHasUnsentWork(state, mission.id));

  return (
    <Screen
      header={<NavHeader title={mission.reference} backAction="close" />}
      footer={
        <ActionBar>
          <Button label="Back to missions" onPress={closeScreen} />
        </ActionBar>
      }
    >
      <SaveFailureNotice />
      <View className="grow justify-center gap-4 pb-8">
        <StepIntro
          icon="checkmark-circle"
          color="success"
          {...(hasUnsentWork ? UNSENT_TEXT : SENT_TEXT)}
        />
        <MissionSummaryCard mission={mission} />
        {hasUnsentWork ? (
          <UploadsBanner />
        ) : (
          shareReport && <Button {...shareReport} variant="secondary" size="small" />
        )}
      </View>
    </Screen>
  );
}
