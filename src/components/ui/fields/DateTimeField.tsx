import { useState } from 'react';
import type { Coordinates } from '@/domain';
import { formatDate, formatDateTime, fromLocalTime, toLocalTime } from '@/src/formatting/dates';
import { useServices } from '@/src/hooks/useServices';
import type { DateTimePickerProps } from '@/src/services/deviceServices';
import { PickerField, type PickerFieldProps } from './PickerField';

interface DateTimeFieldProps
  extends
    Omit<PickerFieldProps, 'text' | 'onPress'>,
    Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> {
  value: number;
  /** The value is shown and picked in this stop's time zone. */
  stop?: Coordinates;
  onChange: (timestamp: number) => void;
}

export function DateTimeField({
  mode,
  minimumDate,
  maximumDate,
  value,
  stop,
  onChange,
  ...field
}: DateTimeFieldProps) {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        icon="calendar-outline"
        {...field}
        text={mode === 'date' ? formatDate(value, stop) : formatDateTime(value, stop)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          title={field.label}
          mode={mode}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          value={new Date(fromLocalTime(toLocalTime(value, stop)))}
          onCancel={() => setIsOpen(false)}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(stop ? fromLocalTime(toLocalTime(date.getTime()), stop) : date.getTime());
          }}
        />
      )}
    </>
  );
}
