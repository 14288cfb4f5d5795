import { useState } from 'react';
import { useController } from 'react-hook-form';
import type { Coordinates, Place } from '@/domain';
import { FormSheet, FormTextField, useAppForm } from '@/src/components/ui';
import { PinMap } from './PinMap';
import {
  followAddress,
  followLocality,
  placeDraftSchema,
  suggestLocality,
  type PlaceDraft,
} from './placeDraft';

/** Keeps the pin, the address and the town of the form consistent while the user edits any of them. */
function usePlaceForm(draft: PlaceDraft, onConfirm: (place: Place) => void) {
  const form = useAppForm({ schema: placeDraftSchema, defaultValues: draft, onSubmit: onConfirm });
  // The values when the pin was last placed. Typing leaves them, so undoing an edit restores the pin.
  const [pinnedDraft, setPinnedDraft] = useState(draft);
  const [typedLocality, setTypedLocality] = useState<string | null>(null);
  const { isSubmitted } = form.formState;

  function setDraft(nextDraft: PlaceDraft) {
    for (const name of ['pin', 'address', 'locality'] as const) {
      form.setValue(name, nextDraft[name], { shouldDirty: true });
    }
    if (isSubmitted) void form.trigger();
  }

  function placePin(position: Coordinates) {
    const current = form.getValues();
    const nextDraft: PlaceDraft = {
      pin: { ...position, precision: 'exact' },
      address: current.address,
      locality: typedLocality ?? suggestLocality(current, position),
    };
    setPinnedDraft(nextDraft);
    setDraft(nextDraft);
  }

  function setText(address: string, locality: string | null) {
    const followed = followAddress(pinnedDraft, address);
    const isNewLocality = locality !== null && locality !== pinnedDraft.locality;
    const pin = isNewLocality ? followLocality(followed.pin, locality) : followed.pin;
    setTypedLocality(locality);
    setDraft({ pin, address, locality: isNewLocality ? locality : followed.locality });
  }

  return {
    form,
    placePin,
    setAddress: (address: string) => setText(address, typedLocality),
    setLocality: (locality: string) => setText(form.getValues('address'), locality),
  };
}

interface ConfirmPlaceSheetProps {
  title: string;
  draft: PlaceDraft;
  onConfirm: (place: Place) => void;
  onClose: () => void;
}

/** Shows a place on the map, where the user can drop a pin and correct its address and town. */
export function ConfirmPlaceSheet({ title, draft, onConfirm, onClose }: ConfirmPlaceSheetProps) {
  const { form, placePin, setAddress, setLocality } = usePlaceForm(draft, onConfirm);
  const { field, fieldState } = useController({ control: form.control, name: 'pin' });
  const isTownOnly = draft.address !== '' && draft.address === draft.locality;

  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel="Use this place"
      canSubmitOffline
      onClose={onClose}
    >
      <PinMap pin={field.value} error={fieldState.error?.message} onPress={placePin} />
      <FormTextField
        form={form}
        name="address"
        nextName="locality"
        label="Address"
        placeholder="Street and number, or the site’s name"
        hint={isTownOnly ? 'Add the street and number, so the driver finds it.' : undefined}
        autoComplete="street-address"
        autoCorrect={false}
        onChangeText={setAddress}
      />
      <FormTextField
        form={form}
        name="locality"
        label="Town"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setLocality}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
