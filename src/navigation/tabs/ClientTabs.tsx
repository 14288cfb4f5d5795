import { FleetScreen } from '../../screens/client/FleetScreen';
import { TransfersScreen } from '../../screens/client/TransfersScreen';
import { RoleTabs } from './RoleTabs';

export function ClientTabs() {
  return <RoleTabs screens={{ Transfers: TransfersScreen, Fleet: FleetScreen }} />;
}
