import { screen } from '@testing-library/react-native';
import { renderStep } from '@/test/support/driverScreens';
import { fillField } from '@/test/support/renderApp';

test('a pending write shows as "Saving"', async () => {
  const services = await renderStep('departureInspection');
  jest.spyOn(services.storage, 'setItem').mockReturnValue(new Promise(() => {}));

  await fillField('Odometer', '50000');

  expect(await screen.findByText('Saving')).toBeOnTheScreen();
});

test('a failed write shows as "Not saved"', async () => {
  const services = await renderStep('departureInspection');
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Storage is full.'));

  await fillField('Odometer', '50000');

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByText('Not saved yet: keep Keyroute open')).toBeOnTheScreen();
});
