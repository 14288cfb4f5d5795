import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { getFreeDrivers, type Membership, type MissionStatus } from '@/domain';
import { ContactRow } from '@/src/components/mission/ContactRow';
import {
  BottomSheet,
  Chip,
  EmptyState,
  ListCard,
  Notice,
  QueryList,
  StatTile,
} from '@/src/components/ui';
import type { QueryResult } from '@/src/hooks/data/QueryResult';
import { MAX_OPEN_MISSION_COUNT } from '@/src/store/queries/dispatchQueries';
import { useActiveDrivers, useOpenMissions } from '../dispatchHooks';

interface FreeDriversSheetProps {
  result: QueryResult<Membership[]>;
  onClose: () => void;
}

function FreeDriversSheet({ result, onClose }: FreeDriversSheetProps) {
  return (
    <BottomSheet title="Drivers free now" isScrollable={false} onClose={onClose}>
      <QueryList
        result={result}
        subject="drivers"
        emptyState={
          <EmptyState
            icon="people-outline"
            title="Nobody is free"
            message="You can invite more drivers in the Manage tab."
          />
        }
        renderItem={({ fullName, email, phone }) => (
          <ListCard>
            <ContactRow name={fullName} description={phone ?? email} phone={phone} />
          </ListCard>
        )}
      />
    </BottomSheet>
  );
}

export function BoardHeader({ now }: { now: number }) {
  const navigation = useNavigation();
  const [isDriversSheetOpen, setIsDriversSheetOpen] = useState(false);
  const missions = useOpenMissions().data;
  const drivers = useActiveDrivers();
  const freeDrivers = missions && drivers.data && getFreeDrivers(drivers.data, missions, now);

  const getStatusTileProps = (status: MissionStatus) => ({
    value: missions?.filter((mission) => mission.status === status).length,
    onPress: () => navigation.navigate('MissionSearch', { status }),
  });

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <StatTile
          label="To assign"
          icon="time-outline"
          color="warning"
          {...getStatusTileProps('requested')}
        />
        <StatTile
          label="In transit"
          icon="navigate-outline"
          color="accent"
          {...getStatusTileProps('in_transit')}
        />
        <StatTile
          label="Drivers free"
          icon="people-outline"
          color="success"
          value={freeDrivers?.length}
          onPress={() => setIsDriversSheetOpen(true)}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Chip
          label="Search"
          icon="search-outline"
          className="grow"
          isSelected={false}
          onPress={() => navigation.navigate('MissionSearch', { status: 'all' })}
        />
        <Chip
          label="New request"
          icon="add"
          className="grow"
          isSelected={false}
          onPress={() => navigation.navigate('NewRequest')}
        />
      </View>
      {missions?.length === MAX_OPEN_MISSION_COUNT && (
        <Notice
          color="accent"
          icon="information-circle"
          title={`Showing the next ${MAX_OPEN_MISSION_COUNT} transfers`}
          message="Use Search to find later ones."
        />
      )}
      {isDriversSheetOpen && (
        <FreeDriversSheet
          result={{ ...drivers, data: freeDrivers }}
          onClose={() => setIsDriversSheetOpen(false)}
        />
      )}
    </>
  );
}
