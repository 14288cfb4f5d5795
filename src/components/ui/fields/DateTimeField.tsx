import { useState } from 'react';
import { formatDate, formatDateTime } from '@/src/formatting/dates';
import { useServices } from '@/src/hooks/useServices';
import type { DateTimePickerProps } from '@/src/services/deviceServices';
import { PickerField, type PickerFieldProps } from './PickerField';

interface DateTimeFieldProps
  extends
    Omit<PickerFieldProps, 'text' | 'onPress'>,
    Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> {
  value: number;
  onChange: (timestamp: number) => void;
}

export function DateTimeField({
  mode,
  minimumDate,
  maximumDate,
  value,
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
        text={mode === 'date' ? formatDate(value) : formatDateTime(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          title={field.label}
          mode={mode}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          value={new Date(value)}
          onCancel={() => setIsOpen(false)}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(date.getTime());
          }}
        />
      )}
    </>
  );
}
