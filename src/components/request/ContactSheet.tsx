import { useController } from 'react-hook-form';
import { contactSchema, savedPlaceSchema, type Contact, type Place } from '@/domain';
import {
  FormSheet,
  FormTextField,
  IconTile,
  ListCard,
  SwitchRow,
  useAppForm,
  useRevisionGuard,
} from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { ContactFields } from './place/ContactFields';

/** `placeName` is `null` unless the user asks to save the place. */
const contactFormSchema = contactSchema.extend({
  placeName: savedPlaceSchema.shape.name.nullable(),
});

interface ContactSheetProps {
  title: string;
  subtitle?: string;
  contact: Contact;
  organizationId: string;
  /** The sheet offers to store it, with the contact, as a saved place. */
  placeToSave?: Place;
  /** The caller closes the sheet. */
  onConfirm: (contact: Contact) => void;
  onClose: () => void;
}

export function ContactSheet({
  contact,
  organizationId,
  placeToSave,
  onConfirm,
  ...sheet
}: ContactSheetProps) {
  const savePlace = useCallable('savePlace');
  const { sendCommand } = useRevisionGuard(undefined, () => ({}));
  const form = useAppForm({
    schema: contactFormSchema,
    defaultValues: { ...contact, placeName: null },
    onSubmit: async ({ placeName: name, ...nextContact }) => {
      if (placeToSave && name !== null) {
        const stop = { ...placeToSave, ...nextContact };
        await sendCommand((command) =>
          savePlace({ ...command, id: command.commandId, organizationId, name, stop }),
        );
      }
      onConfirm(nextContact);
    },
  });
  const { field: placeName } = useController({ control: form.control, name: 'placeName' });
  const shouldSavePlace = placeName.value !== null;

  return (
    <FormSheet
      {...sheet}
      form={form}
      submitLabel="Use this contact"
      canSubmitOffline={!shouldSavePlace}
    >
      <ContactFields form={form} />
      {placeToSave && (
        <ListCard>
          <SwitchRow
            title="Save this place"
            subtitle="With its contact, for next time"
            leading={<IconTile icon="bookmark" color="violet" />}
            isOn={shouldSavePlace}
            onChange={(isOn) => placeName.onChange(isOn ? placeToSave.locality : null)}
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
