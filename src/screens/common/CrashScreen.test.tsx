import { screen } from '@testing-library/react-native';
import { Text } from '@/src/components/ui';
import { pressControl, renderWithProviders } from '@/test/support/renderApp';

async function renderCrashingScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const CrashingScreen = jest.fn((): React.ReactNode => {
    throw new Error('Render failed.');
  });
  return { CrashingScreen, ...(await renderWithProviders(<CrashingScreen />)) };
}

test('a render error shows that queued work is safe', async () => {
  await renderCrashingScreen();

  expect(screen.getByText(/safe on this phone/)).toBeOnTheScreen();
});

test('reopening renders the app again', async () => {
  const { CrashingScreen } = await renderCrashingScreen();
  CrashingScreen.mockImplementation(() => <Text>Home</Text>);

  await pressControl('Reopen Keyroute');

  expect(screen.getByText('Home')).toBeOnTheScreen();
});

test('a render error is reported', async () => {
  const { services } = await renderCrashingScreen();

  expect(services.errorReporter.reportError).toHaveBeenCalledWith(
    new Error('Render failed.'),
    'render',
  );
});
