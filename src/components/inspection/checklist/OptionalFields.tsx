import { View } from 'react-native';
import { canHaveChargingCable, MAX_NOTE_LENGTH } from '@/domain';
import {
  InlineLabelField,
  ListCard,
  Section,
  SegmentedControl,
  Text,
  type ChoiceProps,
} from '@/src/components/ui';
import type { InspectionReadings } from '@/src/sync/actions/inspectionActions';
import type { Checklist } from './getChecklist';

const KEY_OPTIONS = [0, 1, 2, 3, 4].map((count) => ({ value: count, label: String(count) }));
const PRESENCE_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

/** Choosing the selected option again clears it. */
function ChoiceRow<Value>({ onChange, ...choice }: ChoiceProps<Value | null>) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 py-2">
      <Text variant="labelStrong">{choice.label}</Text>
      <SegmentedControl
        {...choice}
        isCompact
        onChange={(value) => onChange(value === choice.value ? null : value)}
      />
    </View>
  );
}

interface OptionalFieldsProps {
  checklist: Checklist;
  onChange: (readings: Partial<InspectionReadings>) => void;
}

export function OptionalFields({
  checklist: { mission, inspection },
  onChange,
}: OptionalFieldsProps) {
  const {
    keyCount = null,
    hasPapers = null,
    hasChargingCable = null,
    notes = '',
  } = inspection ?? {};
  return (
    <Section title="Optional">
      <ListCard>
        <ChoiceRow
          label="Keys"
          options={KEY_OPTIONS}
          value={keyCount}
          onChange={(value) => onChange({ keyCount: value })}
        />
        <ChoiceRow
          label="Papers"
          options={PRESENCE_OPTIONS}
          value={hasPapers}
          onChange={(value) => onChange({ hasPapers: value })}
        />
        {canHaveChargingCable(mission.vehicle) && (
          <ChoiceRow
            label="Charging cable"
            options={PRESENCE_OPTIONS}
            value={hasChargingCable}
            onChange={(value) => onChange({ hasChargingCable: value })}
          />
        )}
      </ListCard>
      <InlineLabelField
        label="Notes"
        placeholder="Anything else about its condition"
        icon="create-outline"
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={notes}
        onChangeText={(text) => onChange({ notes: text })}
      />
    </Section>
  );
}
