import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Logo } from '../display/Logo';
import { Text } from '../display/Text';

/** The header of the screens before an organization is chosen. */
export function BrandHeader({ trailing }: { trailing?: ReactNode }) {
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-4 py-2">
      <Logo />
      <Text variant="title" className="flex-1">
        Keyroute
      </Text>
      {trailing}
    </View>
  );
}

export function PageTitle({ title, message }: { title: string; message: string }) {
  return (
    <View className="gap-1">
      <Text variant="display" role="heading">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}
