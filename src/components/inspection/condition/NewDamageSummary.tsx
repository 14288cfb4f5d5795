import { View } from 'react-native';
import { DAMAGE_ZONE_LABELS, describeDamage, formatCount, type NumberedDamage } from '@/domain';
import { Text } from '@/src/components/ui';
import { getTintStyle } from '@/src/theme/colors';
import { CarDiagram, toDiagramMarker } from '../damage/CarDiagram';

function summarizeDamages(newDamages: readonly NumberedDamage[]) {
  const [firstDamage] = newDamages;
  if (!firstDamage) {
    const message = 'Nothing was added at arrival.';
    return { color: 'success', title: 'No new damage', message } as const;
  }
  const zones = [...new Set(newDamages.map(({ zone }) => DAMAGE_ZONE_LABELS[zone]))];
  const lines = newDamages.length === 1 ? [describeDamage(firstDamage), ...zones] : zones;
  const title = formatCount(newDamages.length, 'new damage');
  return { color: 'danger', title, message: lines.join('\n') } as const;
}

export function NewDamageSummary({ damages }: { damages: readonly NumberedDamage[] }) {
  const newDamages = damages.filter((damage) => damage.isNew);
  const existingCount = damages.length - newDamages.length;
  const { color, title, message } = summarizeDamages(newDamages);
  return (
    <View
      className="flex-row items-center gap-2 rounded-card border py-3 pl-4 pr-2"
      style={getTintStyle(color)}
    >
      <View className="flex-1 gap-1">
        <Text variant="heading" color={color}>
          {title}
        </Text>
        <Text variant="label" color="textSecondary">
          {message}
        </Text>
        {existingCount > 0 && (
          <Text variant="caption" color="warning">
            {existingCount} already there at pickup
          </Text>
        )}
      </View>
      <View className="w-1/2">
        <CarDiagram orientation="sideways" markers={damages.map(toDiagramMarker)} />
      </View>
    </View>
  );
}
