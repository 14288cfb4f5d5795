import { Pressable, View } from 'react-native';

interface ShutterButtonProps {
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ isDisabled, onPress }: ShutterButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label="Take photo"
      disabled={isDisabled}
      onPress={() => onPress()}
      className="h-[84px] w-[84px] rounded-full border-4 border-text p-1 active:opacity-70"
    >
      <View className={`flex-1 rounded-full ${isDisabled ? 'bg-textMuted' : 'bg-text'}`} />
    </Pressable>
  );
}
