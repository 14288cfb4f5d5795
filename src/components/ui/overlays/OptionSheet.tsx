import { View } from 'react-native';
import type { ChoiceProps } from '../controls/Option';
import { RadioCard } from '../controls/RadioCard';
import { Icon } from '../display/Icon';
import { BottomSheet } from './BottomSheet';

interface OptionSheetProps<Value> extends ChoiceProps<Value> {
  onClose: () => void;
}

export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <BottomSheet title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label} className="gap-2">
        {options.map((option, index) => (
          <RadioCard
            key={index}
            title={option.label}
            subtitle={option.description}
            leading={option.icon && <Icon name={option.icon} />}
            isSelected={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
