import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { Mission } from '../../../domain';
import { useActiveRole } from '../../hooks/useSession';
import { MissionCard } from './MissionCard';

/** A card that opens its mission. It is memoized, so typing a search does not redraw the list. */
export const MissionListItem = memo(function MissionListItem({ mission }: { mission: Mission }) {
  const navigation = useNavigation();
  const { appRole } = useActiveRole();
  return (
    <MissionCard
      mission={mission}
      caption={
        appRole === 'client' ? mission.reference : `${mission.reference} · ${mission.clientOrgName}`
      }
      onPress={() => navigation.navigate('MissionDetail', { missionId: mission.id })}
    />
  );
});
