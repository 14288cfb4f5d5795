import type { Fleet, Vehicle } from '@/domain';
import { useFleets } from '@/src/components/fleet/fleetOptions';
import { useVehicleForm } from '@/src/components/fleet/useVehicleForm';
import { VehicleFields } from '@/src/components/fleet/VehicleFields';
import { FormScreen, QueryScreen, useOverlays } from '@/src/components/ui';
import { useDocument } from '@/src/hooks/data/documentHooks';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import type { ScreenProps } from '@/src/navigation/Stack';
import { queryVehicle } from '@/src/store/queries/fleetQueries';

interface VehicleFormProps {
  title: string;
  organizationId: string;
  fleets: readonly Fleet[];
  vehicle?: Vehicle;
}

function VehicleForm({ title, ...options }: VehicleFormProps) {
  const closeScreen = useCloseScreen();
  const { showSuccess } = useOverlays();
  const form = useVehicleForm({
    ...options,
    onSaved: () => {
      showSuccess('Vehicle saved');
      closeScreen();
    },
  });
  return (
    <FormScreen form={form} title={title} submitLabel="Save vehicle">
      <VehicleFields form={form} fleets={options.fleets} />
    </FormScreen>
  );
}

export function VehicleFormScreen({ route }: ScreenProps<'VehicleForm'>) {
  const { organizationId, vehicleId } = route.params;
  const fleetsResult = useFleets(organizationId);
  const vehicleResult = useDocument(vehicleId ? queryVehicle(vehicleId) : null);
  const props = { organizationId, title: vehicleId ? 'Edit vehicle' : 'New vehicle' };

  return (
    <QueryScreen result={fleetsResult} title={props.title} subject="fleets">
      {(fleets) =>
        vehicleId ? (
          <QueryScreen result={vehicleResult} title={props.title} subject="this vehicle">
            {(vehicle) => <VehicleForm {...props} fleets={fleets} vehicle={vehicle} />}
          </QueryScreen>
        ) : (
          <VehicleForm {...props} fleets={fleets} />
        )
      }
    </QueryScreen>
  );
}
