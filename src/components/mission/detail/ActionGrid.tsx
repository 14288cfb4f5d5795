import { View } from 'react-native';
import { Button } from '@/src/components/ui';
import type { DetailAction } from './useDetailActions';

export function ActionGrid({ actions }: { actions: readonly DetailAction[] }) {
  if (actions.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map((action) => (
        <Button key={action.label} variant="secondary" size="small" className="grow" {...action} />
      ))}
    </View>
  );
}
