import {
  ENERGY_TYPE_LABELS,
  idSchema,
  vehicleInputSchema,
  type Fleet,
  type Vehicle,
  type VehicleDetails,
} from '@/domain';
import { useEditForm } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useStableId } from '@/src/hooks/useServices';
import { useActiveRole, useDistanceUnit } from '@/src/hooks/useSession';

export const FIRST_FLEET_NAME = 'Main fleet';

export const ODOMETER_UNIT_LABELS = { km: 'Km', mi: 'Miles' };

const vehicleFormSchema = vehicleInputSchema.safeExtend({ fleetId: idSchema });

/** An admin can edit every vehicle, and any other member the ones that they added. */
export function useCanEditVehicle(vehicle: Vehicle | undefined): boolean {
  const { role, userId } = useActiveRole().membership;
  return vehicle !== undefined && (role === 'admin' || vehicle.createdBy === userId);
}

function describeVehicle(vehicle: Vehicle, fleets: readonly Fleet[]) {
  return {
    Plate: vehicle.plate,
    Country: vehicle.plateCountry,
    Make: vehicle.make,
    Model: vehicle.model,
    Fleet: fleets.find(({ id }) => id === vehicle.fleetId)?.name ?? null,
    Energy: vehicle.energyType && ENERGY_TYPE_LABELS[vehicle.energyType],
    Odometer: ODOMETER_UNIT_LABELS[vehicle.odometerUnit],
    Colour: vehicle.color,
    VIN: vehicle.vin,
  };
}

export type VehicleChoice = VehicleDetails & { id: string };

export interface VehicleFormOptions {
  organizationId: string;
  fleets: readonly Fleet[];
  /** The live vehicle to edit. Without it, the form adds one. */
  vehicle?: Vehicle;
  onSaved: (vehicle: VehicleChoice) => void;
}

/** An organization without fleets gets its first one together with the vehicle. */
export function useVehicleForm({ organizationId, fleets, vehicle, onSaved }: VehicleFormOptions) {
  const saveFleet = useCallable('saveFleet');
  const saveVehicle = useCallable('saveVehicle');
  const distanceUnit = useDistanceUnit();
  const id = useStableId(vehicle?.id);
  const firstFleetId = useStableId(fleets[0]?.id);

  return useEditForm({
    schema: vehicleFormSchema,
    document: vehicle,
    describeDocument: (document) => describeVehicle(document, fleets),
    defaultValues: {
      fleetId: vehicle?.fleetId ?? firstFleetId,
      plate: vehicle?.plate ?? '',
      plateCountry: vehicle?.plateCountry ?? '',
      make: vehicle?.make ?? '',
      model: vehicle?.model ?? '',
      color: vehicle?.color ?? '',
      vin: vehicle?.vin ?? '',
      energyType: vehicle?.energyType ?? null,
      odometerUnit: vehicle?.odometerUnit ?? distanceUnit,
    },
    onSubmit: async (values, command) => {
      if (fleets.length === 0) {
        await saveFleet({ id: values.fleetId, organizationId, name: FIRST_FLEET_NAME });
      }
      await saveVehicle({ ...values, ...command, id });
      onSaved({ ...values, id });
    },
  });
}
