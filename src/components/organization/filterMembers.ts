import { isInvite, toSearchKey, type Membership } from '@/domain';
import { sortByName } from '@/src/formatting/names';

export const MEMBER_FILTERS = {
  everyone: () => true,
  drivers: (member: Membership) => member.status === 'active' && member.canDrive,
  admins: (member: Membership) => member.status === 'active' && member.role === 'admin',
  invited: (member: Membership) => member.status === 'invited',
};
export type MemberFilter = keyof typeof MEMBER_FILTERS;

/** Returns the matching members by name, followed by the matching invites. */
export function filterMembers(
  members: readonly Membership[],
  filter: MemberFilter,
  searchText: string,
): Membership[] {
  const searchKey = toSearchKey(searchText);
  const matches = members
    .filter(MEMBER_FILTERS[filter])
    .filter(({ fullName, email }) =>
      [fullName, email].some((text) => toSearchKey(text).includes(searchKey)),
    );
  return sortByName(matches, (member) => member.fullName).sort(
    (first, second) => Number(isInvite(first)) - Number(isInvite(second)),
  );
}
