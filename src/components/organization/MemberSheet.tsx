import { StackActions, useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { memberAccessSchema, normalizeAccess, type MemberAccess, type Membership } from '@/domain';
import {
  Button,
  FormSheet,
  IconTile,
  ListCard,
  ListRow,
  SwitchRow,
  useAction,
  useAppForm,
  useOverlays,
  usePhoneCall,
} from '@/src/components/ui';
import type { Confirmation } from '@/src/components/ui/overlays/OverlayContext';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useActiveRole } from '@/src/hooks/useSession';
import { useIsOffline } from '@/src/hooks/useStore';
import { RoleField } from './RoleField';

const RELEASE_MESSAGE = 'Unstarted missions go back to Requested, and started ones are flagged.';

function getRemovalConfirmation(member: Membership, isSelf: boolean): Confirmation {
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
function getAccessConfirmation(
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

/** `onDone` runs once a change is saved. */
function useMemberActions(member: Membership, onDone: () => void) {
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

export function MemberSheet({ member, onClose }: { member: Membership; onClose: () => void }) {
  const { fullName, email, phone, organizationKind } = member;
  const isOffline = useIsOffline();
  const callPhone = usePhoneCall();
  const { isSelf, saveAccess, removeMember } = useMemberActions(member, onClose);
  const removal = useAction(removeMember);
  const form = useAppForm({
    schema: memberAccessSchema,
    defaultValues: { role: member.role, canDrive: member.canDrive },
    onSubmit: saveAccess,
  });
  const role = useController({ control: form.control, name: 'role' }).field;
  const canDrive = useController({ control: form.control, name: 'canDrive' }).field;

  return (
    <FormSheet
      form={form}
      title={fullName}
      subtitle={email}
      submitLabel="Save role"
      onClose={onClose}
    >
      {phone !== null && !isSelf && (
        <ListCard>
          <ListRow
            title={phone}
            subtitle="Tap to call"
            leading={<IconTile icon="call" />}
            trailing={null}
            onPress={() => callPhone(phone)}
          />
        </ListCard>
      )}
      <RoleField kind={organizationKind} value={role.value} onChange={role.onChange} />
      {organizationKind === 'logistics' && role.value === 'admin' && (
        <ListCard>
          <SwitchRow
            title="Also drives"
            subtitle="Can be assigned missions"
            isOn={canDrive.value}
            onChange={canDrive.onChange}
          />
        </ListCard>
      )}
      <Button
        label={isSelf ? 'Leave organization' : 'Remove member'}
        icon="person-remove-outline"
        variant="danger"
        size="small"
        isLoading={removal.isRunning}
        isDisabled={isOffline}
        onPress={removal.run}
      />
    </FormSheet>
  );
}
