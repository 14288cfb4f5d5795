import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { formatMoneyShort, getRouteName, getVehicleName } from '@/domain';
import { EmptyState, Section, Text } from '@/src/components/ui';
import { formatDay, formatShortDateTime, formatTime } from '@/src/formatting/dates';
import { useNow } from '@/src/hooks/useNow';
import { useAppDispatch } from '@/src/hooks/useStore';
import { dismissMission } from '@/src/sync/actions';
import type { DriverMissionSummary } from '@/src/sync/missions/driverMissionSelectors';
import { InterruptionCard } from '../InterruptionCard';
import { getHomeSections } from './homeSections';
import { OfferCard } from './OfferCard';

interface ScheduleRowProps extends Pick<DriverMissionSummary, 'mission' | 'price'> {
  isOverdue: boolean;
}

function ScheduleRow({ mission, price, isOverdue }: ScheduleRowProps) {
  const navigation = useNavigation();
  const borderClass = isOverdue ? 'border-danger/50' : 'border-border';
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('MissionRun', { missionId: mission.id })}
      className={`min-h-16 flex-row items-center gap-3 rounded-tile border bg-card px-4 py-3 active:opacity-70 ${borderClass}`}
    >
      <View className="min-w-[52px]">
        <Text variant="bodyStrong">{formatTime(mission.earliestPickup)}</Text>
        <Text variant="caption" color="textMuted">
          {formatDay(mission.earliestPickup)}
        </Text>
      </View>
      <View className="w-px self-stretch bg-border" />
      <View className="flex-1">
        <View className="flex-row gap-2">
          <Text variant="bodyStrong" className="flex-1" numberOfLines={2}>
            {getRouteName(mission)}
          </Text>
          {price && (
            <Text variant="bodyStrong">{formatMoneyShort(price.priceCents, price.currency)}</Text>
          )}
        </View>
        <Text variant="label" color="textMuted" numberOfLines={2}>
          {`${mission.vehicle.plate} · ${getVehicleName(mission.vehicle)}`}
        </Text>
        {isOverdue && (
          <Text variant="labelStrong" color="danger">
            {`Was due ${formatShortDateTime(mission.deadline)}`}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

function HomeItem({ summary, isOverdue }: { summary: DriverMissionSummary; isOverdue: boolean }) {
  const dispatch = useAppDispatch();
  const { mission, price, interruption } = summary;
  if (interruption) {
    return (
      <InterruptionCard
        mission={mission}
        interruption={interruption}
        onDismiss={() => dispatch(dismissMission(mission.id))}
      />
    );
  }
  if (mission.status === 'assigned') return <OfferCard mission={mission} price={price} />;
  return <ScheduleRow mission={mission} price={price} isOverdue={isOverdue} />;
}

export function HomeSectionList({ summaries }: { summaries: readonly DriverMissionSummary[] }) {
  const now = useNow();
  if (summaries.length === 0) {
    return (
      <EmptyState
        title="No missions right now"
        message="When dispatch offers you a mission, it appears here and you get an email."
      />
    );
  }

  return getHomeSections(summaries, now).map((section) => {
    const isOverdue = section.title === 'Overdue';
    return (
      <Section key={section.title} title={section.title} color={isOverdue ? 'danger' : undefined}>
        {section.summaries.map((summary) => (
          <HomeItem key={summary.mission.id} summary={summary} isOverdue={isOverdue} />
        ))}
      </Section>
    );
  });
}
