import { Pressable } from 'react-native';
import { Icon, type IconName } from '../display/Icon';

interface FieldButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** An icon button at the end of a text field. */
export function FieldButton({ icon, label, onPress }: FieldButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="-mr-3 h-12 w-12 items-center justify-center active:opacity-70"
    >
      <Icon name={icon} size={22} />
    </Pressable>
  );
}
