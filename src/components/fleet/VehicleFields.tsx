import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { ENERGY_TYPE_LABELS, type Fleet } from '@/domain';
import { FormTextField, SelectField, Text, toOptions } from '@/src/components/ui';
import { toFleetOptions } from './fleetOptions';
import { FIRST_FLEET_NAME, type useVehicleForm } from './useVehicleForm';

const CODE_INPUT = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;
const NAME_INPUT = { autoCapitalize: 'words', autoComplete: 'off', autoCorrect: false } as const;

interface VehicleFieldsProps {
  form: ReturnType<typeof useVehicleForm>;
  fleets: readonly Fleet[];
}

export function VehicleFields({ form, fleets }: VehicleFieldsProps) {
  return (
    <>
      <View className="flex-row gap-2">
        <View className="flex-[2]">
          <FormTextField
            form={form}
            name="plate"
            nextName="plateCountry"
            label="Plate"
            {...CODE_INPUT}
          />
        </View>
        <View className="flex-1">
          <FormTextField
            form={form}
            name="plateCountry"
            nextName="make"
            label="Country"
            placeholder="Optional"
            maxLength={3}
            {...CODE_INPUT}
          />
        </View>
      </View>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <FormTextField form={form} name="make" nextName="model" label="Make" {...NAME_INPUT} />
        </View>
        <View className="flex-1">
          <FormTextField form={form} name="model" nextName="color" label="Model" {...NAME_INPUT} />
        </View>
      </View>
      {fleets.length === 0 ? (
        <Text variant="label" color="textMuted">
          This vehicle starts your first fleet, “{FIRST_FLEET_NAME}”.
        </Text>
      ) : (
        <Controller
          control={form.control}
          name="fleetId"
          render={({ field }) => (
            <SelectField
              label="Fleet"
              icon="albums-outline"
              options={toFleetOptions(fleets)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}

      <Controller
        control={form.control}
        name="energyType"
        render={({ field }) => (
          <SelectField
            icon="flash-outline"
            label="Energy (optional)"
            options={toOptions(ENERGY_TYPE_LABELS)}
            value={field.value ?? null}
            onChange={field.onChange}
          />
        )}
      />

      <FormTextField
        form={form}
        name="color"
        nextName="vin"
        label="Colour"
        placeholder="Optional"
      />
      <FormTextField
        form={form}
        name="vin"
        label="VIN"
        placeholder="Optional, 17 characters"
        enterKeyHint="done"
        {...CODE_INPUT}
      />
    </>
  );
}
