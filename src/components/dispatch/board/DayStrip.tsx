import dayjs from 'dayjs';
import { useRef } from 'react';
import {
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { formatCount } from '@/domain';
import { Text } from '@/src/components/ui';
import { toCalendarDate } from '@/src/formatting/dates';
import { formatPlanDate, formatWeekday } from '../planDay';
import type { BoardDay } from './getBoardDays';

interface DayTileProps {
  day: BoardDay;
  now: number;
  isSelected: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
  onPress: () => void;
}

function DayTile({ day: { date, missions }, now, isSelected, onLayout, onPress }: DayTileProps) {
  const requestCount = missions.filter(({ status }) => status === 'requested').length;
  const stateClass = isSelected ? 'border-accent bg-selected' : 'border-card bg-card';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatPlanDate(date, now)}: ${formatCount(missions.length, 'transfer')}, ${requestCount.toLocaleString()} to assign`}
      onLayout={onLayout}
      onPress={onPress}
      className={`min-h-[52px] min-w-14 items-center justify-center rounded-field border px-1.5 active:opacity-70 ${stateClass}`}
    >
      <Text variant="caption" color={isSelected ? 'accent' : 'textMuted'}>
        {date === toCalendarDate(now) ? 'Today' : `${formatWeekday(date)} ${dayjs(date).date()}`}
      </Text>
      <View className="flex-row items-center gap-1">
        <Text variant="bodyStrong" color={missions.length > 0 ? 'text' : 'textMuted'}>
          {missions.length.toLocaleString()}
        </Text>
        {requestCount > 0 && <View className="h-1.5 w-1.5 rounded-full bg-warning" />}
      </View>
    </Pressable>
  );
}

interface DayStripProps {
  days: readonly BoardDay[];
  selectedDate: string;
  now: number;
  onSelect: (date: string) => void;
}

/** Counts each day's open transfers. An amber dot marks a day with unassigned ones. */
export function DayStrip({ days, selectedDate, now, onSelect }: DayStripProps) {
  const scrollRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;

  /** The board opens on the first day with work, whose tile can be beyond the screen's edge. */
  function revealTile({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.x + layout.width <= windowWidth) return;
    scrollRef.current?.scrollTo({ x: layout.x - windowWidth / 2, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Day"
      className="-mx-4"
      contentContainerClassName="gap-1.5 px-4"
      showsHorizontalScrollIndicator={false}
    >
      {days.map((day) => (
        <DayTile
          key={day.date}
          day={day}
          now={now}
          isSelected={day.date === selectedDate}
          onLayout={(event) => day.date === selectedDate && revealTile(event)}
          onPress={() => onSelect(day.date)}
        />
      ))}
    </ScrollView>
  );
}
