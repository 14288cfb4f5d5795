export type RequestRouteParams = {
  NewRequest: { vehicleId?: string; sourceMissionId?: string } | undefined;
  EditRequest: { missionId: string };
  SavedPlaces: { organizationId: string };
};

export const requestRoutes = <></>;
