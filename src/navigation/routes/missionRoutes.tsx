import type { InspectionKind, Photo } from '@/domain';
import { SignDeliveryScreen } from '@/src/screens/client/SignDeliveryScreen';
import { InspectionsScreen } from '@/src/screens/common/InspectionsScreen';
import { MissionDetailScreen } from '@/src/screens/common/MissionDetailScreen';
import { PhotoViewerScreen } from '@/src/screens/common/PhotoViewerScreen';
import { WhereaboutsScreen } from '@/src/screens/common/WhereaboutsScreen';
import { Stack } from '../Stack';

export type MissionRouteParams = {
  MissionDetail: { missionId: string };
  Inspections: { missionId: string; initialTab: InspectionKind | 'compare'; driverId?: string };
  PhotoViewer: { photos: Photo[]; initialIndex: number };
  Whereabouts: { missionId: string };
  SignDelivery: { missionId: string };
};

export const missionRoutes = (
  <>
    <Stack.Screen name="MissionDetail" component={MissionDetailScreen} />
    <Stack.Screen name="Inspections" component={InspectionsScreen} />
    <Stack.Screen name="Whereabouts" component={WhereaboutsScreen} />
    {/* The back swipe would compete with swiping between photos, and with signing. */}
    <Stack.Group screenOptions={{ gestureEnabled: false }}>
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
      <Stack.Screen name="SignDelivery" component={SignDeliveryScreen} />
    </Stack.Group>
  </>
);
