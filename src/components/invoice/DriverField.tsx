import { useState } from 'react';
import { PickerField } from '../ui';
import { DriverChoiceSheet, type DriverChoice } from './DriverChoiceSheet';

interface DriverFieldProps {
  value: DriverChoice;
  onChange: (driver: DriverChoice) => void;
}

export function DriverField({ value, onChange }: DriverFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label="Driver"
        text={value.name}
        icon={value.id ? 'person-outline' : 'people-outline'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DriverChoiceSheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
