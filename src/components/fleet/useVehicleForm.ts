import {
  getPlateSearchKey,
  idSchema,
  vehicleInputSchema,
  type Fleet,
  type Vehicle,
} from '@/domain';
import { useAppForm } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useStableId } from '@/src/hooks/useServices';
import { useSession } from '@/src/hooks/useSession';
import { useFleetOwner } from './fleetOptions';

export const FIRST_FLEET_NAME = 'Main fleet';

const vehicleFormSchema = vehicleInputSchema.safeExtend({ fleetId: idSchema });

export interface VehicleFormOptions {
  organizationId: string;
  fleets: readonly Fleet[];
  /** The vehicle to edit. Without it, the form adds one. */
  vehicle?: Vehicle;
  onSaved: (vehicle: Vehicle) => void;
}

/** An organization without fleets gets its first one together with the vehicle. */
export function useVehicleForm({ organizationId, fleets, vehicle, onSaved }: VehicleFormOptions) {
  const { user } = useSession();
  const owner = useFleetOwner(organizationId);
  const saveFleet = useCallable('saveFleet');
  const saveVehicle = useCallable('saveVehicle');
  const id = useStableId(vehicle?.id);
  const defaultFleetId = useStableId(vehicle?.fleetId ?? fleets[0]?.id);

  return useAppForm({
    schema: vehicleFormSchema,
    defaultValues: {
      fleetId: defaultFleetId,
      plate: vehicle?.plate ?? '',
      plateCountry: vehicle?.plateCountry ?? '',
      make: vehicle?.make ?? '',
      model: vehicle?.model ?? '',
      color: vehicle?.color ?? '',
      vin: vehicle?.vin ?? '',
      energyType: vehicle?.energyType ?? null,
      odometerUnit: vehicle?.odometerUnit ?? 'km',
    },
    onSubmit: async (values) => {
      if (fleets.length === 0) {
        await saveFleet({ id: values.fleetId, organizationId, name: FIRST_FLEET_NAME });
      }
      await saveVehicle({ ...values, id });
      const plateSearchKey = getPlateSearchKey(values);
      onSaved({
        ...owner,
        archivedAt: null,
        createdBy: user.id,
        ...vehicle,
        ...values,
        id,
        plateSearchKey,
      });
    },
  });
}
