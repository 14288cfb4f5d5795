import { RateSummaryCard } from '@/src/components/invoice/rates/RateSummaryCard';
import { useDriverRates, useRateCard } from '@/src/components/mission/price/priceHooks';
import { NavHeader, QueryBoundary, Screen, Text } from '@/src/components/ui';
import { combineResults } from '@/src/hooks/data/QueryResult';
import { useActiveRole } from '@/src/hooks/useSession';
import type { ScreenProps } from '@/src/navigation/Stack';

export function RatesScreen({ navigation }: ScreenProps<'Rates'>) {
  const { logisticsOrgId: organizationId } = useActiveRole().membership;
  const result = combineResults({
    defaultCard: useRateCard(organizationId, { kind: 'client', organizationId }),
    driverCard: useDriverRates(organizationId),
  });

  return (
    <Screen header={<NavHeader title="Rates" />}>
      <QueryBoundary result={result} subject="the rates">
        {({ defaultCard, driverCard }) => (
          <>
            <RateSummaryCard
              title="Default prices"
              rates={defaultCard}
              emptyMessage="Not set. With prices, clients see a quote and you can invoice them."
              onPress={() => navigation.navigate('RateCard', { kind: 'client', organizationId })}
            />
            <RateSummaryCard
              title="Driver pay"
              rates={driverCard}
              emptyMessage="Not set. With rates, each fee is filled in for you."
              onPress={() => navigation.navigate('RateCard', { kind: 'driver', organizationId })}
            />
            <Text variant="label" color="textMuted" className="px-1">
              To give a client its own prices, open it in the Manage tab.
            </Text>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
