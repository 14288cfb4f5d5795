import { useState } from 'react';
import { getFullAddress, type Place } from '@/domain';
import { PickerField } from '@/src/components/ui';
import { PlaceSheet } from './PlaceSheet';

interface PlaceFieldProps {
  value: Place | null;
  error?: string;
  onChange: (place: Place) => void;
}

export function PlaceField({ value, error, onChange }: PlaceFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label="Address"
        icon="location-outline"
        text={value && getFullAddress(value)}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PlaceSheet
          title="Address"
          currentPlace={value}
          onClose={() => setIsOpen(false)}
          onSelect={(place) => {
            setIsOpen(false);
            onChange(place);
          }}
        />
      )}
    </>
  );
}
