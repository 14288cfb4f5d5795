import { useMemo } from 'react';
import { getAppRoles, type Membership } from '@/domain';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import {
  SessionContext,
  useActiveRole,
  type ActiveRole,
  type Session,
} from '@/src/hooks/useSession';
import { DispatchScreen } from '@/src/screens/admin/DispatchScreen';
import { ManageScreen } from '@/src/screens/admin/ManageScreen';
import { MoneyScreen } from '@/src/screens/admin/MoneyScreen';
import { PlanScreen } from '@/src/screens/admin/PlanScreen';
import { JoinOrganizationScreen } from '@/src/screens/auth/JoinOrganizationScreen';
import { LoadingSessionScreen } from '@/src/screens/auth/LoadingSessionScreen';
import { OrganizationPickerScreen } from '@/src/screens/auth/OrganizationPickerScreen';
import { FleetScreen } from '@/src/screens/client/FleetScreen';
import { TransfersScreen } from '@/src/screens/client/TransfersScreen';
import { InvoicesScreen } from '@/src/screens/common/InvoicesScreen';
import { DriverHomeScreen } from '@/src/screens/driver/DriverHomeScreen';
import { HistoryScreen } from '@/src/screens/driver/HistoryScreen';
import type { AuthUser } from '@/src/services/backendServices';
import { queryUserMemberships } from '@/src/store/queries/sessionQueries';
import type { RoleSelection } from '@/src/store/session/sessionSlice';
import { dispatchRoutes } from './routes/dispatchRoutes';
import { driverRoutes } from './routes/driverRoutes';
import { fleetRoutes } from './routes/fleetRoutes';
import { invoiceRoutes } from './routes/invoiceRoutes';
import { missionRoutes } from './routes/missionRoutes';
import { moneyRoutes } from './routes/moneyRoutes';
import { organizationRoutes } from './routes/organizationRoutes';
import { requestRoutes } from './routes/requestRoutes';
import { Stack } from './Stack';
import { StackContainer } from './StackContainer';
import { RoleTabs } from './tabs/RoleTabs';
import { PendingLinkHandler } from './transferLinks';

function ClientTabs() {
  const isAdmin = useActiveRole().membership.role === 'admin';
  const adminScreens = isAdmin && { Invoices: InvoicesScreen };
  return <RoleTabs screens={{ Transfers: TransfersScreen, Fleet: FleetScreen, ...adminScreens }} />;
}

function DriverTabs() {
  return (
    <RoleTabs
      screens={{ Missions: DriverHomeScreen, History: HistoryScreen, Invoices: InvoicesScreen }}
    />
  );
}

function AdminTabs() {
  return (
    <RoleTabs
      screens={{
        Dispatch: DispatchScreen,
        Plan: PlanScreen,
        Money: MoneyScreen,
        Manage: ManageScreen,
      }}
    />
  );
}

const TABS_BY_ROLE = { client: ClientTabs, driver: DriverTabs, dispatcher: AdminTabs };

/** Returns `null` once the selected membership is removed or no longer has the selected role. */
function findActiveRole(memberships: Membership[], selection: RoleSelection): ActiveRole | null {
  const { organizationId, appRole } = selection;
  const membership = memberships.find(
    (candidate) => candidate.organizationId === organizationId && candidate.status === 'active',
  );
  return membership && getAppRoles(membership).includes(appRole) ? { membership, appRole } : null;
}

/** A change of `key` discards the navigation history, which belongs to one organization and role. */
function getHomeRoute({ activeRole, memberships }: Session) {
  if (activeRole) {
    const { membership, appRole } = activeRole;
    return { key: `${membership.id}/${appRole}`, component: TABS_BY_ROLE[appRole] };
  }
  return memberships.some((membership) => membership.status === 'active')
    ? { key: 'picker', component: OrganizationPickerScreen }
    : { key: 'invite', component: JoinOrganizationScreen };
}

interface SignedInNavigatorProps {
  user: AuthUser;
  selection: RoleSelection | null;
}

export function SignedInNavigator({ user, selection }: SignedInNavigatorProps) {
  const result = useDocuments(queryUserMemberships(user.id));
  const memberships = result.data;
  const session = useMemo(
    () =>
      memberships && {
        user,
        memberships,
        activeRole: selection && findActiveRole(memberships, selection),
      },
    [user, memberships, selection],
  );
  if (!session) return <LoadingSessionScreen result={result} />;

  const home = getHomeRoute(session);
  return (
    <SessionContext value={session}>
      <StackContainer key={home.key} linkHandler={<PendingLinkHandler />}>
        <Stack.Screen name="Home" component={home.component} />
        {dispatchRoutes}
        {driverRoutes}
        {fleetRoutes}
        {invoiceRoutes}
        {missionRoutes}
        {moneyRoutes}
        {organizationRoutes}
        {requestRoutes}
      </StackContainer>
    </SessionContext>
  );
}
