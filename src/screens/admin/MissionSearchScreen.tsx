import { useState } from 'react';
import { MissionSearchList } from '@/src/components/mission/MissionSearchList';
import { NavHeader, Screen } from '@/src/components/ui';
import type { ScreenProps } from '@/src/navigation/Stack';
import { ALL_MISSIONS } from '@/src/store/queries/missionListQueries';

export function MissionSearchScreen({ route }: ScreenProps<'MissionSearch'>) {
  const [filter, setFilter] = useState({ ...ALL_MISSIONS, status: route.params.status });
  return (
    <Screen header={<NavHeader title="All transfers" />} isScrollable={false}>
      <MissionSearchList filter={filter} onChangeFilter={setFilter} />
    </Screen>
  );
}
