import { RequestForm } from '@/src/components/request/RequestForm';
import { getCurrentRequest } from '@/src/components/request/requestValues';
import { useUpdateRequest } from '@/src/components/request/useUpdateRequest';
import { QueryScreen, useOverlays } from '@/src/components/ui';
import { useDocument } from '@/src/hooks/data/documentHooks';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import type { ScreenProps } from '@/src/navigation/Stack';
import { queryMission } from '@/src/store/queries/missionQueries';

export function EditRequestScreen({ route }: ScreenProps<'EditRequest'>) {
  const { missionId } = route.params;
  const closeScreen = useCloseScreen();
  const { showSuccess } = useOverlays();
  const result = useDocument(queryMission(missionId));
  const updateRequest = useUpdateRequest(missionId);

  return (
    <QueryScreen title="Edit request" subject="this transfer" result={result}>
      {(mission) => (
        <RequestForm
          title="Edit request"
          subtitle={mission.reference}
          submitLabel="Save changes"
          organizationId={mission.clientOrgId}
          initialRequest={getCurrentRequest(mission)}
          initialVehicle={mission.vehicle}
          onSubmit={async (request) => {
            await updateRequest(request);
            showSuccess('Request updated');
            closeScreen();
          }}
        />
      )}
    </QueryScreen>
  );
}
