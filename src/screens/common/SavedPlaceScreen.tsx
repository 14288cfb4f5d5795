import { useEffect, useState } from 'react';
import { Controller } from 'react-hook-form';
import {
  contactSchema,
  formatCoordinates,
  getFullAddress,
  placeSchema,
  savedPlaceSchema,
  type SavedPlace,
} from '@/domain';
import { ContactFields } from '@/src/components/request/place/ContactFields';
import { DeletePlaceButton } from '@/src/components/request/place/DeletePlaceButton';
import { PlaceField } from '@/src/components/request/place/PlaceField';
import { useSavedPlaces } from '@/src/components/request/place/useSavedPlaces';
import { FormScreen, FormTextField, useEditForm, useOverlays } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useStableId } from '@/src/hooks/useServices';
import type { ScreenProps } from '@/src/navigation/Stack';

const savedPlaceFormSchema = contactSchema.extend({
  name: savedPlaceSchema.shape.name,
  location: placeSchema.nullable().refine((location) => location !== null, 'Choose the address.'),
});

function describePlace({ name, stop }: SavedPlace) {
  return {
    Name: name,
    Address: getFullAddress(stop),
    Pin: formatCoordinates(stop),
    Contact: stop.contactName,
    Phone: stop.contactPhone,
    Email: stop.contactEmail,
  };
}

/** Adds a saved place, or edits `route.params.place`. */
export function SavedPlaceScreen({ route }: ScreenProps<'SavedPlace'>) {
  const { organizationId, place: openedPlace } = route.params;
  const savedPlaces = useSavedPlaces(organizationId).data;
  const place = savedPlaces?.find(({ id }) => id === openedPlace?.id) ?? openedPlace;
  const closeScreen = useCloseScreen();
  const { showSuccess } = useOverlays();
  const id = useStableId(place?.id);
  const savePlace = useCallable('savePlace');
  const form = useEditForm({
    document: place,
    describeDocument: describePlace,
    schema: savedPlaceFormSchema,
    defaultValues: {
      name: place?.name ?? '',
      location: place ? placeSchema.parse(place.stop) : null,
      contactName: place?.stop.contactName ?? '',
      contactPhone: place?.stop.contactPhone ?? '',
      contactEmail: place?.stop.contactEmail ?? '',
    },
    onSubmit: async ({ name, location, ...contact }, command) => {
      await savePlace({ ...command, id, organizationId, name, stop: { ...location, ...contact } });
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
