import { useState } from 'react';
import { Pressable, View } from 'react-native';
import type { Absence } from '@/domain';
import {
  BottomSheet,
  Button,
  DateTimeField,
  IconButton,
  ListCard,
  ListRow,
  Text,
} from '@/src/components/ui';
import { formatPeriod, fromCalendarDate, toCalendarDate } from '@/src/formatting/dates';
import { addDays, formatWeekday } from '../planDay';

const SUNDAY_DATE = '2023-01-01';
const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function getWeekdayName(weekday: number): string {
  return formatWeekday(addDays(SUNDAY_DATE, weekday));
}

export function formatAbsence({ firstDate, lastDate }: Absence): string {
  return formatPeriod({ periodStart: firstDate, periodEnd: lastDate });
}

export function WeekdaysField({
  value,
  onChange,
}: {
  value: number[];
  onChange: (weekdays: number[]) => void;
}) {
  return (
    <View role="group" aria-label="Every week" className="-mx-1 flex-row">
      {WEEKDAYS_FROM_MONDAY.map((weekday) => {
        const isOff = value.includes(weekday);
        const stateClass = isOff ? 'border-accent bg-selected' : 'border-borderStrong bg-card';
        return (
          <Pressable
            key={weekday}
            role="checkbox"
            aria-label={getWeekdayName(weekday)}
            aria-checked={isOff}
            onPress={() =>
              onChange(
                isOff ? value.filter((other) => other !== weekday) : [...value, weekday].sort(),
              )
            }
            className="flex-1 px-0.5 active:opacity-70"
          >
            <View
              className={`min-h-12 items-center justify-center rounded-thumbnail border ${stateClass}`}
            >
              <Text
                variant="captionStrong"
                color={isOff ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
              >
                {getWeekdayName(weekday)}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

function AbsenceSheet({
  onAdd,
  onClose,
}: {
  onAdd: (absence: Absence) => void;
  onClose: () => void;
}) {
  const [firstDate, setFirstDate] = useState(() => addDays(toCalendarDate(Date.now()), 1));
  const [chosenLastDate, setChosenLastDate] = useState(firstDate);
  const lastDate = chosenLastDate < firstDate ? firstDate : chosenLastDate;
  return (
    <BottomSheet
      title="Days off"
      onClose={onClose}
      footer={<Button label="Add these days" onPress={() => onAdd({ firstDate, lastDate })} />}
    >
      <DateTimeField
        label="First day"
        mode="date"
        value={fromCalendarDate(firstDate)}
        onChange={(timestamp) => setFirstDate(toCalendarDate(timestamp))}
      />
      <DateTimeField
        label="Last day"
        mode="date"
        minimumDate={new Date(fromCalendarDate(firstDate))}
        value={fromCalendarDate(lastDate)}
        onChange={(timestamp) => setChosenLastDate(toCalendarDate(timestamp))}
      />
    </BottomSheet>
  );
}

export function AbsencesField({
  value,
  onChange,
}: {
  value: Absence[];
  onChange: (absences: Absence[]) => void;
}) {
  const [isOpen, setIsOpen] = useState(false);

  function addAbsence(absence: Absence) {
    setIsOpen(false);
    onChange(
      [...value, absence].sort((first, second) => (first.firstDate < second.firstDate ? -1 : 1)),
    );
  }

  return (
    <>
      {value.length > 0 && (
        <ListCard>
          {value.map((absence, index) => (
            <ListRow
              key={index}
              title={formatAbsence(absence)}
              trailing={
                <IconButton
                  icon="trash-outline"
                  label={`Remove ${formatAbsence(absence)}`}
                  onPress={() => onChange(value.filter((other) => other !== absence))}
                />
              }
            />
          ))}
        </ListCard>
      )}
      <Button
        label="Add days off"
        icon="add"
        variant="secondary"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AbsenceSheet onAdd={addAbsence} onClose={() => setIsOpen(false)} />}
    </>
  );
}
