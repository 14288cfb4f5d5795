import { useState } from 'react';
import type { ChoiceProps } from '../controls/Option';
import { OptionSheet } from '../overlays/OptionSheet';
import { PickerField, type PickerFieldProps } from './PickerField';

type SelectFieldProps<Value> = ChoiceProps<Value> & Pick<PickerFieldProps, 'icon' | 'error'>;

export function SelectField<Value>({ icon, error, ...choice }: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = choice.options.find((option) => option.value === choice.value);
  return (
    <>
      <PickerField
        label={choice.label}
        text={selectedOption?.label ?? null}
        icon={icon}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}
