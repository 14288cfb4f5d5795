import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { formatCount } from '@/domain';
import { Icon, Text } from '@/src/components/ui';
import { useQueueCounts } from '@/src/hooks/driver/useQueueCounts';
import { useIsOffline } from '@/src/hooks/useStore';
import { getTintStyle } from '@/src/theme/colors';

export function describeUnsentWork(counts: { photoCount: number; itemCount: number }): string {
  return counts.photoCount > 0
    ? `${formatCount(counts.photoCount, 'photo')} waiting to upload`
    : `${formatCount(counts.itemCount, 'update')} waiting to send`;
}

/** Online, updates other than photos are sent within moments, so they alone show no banner. */
export function UploadsBanner() {
  const navigation = useNavigation();
  const counts = useQueueCounts();
  const isOffline = useIsOffline();
  const hasRefusals = counts.refusedCount > 0;
  const isVisible = hasRefusals || counts.photoCount > 0 || (isOffline && counts.itemCount > 0);
  if (!isVisible) return null;

  const color = hasRefusals ? 'danger' : 'accent';
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Uploads')}
      className="min-h-12 flex-row items-center gap-3 rounded-field border px-4 py-2 active:opacity-70"
      style={getTintStyle(color)}
    >
      <Icon name={hasRefusals ? 'alert-circle' : 'cloud-upload-outline'} color={color} />
      <View className="flex-1">
        <Text variant="labelStrong">{describeUnsentWork(counts)}</Text>
        {hasRefusals && (
          <Text variant="label" color="danger">
            {`${formatCount(counts.refusedCount, 'item')} couldn’t be sent`}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" color={color} />
    </Pressable>
  );
}
