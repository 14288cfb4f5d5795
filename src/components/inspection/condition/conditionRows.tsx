import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import {
  DAMAGE_ZONE_LABELS,
  describeDamage,
  type ConditionReading,
  type ConditionStatement,
  type InspectionKind,
  type NumberedDamage,
  type Photo,
} from '@/domain';
import { Icon, Text, type IconName } from '@/src/components/ui';
import { getTintStyle, type ColorName } from '@/src/theme/colors';
import { toDiagramMarker } from '../damage/CarDiagram';
import { DamageMarker } from '../damage/DamageMarker';
import { Thumbnail } from '../photos/Thumbnail';
import { findZonePhoto } from './anglePhotos';
import { SEVERITY_COLORS } from './ConditionHeadline';

interface CompareRowProps {
  statement: ConditionStatement;
  leading?: ReactNode;
  renderCell: (kind: InspectionKind) => ReactNode;
  /** Tints the row. */
  color?: ColorName;
  children?: ReactNode;
}

/** A label, then one cell for each inspection that the statement covers. */
export function CompareRow({ statement, leading, renderCell, color, children }: CompareRowProps) {
  const kinds: InspectionKind[] =
    statement.kind === 'arrival' ? ['departure', 'arrival'] : ['departure'];
  return (
    <View
      className={`-mx-2 flex-row items-center gap-2 border px-2 py-1.5 ${color ? 'my-0.5 rounded-field' : 'border-transparent'}`}
      style={color && getTintStyle(color)}
    >
      <View className="w-6 items-center">{leading}</View>
      <View className="flex-1">{children}</View>
      {kinds.map((kind) => (
        <View key={kind} className={kinds.length > 1 ? 'w-[27%]' : 'w-[36%]'}>
          {renderCell(kind)}
        </View>
      ))}
    </View>
  );
}

const READING_ICONS: Record<ConditionReading['item'], IconName> = {
  odometer: 'speedometer-outline',
  energy: 'water-outline',
  keys: 'key-outline',
  papers: 'document-text-outline',
  cable: 'flash-outline',
};

interface ReadingRowProps {
  statement: ConditionStatement;
  reading: ConditionReading;
}

export function ReadingRow({ statement, reading }: ReadingRowProps) {
  const { item, label, changeText, finding } = reading;
  const color = finding ? SEVERITY_COLORS[finding.severity] : undefined;

  function renderValue(kind: InspectionKind) {
    const isSignedValue = kind === statement.kind;
    return (
      <Text
        variant={isSignedValue ? 'labelStrong' : 'label'}
        color={isSignedValue ? color : 'textSecondary'}
      >
        {reading[`${kind}Text`] ?? 'Not checked'}
      </Text>
    );
  }

  return (
    <View accessible className="min-h-12 justify-center">
      <CompareRow
        statement={statement}
        color={color}
        leading={<Icon name={READING_ICONS[item]} color={color} />}
        renderCell={renderValue}
      >
        <Text variant="labelStrong" color={color}>
          {label}
        </Text>
        {changeText !== null && (
          <Text variant="caption" color={color ?? 'textMuted'}>
            {changeText}
          </Text>
        )}
      </CompareRow>
    </View>
  );
}

interface DamageRowProps {
  statement: ConditionStatement;
  damage: NumberedDamage;
  onOpenPhotos?: (photos: Photo[]) => void;
}

/** Shows the close-up beside the other inspection's photo of that side of the vehicle. */
export function DamageRow({ statement, damage, onOpenPhotos }: DamageRowProps) {
  const marker = toDiagramMarker(damage);
  const recordedKind = damage.isNew ? 'arrival' : 'departure';
  const otherPhoto = findZonePhoto(statement[damage.isNew ? 'departure' : 'arrival'], damage.zone);

  function renderPhoto(kind: InspectionKind) {
    const photo = kind === recordedKind ? damage.photos[0] : otherPhoto;
    if (!photo) return null;
    return (
      <View>
        <Thumbnail photo={photo} className="h-16 w-full" />
        {damage.isNew && kind === 'arrival' && (
          <View className="absolute inset-0 rounded-thumbnail border-2 border-danger" />
        )}
      </View>
    );
  }

  return (
    <Pressable
      role={onOpenPhotos && 'button'}
      disabled={!onOpenPhotos}
      onPress={() => onOpenPhotos?.(otherPhoto ? [...damage.photos, otherPhoto] : damage.photos)}
      className="active:opacity-70"
    >
      <CompareRow
        statement={statement}
        leading={<DamageMarker {...marker} hasHalo={false} />}
        renderCell={renderPhoto}
      >
        <Text variant="labelStrong">{describeDamage(damage)}</Text>
        <Text variant="caption" color="textMuted">
          {DAMAGE_ZONE_LABELS[damage.zone]}
        </Text>
        <Text variant="captionStrong" color={marker.color}>
          {damage.isNew ? 'New' : 'Already there'}
        </Text>
      </CompareRow>
      {damage.note !== '' && (
        <Text variant="caption" color="textSecondary" className="pb-1.5 pl-8">
          {damage.note}
        </Text>
      )}
    </Pressable>
  );
}
