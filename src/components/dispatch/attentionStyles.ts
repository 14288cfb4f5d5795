import type { AttentionReason } from '@/domain';
import type { PillProps } from '@/src/components/ui';

export const ATTENTION_STYLES: Record<AttentionReason, Required<PillProps>> = {
  custody_reported: { label: 'Check who has the car', icon: 'key', color: 'danger' },
  problem_reported: { label: 'Problem reported', icon: 'warning', color: 'danger' },
  transition_refused: { label: 'Check who has the car', icon: 'key', color: 'danger' },
  driver_removed: { label: 'Driver has left', icon: 'person-remove', color: 'danger' },
  late: { label: 'Late', icon: 'alarm', color: 'danger' },
  late_pickup: { label: 'Late for pickup', icon: 'alarm', color: 'warning' },
  unacknowledged: { label: 'Change not seen', icon: 'eye-off', color: 'warning' },
  declined: { label: 'Declined', icon: 'hand-left', color: 'warning' },
  unassigned: { label: 'No driver', icon: 'time', color: 'warning' },
  unaccepted: { label: 'No reply', icon: 'hourglass', color: 'warning' },
  stale_position: { label: 'Position not updated', icon: 'cloud-offline', color: 'warning' },
  unsigned: { label: 'Not signed yet', icon: 'pencil', color: 'warning' },
  uploads_pending: { label: 'Waiting for photos', icon: 'cloud-upload', color: 'warning' },
  email_failed: { label: 'Email not delivered', icon: 'mail', color: 'warning' },
};
