import type { Photo } from '../../../domain';

export type MissionRouteParams = {
  MissionDetail: { missionId: string };
  PhotoViewer: { photos: Photo[]; initialIndex: number };
};

export const missionRoutes = <></>;
