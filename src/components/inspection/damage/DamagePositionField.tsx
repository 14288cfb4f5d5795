import { useState } from 'react';
import { View } from 'react-native';
import {
  DAMAGE_ZONE_CENTERS,
  DAMAGE_ZONE_LABELS,
  getDamageZone,
  type DiagramPosition,
} from '@/domain';
import { Button, FieldError, OptionSheet, Text, toOptions } from '@/src/components/ui';
import { CarDiagram, type DiagramMarker } from './CarDiagram';

const ZONE_OPTIONS = toOptions(DAMAGE_ZONE_LABELS);

interface DamagePositionFieldProps {
  position: DiagramPosition | null;
  markers: readonly DiagramMarker[];
  error: string | undefined;
  onChange: (position: DiagramPosition) => void;
}

/** The list of zones is the alternative to the diagram for a screen reader. */
export function DamagePositionField({
  position,
  markers,
  error,
  onChange,
}: DamagePositionFieldProps) {
  const [isListOpen, setIsListOpen] = useState(false);
  const zone = position && getDamageZone(position);

  return (
    <View className="gap-2">
      <View
        className={`rounded-card border bg-card px-3 pt-3 ${error ? 'border-danger' : 'border-border'}`}
      >
        <View className="flex-row items-center gap-1">
          <Text variant="caption" color="textMuted" aria-hidden>
            Front
          </Text>
          <View className="flex-1">
            <CarDiagram orientation="sideways" markers={markers} onPressPosition={onChange} />
          </View>
          <Text variant="caption" color="textMuted" aria-hidden>
            Rear
          </Text>
        </View>
        <Button
          label={zone ? DAMAGE_ZONE_LABELS[zone] : 'Or choose the part from a list'}
          accessibilityLabel={zone ? `${DAMAGE_ZONE_LABELS[zone]}. Change the part` : undefined}
          icon="list-outline"
          variant="link"
          size="small"
          onPress={() => setIsListOpen(true)}
        />
      </View>
      <FieldError message={error} />
      {isListOpen && (
        <OptionSheet
          label="Damaged part"
          options={ZONE_OPTIONS}
          value={zone}
          onChange={(newZone) => onChange(DAMAGE_ZONE_CENTERS[newZone])}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
}
