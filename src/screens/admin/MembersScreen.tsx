import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { isInvite, type Organization } from '@/domain';
import type { MemberFilter } from '@/src/components/organization/filterMembers';
import { InviteSheet } from '@/src/components/organization/InviteSheet';
import { MemberList } from '@/src/components/organization/MemberList';
import { MemberSheet } from '@/src/components/organization/MemberSheet';
import { OrganizationBoundary } from '@/src/components/organization/OrganizationBoundary';
import { ActionBar, Button, NavHeader, Screen } from '@/src/components/ui';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import type { ScreenProps } from '@/src/navigation/Stack';
import { queryMembers } from '@/src/store/queries/organizationQueries';

interface MembersProps {
  organization: Organization;
  initialFilter: MemberFilter;
}

function Members({ organization, initialFilter }: MembersProps) {
  const navigation = useNavigation();
  const members = useDocuments(queryMembers(organization));
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = members.data?.find((member) => member.id === selectedId);
  const closeSheet = () => setSelectedId(null);

  return (
    <Screen
      isScrollable={false}
      header={<NavHeader title="Members" subtitle={organization.name} />}
      footer={
        <ActionBar>
          <Button
            label="Invite people"
            icon="person-add"
            onPress={() =>
              navigation.navigate('InviteMembers', { organizationId: organization.id })
            }
          />
        </ActionBar>
      }
    >
      <MemberList
        result={members}
        kind={organization.kind}
        initialFilter={initialFilter}
        onPressMember={setSelectedId}
      />
      {selected && isInvite(selected) && <InviteSheet invite={selected} onClose={closeSheet} />}
      {selected?.status === 'active' && <MemberSheet member={selected} onClose={closeSheet} />}
    </Screen>
  );
}

export function MembersScreen({ route }: ScreenProps<'Members'>) {
  const { organizationId, filter = 'everyone' } = route.params;
  return (
    <OrganizationBoundary organizationId={organizationId} title="Members">
      {(organization) => <Members organization={organization} initialFilter={filter} />}
    </OrganizationBoundary>
  );
}
