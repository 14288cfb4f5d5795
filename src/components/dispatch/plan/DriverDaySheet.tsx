import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatDistance, type DriverDay } from '@/domain';
import { StatusChip } from '@/src/components/mission/StatusChip';
import { TransferRow } from '@/src/components/mission/TransferRow';
import { BottomSheet, Button, Notice, Text, usePhoneCall } from '@/src/components/ui';
import { formatTime } from '@/src/formatting/dates';
import { useDistanceUnit } from '@/src/hooks/useSession';
import { formatPlanDate } from '../planDay';
import { UNAVAILABILITY_STYLES } from './DriverLane';

interface DriverDaySheetProps {
  driverDay: DriverDay;
  now: number;
  onClose: () => void;
}

/** One lane as a list, with the estimated time of each pickup. */
export function DriverDaySheet({ driverDay, now, onClose }: DriverDaySheetProps) {
  const navigation = useNavigation();
  const callPhone = usePhoneCall();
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
        {trips.map(({ mission, startAt, endAt, emptyKm }) => {
          const isLate = mission.endedAt === null && endAt > mission.deadline;
          const travelText =
            emptyKm >= 1 ? `${formatDistance(emptyKm, distanceUnit)} empty` : mission.clientOrgName;
          return (
            <TransferRow
              key={mission.id}
              mission={mission}
              time={{ text: formatTime(startAt), caption: `to ${formatTime(endAt)}` }}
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
        {phone !== null && (
          <Button
            label="Call"
            accessibilityLabel={`Call ${fullName}`}
            icon="call"
            variant="secondary"
            size="small"
            className="grow"
            onPress={() => callPhone(phone)}
          />
        )}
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
