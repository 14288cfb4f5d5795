import { StackActions, useNavigation } from '@react-navigation/native';
import { normalizeAccess, type MemberAccess, type Membership } from '../../../domain';
import { useCallable } from '../../hooks/data/useCallable';
import { useActiveRole } from '../../hooks/useSession';
import { useOverlays } from '../ui';
import { getAccessConfirmation, getRemovalConfirmation } from './memberConfirmations';

/** `onDone` runs once a change is saved. */
export function useMemberActions(member: Membership, onDone: () => void) {
  const navigation = useNavigation();
  const { confirm, showSuccess } = useOverlays();
  const { membership: ownMembership, appRole } = useActiveRole();
  const callUpdateMember = useCallable('updateMember');
  const callRemoveMember = useCallable('removeMember');
  const isSelf = member.userId === ownMembership.userId;

  async function saveAccess(requestedAccess: MemberAccess) {
    const access = normalizeAccess(member.organizationKind, requestedAccess);
    const confirmation = getAccessConfirmation(member, access, isSelf);
    if (confirmation && !(await confirm(confirmation))) return;

    await callUpdateMember({ membershipId: member.id, ...access });
    onDone();
    showSuccess('Role saved');
    // A client admin who steps down keeps the same navigator, but can no longer list the members.
    if (isSelf && appRole === 'client' && access.role !== 'admin') {
      navigation.dispatch(StackActions.popToTop());
    }
  }

  async function removeMember() {
    if (!(await confirm(getRemovalConfirmation(member, isSelf)))) return;
    await callRemoveMember({ membershipId: member.id });
    onDone();
    showSuccess(isSelf ? `You left ${member.organizationName}` : `${member.fullName} was removed`);
  }

  return { isSelf, saveAccess, removeMember };
}
