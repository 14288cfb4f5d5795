import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { getFreeDrivers, type MissionStatus } from '../../../../domain';
import { useActiveDrivers } from '../../../hooks/dispatch/useActiveDrivers';
import { useOpenMissions } from '../../../hooks/dispatch/useOpenMissions';
import { MAX_OPEN_MISSION_COUNT } from '../../../store/queries/dispatchQueries';
import { Chip, Notice, StatTile } from '../../ui';
import { FreeDriversSheet } from './FreeDriversSheet';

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
