import { StackActions, useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import {
  getRoleLabel,
  memberAccessSchema,
  normalizeAccess,
  type EditCommand,
  type MemberAccess,
  type Membership,
} from '@/domain';
import {
  Button,
  FormSheet,
  IconTile,
  ListCard,
  ListRow,
  SwitchRow,
  useEditForm,
  useOverlays,
  usePhoneCall,
  type DocumentDescription,
} from '@/src/components/ui';
import type { Confirmation } from '@/src/components/ui/overlays/OverlayContext';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useActiveRole } from '@/src/hooks/useSession';
import { useIsOffline } from '@/src/hooks/useStore';
import { RoleField } from './RoleField';
import { RELEASE_MESSAGE, useMemberRemoval } from './useMemberRemoval';

function describeMember(member: Membership): DocumentDescription {
  return { Role: getRoleLabel(member), Drives: member.canDrive ? 'Yes' : 'No' };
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

export function MemberSheet({ member, onClose }: { member: Membership; onClose: () => void }) {
  const { fullName, email, phone, organizationKind, userId: driverId } = member;
  const navigation = useNavigation();
  const { confirm, showSuccess } = useOverlays();
  const { membership: ownMembership, appRole } = useActiveRole();
  const isOffline = useIsOffline();
  const callPhone = usePhoneCall();
  const updateMember = useCallable('updateMember');
  const removal = useMemberRemoval(member, onClose);
  const isSelf = member.userId === ownMembership.userId;
  const canCall = phone !== null && !isSelf;
  const hasDriverProfile = member.canDrive && driverId !== null;

  async function saveAccess(requestedAccess: MemberAccess, command: EditCommand) {
    const access = normalizeAccess(organizationKind, requestedAccess);
    const confirmation = getAccessConfirmation(member, access, isSelf);
    if (confirmation && !(await confirm(confirmation))) return false;

    await updateMember({ membershipId: member.id, ...access, ...command });
    onClose();
    showSuccess('Role saved');
    // A client admin who steps down keeps the same navigator, but can no longer list the members.
    if (isSelf && appRole === 'client' && access.role !== 'admin') {
      navigation.dispatch(StackActions.popToTop());
    }
  }

  const form = useEditForm({
    schema: memberAccessSchema,
    document: member,
    defaultValues: { role: member.role, canDrive: member.canDrive },
    describeDocument: describeMember,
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
      {(canCall || hasDriverProfile) && (
        <ListCard>
          {canCall && (
            <ListRow
              title={phone}
              subtitle="Tap to call"
              leading={<IconTile icon="call" />}
              trailing={null}
              onPress={() => callPhone(phone)}
            />
          )}
          {hasDriverProfile && (
            <ListRow
              title="Driver profile"
              subtitle="Home town, days off and licence"
              leading={<IconTile icon="calendar" color="violet" />}
              onPress={() => {
                onClose();
                navigation.navigate('DriverProfile', { driverId, driverName: fullName });
              }}
            />
          )}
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
