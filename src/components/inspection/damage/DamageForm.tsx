import {
  DAMAGE_SEVERITY_LABELS,
  DAMAGE_TYPE_LABELS,
  damageFormSchema,
  getDamageZone,
  MAX_NOTE_LENGTH,
  type InspectionKind,
  type NumberedDamage,
} from '@/domain';
import {
  ChipGroup,
  DeleteRecordButton,
  DraftScreen,
  FieldError,
  InlineLabelField,
  Section,
  SegmentedControl,
  toOptions,
  useDriverAction,
} from '@/src/components/ui';
import { useDraft } from '@/src/hooks/driver/useDraft';
import { useDraftValidation } from '@/src/hooks/driver/useDraftValidation';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { deleteDamage, deletePhoto, saveDamage } from '@/src/sync/actions';
import { getDamageDraftKey } from '@/src/sync/outbox/draft';
import { DraftPhotoList } from '../camera/DraftPhotoList';
import { toLocalPhoto } from '../photos/Thumbnail';
import { toDiagramMarker } from './CarDiagram';
import { DamagePositionField } from './DamagePositionField';

const TYPE_OPTIONS = toOptions(DAMAGE_TYPE_LABELS);
const SEVERITY_OPTIONS = toOptions(DAMAGE_SEVERITY_LABELS);

interface DamageFormProps {
  missionId: string;
  kind: InspectionKind;
  /** The damage to edit. An id that is not among `damages` names the draft of a new one. */
  damageId?: string;
  damages: readonly NumberedDamage[];
}

/** Edits `damage`, or adds one if it is undefined. */
function useDamageForm({ missionId, kind, damageId }: DamageFormProps, damage?: NumberedDamage) {
  const closeScreen = useCloseScreen();
  const runAction = useDriverAction();
  const draft = useDraft(getDamageDraftKey(missionId, kind, damageId), {
    position: damage ? { x: damage.x, y: damage.y } : null,
    zone: damage?.zone ?? null,
    type: damage?.type ?? null,
    severity: damage?.severity ?? null,
    note: damage?.note ?? '',
    removedPhotoIds: new Array<string>(),
  });
  const { removedPhotoIds } = draft.values;
  const photos = [
    ...(damage?.photos ?? []).filter((photo) => !removedPhotoIds.includes(photo.id)),
    ...draft.photoIds.map((photoId) => toLocalPhoto(missionId, photoId)),
  ];
  const validation = useDraftValidation(damageFormSchema, {
    ...draft.values,
    photoCount: photos.length,
  });

  /** A saved close-up is deleted only on submit, because deleting the last one deletes the damage. */
  function removePhoto(photoId: string) {
    if (draft.photoIds.includes(photoId)) draft.removePhoto(photoId);
    else draft.setValues({ removedPhotoIds: [...removedPhotoIds, photoId] });
  }

  function submitForm() {
    const values = validation.validate();
    if (!values) return;
    const { position, zone, type, severity, note } = values;
    const fields = {
      id: damage?.id,
      ...position,
      zone: zone ?? getDamageZone(position),
      type,
      severity,
      note,
    };
    if (!runAction(saveDamage(draft.key, kind, fields))) return;
    for (const photoId of removedPhotoIds) runAction(deletePhoto(missionId, photoId));
    closeScreen();
  }

  return { ...validation, draft, photos, removePhoto, submitForm };
}

export function DamageForm(props: DamageFormProps) {
  const { missionId, kind, damageId, damages } = props;
  const damage = damages.find(({ id }) => id === damageId);
  const form = useDamageForm(props, damage);
  const { values, setValues } = form.draft;

  const markers = damages.filter((other) => other !== damage).map(toDiagramMarker);
  if (values.position) {
    const number = damage?.number ?? damages.length + 1;
    markers.push(toDiagramMarker({ ...values.position, number, isNew: kind === 'arrival' }));
  }

  return (
    <DraftScreen
      title={damage ? 'Edit damage' : 'Add damage'}
      subtitle="Tap it on the car"
      draft={form.draft}
      hasErrors={form.hasErrors}
      submitLabel="Save damage"
      onSubmit={form.submitForm}
    >
      <DamagePositionField
        zone={values.zone ?? (values.position && getDamageZone(values.position))}
        markers={markers}
        error={form.getError('position')}
        onChange={setValues}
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
      <Section title="Close-up">
        <DraftPhotoList
          draftKey={form.draft.key}
          angle="damage"
          photos={form.photos}
          error={form.getError('photoCount')}
          onRemove={form.removePhoto}
        />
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
