import { OrganizationFleetScreen } from '@/src/screens/admin/OrganizationFleetScreen';
import { ArchivedVehiclesScreen } from '@/src/screens/common/ArchivedVehiclesScreen';
import { ImportVehiclesScreen } from '@/src/screens/common/ImportVehiclesScreen';
import { ManageFleetsScreen } from '@/src/screens/common/ManageFleetsScreen';
import { VehicleDetailScreen } from '@/src/screens/common/VehicleDetailScreen';
import { VehicleFormScreen } from '@/src/screens/common/VehicleFormScreen';
import { Stack } from '../Stack';

export type FleetRouteParams = {
  OrganizationFleet: { organizationId: string };
  ManageFleets: { organizationId: string };
  ImportVehicles: { organizationId: string };
  ArchivedVehicles: { organizationId: string };
  VehicleDetail: { vehicleId: string };
  VehicleForm: { organizationId: string; vehicleId?: string };
};

export const fleetRoutes = (
  <>
    <Stack.Screen name="OrganizationFleet" component={OrganizationFleetScreen} />
    <Stack.Screen name="ManageFleets" component={ManageFleetsScreen} />
    <Stack.Screen name="ImportVehicles" component={ImportVehiclesScreen} />
    <Stack.Screen name="ArchivedVehicles" component={ArchivedVehiclesScreen} />
    <Stack.Screen name="VehicleDetail" component={VehicleDetailScreen} />
    <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
  </>
);
