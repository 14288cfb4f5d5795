import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useOpenMissions } from '@/src/components/dispatch/dispatchHooks';
import { TransitOverview } from '@/src/components/dispatch/map/TransitOverview';
import { PartialListNotice } from '@/src/components/dispatch/PartialListNotice';
import { DayPlan } from '@/src/components/dispatch/plan/DayPlan';
import {
  AppHeader,
  EmptyState,
  QueryBoundary,
  Screen,
  SegmentedControl,
  toOptions,
} from '@/src/components/ui';

const VIEW_LABELS = { day: 'Day', map: 'Map' };

function LiveMap() {
  const result = useOpenMissions();
  const missions = useMemo(
    () => (result.data ?? []).filter((mission) => mission.status === 'in_transit'),
    [result.data],
  );
  // A tab stays mounted, and its map would keep drawing every position update.
  const isFocused = useIsFocused();

  return (
    <>
      <View className="gap-3 px-4">
        <PartialListNotice result={result} />
        <QueryBoundary result={result} subject="the map">
          {() =>
            missions.length === 0 && (
              <EmptyState
                icon="map-outline"
                title="Nobody on the road"
                message="Each vehicle appears here when its driver starts the transfer."
              />
            )
          }
        </QueryBoundary>
      </View>
      {isFocused && <TransitOverview missions={missions} />}
    </>
  );
}

export function PlanScreen() {
  const [viewName, setViewName] = useState<keyof typeof VIEW_LABELS>('day');
  const viewControl = (
    <SegmentedControl
      label="View"
      isCompact
      options={toOptions(VIEW_LABELS)}
      value={viewName}
      onChange={setViewName}
    />
  );
  return (
    <Screen header={<AppHeader title="Plan" trailing={viewControl} />} isScrollable={false}>
      {viewName === 'day' ? <DayPlan /> : <LiveMap />}
    </Screen>
  );
}
