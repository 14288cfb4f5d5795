import { useNavigation } from '@react-navigation/native';
import { SignatureList } from '@/src/components/inspection/signature/SignatureList';
import {
  ActionBar,
  Button,
  Notice,
  ScreenBody,
  Section,
  useDriverAction,
  useOverlays,
} from '@/src/components/ui';
import { useHasDraft } from '@/src/hooks/driver/useDraft';
import { useServices } from '@/src/hooks/useServices';
import { transitionMission } from '@/src/sync/actions';
import type { DriverMission } from '@/src/sync/missions/driverMissionSelectors';
import { getExpenseDraftKey } from '@/src/sync/outbox/draft';
import { AddExpenseButton, OwnExpenseList } from '../expense/OwnExpenseList';
import { UploadsBanner } from '../uploads/UploadsBanner';

type CompleteStepProps = Pick<DriverMission, 'mission' | 'records' | 'expenses'>;

export function CompleteStep({ mission, records, expenses }: CompleteStepProps) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { confirm } = useOverlays();
  const runAction = useDriverAction();
  const hasExpenseDraft = useHasDraft(getExpenseDraftKey(mission.id));

  async function completeMission() {
    const isConfirmed = await confirm({
      title: hasExpenseDraft ? 'One expense is still a draft' : 'Are all your expenses in?',
      message: 'You can’t add or change any after this, including your trip back.',
      confirmLabel: 'Yes, complete',
      cancelLabel: 'Not yet',
    });
    if (!isConfirmed) return;
    if (runAction(transitionMission(mission.id, 'complete'))) haptics.playFeedback('success');
  }

  return (
    <ScreenBody
      footer={
        <ActionBar>
          <Button label="Complete mission" onPress={completeMission} />
          <Button label="Finish later" variant="link" size="small" onPress={navigation.goBack} />
        </ActionBar>
      }
    >
      <Notice
        color="warning"
        icon="lock-closed"
        title="Completing locks your expenses"
        message="Add your trip back first. If you don’t have that receipt yet, finish later: this mission waits while you run the next one."
      />
      <Section title="Expenses">
        <OwnExpenseList expenses={expenses} emptyState={null} />
        <AddExpenseButton missionId={mission.id} variant="secondary" size="small" />
      </Section>
      <Section title="Signatures">
        <SignatureList mission={mission} signatures={records.signatures} />
      </Section>
      <UploadsBanner />
    </ScreenBody>
  );
}
