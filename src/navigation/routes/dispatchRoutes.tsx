import { MissionSearchScreen } from '../../screens/admin/MissionSearchScreen';
import type { StatusFilter } from '../../store/queries/missionListQueries';
import { Stack } from '../Stack';

export type DispatchRouteParams = {
  MissionSearch: { status: StatusFilter };
};

export const dispatchRoutes = <Stack.Screen name="MissionSearch" component={MissionSearchScreen} />;
