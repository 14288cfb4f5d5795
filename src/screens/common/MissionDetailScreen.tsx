import { getRouteName, getVehicleName, hasStatus, type Mission } from '../../../domain';
import { DispatcherActions } from '../../components/dispatch/DispatcherActions';
import { PlateBadge } from '../../components/mission/PlateBadge';
import { ActionList } from '../../components/missionDetail/ActionList';
import { CancelMissionButton } from '../../components/missionDetail/CancelMissionButton';
import { CarrierSection } from '../../components/missionDetail/CarrierSection';
import { DetailsSection } from '../../components/missionDetail/DetailsSection';
import { MapCard } from '../../components/missionDetail/MapCard';
import { MissionTabs } from '../../components/missionDetail/MissionTabs';
import { StopsSection } from '../../components/missionDetail/StopsSection';
import { useDetailActions } from '../../components/missionDetail/useDetailActions';
import { SignatureList } from '../../components/signature/SignatureList';
import {
  ActionBar,
  Button,
  DeferredMount,
  NavHeader,
  QueryBoundary,
  QueryScreen,
  Screen,
  Section,
} from '../../components/ui';
import { useDocument } from '../../hooks/data/useDocument';
import { useMissionRecords } from '../../hooks/useMissionDetail';
import { useActiveRole } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/Stack';
import { queryMission } from '../../store/queries/missionQueries';

/** The records have their own boundary, so a mission that a list has loaded opens at once. */
function MissionDetailContent({ mission }: { mission: Mission }) {
  const { appRole } = useActiveRole();
  const recordsResult = useMissionRecords(mission.id);
  const [mainAction, ...otherActions] = useDetailActions(mission, recordsResult.data);

  return (
    <Screen
      header={
        <NavHeader
          title={getVehicleName(mission.vehicle)}
          subtitle={getRouteName(mission)}
          badge={<PlateBadge vehicle={mission.vehicle} />}
        />
      }
      footer={
        mainAction && (
          <ActionBar>
            <Button {...mainAction} />
          </ActionBar>
        )
      }
    >
      <MapCard mission={mission} />
      <QueryBoundary result={recordsResult} subject="the timeline">
        {(records) => (
          <>
            {appRole === 'dispatcher' && <DispatcherActions mission={mission} records={records} />}
            <MissionTabs mission={mission} records={records} />
            {hasStatus(mission, ['delivered', 'completed']) && (
              <Section title="Signatures">
                <SignatureList mission={mission} signatures={records.signatures} />
              </Section>
            )}
          </>
        )}
      </QueryBoundary>
      <DeferredMount>
        <StopsSection mission={mission} />
        <CarrierSection mission={mission} />
        <DetailsSection mission={mission} />
        <ActionList actions={otherActions} />
        <CancelMissionButton mission={mission} />
      </DeferredMount>
    </Screen>
  );
}

export function MissionDetailScreen({ route }: ScreenProps<'MissionDetail'>) {
  const result = useDocument(queryMission(route.params.missionId));
  return (
    <QueryScreen title="Transfer" subject="this transfer" result={result}>
      {(mission) => <MissionDetailContent mission={mission} />}
    </QueryScreen>
  );
}
