import { RequestForm } from '@/src/components/request/RequestForm';
import { QueryScreen, useOverlays } from '@/src/components/ui';
import { useDocument } from '@/src/hooks/data/documentHooks';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import type { ScreenProps } from '@/src/navigation/Stack';
import { queryMission } from '@/src/store/queries/missionQueries';

export function EditRequestScreen({ route }: ScreenProps<'EditRequest'>) {
  const { missionId } = route.params;
  const closeScreen = useCloseScreen();
  const { showSuccess } = useOverlays();
  const result = useDocument(queryMission(missionId));
  const updateMissionRequest = useCallable('updateMissionRequest');

  return (
    <QueryScreen title="Edit request" subject="this transfer" result={result}>
      {(mission) => (
        <RequestForm
          title="Edit request"
          subtitle={
            mission.driverName
              ? `${mission.reference} · ${mission.driverName} will be told`
              : mission.reference
          }
          submitLabel="Save changes"
          organizationId={mission.clientOrgId}
          mission={mission}
          request={mission}
          onSubmit={async (request, command) => {
            await updateMissionRequest({ ...command, missionId, request });
            showSuccess('Request updated');
            closeScreen();
          }}
        />
      )}
    </QueryScreen>
  );
}
