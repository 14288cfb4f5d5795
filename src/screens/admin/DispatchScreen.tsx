import { useState } from 'react';
import { canPerformAction, type Mission } from '@/domain';
import { AssignSheet } from '@/src/components/dispatch/assign/AssignSheet';
import { Board } from '@/src/components/dispatch/board/Board';
import { useOpenMissions } from '@/src/components/dispatch/dispatchHooks';
import { ActionBar, AppHeader, Button, Screen } from '@/src/components/ui';

export function DispatchScreen() {
  const requests = (useOpenMissions().data ?? []).filter((mission) =>
    canPerformAction(mission, 'assign', 'dispatcher'),
  );
  const [missionToAssign, setMissionToAssign] = useState<Mission>();

  /** The sheet stays closed if the user closed it before the reply. */
  function openNextRequest() {
    setMissionToAssign((current) => current && requests.find(({ id }) => id !== current.id));
  }

  return (
    <Screen
      header={<AppHeader title="Dispatch" />}
      isScrollable={false}
      footer={
        requests.length > 0 && (
          <ActionBar variant="plain">
            <Button
              label="Assign next request"
              icon="person-add"
              onPress={() => setMissionToAssign(requests[0])}
            />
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
