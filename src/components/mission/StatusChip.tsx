import { MISSION_STATUS_LABELS, type MissionStatus } from '@/domain';
import { Pill, type IconName } from '@/src/components/ui';
import type { ColorName } from '@/src/theme/colors';

export const STATUS_STYLES: Record<MissionStatus, { color: ColorName; icon: IconName }> = {
  requested: { color: 'warning', icon: 'time' },
  assigned: { color: 'violet', icon: 'person' },
  accepted: { color: 'periwinkle', icon: 'thumbs-up' },
  picked_up: { color: 'pink', icon: 'key' },
  in_transit: { color: 'accent', icon: 'navigate' },
  delivered: { color: 'lime', icon: 'flag' },
  completed: { color: 'success', icon: 'checkmark-circle' },
  closed: { color: 'textSecondary', icon: 'stop-circle' },
  cancelled: { color: 'danger', icon: 'close-circle' },
};

export function StatusChip({ status }: { status: MissionStatus }) {
  return <Pill label={MISSION_STATUS_LABELS[status]} {...STATUS_STYLES[status]} />;
}
