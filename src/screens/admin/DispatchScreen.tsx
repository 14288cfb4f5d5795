import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Board } from '@/src/components/dispatch/board/Board';
import { PartyFilterChips } from '@/src/components/dispatch/PartyFilterChips';
import { AppHeader, IconButton, Screen } from '@/src/components/ui';
import { ALL_PARTIES, type PartyFilter } from '@/src/store/queries/missionListQueries';

export function DispatchScreen() {
  const navigation = useNavigation();
  // `null` hides the filter chips, so a filter is never in force unseen.
  const [filter, setFilter] = useState<PartyFilter | null>(null);

  const actions = (
    <View className="flex-row gap-1">
      <IconButton
        icon="search"
        label="Search"
        onPress={() => navigation.navigate('MissionSearch', filter ?? {})}
      />
      <IconButton
        icon="options-outline"
        label={filter ? 'Clear filters' : 'Filter'}
        color={filter ? 'accent' : undefined}
        onPress={() => setFilter(filter ? null : ALL_PARTIES)}
      />
      <IconButton
        icon="add"
        label="New request"
        onPress={() => navigation.navigate('NewRequest')}
      />
    </View>
  );

  return (
    <Screen header={<AppHeader title="Dispatch" trailing={actions} />} isScrollable={false}>
      <Board
        filter={filter ?? ALL_PARTIES}
        header={
          filter && (
            <View className="flex-row gap-2">
              <PartyFilterChips
                filter={filter}
                onChange={(changes) => setFilter({ ...filter, ...changes })}
              />
            </View>
          )
        }
      />
    </Screen>
  );
}
