import { MISSION_STATUS_LABELS, missionStatusSchema } from '../../../domain';
import type { StatusFilter } from '../../store/queries/missionListQueries';
import { FilterChip, type Option } from '../ui';
import { STATUS_STYLES } from './StatusChip';

const LABELS = { all: 'All', active: 'Active', ...MISSION_STATUS_LABELS };

const OPTIONS: Option<StatusFilter>[] = [
  { value: 'all', label: LABELS.all, icon: 'albums' },
  {
    value: 'active',
    label: LABELS.active,
    description: 'Not yet completed or cancelled',
    icon: 'pulse',
  },
  ...missionStatusSchema.options.map((status) => ({
    value: status,
    label: LABELS[status],
    icon: STATUS_STYLES[status].icon,
  })),
];

interface StatusFilterChipProps {
  value: StatusFilter;
  onChange: (status: StatusFilter) => void;
}

export function StatusFilterChip({ value, onChange }: StatusFilterChipProps) {
  return (
    <FilterChip
      label="Status"
      summary={`Status: ${LABELS[value].toLowerCase()}`}
      isFiltering={value !== 'all'}
      options={OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}
