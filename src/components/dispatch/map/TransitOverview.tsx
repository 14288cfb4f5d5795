import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { Mission } from '@/domain';
import { MissionListItem } from '@/src/components/mission/MissionListItem';
import { IconButton, Text } from '@/src/components/ui';
import { TransitMap } from './TransitMap';

/** The map of `missions`, above the card of the selected one. */
export function TransitOverview({ missions }: { missions: readonly Mission[] }) {
  const [selectedId, setSelectedId] = useState<string>();
  const selectedIndex = Math.max(
    missions.findIndex(({ id }) => id === selectedId),
    0,
  );
  const mission = missions[selectedIndex];
  const selectByOffset = (offset: number) =>
    setSelectedId(missions.at((selectedIndex + offset) % missions.length)?.id);
  if (!mission) return null;

  return (
    <>
      <View className="-mb-6 flex-1">
        <TransitMap missions={missions} selectedMission={mission} onSelect={setSelectedId} />
      </View>
      <ScrollView
        className="max-h-[50%] grow-0 rounded-t-sheet border-t border-border bg-background"
        contentContainerClassName="gap-1 px-4 pb-2 pt-4"
      >
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="overline" color="textMuted">
              {selectedIndex + 1} of {missions.length} in transit
            </Text>
            <Text variant="heading" numberOfLines={1}>
              {mission.driverName}
            </Text>
          </View>
          {missions.length > 1 && (
            <>
              <IconButton
                icon="chevron-back"
                label="Previous vehicle"
                onPress={() => selectByOffset(-1)}
              />
              <IconButton
                icon="chevron-forward"
                label="Next vehicle"
                onPress={() => selectByOffset(1)}
              />
            </>
          )}
        </View>
        <MissionListItem mission={mission} />
      </ScrollView>
    </>
  );
}
