import { useNavigation, useRoute } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { getAppRoles } from '@/domain';
import { useFullName } from '@/src/components/account/accountHooks';
import { RoleCard } from '@/src/components/organization/RoleCard';
import { useSelectRole } from '@/src/components/organization/useSelectRole';
import {
  ActionBar,
  Avatar,
  BrandHeader,
  Button,
  NavHeader,
  PageTitle,
  Screen,
  Section,
} from '@/src/components/ui';
import { sortByName } from '@/src/formatting/names';
import { useSession } from '@/src/hooks/useSession';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectSession } from '@/src/store/session/sessionSlice';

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
      <Section title="Your organizations">
        {roles.map(({ organizationId, organizationName, appRole }) => (
          <RoleCard
            key={`${organizationId}/${appRole}`}
            organizationName={organizationName}
            appRole={appRole}
            isSelected={shallowEqual(lastSelection, { organizationId, appRole })}
            selectedLabel={isHome ? 'Last used' : 'Current'}
            onPress={() => selectRole({ organizationId, appRole })}
          />
        ))}
      </Section>
    </Screen>
  );
}
