import { View } from 'react-native';

export function Divider() {
  'use memo';
  return <View className="h-px bg-border" />;
}
