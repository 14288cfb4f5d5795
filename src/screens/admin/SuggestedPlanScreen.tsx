import { useDriverDays, useOpenMissions } from '@/src/components/dispatch/dispatchHooks';
import { formatPlanDate, getWorkDate } from '@/src/components/dispatch/planDay';
import { PlanEditor } from '@/src/components/dispatch/suggestion/PlanEditor';
import { useDriverRates } from '@/src/components/mission/price/priceHooks';
import { EmptyState, NavHeader, QueryScreen, Screen } from '@/src/components/ui';
import { combineResults } from '@/src/hooks/data/QueryResult';
import { useNow } from '@/src/hooks/useNow';
import { useActiveRole } from '@/src/hooks/useSession';
import type { ScreenProps } from '@/src/navigation/Stack';

export function SuggestedPlanScreen({ route }: ScreenProps<'SuggestedPlan'>) {
  const { date } = route.params;
  const now = useNow();
  const { logisticsOrgId } = useActiveRole().membership;
  const result = combineResults({
    missions: useOpenMissions(),
    driverDays: useDriverDays(date, now),
    rates: useDriverRates(logisticsOrgId),
  });

  if (result.isTruncated) {
    return (
      <Screen header={<NavHeader title="Suggested plan" backAction="close" />}>
        <EmptyState
          icon="layers-outline"
          title="Not every transfer is loaded"
          message="A plan could double-book a driver. Go online, or end some open transfers first."
        />
      </Screen>
    );
  }
  return (
    <QueryScreen title="Suggested plan" result={result} subject="the plan">
      {({ missions, driverDays, rates }) => {
        const requests = missions.filter(
          (mission) => mission.status === 'requested' && getWorkDate(mission, now) === date,
        );
        return (
          <PlanEditor
            inputs={{ requests, driverDays, rates, now }}
            dayText={formatPlanDate(date, now)}
          />
        );
      }}
    </QueryScreen>
  );
}
