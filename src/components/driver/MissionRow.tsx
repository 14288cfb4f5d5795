import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { getPlateLabel, getRouteName, getVehicleName, type Mission } from '@/domain';
import { Text } from '@/src/components/ui';
import type { ColorName } from '@/src/theme/colors';

export interface RowNote {
  text: string;
  color: ColorName;
}

interface MissionRowProps {
  mission: Mission;
  /** The two lines of the date column. */
  dateLines: [string, string];
  /** Beside the route: the fee or the outcome. */
  trailing: ReactNode;
  notes?: readonly RowNote[];
  onPress: () => void;
}

/** A mission in the driver's schedule or history. */
export function MissionRow({ mission, dateLines, trailing, notes = [], onPress }: MissionRowProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-16 flex-row items-center gap-3 rounded-tile border border-border bg-card px-4 py-2.5 active:opacity-70"
    >
      <View className="min-w-[52px] max-w-[30%]">
        <Text variant="bodyStrong">{dateLines[0]}</Text>
        <Text variant="caption" color="textMuted">
          {dateLines[1]}
        </Text>
      </View>
      <View className="w-px self-stretch bg-border" />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="bodyStrong" className="flex-1" numberOfLines={2}>
            {getRouteName(mission)}
          </Text>
          {trailing}
        </View>
        <Text variant="label" color="textMuted" numberOfLines={1}>
          {`${getPlateLabel(mission.vehicle)} · ${getVehicleName(mission.vehicle)}`}
        </Text>
        {notes.map(({ text, color }) => (
          <Text key={text} variant="labelStrong" color={color}>
            {text}
          </Text>
        ))}
      </View>
    </Pressable>
  );
}
