import { Pressable, View } from 'react-native';
import { Text } from '../display/Text';
import type { ChoiceProps } from './Option';

export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-field border border-border bg-field"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const stateClass = isSelected ? 'border-accent bg-selected' : 'border-transparent bg-field';
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-12 min-w-12 shrink grow items-center justify-center rounded-field border px-2 active:opacity-70 ${stateClass}`}
          >
            <Text variant="labelStrong" color={isSelected ? 'text' : 'textSecondary'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
