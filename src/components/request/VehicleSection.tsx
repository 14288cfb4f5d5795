import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import type { VehicleDetails } from '@/domain';
import { VehiclePickerSheet } from '@/src/components/fleet/VehiclePickerSheet';
import { VehicleSummary } from '@/src/components/fleet/VehicleSummary';
import { Card, FieldError, Icon, IconTile, Section, Text } from '@/src/components/ui';
import type { RequestControl } from './requestValues';

function VehiclePrompt() {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile size="medium" icon="car-sport-outline" />
      <View className="flex-1">
        <Text variant="bodyStrong">Choose a vehicle</Text>
        <Text variant="label" color="textMuted">
          From a fleet, or add a new one
        </Text>
      </View>
      <Icon name="chevron-forward" />
    </View>
  );
}

interface VehicleSectionProps {
  control: RequestControl;
  organizationId: string;
  initialVehicle?: VehicleDetails;
}

export function VehicleSection({ control, organizationId, initialVehicle }: VehicleSectionProps) {
  const { field, fieldState } = useController({ control, name: 'request.vehicleId' });
  const [vehicle, setVehicle] = useState(initialVehicle);
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Section title="Vehicle">
      <Card
        accentColor={fieldState.invalid ? 'danger' : undefined}
        onPress={() => setIsPicking(true)}
      >
        {vehicle ? (
          <VehicleSummary
            vehicle={vehicle}
            trailing={
              <Text variant="labelStrong" color="accent">
                Change
              </Text>
            }
          />
        ) : (
          <VehiclePrompt />
        )}
      </Card>
      {fieldState.error && (
        <FieldError
          message={vehicle ? fieldState.error.message : 'Choose the vehicle to transfer.'}
        />
      )}
      {isPicking && (
        <VehiclePickerSheet
          organizationId={organizationId}
          onClose={() => setIsPicking(false)}
          onSelect={(selectedVehicle) => {
            setIsPicking(false);
            setVehicle(selectedVehicle);
            field.onChange(selectedVehicle.id);
          }}
        />
      )}
    </Section>
  );
}
