import { View } from 'react-native';
import { getRoleLabel, isInviteExpired, type Invite } from '@/domain';
import {
  BottomSheet,
  Button,
  Notice,
  Pill,
  Text,
  useAction,
  useOverlays,
} from '@/src/components/ui';
import { formatDateTime } from '@/src/formatting/dates';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useNow } from '@/src/hooks/useNow';
import { useStableId } from '@/src/hooks/useServices';
import { useShareInvite } from './useShareInvite';

export function InviteSheet({ invite, onClose }: { invite: Invite; onClose: () => void }) {
  const { confirm, showSuccess } = useOverlays();
  const isExpired = isInviteExpired(invite, useNow());
  const shareInvite = useShareInvite(invite.organizationName);
  const resendInvite = useCallable('resendInvite');
  const revokeInvite = useCallable('revokeInvite');
  const commandId = useStableId();

  const resend = useAction(async () => {
    await resendInvite({ inviteId: invite.id, commandId });
    onClose();
    showSuccess('Invite sent again');
  });
  const revoke = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Revoke this invite?',
      message: `The code sent to ${invite.email} will stop working.`,
      confirmLabel: 'Revoke invite',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeInvite({ inviteId: invite.id });
    onClose();
    showSuccess('Invite revoked');
  });

  return (
    <BottomSheet
      title={`${getRoleLabel(invite)} invite`}
      subtitle={invite.email}
      onClose={onClose}
      footer={
        !isExpired && (
          <Button label="Share code" icon="share-outline" onPress={() => shareInvite(invite)} />
        )
      }
    >
      {invite.hasEmailFailed && (
        <Notice
          color="danger"
          icon="alert-circle"
          title="The email wasn’t delivered"
          message="Check the address and send it again, or share the code yourself."
        />
      )}
      <View className="items-center gap-3 rounded-card border border-dashed border-borderStrong bg-card px-4 py-6">
        <Text variant="display" color={isExpired ? 'textMuted' : 'text'} selectable>
          {invite.inviteCode}
        </Text>
        <Pill
          label={`${isExpired ? 'Expired' : 'Valid until'} ${formatDateTime(invite.inviteExpiresAt)}`}
          icon="time"
          color={isExpired ? 'danger' : 'warning'}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Send again"
          icon="mail-outline"
          variant="secondary"
          size="small"
          className="grow"
          isLoading={resend.isRunning}
          onPress={resend.run}
        />
        <Button
          label="Revoke"
          icon="close-circle-outline"
          variant="danger"
          size="small"
          className="grow"
          isLoading={revoke.isRunning}
          onPress={revoke.run}
        />
      </View>
    </BottomSheet>
  );
}
