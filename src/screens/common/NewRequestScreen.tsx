import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import type { Organization } from '../../../domain';
import { ClientPicker } from '../../components/request/ClientPicker';
import { NewRequestForm } from '../../components/request/NewRequestForm';
import { createBlankRequest, createRepeatRequest } from '../../components/request/requestValues';
import { QueryScreen } from '../../components/ui';
import { useDocument } from '../../hooks/data/useDocument';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useActiveRole } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/Stack';
import { queryVehicle } from '../../store/queries/fleetQueries';
import { queryMission } from '../../store/queries/missionQueries';

/** Ends on the list, where the new transfer shows, rather than on the one that it repeats. */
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
