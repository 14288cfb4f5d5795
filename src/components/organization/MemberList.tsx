import { useState } from 'react';
import { View } from 'react-native';
import {
  formatCount,
  getRoleLabel,
  isInvite,
  isInviteExpired,
  type Invite,
  type Membership,
  type OrganizationKind,
} from '@/domain';
import {
  Avatar,
  EmptyState,
  FilterChip,
  IconTile,
  Pill,
  QueryList,
  SearchField,
  Text,
  toOptions,
} from '@/src/components/ui';
import type { QueryResult } from '@/src/hooks/data/QueryResult';
import { useNow } from '@/src/hooks/useNow';
import { useSession } from '@/src/hooks/useSession';
import { DirectoryRow, TruncationNotice } from './directoryList';
import { filterMembers, type MemberFilter } from './filterMembers';
import { ROLE_STYLES } from './roleStyles';

const EMPTY_TITLES: Record<MemberFilter, string> = {
  everyone: 'No members yet',
  drivers: 'No drivers yet',
  admins: 'No admins yet',
  invited: 'No pending invites',
};

interface MemberFilterChipProps {
  kind: OrganizationKind;
  value: MemberFilter;
  onChange: (filter: MemberFilter) => void;
}

function MemberFilterChip({ kind, value, onChange }: MemberFilterChipProps) {
  const isLogistics = kind === 'logistics';
  const labels: Record<MemberFilter, string> = {
    everyone: 'Everyone',
    drivers: 'Drivers',
    admins: isLogistics ? 'Dispatchers' : 'Admins',
    invited: 'Invited',
  };
  return (
    <FilterChip
      label="Show"
      summary={labels[value]}
      isFiltering={value !== 'everyone'}
      options={toOptions(labels).filter((option) => isLogistics || option.value !== 'drivers')}
      value={value}
      onChange={onChange}
    />
  );
}

function getInviteState(invite: Invite, now: number) {
  if (isInviteExpired(invite, now)) {
    return { label: 'invite expired', icon: 'time-outline', color: 'danger' } as const;
  }
  return invite.hasEmailFailed
    ? ({ label: 'email not delivered', icon: 'alert-circle-outline', color: 'danger' } as const)
    : ({ label: 'invited', icon: 'mail-outline', color: 'warning' } as const);
}

interface MemberRowProps {
  member: Membership;
  now: number;
  onPress: () => void;
}

function MemberRow({ member, now, onPress }: MemberRowProps) {
  const { user } = useSession();
  const roleLabel = getRoleLabel(member);

  if (isInvite(member)) {
    const { label, icon, color } = getInviteState(member, now);
    return (
      <DirectoryRow
        title={member.email}
        subtitle={`${roleLabel} · ${label}`}
        subtitleColor={color}
        leading={<IconTile icon={icon} color={color} />}
        onPress={onPress}
      />
    );
  }

  const isDrivingAdmin = member.role === 'admin' && member.canDrive;
  return (
    <DirectoryRow
      title={member.fullName}
      subtitle={isDrivingAdmin ? `${roleLabel} · also drives` : roleLabel}
      leading={<Avatar name={member.fullName} color={ROLE_STYLES[member.role].color} />}
      trailing={member.userId === user.id ? <Pill label="You" color="accent" /> : undefined}
      onPress={onPress}
    />
  );
}

interface MemberListProps {
  result: QueryResult<Membership[]>;
  kind: OrganizationKind;
  initialFilter: MemberFilter;
  onPressMember: (membershipId: string) => void;
}

export function MemberList({ result, kind, initialFilter, onPressMember }: MemberListProps) {
  const now = useNow();
  const [filter, setFilter] = useState(initialFilter);
  const [searchText, setSearchText] = useState('');
  const members = result.data && filterMembers(result.data, filter, searchText);

  const header = (
    <>
      {result.isTruncated && (
        <TruncationNotice subject="members" count={result.data?.length ?? 0} />
      )}
      <SearchField label="Search name or email" value={searchText} onChangeText={setSearchText} />
      <View className="flex-row items-center justify-between gap-3 pr-1">
        <MemberFilterChip kind={kind} value={filter} onChange={setFilter} />
        {members && (
          <Text variant="label" color="textMuted">
            {formatCount(members.length, 'person', 'people')}
          </Text>
        )}
      </View>
    </>
  );
  const emptyState = searchText ? (
    <EmptyState
      icon="search-outline"
      title="No matching members"
      message="Try another name or filter."
    />
  ) : (
    <EmptyState
      icon="people-outline"
      title={EMPTY_TITLES[filter]}
      message="Invite people, and each gets a code."
    />
  );

  return (
    <QueryList
      result={{ ...result, data: members }}
      subject="members"
      isCompact
      header={header}
      emptyState={emptyState}
      renderItem={(member) => (
        <MemberRow member={member} now={now} onPress={() => onPressMember(member.id)} />
      )}
    />
  );
}
