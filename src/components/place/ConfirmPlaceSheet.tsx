import { Controller, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import {
  createTextSchema,
  findNearestTown,
  formatCoordinates,
  getDistanceMeters,
  MAX_ADDRESS_LENGTH,
  placeSchema,
  type Coordinates,
  type Place,
} from '../../../domain';
import { FieldError, FormSheet, FormTextField, useAppForm } from '../ui';
import { getPlaceList } from './getPlaceList';
import { PinMap, type Pin } from './PinMap';

/** Within this distance of where it started, a pin is still in the town that the user chose. */
const SAME_TOWN_METERS = 5000;

export interface PlaceDraft {
  pin: Pin | null;
  address: string;
  locality: string;
}

export function toPlaceDraft({ lat, lng, precision, address, locality }: Place): PlaceDraft {
  return { pin: { lat, lng, precision }, address, locality };
}

const placeDraftSchema = z
  .object({
    pin: placeSchema
      .pick({ lat: true, lng: true, precision: true })
      .nullable()
      .refine((pin) => pin !== null, 'Tap the map to drop a pin.'),
    address: createTextSchema(MAX_ADDRESS_LENGTH),
    locality: placeSchema.shape.locality,
  })
  .refine(({ pin, address }) => address !== '' || pin?.precision === 'exact', {
    path: ['address'],
    message: 'Enter the address, or drop a pin.',
  })
  .transform(({ pin, address, locality }): Place => ({
    ...pin,
    locality,
    address: address || formatCoordinates(pin),
  }));

interface ConfirmPlaceSheetProps {
  title: string;
  draft: PlaceDraft;
  onConfirm: (place: Place) => void;
  onClose: () => void;
}

/** Shows a place on the map, where the user can drop a pin and correct its address and town. */
export function ConfirmPlaceSheet({ title, draft, onConfirm, onClose }: ConfirmPlaceSheetProps) {
  const form = useAppForm({ schema: placeDraftSchema, defaultValues: draft, onSubmit: onConfirm });
  const { touchedFields } = useFormState({ control: form.control });

  function updateLocality(position: Coordinates) {
    if (touchedFields.locality) return;
    const isInSameTown = draft.pin && getDistanceMeters(draft.pin, position) < SAME_TOWN_METERS;
    const locality = isInSameTown
      ? draft.locality
      : findNearestTown(getPlaceList(), position)?.name;
    form.setValue('locality', locality ?? '', { shouldValidate: true });
  }

  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel="Use this place"
      canSubmitOffline
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="pin"
        render={({ field, fieldState }) => (
          <View className="gap-2">
            <PinMap
              pin={field.value}
              onPress={(position) => {
                field.onChange({ ...position, precision: 'exact' });
                updateLocality(position);
              }}
            />
            <FieldError message={fieldState.error?.message} />
          </View>
        )}
      />
      <FormTextField
        form={form}
        name="address"
        nextName="locality"
        label="Address"
        placeholder="Street and number, or the site’s name"
        autoComplete="street-address"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="locality"
        label="Town"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
