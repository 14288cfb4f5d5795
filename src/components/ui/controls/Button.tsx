import { ActivityIndicator, Pressable, View, type GestureResponderEvent } from 'react-native';
import { colors, gradients, withOpacity } from '@/src/theme/colors';
import { GradientFill } from '../display/GradientFill';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { useTapShield } from '../overlays/TapShield';

const VARIANTS = {
  primary: { color: 'text', className: 'bg-primaryDark px-5' },
  secondary: { color: 'text', className: 'border border-borderStrong bg-raised px-4' },
  success: { color: 'success', className: 'border border-success bg-success/10 px-4' },
  warning: { color: 'ink', className: 'bg-warning px-4' },
  danger: { color: 'danger', className: 'border border-danger/50 bg-danger/10 px-4' },
  link: { color: 'accent', className: '' },
} as const;

const PRIMARY_GLOW = { boxShadow: `0 6px 18px ${withOpacity('primaryDark', 0.3)}` };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For a button that users tap in quick succession, such as Next. It raises no `TapShield`. */
  isRepeatable?: boolean;
  /** For a button whose `label` is ambiguous without what surrounds it. */
  accessibilityLabel?: string;
  /** Layout only, such as `flex-1`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  isRepeatable = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps) {
  const shieldTaps = useTapShield();
  const { color, className: variantClass } = VARIANTS[variant];
  const sizeClass = size === 'regular' ? 'min-h-14' : 'min-h-12';
  const opacityClass = isDisabled ? 'opacity-50' : 'opacity-100';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={(event?: GestureResponderEvent) => {
        if (event && !isRepeatable) shieldTaps(event.nativeEvent.pageY);
        onPress();
      }}
      className={`min-w-12 flex-row items-center justify-center gap-2 rounded-full py-1 active:opacity-70 ${sizeClass} ${variantClass} ${opacityClass} ${className}`}
      style={variant === 'primary' ? PRIMARY_GLOW : undefined}
    >
      {variant === 'primary' && (
        <View className="absolute inset-0 overflow-hidden rounded-full">
          <GradientFill colors={gradients.button} />
        </View>
      )}
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <Text
        variant={size === 'regular' ? 'bodyStrong' : 'labelStrong'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
