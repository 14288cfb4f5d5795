import { useState } from 'react';
import { Controller } from 'react-hook-form';
import type { Coordinates, Place } from '@/domain';
import { FormSheet, FormTextField, useAppForm } from '@/src/components/ui';
import { PinMap } from './PinMap';
import { placeDraftSchema, suggestLocality, type PlaceDraft } from './placeDraft';

interface ConfirmPlaceSheetProps {
  title: string;
  draft: PlaceDraft;
  onConfirm: (place: Place) => void;
  onClose: () => void;
}

/** Shows a place on the map, where the user can drop a pin and correct its address and town. */
export function ConfirmPlaceSheet({ title, draft, onConfirm, onClose }: ConfirmPlaceSheetProps) {
  const form = useAppForm({ schema: placeDraftSchema, defaultValues: draft, onSubmit: onConfirm });
  const [suggestedLocality, setSuggestedLocality] = useState(draft.locality);
  const isTownOnly = draft.address !== '' && draft.address === draft.locality;

  /** The town follows the pin until the user types their own. */
  function updateLocality(position: Coordinates) {
    if (form.getValues('locality') !== suggestedLocality) return;
    const locality = suggestLocality(draft, position);
    setSuggestedLocality(locality);
    form.setValue('locality', locality, { shouldValidate: true });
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
        rules={{ deps: 'address' }}
        render={({ field, fieldState }) => (
          <PinMap
            pin={field.value}
            error={fieldState.error?.message}
            onPress={(position) => {
              field.onChange({ ...position, precision: 'exact' });
              updateLocality(position);
            }}
          />
        )}
      />
      <FormTextField
        form={form}
        name="address"
        nextName="locality"
        label="Address"
        placeholder="Street and number, or the site’s name"
        hint={isTownOnly ? 'Add the street and number, so the driver finds it.' : undefined}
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
