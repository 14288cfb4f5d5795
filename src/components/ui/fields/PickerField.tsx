import { Keyboard, Pressable, View } from 'react-native';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { FieldError } from './fieldParts';

export interface PickerFieldProps {
  label: string;
  /** `null` while nothing is chosen. */
  text: string | null;
  icon?: IconName;
  error?: string;
  hasChevron?: boolean;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet or a picker. */
export function PickerField({
  label,
  text,
  icon,
  error,
  hasChevron = true,
  onPress,
}: PickerFieldProps) {
  const borderClass = error ? 'border-danger' : 'border-borderStrong';
  return (
    <View className="gap-2">
      <Pressable
        role="button"
        aria-label={`${label}: ${text ?? 'Choose'}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className={`min-h-14 flex-row items-center gap-3 rounded-field border bg-field px-3.5 py-2 active:opacity-70 ${borderClass}`}
      >
        {icon && <Icon name={icon} />}
        <View className="flex-1">
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text color={text === null ? 'textMuted' : 'text'}>{text ?? 'Choose'}</Text>
        </View>
        {hasChevron && <Icon name="chevron-down" size={18} />}
      </Pressable>
      <FieldError message={error} />
    </View>
  );
}
