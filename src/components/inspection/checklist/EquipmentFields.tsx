import { View } from 'react-native';
import { canHaveChargingCable } from '@/domain';
import {
  ListCard,
  SegmentedControl,
  Text,
  useDriverAction,
  type ChoiceProps,
} from '@/src/components/ui';
import { updateInspection } from '@/src/sync/actions';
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
    <View className="flex-row flex-wrap items-center justify-between gap-2 py-1">
      <Text variant="labelStrong">{choice.label}</Text>
      <SegmentedControl
        {...choice}
        isCompact
        onChange={(value) => onChange(value === choice.value ? null : value)}
      />
    </View>
  );
}

/** The keys, papers and charging cable. The checklist and its confirmation both offer them. */
export function EquipmentFields({ checklist }: { checklist: Checklist }) {
  const runAction = useDriverAction();
  const { mission, kind, inspection } = checklist;

  function saveReadings(readings: Partial<InspectionReadings>) {
    runAction(updateInspection(mission.id, kind, readings));
  }

  return (
    <ListCard>
      <ChoiceRow
        label="Keys"
        options={KEY_OPTIONS}
        value={inspection?.keyCount ?? null}
        onChange={(keyCount) => saveReadings({ keyCount })}
      />
      <ChoiceRow
        label="Papers"
        options={PRESENCE_OPTIONS}
        value={inspection?.hasPapers ?? null}
        onChange={(hasPapers) => saveReadings({ hasPapers })}
      />
      {canHaveChargingCable(mission.vehicle) && (
        <ChoiceRow
          label="Charging cable"
          options={PRESENCE_OPTIONS}
          value={inspection?.hasChargingCable ?? null}
          onChange={(hasChargingCable) => saveReadings({ hasChargingCable })}
        />
      )}
    </ListCard>
  );
}
