import { Pressable, View } from 'react-native';
import { Text } from '../display/Text';
import type { ChoiceProps } from './Option';

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** For a control beside a label. On a phone, a row with growing children takes the full width. */
  isCompact?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  isCompact = false,
  onChange,
}: SegmentedControlProps<Value>) {
  const growClass = isCompact ? 'grow-0' : 'grow';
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
            className={`min-h-12 min-w-12 shrink items-center justify-center rounded-field border px-2 active:opacity-70 ${growClass} ${stateClass}`}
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
