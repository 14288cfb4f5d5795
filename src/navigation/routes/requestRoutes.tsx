import type { SavedPlace } from '../../../domain';
import { EditRequestScreen } from '../../screens/common/EditRequestScreen';
import { NewRequestScreen } from '../../screens/common/NewRequestScreen';
import { SavedPlaceScreen } from '../../screens/common/SavedPlaceScreen';
import { SavedPlacesScreen } from '../../screens/common/SavedPlacesScreen';
import { Stack } from '../Stack';

export type RequestRouteParams = {
  NewRequest: { vehicleId?: string; sourceMissionId?: string } | undefined;
  EditRequest: { missionId: string };
  SavedPlaces: { organizationId: string };
  SavedPlace: { organizationId: string; place?: SavedPlace };
};

export const requestRoutes = (
  <>
    <Stack.Screen name="NewRequest" component={NewRequestScreen} />
    <Stack.Screen name="EditRequest" component={EditRequestScreen} />
    <Stack.Screen name="SavedPlaces" component={SavedPlacesScreen} />
    <Stack.Screen name="SavedPlace" component={SavedPlaceScreen} />
  </>
);
