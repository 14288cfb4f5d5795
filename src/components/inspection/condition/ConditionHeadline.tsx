import { Pressable, View } from 'react-native';
import {
  formatCount,
  getVehicleName,
  type ConditionFinding,
  type ConditionStatement,
  type Photo,
  type VehicleDetails,
} from '@/domain';
import { Icon, Text } from '@/src/components/ui';
import type { ColorName } from '@/src/theme/colors';
import { CarDiagram, toDiagramMarker } from '../damage/CarDiagram';

export const SEVERITY_COLORS: Record<ConditionFinding['severity'], ColorName> = {
  loss: 'danger',
  remark: 'warning',
};

const NO_FINDINGS_TEXTS = { departure: 'No damage recorded', arrival: 'No new damage' };

interface ConditionHeadlineProps {
  statement: ConditionStatement;
  vehicle: VehicleDetails;
  /** Without it, the photos are only counted. */
  onOpenPhotos?: (photos: Photo[]) => void;
}

/** Every finding beside the diagram. It is green only if there is none. */
export function ConditionHeadline({ statement, vehicle, onOpenPhotos }: ConditionHeadlineProps) {
  const { kind, findings, damages, photos } = statement;
  const photoCountText = formatCount(photos.length, 'photo');
  return (
    <View className="flex-row items-center gap-1 rounded-tile border border-border bg-card pl-4 pr-2 pt-3">
      <View className="flex-1">
        <Text variant="caption" color="textMuted" numberOfLines={1} className="pb-1">
          {getVehicleName(vehicle)}
        </Text>
        {findings.length === 0 && (
          <Text variant="bodyStrong" color="success">
            {NO_FINDINGS_TEXTS[kind]}
          </Text>
        )}
        {findings.map(({ text, severity }, index) => (
          <Text
            key={index}
            variant={severity === 'loss' ? 'bodyStrong' : 'labelStrong'}
            color={SEVERITY_COLORS[severity]}
          >
            {text}
          </Text>
        ))}
        {onOpenPhotos && photos.length > 0 ? (
          <Pressable
            role="button"
            onPress={() => onOpenPhotos(photos)}
            className="min-h-12 flex-row items-center gap-1 self-start active:opacity-70"
          >
            <Text variant="labelStrong" color="accent">{`All ${photoCountText}`}</Text>
            <Icon name="chevron-forward" size={14} color="accent" />
          </Pressable>
        ) : (
          <Text variant="label" color="textMuted" className="pb-3 pt-1">
            {photoCountText}
          </Text>
        )}
      </View>
      <View className="w-1/2 pb-3">
        <CarDiagram orientation="sideways" markers={damages.map(toDiagramMarker)} />
      </View>
    </View>
  );
}
