import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useCanEditVehicle, type VehicleChoice } from '@/src/components/fleet/useVehicleForm';
import { VehiclePickerSheet } from '@/src/components/fleet/VehiclePickerSheet';
import { VehicleSummary } from '@/src/components/fleet/VehicleSummary';
import { Button, Card, FieldError, Icon, IconTile, Section, Text } from '@/src/components/ui';
import { useDocument } from '@/src/hooks/data/documentHooks';
import { queryVehicle } from '@/src/store/queries/fleetQueries';
import type { RequestSectionProps } from './requestValues';

function VehiclePrompt({ isLoading }: { isLoading: boolean }) {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile size="medium" icon="car-sport-outline" />
      <View className="flex-1">
        <Text variant="bodyStrong">{isLoading ? 'Loading the vehicle…' : 'Choose a vehicle'}</Text>
        <Text variant="label" color="textMuted">
          From a fleet, or add a new one
        </Text>
      </View>
      <Icon name="chevron-forward" />
    </View>
  );
}

/** Shows the vehicle as it is stored now, which is what a new request books. */
export function VehicleSection({
  form,
  organizationId,
  mission,
  isLocked,
}: RequestSectionProps & { isLocked: boolean }) {
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control: form.control, name: 'vehicleId' });
  const vehicleId = field.value;
  const storedVehicle = useDocument(vehicleId === '' ? null : queryVehicle(vehicleId));
  const [chosenVehicle, setChosenVehicle] = useState<VehicleChoice>();
  const [isPicking, setIsPicking] = useState(false);
  const canCorrect = useCanEditVehicle(storedVehicle.data) && chosenVehicle !== undefined;
  const vehicle =
    mission?.vehicleId === vehicleId ? mission.vehicle : (storedVehicle.data ?? chosenVehicle);

  return (
    <Section title="Vehicle">
      <Card
        accentColor={fieldState.invalid ? 'danger' : undefined}
        onPress={isLocked ? undefined : () => setIsPicking(true)}
      >
        {vehicle ? (
          <VehicleSummary
            vehicle={vehicle}
            trailing={
              <Text variant="labelStrong" color={isLocked ? 'textMuted' : 'accent'}>
                {isLocked ? 'Picked up' : 'Change'}
              </Text>
            }
          />
        ) : (
          <VehiclePrompt isLoading={vehicleId !== '' && !storedVehicle.error} />
        )}
      </Card>
      {fieldState.invalid && <FieldError message="Choose the vehicle to transfer." />}
      {canCorrect && (
        <Button
          label="Correct this vehicle’s details"
          variant="link"
          size="small"
          className="-my-2"
          onPress={() => navigation.navigate('VehicleForm', { organizationId, vehicleId })}
        />
      )}
      {isPicking && (
        <VehiclePickerSheet
          organizationId={organizationId}
          onClose={() => setIsPicking(false)}
          onSelect={(selectedVehicle) => {
            setIsPicking(false);
            setChosenVehicle(selectedVehicle);
            field.onChange(selectedVehicle.id);
          }}
        />
      )}
    </Section>
  );
}
