import { useController } from 'react-hook-form';
import { z } from 'zod';
import {
  findInspectionName,
  formatCount,
  PHOTO_ANGLE_LABELS,
  reasonSchema,
  type Photo,
} from '@/domain';
import {
  FieldError,
  FormSheet,
  FormTextField,
  ListCard,
  Section,
  SwitchRow,
  Text,
  useAppForm,
  useOverlays,
} from '@/src/components/ui';
import { formatDateTime } from '@/src/formatting/dates';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useEventAttempts } from '@/src/hooks/useEventAttempts';

const failureSchema = z.object({
  photoIds: z.array(z.string()).min(1, 'Choose at least one photo.'),
  reason: reasonSchema,
});

interface MarkPhotosFailedSheetProps {
  missionId: string;
  pendingPhotos: readonly Photo[];
  onClose: () => void;
}

export function MarkPhotosFailedSheet({
  missionId,
  pendingPhotos,
  onClose,
}: MarkPhotosFailedSheetProps) {
  const { showSuccess } = useOverlays();
  const markPhotosFailed = useCallable('markPhotosFailed');
  const createAttempt = useEventAttempts();
  const form = useAppForm({
    schema: failureSchema,
    defaultValues: { photoIds: pendingPhotos.map(({ id }) => id), reason: '' },
    onSubmit: async (values) => {
      await markPhotosFailed({ ...values, missionId, ...createAttempt() });
      onClose();
      showSuccess('Marked as failed');
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'photoIds' });
  const { value: photoIds, onChange } = field;

  return (
    <FormSheet
      form={form}
      title="Mark photos as failed"
      submitLabel={`Mark ${formatCount(photoIds.length, 'photo')} as failed`}
      submitVariant="danger"
      onClose={onClose}
    >
      <Text color="textSecondary">
        For photos that can never upload, such as after a lost phone. The transfer can then be
        completed without them.
      </Text>
      <FormTextField
        form={form}
        name="reason"
        label="Reason"
        hint="Shown on the timeline and in the report."
        enterKeyHint="done"
      />
      <Section title="Waiting to upload" count={pendingPhotos.length}>
        <FieldError message={fieldState.error?.message} />
        <ListCard>
          {pendingPhotos.map((photo) => (
            <SwitchRow
              key={photo.id}
              title={PHOTO_ANGLE_LABELS[photo.angle]}
              subtitle={[findInspectionName(photo), formatDateTime(photo.takenAt)]
                .filter(Boolean)
                .join(' · ')}
              isOn={photoIds.includes(photo.id)}
              onChange={(isOn) =>
                onChange(isOn ? [...photoIds, photo.id] : photoIds.filter((id) => id !== photo.id))
              }
            />
          ))}
        </ListCard>
      </Section>
    </FormSheet>
  );
}
