import { useFleets } from '@/src/components/fleet/fleetOptions';
import { useVehicleForm, type VehicleFormOptions } from '@/src/components/fleet/useVehicleForm';
import { VehicleFields } from '@/src/components/fleet/VehicleFields';
import { FormScreen, QueryScreen, useOverlays } from '@/src/components/ui';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import type { ScreenProps } from '@/src/navigation/Stack';

function VehicleForm({ title, ...options }: VehicleFormOptions & { title: string }) {
  const form = useVehicleForm(options);
  return (
    <FormScreen form={form} title={title} submitLabel="Save vehicle">
      <VehicleFields form={form} fleets={options.fleets} />
    </FormScreen>
  );
}

export function VehicleFormScreen({ route }: ScreenProps<'VehicleForm'>) {
  const closeScreen = useCloseScreen();
  const { showSuccess } = useOverlays();
  const result = useFleets(route.params.organizationId);
  const title = route.params.vehicle ? 'Edit vehicle' : 'New vehicle';

  function closeForm() {
    showSuccess('Vehicle saved');
    closeScreen();
  }

  return (
    <QueryScreen result={result} title={title} subject="fleets">
      {(fleets) => (
        <VehicleForm {...route.params} title={title} fleets={fleets} onSaved={closeForm} />
      )}
    </QueryScreen>
  );
}
