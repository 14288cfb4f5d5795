import { useNavigation } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import { getAppRoles } from '../../../domain';
import { RoleCard } from '../../components/organization/RoleCard';
import { ActionBar, BrandHeader, Button, PageTitle, Screen, Section } from '../../components/ui';
import { useSession } from '../../hooks/useSession';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { roleSelected, selectSession, type RoleSelection } from '../../store/session/sessionSlice';

export function OrganizationPickerScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { memberships } = useSession();
  const { lastSelection } = useAppSelector(selectSession);
  const roles = memberships
    .filter((membership) => membership.status === 'active')
    .flatMap((membership) =>
      getAppRoles(membership).map((appRole) => ({ ...membership, appRole })),
    );

  function selectRole(selection: RoleSelection) {
    if (navigation.canGoBack()) navigation.goBack();
    dispatch(roleSelected(selection));
  }

  return (
    <Screen
      header={<BrandHeader />}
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
      <PageTitle title="Choose an organization" message="You can switch at any time in Settings." />
      <Section title="Your organizations">
        {roles.map(({ organizationId, organizationName, appRole }) => (
          <RoleCard
            key={`${organizationId}/${appRole}`}
            organizationName={organizationName}
            appRole={appRole}
            isLastUsed={shallowEqual(lastSelection, { organizationId, appRole })}
            onPress={() => selectRole({ organizationId, appRole })}
          />
        ))}
      </Section>
    </Screen>
  );
}
