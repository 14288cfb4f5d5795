import { getRoleLabel, isInvite, isInviteExpired, type Membership } from '../../../domain';
import { useSession } from '../../hooks/useSession';
import { Avatar, IconTile, ListCard, ListRow, Pill } from '../ui';
import { ROLE_STYLES } from './roleStyles';

interface MemberRowProps {
  member: Membership;
  now: number;
  onPress: () => void;
}

export function MemberRow({ member, now, onPress }: MemberRowProps) {
  const { user } = useSession();
  const roleLabel = getRoleLabel(member);

  if (isInvite(member)) {
    const isExpired = isInviteExpired(member, now);
    const color = isExpired ? 'danger' : 'warning';
    return (
      <ListCard>
        <ListRow
          title={member.email}
          subtitle={`${roleLabel} · ${isExpired ? 'invite expired' : 'invited'}`}
          subtitleColor={color}
          leading={<IconTile icon={isExpired ? 'time-outline' : 'mail-outline'} color={color} />}
          onPress={onPress}
        />
      </ListCard>
    );
  }

  const isDrivingAdmin = member.role === 'admin' && member.canDrive;
  return (
    <ListCard>
      <ListRow
        title={member.fullName}
        subtitle={isDrivingAdmin ? `${roleLabel} · also drives` : roleLabel}
        leading={<Avatar name={member.fullName} color={ROLE_STYLES[member.role].color} />}
        trailing={member.userId === user.id ? <Pill label="You" color="accent" /> : undefined}
        onPress={onPress}
      />
    </ListCard>
  );
}
