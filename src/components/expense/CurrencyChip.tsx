import { useState } from 'react';
import { Keyboard } from 'react-native';
import { CurrencySheet } from '../organization/CurrencySheet';
import { Chip } from '../ui';

interface CurrencyChipProps {
  value: string;
  onChange: (currency: string) => void;
}

export function CurrencyChip(props: CurrencyChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={props.value}
        aria-label={`Currency: ${props.value}`}
        trailingIcon="chevron-down"
        isSelected={false}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && <CurrencySheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
