import { useState } from 'react';
import { View } from 'react-native';
import { formatCount, type Membership, type OrganizationKind } from '../../../domain';
import type { QueryResult } from '../../hooks/data/QueryResult';
import { useNow } from '../../hooks/useNow';
import { EmptyState, QueryList, SearchField, Text } from '../ui';
import { filterMembers, type MemberFilter } from './filterMembers';
import { MemberFilterChip } from './MemberFilterChip';
import { MemberRow } from './MemberRow';

const EMPTY_TITLES: Record<MemberFilter, string> = {
  everyone: 'No members yet',
  drivers: 'No drivers yet',
  admins: 'No admins yet',
  invited: 'No pending invites',
};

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
      header={header}
      emptyState={emptyState}
      renderItem={(member) => (
        <MemberRow member={member} now={now} onPress={() => onPressMember(member.id)} />
      )}
    />
  );
}
