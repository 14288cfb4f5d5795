import { useState } from 'react';
import { canPerformAction, type Mission } from '../../../domain';
import { AssignSheet } from '../../components/dispatch/assign/AssignSheet';
import { Board } from '../../components/dispatch/board/Board';
import { ActionBar, AppHeader, Button, Screen } from '../../components/ui';
import { useOpenMissions } from '../../hooks/useDispatchData';

export function DispatchScreen() {
  const requests = (useOpenMissions().data ?? []).filter((mission) =>
    canPerformAction(mission, 'assign', 'dispatcher'),
  );
  const [missionToAssign, setMissionToAssign] = useState<Mission>();
  const openNextRequest = () =>
    setMissionToAssign(requests.find(({ id }) => id !== missionToAssign?.id));

  return (
    <Screen
      header={<AppHeader title="Dispatch" />}
      isScrollable={false}
      footer={
        requests.length > 0 && (
          <ActionBar variant="plain">
            <Button label="Assign next request" icon="person-add" onPress={openNextRequest} />
          </ActionBar>
        )
      }
    >
      <Board />
      {missionToAssign && (
        <AssignSheet
          mission={missionToAssign}
          onAssigned={openNextRequest}
          onClose={() => setMissionToAssign(undefined)}
        />
      )}
    </Screen>
  );
}
