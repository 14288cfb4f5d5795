import { MissionSearchScreen } from '@/src/screens/admin/MissionSearchScreen';
import { SuggestedPlanScreen } from '@/src/screens/admin/SuggestedPlanScreen';
import { DriverProfileScreen } from '@/src/screens/common/DriverProfileScreen';
import type { MissionFilter } from '@/src/store/queries/missionListQueries';
import { Stack } from '../Stack';

export type DispatchRouteParams = {
  MissionSearch: Partial<MissionFilter>;
  SuggestedPlan: { date: string };
  DriverProfile: { driverId: string; driverName: string };
};

export const dispatchRoutes = (
  <>
    <Stack.Screen name="MissionSearch" component={MissionSearchScreen} />
    <Stack.Screen name="SuggestedPlan" component={SuggestedPlanScreen} />
    <Stack.Screen name="DriverProfile" component={DriverProfileScreen} />
  </>
);
