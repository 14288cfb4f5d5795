import { useNavigation } from '@react-navigation/native';
import { SignatureList } from '@/src/components/inspection/signature/SignatureList';
import {
  ActionBar,
  Button,
  formatDraftList,
  Notice,
  ScreenBody,
  Section,
  UnfinishedDraftsNotice,
  useDriverAction,
  useOverlays,
} from '@/src/components/ui';
import { useMissionDrafts } from '@/src/hooks/driver/useDraft';
import { useServices } from '@/src/hooks/useServices';
import { transitionMission } from '@/src/sync/actions';
import type { DriverMission } from '@/src/sync/missions/driverMissionSelectors';
import type { Draft } from '@/src/sync/outbox/draft';
import { AddExpenseButton, OwnExpenseList } from '../expense/OwnExpenseList';
import { UploadsBanner } from '../uploads/UploadsBanner';

function getConfirmation(drafts: readonly Draft[]) {
  if (drafts.length > 0) {
    return {
      title: drafts.length === 1 ? 'Complete without your draft?' : 'Complete without your drafts?',
      message: `You haven’t finished ${formatDraftList(drafts)}. Completing deletes what you entered there.`,
      confirmLabel: 'Delete and complete',
      cancelLabel: 'Not yet',
      isDestructive: true,
    };
  }
  return {
    title: 'Are all your expenses in?',
    message: 'You can’t add or change any after this, including your trip back.',
    confirmLabel: 'Yes, complete',
    cancelLabel: 'Not yet',
  };
}

type CompleteStepProps = Pick<DriverMission, 'mission' | 'records' | 'expenses'>;

export function CompleteStep({ mission, records, expenses }: CompleteStepProps) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { confirm } = useOverlays();
  const runAction = useDriverAction();
  const missionId = mission.id;
  const drafts = useMissionDrafts(missionId, 'expense', 'problem', 'signature/recipient');

  function openDraft({ name }: Draft) {
    const [formName, recordId] = name.split('/');
    if (formName === 'problem') navigation.navigate('ReportProblem', { missionId });
    else if (formName === 'signature')
      navigation.navigate('Signing', { missionId, role: 'recipient' });
    else
      navigation.navigate('Expense', {
        missionId,
        expenseId: recordId === 'new' ? undefined : recordId,
      });
  }

  async function completeMission() {
    const isConfirmed = await confirm(getConfirmation(drafts));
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
      <UnfinishedDraftsNotice drafts={drafts} onOpen={openDraft} />
      <Notice
        color="accent"
        icon="lock-closed"
        title="Completing locks your expenses"
        message="Add your trip back first. No receipt yet? Finish later, and run your next mission."
      />
      <Section title="Expenses">
        <OwnExpenseList mission={mission} records={records} expenses={expenses} emptyState={null} />
        <AddExpenseButton missionId={mission.id} variant="secondary" size="small" />
      </Section>
      <Section title="Signatures">
        <SignatureList mission={mission} signatures={records.signatures} />
      </Section>
      <UploadsBanner />
    </ScreenBody>
  );
}
