import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { LocationPermission } from '@/src/services/LocationService';
import { createFakeServices } from '@/test/support/fakes/createFakeServices';
import { pressControl, renderWithProviders } from '@/test/support/renderApp';
import { LocationNotice } from './LocationNotice';

function renderNotice(changes: Partial<LocationPermission>) {
  const services = createFakeServices();
  const { permission } = services.location;
  permission.setValue({ ...permission.getValue(), ...changes });
  return renderWithProviders(<LocationNotice isBackgroundNeeded />, services);
}

test('the driver is warned while the Location switch is off', async () => {
  await renderNotice({ isServiceEnabled: false });

  expect(await screen.findByText('This phone’s Location switch is off')).toBeOnTheScreen();
});

test('the background disclosure comes before the system’s prompt', async () => {
  const { services } = await renderNotice({ background: 'undetermined' });

  await pressControl('Continue');

  expect(screen.getByText(/even when the app is closed or not in use/)).toBeOnTheScreen();
  expect(services.location.requestPermission).not.toHaveBeenCalled();
});

test('the background disclosure can be skipped only on Android', async () => {
  await renderNotice({ background: 'undetermined' });

  await pressControl('Continue');

  expect(screen.queryAllByText('Not now')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
});
