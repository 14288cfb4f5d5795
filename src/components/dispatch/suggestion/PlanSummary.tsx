import { View } from 'react-native';
import {
  estimateRoadKm,
  formatDistance,
  formatMoneyShort,
  getPlannedRequests,
  sumByCurrency,
  sumEmptyKm,
  type Mission,
  type Route,
} from '@/domain';
import { GradientFill, Text } from '@/src/components/ui';
import { useDistanceUnit } from '@/src/hooks/useSession';
import { gradients } from '@/src/theme/colors';
import { Hatch } from '../plan/DriverLane';

export type GetFeeCents = (mission: Mission) => number | null;

/** Returns one total for each currency, or a dash while any of `missions` has no fee. */
export function formatFeeTotal(missions: readonly Mission[], getFeeCents: GetFeeCents): string {
  const fees = missions.flatMap((mission) => {
    const amountCents = getFeeCents(mission);
    return amountCents === null ? [] : { amountCents, currency: mission.currency };
  });
  if (fees.length === 0 || fees.length < missions.length) return '–';
  return sumByCurrency(fees)
    .map(({ amountCents, currency }) => formatMoneyShort(amountCents, currency))
    .join(' + ');
}

interface PlanSummaryProps {
  /** The routes that gain a request. Their distances include the work that they already held. */
  routes: readonly Route[];
  getFeeCents: GetFeeCents;
}

export function PlanSummary({ routes, getFeeCents }: PlanSummaryProps) {
  const distanceUnit = useDistanceUnit();
  const emptyKm = routes.reduce(
    (total, { driverDay, missions }) => total + sumEmptyKm(driverDay.origin, missions),
    0,
  );
  const drivenKm = routes
    .flatMap(({ missions }) => missions)
    .reduce((total, { pickup, drop }) => total + estimateRoadKm(pickup, drop), 0);
  const emptyPercent = Math.round((100 * emptyKm) / Math.max(emptyKm + drivenKm, 1));

  return (
    <View className="gap-2 overflow-hidden rounded-tile border border-heroBorder p-4">
      <GradientFill colors={gradients.hero} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <View accessible>
          <Text variant="caption" color="textSecondary">
            Empty travel
          </Text>
          <Text variant="display">{formatDistance(emptyKm, distanceUnit)}</Text>
        </View>
        <View accessible className="shrink">
          <Text variant="caption" color="textSecondary">
            Total fees
          </Text>
          <Text variant="display">
            {formatFeeTotal(routes.flatMap(getPlannedRequests), getFeeCents)}
          </Text>
        </View>
      </View>
      <View className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full" aria-hidden>
        <View className="bg-accent" style={{ width: `${100 - emptyPercent}%` }} />
        <View className="flex-1">
          <Hatch />
        </View>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" color="textSecondary">
          {formatDistance(drivenKm, distanceUnit)} with a car
        </Text>
        <Text variant="caption" color="textSecondary">
          About {emptyPercent}% empty
        </Text>
      </View>
    </View>
  );
}
