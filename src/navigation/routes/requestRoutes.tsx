import type { SavedPlace } from '@/domain';
import { EditRequestScreen } from '@/src/screens/common/EditRequestScreen';
import { ImportTransfersScreen } from '@/src/screens/common/ImportTransfersScreen';
import { NewRequestScreen } from '@/src/screens/common/NewRequestScreen';
import { SavedPlaceScreen } from '@/src/screens/common/SavedPlaceScreen';
import { SavedPlacesScreen } from '@/src/screens/common/SavedPlacesScreen';
import { Stack } from '../Stack';

export type RequestRouteParams = {
  NewRequest:
    | {
        vehicleId?: string;
        sourceMissionId?: string;
        onwardMissionId?: string;
        clientOrgId?: string;
      }
    | undefined;
  EditRequest: { missionId: string };
  ImportTransfers: undefined;
  SavedPlaces: { organizationId: string };
  SavedPlace: { organizationId: string; place?: SavedPlace };
};

export const requestRoutes = (
  <>
    <Stack.Screen name="NewRequest" component={NewRequestScreen} />
    <Stack.Screen name="EditRequest" component={EditRequestScreen} />
    <Stack.Screen name="ImportTransfers" component={ImportTransfersScreen} />
    <Stack.Screen name="SavedPlaces" component={SavedPlacesScreen} />
    <Stack.Screen name="SavedPlace" component={SavedPlaceScreen} />
  </>
);
