import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { getRouteName, type Mission } from '@/domain';
import { PlateBadge, Text } from '@/src/components/ui';
import type { ColorName } from '@/src/theme/colors';

export interface RowTime {
  text: string;
  /** What the time is, or its day: "pickup", "Tomorrow". */
  caption: string;
  color?: ColorName;
}

interface TransferRowProps {
  mission: Mission;
  time: RowTime;
  /** The text beside the plate. */
  caption: string;
  captionColor?: ColorName;
  trailing?: ReactNode;
  /** A control of its own, drawn outside the row's touch target. */
  action?: ReactNode;
  onPress: () => void;
}

/** One mission in a compact list. It draws its own divider. */
export function TransferRow({
  mission,
  time,
  caption,
  captionColor = 'textMuted',
  trailing,
  action,
  onPress,
}: TransferRowProps) {
  return (
    <View className="flex-row items-center gap-2 border-b border-divider">
      <Pressable
        role="button"
        onPress={() => onPress()}
        className="min-h-14 flex-1 flex-row items-center gap-2 py-1.5 active:opacity-70"
      >
        <View className="min-w-[58px] max-w-[30%] gap-0.5">
          <Text variant="labelStrong" color={time.color}>
            {time.text}
          </Text>
          <Text variant="caption" color={time.color ?? 'textMuted'} numberOfLines={1}>
            {time.caption}
          </Text>
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="labelStrong" numberOfLines={2}>
            {getRouteName(mission)}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <PlateBadge vehicle={mission.vehicle} size="small" />
            <Text
              variant="caption"
              color={captionColor}
              className="min-w-14 flex-1"
              numberOfLines={1}
            >
              {caption}
            </Text>
          </View>
        </View>
        {trailing ? <View className="max-w-[36%] items-end gap-0.5">{trailing}</View> : null}
      </Pressable>
      {action}
    </View>
  );
}
