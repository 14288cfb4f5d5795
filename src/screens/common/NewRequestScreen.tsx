import { StackActions } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { toAppErrorData, type MissionRequest, type Organization } from '@/domain';
import { ClientPicker } from '@/src/components/request/ClientPicker';
import { RequestForm, type RequestFormProps } from '@/src/components/request/RequestForm';
import { createBlankRequest, createRepeatRequest } from '@/src/components/request/requestValues';
import { useUpdateRequest } from '@/src/components/request/useUpdateRequest';
import { QueryScreen, useOverlays } from '@/src/components/ui';
import { useDocument } from '@/src/hooks/data/documentHooks';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useStableId } from '@/src/hooks/useServices';
import { useActiveRole } from '@/src/hooks/useSession';
import type { ScreenProps } from '@/src/navigation/Stack';
import { queryVehicle } from '@/src/store/queries/fleetQueries';
import { queryMission } from '@/src/store/queries/missionQueries';

/** Returns a function that creates one mission, even if it is retried, and resolves to its reference. */
function useCreateRequest() {
  const missionId = useStableId();
  const createMission = useCallable('createMission');
  const updateRequest = useUpdateRequest(missionId);
  const unansweredAttempts = useRef<string[]>([]);

  return async (request: MissionRequest): Promise<string> => {
    const json = JSON.stringify(request);
    try {
      const { reference } = await createMission({ id: missionId, request });
      // An attempt whose reply was lost may have created the mission with values since corrected.
      const hasChanged = unansweredAttempts.current.some((attempt) => attempt !== json);
      if (hasChanged) await updateRequest(request);
      return reference;
    } catch (error) {
      if (toAppErrorData(error).isRetryable) unansweredAttempts.current.push(json);
      throw error;
    }
  };
}

interface NewRequestFormProps extends Omit<RequestFormProps, 'title' | 'submitLabel' | 'onSubmit'> {
  onCreated: () => void;
}

function NewRequestForm({ onCreated, ...formProps }: NewRequestFormProps) {
  const { showSuccess } = useOverlays();
  const createRequest = useCreateRequest();
  return (
    <RequestForm
      {...formProps}
      title="New request"
      submitLabel="Request transfer"
      onSubmit={async (request) => {
        const reference = await createRequest(request);
        showSuccess(`Transfer ${reference} requested`);
        onCreated();
      }}
    />
  );
}

/** Navigates to the list after submission, because the previous screen shows the source mission. */
function RepeatRequest({ sourceMissionId }: { sourceMissionId: string }) {
  const closeScreen = useCloseScreen();
  const result = useDocument(queryMission(sourceMissionId));
  return (
    <QueryScreen title="New request" subject="this transfer" result={result}>
      {(mission) => (
        <NewRequestForm
          subtitle={`Based on ${mission.reference}`}
          organizationId={mission.clientOrgId}
          initialRequest={createRepeatRequest(mission)}
          initialVehicle={mission.vehicle}
          onCreated={() => closeScreen(StackActions.popToTop())}
        />
      )}
    </QueryScreen>
  );
}

function VehicleRequest({ vehicleId }: { vehicleId: string }) {
  const closeScreen = useCloseScreen();
  const result = useDocument(queryVehicle(vehicleId));
  return (
    <QueryScreen title="New request" subject="this vehicle" result={result}>
      {(vehicle) => (
        <NewRequestForm
          organizationId={vehicle.organizationId}
          initialRequest={createBlankRequest(vehicle.id)}
          initialVehicle={vehicle}
          onCreated={closeScreen}
        />
      )}
    </QueryScreen>
  );
}

function BlankRequest() {
  const closeScreen = useCloseScreen();
  const { appRole, membership } = useActiveRole();
  const [client, setClient] = useState<Organization | null>(null);
  if (appRole === 'dispatcher' && !client) return <ClientPicker onSelect={setClient} />;
  return (
    <NewRequestForm
      subtitle={client ? `For ${client.name}` : undefined}
      organizationId={client?.id ?? membership.organizationId}
      initialRequest={createBlankRequest()}
      onCreated={closeScreen}
    />
  );
}

export function NewRequestScreen({ route }: ScreenProps<'NewRequest'>) {
  const { sourceMissionId, vehicleId } = route.params ?? {};
  if (sourceMissionId) return <RepeatRequest sourceMissionId={sourceMissionId} />;
  return vehicleId ? <VehicleRequest vehicleId={vehicleId} /> : <BlankRequest />;
}
