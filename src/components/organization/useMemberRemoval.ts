import type { Membership } from '@/domain';
import { useAction, useOverlays } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useSession } from '@/src/hooks/useSession';

export const RELEASE_MESSAGE =
  'Unstarted missions go back to Requested, and started ones are flagged.';

function getRemovalMessage({ canDrive, role }: Membership, isSelf: boolean): string {
  const sentences = [
    isSelf
      ? 'You’ll need a new invite to come back.'
      : 'They lose access at once. You can invite them again later.',
    role === 'admin' && `Invites that ${isSelf ? 'you' : 'they'} sent stop working.`,
    canDrive && RELEASE_MESSAGE,
    canDrive &&
      !isSelf &&
      'If they took a car without signal, you’re told as soon as their phone reconnects.',
  ];
  return sentences.filter(Boolean).join(' ');
}

/** The action that removes `member` after a confirmation. For the user's own, it is leaving. */
export function useMemberRemoval(member: Membership, onDone?: () => void) {
  const { confirm, showSuccess } = useOverlays();
  const removeMember = useCallable('removeMember');
  const isSelf = member.userId === useSession().user.id;

  return useAction(async () => {
    const isConfirmed = await confirm({
      title: isSelf ? `Leave ${member.organizationName}?` : `Remove ${member.fullName}?`,
      message: getRemovalMessage(member, isSelf),
      confirmLabel: isSelf ? 'Leave' : 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMember({ membershipId: member.id });
    onDone?.();
    showSuccess(isSelf ? `You left ${member.organizationName}` : `${member.fullName} was removed`);
  });
}
