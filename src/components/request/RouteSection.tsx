import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { STOP_KIND_LABELS, type Place, type StopKind } from '@/domain';
import { StopMarker } from '@/src/components/mission/RouteSummary';
import { Button, Divider, FieldError, Section } from '@/src/components/ui';
import { fromLocalTime, toLocalTime } from '@/src/formatting/dates';
import { ConfirmPlaceSheet } from './place/ConfirmPlaceSheet';
import { toPlaceDraft } from './place/placeDraft';
import { findChosenPlace, type RequestFormState } from './requestValues';
import { StopField, type StopValue } from './StopField';

const TIME_FIELDS = { pickup: 'earliestPickup', drop: 'deadline' } as const;

function useStopValue(form: RequestFormState, kind: StopKind) {
  const { control } = form;
  // The distance rule reports on the drop-off, whichever end changes.
  const place = useController({ control, name: kind, rules: { deps: 'drop' } });
  const contact = useController({ control, name: `${kind}Contact` });
  const chosenPlace = findChosenPlace(place.field.value);

  /** The stop's time stays as the user entered it, and moves to the new place's time zone. */
  function changePlace(nextPlace: Place) {
    const timestamp = form.getValues(TIME_FIELDS[kind]);
    const localTime = toLocalTime(timestamp, chosenPlace);
    if (localTime !== toLocalTime(timestamp, nextPlace)) {
      form.setValue(TIME_FIELDS[kind], fromLocalTime(localTime, nextPlace), { shouldDirty: true });
    }
    place.field.onChange(nextPlace);
  }

  const value: StopValue = {
    label: STOP_KIND_LABELS[kind],
    place: chosenPlace,
    contact: { ...contact.field.value, contactEmail: contact.field.value.contactEmail ?? null },
    isInvalid: place.fieldState.invalid || contact.fieldState.invalid,
    onChangePlace: changePlace,
    onChangeContact: contact.field.onChange,
  };
  return { value, errorMessage: place.fieldState.error?.message };
}

function SetPinButton({ label, place, onChangePlace }: StopValue) {
  const [isOpen, setIsOpen] = useState(false);
  if (!place) return null;
  return (
    <>
      <Button
        label={`${label} pin`}
        icon="location-outline"
        variant="secondary"
        size="small"
        className="grow"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmPlaceSheet
          title={`${label} pin`}
          draft={toPlaceDraft(place)}
          onClose={() => setIsOpen(false)}
          onConfirm={(nextPlace) => {
            setIsOpen(false);
            onChangePlace(nextPlace);
          }}
        />
      )}
    </>
  );
}

interface RouteSectionProps {
  form: RequestFormState;
  organizationId: string;
  isPickupLocked: boolean;
}

export function RouteSection({ form, organizationId, isPickupLocked }: RouteSectionProps) {
  const { value: pickup } = useStopValue(form, 'pickup');
  const { value: drop, errorMessage } = useStopValue(form, 'drop');
  const distanceError = drop.place ? errorMessage : undefined;
  const borderClass = pickup.isInvalid || drop.isInvalid ? 'border-danger/50' : 'border-border';

  return (
    <Section title="Route">
      <View className={`rounded-card border bg-card px-4 ${borderClass}`}>
        <View className="flex-row gap-3">
          <View className="items-center gap-1 pt-[30px]">
            <StopMarker kind="pickup" />
            <View className="w-0.5 flex-1 bg-borderStrong" />
          </View>
          <View className="flex-1">
            <StopField
              {...pickup}
              organizationId={organizationId}
              otherPlace={drop.place}
              isPlaceLocked={isPickupLocked}
            />
            <Divider />
          </View>
        </View>
        <View className="flex-row gap-3">
          <View className="items-center gap-1">
            <View className="h-[26px] w-0.5 bg-borderStrong" />
            <StopMarker kind="drop" />
          </View>
          <View className="flex-1">
            <StopField {...drop} organizationId={organizationId} otherPlace={pickup.place} />
          </View>
        </View>
      </View>
      <FieldError message={distanceError} />
      {distanceError !== undefined && (
        <View className="flex-row flex-wrap gap-2">
          {!isPickupLocked && <SetPinButton {...pickup} />}
          <SetPinButton {...drop} />
        </View>
      )}
    </Section>
  );
}
