import { useState } from 'react';
import {
  DEFAULT_DEADLINE_TIME,
  DEFAULT_PICKUP_TIME,
  getFullAddress,
  STOP_KIND_LABELS,
  type ImportPreview,
  type Place,
  type StopKind,
  type TransferDefaults,
} from '@/domain';
import { PickerField, Section, Text } from '@/src/components/ui';
import { formatDate, fromCalendarDate, toCalendarDate } from '@/src/formatting/dates';
import { useServices } from '@/src/hooks/useServices';
import { ContactSheet } from './ContactSheet';
import { PlaceSheet } from './place/PlaceSheet';
import { useSavedPlaces } from './place/useSavedPlaces';
import { EMPTY_CONTACT, formatContact } from './requestValues';

interface ImportPlaceSheetProps {
  title: string;
  organizationId: string;
  onSelect: (place: Place) => void;
  onClose: () => void;
}

export function ImportPlaceSheet({ organizationId, ...sheet }: ImportPlaceSheetProps) {
  const savedPlaces = useSavedPlaces(organizationId).data;
  return <PlaceSheet {...sheet} currentPlace={null} savedPlaces={savedPlaces} />;
}

interface ImportDefaultsProps {
  organizationId: string;
  preview: ImportPreview;
  defaults: TransferDefaults;
  onChange: (defaults: TransferDefaults) => void;
}

/** Offers a default for each value that a row lacks. */
export function ImportDefaults({
  organizationId,
  preview,
  defaults,
  onChange,
}: ImportDefaultsProps) {
  const { DateTimePicker } = useServices();
  const [openField, setOpenField] = useState<keyof TransferDefaults | null>(null);
  const { pickupDate, contact } = defaults;
  const closeSheet = () => setOpenField(null);
  const isMissing = (field: string) =>
    preview.rows.some(({ problem }) => problem?.field === field && problem.text === '');

  function changeDefaults(changes: Partial<TransferDefaults>) {
    closeSheet();
    onChange({ ...defaults, ...changes });
  }

  function renderPlaceField(kind: StopKind) {
    const place = defaults[kind];
    if (!place && !isMissing(`${kind}Address`)) return null;
    return (
      <PickerField
        label={`Default ${STOP_KIND_LABELS[kind].toLowerCase()}`}
        icon="location-outline"
        text={place && getFullAddress(place)}
        onPress={() => setOpenField(kind)}
      />
    );
  }

  return (
    <Section title="Where a row has none">
      {renderPlaceField('pickup')}
      {renderPlaceField('drop')}
      {(pickupDate !== null || isMissing('earliestPickup')) && (
        <PickerField
          label="Default pickup date"
          icon="calendar-outline"
          text={pickupDate && formatDate(fromCalendarDate(pickupDate))}
          onPress={() => setOpenField('pickupDate')}
        />
      )}
      <PickerField
        label="Default contact"
        icon="person-outline"
        text={contact && formatContact(contact)}
        onPress={() => setOpenField('contact')}
      />
      <Text variant="caption" color="textMuted" className="px-1">
        Without times, pickup is from {DEFAULT_PICKUP_TIME} and drop-off by {DEFAULT_DEADLINE_TIME},
        local to each stop.
      </Text>

      {(openField === 'pickup' || openField === 'drop') && (
        <ImportPlaceSheet
          title={STOP_KIND_LABELS[openField]}
          organizationId={organizationId}
          onSelect={(place) => changeDefaults({ [openField]: place })}
          onClose={closeSheet}
        />
      )}
      {openField === 'pickupDate' && (
        <DateTimePicker
          title="Default pickup date"
          mode="date"
          value={pickupDate ? new Date(fromCalendarDate(pickupDate)) : new Date()}
          onConfirm={(date) => changeDefaults({ pickupDate: toCalendarDate(date.getTime()) })}
          onCancel={closeSheet}
        />
      )}
      {openField === 'contact' && (
        <ContactSheet
          title="Default contact"
          contact={contact ?? EMPTY_CONTACT}
          organizationId={organizationId}
          onConfirm={(nextContact) => changeDefaults({ contact: nextContact })}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
