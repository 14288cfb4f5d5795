import { useController } from 'react-hook-form';
import { contactSchema, getFullAddress, savedPlaceSchema, type Stop } from '@/domain';
import {
  FormSheet,
  FormTextField,
  IconTile,
  ListCard,
  SwitchRow,
  useEditForm,
} from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useStableId } from '@/src/hooks/useServices';
import { ContactFields } from './place/ContactFields';
import { hasPlace } from './place/placeDraft';

/** `placeName` is `null` unless the user asks to save the place. */
const contactFormSchema = contactSchema.extend({
  placeName: savedPlaceSchema.shape.name.nullable(),
});

interface ContactSheetProps {
  title: string;
  stop: Stop;
  organizationId: string;
  canSavePlace: boolean;
  /** The caller closes the sheet. */
  onConfirm: (stop: Stop) => void;
  onClose: () => void;
}

/** Edits the contact of `stop`, and optionally stores the stop as a saved place. */
export function ContactSheet({
  title,
  stop,
  organizationId,
  canSavePlace,
  onConfirm,
  onClose,
}: ContactSheetProps) {
  const placeId = useStableId();
  const savePlace = useCallable('savePlace');
  const form = useEditForm({
    document: undefined,
    describeDocument: () => ({}),
    schema: contactFormSchema,
    defaultValues: {
      contactName: stop.contactName,
      contactPhone: stop.contactPhone,
      contactEmail: stop.contactEmail,
      placeName: null,
    },
    onSubmit: async ({ placeName, ...contact }, command) => {
      const stopWithContact = { ...stop, ...contact };
      if (placeName !== null) {
        await savePlace({
          ...command,
          id: placeId,
          organizationId,
          name: placeName,
          stop: stopWithContact,
        });
      }
      onConfirm(stopWithContact);
    },
  });
  const { field: placeName } = useController({ control: form.control, name: 'placeName' });
  const shouldSavePlace = placeName.value !== null;

  return (
    <FormSheet
      form={form}
      title={title}
      subtitle={hasPlace(stop) ? getFullAddress(stop) : undefined}
      submitLabel="Use this contact"
      canSubmitOffline={!shouldSavePlace}
      onClose={onClose}
    >
      <ContactFields form={form} />
      {canSavePlace && (
        <ListCard>
          <SwitchRow
            title="Save this place"
            subtitle="With its contact, for next time"
            leading={<IconTile icon="bookmark" color="violet" />}
            isOn={shouldSavePlace}
            onChange={(isOn) => placeName.onChange(isOn ? stop.locality : null)}
          />
        </ListCard>
      )}
      {shouldSavePlace && (
        <FormTextField
          form={form}
          name="placeName"
          label="Place name"
          autoCapitalize="sentences"
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
      )}
    </FormSheet>
  );
}
