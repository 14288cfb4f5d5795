import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AuthRouteParams } from './routes/authRoutes';
import type { DispatchRouteParams } from './routes/dispatchRoutes';
import type { DriverRouteParams } from './routes/driverRoutes';
import type { FleetRouteParams } from './routes/fleetRoutes';
import type { InvoiceRouteParams } from './routes/invoiceRoutes';
import type { MissionRouteParams } from './routes/missionRoutes';
import type { MoneyRouteParams } from './routes/moneyRoutes';
import type { OrganizationRouteParams } from './routes/organizationRoutes';
import type { RequestRouteParams } from './routes/requestRoutes';

export type RouteParams = { Home: undefined } & AuthRouteParams &
  DispatchRouteParams &
  DriverRouteParams &
  FleetRouteParams &
  InvoiceRouteParams &
  MissionRouteParams &
  MoneyRouteParams &
  OrganizationRouteParams &
  RequestRouteParams;

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export const Stack = createNativeStackNavigator<RouteParams>();

// This types `useNavigation()` everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
