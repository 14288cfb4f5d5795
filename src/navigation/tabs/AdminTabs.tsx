import { DispatchScreen } from '../../screens/admin/DispatchScreen';
import { LiveMapScreen } from '../../screens/admin/LiveMapScreen';
import { ManageScreen } from '../../screens/admin/ManageScreen';
import { InvoicesScreen } from '../../screens/common/InvoicesScreen';
import { RoleTabs } from './RoleTabs';

export function AdminTabs() {
  return (
    <RoleTabs
      screens={{
        Dispatch: DispatchScreen,
        Map: LiveMapScreen,
        Invoices: InvoicesScreen,
        Manage: ManageScreen,
      }}
    />
  );
}
