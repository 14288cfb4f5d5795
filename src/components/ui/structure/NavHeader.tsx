import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';

const BACK_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface NavHeaderProps {
  title: string;
  subtitle?: string;
  backAction?: keyof typeof BACK_BUTTONS;
  /** Replaces leaving the screen, for a screen with several pages. */
  onBack?: () => void;
  /** Beside the title, or under it when both do not fit. */
  badge?: ReactNode;
  trailing?: ReactNode;
}

/** The header of a stacked screen. */
export function NavHeader({
  title,
  subtitle,
  backAction = 'back',
  onBack,
  badge,
  trailing,
}: NavHeaderProps) {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <IconButton {...BACK_BUTTONS[backAction]} onPress={onBack ?? (() => navigation.goBack())} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="max-w-full grow">
          <Text variant="heading" role="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="label" color="textMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {badge}
      </View>
      {trailing}
    </View>
  );
}
