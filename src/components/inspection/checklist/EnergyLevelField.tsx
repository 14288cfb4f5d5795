import { View } from 'react-native';
import { getEnergyLevelLabel, type Mission } from '@/domain';
import { Icon, Text } from '@/src/components/ui';
import { useServices } from '@/src/hooks/useServices';
import type { InspectionReadings } from '@/src/sync/actions/inspectionActions';
import { LevelSlider } from './LevelSlider';

interface EnergyLevelFieldProps {
  vehicle: Mission['vehicle'];
  percent: number | null;
  shouldShowErrors: boolean;
  onChange: (readings: Partial<InspectionReadings>) => void;
}

export function EnergyLevelField({
  vehicle,
  percent,
  shouldShowErrors,
  onChange,
}: EnergyLevelFieldProps) {
  const { haptics } = useServices();
  const label = getEnergyLevelLabel(vehicle);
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
          onChange({ fuelPercent });
        }}
      />
    </View>
  );
}
