import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import type { DateTimePickerProps } from '@/src/services/deviceServices';
import { colors } from '@/src/theme/colors';
import { Button } from '../controls/Button';
import { BottomSheet } from '../overlays/BottomSheet';

/** The iOS picker is a plain view, so the app supplies its sheet and its confirmation. */
export function IosDateTimePicker({
  title,
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimePickerProps) {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(selectedDate)} />}
    >
      <DateTimePicker
        {...pickerProps}
        value={selectedDate}
        display="inline"
        themeVariant="dark"
        accentColor={colors.accent}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </BottomSheet>
  );
}
