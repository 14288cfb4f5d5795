import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Mission, MissionRequest } from '@/domain';
import { ClientPicker } from '@/src/components/request/ClientPicker';
import { RequestForm, type RequestFormProps } from '@/src/components/request/RequestForm';
import {
  createOnwardRequest,
  createRepeatRequest,
  createRequest,
} from '@/src/components/request/requestValues';
import { IconButton, QueryScreen, useOverlays } from '@/src/components/ui';
import { useDocument } from '@/src/hooks/data/documentHooks';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useStableId } from '@/src/hooks/useServices';
import { useActiveRole } from '@/src/hooks/useSession';
import type { ScreenProps } from '@/src/navigation/Stack';
import { queryVehicle } from '@/src/store/queries/fleetQueries';
import { queryMission } from '@/src/store/queries/missionQueries';
import { queryOrganization } from '@/src/store/queries/sessionQueries';

interface NewRequestFormProps extends Pick<
  RequestFormProps,
  'subtitle' | 'organizationId' | 'request'
> {
  onCreated: () => void;
}

/** Every submission has the same `missionId`, so a retry after a lost reply corrects that mission. */
function NewRequestForm({ onCreated, ...formProps }: NewRequestFormProps) {
  const { showSuccess } = useOverlays();
  const missionId = useStableId();
  const createMission = useCallable('createMission');
  return (
    <RequestForm
      {...formProps}
      title="New request"
      submitLabel="Request transfer"
      onSubmit={async (request, { attemptNumber }) => {
        const { reference } = await createMission({ id: missionId, attemptNumber, request });
        showSuccess(`Transfer ${reference} requested`);
        onCreated();
      }}
    />
  );
}

interface PrefilledRequestProps {
  missionId: string;
  subtitlePrefix: string;
  createPrefill: (mission: Mission) => MissionRequest;
}

/** Navigates to the list after submission, because the previous screen shows the source mission. */
function PrefilledRequest({ missionId, subtitlePrefix, createPrefill }: PrefilledRequestProps) {
  const closeScreen = useCloseScreen();
  const result = useDocument(queryMission(missionId));
  return (
    <QueryScreen title="New request" subject="this transfer" result={result}>
      {(mission) => (
        <NewRequestForm
          subtitle={`${subtitlePrefix} ${mission.reference}`}
          organizationId={mission.clientOrgId}
          request={createPrefill(mission)}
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
      {({ organizationId }) => (
        <NewRequestForm
          organizationId={organizationId}
          request={createRequest({ vehicleId })}
          onCreated={closeScreen}
        />
      )}
    </QueryScreen>
  );
}

function ImportButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="document-text-outline"
      label="Import a file"
      onPress={() => navigation.dispatch(StackActions.replace('ImportTransfers'))}
    />
  );
}

function BlankRequest({ initialClientOrgId }: { initialClientOrgId: string | undefined }) {
  const closeScreen = useCloseScreen();
  const { appRole, membership } = useActiveRole();
  const [clientOrgId, setClientOrgId] = useState(initialClientOrgId);
  const client = useDocument(clientOrgId ? queryOrganization(clientOrgId) : null).data;
  if (appRole === 'dispatcher' && !clientOrgId) {
    return (
      <ClientPicker
        title="New request"
        headerAction={<ImportButton />}
        onSelect={({ id }) => setClientOrgId(id)}
      />
    );
  }
  return (
    <NewRequestForm
      subtitle={client && `For ${client.name}`}
      organizationId={clientOrgId ?? membership.organizationId}
      request={createRequest()}
      onCreated={closeScreen}
    />
  );
}

export function NewRequestScreen({ route }: ScreenProps<'NewRequest'>) {
  const { sourceMissionId, onwardMissionId, vehicleId, clientOrgId } = route.params ?? {};
  if (sourceMissionId) {
    return (
      <PrefilledRequest
        missionId={sourceMissionId}
        subtitlePrefix="Based on"
        createPrefill={createRepeatRequest}
      />
    );
  }
  if (onwardMissionId) {
    return (
      <PrefilledRequest
        missionId={onwardMissionId}
        subtitlePrefix="Onward from"
        createPrefill={createOnwardRequest}
      />
    );
  }
  return vehicleId ? (
    <VehicleRequest vehicleId={vehicleId} />
  ) : (
    <BlankRequest initialClientOrgId={clientOrgId} />
  );
}
