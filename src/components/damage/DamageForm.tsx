import {
  DAMAGE_SEVERITY_LABELS,
  DAMAGE_TYPE_LABELS,
  MAX_NOTE_LENGTH,
  type InspectionKind,
  type NumberedDamage,
} from '../../../domain';
import { deleteDamage } from '../../sync/actions';
import { DraftPhotoList } from '../camera/DraftPhotoList';
import { DeleteRecordButton } from '../driver/DeleteRecordButton';
import { DraftScreen } from '../driver/DraftScreen';
import { toDiagramMarker } from '../inspection/toDiagramMarker';
import {
  ChipGroup,
  FieldError,
  InlineLabelField,
  Section,
  SegmentedControl,
  toOptions,
} from '../ui';
import { DamagePositionField } from './DamagePositionField';
import { useDamageForm } from './useDamageForm';

const TYPE_OPTIONS = toOptions(DAMAGE_TYPE_LABELS);
const SEVERITY_OPTIONS = toOptions(DAMAGE_SEVERITY_LABELS);

interface DamageFormProps {
  missionId: string;
  kind: InspectionKind;
  /** The damage to edit. Without it, the form adds one. */
  damageId?: string;
  damages: readonly NumberedDamage[];
}

export function DamageForm({ missionId, kind, damageId, damages }: DamageFormProps) {
  const damage = damages.find(({ id }) => id === damageId);
  const form = useDamageForm(missionId, kind, damage);
  const { values, setValues } = form.draft;

  const markers = damages.filter((other) => other !== damage).map(toDiagramMarker);
  if (values.position) {
    const number = damage?.number ?? damages.length + 1;
    markers.push(toDiagramMarker({ ...values.position, number, isNew: kind === 'arrival' }));
  }

  return (
    <DraftScreen
      title={damageId ? 'Edit damage' : 'Add damage'}
      subtitle="Tap it on the car"
      draft={form.draft}
      hasErrors={form.hasErrors}
      submitLabel="Save damage"
      onSubmit={form.submitForm}
    >
      <DamagePositionField
        position={values.position}
        markers={markers}
        error={form.getError('position')}
        onChange={(position) => setValues({ position })}
      />
      <Section title="Type">
        <ChipGroup
          label="Type"
          options={TYPE_OPTIONS}
          value={values.type}
          onChange={(type) => setValues({ type })}
        />
        <FieldError message={form.getError('type')} />
      </Section>
      <Section title="Severity">
        <SegmentedControl
          label="Severity"
          options={SEVERITY_OPTIONS}
          value={values.severity}
          onChange={(severity) => setValues({ severity })}
        />
        <FieldError message={form.getError('severity')} />
      </Section>
      <InlineLabelField
        label="Note"
        placeholder="Size and exact position"
        icon="create-outline"
        enterKeyHint="done"
        maxLength={MAX_NOTE_LENGTH}
        value={values.note}
        onChangeText={(note) => setValues({ note })}
      />
      <Section title="Close-up">
        <DraftPhotoList
          draftKey={form.draft.key}
          angle="damage"
          photos={form.photos}
          error={form.getError('photoCount')}
          onRemove={form.removePhoto}
        />
      </Section>
      {damage && (
        <DeleteRecordButton
          recordName="damage"
          deleteAction={deleteDamage(missionId, damage.id)}
          onDeleted={form.draft.discard}
        />
      )}
    </DraftScreen>
  );
}
