import dayjs from 'dayjs';
import { useState } from 'react';
import { BottomSheet, Button } from '@/src/components/ui';
import type { DateTimePickerProps } from '@/src/services/deviceServices';

const INPUTS = {
  date: { type: 'date', format: 'YYYY-MM-DD' },
  datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm' },
};

export function FakeDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [input, setInput] = useState<HTMLInputElement | null>(null);
  const { type, format } = INPUTS[mode];
  const formatDate = (date?: Date) => date && dayjs(date).format(format);

  function handleDone() {
    if (input?.reportValidity()) onConfirm(dayjs(input.value).toDate());
  }

  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={handleDone} />}
    >
      <input
        ref={setInput}
        className="fake-date-input"
        type={type}
        aria-label={title}
        required
        defaultValue={formatDate(value)}
        min={formatDate(minimumDate)}
        max={formatDate(maximumDate)}
      />
    </BottomSheet>
  );
}
