import { Pressable, View } from 'react-native';
import {
  findRouteConflict,
  formatCount,
  formatDistance,
  getPlannedRequests,
  scheduleTrips,
  sumEmptyKm,
  type Mission,
  type Route,
  type ScheduledTrip,
} from '@/domain';
import { StatusChip } from '@/src/components/mission/StatusChip';
import { TransferRow } from '@/src/components/mission/TransferRow';
import { Avatar, Icon, Text } from '@/src/components/ui';
import { useDistanceUnit } from '@/src/hooks/useSession';
import { formatTripTimes } from '../planDay';
import { formatFeeTotal, type GetFeeCents } from './PlanSummary';

const CHIP_COUNT = 2;

function RouteChip({ text }: { text: string }) {
  return (
    <View className="max-w-full rounded-plate bg-raised px-1.5 py-0.5">
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}

interface TripRowProps {
  trip: ScheduledTrip;
  getFeeCents: GetFeeCents;
  onPress: () => void;
}

function TripRow({ trip, getFeeCents, onPress }: TripRowProps) {
  const distanceUnit = useDistanceUnit();
  const { mission, endAt, emptyKm } = trip;
  return (
    <TransferRow
      mission={mission}
      time={{ ...formatTripTimes(trip), color: endAt > mission.deadline ? 'warning' : undefined }}
      caption={`${formatDistance(emptyKm, distanceUnit)} empty`}
      trailing={
        mission.status === 'requested' ? (
          <View className="flex-row items-center gap-1.5">
            <Text variant="labelStrong">{formatFeeTotal([mission], getFeeCents)}</Text>
            <Icon name="pencil" size={14} color="accent" />
          </View>
        ) : (
          <StatusChip status={mission.status} />
        )
      }
      onPress={onPress}
    />
  );
}

interface RouteRowProps {
  route: Route;
  isExpanded: boolean;
  getFeeCents: GetFeeCents;
  onToggle: () => void;
  onSelectMission: (mission: Mission) => void;
}

/** One driver's part of a suggested plan. Expanded, it lists their whole day. */
export function RouteRow({
  route,
  isExpanded,
  getFeeCents,
  onToggle,
  onSelectMission,
}: RouteRowProps) {
  const distanceUnit = useDistanceUnit();
  const { driverDay, missions } = route;
  const { driver, origin } = driverDay;
  const requests = getPlannedRequests(route);
  const emptyText =
    origin.position === null
      ? 'No home town'
      : `${formatDistance(sumEmptyKm(origin, missions), distanceUnit)} empty`;
  const hasConflict = findRouteConflict(driverDay, missions) !== null;

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${driver.fullName}: ${formatCount(requests.length, 'transfer')}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        className="min-h-14 flex-row items-center gap-3 border-b border-divider py-1.5 active:opacity-70"
      >
        <Avatar name={driver.fullName} color="violet" />
        <View className="flex-1 gap-1">
          <View className="flex-row items-baseline gap-2">
            <Text variant="labelStrong" className="shrink" numberOfLines={1}>
              {driver.fullName}
            </Text>
            <Text
              variant="caption"
              color={hasConflict ? 'warning' : 'textMuted'}
              className="shrink-0 grow"
            >
              {hasConflict ? 'Doesn’t fit' : emptyText}
            </Text>
            <Text variant="labelStrong" className="shrink-0">
              {formatFeeTotal(requests, getFeeCents)}
            </Text>
          </View>
          <View className="flex-row flex-wrap gap-1">
            {requests.slice(0, CHIP_COUNT).map(({ id, pickup, drop }) => (
              <RouteChip key={id} text={`${pickup.locality} → ${drop.locality}`} />
            ))}
            {requests.length > CHIP_COUNT && (
              <RouteChip text={`+${requests.length - CHIP_COUNT}`} />
            )}
          </View>
        </View>
      </Pressable>
      {isExpanded && (
        <View className="mb-2 rounded-b-field bg-card px-3">
          {scheduleTrips(origin, missions).map((trip) => (
            <TripRow
              key={trip.mission.id}
              trip={trip}
              getFeeCents={getFeeCents}
              onPress={() => onSelectMission(trip.mission)}
            />
          ))}
        </View>
      )}
    </>
  );
}
