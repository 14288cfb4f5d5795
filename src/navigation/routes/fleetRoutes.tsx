import type { Vehicle } from '../../../domain';
import { OrganizationFleetScreen } from '../../screens/admin/OrganizationFleetScreen';
import { ArchivedVehiclesScreen } from '../../screens/common/ArchivedVehiclesScreen';
import { ImportVehiclesScreen } from '../../screens/common/ImportVehiclesScreen';
import { ManageFleetsScreen } from '../../screens/common/ManageFleetsScreen';
import { VehicleDetailScreen } from '../../screens/common/VehicleDetailScreen';
import { VehicleFormScreen } from '../../screens/common/VehicleFormScreen';
import { Stack } from '../Stack';

export type FleetRouteParams = {
  OrganizationFleet: { organizationId: string };
  ManageFleets: { organizationId: string };
  ImportVehicles: { organizationId: string };
  ArchivedVehicles: { organizationId: string };
  VehicleDetail: { vehicleId: string };
  VehicleForm: { organizationId: string; vehicle?: Vehicle };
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
