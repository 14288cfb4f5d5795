import {
  getRouteName,
  MAX_NOTE_LENGTH,
  PROBLEM_TYPE_LABELS,
  problemFormSchema,
  type Mission,
  type MissionEvent,
  type ProblemType,
} from '../../../domain';
import { useDraft } from '../../hooks/driver/useDraft';
import { useDraftValidation } from '../../hooks/driver/useDraftValidation';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useIsOffline } from '../../hooks/useIsOffline';
import { reportProblem } from '../../sync/actions';
import { DraftPhotoList } from '../camera/DraftPhotoList';
import { DraftScreen } from '../driver/DraftScreen';
import { useDriverAction } from '../driver/useDriverAction';
import { toLocalPhoto } from '../inspection/Thumbnail';
import { ContactRow } from '../mission/ContactRow';
import {
  ChipGroup,
  FieldError,
  InlineLabelField,
  ListCard,
  Section,
  toOptions,
  useOverlays,
  type IconName,
} from '../ui';
import { ReportedProblems } from './ReportedProblems';

const PROBLEM_ICONS: Record<ProblemType, IconName> = {
  vehicle_not_ready: 'hourglass-outline',
  breakdown: 'construct-outline',
  accident: 'warning-outline',
  recipient_absent: 'person-remove-outline',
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
  const { showSuccess } = useOverlays();
  const closeScreen = useCloseScreen();
  const runAction = useDriverAction();
  const isOffline = useIsOffline();
  const draft = useDraft<{ problemType: ProblemType | null; note: string }>(
    { missionId: mission.id, name: 'problem' },
    { problemType: null, note: '' },
  );
  const { validate, getError, hasErrors } = useDraftValidation(problemFormSchema, draft.values);

  function submitReport() {
    const report = validate();
    if (!report || !runAction(reportProblem(draft.key, report))) return;
    closeScreen();
    showSuccess(isOffline ? 'Report saved. It’s sent once you’re online.' : 'Problem reported');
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
          <ContactRow
            name={mission.logisticsOrgName}
            description="If it’s urgent, call dispatch too"
            phone={mission.dispatchPhone}
          />
        </ListCard>
      )}
      <ReportedProblems events={events} />
    </DraftScreen>
  );
}
