import { useEffect, useState } from 'react';
import { Controller } from 'react-hook-form';
import { contactSchema, placeSchema, savedPlaceSchema } from '@/domain';
import { ContactFields } from '@/src/components/request/place/ContactFields';
import { DeletePlaceButton } from '@/src/components/request/place/DeletePlaceButton';
import { PlaceField } from '@/src/components/request/place/PlaceField';
import { FormScreen, FormTextField, useAppForm, useOverlays } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useStableId } from '@/src/hooks/useServices';
import type { ScreenProps } from '@/src/navigation/Stack';

const savedPlaceFormSchema = contactSchema.extend({
  name: savedPlaceSchema.shape.name,
  location: placeSchema.nullable().refine((location) => location !== null, 'Choose the address.'),
});

/** Adds a saved place, or edits `route.params.place`. */
export function SavedPlaceScreen({ route }: ScreenProps<'SavedPlace'>) {
  const { organizationId, place } = route.params;
  const closeScreen = useCloseScreen();
  const { showSuccess } = useOverlays();
  const id = useStableId(place?.id);
  const savePlace = useCallable('savePlace');
  const form = useAppForm({
    schema: savedPlaceFormSchema,
    defaultValues: {
      name: place?.name ?? '',
      location: place?.stop ?? null,
      contactName: place?.stop.contactName ?? '',
      contactPhone: place?.stop.contactPhone ?? '',
      contactEmail: place?.stop.contactEmail ?? '',
    },
    onSubmit: async ({ name, location, ...contact }) => {
      await savePlace({ id, organizationId, name, stop: { ...location, ...contact } });
      showSuccess('Place saved');
      closeScreen();
    },
  });

  // Closing waits one render for `form.reset()`, because a dirty form would show the discard prompt.
  const [isDeleted, setIsDeleted] = useState(false);
  useEffect(() => {
    if (isDeleted) closeScreen();
  }, [closeScreen, isDeleted]);

  function closeDeletedPlace() {
    form.reset();
    setIsDeleted(true);
  }

  return (
    <FormScreen form={form} title={place ? 'Edit place' : 'New place'} submitLabel="Save place">
      <FormTextField
        form={form}
        name="name"
        label="Place name"
        icon="bookmark-outline"
        placeholder="Airport branch"
        enterKeyHint="done"
      />
      <Controller
        control={form.control}
        name="location"
        render={({ field, fieldState }) => (
          <PlaceField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <ContactFields form={form} />
      {place && <DeletePlaceButton place={place} onDeleted={closeDeletedPlace} />}
    </FormScreen>
  );
}
