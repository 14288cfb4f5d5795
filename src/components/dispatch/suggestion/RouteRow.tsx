import { Pressable, View } from 'react-native';
import {
  findRouteConflict,
  formatCount,
  formatDistance,
  getFirstName,
  getPlannedRequests,
  scheduleTrips,
  sumEmptyKm,
  type Mission,
  type Route,
} from '@/domain';
import { StatusChip } from '@/src/components/mission/StatusChip';
import { TransferRow } from '@/src/components/mission/TransferRow';
import { Avatar, Icon, Text } from '@/src/components/ui';
import { formatTime } from '@/src/formatting/dates';
import { useDistanceUnit } from '@/src/hooks/useSession';
import { formatFeeTotal, type GetFeeCents } from './PlanSummary';

const CHIP_COUNT = 2;

function RouteChip({ text, className }: { text: string; className: string }) {
  return (
    <View className={`rounded-plate bg-raised px-1.5 py-0.5 ${className}`}>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {text}
      </Text>
    </View>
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
  const hasConflict = findRouteConflict(driverDay, missions) !== null;

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${driver.fullName}: ${formatCount(requests.length, 'transfer')}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        className="min-h-14 flex-row items-center gap-3 border-b border-divider py-1 active:opacity-70"
      >
        <Avatar name={driver.fullName} color="violet" />
        <View className="flex-1 gap-1">
          <Text variant="labelStrong" numberOfLines={1}>
            {getFirstName(driver.fullName)}{' '}
            <Text variant="caption" color={hasConflict ? 'warning' : 'textMuted'}>
              {formatCount(requests.length, 'transfer')}
              {hasConflict && ' · doesn’t fit'}
            </Text>
          </Text>
          <View className="flex-row gap-1">
            {requests.slice(0, CHIP_COUNT).map(({ id, pickup, drop }) => (
              <RouteChip
                key={id}
                text={`${pickup.locality} → ${drop.locality}`}
                className="shrink"
              />
            ))}
            {requests.length > CHIP_COUNT && (
              <RouteChip text={`+${requests.length - CHIP_COUNT}`} className="shrink-0" />
            )}
          </View>
        </View>
        <View className="items-end gap-1">
          <Text variant="labelStrong">{formatFeeTotal(requests, getFeeCents)}</Text>
          <Text variant="caption" color="textMuted">
            {formatDistance(sumEmptyKm(origin, missions), distanceUnit)}
          </Text>
        </View>
      </Pressable>
      {isExpanded && (
        <View className="mb-2 rounded-b-field bg-card px-3">
          {scheduleTrips(origin, missions).map(({ mission, startAt, endAt, emptyKm }) => (
            <TransferRow
              key={mission.id}
              mission={mission}
              time={{
                text: formatTime(startAt),
                caption: `to ${formatTime(endAt)}`,
                color: endAt > mission.deadline ? 'warning' : undefined,
              }}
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
              onPress={() => onSelectMission(mission)}
            />
          ))}
        </View>
      )}
    </>
  );
}
