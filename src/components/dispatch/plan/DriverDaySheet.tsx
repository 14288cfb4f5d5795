import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatDistance, getPlateLabel, getRouteName, type DriverDay } from '@/domain';
import { StatusChip } from '@/src/components/mission/StatusChip';
import { TransferRow } from '@/src/components/mission/TransferRow';
import { BottomSheet, Button, Notice, Text, useAction } from '@/src/components/ui';
import { useServices } from '@/src/hooks/useServices';
import { useDistanceUnit } from '@/src/hooks/useSession';
import { CallDriverButton } from '../exceptions/CallDriverButton';
import { formatPlanDate, formatTripTimes } from '../planDay';
import { UNAVAILABILITY_STYLES } from './DriverLane';

interface DriverDaySheetProps {
  driverDay: DriverDay;
  now: number;
  onClose: () => void;
}

/** A driver's app has the times of a plan as it was offered. A later order reaches them as a message. */
function ShareOrderButton({
  driverDay: { day, plannedTrips },
  now,
}: Omit<DriverDaySheetProps, 'onClose'>) {
  const { sharing } = useServices();
  const lines = plannedTrips.map((trip, index) => {
    const { mission } = trip;
    return `${index + 1}. ${formatTripTimes(trip).text} ${getRouteName(mission)} (${getPlateLabel(mission.vehicle)})`;
  });
  const orderSharing = useAction(() =>
    sharing.shareText(
      [`${formatPlanDate(day.date, now)}, with estimated pickup times:`, ...lines].join('\n'),
    ),
  );
  return (
    <Button
      label="Send this order"
      icon="share-outline"
      variant="secondary"
      size="small"
      className="grow"
      onPress={orderSharing.run}
    />
  );
}

/** One lane as a list, with the estimated time of each pickup. */
export function DriverDaySheet({ driverDay, now, onClose }: DriverDaySheetProps) {
  const navigation = useNavigation();
  const distanceUnit = useDistanceUnit();
  const { driver, driverId, details, day, fixedTrips, plannedTrips, unavailability } = driverDay;
  const { fullName, phone } = driver;
  const trips = [...fixedTrips, ...plannedTrips].sort(
    (first, second) => first.startAt - second.startAt,
  );
  const absence = unavailability && UNAVAILABILITY_STYLES[unavailability];
  const home = details.homeTown ? `Lives in ${details.homeTown.name}` : 'No home town set';

  return (
    <BottomSheet
      title={fullName}
      subtitle={`${formatPlanDate(day.date, now)} · ${home}`}
      onClose={onClose}
    >
      {absence && <Notice color={absence.color} icon={absence.icon} title={absence.label} />}
      {trips.length === 0 && <Text color="textMuted">No transfers on this day.</Text>}
      <View>
        {trips.map((trip) => {
          const { mission, endAt, emptyKm } = trip;
          const isLate = mission.endedAt === null && endAt > mission.deadline;
          const travelText =
            emptyKm >= 1 ? `${formatDistance(emptyKm, distanceUnit)} empty` : mission.clientOrgName;
          return (
            <TransferRow
              key={mission.id}
              mission={mission}
              time={formatTripTimes(trip)}
              caption={isLate ? 'Misses its deadline' : travelText}
              captionColor={isLate ? 'warning' : undefined}
              trailing={<StatusChip status={mission.status} />}
              onPress={() => {
                onClose();
                navigation.navigate('MissionDetail', { missionId: mission.id });
              }}
            />
          );
        })}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <CallDriverButton name={fullName} phone={phone} />
        {plannedTrips.length > 1 && <ShareOrderButton driverDay={driverDay} now={now} />}
        <Button
          label="Days off and licence"
          icon="calendar-outline"
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => {
            onClose();
            navigation.navigate('DriverProfile', { driverId, driverName: fullName });
          }}
        />
      </View>
    </BottomSheet>
  );
}
