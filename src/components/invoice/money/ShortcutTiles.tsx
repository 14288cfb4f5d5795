import { Pressable, View } from 'react-native';
import { Icon, Text, type IconName } from '@/src/components/ui';

export interface Shortcut {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** A row of links, which wraps when their labels need the room. */
export function ShortcutTiles({ shortcuts }: { shortcuts: readonly Shortcut[] }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {shortcuts.map(({ label, icon, onPress }) => (
        <Pressable
          key={label}
          role="button"
          onPress={onPress}
          className="min-h-[52px] grow flex-row items-center justify-center gap-2 rounded-tile bg-field px-3 active:opacity-70"
        >
          <Icon name={icon} size={18} color="accent" />
          <Text variant="labelStrong">{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}
