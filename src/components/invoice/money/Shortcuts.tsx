import { Pressable, View } from 'react-native';
import { Icon, IconTile, ListCard, ListRow, Text, type IconName } from '@/src/components/ui';

interface Shortcut {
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

/** The links that are needed less often, at the end of a screen. */
export function ShortcutList({ shortcuts }: { shortcuts: readonly Shortcut[] }) {
  return (
    <ListCard>
      {shortcuts.map(({ label, icon, onPress }) => (
        <ListRow key={label} title={label} leading={<IconTile icon={icon} />} onPress={onPress} />
      ))}
    </ListCard>
  );
}
