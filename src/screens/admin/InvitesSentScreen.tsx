import { formatCount, INVITE_VALIDITY_DAYS } from '@/domain';
import { useShareInvite } from '@/src/components/organization/useShareInvite';
import {
  ActionBar,
  Button,
  IconButton,
  ListCard,
  ListRow,
  NavHeader,
  Notice,
  Screen,
  Section,
} from '@/src/components/ui';
import type { ScreenProps } from '@/src/navigation/Stack';

export function InvitesSentScreen({ navigation, route }: ScreenProps<'InvitesSent'>) {
  const { organizationName, invites, memberEmails } = route.params;
  const shareInvite = useShareInvite(organizationName);

  return (
    <Screen
      header={<NavHeader title="Invite people" subtitle={organizationName} backAction="close" />}
      footer={
        <ActionBar>
          <Button label="Done" onPress={() => navigation.goBack()} />
        </ActionBar>
      }
    >
      {invites.length > 0 && (
        <>
          <Notice
            color="success"
            icon="checkmark-circle"
            title={`${formatCount(invites.length, 'person', 'people')} invited by email`}
            message={`You can also share a code yourself. It lasts ${INVITE_VALIDITY_DAYS} days and works only for its address.`}
          />
          <Section title="Invite codes">
            <ListCard>
              {invites.map((invite) => (
                <ListRow
                  key={invite.email}
                  title={invite.inviteCode}
                  subtitle={invite.email}
                  trailing={
                    <IconButton
                      icon="share-outline"
                      label={`Share the code for ${invite.email}`}
                      onPress={() => shareInvite(invite)}
                    />
                  }
                />
              ))}
            </ListCard>
          </Section>
        </>
      )}
      {memberEmails.length > 0 && (
        <Notice
          color="accent"
          icon="people"
          title={memberEmails.length === 1 ? 'Already a member' : 'Already members'}
          message={memberEmails.join('\n')}
        />
      )}
    </Screen>
  );
}
