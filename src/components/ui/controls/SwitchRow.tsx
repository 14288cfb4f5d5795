import { Pressable, View } from 'react-native';
import { ListRow, type ListRowProps } from '../structure/ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** A list row that is one switch, so the whole row is its touch target. */
export function SwitchRow({ isOn, isDisabled = false, onChange, ...row }: SwitchRowProps) {
  const trackClass = isOn ? 'items-end bg-primary' : 'items-start bg-outline';
  return (
    <Pressable
      role="switch"
      aria-label={row.title}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={`active:opacity-70 ${isDisabled ? 'opacity-50' : 'opacity-100'}`}
    >
      <ListRow
        {...row}
        trailing={
          <View className={`h-8 w-[52px] justify-center rounded-full px-0.5 ${trackClass}`}>
            <View className="h-7 w-7 rounded-full bg-text" />
          </View>
        }
      />
    </Pressable>
  );
}
