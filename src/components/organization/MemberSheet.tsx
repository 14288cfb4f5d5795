import { useController } from 'react-hook-form';
import { memberAccessSchema, type Membership } from '../../../domain';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePhoneCall } from '../mission/usePhoneCall';
import {
  Button,
  FormSheet,
  IconTile,
  ListCard,
  ListRow,
  SwitchRow,
  useAction,
  useAppForm,
} from '../ui';
import { RoleField } from './RoleField';
import { useMemberActions } from './useMemberActions';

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
