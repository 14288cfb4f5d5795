import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { Vehicle } from '../../../domain';
import { MissionCard } from '../../components/mission/MissionCard';
import {
  ActionBar,
  Button,
  EmptyState,
  NavHeader,
  QueryList,
  QueryScreen,
  Screen,
  SectionLabel,
} from '../../components/ui';
import { VehicleDetailsCard } from '../../components/vehicle/VehicleDetailsCard';
import { useDocument } from '../../hooks/data/useDocument';
import { usePagedDocuments } from '../../hooks/data/usePagedDocuments';
import type { ScreenProps } from '../../navigation/Stack';
import { queryVehicle, queryVehicleMissions } from '../../store/queries/fleetQueries';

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
        renderItem={(mission) => (
          <MissionCard
            mission={mission}
            onPress={() => navigation.navigate('MissionDetail', { missionId: mission.id })}
          />
        )}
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
