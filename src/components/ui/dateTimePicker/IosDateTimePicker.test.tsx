import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '@/test/support/renderApp';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => () => null);

test('Done confirms the selected date', async () => {
  const onConfirm = jest.fn();
  const selectedDate = new Date(2027, 0, 14, 17, 30);
  await renderWithProviders(
    <IosDateTimePicker
      title="Deadline"
      mode="datetime"
      value={new Date()}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );
  fireEvent(screen.UNSAFE_getByProps({ display: 'inline' }), 'valueChange', {}, selectedDate);

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[selectedDate]]);
});
