import { useState } from 'react';
import { Pressable, View } from 'react-native';
import {
  formatCount,
  formatDistance,
  HOUR_MS,
  MAX_WORK_MS,
  toSearchKey,
  type DistanceUnit,
  type DriverOption,
} from '@/domain';
import { Avatar, Button, EmptyState, Icon, SearchField, Text } from '@/src/components/ui';
import { formatShortDateTime, formatTime } from '@/src/formatting/dates';
import { useDistanceUnit } from '@/src/hooks/useSession';
import type { ColorName } from '@/src/theme/colors';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 10;

function describeDistance({ emptyKm, start }: DriverOption, unit: DistanceUnit): string {
  if (start === 'unknown') return 'No home town set';
  if (emptyKm < 1) return start === 'home' ? 'Lives near the car' : 'Last drop-off is near the car';
  return `${formatDistance(emptyKm, unit)} from ${start === 'home' ? 'home' : 'the last drop-off'}`;
}

/** Returns `null` for a driver who can take the mission. */
export function describeConflict({ conflict, route }: DriverOption): string | null {
  const { day, fixedTrips } = route.driverDay;
  switch (conflict?.type) {
    case undefined:
      return null;
    case 'clash': {
      const { pickup, earliestPickup } = conflict.trip.mission;
      return `Clashes with the ${formatShortDateTime(earliestPickup, day.startAt, pickup)} pickup in ${pickup.locality}`;
    }
    case 'too_late':
      return fixedTrips.length > 0 || route.missions.length > 1
        ? 'Too busy to deliver in time'
        : 'Can’t deliver in time';
    case 'too_long':
      return `More than ${MAX_WORK_MS / HOUR_MS} hours of work that day`;
    case 'declined':
      return 'Declined this one';
    case 'stuck':
      return 'Stuck with a broken-down car';
    case 'day_off':
      return 'Day off';
    case 'licence_expired':
      return 'Licence expired';
  }
}

function getSubtitleColor({ conflict, start }: DriverOption): ColorName {
  if (!conflict) return start === 'unknown' ? 'textMuted' : 'success';
  return ['licence_expired', 'stuck'].includes(conflict.type) ? 'danger' : 'warning';
}

interface RankedDriverRowProps {
  option: DriverOption;
  isSelected: boolean;
  onPress: () => void;
}

function RankedDriverRow({ option, isSelected, onPress }: RankedDriverRowProps) {
  const distanceUnit = useDistanceUnit();
  const { conflict, start, freeAt, route } = option;
  const { driver, day } = route.driverDay;
  const isBusyBefore = !conflict && start === 'drop_off' && freeAt > day.startAt;
  const stateClass = isSelected ? 'border-accent bg-selected' : 'border-transparent bg-sheet';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-14 flex-row items-center gap-3 rounded-tile border px-2 py-1 active:opacity-70 ${stateClass}`}
    >
      <Avatar name={driver.fullName} color={conflict ? 'textMuted' : 'accent'} />
      <View className="flex-1">
        <View className="flex-row items-baseline gap-2">
          <Text variant="labelStrong" className="flex-1" numberOfLines={1}>
            {driver.fullName}
          </Text>
          {isBusyBefore && (
            <Text variant="caption" color="textSecondary">
              Free at {formatTime(freeAt)}
            </Text>
          )}
        </View>
        <Text variant="caption" color={getSubtitleColor(option)}>
          {describeConflict(option) ?? describeDistance(option, distanceUnit)}
        </Text>
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accent' : 'outline'}
      />
    </Pressable>
  );
}

interface RankedDriverListProps {
  options: readonly DriverOption[];
  driverId: string | null;
  onChange: (driverId: string) => void;
}

export function RankedDriverList({ options, driverId, onChange }: RankedDriverListProps) {
  const [searchText, setSearchText] = useState('');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const searchKey = toSearchKey(searchText);
  const isSelected = ({ route }: DriverOption) => route.driverDay.driverId === driverId;
  const matches = options.filter(({ route }) =>
    toSearchKey(route.driverDay.driver.fullName).includes(searchKey),
  );
  const rows = matches.filter((option, index) => index < rowCount || isSelected(option));
  const hiddenCount = matches.length - rows.length;

  if (options.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title="No driver to choose"
        message="Invite drivers in the Manage tab."
      />
    );
  }
  return (
    <>
      {options.length > PAGE_SIZE && (
        <SearchField label="Search drivers" value={searchText} onChangeText={setSearchText} />
      )}
      <View role="radiogroup" aria-label="Driver" className="-mx-2">
        {rows.map((option) => (
          <RankedDriverRow
            key={option.route.driverDay.driverId}
            option={option}
            isSelected={isSelected(option)}
            onPress={() => onChange(option.route.driverDay.driverId)}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <Text variant="label" color="textMuted" className="px-1">
          No driver has that name.
        </Text>
      )}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatCount(Math.min(hiddenCount, PAGE_SIZE), 'more driver')}`}
          variant="link"
          size="small"
          className="-my-2"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
