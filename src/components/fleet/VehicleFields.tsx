import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { ENERGY_TYPE_LABELS, type EnergyType, type Fleet } from '@/domain';
import {
  FormTextField,
  InlineLabelField,
  SelectField,
  Text,
  toOptions,
  type Option,
} from '@/src/components/ui';
import { toFleetOptions } from './fleetOptions';
import { FIRST_FLEET_NAME, ODOMETER_UNIT_LABELS, type useVehicleForm } from './useVehicleForm';

const CODE_INPUT = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  Field: InlineLabelField,
} as const;
const NAME_INPUT = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
  Field: InlineLabelField,
} as const;

const ENERGY_OPTIONS: Option<EnergyType | null>[] = [
  { value: null, label: 'Not set' },
  ...toOptions(ENERGY_TYPE_LABELS),
];

interface VehicleFieldsProps {
  form: ReturnType<typeof useVehicleForm>;
  fleets: readonly Fleet[];
}

export function VehicleFields({ form, fleets }: VehicleFieldsProps) {
  return (
    <>
      <View className="flex-row gap-2">
        <View className="flex-[3]">
          <FormTextField
            form={form}
            name="plate"
            nextName="plateCountry"
            label="Plate"
            {...CODE_INPUT}
          />
        </View>
        <View className="flex-[2]">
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

      <View className="flex-row gap-2">
        <View className="flex-1">
          <Controller
            control={form.control}
            name="energyType"
            render={({ field }) => (
              <SelectField
                label="Energy"
                options={ENERGY_OPTIONS}
                value={field.value ?? null}
                onChange={field.onChange}
              />
            )}
          />
        </View>
        <View className="flex-1">
          <Controller
            control={form.control}
            name="odometerUnit"
            render={({ field }) => (
              <SelectField
                label="Odometer"
                options={toOptions(ODOMETER_UNIT_LABELS)}
                value={field.value ?? null}
                onChange={field.onChange}
              />
            )}
          />
        </View>
      </View>
      <FormTextField
        form={form}
        name="color"
        nextName="vin"
        label="Colour"
        placeholder="Optional"
        Field={InlineLabelField}
      />
      <FormTextField
        form={form}
        name="vin"
        label="VIN"
        placeholder="Optional if it has a plate"
        enterKeyHint="done"
        {...CODE_INPUT}
      />
    </>
  );
}
