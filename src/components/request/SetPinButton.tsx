import { useState } from 'react';
import { ConfirmPlaceSheet } from '../place/ConfirmPlaceSheet';
import { toPlaceDraft } from '../place/placeDraft';
import { Button } from '../ui';
import type { StopFieldProps } from './StopField';

export function SetPinButton({ label, stop, onChange }: StopFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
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
          draft={toPlaceDraft(stop)}
          onClose={() => setIsOpen(false)}
          onConfirm={(place) => {
            setIsOpen(false);
            onChange({ ...stop, ...place });
          }}
        />
      )}
    </>
  );
}
