import { useState } from 'react';
import { View } from 'react-native';
import {
  DAMAGE_ZONE_CENTERS,
  DAMAGE_ZONE_LABELS,
  getDamageZone,
  type DamageZone,
  type DiagramPosition,
} from '@/domain';
import { Button, FieldError, OptionSheet, Text, toOptions } from '@/src/components/ui';
import { CarDiagram, type DiagramMarker } from './CarDiagram';

const ZONE_OPTIONS = toOptions(DAMAGE_ZONE_LABELS);

interface DamagePositionFieldProps {
  zone: DamageZone | null;
  markers: readonly DiagramMarker[];
  error: string | undefined;
  onChange: (location: { position: DiagramPosition; zone: DamageZone }) => void;
}

/** The list of zones offers the interior, and replaces the diagram for a screen reader. */
export function DamagePositionField({ zone, markers, error, onChange }: DamagePositionFieldProps) {
  const [isListOpen, setIsListOpen] = useState(false);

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
            <CarDiagram
              orientation="sideways"
              markers={markers}
              onPressPosition={(position) => onChange({ position, zone: getDamageZone(position) })}
            />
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
          onChange={(newZone) =>
            onChange({ position: DAMAGE_ZONE_CENTERS[newZone], zone: newZone })
          }
          onClose={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
}
