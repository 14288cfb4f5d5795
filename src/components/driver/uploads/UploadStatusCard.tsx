import { View } from 'react-native';
import { Icon, Text } from '@/src/components/ui';
import { useSaveState } from '@/src/components/ui/drafts/SaveIndicator';
import { formatShortDateTime } from '@/src/formatting/dates';
import { useQueueCounts } from '@/src/hooks/driver/useQueueCounts';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectOfflineSince } from '@/src/store/connectivity/connectivitySlice';
import { getTintStyle } from '@/src/theme/colors';
import { describeUnsentWork } from './UploadsBanner';

function getConnectionStatus(offlineSince: number | null) {
  if (offlineSince === null) {
    return {
      color: 'accent',
      icon: 'cloud-upload',
      label: 'Online',
      message: 'Your work stays on this phone until it has arrived. You can carry on meanwhile.',
    } as const;
  }
  return {
    color: 'warning',
    icon: 'cloud-offline',
    label: `Offline since ${formatShortDateTime(offlineSince)}`,
    message: 'Your work is saved on this phone. Uploads restart when you’re back online.',
  } as const;
}

export function UploadStatusCard() {
  const counts = useQueueCounts();
  const isSaved = useSaveState() !== 'failed';
  const { color, icon, label, message } = getConnectionStatus(useAppSelector(selectOfflineSince));
  return (
    <View className="gap-2 rounded-card border p-4" style={getTintStyle(color)}>
      <View className="flex-row items-center gap-2">
        <Icon name={icon} color={color} />
        <Text variant="labelStrong" color={color} className="shrink">
          {label}
        </Text>
      </View>
      <Text variant="heading">{describeUnsentWork(counts)}</Text>
      {isSaved && (
        <Text variant="label" color="textSecondary">
          {message}
        </Text>
      )}
    </View>
  );
}
