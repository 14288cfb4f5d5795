import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { Vehicle } from '@/domain';
import { Button, useAction, useOverlays } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';

export function VehicleAdminActions({ vehicle }: { vehicle: Vehicle }) {
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  const setVehicleArchived = useCallable('setVehicleArchived');
  const { id: vehicleId, organizationId } = vehicle;

  const restoration = useAction(() => setVehicleArchived({ vehicleId, isArchived: false }));
  const archiving = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Archive ${vehicle.plate}?`,
      message: 'It will take no new requests. Its transfers are kept, and you can restore it.',
      confirmLabel: 'Archive vehicle',
      isDestructive: true,
    });
    if (isConfirmed) await setVehicleArchived({ vehicleId, isArchived: true });
  });
  const isArchived = vehicle.archivedAt !== null;
  const action = isArchived ? restoration : archiving;

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Edit or move"
        icon="create-outline"
        variant="secondary"
        size="small"
        className="grow"
        onPress={() => navigation.navigate('VehicleForm', { organizationId, vehicle })}
      />
      <Button
        label={isArchived ? 'Restore' : 'Archive'}
        icon={isArchived ? 'arrow-undo-outline' : 'archive-outline'}
        variant="secondary"
        size="small"
        className="grow"
        isLoading={action.isRunning}
        onPress={action.run}
      />
    </View>
  );
}
