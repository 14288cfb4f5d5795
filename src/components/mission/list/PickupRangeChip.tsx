import dayjs from 'dayjs';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { BottomSheet, Button, Chip, DateTimeField } from '@/src/components/ui';
import { formatDay, formatRelativeDay } from '@/src/formatting/dates';
import type { TimeRange } from '@/src/store/queries/missionListQueries';

/** Both days are included. */
function toRange(firstDay: number, lastDay: number): TimeRange {
  return {
    startAt: dayjs(firstDay).startOf('day').valueOf(),
    endAt: dayjs(lastDay).add(1, 'day').startOf('day').valueOf(),
  };
}

const PRESETS = [
  { label: 'Today', firstOffset: 0, lastOffset: 0 },
  { label: 'Next 7 days', firstOffset: 0, lastOffset: 6 },
  { label: 'Last 7 days', firstOffset: -6, lastOffset: 0 },
  { label: 'Last 30 days', firstOffset: -29, lastOffset: 0 },
];

function toRelativeRange(firstOffset: number, lastOffset: number): TimeRange {
  const getDay = (offset: number) => dayjs().add(offset, 'day').valueOf();
  return toRange(getDay(firstOffset), getDay(lastOffset));
}

function describeRange({ startAt, endAt }: TimeRange): string {
  if (dayjs(startAt).isSame(endAt - 1, 'day')) return formatRelativeDay(startAt);
  return `${formatDay(startAt)} – ${formatDay(endAt - 1)}`;
}

interface PickupRangeProps {
  value: TimeRange | null;
  onChange: (range: TimeRange | null) => void;
}

function PickupRangeSheet({
  value,
  onChange,
  onClose,
}: PickupRangeProps & { onClose: () => void }) {
  const [range, setRange] = useState(() => value ?? toRelativeRange(0, 0));
  const lastDay = range.endAt - 1;

  function applyRange(nextRange: TimeRange | null) {
    onClose();
    onChange(nextRange);
  }

  return (
    <BottomSheet
      title="Pickup dates"
      onClose={onClose}
      footer={<Button label="Show these dates" onPress={() => applyRange(range)} />}
    >
      <View className="flex-row flex-wrap gap-2">
        <Chip
          label="Any date"
          className="grow"
          isSelected={!value}
          onPress={() => applyRange(null)}
        />
        {PRESETS.map(({ label, firstOffset, lastOffset }) => (
          <Chip
            key={label}
            label={label}
            className="grow"
            isSelected={false}
            onPress={() => applyRange(toRelativeRange(firstOffset, lastOffset))}
          />
        ))}
      </View>
      <DateTimeField
        label="From"
        mode="date"
        value={range.startAt}
        onChange={(firstDay) => setRange(toRange(firstDay, Math.max(firstDay, lastDay)))}
      />
      <DateTimeField
        label="To"
        mode="date"
        value={lastDay}
        onChange={(day) => setRange(toRange(Math.min(range.startAt, day), day))}
      />
    </BottomSheet>
  );
}

export function PickupRangeChip({ value, onChange }: PickupRangeProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={value ? describeRange(value) : 'All dates'}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <PickupRangeSheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
