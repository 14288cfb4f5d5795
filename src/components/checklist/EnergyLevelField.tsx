import { View } from 'react-native';
import { getEnergyLevelLabel } from '../../../domain';
import { useServices } from '../../hooks/useServices';
import { Icon, Text } from '../ui';
import type { Checklist } from './getChecklist';
import { LevelSlider } from './LevelSlider';

interface EnergyLevelFieldProps {
  checklist: Checklist;
  shouldShowErrors: boolean;
  onChange: (fuelPercent: number) => void;
}

export function EnergyLevelField({ checklist, shouldShowErrors, onChange }: EnergyLevelFieldProps) {
  const { haptics } = useServices();
  const { vehicle } = checklist.mission;
  const label = getEnergyLevelLabel(vehicle);
  const percent = checklist.inspection?.fuelPercent ?? null;
  const isMissing = shouldShowErrors && percent === null;

  return (
    <View
      className={`min-h-14 flex-row items-center gap-3 rounded-field border bg-field py-1 pl-4 pr-2 ${isMissing ? 'border-danger' : 'border-borderStrong'}`}
    >
      <Icon name={vehicle.energyType === 'electric' ? 'battery-half-outline' : 'water-outline'} />
      <View className="min-w-14">
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        {percent === null ? (
          <Text color={isMissing ? 'danger' : 'textMuted'}>Not set</Text>
        ) : (
          <Text variant="bodyStrong">{`${percent}%`}</Text>
        )}
      </View>
      <LevelSlider
        label={`${label} level`}
        percent={percent}
        onChange={(fuelPercent) => {
          haptics.playFeedback('selection');
          onChange(fuelPercent);
        }}
      />
    </View>
  );
}
