import { View } from 'react-native';
import { Icon, Text } from '@/src/components/ui';

export function MissionNotes({ notes }: { notes: string }) {
  return (
    <View className="flex-row gap-3 py-3.5">
      <View className="w-10 items-center">
        <Icon name="chatbox-outline" />
      </View>
      <Text variant="label" color="textSecondary" className="flex-1" selectable>
        {notes}
      </Text>
    </View>
  );
}
