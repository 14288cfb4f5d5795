import { useState } from 'react';
import { Keyboard } from 'react-native';
import { BottomSheet, Button, FormSheet } from '@/src/components/ui';
import { useFleets } from './fleetOptions';
import { useVehicleForm, type VehicleChoice, type VehicleFormOptions } from './useVehicleForm';
import { VehicleFields } from './VehicleFields';
import { VehicleList } from './VehicleList';

function NewVehicleSheet({ onClose, ...options }: VehicleFormOptions & { onClose: () => void }) {
  const form = useVehicleForm(options);
  return (
    <FormSheet form={form} title="New vehicle" submitLabel="Save vehicle" onClose={onClose}>
      <VehicleFields form={form} fleets={options.fleets} />
    </FormSheet>
  );
}

interface VehiclePickerSheetProps {
  organizationId: string;
  /** The caller closes the sheet. */
  onSelect: (vehicle: VehicleChoice) => void;
  onClose: () => void;
}

export function VehiclePickerSheet({ organizationId, onSelect, onClose }: VehiclePickerSheetProps) {
  const [isAdding, setIsAdding] = useState(false);
  const fleets = useFleets(organizationId).data;

  return (
    <BottomSheet
      title="Choose a vehicle"
      isScrollable={false}
      onClose={onClose}
      footer={
        <Button
          label="Add a new vehicle"
          icon="add"
          variant="secondary"
          isDisabled={!fleets}
          onPress={() => {
            Keyboard.dismiss();
            setIsAdding(true);
          }}
        />
      }
    >
      <VehicleList organizationId={organizationId} onSelect={onSelect} />
      {isAdding && fleets && (
        <NewVehicleSheet
          organizationId={organizationId}
          fleets={fleets}
          onSaved={onSelect}
          onClose={() => setIsAdding(false)}
        />
      )}
    </BottomSheet>
  );
}
