import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useOpenMissions } from '@/src/components/dispatch/dispatchHooks';
import { TransitOverview } from '@/src/components/dispatch/map/TransitOverview';
import { AppHeader, EmptyState, QueryBoundary, Screen } from '@/src/components/ui';

export function LiveMapScreen() {
  const result = useOpenMissions();
  const missions = useMemo(
    () => (result.data ?? []).filter((mission) => mission.status === 'in_transit'),
    [result.data],
  );
  // A tab stays mounted, and its map would keep drawing every position update.
  const isFocused = useIsFocused();

  if (missions.length === 0) {
    return (
      <Screen header={<AppHeader title="Map" />}>
        <QueryBoundary result={result} subject="the map">
          {() => (
            <EmptyState
              icon="map-outline"
              title="Nobody on the road"
              message="Each vehicle appears here when its driver starts the transfer."
            />
          )}
        </QueryBoundary>
      </Screen>
    );
  }
  return (
    <Screen header={<AppHeader title="Map" />} isScrollable={false}>
      {isFocused && <TransitOverview missions={missions} />}
    </Screen>
  );
}
