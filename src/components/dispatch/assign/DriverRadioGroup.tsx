import { useState } from 'react';
import { View } from 'react-native';
import { formatCount, getRouteName, toSearchKey, type DriverLoad } from '@/domain';
import { Avatar, Button, EmptyState, RadioCard, SearchField, Text } from '@/src/components/ui';
import { formatShortDateTime } from '@/src/formatting/dates';
import type { ColorName } from '@/src/theme/colors';

/** Few enough to leave the price field in view. */
const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 10;

function describeLoad({ missions, overlaps, hasDeclined }: DriverLoad): {
  subtitle: string;
  subtitleColor: ColorName;
} {
  const load =
    missions.length === 0 ? 'no other missions' : formatCount(missions.length, 'open mission');
  if (hasDeclined) return { subtitle: `Declined this one · ${load}`, subtitleColor: 'danger' };
  if (overlaps.length === 0) return { subtitle: `Free · ${load}`, subtitleColor: 'success' };

  const overlapLines = overlaps.map(
    (mission) =>
      `${getRouteName(mission)}, ${formatShortDateTime(mission.earliestPickup)}–${formatShortDateTime(mission.deadline, mission.earliestPickup)}`,
  );
  return { subtitle: [`Busy · ${load}`, ...overlapLines].join('\n'), subtitleColor: 'warning' };
}

interface DriverRadioGroupProps {
  loads: readonly DriverLoad[];
  driverId: string | null;
  onChange: (driverId: string | null) => void;
}

export function DriverRadioGroup({ loads, driverId, onChange }: DriverRadioGroupProps) {
  const [searchText, setSearchText] = useState('');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const searchKey = toSearchKey(searchText);
  const matches = loads.filter(({ driver }) => toSearchKey(driver.fullName).includes(searchKey));

  if (loads.length === 0) {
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
      {loads.length > PAGE_SIZE && (
        <SearchField label="Search drivers" value={searchText} onChangeText={setSearchText} />
      )}
      <View role="radiogroup" aria-label="Driver" className="gap-2">
        {matches.slice(0, rowCount).map((load) => (
          <RadioCard
            key={load.driver.id}
            title={load.driver.fullName}
            {...describeLoad(load)}
            leading={<Avatar name={load.driver.fullName} />}
            isSelected={load.driver.userId === driverId}
            onPress={() => onChange(load.driver.userId)}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <Text variant="label" color="textMuted" className="px-1">
          No driver has that name.
        </Text>
      )}
      {matches.length > rowCount && (
        <Button
          label="Show more drivers"
          variant="link"
          size="small"
          className="-my-2"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
