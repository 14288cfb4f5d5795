import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { ColorName } from '@/src/theme/colors';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

const ROW_CLASS = 'min-h-16 flex-row items-center gap-3 py-2.5';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. Pass `null` for none. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textMuted',
  subtitleLineCount = 3,
  leading,
  onPress,
  trailing,
}: ListRowProps) {
  const defaultTrailing = onPress && <Icon name="chevron-forward" />;
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" color={subtitleColor} numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? defaultTrailing : trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${ROW_CLASS} active:opacity-70`}>
      {content}
    </Pressable>
  );
}
