import { useNavigation } from '@react-navigation/native';
import { FlatList, Pressable, View } from 'react-native';
import { getRouteName, type Mission } from '@/domain';
import { Button, SectionLabel, Text } from '@/src/components/ui';
import { formatTime } from '@/src/formatting/dates';

interface UnassignedTrayProps {
  date: string;
  requests: readonly Mission[];
  onSelect: (mission: Mission) => void;
}

export function UnassignedTray({ date, requests, onSelect }: UnassignedTrayProps) {
  const navigation = useNavigation();
  return (
    <View className="gap-2 rounded-t-tile border-t border-border bg-sheet pb-3 pt-2">
      <View className="flex-row items-baseline justify-between gap-2 pl-3 pr-4">
        <SectionLabel title="Unassigned" count={requests.length} color="warning" />
        <Text variant="caption" color="textMuted" className="shrink" numberOfLines={1}>
          Tap one to assign
        </Text>
      </View>
      <FlatList
        horizontal
        data={requests}
        keyExtractor={({ id }) => id}
        contentContainerClassName="gap-2 px-4"
        showsHorizontalScrollIndicator={false}
        renderItem={({ item: mission }) => (
          <Pressable
            role="button"
            onPress={() => onSelect(mission)}
            className="min-h-12 max-w-[200px] justify-center rounded-thumbnail border border-dashed border-warning/50 bg-warning/10 px-2.5 active:opacity-70"
          >
            <Text variant="captionStrong" color="warning">
              {formatTime(mission.earliestPickup, mission.pickup)}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {getRouteName(mission)}
            </Text>
          </Pressable>
        )}
      />
      <View className="px-4">
        <Button
          label="Suggest a plan"
          icon="sparkles"
          onPress={() => navigation.navigate('SuggestedPlan', { date })}
        />
      </View>
    </View>
  );
}
