import {
  getRouteName,
  MAX_NOTE_LENGTH,
  PROBLEM_TYPE_LABELS,
  problemFormSchema,
  type Mission,
  type MissionEvent,
  type ProblemType,
} from '@/domain';
import { DraftPhotoList } from '@/src/components/inspection/camera/DraftPhotoList';
import { toLocalPhoto } from '@/src/components/inspection/photos/Thumbnail';
import {
  ChipGroup,
  DraftScreen,
  FieldError,
  InlineLabelField,
  ListCard,
  Section,
  toOptions,
  useDriverAction,
  type IconName,
} from '@/src/components/ui';
import { useDraft } from '@/src/hooks/driver/useDraft';
import { useDraftValidation } from '@/src/hooks/driver/useDraftValidation';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { reportProblem } from '@/src/sync/actions';
import { getProblemDraftKey } from '@/src/sync/outbox/draft';
import { DispatchContact } from '../DispatchContact';
import { getCurrentProblems, ProblemStatus } from './ProblemStatus';

const PROBLEM_ICONS: Record<ProblemType, IconName> = {
  vehicle_not_ready: 'hourglass-outline',
  breakdown: 'construct-outline',
  accident: 'warning-outline',
  recipient_absent: 'person-remove-outline',
  other: 'ellipsis-horizontal-circle-outline',
};

const PROBLEM_OPTIONS = toOptions(PROBLEM_TYPE_LABELS).map((option) => ({
  ...option,
  icon: PROBLEM_ICONS[option.value],
}));

interface ProblemFormProps {
  mission: Mission;
  events: readonly MissionEvent[];
}

export function ProblemForm({ mission, events }: ProblemFormProps) {
  const closeScreen = useCloseScreen();
  const runAction = useDriverAction();
  const draft = useDraft<{ problemType: ProblemType | null; note: string }>(
    getProblemDraftKey(mission.id),
    { problemType: null, note: '' },
  );
  const { validate, getError, hasErrors } = useDraftValidation(problemFormSchema, draft.values);
  const openProblems = getCurrentProblems(mission, events).filter(({ isHandled }) => !isHandled);

  function submitReport() {
    const report = validate();
    if (report && runAction(reportProblem(draft.key, report))) closeScreen();
  }

  return (
    <DraftScreen
      title="Report a problem"
      subtitle={getRouteName(mission)}
      draft={draft}
      hasErrors={hasErrors}
      submitLabel="Send report"
      onSubmit={submitReport}
    >
      <Section title="What happened?">
        <ChipGroup
          label="What happened?"
          options={PROBLEM_OPTIONS}
          value={draft.values.problemType}
          onChange={(problemType) => draft.setValues({ problemType })}
        />
        <FieldError message={getError('problemType')} />
      </Section>
      <InlineLabelField
        label="Note"
        placeholder="What should dispatch know?"
        icon="create-outline"
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={draft.values.note}
        onChangeText={(note) => draft.setValues({ note })}
      />
      <Section title="Photos · Optional">
        <DraftPhotoList
          draftKey={draft.key}
          angle="problem"
          photos={draft.photoIds.map((photoId) => toLocalPhoto(mission.id, photoId))}
          onRemove={draft.removePhoto}
        />
      </Section>
      {mission.dispatchPhone !== null && (
        <ListCard>
          <DispatchContact mission={mission} description="If it’s urgent, call dispatch too" />
        </ListCard>
      )}
      {openProblems.length > 0 && (
        <Section title="Already reported">
          {openProblems.map((problem) => (
            <ProblemStatus key={problem.report.id} problem={problem} />
          ))}
        </Section>
      )}
    </DraftScreen>
  );
}
