import type { MemberAccess, Membership } from '../../../domain';
import type { Confirmation } from '../ui/overlays/OverlayContext';

const RELEASE_MESSAGE = 'Unstarted missions go back to Requested, and started ones are flagged.';

export function getRemovalConfirmation(member: Membership, isSelf: boolean): Confirmation {
  const accessMessage = isSelf
    ? 'You’ll need a new invite to come back.'
    : 'They lose access at once. You can invite them again later.';
  return {
    title: isSelf ? `Leave ${member.organizationName}?` : `Remove ${member.fullName}?`,
    message: member.canDrive ? `${accessMessage} ${RELEASE_MESSAGE}` : accessMessage,
    confirmLabel: isSelf ? 'Leave' : 'Remove',
    isDestructive: true,
  };
}

/** Returns `null` for a change that the admin can simply undo. */
export function getAccessConfirmation(
  member: Membership,
  access: MemberAccess,
  isSelf: boolean,
): Confirmation | null {
  if (isSelf && member.role === 'admin' && access.role !== 'admin') {
    return {
      title: 'Give up your admin rights?',
      message: 'Only another admin can give them back.',
      confirmLabel: 'Change my role',
      isDestructive: true,
    };
  }
  if (member.canDrive && !access.canDrive) {
    return {
      title: isSelf ? 'Stop driving?' : `Stop ${member.fullName} driving?`,
      message: RELEASE_MESSAGE,
      confirmLabel: 'Stop driving',
      isDestructive: true,
    };
  }
  return null;
}
