import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '@/src/services/deviceServices';

/** Android has separate date and time dialogs. The time dialog ignores the limits: forms check them. */
export function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  function openTimeDialog(date: Date) {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      onValueChange: (_event, dateTime) => onConfirm(dateTime),
      onDismiss: onCancel,
    });
  }

  const openDateDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => (mode === 'date' ? onConfirm(date) : openTimeDialog(date)),
      onDismiss: onCancel,
    });
  });
  useEffect(() => openDateDialog(), []);

  return null;
}
