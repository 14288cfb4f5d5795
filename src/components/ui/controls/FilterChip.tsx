import { useState } from 'react';
import { Keyboard } from 'react-native';
import { OptionSheet } from '../overlays/OptionSheet';
import { Chip } from './Chip';
import type { ChoiceProps } from './Option';

interface FilterChipProps<Value> extends ChoiceProps<Value> {
  /** The text on the chip. `label` titles the sheet that it opens. */
  summary: string;
  isFiltering: boolean;
}

export function FilterChip<Value>({ summary, isFiltering, ...choice }: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        className="shrink"
        label={summary}
        trailingIcon="chevron-down"
        isSelected={isFiltering}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && <OptionSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}
