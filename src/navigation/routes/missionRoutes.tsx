import type { Photo } from '../../../domain';
import { PhotoViewerScreen } from '../../screens/common/PhotoViewerScreen';
import { Stack } from '../Stack';

export type MissionRouteParams = {
  MissionDetail: { missionId: string };
  PhotoViewer: { photos: Photo[]; initialIndex: number };
};

export const missionRoutes = (
  <>
    <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
  </>
);
