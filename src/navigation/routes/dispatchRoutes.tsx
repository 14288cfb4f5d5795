import { MissionSearchScreen } from '@/src/screens/admin/MissionSearchScreen';
import type { StatusFilter } from '@/src/store/queries/missionListQueries';
import { Stack } from '../Stack';

export type DispatchRouteParams = {
  MissionSearch: { status: StatusFilter };
};

export const dispatchRoutes = <Stack.Screen name="MissionSearch" component={MissionSearchScreen} />;
