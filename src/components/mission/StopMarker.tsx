import { View } from 'react-native';
import type { StopKind } from '../../../domain';

const MARKER_CLASSES = {
  pickup: 'rounded-full border-[3px] border-accent bg-background',
  drop: 'rounded-[3px] bg-text',
};

export function StopMarker({ kind }: { kind: StopKind }) {
  return <View className={`h-3 w-3 ${MARKER_CLASSES[kind]}`} />;
}
