import { useNavigation, useRoute } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { getAppRoles, type AppRole, type Role } from '@/domain';
import { useFullName } from '@/src/components/account/accountHooks';
import { RemovedDriverNotice } from '@/src/components/driver/RemovedDriverNotice';
import { ROLE_STYLES } from '@/src/components/organization/roleStyles';
import { useSelectRole } from '@/src/components/organization/useSelectRole';
import {
  ActionBar,
  Avatar,
  BrandHeader,
  Button,
  Icon,
  IconTile,
  NavHeader,
  PageTitle,
  Pill,
  Screen,
  Section,
  Text,
} from '@/src/components/ui';
import { sortByName } from '@/src/formatting/names';
import { useSession } from '@/src/hooks/useSession';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectSession } from '@/src/store/session/sessionSlice';

const APP_ROLE_DETAILS = {
  client: { ...ROLE_STYLES.client, label: 'Client', summary: 'Request and track transfers' },
  dispatcher: {
    ...ROLE_STYLES.admin,
    label: 'Dispatcher',
    summary: 'Assign drivers, run invoices',
  },
  driver: { ...ROLE_STYLES.driver, label: 'Driver', summary: 'Run your missions' },
};

const CLIENT_ADMIN_DETAILS = { ...APP_ROLE_DETAILS.client, label: 'Admin' };

interface RoleCardProps {
  organizationName: string;
  appRole: AppRole;
  memberRole: Role;
  isSelected: boolean;
  selectedLabel: string;
  onPress: () => void;
}

function RoleCard({
  organizationName,
  appRole,
  memberRole,
  isSelected,
  selectedLabel,
  onPress,
}: RoleCardProps) {
  const { label, summary, icon, color } =
    appRole === 'client' && memberRole === 'admin'
      ? CLIENT_ADMIN_DETAILS
      : APP_ROLE_DETAILS[appRole];
  const stateClass = isSelected ? 'border-accent bg-accent/10' : 'border-border bg-card';
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`flex-row items-center gap-4 rounded-card border p-4 active:opacity-70 ${stateClass}`}
    >
      <IconTile icon={icon} color={color} size="medium" />
      <View className="flex-1">
        <Text variant="bodyStrong">{organizationName}</Text>
        <Text variant="label" color="textMuted">
          {summary}
        </Text>
        <View className="mt-2 flex-row flex-wrap items-center gap-2">
          <Pill label={label} color={color} />
          {isSelected && (
            <Text variant="caption" color="textSecondary">
              {selectedLabel}
            </Text>
          )}
        </View>
      </View>
      <Icon name="chevron-forward" />
    </Pressable>
  );
}

function AccountButton() {
  const navigation = useNavigation();
  const fullName = useFullName();
  return (
    <Pressable
      role="button"
      aria-label="Your account"
      onPress={() => navigation.navigate('Account')}
      className="active:opacity-70"
    >
      <Avatar name={fullName} size="medium" />
    </Pressable>
  );
}

/** Home until an organization is chosen, and afterwards the stacked switcher. */
export function OrganizationPickerScreen() {
  const navigation = useNavigation();
  const isHome = useRoute().name === 'Home';
  const { memberships } = useSession();
  const { lastSelection } = useAppSelector(selectSession);
  const selectRole = useSelectRole();
  const roles = sortByName(memberships, (membership) => membership.organizationName)
    .filter((membership) => membership.status === 'active')
    .flatMap((membership) =>
      getAppRoles(membership).map((appRole) => ({ ...membership, appRole })),
    );

  return (
    <Screen
      header={
        isHome ? (
          <BrandHeader trailing={<AccountButton />} />
        ) : (
          <NavHeader title="Switch organization" />
        )
      }
      footer={
        <ActionBar variant="plain">
          <Button
            label="Enter an invite code"
            icon="key-outline"
            variant="secondary"
            onPress={() => navigation.navigate('JoinOrganization')}
          />
        </ActionBar>
      }
    >
      {isHome && (
        <View className="pt-4">
          <PageTitle
            title={'Choose an\norganization'}
            message="You can switch at any time in Settings."
          />
        </View>
      )}
      <RemovedDriverNotice />
      <Section title="Your organizations">
        {roles.map(({ organizationId, organizationName, appRole, role }) => (
          <RoleCard
            key={`${organizationId}/${appRole}`}
            organizationName={organizationName}
            appRole={appRole}
            memberRole={role}
            isSelected={shallowEqual(lastSelection, { organizationId, appRole })}
            selectedLabel={isHome ? 'Last used' : 'Current'}
            onPress={() => selectRole({ organizationId, appRole })}
          />
        ))}
      </Section>
    </Screen>
  );
}
