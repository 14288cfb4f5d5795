import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { getPlateLabel } from '@/domain';
import { GradientFill, Icon, Text } from '@/src/components/ui';
import type { DriverMissionSummary } from '@/src/sync/missions/driverMissionSelectors';
import { gradients } from '@/src/theme/colors';
import { formatStepCount, getStepTitle } from '../Stepper';

export function ResumeBanner({ summary }: { summary: DriverMissionSummary }) {
  const navigation = useNavigation();
  const { mission, currentStep } = summary;
  const title = getStepTitle(currentStep);
  const subtitle = `${getPlateLabel(mission.vehicle)} · ${formatStepCount(currentStep)}`;

  return (
    <Pressable
      role="button"
      aria-label={`Resume: ${title}, ${subtitle}`}
      onPress={() => navigation.navigate('MissionRun', { missionId: mission.id })}
      className="min-h-[72px] flex-row items-center gap-2 overflow-hidden rounded-full bg-primaryDark py-2 pl-6 pr-3 active:opacity-70"
    >
      <GradientFill colors={gradients.button} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="label" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      <View className="min-h-12 flex-row items-center gap-1.5 rounded-full bg-paper px-4">
        <Icon name="play" size={16} color="inkAccent" />
        <Text variant="labelStrong" color="inkAccent">
          Resume
        </Text>
      </View>
    </Pressable>
  );
}
