export type DriverRouteParams = {
  MissionRun: { missionId: string };
  Uploads: undefined;
};

export const driverRoutes = <></>;
