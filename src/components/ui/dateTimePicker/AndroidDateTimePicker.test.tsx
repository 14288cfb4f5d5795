import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date(2027, 0, 14, 9);
const PICKED_TIME = new Date(2027, 0, 14, 17, 30);

const getOpenDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];

function pickValue(date: Date) {
  getOpenDialog().onValueChange!(
    { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
    date,
  );
}

function renderPicker(mode: 'date' | 'datetime') {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<AndroidDateTimePicker title="Deadline" mode={mode} value={new Date()} {...callbacks} />);
  return callbacks;
}

test('date mode confirms after one dialog', () => {
  const { onConfirm } = renderPicker('date');

  pickValue(PICKED_DATE);

  expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
});

test('datetime mode opens a time dialog on the picked date', () => {
  renderPicker('datetime');

  pickValue(PICKED_DATE);

  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PICKED_DATE });
});

test('datetime mode confirms only the second dialog’s value', () => {
  const { onConfirm } = renderPicker('datetime');
  pickValue(PICKED_DATE);

  pickValue(PICKED_TIME);

  expect(onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
});

test('dismissing the time dialog cancels', () => {
  const { onCancel } = renderPicker('datetime');
  pickValue(PICKED_DATE);

  getOpenDialog().onDismiss!();

  expect(onCancel).toHaveBeenCalledTimes(1);
});
