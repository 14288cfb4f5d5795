import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ENERGY_TYPE_LABELS, formatDistance, getPlateLabel, type Vehicle } from '@/domain';
import { useFleets } from '@/src/components/fleet/fleetOptions';
import { useCanEditVehicle } from '@/src/components/fleet/useVehicleForm';
import { VehicleLocation, VehiclePhoto } from '@/src/components/fleet/VehicleRow';
import { VehicleSummary } from '@/src/components/fleet/VehicleSummary';
import { MissionListItem } from '@/src/components/mission/MissionListItem';
import {
  ActionBar,
  Button,
  Card,
  DetailRow,
  Divider,
  EmptyState,
  NavHeader,
  QueryList,
  QueryScreen,
  Screen,
  SectionLabel,
  useAction,
  useOverlays,
} from '@/src/components/ui';
import { formatDate } from '@/src/formatting/dates';
import { useDocument } from '@/src/hooks/data/documentHooks';
import { useCallable } from '@/src/hooks/data/useCallable';
import { usePagedDocuments } from '@/src/hooks/data/usePagedDocuments';
import { useActiveRole } from '@/src/hooks/useSession';
import type { ScreenProps } from '@/src/navigation/Stack';
import { queryVehicle, queryVehicleMissions } from '@/src/store/queries/fleetQueries';

function ArchiveButton({ vehicle }: { vehicle: Vehicle }) {
  const { confirm } = useOverlays();
  const setVehicleArchived = useCallable('setVehicleArchived');
  const vehicleId = vehicle.id;

  const restoration = useAction(() => setVehicleArchived({ vehicleId, isArchived: false }));
  const archiving = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Archive ${getPlateLabel(vehicle)}?`,
      message: 'It will take no new requests. Its transfers are kept, and you can restore it.',
      confirmLabel: 'Archive vehicle',
      isDestructive: true,
    });
    if (isConfirmed) await setVehicleArchived({ vehicleId, isArchived: true });
  });
  const isArchived = vehicle.archivedAt !== null;
  const action = isArchived ? restoration : archiving;

  return (
    <Button
      label={isArchived ? 'Restore' : 'Archive'}
      icon={isArchived ? 'arrow-undo-outline' : 'archive-outline'}
      variant="secondary"
      size="small"
      className="grow"
      isLoading={action.isRunning}
      onPress={action.run}
    />
  );
}

function VehicleDetailsCard({ vehicle }: { vehicle: Vehicle }) {
  const navigation = useNavigation();
  const isAdmin = useActiveRole().membership.role === 'admin';
  const canEdit = useCanEditVehicle(vehicle);
  const fleet = useFleets(vehicle.organizationId).data?.find(({ id }) => id === vehicle.fleetId);
  const { id: vehicleId, organizationId, energyType, lastOdometerKm, archivedAt } = vehicle;

  return (
    <Card>
      <VehicleSummary vehicle={vehicle} leading={<VehiclePhoto vehicle={vehicle} />} />
      <VehicleLocation vehicle={vehicle} />
      <Divider />
      <DetailRow
        label="Last odometer"
        value={
          lastOdometerKm === null ? null : formatDistance(lastOdometerKm, vehicle.odometerUnit)
        }
      />
      <DetailRow label="Fleet" value={fleet?.name} />
      <DetailRow label="Energy" value={energyType && ENERGY_TYPE_LABELS[energyType]} />
      <DetailRow label="Colour" value={vehicle.color} />
      <DetailRow label="VIN" value={vehicle.vin} />
      {archivedAt !== null && <DetailRow label="Archived" value={formatDate(archivedAt)} />}
      {canEdit && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Edit or move"
            icon="create-outline"
            variant="secondary"
            size="small"
            className="grow"
            onPress={() => navigation.navigate('VehicleForm', { organizationId, vehicleId })}
          />
          {isAdmin && <ArchiveButton vehicle={vehicle} />}
        </View>
      )}
    </Card>
  );
}

function VehicleHistory({ vehicle }: { vehicle: Vehicle }) {
  const navigation = useNavigation();
  const missions = usePagedDocuments(queryVehicleMissions(vehicle, vehicle.id));

  return (
    <Screen
      header={<NavHeader title="Vehicle" />}
      isScrollable={false}
      footer={
        vehicle.archivedAt === null && (
          <ActionBar>
            <Button
              label="Request a transfer"
              icon="add"
              onPress={() => navigation.navigate('NewRequest', { vehicleId: vehicle.id })}
            />
          </ActionBar>
        )
      }
    >
      <QueryList
        result={missions}
        isCompact
        subject="this vehicle’s transfers"
        header={
          <View className="gap-4">
            <VehicleDetailsCard vehicle={vehicle} />
            <SectionLabel title="Transfer history" />
          </View>
        }
        emptyState={
          <EmptyState
            icon="swap-horizontal"
            title="Never transferred"
            message="Each transfer of this vehicle will be listed here."
          />
        }
        renderItem={(mission) => <MissionListItem mission={mission} />}
      />
    </Screen>
  );
}

export function VehicleDetailScreen({ route }: ScreenProps<'VehicleDetail'>) {
  const result = useDocument(queryVehicle(route.params.vehicleId));
  return (
    <QueryScreen result={result} title="Vehicle" subject="this vehicle">
      {(vehicle) => <VehicleHistory vehicle={vehicle} />}
    </QueryScreen>
  );
}
