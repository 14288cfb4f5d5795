import { useState } from 'react';
import { PartyFilterChips } from '@/src/components/dispatch/PartyFilterChips';
import { MissionSearchList } from '@/src/components/mission/list/MissionSearchList';
import { NavHeader, Screen } from '@/src/components/ui';
import type { ScreenProps } from '@/src/navigation/Stack';
import { ALL_MISSIONS } from '@/src/store/queries/missionListQueries';

export function MissionSearchScreen({ route }: ScreenProps<'MissionSearch'>) {
  const [filter, setFilter] = useState({ ...ALL_MISSIONS, ...route.params });
  return (
    <Screen header={<NavHeader title="All transfers" />} isScrollable={false}>
      <MissionSearchList
        filter={filter}
        onChangeFilter={setFilter}
        extraFilters={
          <PartyFilterChips
            filter={filter}
            onChange={(changes) => setFilter({ ...filter, ...changes })}
          />
        }
      />
    </Screen>
  );
}
