import { FormScreen, QueryScreen, useOverlays } from '../../components/ui';
import { useVehicleForm, type VehicleFormOptions } from '../../components/vehicle/useVehicleForm';
import { VehicleFields } from '../../components/vehicle/VehicleFields';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useFleets } from '../../hooks/useFleets';
import type { ScreenProps } from '../../navigation/Stack';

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
