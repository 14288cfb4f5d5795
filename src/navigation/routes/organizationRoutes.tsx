import type { CallableOutput } from '@/domain';
import type { MemberFilter } from '@/src/components/organization/filterMembers';
import { ClientDetailScreen } from '@/src/screens/admin/ClientDetailScreen';
import { EditOrganizationScreen } from '@/src/screens/admin/EditOrganizationScreen';
import { InviteMembersScreen } from '@/src/screens/admin/InviteMembersScreen';
import { InvitesSentScreen } from '@/src/screens/admin/InvitesSentScreen';
import { MembersScreen } from '@/src/screens/admin/MembersScreen';
import { NewClientScreen } from '@/src/screens/admin/NewClientScreen';
import { JoinOrganizationScreen } from '@/src/screens/auth/JoinOrganizationScreen';
import { OrganizationPickerScreen } from '@/src/screens/auth/OrganizationPickerScreen';
import { SetUpCompanyScreen } from '@/src/screens/auth/SetUpCompanyScreen';
import { AccountScreen } from '@/src/screens/common/AccountScreen';
import { DeleteAccountScreen } from '@/src/screens/common/DeleteAccountScreen';
import { ProfileScreen } from '@/src/screens/common/ProfileScreen';
import { Stack } from '../Stack';

export type OrganizationRouteParams = {
  OrganizationPicker: undefined;
  JoinOrganization: undefined;
  SetUpCompany: undefined;
  NewClient: undefined;
  ClientDetail: { organizationId: string };
  EditOrganization: { organizationId: string };
  Members: { organizationId: string; filter?: MemberFilter };
  InviteMembers: { organizationId: string };
  InvitesSent: CallableOutput<'inviteMembers'> & { organizationName: string };
  Account: undefined;
  Profile: undefined;
  DeleteAccount: undefined;
};

export const organizationRoutes = (
  <>
    <Stack.Screen name="OrganizationPicker" component={OrganizationPickerScreen} />
    <Stack.Screen name="JoinOrganization" component={JoinOrganizationScreen} />
    <Stack.Screen name="SetUpCompany" component={SetUpCompanyScreen} />
    <Stack.Screen name="NewClient" component={NewClientScreen} />
    <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
    <Stack.Screen name="EditOrganization" component={EditOrganizationScreen} />
    <Stack.Screen name="Members" component={MembersScreen} />
    <Stack.Screen name="InviteMembers" component={InviteMembersScreen} />
    <Stack.Screen name="InvitesSent" component={InvitesSentScreen} />
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
