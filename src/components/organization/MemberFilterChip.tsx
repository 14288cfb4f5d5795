import type { OrganizationKind } from '../../../domain';
import { FilterChip, toOptions } from '../ui';
import type { MemberFilter } from './filterMembers';

interface MemberFilterChipProps {
  kind: OrganizationKind;
  value: MemberFilter;
  onChange: (filter: MemberFilter) => void;
}

export function MemberFilterChip({ kind, value, onChange }: MemberFilterChipProps) {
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
