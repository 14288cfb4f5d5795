export type FleetRouteParams = {
  OrganizationFleet: { organizationId: string };
  VehicleDetail: { vehicleId: string };
};

export const fleetRoutes = <></>;
