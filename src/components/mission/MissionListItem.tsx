import { useNavigation } from '@react-navigation/native';
import { type ComponentProps } from 'react';
import { estimateArrival, MINUTE_MS, type Mission } from '@/domain';
import { formatShortDateTime } from '@/src/formatting/dates';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import { useNow } from '@/src/hooks/useNow';
import { useActiveRole } from '@/src/hooks/useSession';
import { queryMissionProgress } from '@/src/store/queries/missionQueries';
import { MissionCard } from './MissionCard';

function InTransitCard(props: ComponentProps<typeof MissionCard>) {
  const tracks = useDocuments(queryMissionProgress(props.mission.id)).data;
  const estimate = estimateArrival(props.mission, tracks ?? [], useNow(MINUTE_MS));
  if (!estimate) return <MissionCard {...props} />;

  const time = formatShortDateTime(estimate.arrivalAt);
  return (
    <MissionCard
      {...props}
      dropTime={
        estimate.isAtRisk
          ? { text: `Arrives about ${time} · at risk`, color: 'warning' }
          : { text: `Arrives about ${time}`, color: 'accent' }
      }
    />
  );
}

/** A card that opens its mission. */
export function MissionListItem({ mission }: { mission: Mission }) {
  const navigation = useNavigation();
  const { appRole } = useActiveRole();
  const StatusCard = mission.status === 'in_transit' ? InTransitCard : MissionCard;
  return (
    <StatusCard
      mission={mission}
      caption={appRole === 'dispatcher' ? mission.clientOrgName : mission.reference}
      onPress={() => navigation.navigate('MissionDetail', { missionId: mission.id })}
    />
  );
}
