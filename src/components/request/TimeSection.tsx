import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { getRouteName, MINUTE_MS } from '@/domain';
import { useFleetOwner } from '@/src/components/fleet/fleetOptions';
import { DateTimeField, Notice, Section, Text } from '@/src/components/ui';
import { formatDateTime, hasTimeDifference } from '@/src/formatting/dates';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import { useNow } from '@/src/hooks/useNow';
import { queryOpenVehicleMissions } from '@/src/store/queries/fleetQueries';
import { findChosenPlace, type RequestSectionProps } from './requestValues';

/** Warns without blocking: a client may be replacing the other request. */
function BookingWarning({ form, organizationId, mission }: RequestSectionProps) {
  const [vehicleId, earliestPickup, deadline] = useWatch({
    control: form.control,
    name: ['vehicleId', 'earliestPickup', 'deadline'],
  });
  const owner = useFleetOwner(organizationId);
  const openMissions = useDocuments(
    vehicleId === '' ? null : queryOpenVehicleMissions(owner, vehicleId),
  ).data;
  const booking = openMissions?.find(
    (other) =>
      other.id !== mission?.id &&
      other.earliestPickup < deadline &&
      earliestPickup < other.deadline,
  );
  if (!booking || form.formState.isSubmitting || form.formState.isSubmitSuccessful) return null;
  return (
    <Notice
      color="warning"
      icon="calendar"
      title="This vehicle is already booked then"
      message={`${booking.reference}, ${getRouteName(booking)}, from ${formatDateTime(booking.earliestPickup, booking.pickup)}.`}
    />
  );
}

export function TimeSection(props: RequestSectionProps) {
  const { control } = props.form;
  const now = useNow(MINUTE_MS);
  const { field: pickup } = useController({
    control,
    name: 'earliestPickup',
    rules: { deps: 'deadline' },
  });
  const { field: deadline, fieldState } = useController({ control, name: 'deadline' });
  const [pickupPlace, dropPlace] = useWatch({ control, name: ['pickup', 'drop'] }).map(
    findChosenPlace,
  );
  const [isDeadlineEdited, setIsDeadlineEdited] = useState(false);
  const isPickupPast =
    pickup.value < now - MINUTE_MS && pickup.value !== props.mission?.earliestPickup;

  /** A `timestamp` at or after an unedited deadline shifts the deadline by the same offset. */
  function changePickup(timestamp: number) {
    if (!isDeadlineEdited && timestamp >= deadline.value) {
      deadline.onChange(timestamp + deadline.value - pickup.value);
    }
    pickup.onChange(timestamp);
  }

  function changeDeadline(timestamp: number) {
    setIsDeadlineEdited(true);
    deadline.onChange(timestamp);
  }

  return (
    <Section title="When">
      <View className="flex-row flex-wrap gap-2">
        <View className="min-w-[45%] max-w-full grow">
          <DateTimeField
            label="Earliest pickup"
            mode="datetime"
            hasChevron={false}
            stop={pickupPlace}
            value={pickup.value}
            onChange={changePickup}
          />
        </View>
        <View className="min-w-[45%] max-w-full grow">
          <DateTimeField
            label="Deadline"
            icon="flag-outline"
            mode="datetime"
            hasChevron={false}
            stop={dropPlace}
            value={deadline.value}
            error={fieldState.error?.message}
            onChange={changeDeadline}
          />
        </View>
      </View>
      {(hasTimeDifference(pickup.value, pickupPlace) ||
        hasTimeDifference(deadline.value, dropPlace)) && (
        <Text variant="caption" color="textMuted" className="px-1">
          Times are local to each stop, not to your phone.
        </Text>
      )}
      {isPickupPast && (
        <Notice color="warning" icon="time" title="This pickup time is in the past" />
      )}
      <BookingWarning {...props} />
    </Section>
  );
}
