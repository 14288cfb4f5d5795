import { InvoicesScreen } from '../../screens/common/InvoicesScreen';
import { DriverHomeScreen } from '../../screens/driver/DriverHomeScreen';
import { HistoryScreen } from '../../screens/driver/HistoryScreen';
import { RoleTabs } from './RoleTabs';

export function DriverTabs() {
  return (
    <RoleTabs
      screens={{ Missions: DriverHomeScreen, History: HistoryScreen, Invoices: InvoicesScreen }}
    />
  );
}
