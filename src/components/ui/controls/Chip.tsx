import { Pressable, View, type PressableProps } from 'react-native';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import type { ChoiceProps } from './Option';

interface ChipProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'className'> {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  isSelected,
  icon,
  trailingIcon,
  className = '',
  ...props
}: ChipProps) {
  const color = isSelected ? 'text' : 'textSecondary';
  const stateClass = isSelected ? 'border-accent bg-selected' : 'border-borderStrong bg-card';
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-full border px-4 active:opacity-70 ${stateClass} ${className}`}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="labelStrong" color={color} className="shrink" numberOfLines={1}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Pressable>
  );
}

export function ChipGroup<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          className="grow"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
