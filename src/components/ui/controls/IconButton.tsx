import { ActivityIndicator, Pressable } from 'react-native';
import { colors, getTintStyle, type ColorName } from '@/src/theme/colors';
import { Icon, type IconName } from '../display/Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Tints the button. Without it, the button is neutral. */
  color?: ColorName;
  isLoading?: boolean;
}

export function IconButton({ icon, label, onPress, color, isLoading = false }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      className="h-12 w-12 items-center justify-center rounded-full border border-raised bg-raised active:opacity-70"
      style={color && getTintStyle(color)}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color ?? 'text']} aria-hidden />
      ) : (
        <Icon name={icon} size={22} color={color ?? 'text'} />
      )}
    </Pressable>
  );
}
